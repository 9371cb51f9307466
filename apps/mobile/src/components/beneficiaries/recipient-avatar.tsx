import { Avatar } from "@/components/ui/avatar";
import { describeBeneficiary } from "@/lib/beneficiaries/presentation";
import type { Beneficiary } from "@/lib/beneficiaries/types";
import { type Network, NETWORK_NAMES } from "@/lib/networks";

// The theme's nearest tones to the colours by which people know the networks.
const NETWORK_TONES = {
  mtn: "warning",
  airtel: "danger",
  glo: "accent",
  "9mobile": "monogram",
} as const;

export function NetworkAvatar({ network, size }: { network: Network; size?: number }) {
  return <Avatar name={NETWORK_NAMES[network]} tone={NETWORK_TONES[network]} size={size} />;
}

interface BeneficiaryAvatarProps {
  beneficiary: Beneficiary;
  isOnCard?: boolean;
}

export function BeneficiaryAvatar({ beneficiary, isOnCard }: BeneficiaryAvatarProps) {
  const { recipient } = beneficiary;
  if (recipient.kind === "phone") return <NetworkAvatar network={recipient.network} />;
  return (
    <Avatar
      name={describeBeneficiary(beneficiary).name}
      icon={recipient.kind === "biller" ? recipient.category : undefined}
      tone={isOnCard ? "raised" : "neutral"}
    />
  );
}
