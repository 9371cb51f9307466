import path from "node:path";

import type { Page } from "@playwright/test";

import type { Schemas } from "@/lib/api/types";

import { createApiClient, readBody } from "./api";
import { pressButton } from "./app";
import type { TestUser } from "./dev-routes";
import { runOperatorCommand } from "./operator";

const PHOTO_PATH = path.resolve(__dirname, "../../assets/icon.png");

export const DAMAGED_PHOTO = {
  name: "card.jpg",
  mimeType: "image/jpeg",
  buffer: Buffer.from("not an image"),
};

type PhotoFile = string | typeof DAMAGED_PHOTO;

export function getMessageField(page: Page) {
  return page.getByRole("textbox", { name: "Message" });
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await getMessageField(page).fill(body);
  await pressButton(page, "Send message");
}

export async function pickPhoto(page: Page, file: PhotoFile): Promise<void> {
  await pressButton(page, "Add to your message");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Add a photo"),
  ]);
  await fileChooser.setFiles(file);
}

export async function attachPhoto(page: Page, file: PhotoFile = PHOTO_PATH): Promise<void> {
  await pickPhoto(page, file);
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
}

export async function fillArea(page: Page, stateName: string, locality: string): Promise<void> {
  await pressButton(page, /^State/);
  await pressButton(page, stateName);
  await page.getByLabel("Town or area").fill(locality);
}

export async function createSupportMessage(
  user: TestUser,
  body: string,
  overrides: Partial<Schemas["SupportMessageRequest"]> = {},
): Promise<void> {
  await createApiClient(user).POST("/support/messages", {
    body: { reference: crypto.randomUUID(), topic: "other", body, ...overrides },
  });
}

export function sendStaffReply(user: TestUser, body: string) {
  return runOperatorCommand("support", "reply", user.phone, body);
}

/** Returns the bodies that the server has stored, oldest first. */
export async function readMessageBodies(user: TestUser): Promise<string[]> {
  const { items } = await readBody(createApiClient(user).GET("/support/messages"));
  return items.map(({ body }) => body).reverse();
}
