import type { Schemas } from "@/lib/api/types";

export type BeneficiaryKind = Schemas["BeneficiaryKind"];

export type Recipient<Kind extends BeneficiaryKind = BeneficiaryKind> = Extract<
  Schemas["BeneficiaryResponse"]["recipient"],
  { kind: Kind }
>;

export type Beneficiary<Kind extends BeneficiaryKind = BeneficiaryKind> = Omit<
  Schemas["BeneficiaryResponse"],
  "recipient"
> & { recipient: Recipient<Kind> };

export interface RecipientPickerProps<Kind extends BeneficiaryKind> {
  kind: Kind;
  onSelect: (recipient: Recipient<Kind>) => void;
}
