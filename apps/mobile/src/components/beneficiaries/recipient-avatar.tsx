import { Avatar } from "@/components/ui/avatar";
import { describeBeneficiary } from "@/lib/beneficiaries/presentation";
import type { Beneficiary } from "@/lib/beneficiaries/types";
import { type Network, NETWORK_NAMES } from "@/lib/formats/networks";
import { networkColors } from "@/lib/ui/theme";

export function NetworkAvatar({ network, size }: { network: Network; size?: number }) {
  const foreground = network === "mtn" ? "onFoil" : "onBrand";
  return (
    <Avatar
      name={NETWORK_NAMES[network]}
      palette={{ foreground, backgroundColor: networkColors[network] }}
      size={size}
    />
  );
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
