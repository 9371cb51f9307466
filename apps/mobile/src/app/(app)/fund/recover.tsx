import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";

import { PartialPinForm } from "@/components/card-recovery/partial-pin-form";
import { SerialForm } from "@/components/card-recovery/serial-form";
import { DiscardCardPinSheet } from "@/components/cards/discard-card-pin-sheet";
import { useCardRecovery } from "@/lib/card-recovery/use-card-recovery";

export default function CardRecoveryScreen() {
  const { t } = useTranslation();
  const recovery = useCardRecovery();
  return (
    <>
      <Stack.Screen options={{ title: t("cardRecovery.title") }} />
      {recovery.isEditingSerial ? (
        <SerialForm initialSerial={recovery.serial} onSubmit={recovery.confirmSerial} />
      ) : (
        <PartialPinForm recovery={recovery} />
      )}
      <DiscardCardPinSheet
        hasDigits={recovery.hasNewDigits && !recovery.isOpeningSupport}
        payment={recovery.payment}
        onDiscard={recovery.clearDigits}
      />
    </>
  );
}
