import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { failWithNetworkError, refuse } from "@test/helpers/fake-api";
import { advanceTime, enterPin, fillField, pressButton } from "@test/helpers/render-app";

import { openCodeScreen } from "@test/helpers/sign-in-steps";

async function openNameScreen() {
  const app = await openCodeScreen();
  const { api } = app;
  const newUser = { ...api.home.user, fullName: null, isProfileComplete: false };
  api.on("POST /auth/verify", () => ({ accessToken: "new-token", user: newUser }));
  api.on("PUT /me/profile", () => api.home.user);
  await fillField("SMS code", "482913");
  await screen.findByLabelText("Full name");
  return app;
}

async function submitProfile(confirmationPin = "2580") {
  await fillField("Full name", " Ọláolúwa  Adébáyọ̀ ");
  await pressButton("Continue");
  await enterPin("2580");
  await enterPin(confirmationPin);
  await advanceTime(0);
}

test("saves the name and the confirmed PIN, then opens Home", async () => {
  const { api } = await openNameScreen();

  await submitProfile();

  expect(api.getRequests("PUT /me/profile")).toMatchObject([
    { body: { fullName: "Ọláolúwa Adébáyọ̀", transactionPin: "2580" } },
  ]);
  expect(await screen.findByLabelText("Home tab")).toBeOnTheScreen();
});

test("asks for a name when the field is empty", async () => {
  await openNameScreen();

  await pressButton("Continue");

  expect(screen.getByRole("alert")).toHaveTextContent("Enter your full name.");
});

test("a refused name returns to its field with the reason", async () => {
  const { api } = await openNameScreen();
  api.on("PUT /me/profile", () => refuse("NAME_NOT_ALLOWED"));

  await submitProfile();

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue(/Ọláolúwa/);
  expect(screen.getByRole("alert")).toHaveTextContent(/^You can’t use that name/);
});

test("a different confirmation saves nothing and asks for the PIN again", async () => {
  const { api } = await openNameScreen();

  await submitProfile("2581");

  expect(screen.getByText("The PINs didn’t match. Choose your PIN again.")).toBeOnTheScreen();
  expect(api.getRequests("PUT /me/profile")).toEqual([]);
});

test("Try again repeats the request with the same reference and PIN", async () => {
  const { api } = await openNameScreen();
  api.on("PUT /me/profile", failWithNetworkError);
  await submitProfile();

  await pressButton("Try again");
  await advanceTime(0);

  const [firstRequest, secondRequest] = api.getRequests("PUT /me/profile");
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test("continues to Home when an earlier request already saved the profile", async () => {
  const { api } = await openNameScreen();
  api.on("PUT /me/profile", () => refuse("PROFILE_ALREADY_SET"));
  api.on("GET /me", () => api.home.user);
  await submitProfile();
  await screen.findByText("You’re already set up");

  await pressButton("Continue");

  expect(await screen.findByLabelText("Home tab")).toBeOnTheScreen();
});

test("resumes at the name after a restart", async () => {
  const { restart } = await openNameScreen();

  await restart();

  expect(await screen.findByLabelText("Full name")).toBeOnTheScreen();
});

test("Use another number returns to Welcome", async () => {
  await openNameScreen();

  await pressButton("Use another number");

  expect(await screen.findByLabelText("Phone number")).toBeOnTheScreen();
});

test("Back cannot return to sign-in from the name screen", async () => {
  await openNameScreen();

  expect(router.canGoBack()).toBe(false);
});

test("Back cannot return to set-up from Home", async () => {
  await openNameScreen();

  await submitProfile();
  await screen.findByLabelText("Home tab");

  expect(router.canGoBack()).toBe(false);
});
