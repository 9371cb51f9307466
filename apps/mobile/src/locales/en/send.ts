export const send = {
  title: "Send money",
  kinds: {
    wallet: "To a wallet user",
    bank: "To a bank account",
  },
  walletHint: "Sending to a Kaadi wallet is free.",
  nameNotConfirmed: "Name not confirmed",
  feeAndTotal: "Fee {{fee}} · Total {{total}}",
  noFeeAndTotal: "No fee · Total {{total}}",
  narration: "Narration",
  addNarration: "Add a narration",
  editNarration: "Edit narration, {{narration}}",
  confirmation: "Send to {{name}}",
  account: "Account",
  wallet: "Wallet",
} as const;
