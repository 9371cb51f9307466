import { buildPlan } from "@test/helpers/payment-fixtures";

import { groupPlansByValidity } from "./plans";

test.each([
  [1, "daily"],
  [6, "daily"],
  [7, "weekly"],
  [27, "weekly"],
  [28, "monthly"],
  [31, "monthly"],
  [32, "longer"],
  [null, "other"],
])("a validity of %p days is in the group %s", (validityDays, expectedName) => {
  const groups = groupPlansByValidity([buildPlan({ validityDays })]);

  expect(groups.map(({ name }) => name)).toEqual([expectedName]);
});

test("groups are ordered by validity and their plans by price", () => {
  const groups = groupPlansByValidity([
    buildPlan({ name: "7GB", validityDays: 30, priceKobo: 350_000 }),
    buildPlan({ name: "2GB", validityDays: 30, priceKobo: 150_000 }),
    buildPlan({ name: "9GB", validityDays: 1, priceKobo: 400_000 }),
  ]);

  expect(groups.map(({ plans }) => plans.map(({ name }) => name))).toEqual([
    ["9GB"],
    ["2GB", "7GB"],
  ]);
});
