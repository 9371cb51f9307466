export const statements = {
  title: "Statement",
  open: "Get a statement",
  heading: "Account statement",
  format: "File type",
  formats: { pdf: "PDF", csv: "CSV" },
  formatHints: {
    pdf: "Ready to print or send.",
    csv: "Opens in Excel or Google Sheets.",
  },
  submit: "Get statement",
  ready: "Your statement is ready",
  privacy: "It shows your balance, so share it only with people you trust.",
  share: "Save or share",
  shareFailed: "We couldn’t open the share menu. Try again.",
  reset: "Get another statement",
} as const;
