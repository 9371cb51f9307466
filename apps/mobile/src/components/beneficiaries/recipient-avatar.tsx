import { Avatar } from "@/components/ui/avatar";
import type { Recipient } from "@/lib/beneficiaries/types";
import { type Network, NETWORK_NAMES } from "@/lib/formats/networks";
import { networkColors, type Tone } from "@/lib/ui/theme";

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

interface RecipientAvatarProps {
  recipient: Recipient;
  /** The nickname and tone apply to a wallet, which has no bank, network or biller. */
  label?: string | null;
  tone?: Tone | "raised";
}

export function RecipientAvatar({ recipient, label, tone }: RecipientAvatarProps) {
  switch (recipient.kind) {
    case "bank":
      return <Avatar name={recipient.bankName} tone="monogram" />;
    case "biller":
      return <Avatar name={recipient.billerName} tone="monogram" />;
    case "phone":
      return <NetworkAvatar network={recipient.network} />;
    case "wallet":
      return <Avatar name={label ?? recipient.fullName} tone={tone} />;
  }
}
