import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow, RemovableChip } from "@/components/ui/chip";
import { OptionSheet } from "@/components/ui/option-sheet";
import { formatDateRange } from "@/lib/time/date-range";
import {
  STATUSES,
  type TransactionFilters,
  type TransactionSource,
  WALLET_TYPES,
} from "@/lib/transactions/filters";
import { getStatusLabel, TRANSACTION_TYPE_ICONS } from "@/lib/transactions/presentation";

import { DateRangeSheet } from "./date-range-sheet";

// Every sale has the same type and status.
const FILTER_NAMES = { wallet: ["type", "status", "dateRange"], sales: ["dateRange"] } as const;
const STATUS_ICONS = {
  successful: "checkCircle",
  pending: "clock",
  failed: "error",
  reversed: "undo",
} as const;

interface FilterBarProps extends Pick<TransactionSource, "scope"> {
  filters: TransactionFilters;
  onChange(filters: TransactionFilters): void;
}

export function FilterBar({ scope, filters, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const [openFilter, setOpenFilter] = useState<keyof TransactionFilters | null>(null);
  const closeSheet = () => setOpenFilter(null);
  const { type, direction, status, dateRange } = filters;
  const values = {
    type: direction
      ? t(`transactions.transfers.${direction}`)
      : type && t(`transactions.types.${type}`),
    status: status && getStatusLabel(status),
    dateRange: dateRange && formatDateRange(dateRange),
  };
  // Applied filters come first, because the end of the row can be off screen.
  const filterNames = [
    ...FILTER_NAMES[scope].filter((name) => values[name]),
    ...FILTER_NAMES[scope].filter((name) => !values[name]),
  ];

  function changeFilters(changes: TransactionFilters) {
    onChange({ ...filters, ...changes, direction: "type" in changes ? undefined : direction });
  }

  return (
    <>
      <ChipRow>
        {filterNames.map((name) => (
          <FilterChip
            key={name}
            label={t(`transactions.filters.${name}`)}
            value={values[name]}
            onOpen={() => setOpenFilter(name)}
            onRemove={() => changeFilters({ [name]: undefined })}
          />
        ))}
      </ChipRow>
      <OptionSheet
        isOpen={openFilter === "type"}
        title={t("transactions.filters.type")}
        options={WALLET_TYPES.map((value) => ({
          value,
          label: t(`transactions.types.${value}`),
          icon: TRANSACTION_TYPE_ICONS[value],
        }))}
        value={type}
        onSelect={(value) => changeFilters({ type: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openFilter === "status"}
        title={t("transactions.filters.status")}
        options={STATUSES.map((value) => ({
          value,
          label: getStatusLabel(value),
          icon: STATUS_ICONS[value],
        }))}
        value={status}
        onSelect={(value) => changeFilters({ status: value })}
        onClose={closeSheet}
      />
      {openFilter === "dateRange" && (
        <DateRangeSheet
          initialRange={dateRange}
          onApply={(value) => changeFilters({ dateRange: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

interface FilterChipProps {
  label: string;
  value: string | undefined;
  onOpen(): void;
  onRemove(): void;
}

function FilterChip({ label, value, onOpen, onRemove }: FilterChipProps) {
  const { t } = useTranslation();
  if (!value) return <Chip label={label} trailingIcon="chevronDown" onPress={onOpen} />;
  return (
    <RemovableChip
      label={value}
      accessibilityLabel={`${label}, ${value}`}
      removalLabel={t("transactions.filters.remove", { value })}
      onPress={onOpen}
      onRemove={onRemove}
    />
  );
}
