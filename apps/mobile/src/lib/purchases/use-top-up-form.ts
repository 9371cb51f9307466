import { useState } from "react";

import { useBeneficiaries } from "@/lib/beneficiaries/queries";
import { detectNetwork, type Network } from "@/lib/formats/networks";
import { COUNTRY_CODE } from "@/lib/formats/phone-input";
import { isKeystroke } from "@/lib/formats/text";
import { getNationalDigits, type PhoneForm, usePhoneForm } from "@/lib/payments/use-phone-form";
import { useCurrentUser } from "@/lib/session/session";

// Deleting more than the last two of ten digits starts another number.
const MIN_RETAINED_DIGIT_COUNT = 8;

export interface PhoneLine {
  phone: string;
  network: Network;
}

export interface TopUpForm {
  phoneForm: PhoneForm;
  network: Network | undefined;
  /** Undefined until the number is valid and its network is known. */
  line: PhoneLine | undefined;
  selectNetwork: (network: Network) => void;
  selectPhone: (phone: string) => void;
}

/** The number and the network of an airtime or data purchase. Defaults to the user's own number. */
export function useTopUpForm(initialLine: PhoneLine | undefined): TopUpForm {
  const ownPhone = useCurrentUser().phone;
  const phoneForm = usePhoneForm(initialLine?.phone ?? ownPhone);
  const [selectedNetwork, selectNetwork] = useState(initialLine?.network);
  const { beneficiaries } = useBeneficiaries("phone");
  const { phone, text } = phoneForm;
  // A ported number keeps its prefix, so the network of its last purchase takes precedence.
  const savedLine = beneficiaries.find(({ recipient }) => recipient.phone === phone)?.recipient;
  const network = selectedNetwork ?? savedLine?.network ?? detectPrefixNetwork(text);

  function changeText(newText: string): void {
    phoneForm.setText(newText);
    if (!isSameNumber(text, newText)) selectNetwork(undefined);
  }

  function selectPhone(newPhone: string): void {
    phoneForm.setText(newPhone);
    selectNetwork(undefined);
  }

  return {
    phoneForm: { ...phoneForm, setText: changeText },
    network,
    line: phone && network ? { phone, network } : undefined,
    selectNetwork,
    selectPhone,
  };
}

function detectPrefixNetwork(text: string): Network | undefined {
  return detectNetwork(COUNTRY_CODE + getNationalDigits(text)) ?? undefined;
}

/** Whether an edit continues or corrects the number in `text`. A paste replaces it. */
function isSameNumber(text: string, editedText: string): boolean {
  const digits = getNationalDigits(text);
  const editedDigits = getNationalDigits(editedText);
  if (editedDigits === digits) return true;
  return (
    isKeystroke(digits, editedDigits) &&
    editedDigits.length >= Math.min(digits.length, MIN_RETAINED_DIGIT_COUNT) &&
    detectPrefixNetwork(editedText) === detectPrefixNetwork(text)
  );
}
