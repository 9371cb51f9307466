import "@/lib/text/i18n";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native/Libraries/Modal/Modal", () => ({
  __esModule: true,
  default: jest.requireActual("@test/helpers/fake-modal").FakeModal,
}));

// On Android, SymbolView sets state after an asynchronous font load, outside act().
jest.mock("expo-symbols", () => ({
  SymbolView: "SymbolView",
  unstable_getMaterialSymbolSourceAsync: async (name: string) => ({ uri: name }),
}));

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

jest.mock("socket.io-client", () => jest.requireActual("@test/helpers/fake-socket"));

jest.mock("expo-constants", () => {
  const actualModule = jest.requireActual("expo-constants");
  const extra = {
    apiUrl: "https://api.kaadi.test",
    supportPhone: "+2348000000000",
    supportEmail: "support@kaadi.test",
    privacyUrl: "https://kaadi.test/privacy",
    termsUrl: "https://kaadi.test/terms",
    appStoreUrl: "https://kaadi.test/app-store",
    playStoreUrl: "https://kaadi.test/play-store",
  };
  return {
    ...actualModule,
    __esModule: true,
    default: { ...actualModule.default, expoConfig: { scheme: "kaadi", version: "2.0.0", extra } },
  };
});
