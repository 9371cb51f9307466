export const invitations = {
  title: "Add agent",
  phoneHint: "They need a Kaadi wallet. You’ll see their name before you invite them.",
  send: "Send invitation",
  sending: {
    title: "Invite to sell your cards",
    message: "They have 7 days to accept. Their sales count towards what you owe Kaadi.",
    successTitle: "Invitation sent",
    successMessage: "Ask them to open Kaadi and accept it.",
  },
  sent: {
    title: "Waiting for an answer",
    detail: "{{phone}} · Until {{date}}",
    withdraw: "Withdraw",
    empty: "No invitations are waiting. Enter a phone number to send one.",
    loadFailed: "We couldn’t load your invitations",
  },
  withdrawal: {
    title: "Withdraw invitation",
    message: "They won’t be able to accept it.",
    successTitle: "Invitation withdrawn",
    successMessage: "You can invite them again at any time.",
  },
  received: {
    cardTitle: "{{name}} invited you to sell Kaadi cards",
    cardDetail: "Accept or decline by {{date}}",
    accept: "Accept",
    decline: "Decline",
  },
  terms: {
    sell: { title: "Sell cards for cash", subtitle: "This super agent gives you the cards." },
    owe: { title: "Pay for what you sell", subtitle: "You owe them each card’s full value." },
    wallet: { title: "Keep your wallet", subtitle: "They see your sales, never your money." },
  },
  acceptance: {
    title: "Become an agent",
    message: "Accept only if you know this person.",
    successTitle: "You’re now an agent",
    successMessage: "Ask your super agent for your first cards. Your money is under Wallet.",
  },
} as const;
