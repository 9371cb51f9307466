import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import { buildAgentHome, createAgentApi } from "@test/helpers/agent-fixtures";
import { failWithNetworkError, type RecordedRequest, refuse } from "@test/helpers/fake-api";
import { getTimestampAfter } from "@test/helpers/fixtures";
import { emitLiveEvent, enterPin, pressButton, renderApp } from "@test/helpers/render-app";
import {
  FIRST_SERIAL,
  renderSaleScreen,
  respondWithCard,
  respondWithSale,
  scanBarcode,
  sellCard,
} from "@test/helpers/sale-steps";

function createBlockedApi(salesBlock: Schemas["SalesBlock"]) {
  const api = createAgentApi();
  api.on("GET /agent/home", () => buildAgentHome({ salesBlock }));
  return api;
}

describe("a limit or suspension", () => {
  test.each([
    ["suspended", "Your selling is paused"],
    ["group_frozen", "Your group can’t sell for now"],
    ["credit_limit", "Credit limit reached"],
    ["group_credit_limit", "Group limit reached"],
    ["pin_reset_cap", "You’ve reached your limit for now"],
  ] as const)("%s is shown on Home with whom to call", async (salesBlock, expectedTitle) => {
    await renderApp({ api: createBlockedApi(salesBlock) });

    expect(await screen.findByText(expectedTitle)).toBeVisible();
    expect(screen.getByText(/Hauwa Yusuf.*0803 000 0003/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Record sale" })).toBeDisabled();
  });

  test("replaces the scanner with a call to the super agent", async () => {
    const { device } = await renderSaleScreen(createBlockedApi("suspended"));

    await pressButton("Call Hauwa Yusuf");

    await waitFor(() => expect(device.openUrl).toHaveBeenCalledWith("tel:+2348030000003"));
    expect(screen.queryByLabelText("Simulated barcode")).toBeNull();
  });

  test("ends with a live update", async () => {
    const { api } = await renderSaleScreen(createBlockedApi("credit_limit"));
    await screen.findByText("Credit limit reached");
    api.on("GET /agent/home", () => buildAgentHome());

    await emitLiveEvent("network.updated", {});

    expect(await screen.findByLabelText("Simulated barcode")).toBeVisible();
  });

  test("does not hide the sale that reached it", async () => {
    const { api } = await renderSaleScreen();
    await screen.findByLabelText("Simulated barcode");
    api.on("GET /agent/home", () => buildAgentHome({ salesBlock: "credit_limit" }));

    await sellCard(FIRST_SERIAL);

    await screen.findByText("Credit limit reached");
    expect(screen.getByText("₦500 card sold")).toBeVisible();
  });

  test.each([
    ["credit_limit", /over your credit limit. You can sell ₦300.00 more/],
    ["group_credit_limit", /over your group’s limit. You can sell ₦300.00 more/],
  ] as const)(
    "a sale refused for %s names the amount left",
    async (salesBlock, expectedMessage) => {
      const { api } = await renderSaleScreen();
      api.on("POST /agent/sales", () =>
        refuse("CREDIT_LIMIT_EXCEEDED", { salesBlock, remainingKobo: 30_000 }),
      );
      await scanBarcode(FIRST_SERIAL);

      await pressButton("Record sale");

      expect(await screen.findByText(expectedMessage)).toBeVisible();
    },
  );
});

describe("the transaction PIN", () => {
  function respondAfterPinCheck(request: RecordedRequest) {
    const { transactionPin } = request.body;
    if (!transactionPin) return refuse("PIN_REQUIRED");
    if (transactionPin !== "2580") return refuse("PIN_INVALID", { attemptsRemaining: 2 });
    return respondWithSale(request);
  }

  async function startSaleThatNeedsPin() {
    const app = await renderSaleScreen();
    app.api.on("POST /agent/sales", respondAfterPinCheck);
    await scanBarcode(FIRST_SERIAL);
    await pressButton("Record sale");
    await screen.findByText("Confirm it’s you");
    return app;
  }

  test("is asked before sending if the check requires it", async () => {
    const { api } = await renderSaleScreen();
    api.on("GET /agent/cards/{serial}", (request) => ({
      ...respondWithCard(request),
      requiresPin: true,
    }));
    await scanBarcode(FIRST_SERIAL);
    await pressButton("Record sale");

    await enterPin("2580");

    await screen.findByText("₦500 card sold");
    expect(api.getRequests("POST /agent/sales")).toMatchObject([
      { body: { transactionPin: "2580" } },
    ]);
  });

  test("continues a sale that the server refused without it", async () => {
    await startSaleThatNeedsPin();

    await enterPin("2580");

    expect(await screen.findByText("₦500 card sold")).toBeVisible();
  });

  test("is asked again after a wrong entry", async () => {
    await startSaleThatNeedsPin();

    await enterPin("9071");

    expect(await screen.findByText("Wrong PIN. 2 attempts left.")).toBeOnTheScreen();
  });

  test("is asked again for a retry after a lost response", async () => {
    const { api } = await startSaleThatNeedsPin();
    api.on("POST /agent/sales", failWithNetworkError);
    await enterPin("2580");
    await screen.findByText(/We couldn’t confirm this sale/);
    api.on("POST /agent/sales", respondAfterPinCheck);

    await pressButton("Try again");
    await enterPin("2580");

    expect(await screen.findByText("₦500 card sold")).toBeVisible();
  });

  test("replaces the scanner with a countdown once it is locked", async () => {
    const { api } = await startSaleThatNeedsPin();
    const lockedUntil = getTimestampAfter(1_790_000);
    api.on("POST /agent/sales", () => refuse("PIN_LOCKED", { lockedUntil }));

    await enterPin("9071");

    expect(await screen.findByText(/^You can sell again in 29:/)).toBeVisible();
    expect(screen.queryByLabelText("Simulated barcode")).toBeNull();
  });
});
