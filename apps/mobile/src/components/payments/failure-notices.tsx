import { useEffect } from "react";

import { ResultBanner } from "@/components/requests/request-banner";
import type { Transaction } from "@/lib/api/types";
import { describePaymentOutcome } from "@/lib/payments/payment-request";
import { hasFailed, useUnseenFailures } from "@/lib/payments/unseen-failures";
import { useHome } from "@/lib/queries/home";
import { useTrackedRequests } from "@/lib/requests/tracker-provider";
import { useTransaction } from "@/lib/transactions/use-transaction";

/** Home's notice for each payment that failed while its receipt was not on screen. */
export function FailureNotices() {
  const { watchedIds } = useUnseenFailures();
  const recentTransactions = useHome().data?.recentTransactions;
  if (!recentTransactions) return null;

  return watchedIds.map((id) => {
    const payment = recentTransactions.find((transaction) => transaction.id === id);
    return payment ? (
      <FailureNotice key={id} payment={payment} />
    ) : (
      <OlderFailureNotice key={id} id={id} />
    );
  });
}

function OlderFailureNotice({ id }: { id: string }) {
  const payment = useTransaction(id).data;
  return payment ? <FailureNotice payment={payment} /> : null;
}

function FailureNotice({ payment }: { payment: Transaction }) {
  const { unwatchPayment, markFailureSeen } = useUnseenFailures();
  const { id, reference, status } = payment;
  // `RequestBanner` then keeps the same notice on screen until it is seen.
  const isTracked = useTrackedRequests().some(
    ({ result }) =>
      result?.reference === reference && "status" in result && result.status === status,
  );
  const isFailure = hasFailed(payment);
  // The cached copy of a reversed payment is "successful" until it has been read again.
  const isListedAsFailed = useHome().data?.failedPaymentIds.includes(id);
  const isSuccess = status === "successful" && !isListedAsFailed;

  useEffect(() => {
    if (isSuccess) unwatchPayment(id);
    if (isFailure && isTracked) markFailureSeen(id);
  }, [id, isSuccess, isFailure, isTracked, unwatchPayment, markFailureSeen]);

  if (!isFailure || isTracked) return null;
  return <ResultBanner {...describePaymentOutcome(payment)} onSeen={() => markFailureSeen(id)} />;
}
