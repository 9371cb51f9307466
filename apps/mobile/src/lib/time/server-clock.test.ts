import AsyncStorage from "@react-native-async-storage/async-storage";

const SERVER_DATE = "Fri, 08 Jan 2027 09:00:00 GMT";

/** Loads a new copy of the module that shares the device's storage, as a launch does. */
function launchClock() {
  jest.resetModules();
  jest.doMock("@react-native-async-storage/async-storage", () => AsyncStorage);
  return jest.requireActual<typeof import("./server-clock")>("./server-clock");
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:10:00Z") });
  await AsyncStorage.clear();
});

test("a restart keeps the offset of a fast device clock", async () => {
  launchClock().synchronizeServerClock(SERVER_DATE);

  const clock = launchClock();
  await clock.restoreServerClock();

  expect(new Date(clock.getServerTime()).toUTCString()).toBe(SERVER_DATE);
});

test("a restored offset does not count as synchronized", async () => {
  launchClock().synchronizeServerClock(SERVER_DATE);

  const clock = launchClock();
  await clock.restoreServerClock();

  expect(clock.isServerClockSynchronized()).toBe(false);
});

test("a saved offset does not replace one measured in this launch", async () => {
  launchClock().synchronizeServerClock(SERVER_DATE);
  jest.setSystemTime(new Date(SERVER_DATE));
  const clock = launchClock();
  clock.synchronizeServerClock(SERVER_DATE);

  await clock.restoreServerClock();

  expect(new Date(clock.getServerTime()).toUTCString()).toBe(SERVER_DATE);
});
