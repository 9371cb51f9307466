import type { Config } from "@/lib/api/types";
import { formatNaira } from "@/lib/formats/money";
import { i18n } from "@/lib/text/i18n";

interface LimitSection {
  title: string;
  rows: { label: string; value: string }[];
}

function listLimitRows(config: Config): LimitSection["rows"] {
  const limits = [
    ["daily", config.dailyLimitKobo],
    ["maximumPayment", config.maxPaymentKobo],
    ["minimumTransfer", config.minTransferKobo],
    ["minimumAirtime", config.minAirtimeKobo],
  ] as const;
  return limits.map(([name, amountKobo]) => ({
    label: i18n.t(`profile.limits.${name}`),
    value: formatNaira(amountKobo),
  }));
}

function listFeeRows({ bankTransferFeeTiers: tiers }: Config): LimitSection["rows"] {
  return tiers.map(({ upToKobo, feeKobo }, index) => {
    const amount = formatNaira(upToKobo ?? tiers[index - 1]?.upToKobo ?? 0);
    const key = upToKobo === null ? "tierAbove" : "tierUpTo";
    return { label: i18n.t(`profile.limits.${key}`, { amount }), value: formatNaira(feeKobo) };
  });
}

export function listLimitSections(config: Config): LimitSection[] {
  const freeRows = (["walletTransfers", "cards", "purchases"] as const).map((name) => ({
    label: i18n.t(`profile.limits.${name}`),
    value: i18n.t("payments.free"),
  }));
  return [
    { title: i18n.t("profile.limits.limitsHeading"), rows: listLimitRows(config) },
    { title: i18n.t("profile.limits.bankFeesHeading"), rows: listFeeRows(config) },
    { title: i18n.t("profile.limits.freeHeading"), rows: freeRows },
  ];
}
