import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { CardScanner } from "@/components/scanner/card-scanner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { useIsOnline } from "@/lib/queries/connectivity";
import { useCardSale, type CardSale } from "@/lib/sales/use-card-sale";

import { SaleGuidance } from "./sale-guidance";
import { SaleSerialField } from "./sale-serial-field";
import { SaleStatus } from "./sale-status";

export function SaleForm() {
  const { t } = useTranslation();
  const sale = useCardSale();
  const [isTyping, setIsTyping] = useState(false);
  const isUnconfirmed = sale.step.name === "unconfirmed";
  usePreventRemove(sale.step.name === "submitting");

  function toggleInputMode() {
    sale.clearSelection();
    setIsTyping(!isTyping);
  }

  const footer = (
    <>
      {isUnconfirmed && <Banner tone="danger" message={t("sales.unconfirmed")} />}
      {!isTyping && !isUnconfirmed && (
        <Button
          variant="secondary"
          label={t("scanner.type")}
          disabled={sale.isSelectionLocked}
          onPress={toggleInputMode}
        />
      )}
      <SaleButton sale={sale} />
    </>
  );
  return (
    <Screen footer={footer}>
      <OfflineBanner />
      {isTyping ? (
        <SaleSerialField sale={sale} onScanPress={toggleInputMode} />
      ) : (
        <CardScanner
          code="serial"
          isPaused={sale.isSelectionLocked}
          onScan={sale.scanSerial}
          onReject={sale.clearSelection}
          style={styles.scanner}
        />
      )}
      <SaleStatus step={sale.step} />
      <SaleGuidance step={sale.step} soldCards={sale.soldCards} />
    </Screen>
  );
}

function SaleButton({ sale }: { sale: CardSale }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const stepName = sale.step.name;
  const isRetry = stepName === "checkFailed" || stepName === "unconfirmed";
  return (
    <Button
      label={isRetry ? t("common.tryAgain") : t("sales.title")}
      isLoading={stepName === "submitting"}
      disabled={!isOnline || !(isRetry || stepName === "ready")}
      onPress={stepName === "checkFailed" ? sale.retryCheck : sale.submitSale}
    />
  );
}

const styles = StyleSheet.create({
  scanner: { flexGrow: 1 },
});
