import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/queries/query-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import type { Transaction } from "@/lib/api/types";
import { useTransaction } from "@/lib/transactions/use-transaction";

interface PaymentRouteProps {
  title: string;
  renderForm: (repeatedPayment?: Transaction) => ReactNode;
}

/** Renders a payment form, after loading the transaction that the `repeatId` parameter names. */
export function PaymentRoute({ title, renderForm }: PaymentRouteProps) {
  const { repeatId } = useLocalSearchParams<{ repeatId?: string }>();
  return (
    <>
      <Stack.Screen options={{ title }} />
      {repeatId ? (
        <RepeatedPayment key={repeatId} transactionId={repeatId} renderForm={renderForm} />
      ) : (
        renderForm()
      )}
    </>
  );
}

function RepeatedPayment({
  transactionId,
  renderForm,
}: Pick<PaymentRouteProps, "renderForm"> & { transactionId: string }) {
  const { t } = useTranslation();
  const query = useTransaction(transactionId);
  if (query.data) return renderForm(query.data);
  return (
    <Screen>
      <QueryFallback
        query={query}
        errorTitle={t("payments.repeatLoadFailed")}
        skeleton={<SkeletonRows count={3} />}
      />
    </Screen>
  );
}
