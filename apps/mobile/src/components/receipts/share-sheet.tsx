import type { MutationStatus } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import type { Transaction } from "@/lib/api/types";
import { useIsOnline } from "@/lib/queries/connectivity";
import { type ShareMethod, useShareReceipt } from "@/lib/receipts/use-share-receipt";
import type { IconName } from "@/lib/ui/icons";

const METHOD_ICONS: Record<ShareMethod, IconName> = {
  image: "image",
  pdf: "document",
  text: "chat",
  clipboard: "copy",
};

interface ShareSheetProps {
  transaction: Transaction;
  onClose(): void;
}

export function ShareSheet({ transaction, onClose }: ShareSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { methods, mutation } = useShareReceipt(transaction);
  const pendingMethod = mutation.isPending ? mutation.variables : null;

  // The sheet closes only afterwards: iOS presents its share dialog from this sheet's modal.
  function shareReceipt(method: ShareMethod) {
    mutation.mutate(method, { onSuccess: method === "clipboard" ? undefined : onClose });
  }

  return (
    <Sheet
      isOpen
      isDismissable={!mutation.isPending}
      title={t("receipts.share.title")}
      onClose={onClose}
    >
      <View>
        {methods.map((method, index) => {
          const needsConnection = method === "image" && !isOnline;
          return (
            <ListRow
              key={method}
              title={t(`receipts.share.${method}`)}
              subtitle={needsConnection ? t("receipts.share.needsConnection") : undefined}
              leading={<Avatar icon={METHOD_ICONS[method]} />}
              trailing={method === pendingMethod && <Spinner />}
              disabled={needsConnection || mutation.isPending}
              hasDivider={index < methods.length - 1}
              onPress={() => shareReceipt(method)}
            />
          );
        })}
      </View>
      <ShareStatus status={mutation.status} />
    </Sheet>
  );
}

function ShareStatus({ status }: { status: MutationStatus }) {
  const { t } = useTranslation();
  if (status === "error") return <Banner tone="danger" message={t("receipts.share.failed")} />;
  if (status === "success") return <Banner tone="accent" message={t("receipts.share.copied")} />;
  return <Banner icon="lock" message={t("receipts.share.privacy")} />;
}
