import createExpoConfig from "../app.config";

const RELEASE_ENVIRONMENT = {
  NODE_ENV: "production",
  KAADI_API_URL: "https://api.kaadi.test",
  KAADI_SUPPORT_PHONE: "+2348000000000",
  KAADI_SUPPORT_EMAIL: "support@kaadi.test",
  KAADI_PRIVACY_URL: "https://kaadi.test/privacy",
  KAADI_TERMS_URL: "https://kaadi.test/terms",
  KAADI_APP_STORE_URL: "https://apps.apple.com/app/id1",
  KAADI_BUILD_NUMBER: "42",
} as const;

function setEnvironment(overrides: Partial<NodeJS.ProcessEnv> = {}) {
  jest.replaceProperty(process, "env", { ...RELEASE_ENVIRONMENT, ...overrides });
}

afterEach(() => jest.restoreAllMocks());

test("passes the addresses and support contacts to the app", () => {
  setEnvironment();

  expect(createExpoConfig().extra).toEqual({
    apiUrl: "https://api.kaadi.test",
    supportPhone: "+2348000000000",
    supportEmail: "support@kaadi.test",
    privacyUrl: "https://kaadi.test/privacy",
    termsUrl: "https://kaadi.test/terms",
    appStoreUrl: "https://apps.apple.com/app/id1",
    playStoreUrl: "https://play.google.com/store/apps/details?id=ng.kaadi.app",
  });
});

test("a release build rejects an HTTP address", () => {
  setEnvironment({ KAADI_API_URL: "http://api.kaadi.test" });

  expect(createExpoConfig).toThrow("KAADI_API_URL must start with https://");
});

test.each([
  "KAADI_SUPPORT_PHONE",
  "KAADI_PRIVACY_URL",
  "KAADI_TERMS_URL",
  "KAADI_APP_STORE_URL",
  "KAADI_BUILD_NUMBER",
])("a release build requires %s", (name) => {
  setEnvironment({ [name]: "" });

  expect(createExpoConfig).toThrow(`${name} must`);
});

test("both platforms take the build number", () => {
  setEnvironment();

  expect(createExpoConfig()).toMatchObject({
    ios: { buildNumber: "42" },
    android: { versionCode: 42 },
  });
});

test.each(["0", "1.1", "2100000001"])("rejects the build number %s", (text) => {
  setEnvironment({ KAADI_BUILD_NUMBER: text });

  expect(createExpoConfig).toThrow("KAADI_BUILD_NUMBER must be an integer");
});

test("iOS may save a shared receipt to Photos", () => {
  setEnvironment();

  expect(createExpoConfig().ios?.infoPlist).toHaveProperty("NSPhotoLibraryAddUsageDescription");
});

test("a development build accepts an HTTP address", () => {
  setEnvironment({ NODE_ENV: "development", KAADI_API_URL: "http://localhost:8000" });

  expect(createExpoConfig().extra?.apiUrl).toBe("http://localhost:8000");
});
