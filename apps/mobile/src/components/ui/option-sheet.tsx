import { View } from "react-native";

import type { IconName } from "@/lib/ui/icons";

import { ListRow } from "./list-row";
import { Sheet } from "./sheet";

interface SheetOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  onSelect(value: Value): void;
  onClose(): void;
}

/** A single choice from a short list. It opens without a selection and closes on one. */
export function OptionSheet<Value>({ options, onSelect, ...sheetProps }: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option, index) => (
          <ListRow
            key={option.label}
            role="radio"
            aria-checked={false}
            title={option.label}
            icon={option.icon}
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
