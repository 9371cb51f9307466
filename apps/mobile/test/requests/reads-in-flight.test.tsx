import { screen } from "@testing-library/react-native";

import { createFakeApi } from "@test/helpers/fake-api";
import { buildTransaction } from "@test/helpers/fixtures";
import { advanceTime, emitLiveEvent, renderApp } from "@test/helpers/render-app";

const ROUND_TRIP_MS = 2000;

test.each(["connect", "transaction.updated"])(
  "a read of Home that %j overtakes is repeated",
  async (eventName) => {
    const api = createFakeApi();
    api.on("GET /home", () => {
      const home = { ...api.home };
      return new Promise((resolve) => setTimeout(() => resolve(home), ROUND_TRIP_MS));
    });
    await renderApp({ api });
    await advanceTime(100);
    const transfer = buildTransaction({ type: "transfer_bank" });
    api.home.recentTransactions = [transfer];

    await emitLiveEvent(eventName, transfer);
    await advanceTime(2 * ROUND_TRIP_MS);

    expect(await screen.findByText("Musa Bello")).toBeVisible();
  },
);
