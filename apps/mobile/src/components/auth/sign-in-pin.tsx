import { useTranslation } from "react-i18next";

import { ContactDetails, ContactRow } from "@/components/support/contacts";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { GroupedSection } from "@/components/ui/section";
import { useAnnouncement } from "@/components/ui/use-announcement";
import type { SignIn } from "@/lib/auth/use-sign-in";

import { PinScreen } from "./pin-screen";

export function SignInPinForm({ form }: { form: SignIn }) {
  const { t } = useTranslation();
  return (
    <PinScreen
      heading={t("auth.newPhone.title")}
      description={t("auth.newPhone.description")}
      error={form.errorMessage}
      isSubmitting={form.isVerifying}
      action={{ label: t("requests.pin.forgot"), onPress: form.startPinReset }}
      onComplete={form.submitPin}
    >
      <ContactDetails prompt={t("auth.newPhone.contactPrompt")} />
    </PinScreen>
  );
}

export function SignInPinLock({ onResetPin }: { onResetPin: () => void }) {
  const { t } = useTranslation();
  useAnnouncement(t("requests.pin.lockTitle"));
  return (
    <Screen footer={<Button label={t("auth.newPhone.resetPin")} onPress={onResetPin} />}>
      <EmptyState
        icon="lock"
        tone="warning"
        title={t("requests.pin.lockTitle")}
        message={t("auth.newPhone.locked")}
      />
      <GroupedSection>
        <ContactRow kind="phone" hasDivider />
        <ContactRow kind="email" />
      </GroupedSection>
    </Screen>
  );
}
