import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NetworkAvatar } from "@/components/beneficiaries/recipient-avatar";
import { RecipientChips } from "@/components/beneficiaries/recipient-chips";
import { PhoneField } from "@/components/payments/phone-field";
import { Chip } from "@/components/ui/chip";
import { OptionGrid, OptionTile } from "@/components/ui/option-tile";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { NETWORK_NAMES, NETWORKS } from "@/lib/formats/networks";
import type { TopUpForm } from "@/lib/purchases/use-top-up-form";
import { useCurrentUser } from "@/lib/session/session";
import { MAX_CONTROL_FONT_SCALE, spacing } from "@/lib/ui/theme";

export function TopUpFields({ form }: { form: TopUpForm }) {
  const { t } = useTranslation();
  const ownPhone = useCurrentUser().phone;
  const isLargeText = useIsLargeText();
  const { phone } = form.phoneForm;
  const needsNetwork = phone !== undefined && form.network === undefined;

  return (
    <View style={styles.fields}>
      <PhoneField
        form={form.phoneForm}
        hint={needsNetwork ? t("purchases.chooseNetwork") : undefined}
      />
      <RecipientChips
        kind="phone"
        filter={({ recipient }) => recipient.phone !== ownPhone}
        isSelected={(recipient) => recipient.phone === phone}
        onSelect={(recipient) => form.selectPhone(recipient.phone)}
      >
        <Chip
          label={t("purchases.ownNumber")}
          isSelected={phone === ownPhone}
          onPress={() => form.selectPhone(ownPhone)}
        />
      </RecipientChips>
      <OptionGrid label={t("purchases.network")}>
        {NETWORKS.map((network) => (
          <OptionTile
            key={network}
            label={NETWORK_NAMES[network]}
            isSelected={network === form.network}
            columnCount={isLargeText ? 2 : 4}
            style={isLargeText && styles.wideTile}
            onSelect={() => form.selectNetwork(network)}
          >
            <NetworkAvatar network={network} size={32} />
            <Text
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              adjustsFontSizeToFit
            >
              {NETWORK_NAMES[network]}
            </Text>
          </OptionTile>
        ))}
      </OptionGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  wideTile: {
    flexDirection: "row",
    justifyContent: "flex-start",
    gap: spacing.sm,
    paddingLeft: 10,
  },
});
