export const transactionRow = {
  scratchCard: "Scratch card",
  deposit: "{{bank}} deposit",
  depositRefund: "Deposit refund",
  wallet: "Wallet",
  airtime: "{{network}} airtime",
  statuses: {
    pending: "Pending",
    successful: "Successful",
    failed: "Failed",
    reversed: "Reversed",
  },
} as const;
