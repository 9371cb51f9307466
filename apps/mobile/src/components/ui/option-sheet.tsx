import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "@/lib/icons";

import { Icon } from "./icon";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value?: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A single choice from a short list. Selecting an option also closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            trailing={option.value === value && <Icon name="check" color="accent" />}
            hasDivider={index < options.length - 1}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
