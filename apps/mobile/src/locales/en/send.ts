export const send = {
  title: "Send money",
  kinds: {
    wallet: "To a wallet user",
    bank: "To a bank account",
  },
  walletHint: "Sending to a Kaadi wallet is free.",
  nameNotConfirmed: "Name not confirmed",
  noFeeAndTotal: "No fee · Total {{total}}",
  resend: {
    checking: "Checking your refund…",
    free: "No fee on your {{amount}} refund",
    used: "You’ve already sent this refund without a fee",
  },
  narration: "Narration",
  addNarration: "Add a narration",
  editNarration: "Edit narration, {{narration}}",
  confirmation: "Send to {{name}}",
} as const;
