import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useDevice } from "@/device/device-services";
import { queryKeys } from "@/lib/queries/keys";
import { useBiometricUnlockPreference } from "@/lib/session/balance-privacy";

export function BiometricUnlockRow() {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const { isEnabled, setEnabled } = useBiometricUnlockPreference();
  // A query, so that it is read again when the user returns from the phone's settings.
  const { data: isAvailable = true } = useQuery({
    queryKey: queryKeys.biometricsAvailability,
    queryFn: () => biometrics.isAvailable(),
    networkMode: "always",
    staleTime: 0,
  });

  const rowProps = { icon: "biometrics", title: t("profile.biometrics.title") } as const;
  if (!isAvailable && !isEnabled) {
    return (
      <ListRow
        {...rowProps}
        titleColor="textSecondary"
        subtitle={t("profile.biometrics.unavailable")}
      />
    );
  }
  return (
    <SwitchRow
      {...rowProps}
      subtitle={t("profile.biometrics.description")}
      value={isEnabled}
      onValueChange={setEnabled}
    />
  );
}
