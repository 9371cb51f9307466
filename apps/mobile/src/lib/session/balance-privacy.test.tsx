import { act, renderHook } from "@testing-library/react-native";

import { DeviceContext } from "@/device/device-services";
import { emitAppState } from "@test/helpers/app-state";
import { createFakeDevice } from "@test/helpers/fake-device";
import { buildUser } from "@test/helpers/fixtures";

import {
  useBalanceAutoHide,
  useBalanceVisibility,
  useBiometricUnlockPreference,
} from "./balance-privacy";
import { SessionProvider } from "./session";
import { SESSION_KEY } from "./session-store";

function useBalancePrivacy() {
  useBalanceAutoHide();
  return { ...useBalanceVisibility(), ...useBiometricUnlockPreference() };
}

async function launchWithBiometricUnlock() {
  const device = createFakeDevice();
  const session = {
    accessToken: "token-1",
    user: buildUser(),
    isBalanceHidden: false,
    isBiometricUnlockEnabled: true,
  };
  await device.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
  const { result } = await renderHook(useBalancePrivacy, {
    wrapper: ({ children }) => (
      <DeviceContext value={device}>
        <SessionProvider>{children}</SessionProvider>
      </DeviceContext>
    ),
  });
  return { result, ...device };
}

test("the balance is hidden at each launch", async () => {
  const { result } = await launchWithBiometricUnlock();

  expect(result.current.isHidden).toBe(true);
});

test.each([
  [true, false],
  [false, true],
])(
  "after a biometric check that returns %s, the balance is hidden: %s",
  async (isAuthenticated, expected) => {
    const { result, biometrics } = await launchWithBiometricUnlock();
    biometrics.authenticate.mockResolvedValue(isAuthenticated);

    await act(() => result.current.toggleVisibility());

    expect(result.current.isHidden).toBe(expected);
  },
);

test("a revealed balance is hidden again in the background", async () => {
  const { result } = await launchWithBiometricUnlock();
  await act(() => result.current.toggleVisibility());

  await act(() => emitAppState("background"));

  expect(result.current.isHidden).toBe(true);
});

test("the app switcher shows no preview until biometric unlock is disabled", async () => {
  const { result, screenCapture } = await launchWithBiometricUnlock();
  expect(screenCapture.hideAppPreview).toHaveBeenCalledTimes(1);

  await act(() => result.current.setEnabled(false));

  expect(screenCapture.showAppPreview).toHaveBeenCalledTimes(1);
});

test("biometric unlock cannot be disabled without a biometric check", async () => {
  const { result, biometrics } = await launchWithBiometricUnlock();
  biometrics.authenticate.mockResolvedValue(false);

  await act(() => result.current.setEnabled(false));

  expect(result.current.isEnabled).toBe(true);
});
