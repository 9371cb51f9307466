import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PinActionSheet } from "@/components/agents/pin-action-sheet";
import { SentInvitations } from "@/components/invitations/sent-invitations";
import { StackScreen } from "@/components/navigation/stack-screen";
import { LookupStatus } from "@/components/payments/lookup-status";
import { PhoneField } from "@/components/payments/phone-field";
import { Button } from "@/components/ui/button";
import { sendInvitation, useInviteeLookup } from "@/lib/invitations/requests";
import { usePhoneForm } from "@/lib/payments/use-phone-form";
import { useIsOnline } from "@/lib/queries/connectivity";
import { spacing } from "@/lib/ui/theme";

export default function AddAgentScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const phoneForm = usePhoneForm();
  const lookup = useInviteeLookup(phoneForm.phone);
  const [isConfirming, setIsConfirming] = useState(false);
  const invitee = lookup.data;

  function clearForm() {
    setIsConfirming(false);
    phoneForm.setText("");
  }

  const form = (
    <View style={styles.form}>
      <PhoneField
        form={phoneForm}
        hint={phoneForm.phone ? undefined : t("invitations.phoneHint")}
      />
      <LookupStatus query={lookup} name={invitee?.name} />
    </View>
  );
  return (
    <StackScreen
      title={t("invitations.title")}
      isScrollable={false}
      footer={
        <Button
          label={t("invitations.send")}
          disabled={!invitee || !isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <SentInvitations header={form} />
      {isConfirming && invitee && (
        <PinActionSheet
          texts={t("invitations.sending", { returnObjects: true })}
          contact={invitee}
          sendRequest={(fields) => sendInvitation(invitee.phone, fields)}
          onClose={() => setIsConfirming(false)}
          onDone={clearForm}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
});
