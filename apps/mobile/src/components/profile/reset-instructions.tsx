import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContactRow } from "@/components/support/contacts";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { GroupedSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { openSupport } from "@/lib/support/support-link";
import { radii, spacing, useTheme } from "@/lib/ui/theme";

const STEPS = ["contact", "verify", "reset"] as const;

export function ResetInstructions({ onEnterCode }: { onEnterCode: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen footer={<Button label={t("profile.forgotPin.hasCode")} onPress={onEnterCode} />}>
      <Heading
        title={t("profile.forgotPin.heading")}
        description={t("profile.forgotPin.description")}
      />
      <View style={styles.steps}>
        {STEPS.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={[styles.stepNumber, { backgroundColor: colors.accentSurface }]}>
              <Text variant="label" weight="semibold" color="accent" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
            <Text variant="detail" style={styles.stepText}>
              {t(`profile.forgotPin.steps.${step}`)}
            </Text>
          </View>
        ))}
      </View>
      <GroupedSection>
        <ContactRow kind="phone" hasDivider />
        <ListRow
          hasChevron
          icon="chat"
          title={t("profile.forgotPin.message")}
          onPress={() => openSupport({ draft: "forgot_pin" })}
        />
      </GroupedSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, paddingVertical: spacing.sm },
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stepNumber: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.capsule,
  },
  stepText: { flex: 1 },
});
