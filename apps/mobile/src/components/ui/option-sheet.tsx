import { View } from "react-native";

import type { IconName } from "@/lib/ui/icons";

import { Icon } from "./icon";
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
  value?: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A single choice from a short list. It closes on a selection. */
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
            trailing={option.value === value && <Icon name="check" color="accent" />}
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
