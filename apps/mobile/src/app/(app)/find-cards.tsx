import { useState } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/navigation/stack-screen";
import { OutletList } from "@/components/outlets/outlet-list";
import { StateSheet } from "@/components/outlets/state-sheet";
import { StatePicker } from "@/components/support/area-form";
import { Button } from "@/components/ui/button";
import { Heading } from "@/components/ui/heading";
import { useSavedStateName } from "@/lib/outlets/requests";
import { openSupport } from "@/lib/support/support-link";
import { useSearchText } from "@/lib/time/use-debounced-value";

export default function FindCardsScreen() {
  const { t } = useTranslation();
  const [stateName, setStateName] = useSavedStateName();
  const search = useSearchText();
  const [isStateSheetOpen, setIsStateSheetOpen] = useState(false);
  return (
    <StackScreen
      title={t("outlets.search.title")}
      isScrollable={!stateName}
      footer={
        <Button
          variant="secondary"
          label={t("outlets.search.contactSupport")}
          onPress={() => openSupport({ topic: "no_cards", state: stateName, town: search.text })}
        />
      }
    >
      {stateName ? (
        <OutletList
          stateName={stateName}
          search={search}
          onChangeState={() => setIsStateSheetOpen(true)}
        />
      ) : (
        <>
          <Heading
            title={t("outlets.search.chooseState")}
            description={t("outlets.search.chooseStateDetail")}
          />
          <StatePicker value={stateName} onSelect={setStateName} />
        </>
      )}
      <StateSheet
        isOpen={isStateSheetOpen}
        value={stateName}
        onSelect={setStateName}
        onClose={() => setIsStateSheetOpen(false)}
      />
    </StackScreen>
  );
}
