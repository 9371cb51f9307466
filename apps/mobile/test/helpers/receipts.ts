import { screen } from "@testing-library/react-native";

import type { Transaction, User } from "@/lib/api/types";

import { createFakeApi } from "./fake-api";
import { buildTransaction } from "./fixtures";
import { renderApp } from "./render-app";

export async function renderReceipt(
  overrides: Partial<Transaction>,
  { isNew = false, role }: { isNew?: boolean; role?: User["role"] } = {},
) {
  const transaction = buildTransaction(overrides);
  const api = createFakeApi();
  api.on("GET /transactions/{id}", () => transaction);
  const app = await renderApp({ api, role, url: `/transaction/${transaction.id}?isNew=${isNew}` });
  await screen.findByTestId("receipt-amount");
  return { ...app, transaction };
}
