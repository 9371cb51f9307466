import { buildTransaction } from "@test/helpers/fixtures";

import { groupByDay } from "./history";

test("starts a new day at midnight in Lagos", () => {
  const items = groupByDay([
    buildTransaction({ id: "third", createdAt: "2027-01-05T08:00:00Z" }),
    buildTransaction({ id: "second", createdAt: "2027-01-04T23:00:00Z" }),
    buildTransaction({ id: "first", createdAt: "2027-01-04T22:59:59Z" }),
  ]);

  expect(items.map(({ key }) => key)).toEqual([
    "2027-01-05",
    "third",
    "second",
    "2027-01-04",
    "first",
  ]);
});
