import { useState } from "react";

import { FundForm } from "@/components/cards/fund-form";
import { DepositForm } from "@/components/deposit/deposit-form";
import { useCardEntry } from "@/lib/cards/use-card-entry";

export default function FundScreen() {
  const entry = useCardEntry();
  // Both forms share this route, so that the card's PIN needs no route parameter.
  const [isDepositing, setIsDepositing] = useState(false);
  return isDepositing ? (
    <DepositForm entry={entry} onBack={() => setIsDepositing(false)} />
  ) : (
    <FundForm entry={entry} onDeposit={() => setIsDepositing(true)} />
  );
}
