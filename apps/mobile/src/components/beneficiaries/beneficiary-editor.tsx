import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RecipientCard } from "@/components/payments/recipient-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { describeRecipient, parseLabel } from "@/lib/beneficiaries/presentation";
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

interface BeneficiaryEditorProps extends EditorProps {
  isRemoving: boolean;
  onRemovingChange: (isRemoving: boolean) => void;
}

/** The content of a sheet that renames or removes a saved recipient. */
export function BeneficiaryEditor({
  isRemoving,
  onRemovingChange,
  ...props
}: BeneficiaryEditorProps) {
  return (
    <>
      <RecipientCard
        {...describeRecipient(props.beneficiary.recipient)}
        avatar={<RecipientAvatar recipient={props.beneficiary.recipient} tone="raised" />}
      />
      {isRemoving ? (
        <RemovalForm {...props} onCancel={() => onRemovingChange(false)} />
      ) : (
        <RenameForm {...props} onRemove={() => onRemovingChange(true)} />
      )}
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
      <Text variant="detail" color="textSecondary" align="center">
        {t("beneficiaries.removalMessage")}
      </Text>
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
