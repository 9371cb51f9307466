import { usePreventRemove } from "expo-router";
import { type ComponentRef, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput, View } from "react-native";

import { OfflineBanner } from "@/components/queries/offline-banner";
import { PinAuthorization } from "@/components/requests/pin-authorization";
import { RequestBanner } from "@/components/requests/request-banner";
import { CardScanner } from "@/components/scanner/card-scanner";
import { SerialField } from "@/components/scanner/serial-field";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { hasSpecificReason } from "@/lib/api/api-error";
import { parseSerial } from "@/lib/formats/card-numbers";
import { groupDigits, removeNonDigits } from "@/lib/formats/digits";
import { formatNaira } from "@/lib/formats/money";
import { useIsOnline } from "@/lib/queries/connectivity";
import { getSaleErrorMessage } from "@/lib/sales/sale-request";
import { useCardSale, type CardSale } from "@/lib/sales/use-card-sale";
import { listSerialPrefixes } from "@/lib/stock/presentation";
import { useOwnStock } from "@/lib/stock/queries";
import { spacing } from "@/lib/ui/theme";

import { SaleGuidance, SaleStatus } from "./sale-status";
import { SalesBlockAction, SalesBlockNotice, useSalesBlock } from "./sales-block";

export function SaleForm() {
  const { t } = useTranslation();
  const sale = useCardSale();
  const salesBlock = useSalesBlock();
  const [isTyping, setIsTyping] = useState(false);
  const stepName = sale.step.name;
  // An unresolved sale keeps its controls, because it may itself have reached the limit.
  const block = stepName === "submitting" || stepName === "unknown" ? undefined : salesBlock;
  usePreventRemove(stepName === "submitting");

  function toggleInputMode() {
    sale.clearSelection();
    setIsTyping(!isTyping);
  }

  const input = isTyping ? (
    <SaleSerialField sale={sale} onScanPress={toggleInputMode} />
  ) : (
    <CardScanner
      code="serial"
      isPaused={sale.isSelectionLocked}
      onScan={sale.scanSerial}
      onReject={sale.clearSelection}
      style={styles.scanner}
    />
  );
  const actions = (
    <>
      <SaleOutcomeBanner sale={sale} />
      {!isTyping && stepName !== "unknown" && (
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
    <Screen footer={block ? <SalesBlockAction block={block} /> : actions}>
      <OfflineBanner />
      <RequestBanner />
      {block ? <SalesBlockNotice block={block} /> : input}
      {(!block || stepName === "sold") && <SaleStatus step={sale.step} />}
      <SaleGuidance step={sale.step} sales={sale.sales} isBlocked={Boolean(block)} />
      {!block && <SalePinSheet sale={sale} />}
    </Screen>
  );
}

/** Offers the serial prefixes in the agent's stock, which leaves four digits to type. */
function SaleSerialField({ sale, onScanPress }: { sale: CardSale; onScanPress(): void }) {
  const { t } = useTranslation();
  const prefixes = listSerialPrefixes(useOwnStock().data?.items ?? []);
  // A valid serial hides the chips, so that the card's value fits above the keyboard.
  const arePrefixesVisible = prefixes.length > 0 && !parseSerial(sale.serialText).value;
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function selectPrefix(prefix: string) {
    sale.typeSerial(prefix);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <SerialField
        ref={inputRef}
        autoFocus
        label={t("sales.serialLabel")}
        value={sale.serialText}
        onChangeText={sale.typeSerial}
        onScanPress={onScanPress}
      />
      {arePrefixesVisible && (
        <ChipRow>
          {prefixes.map((prefix) => (
            <Chip
              key={prefix}
              label={t("sales.serialPrefix", { prefix: groupDigits(prefix) })}
              isSelected={removeNonDigits(sale.serialText).startsWith(prefix)}
              onPress={() => selectPrefix(prefix)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

function SaleOutcomeBanner({ sale: { step, request } }: { sale: CardSale }) {
  const { t } = useTranslation();
  if (step.name !== "unknown") return null;
  return (
    <>
      <Banner tone="warning" icon="clock" message={t("sales.unknown")} />
      {hasSpecificReason(request.error) && (
        <Banner tone="danger" message={getSaleErrorMessage(request.error)} />
      )}
    </>
  );
}

function SaleButton({ sale }: { sale: CardSale }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const stepName = sale.step.name;
  const isRetry = stepName === "failed" || stepName === "unknown";
  return (
    <Button
      label={isRetry ? t("common.tryAgain") : t("sales.title")}
      isLoading={stepName === "submitting"}
      disabled={!isOnline || !(isRetry || stepName === "ready")}
      onPress={stepName === "failed" ? sale.repeatCheck : sale.startSale}
    />
  );
}

function SalePinSheet({ sale }: { sale: CardSale }) {
  const { t } = useTranslation();
  const { step } = sale;
  if (!("valueKobo" in step)) return null;
  const isSubmitting = step.name === "submitting";
  return (
    <Sheet
      isOpen={sale.isPinPromptOpen}
      isSecure
      title={t("sales.pinTitle")}
      isDismissable={!isSubmitting}
      onClose={sale.closePinPrompt}
      footer={
        <PinAuthorization
          error={sale.request.error}
          isSubmitting={isSubmitting}
          onSubmit={sale.sendSale}
          onLeave={sale.closePinPrompt}
        />
      }
    >
      <Heading
        title={formatNaira(step.valueKobo)}
        description={t("sales.serial", { serial: groupDigits(step.serial) })}
        align="center"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scanner: { flexGrow: 1 },
  field: { gap: spacing.xs },
});
