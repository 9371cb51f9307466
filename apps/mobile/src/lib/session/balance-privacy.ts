import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { useDevice } from "@/device/device-services";

import { useSession } from "./session";

export function useBiometricUnlockPreference(): {
  isEnabled: boolean;
  /** Asks for the fingerprint or face first, and changes nothing if that fails. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
} {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const { session, updateBalancePrivacy } = useSession();

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (!(await biometrics.authenticate(t("home.confirmIdentity")))) return;
    updateBalancePrivacy({ isBiometricUnlockEnabled: isEnabled, isBalanceHidden: isEnabled });
  }

  return { isEnabled: session?.isBiometricUnlockEnabled ?? false, setEnabled };
}

export function useBalanceVisibility(): {
  isHidden: boolean;
  /** Hidden, and shown only after the fingerprint or face. */
  isLocked: boolean;
  toggleVisibility: () => Promise<void>;
  /** Asks for the fingerprint or face if the balance is locked. */
  authorizeBalanceAccess: () => Promise<boolean>;
} {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const { session, updateBalancePrivacy } = useSession();
  const isHidden = session?.isBalanceHidden ?? false;
  const isLocked = isHidden && (session?.isBiometricUnlockEnabled ?? false);

  async function authorizeBalanceAccess(): Promise<boolean> {
    return !isLocked || biometrics.authenticate(t("home.unlockBalance"));
  }

  async function toggleVisibility(): Promise<void> {
    if (await authorizeBalanceAccess()) updateBalancePrivacy({ isBalanceHidden: !isHidden });
  }

  return { isHidden, isLocked, toggleVisibility, authorizeBalanceAccess };
}

/** With biometric unlock enabled, hides the balance in the app switcher and on leaving the app. */
export function useBalanceAutoHide(): void {
  const { screenCapture } = useDevice();
  const { session, updateBalancePrivacy } = useSession();
  const isEnabled = session?.isBiometricUnlockEnabled;

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") updateBalancePrivacy({ isBalanceHidden: true });
    });
    return () => subscription.remove();
  }, [isEnabled, updateBalancePrivacy]);

  useEffect(() => {
    if (!isEnabled) return;
    void screenCapture.hideAppPreview();
    return () => void screenCapture.showAppPreview();
  }, [isEnabled, screenCapture]);
}
