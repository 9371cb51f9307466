import {
  type NativeStackNavigationOptions,
  router,
  Stack,
  useLocalSearchParams,
} from "expo-router";
import { useTranslation } from "react-i18next";

import { HeaderButton } from "@/components/navigation/header-button";
import { Receipt } from "@/components/receipts/receipt";
import { ReceiptFallback } from "@/components/receipts/receipt-fallback";
import { useMarkFailureSeen } from "@/lib/payments/unseen-failures";
import { useTransaction } from "@/lib/transactions/use-transaction";

const CLOSE_BUTTON_OPTIONS: NativeStackNavigationOptions = {
  headerBackVisible: false,
  headerLeft: () => <HeaderButton action="close" onPress={() => router.dismissAll()} />,
};

export default function TransactionScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ id: string; isNew?: string }>();
  const isNew = parameters.isNew === "true";
  const query = useTransaction(parameters.id);
  useMarkFailureSeen(query.data);

  return (
    <>
      <Stack.Screen options={{ title: t("receipts.title"), ...(isNew && CLOSE_BUTTON_OPTIONS) }} />
      {query.data ? (
        <Receipt transaction={query.data} isNew={isNew} query={query} />
      ) : (
        <ReceiptFallback query={query} />
      )}
    </>
  );
}
