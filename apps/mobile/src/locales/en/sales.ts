export const sales = {
  title: "Record sale",
  serialLabel: "Serial number",
  serial: "Serial {{serial}}",
  serialPrefix: "{{prefix}} …",
  serialInStock: "Serial {{serial}} · in your stock",
  idleTitle: "No card yet",
  idleDetail: "The serial is under the barcode",
  checking: "Checking the card",
  offline: "Waiting for the network",
  collectCash: "Collect the cash first. The card works at once.",
  sold: "{{amount}} card sold",
  nextCard: "Ready for the next card.",
  total: "{{cardCount}} sold so far · {{amount}}",
  earlier: "Checking your sale of this card",
  unknown:
    "We couldn’t confirm this sale yet. Keep the card while we check, or try again: it won’t count twice.",
  notSent: "This sale wasn’t sent, so the card wasn’t sold.",
  pinTitle: "Confirm it’s you",
  outcome: {
    sold: "You sold the {{amount}} card {{serial}} at {{time}}.",
    voided: "You sold the {{amount}} card {{serial}} at {{time}}, and Kaadi has cancelled it.",
  },
  errors: {
    cardVoid: "This card was cancelled. Don’t sell it; return it to your super agent.",
    soldAndUnused: "You sold this card at {{soldTime}}. It hasn’t been used yet.",
    soldAndUsed: "You sold this card at {{soldTime}}. It was used at {{usedTime}}.",
    overGroupLimit:
      "This card is over your group’s limit. You can sell {{amount}} more. Tell your super agent.",
  },
  blocks: {
    suspended: {
      title: "Your selling is paused",
      message: "Call {{name}} on {{phone}} to start again. Your wallet still works.",
    },
    group_frozen: {
      title: "Your group can’t sell for now",
      message: "Call {{name}} on {{phone}} to find out more. Your wallet still works.",
    },
    credit_limit: {
      title: "Credit limit reached",
      message: "Pay {{name}} ({{phone}}) to sell again.",
    },
    group_credit_limit: {
      title: "Group limit reached",
      message: "You can sell again when {{name}} ({{phone}}) pays Kaadi.",
    },
    pin_reset_cap: {
      title: "You’ve reached your limit for now",
      message: "It ends 24 hours after your PIN reset. You can tell {{name}} on {{phone}}.",
    },
    pinLock: "You can sell again in {{time}}.",
  },
  salesCard: {
    agent: { today: "Today’s sales", earlier: "Sales on {{date}}" },
    group: { today: "Group sales today", earlier: "Group sales on {{date}}" },
  },
} as const;
