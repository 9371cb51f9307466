import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BrandCard } from "@/components/ui/brand-card";
import { FoilStrip } from "@/components/ui/foil-strip";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { formatPhone } from "@/lib/formats/phone";
import { useCurrentUser } from "@/lib/session/session";
import { radii, spacing } from "@/lib/ui/theme";

export function IdentityCard() {
  const { t } = useTranslation();
  const { fullName, phone, role } = useCurrentUser();
  return (
    <BrandCard accessible>
      <View style={styles.top}>
        <Logo size={28} color="onBrand" />
        <FoilStrip style={styles.role}>
          <Text variant="caption" weight="semibold" color="onFoil">
            {t(`profile.roles.${role}`)}
          </Text>
        </FoilStrip>
      </View>
      <Text variant="title" color="onBrand">
        {fullName}
      </Text>
      <Text variant="detail" color="onBrandSecondary" isTabular>
        {formatPhone(phone)}
      </Text>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: spacing.xl,
  },
  role: { minHeight: 28, paddingHorizontal: spacing.md, borderRadius: radii.capsule },
});
