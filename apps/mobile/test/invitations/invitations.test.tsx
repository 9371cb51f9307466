import { screen, waitFor } from "@testing-library/react-native";

import type { Invitation } from "@/lib/invitations/requests";
import { buildAgentHome, createSuperAgentApi } from "@test/helpers/agent-fixtures";
import { createFakeApi, refuse } from "@test/helpers/fake-api";
import { pressListRow } from "@test/helpers/lists";
import { enterPin, fillField, pressButton, renderApp } from "@test/helpers/render-app";

const INVITATION: Invitation = {
  id: "invitation-1",
  name: "Chioma Obi",
  phone: "+2348027719450",
  superAgentName: "Hauwa Yusuf",
  superAgentPhone: "+2348030000003",
  createdAt: "2025-03-04T09:00:00Z",
  expiresAt: "2025-03-11T09:00:00Z",
};

describe("a super agent", () => {
  function renderAddAgent(items: Invitation[] = []) {
    const api = createSuperAgentApi();
    api.on("GET /superagent/invitations", () => ({ items, nextCursor: null }));
    api.on("GET /superagent/invitee", ({ query }) => ({ name: "Chioma Obi", phone: query.phone }));
    api.on("POST /superagent/invitations", () => INVITATION);
    return renderApp({ api, url: "/add-agent" });
  }

  test("invites a customer after seeing the name", async () => {
    const { api } = await renderAddAgent();
    await fillField("Phone number", "0802-771-9450");
    await screen.findByText("Chioma Obi");
    await pressButton("Send invitation");

    await enterPin("2580");

    await screen.findByText("Invitation sent");
    expect(api.getRequests("POST /superagent/invitations")[0].body).toEqual({
      reference: expect.any(String),
      transactionPin: "2580",
      phone: "+2348027719450",
    });
  });

  test.each([
    ["RECIPIENT_NOT_FOUND", "No Kaadi wallet uses this number."],
    ["ALREADY_AGENT", "This person is already a Kaadi agent."],
    ["ALREADY_INVITED", "You’ve already invited this person."],
  ] as const)("cannot invite a number refused with %s", async (code, expectedMessage) => {
    const { api } = await renderAddAgent();
    api.on("GET /superagent/invitee", () => refuse(code));

    await fillField("Phone number", "08027719450");

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole("button", { name: "Send invitation" })).toBeDisabled();
  });

  test("withdraws an invitation", async () => {
    const route = "POST /superagent/invitations/{id}/withdrawal";
    const { api } = await renderAddAgent([INVITATION]);
    api.on(route, () => undefined);
    await pressListRow("invitation-list", /Chioma Obi.*Until 11 Mar.*Withdraw/);

    await enterPin("2580");

    await screen.findByText("Invitation withdrawn");
    expect(api.getRequests(route)[0].pathParameters.id).toBe("invitation-1");
  });
});

describe("a customer", () => {
  const cardName = /^Hauwa Yusuf invited you/;

  async function openInvitation() {
    const api = createFakeApi();
    api.home.invitations = [INVITATION];
    api.on("GET /agent/home", () => buildAgentHome());
    const app = await renderApp({ api });
    await pressButton(cardName);
    return app;
  }

  test("who accepts gets the agent's Home", async () => {
    const { api } = await openInvitation();
    api.home.user = { ...api.home.user, role: "agent" };
    api.on("POST /invitations/{id}/acceptance", () => api.home.user);
    await pressButton("Accept");

    await enterPin("2580");

    expect(await screen.findByText("You’re now an agent")).toBeOnTheScreen();
    expect(await screen.findByText("You owe Hauwa Yusuf")).toBeOnTheScreen();
  });

  test("who declines no longer sees the invitation", async () => {
    const { api } = await openInvitation();
    api.home.invitations = [];
    api.on("POST /invitations/{id}/decline", () => undefined);

    await pressButton("Decline");

    await waitFor(() => expect(screen.queryByText(cardName)).toBeNull());
    expect(api.getRequests("POST /invitations/{id}/decline")).toHaveLength(1);
  });

  test("is told that a withdrawn invitation is closed", async () => {
    const { api } = await openInvitation();
    api.home.invitations = [];
    api.on("POST /invitations/{id}/acceptance", () => refuse("INVITATION_CLOSED"));
    await pressButton("Accept");

    await enterPin("2580");

    expect(await screen.findByText("This invitation is no longer open.")).toBeOnTheScreen();
  });
});
