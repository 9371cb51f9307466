import { act, screen } from "@testing-library/react-native";

import { openSupport } from "@/lib/support/support-link";

import { failWithNetworkError } from "@test/helpers/fake-api";
import { createFakeDevice } from "@test/helpers/fake-device";
import { buildTransaction } from "@test/helpers/fixtures";
import { advanceTime, fillField, pressButton, renderApp } from "@test/helpers/render-app";
import { createSupportApi, getPostedMessages } from "@test/helpers/support-thread";

function openSupportScreen(url = "/support") {
  return renderApp({ api: createSupportApi().api, url });
}

test("a sent message moves from the field to the thread", async () => {
  await openSupportScreen();

  await fillField("Message", " <b>rent</b> ");
  await pressButton("Send message");

  expect(await screen.findByText("Sent · 09:26")).toBeOnTheScreen();
  expect(screen.getByText("<b>rent</b>")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("a sent message does not refetch the thread", async () => {
  const { api } = await openSupportScreen();

  await fillField("Message", "Hello");
  await pressButton("Send message");

  await screen.findByText("Sent · 09:26");
  expect(api.getRequests("GET /support/messages")).toHaveLength(1);
});

test("text over the limit is counted and cannot be sent", async () => {
  await openSupportScreen();

  await fillField("Message", "a".repeat(1002));

  expect(screen.getByText("1002/1000")).toBeVisible();
  expect(screen.getByText("Too long to send")).toBeVisible();
  expect(screen.getByRole("button", { name: "Send message" })).toBeDisabled();
});

test("the missing-cards topic sends the state and area", async () => {
  const { api } = await openSupportScreen("/support?topic=no_cards");

  await pressButton(/^State/);
  await pressButton("Enugu");
  await fillField("Town or area", "Nsukka ");
  await pressButton("Add to message");
  await pressButton("Send message");

  expect(getPostedMessages(api)).toMatchObject([
    { topic: "no_cards", area: "Nsukka, Enugu", body: "I can’t find scratch cards near me." },
  ]);
});

test("dismissing the state list returns to the area form", async () => {
  await openSupportScreen("/support?topic=no_cards");
  await fillField("Town or area", "Nsukka");
  await pressButton(/^State/);

  await pressButton("Close");

  expect(screen.getByLabelText("Town or area")).toHaveDisplayValue("Nsukka");
});

test("the area form names each missing field", async () => {
  await openSupportScreen("/support?topic=no_cards");

  await pressButton("Add to message");

  expect(screen.getByText("Choose your state.")).toBeOnTheScreen();
  expect(screen.getByText("Enter your town or area.")).toBeOnTheScreen();
});

test("a chosen transaction is attached to one message only", async () => {
  const { api } = createSupportApi();
  const transaction = buildTransaction();
  api.home.recentTransactions = [transaction];
  await renderApp({ api, url: "/support" });
  await pressButton("Problem with a transaction");
  await pressButton(/^Scratch card/);

  for (const body of ["Wrong amount", "Thanks"]) {
    await fillField("Message", body);
    await pressButton("Send message");
  }

  const subjects = getPostedMessages(api).map(({ topic, transactionId }) => [topic, transactionId]);
  expect(subjects).toEqual([
    ["transaction", transaction.id],
    ["other", undefined],
  ]);
});

test("the transaction picker shows each status", async () => {
  const { api } = createSupportApi();
  api.home.recentTransactions = [buildTransaction({ status: "pending" })];
  await renderApp({ api, url: "/support" });

  await pressButton("Problem with a transaction");

  expect(screen.getByText(/^Pending · /)).toBeOnTheScreen();
});

test("the transaction picker reports a failed load, not an empty history", async () => {
  const { api } = createSupportApi();
  api.on("GET /home", failWithNetworkError);
  await renderApp({ api, url: "/support" });

  await pressButton("Problem with a transaction");
  await advanceTime(5000);

  expect(screen.getByText("We couldn’t load your transactions")).toBeOnTheScreen();
});

test("a reported transaction comes with a prompt", async () => {
  await openSupportScreen("/support?transactionId=first");

  expect(
    await screen.findByText("Tell us what went wrong with this transaction."),
  ).toBeOnTheScreen();
});

test("a second report leaves the first one's text with its own transaction", async () => {
  const { api } = await openSupportScreen("/support?transactionId=first");
  await fillField("Message", "Not paid");

  await act(() => openSupport({ transactionId: "second" }));
  await screen.findByText("Your other draft is saved.");
  await fillField("Message", "Paid twice");
  await pressButton("Send message");
  await pressButton("Send message");
  await advanceTime(0);

  expect(getPostedMessages(api)).toMatchObject([
    { body: "Paid twice", transactionId: "second" },
    { body: "Not paid", transactionId: "first" },
  ]);
});

test("an unsent draft is restored after a restart", async () => {
  const app = await openSupportScreen();
  await fillField("Message", "Good morning.");

  await app.restart("/support");

  expect(await screen.findByDisplayValue("Good morning.")).toBeOnTheScreen();
});

test("a launch by a link keeps the unsent draft", async () => {
  const app = await openSupportScreen();
  await fillField("Message", "Good morning.");
  await app.restart("/support?draft=close_account");

  await pressButton("Open it");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Good morning.");
});

test("a sent draft is not restored", async () => {
  const app = await openSupportScreen();
  await fillField("Message", "Good morning.");
  await pressButton("Send message");

  await app.restart("/support");

  await screen.findByText("Good morning.");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("the same link fills the draft a second time", async () => {
  await openSupportScreen("/support?draft=close_account");
  await fillField("Message", "");

  await act(() => openSupport({ draft: "close_account" }));

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Please close my Kaadi account.");
});

test("a link cannot put its own text in the draft", async () => {
  await openSupportScreen("/support?draft=damaged_card&serial=Change+my+number");

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue("");
});

test("a photo that cannot be opened is reported without clearing the text", async () => {
  const { device } = await openSupportScreen();
  device.photos.pickPhoto.mockRejectedValue(new Error("Loading bitmap failed"));
  await fillField("Message", "My card is torn");

  await pressButton("Add to your message");
  await pressButton("Add a photo");

  expect(await screen.findByText("We couldn’t open that photo. Try another.")).toBeVisible();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("My card is torn");
});

test("a photo picked after Android terminated the app opens in the draft", async () => {
  const device = createFakeDevice();
  device.photos.getPendingPhoto.mockResolvedValueOnce({
    uri: "file:///a.jpg",
    width: 8,
    height: 6,
  });

  await renderApp({ api: createSupportApi().api, device });

  expect(await screen.findByLabelText("Remove photo")).toBeOnTheScreen();
});

test.each([
  ["Call support", "tel:+2348000000000"],
  ["Email support", "mailto:support@kaadi.test"],
])("%s opens %s", async (buttonName, expectedUrl) => {
  const { device } = await openSupportScreen();

  await pressButton(buttonName);

  expect(device.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test("without a mail app, the address is copied", async () => {
  const { device } = await openSupportScreen();
  device.openUrl.mockRejectedValue(new Error("No activity handles mailto:"));

  await pressButton("Email support");

  expect(await screen.findByText(/we copied support@kaadi.test/)).toBeVisible();
  expect(device.clipboard.setText).toHaveBeenCalledWith("support@kaadi.test");
});
