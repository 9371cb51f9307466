import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DiscardChangesSheet } from "@/components/navigation/discard-changes-sheet";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import { GroupedSection } from "@/components/ui/section";
import { SelectField } from "@/components/ui/select-field";
import { Sheet } from "@/components/ui/sheet";
import { SuccessMark } from "@/components/ui/success-mark";
import { SwitchRow } from "@/components/ui/switch-row";
import { TextField } from "@/components/ui/text-field";
import {
  EMPTY_OUTLET,
  type OutletTextField,
  type OutletValues,
  validateOutlet,
} from "@/lib/outlets/outlet-form";
import { type Outlet, useSaveOutlet } from "@/lib/outlets/requests";
import { useInputLimits } from "@/lib/queries/config";
import { useIsOnline } from "@/lib/queries/connectivity";
import { getErrorMessage } from "@/lib/text/error-messages";

import { StateSheet } from "./state-sheet";

export function ShopForm({ savedOutlet }: { savedOutlet: Outlet | null }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const inputLimits = useInputLimits();
  const save = useSaveOutlet();
  const [changes, setChanges] = useState<Partial<OutletValues>>();
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [isStateSheetOpen, setIsStateSheetOpen] = useState(false);
  const values = { ...EMPTY_OUTLET, ...savedOutlet, ...changes };
  const { outlet, errors } = validateOutlet(values, inputLimits);
  const visibleErrors = areErrorsVisible ? errors : {};

  function changeValues(newValues: Partial<OutletValues>) {
    setChanges((currentChanges) => ({ ...currentChanges, ...newValues }));
  }

  function submitOutlet() {
    setAreErrorsVisible(true);
    if (outlet) save.mutate(outlet, { onSuccess: () => setChanges(undefined) });
  }

  function exitForm() {
    save.reset();
    router.back();
  }

  const renderTextField = (field: OutletTextField) => (
    <TextField
      label={t(`outlets.fields.${field}.label`)}
      placeholder={t(`outlets.fields.${field}.placeholder`)}
      autoCapitalize={field === "address" ? "sentences" : "words"}
      value={values[field]}
      error={visibleErrors[field]}
      readOnly={save.isPending}
      onChangeText={(text) => changeValues({ [field]: text })}
    />
  );
  const footer = (
    <>
      {save.error && <Banner tone="danger" message={getErrorMessage(save.error)} />}
      <Button
        label={t("common.save")}
        isLoading={save.isPending}
        disabled={!isOnline}
        onPress={submitOutlet}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <OfflineBanner />
      <GroupedSection>
        <SwitchRow
          title={t("outlets.shop.listing")}
          subtitle={t("outlets.shop.listingDetail")}
          value={values.isListed}
          onValueChange={(isListed) => changeValues({ isListed })}
        />
      </GroupedSection>
      {renderTextField("name")}
      <SelectField
        label={t("support.area.state")}
        placeholder={t("support.area.statePlaceholder")}
        value={values.state}
        error={visibleErrors.state}
        onPress={() => setIsStateSheetOpen(true)}
      />
      {renderTextField("town")}
      {renderTextField("address")}
      <StateSheet
        isOpen={isStateSheetOpen}
        value={values.state}
        onSelect={(state) => changeValues({ state })}
        onClose={() => setIsStateSheetOpen(false)}
      />
      {save.data && <SavedSheet outlet={save.data} onClose={exitForm} />}
      <DiscardChangesSheet
        hasChanges={changes !== undefined}
        onDiscard={() => setChanges(undefined)}
        {...t("outlets.shop.discard", { returnObjects: true })}
      />
    </Screen>
  );
}

function SavedSheet({ outlet, onClose }: { outlet: Outlet; onClose(): void }) {
  const { t } = useTranslation();
  const title = t("outlets.shop.saved");
  const description = outlet.isListed
    ? t("outlets.shop.listed", { stateName: outlet.state })
    : t("outlets.shop.unlisted");
  return (
    <Sheet
      isOpen
      accessibilityLabel={title}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <SuccessMark />
      <Heading title={title} description={description} align="center" />
    </Sheet>
  );
}
