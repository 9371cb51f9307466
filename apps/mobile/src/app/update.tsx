import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BrandIntro } from "@/components/auth/brand-intro";
import { ContactDetails } from "@/components/support/contacts";
import { Button } from "@/components/ui/button";
import { useDevice } from "@/device/device-services";
import { appConfig } from "@/lib/api/app-config";
import { spacing } from "@/lib/ui/theme";

export default function UpdateScreen() {
  const { t } = useTranslation();
  const { openUrl } = useDevice();
  return (
    <BrandIntro
      title={t("auth.update.title")}
      description={t("auth.update.description")}
      footer={
        <>
          <Button
            label={t("auth.update.action")}
            onPress={() => openUrl(appConfig.storeUrl)}
            style={styles.action}
          />
          <ContactDetails prompt={t("auth.update.contactPrompt")} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { margin: spacing.sm, marginBottom: 0 },
});
