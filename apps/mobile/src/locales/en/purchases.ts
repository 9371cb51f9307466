export const purchases = {
  network: "Network",
  chooseNetwork: "Choose this number’s network below.",
  ownNumber: "My number",
  airtime: {
    title: "Buy airtime",
    confirmation: "Airtime for {{phone}}",
  },
  data: {
    title: "Buy data",
    chooseNetwork: "Enter a number or choose a network to see its plans.",
    confirmation: "Data for {{phone}}",
  },
  plans: {
    label: "Plan",
    groups: {
      daily: "Daily",
      weekly: "Weekly",
      monthly: "Monthly",
      longer: "Longer",
      other: "Other",
    },
    anyAmount: "Any amount",
    validity_one: "1 day",
    validity_other: "{{count}} days",
    empty: "{{name}} has no plans on sale right now.",
    loadFailed: "We couldn’t load the plans",
    priceChanged: "The price of {{name}} has changed from {{oldPrice}} to {{newPrice}}.",
  },
  bills: {
    title: "Pay a bill",
    category: "Type of bill",
    categories: {
      electricity: "Electricity",
      tv: "TV",
      internet: "Internet",
    },
    billers: "Choose your provider",
    noBillers: "No provider is available right now.",
    unknownBiller: "This provider is no longer available.",
    loadFailed: "We couldn’t load the providers",
    meterTypes: {
      prepaid: "Prepaid",
      postpaid: "Postpaid",
    },
    customerRefLabels: {
      electricity: "Meter number",
      tv: "Smartcard number",
      internet: "Account ID",
    },
    customerRefPlaceholders: {
      electricity: "On your meter or your bill",
      tv: "On your decoder or its card",
      internet: "On your router or your bill",
    },
    namePlaceholder: "The customer’s name will show here",
    confirmation: "Pay {{name}}",
  },
} as const;
