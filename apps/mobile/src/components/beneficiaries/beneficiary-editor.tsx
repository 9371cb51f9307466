import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RecipientCard } from "@/components/payments/recipient-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { TextField } from "@/components/ui/text-field";
import {
  describeBeneficiary,
  describeRecipient,
  parseLabel,
} from "@/lib/beneficiaries/presentation";
import { useRemoveBeneficiary, useRenameBeneficiary } from "@/lib/beneficiaries/queries";
import type { Beneficiary } from "@/lib/beneficiaries/types";
import { useInputLimits } from "@/lib/queries/config";
import { getErrorMessage, getValidationMessage } from "@/lib/text/error-messages";
import { spacing } from "@/lib/ui/theme";

import { RecipientAvatar } from "./recipient-avatar";

interface EditorProps {
  beneficiary: Beneficiary;
  onDone: () => void;
}

/** The content of a sheet that renames or removes a saved recipient. */
export function BeneficiaryEditor(props: EditorProps) {
  const [isRemoving, setIsRemoving] = useState(false);
  if (isRemoving) return <RemovalForm {...props} onCancel={() => setIsRemoving(false)} />;
  return (
    <>
      <RecipientCard
        {...describeRecipient(props.beneficiary.recipient)}
        avatar={<RecipientAvatar recipient={props.beneficiary.recipient} tone="raised" />}
      />
      <RenameForm {...props} onRemove={() => setIsRemoving(true)} />
    </>
  );
}

function RenameForm({ beneficiary, onDone, onRemove }: EditorProps & { onRemove: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(beneficiary.label ?? "");
  const { mutate, isPending, error } = useRenameBeneficiary(beneficiary.id);
  const limits = useInputLimits();
  const { value: label, validationError } = parseLabel(text, limits);
  const saveLabel = () => label !== undefined && mutate(label, { onSuccess: onDone });

  return (
    <>
      <TextField
        label={t("beneficiaries.nickname")}
        placeholder={t("beneficiaries.nicknamePlaceholder")}
        hint={t("beneficiaries.nicknameHint")}
        value={text}
        error={getValidationMessage(validationError, limits.maxLabelLength)}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={saveLabel}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <View style={styles.actions}>
        <Button
          variant="danger"
          label={t("beneficiaries.remove")}
          disabled={isPending}
          style={styles.action}
          onPress={onRemove}
        />
        <Button
          label={t("common.save")}
          disabled={label === undefined}
          isLoading={isPending}
          style={styles.action}
          onPress={saveLabel}
        />
      </View>
    </>
  );
}

function RemovalForm({ beneficiary, onDone, onCancel }: EditorProps & { onCancel: () => void }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRemoveBeneficiary(beneficiary.id);
  return (
    <>
      <Heading
        title={t("beneficiaries.removalTitle", { name: describeBeneficiary(beneficiary).name })}
        description={t("beneficiaries.removalMessage")}
        align="center"
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t("common.cancel")}
          disabled={isPending}
          style={styles.action}
          onPress={onCancel}
        />
        <Button
          variant="danger"
          label={t("beneficiaries.remove")}
          isLoading={isPending}
          style={styles.action}
          onPress={() => mutate(undefined, { onSuccess: onDone })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, minWidth: "45%" },
});
