import { searchStates } from "./states";

test.each([
  ["Ọ̀yọ́", "Oyo"],
  ["akwa-ibom", "Akwa Ibom"],
  ["F.C.T", "Abuja (FCT)"],
  ["Lagos State", "Lagos"],
])("%j finds %s", (searchText, expectedName) => {
  expect(searchStates(searchText)).toEqual([expectedName]);
});
