import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { WARNING_COLOR } from "@test/helpers/colors";
import { createFakeApi, failWithNetworkError, neverRespond, refuse } from "@test/helpers/fake-api";
import { buildUser } from "@test/helpers/fixtures";
import {
  advanceTime,
  enterPin,
  fillField,
  pressButton,
  renderApp,
  setOnline,
} from "@test/helpers/render-app";

describe("changing the name", () => {
  async function submitName(fullName: string) {
    await fillField("Full name", fullName);
    await pressButton("Continue");
    await enterPin("2580");
  }

  test("sends the cleaned name with the PIN", async () => {
    const { api } = await renderApp({ url: "/change-name" });
    api.on("PATCH /me", () => (api.home.user = buildUser({ fullName: "Amaka Eze" })));

    await submitName(" Amaka\u200B  Eze");

    expect(await screen.findByText("People now see “Amaka Eze”.")).toBeOnTheScreen();
    expect(api.getRequests("PATCH /me")).toMatchObject([
      { body: { fullName: "Amaka Eze", transactionPin: "2580" } },
    ]);
  });

  test("a refused name stays in the field with the reason", async () => {
    const { api } = await renderApp({ url: "/change-name" });
    api.on("PATCH /me", () => refuse("NAME_NOT_ALLOWED"));

    await submitName("Kaadi Support");

    expect(await screen.findByText(/^You can’t use that name/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Kaadi Support");
  });

  test("an unknown outcome is a warning, not a field error", async () => {
    const { api } = await renderApp({ url: "/change-name" });
    api.on("PATCH /me", failWithNetworkError);

    await submitName("Amaka Eze");

    const message = await screen.findByText(/^We couldn’t confirm the change/);
    expect(message).toHaveStyle({ color: WARNING_COLOR });
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("a wrong PIN keeps the keypad", async () => {
    const { api } = await renderApp({ url: "/change-name" });
    api.on("PATCH /me", () => refuse("PIN_INVALID", { attemptsRemaining: 2 }));

    await submitName("Amaka Eze");

    expect(await screen.findByText("Wrong PIN. 2 attempts left.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "1" })).toBeEnabled();
  });

  test("within 30 days of a change, the next date replaces the form", async () => {
    const api = createFakeApi();
    api.home.user = buildUser({ nameChangeAvailableAt: "2099-02-07T09:00:00Z" });

    await renderApp({ api, url: "/change-name" });

    expect(await screen.findByText(/You can change it again on 7 Feb 2099/)).toBeOnTheScreen();
  });
});

describe("closing the account", () => {
  function openClosure(preview = {}, url = "/close-account") {
    const api = createFakeApi();
    api.on("GET /me/closure", () => ({
      blocker: null,
      availableAt: null,
      balanceKobo: 0,
      ...preview,
    }));
    api.on("POST /me/closure", () => undefined);
    return renderApp({ api, url });
  }

  test("the PIN closes it and leads to Welcome", async () => {
    const app = await openClosure();

    await pressButton("Close my account");
    await enterPin("2580");

    expect(await screen.findByText(/^Your account is closed/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/welcome");
  });

  test("a small balance is given up by its exact amount", async () => {
    const { api } = await openClosure({ balanceKobo: 4050 });

    await pressButton("Give up ₦40.50 and close");
    await enterPin("2580");

    await screen.findByText(/^Your account is closed/);
    expect(api.getRequests("POST /me/closure")).toMatchObject([{ body: { forfeitedKobo: 4050 } }]);
  });

  describe("with a hidden balance", () => {
    beforeEach(async () => {
      await openClosure({ balanceKobo: 4050 }, "/");
      await pressButton(/^Wallet balance/);
      await act(() => router.push("/close-account"));
    });

    test("the amount is not shown", async () => {
      await pressButton("Give up my balance and close");

      await screen.findByText("You’ll give up what’s left in your wallet.");
      expect(screen.queryByText(/40\.50/)).toBeNull();
    });

    test("Show balance reveals the amount", async () => {
      await pressButton("Show balance");

      expect(await screen.findByText(/^You have ₦40.50 left/)).toBeOnTheScreen();
    });
  });

  test("a blocker is explained before any PIN is asked", async () => {
    await openClosure({ blocker: "recent_outflow", availableAt: "2027-01-11T08:26:00Z" });

    expect(
      await screen.findByText(/3 days after your last payment.*11 Jan 2027, 09:26/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Close my account" })).toBeNull();
  });

  test("money that arrives before the PIN is entered blocks it", async () => {
    const { api } = await openClosure();
    await pressButton("Close my account");
    api.on("POST /me/closure", () => refuse("CLOSURE_BLOCKED", { blocker: "balance" }));
    api.on("GET /me/closure", () => ({
      blocker: "balance",
      availableAt: null,
      balanceKobo: 50_000,
    }));

    await enterPin("2580");

    expect(await screen.findByText(/^There’s still money in your wallet/)).toBeOnTheScreen();
  });

  test("a lost response is followed by the true outcome", async () => {
    const { api } = await openClosure();
    await pressButton("Close my account");
    api.on("POST /me/closure", failWithNetworkError);
    api.on("GET /me/closure", () => refuse("UNAUTHENTICATED", {}, 401));

    await enterPin("2580");

    expect(await screen.findByText(/^Your account is closed/)).toBeOnTheScreen();
  });

  test("a token rejected before the response times out is reported as the closure", async () => {
    const { api } = await openClosure();
    await pressButton("Close my account");
    api.on("POST /me/closure", neverRespond);
    await enterPin("2580");
    api.on("GET /me/closure", () => refuse("UNAUTHENTICATED", {}, 401));
    await setOnline(false);
    await setOnline(true);
    await screen.findByText("Checking that your account was closed…");

    await advanceTime(15_000);

    expect(screen.getByText(/^Your account is closed/)).toBeOnTheScreen();
  });

  test("a closure refused for its token is reported as an expired sign-in", async () => {
    const { api } = await openClosure();
    await pressButton("Close my account");
    api.on("POST /me/closure", () => refuse("UNAUTHENTICATED", {}, 401));

    await enterPin("2580");

    expect(await screen.findByText(/^Your sign-in expired/)).toBeOnTheScreen();
  });

  test("a freeze after a lost request is not reported as the closure", async () => {
    const { api } = await openClosure();
    await pressButton("Close my account");
    api.on("POST /me/closure", failWithNetworkError);
    api.on("GET /me/closure", () => refuse("UNAUTHENTICATED", { isFrozen: true }, 401));

    await enterPin("2580");

    expect(await screen.findByText(/^Your account was frozen/)).toBeOnTheScreen();
  });

  test("a lost request is reported as unconfirmed", async () => {
    const { api } = await openClosure();
    api.on("POST /me/closure", failWithNetworkError);

    await pressButton("Close my account");
    await enterPin("2580");

    expect(
      await screen.findByText(/^We couldn’t confirm that your account was closed/),
    ).toBeOnTheScreen();
  });

  test("it is disabled offline", async () => {
    await openClosure();
    await screen.findByText("Close your account?");

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Close my account" })).toBeDisabled();
  });
});
