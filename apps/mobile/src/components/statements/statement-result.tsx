import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { BrandCard } from "@/components/ui/brand-card";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { SuccessMark } from "@/components/ui/success-mark";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { type LocalFile, useDevice } from "@/device/device-services";
import { useBalanceVisibility } from "@/lib/session/balance-privacy";
import { useCurrentUser } from "@/lib/session/session";
import type { StatementRequest } from "@/lib/statements/use-statement-download";
import { formatDateRange } from "@/lib/time/date-range";
import { MAX_FIXED_AREA_FONT_SCALE, spacing } from "@/lib/ui/theme";

interface StatementResultProps {
  request: StatementRequest;
  file: LocalFile;
  onReset(): void;
}

export function StatementResult({ request, file, onReset }: StatementResultProps) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { fullName } = useCurrentUser();
  const { authorizeBalanceAccess } = useBalanceVisibility();
  const dialog = useMutation({
    async mutationFn() {
      if (await authorizeBalanceAccess()) await sharing.shareFile(file);
    },
  });
  useAnnouncement(t("statements.ready"));

  const footer = (
    <>
      {dialog.isError && <Banner tone="danger" message={t("statements.shareFailed")} />}
      <Button icon="share" label={t("statements.share")} onPress={() => dialog.mutate()} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.summary}>
        <SuccessMark />
        <Text role="heading" variant="title" align="center">
          {t("statements.ready")}
        </Text>
      </View>
      <BrandCard accessible style={styles.card}>
        <Text
          variant="detail"
          color="onBrandSecondary"
          maxFontSizeMultiplier={MAX_FIXED_AREA_FONT_SCALE}
        >
          {t("statements.heading")} · {t(`statements.formats.${request.format}`)}
        </Text>
        <Text variant="title" color="onBrand">
          {formatDateRange(request)}
        </Text>
        <Text variant="detail" color="onBrand" style={styles.name}>
          {fullName}
        </Text>
      </BrandCard>
      <Banner icon="lock" message={t("statements.privacy")} />
      <Button variant="link" label={t("statements.reset")} onPress={onReset} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  card: { gap: spacing.xs },
  name: { marginTop: spacing.xl },
});
