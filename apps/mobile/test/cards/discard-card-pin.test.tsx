import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { fillField, pressButton, renderApp } from "@test/helpers/render-app";

const URLS = ["/fund", "/deposit?bankCode=058&accountNumber=0123456785"];

describe.each(URLS)("Back from %s", (url) => {
  async function goBackWithCardPin(text: string) {
    const app = await renderApp({ url });
    await fillField("Card PIN", text);
    await act(() => router.back());
    return app;
  }

  test("asks nothing while the card PIN is empty", async () => {
    const app = await goBackWithCardPin("");

    expect(app.getPathname()).toBe("/");
  });

  test("keeps the typed card PIN after Cancel", async () => {
    const app = await goBackWithCardPin("123456");

    await pressButton("Cancel");

    expect(app.getPathname()).toBe(url.split("?")[0]);
    expect(screen.getByLabelText("Card PIN")).toHaveDisplayValue("1234 56");
  });

  test("leaves after Discard", async () => {
    const app = await goBackWithCardPin("123456");

    await pressButton("Discard");

    expect(app.getPathname()).toBe("/");
  });
});
