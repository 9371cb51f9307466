import { type ComponentRef, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { TextField } from "@/components/ui/text-field";
import { getPhoneMask } from "@/lib/formats/phone-input";
import type { PhoneForm } from "@/lib/payments/use-phone-form";

export function PhoneField({ form, hint }: { form: PhoneForm; hint?: string }) {
  const { t } = useTranslation();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function clearText() {
    form.setText("");
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      label={t("payments.phone.label")}
      placeholder={t("payments.phone.placeholder")}
      value={form.text}
      mask={getPhoneMask}
      error={form.error}
      hint={hint}
      inputMode="tel"
      autoComplete="tel"
      onChangeText={form.setText}
      onBlur={form.validate}
      trailing={
        form.text !== "" && (
          <IconButton
            icon="clear"
            variant="plain"
            label={t("payments.phone.clear")}
            onPress={clearText}
          />
        )
      }
    />
  );
}
