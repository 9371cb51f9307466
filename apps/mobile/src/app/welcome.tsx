import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { BrandIntro } from "@/components/auth/brand-intro";
import { PhoneForm } from "@/components/auth/phone-form";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { Banner } from "@/components/ui/banner";
import { useSession } from "@/lib/session/session";

export default function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <BrandIntro
      title={t("auth.welcome.title")}
      description={t("auth.welcome.description")}
      footer={<PhoneForm />}
    >
      <OfflineBanner />
      <SignOutBanner />
    </BrandIntro>
  );
}

function SignOutBanner() {
  const { t } = useTranslation();
  const { signOutReasonStore, restore } = useSession();
  const reason = useStore(signOutReasonStore);
  if (!reason) return null;
  const retryAction = { label: t("common.tryAgain"), onPress: restore };
  return (
    <Banner
      tone={reason === "closed" ? "accent" : "warning"}
      icon={reason === "closing" ? "clock" : undefined}
      message={t(`auth.welcome.signedOut.${reason}`)}
      action={reason === "unreadable" ? retryAction : undefined}
    />
  );
}
