export { expect } from "@playwright/test";

export { createApiClient, readBody } from "./api";
export * from "./app";
export * from "./capture-screen";
export * from "./dev-routes";
export { API_URL } from "./environment";
export * from "./fixtures";
export * from "./network";
export * from "./operator";
