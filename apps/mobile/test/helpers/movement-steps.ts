import { fireEvent, screen } from "@testing-library/react-native";

import { buildMovement, createSuperAgentApi, FIRST_TEN_CARDS } from "./agent-fixtures";
import { fillField, pressButton, renderApp } from "./render-app";

export function renderAllocation(url = "/allocate?agentId=agent-1") {
  const api = createSuperAgentApi();
  api.on("POST /superagent/allocations/preview", () => ({ serialRanges: [FIRST_TEN_CARDS] }));
  api.on("POST /superagent/allocations", () => buildMovement());
  return renderApp({ api, url });
}

export async function reviewCards(quantityText = "10") {
  await fireEvent.press(await screen.findByRole("radio", { name: /^₦500/ }));
  await fillField("Number of cards", quantityText);
  await pressButton("Review serials");
}
