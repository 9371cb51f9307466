export const transactionRow = {
  scratchCard: "Scratch card",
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
