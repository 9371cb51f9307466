import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "@/components/ui/text-field";

export function NameField(props: Omit<TextFieldProps, "label">) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("auth.name.label")}
      placeholder={t("auth.name.placeholder")}
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="next"
      {...props}
    />
  );
}
