import { fireEvent, screen, within } from "@testing-library/react-native";

import { failWithNetworkError } from "@test/helpers/fake-api";
import { WALLET_COUNTERPARTY } from "@test/helpers/fixtures";
import { fillField, pressButton, renderApp } from "@test/helpers/render-app";
import { buildBeneficiary } from "@test/helpers/payment-fixtures";
import { createPaymentApi } from "@test/helpers/payment-steps";

const EMPTY_MESSAGE = "People you pay will show here.";

async function openEditor() {
  const beneficiary = buildBeneficiary(WALLET_COUNTERPARTY);
  const api = createPaymentApi([beneficiary]);
  api.on("PATCH /beneficiaries/{id}", ({ body }) => ({ ...beneficiary, label: body.label }));
  api.on("DELETE /beneficiaries/{id}", () => undefined);
  await renderApp({ api, url: "/send" });
  await pressButton("Rename or remove Tunde Adeyemi");
  return api;
}

test("a renamed recipient is listed under its nickname", async () => {
  await openEditor();
  await fillField("Nickname", " Ẹ̀gbọ́n ");

  await pressButton("Save");

  expect(await screen.findByText("Ẹ̀gbọ́n")).toBeVisible();
  expect(screen.queryByLabelText("Nickname")).toBeNull();
});

test("a failed rename keeps the nickname and says why", async () => {
  const api = await openEditor();
  api.on("PATCH /beneficiaries/{id}", failWithNetworkError);
  await fillField("Nickname", "Brother");

  await pressButton("Save");

  expect(await screen.findByText(/^We couldn’t reach Kaadi/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Nickname")).toHaveDisplayValue("Brother");
});

test("a nickname of 41 characters cannot be saved", async () => {
  await openEditor();

  await fillField("Nickname", "a".repeat(41));

  expect(screen.getByRole("alert")).toHaveTextContent("Keep the nickname to 40 characters.");
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("saving an empty nickname restores the recipient's name", async () => {
  const beneficiary = buildBeneficiary(WALLET_COUNTERPARTY, "Brother");
  const api = createPaymentApi([beneficiary]);
  api.on("PATCH /beneficiaries/{id}", ({ body }) => ({
    ...beneficiary,
    label: body.label || null,
  }));
  await renderApp({ api, url: "/send" });
  await pressButton("Rename or remove Brother");
  await fillField("Nickname", " ");

  await pressButton("Save");

  expect(await screen.findByLabelText("Rename or remove Tunde Adeyemi")).toBeVisible();
});

test("a recipient is removed only after a confirmation", async () => {
  const api = await openEditor();
  await pressButton("Remove");
  expect(api.getRequests("DELETE /beneficiaries/{id}")).toEqual([]);

  await pressButton("Remove");

  expect(await screen.findByText(EMPTY_MESSAGE)).toBeVisible();
});

test("a retried removal reuses its reference", async () => {
  const api = await openEditor();
  api.on("DELETE /beneficiaries/{id}", failWithNetworkError);
  await pressButton("Remove");
  await pressButton("Remove");
  await screen.findByRole("alert");
  api.on("DELETE /beneficiaries/{id}", () => undefined);

  await pressButton("Remove");

  await screen.findByText(EMPTY_MESSAGE);
  const [firstRequest, secondRequest] = api.getRequests("DELETE /beneficiaries/{id}");
  expect(secondRequest.query.reference).toBe(firstRequest.query.reference);
});

test("a recipient on a later page can be found and selected", async () => {
  const labels = ["Mum", "Driver", "Tailor"];
  const api = createPaymentApi();
  api.on("GET /beneficiaries", ({ query }) => {
    const pageIndex = Number(query.cursor ?? 0);
    return {
      items: [buildBeneficiary(WALLET_COUNTERPARTY, labels[pageIndex])],
      nextCursor: pageIndex < 2 ? String(pageIndex + 1) : null,
    };
  });
  await renderApp({ api, url: "/send" });
  await pressButton("See all");
  await fillField("Search recipients", "tail");

  await fireEvent.press(
    await within(screen.getByLabelText("Saved recipients")).findByText("Tailor"),
  );

  expect(await screen.findByLabelText("Amount")).toBeVisible();
});
