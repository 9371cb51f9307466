import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createFakeApi, neverRespond, refuse } from "@test/helpers/fake-api";
import { buildTransaction, getTimestampAfter } from "@test/helpers/fixtures";
import { advanceTime, pressButton, renderApp } from "@test/helpers/render-app";

const FAILURE_NOTICE = /^Your deposit of ₦1,000.00 .* failed. The money is in your wallet.$/;

describe("the receipt of a transfer that was reversed while the app was closed", () => {
  const transfer = buildTransaction({ type: "transfer_bank" });

  async function openCachedReceipt(respond: () => unknown) {
    const api = createFakeApi();
    api.home.recentTransactions = [transfer];
    const { restart } = await renderApp({ api });
    api.on("GET /home", respond);
    api.on("GET /transactions/{id}", respond);
    await restart();
    await pressButton(/Musa Bello/);
    await advanceTime(2000);
    return api;
  }

  test("says that it is being refreshed", async () => {
    await openCachedReceipt(neverRespond);

    expect(screen.getByText("Checking for updates…")).toBeVisible();
  });

  test("says that it could not be refreshed, until the server gives the new status", async () => {
    const api = await openCachedReceipt(() => refuse("SERVICE_UNAVAILABLE", {}, 503));
    expect(screen.getByText(/^Couldn’t refresh/)).toBeVisible();

    api.on("GET /transactions/{id}", () => ({ ...transfer, status: "reversed", version: 2 }));
    await advanceTime(6000);

    expect(screen.getAllByText("Reversed")[0]).toBeVisible();
    expect(screen.queryByText(/^Couldn’t refresh/)).toBeNull();
  });
});

describe("a pending deposit that failed while the app was closed", () => {
  const deposit = buildTransaction({ type: "card_deposit", status: "pending" });
  const failedDeposit = buildTransaction({
    ...deposit,
    status: "failed",
    isUnresolved: false,
    version: 2,
  });

  async function restartAfterFailure(recentTransactions = [failedDeposit]) {
    const api = createFakeApi();
    api.home.recentTransactions = [deposit];
    const app = await renderApp({ api });
    await screen.findByText("Musa Bello");
    api.home.recentTransactions = recentTransactions;
    api.on("GET /transactions/{id}", () => failedDeposit);
    await app.restart();
    await screen.findByText(FAILURE_NOTICE);
    return app;
  }

  test("has a notice on Home at every launch", async () => {
    const { restart } = await restartAfterFailure();

    await restart();

    expect(await screen.findByText(FAILURE_NOTICE)).toBeVisible();
  });

  test("has a notice after newer transactions have replaced it in Recent", async () => {
    const createdAt = getTimestampAfter(60_000);

    await restartAfterFailure(Array.from({ length: 5 }, () => buildTransaction({ createdAt })));

    expect(screen.getByText(FAILURE_NOTICE)).toBeVisible();
  });

  test("has no notice once it is dismissed", async () => {
    const { restart } = await restartAfterFailure();

    await pressButton("Dismiss");
    await restart();

    await screen.findByText("Musa Bello");
    expect(screen.queryByText(FAILURE_NOTICE)).toBeNull();
  });

  test("has no notice once its receipt has been opened", async () => {
    await restartAfterFailure();

    await pressButton(/Musa Bello/);
    await act(() => router.back());

    await screen.findByText("Recent");
    expect(screen.queryByText(FAILURE_NOTICE)).toBeNull();
  });
});

test("a cached transfer that was reversed after it left Recent has a notice on Home", async () => {
  const transfer = buildTransaction({ type: "transfer_bank" });
  const api = createFakeApi();
  api.on("GET /transactions/{id}", () => transfer);
  const { restart } = await renderApp({ api, url: `/transaction/${transfer.id}` });
  await screen.findByText("Sent to Musa Bello");
  const createdAt = getTimestampAfter(60_000);
  api.home.recentTransactions = Array.from({ length: 5 }, () => buildTransaction({ createdAt }));
  api.home.failedPaymentIds = [transfer.id];
  api.on("GET /transactions/{id}", () => ({ ...transfer, status: "reversed", version: 2 }));

  await restart("/");

  expect(await screen.findByText(/failed. The money is back in your wallet.$/)).toBeVisible();
});

test("a cached Home says that its refresh is slow", async () => {
  const { api, restart } = await renderApp();
  api.on("GET /home", neverRespond);
  await restart();
  await advanceTime(1000);
  expect(screen.queryByText("Checking for updates…")).toBeNull();

  await advanceTime(3500);

  expect(screen.getByText("Checking for updates…")).toBeVisible();
});
