import createExpoConfig from "../app.config";

const RELEASE_ENVIRONMENT = {
  NODE_ENV: "production",
  KAADI_API_URL: "https://api.kaadi.test",
  KAADI_SUPPORT_PHONE: "+2348000000000",
  KAADI_SUPPORT_EMAIL: "support@kaadi.test",
} as const;

function setEnvironment(overrides: Partial<NodeJS.ProcessEnv> = {}) {
  jest.replaceProperty(process, "env", { ...RELEASE_ENVIRONMENT, ...overrides });
}

afterEach(() => jest.restoreAllMocks());

test("passes the API address and support contacts to the app", () => {
  setEnvironment();

  expect(createExpoConfig().extra).toEqual({
    apiUrl: "https://api.kaadi.test",
    supportPhone: "+2348000000000",
    supportEmail: "support@kaadi.test",
  });
});

test("a release build rejects an HTTP address", () => {
  setEnvironment({ KAADI_API_URL: "http://api.kaadi.test" });

  expect(createExpoConfig).toThrow("KAADI_API_URL must start with https://");
});

test("a release build requires the support contacts", () => {
  setEnvironment({ KAADI_SUPPORT_PHONE: "" });

  expect(createExpoConfig).toThrow("KAADI_SUPPORT_PHONE must be set");
});

test("a development build accepts an HTTP address", () => {
  setEnvironment({ NODE_ENV: "development", KAADI_API_URL: "http://localhost:8000" });

  expect(createExpoConfig().extra?.apiUrl).toBe("http://localhost:8000");
});
