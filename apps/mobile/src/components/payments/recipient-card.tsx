import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RecipientAvatar } from "@/components/beneficiaries/recipient-avatar";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/components/ui/use-is-large-text";
import { describeRecipient } from "@/lib/beneficiaries/presentation";
import type { Recipient } from "@/lib/beneficiaries/types";
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from "@/lib/ui/theme";

import { LookupStatus } from "./lookup-status";

interface RecipientCardProps {
  name: string;
  details: string;
  avatar: ReactNode;
  onChange?: () => void;
}

export function RecipientCard({ name, details, avatar, onChange }: RecipientCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && avatar}
      <View accessible style={styles.text}>
        <Text variant="row" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {name}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {details}
        </Text>
      </View>
      {onChange && <Button variant="link" label={t("common.change")} onPress={onChange} />}
    </Card>
  );
}

interface RecipientLookupCardProps {
  /** Undefined until `lookup` has confirmed the name. */
  recipient: Recipient<"wallet" | "bank"> | undefined;
  lookup: UseQueryResult<unknown>;
  /** The phone or account number, which is shown while there is no name. */
  addressText: string;
  onChange: () => void;
}

export function RecipientLookupCard({
  recipient,
  lookup,
  addressText,
  onChange,
}: RecipientLookupCardProps) {
  const { t } = useTranslation();
  if (recipient) {
    const avatar = <RecipientAvatar recipient={recipient} tone="raised" />;
    return <RecipientCard {...describeRecipient(recipient)} avatar={avatar} onChange={onChange} />;
  }
  return (
    <>
      <RecipientCard
        name={t(lookup.isFetching ? "payments.lookup.checking" : "send.nameNotConfirmed")}
        details={addressText}
        avatar={<Avatar icon="person" tone="raised" />}
        onChange={onChange}
      />
      {lookup.fetchStatus === "idle" && <LookupStatus query={lookup} name={undefined} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
