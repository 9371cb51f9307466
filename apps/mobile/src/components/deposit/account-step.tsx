import { useTranslation } from "react-i18next";

import { MatchingRecipients } from "@/components/beneficiaries/recent-recipients";
import { BankAccountFields } from "@/components/payments/bank-account-fields";
import { OfflineBanner } from "@/components/queries/offline-banner";
import { RequestBanner } from "@/components/requests/request-banner";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { Screen } from "@/components/ui/screen";
import type { Recipient } from "@/lib/beneficiaries/types";
import type { DepositLimits } from "@/lib/deposit/use-deposit-limits";
import type { BankAccountForm } from "@/lib/payments/use-bank-account-form";
import { useIsOnline } from "@/lib/queries/connectivity";

import { DepositBlockNotice } from "./deposit-block-notice";

interface AccountStepProps {
  form: BankAccountForm;
  limits: DepositLimits;
  onSelect(recipient: Recipient<"bank">): void;
}

export function AccountStep({ form, limits, onSelect }: AccountStepProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { verifiedAccount } = form;

  if (limits.block) {
    return (
      <Screen>
        <RequestBanner />
        <DepositBlockNotice block={limits.block} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          label={t("common.continue")}
          disabled={!verifiedAccount || !isOnline}
          onPress={() => verifiedAccount && onSelect(verifiedAccount)}
        />
      }
    >
      <OfflineBanner />
      <RequestBanner />
      {limits.dailyLimitNotice && <Banner icon="limits" message={limits.dailyLimitNotice} />}
      <Heading title={t("deposit.accountHeading")} />
      <BankAccountFields form={form} />
      <MatchingRecipients kind="bank" searchText={form.accountNumberText} onSelect={onSelect} />
    </Screen>
  );
}
