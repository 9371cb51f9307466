import { useTranslation } from "react-i18next";

import { ResetCodeStep } from "@/components/auth/reset-code-step";
import { PinUpdateScreen } from "@/components/profile/update-screens";
import { ListRow } from "@/components/ui/list-row";
import { usePinReset } from "@/lib/profile/account-changes";
import { openSupport } from "@/lib/support/support-link";

export default function ForgotPinScreen() {
  const { t } = useTranslation();
  const update = usePinReset();
  const messageRow = (
    <ListRow
      hasChevron
      icon="chat"
      title={t("profile.messageSupport")}
      onPress={() => openSupport({ draft: "forgot_pin" })}
    />
  );

  return (
    <PinUpdateScreen title={t("profile.forgotPin")} update={update}>
      <ResetCodeStep update={update} messageRow={messageRow} />
    </PinUpdateScreen>
  );
}
