export const requests = {
  kinds: {
    payment: {
      name: "payment",
      advice: "Don’t pay again yet.",
      retryNote: "Trying again won’t pay twice.",
      unchanged: "No money was moved",
    },
    sale: {
      name: "sale",
      advice: "Keep the card for now.",
      retryNote: "Trying again won’t count it twice.",
      unchanged: "The card wasn’t sold",
    },
    movement: {
      name: "stock movement",
      advice: "Don’t repeat it yet.",
      retryNote: "Trying again won’t move the cards twice.",
      unchanged: "No cards were moved",
    },
    remittance: {
      name: "payment record",
      advice: "Don’t record it again yet.",
      retryNote: "Trying again won’t record it twice.",
      unchanged: "Nothing was recorded",
    },
  },
  unknown: {
    title: "Checking your {{name}}",
    message: "It may have gone through. We’ll know within {{time}}. {{retryNote}}",
    unreachableMessage: "Can’t check yet: it may have gone through. {{retryNote}}",
  },
  earlierUnknown: {
    title: "Checking your last {{name}}",
    message: "We’ll know within {{time}} if it went through. Your new {{name}} hasn’t been sent.",
    unreachableMessage: "Can’t check yet if it went through. Your new {{name}} hasn’t been sent.",
  },
  notSent: {
    title: "This {{name}} wasn’t sent",
    message: "It never reached us. {{unchanged}}.",
  },
  earlierNotSent: {
    title: "Your last {{name}} wasn’t sent",
    message: "{{unchanged}}. You can go on with your new {{name}}.",
  },
  earlierAccepted: {
    title: "About your earlier {{name}}",
    message: "{{outcome}} Your new {{name}} hasn’t been sent.",
    view: "View the earlier {{name}}",
  },
  banner: {
    unknown: "We’re checking if your last {{name}} went through. {{advice}}",
    unreachable: "Can’t check yet if your last {{name}} went through. {{advice}}",
    notSent: "Your last {{name}} wasn’t sent. {{unchanged}}.",
    nameWithSubject: "{{name}} ({{subject}})",
    more: "{{message}} We’re checking {{count}} more.",
    view: "View",
  },
  goBack: "Go back",
  pin: {
    prompt: "Enter your transaction PIN",
    submitting: "Sending. Please wait…",
    forgot: "Forgot PIN?",
    lockTitle: "Too many wrong PINs",
    lockMessage: "Payments are locked for",
  },
} as const;
