import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "@/components/ui/chip";
import { SelectField } from "@/components/ui/select-field";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { formatAccountName } from "@/lib/formats/account-name";
import type { BankAccountForm } from "@/lib/payments/use-bank-account-form";
import { spacing } from "@/lib/ui/theme";

import { BankPicker } from "./bank-picker";
import { LookupStatus } from "./lookup-status";

export function BankAccountFields({ form }: { form: BankAccountForm }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t("payments.account.number")}
        placeholder={t("payments.account.numberPlaceholder")}
        value={form.accountNumberText}
        error={form.accountNumberError}
        inputMode="numeric"
        autoComplete="off"
        onChangeText={form.setAccountNumberText}
        onBlur={form.validateAccountNumber}
      />
      <View style={styles.bank}>
        <BankField form={form} />
        {form.suggestedBanks.length > 0 && (
          <ChipRow>
            {form.suggestedBanks.map((bank) => (
              <Chip
                key={bank.code}
                label={bank.name}
                isSelected={bank === form.bank}
                onPress={() => form.selectBank(bank)}
              />
            ))}
          </ChipRow>
        )}
        <LookupStatus
          query={form.lookup}
          name={form.verifiedAccount && formatAccountName(form.verifiedAccount.accountName)}
        />
      </View>
    </>
  );
}

function BankField({ form }: { form: BankAccountForm }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <SelectField
        label={t("payments.account.bank")}
        placeholder={t("payments.account.chooseBank")}
        value={form.bank?.name}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        isFullHeight
        isOpen={isPickerOpen}
        title={t("payments.account.chooseBank")}
        onClose={() => setIsPickerOpen(false)}
      >
        <BankPicker
          selectedBank={form.bank}
          suggestedBanks={form.suggestedBanks}
          onSelect={(bank) => {
            form.selectBank(bank);
            setIsPickerOpen(false);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bank: { gap: spacing.sm },
});
