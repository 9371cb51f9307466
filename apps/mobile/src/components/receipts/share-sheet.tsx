import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import { useIsOnline } from "@/lib/queries/connectivity";
import type { ReceiptSharing, ShareMethod } from "@/lib/receipts/use-share-receipt";
import type { IconName } from "@/lib/ui/icons";

const METHOD_ICONS: Record<ShareMethod, IconName> = {
  image: "image",
  pdf: "document",
  text: "chat",
  clipboard: "copy",
};

export function ShareSheet({ sharing }: { sharing: ReceiptSharing }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { methods, pendingMethod } = sharing;

  return (
    <Sheet
      isOpen={sharing.isSheetOpen}
      isDismissable={pendingMethod === null}
      title={t("receipts.share.title")}
      onClose={sharing.closeSheet}
      onDismiss={sharing.finishDismissal}
    >
      <View>
        {methods.map((method, index) => {
          const needsConnection = method === "image" && !isOnline;
          return (
            <ListRow
              key={method}
              title={t(`receipts.share.${method}`)}
              disabledReason={needsConnection ? t("receipts.share.needsConnection") : undefined}
              leading={<Avatar icon={METHOD_ICONS[method]} />}
              trailing={method === pendingMethod && <Spinner />}
              disabled={needsConnection || pendingMethod !== null}
              hasDivider={index < methods.length - 1}
              onPress={() => sharing.selectMethod(method)}
            />
          );
        })}
      </View>
      <ShareStatus sharing={sharing} />
    </Sheet>
  );
}

function ShareStatus({ sharing }: { sharing: ReceiptSharing }) {
  const { t } = useTranslation();
  if (sharing.hasFailed) return <Banner tone="danger" message={t("receipts.share.failed")} />;
  if (sharing.isCopied) return <Banner tone="accent" message={t("receipts.share.copied")} />;
  return <Banner icon="lock" message={t("receipts.share.privacy")} />;
}
