import { randomUUID } from "node:crypto";

import bundledConfig from "@/lib/api/generated/config.json";
import type { Config, Home, Transaction, TransactionType, User, Wallet } from "@/lib/api/types";

const CARD_COUNTERPARTY = { kind: "card", serial: "270100044191", agentName: null } as const;

export const BANK_COUNTERPARTY = {
  kind: "bank",
  bankCode: "058",
  bankName: "GTBank",
  accountNumber: "0123456785",
  accountName: "MUSA BELLO",
} as const;

export const WALLET_COUNTERPARTY = {
  kind: "wallet",
  phone: "+2348030000002",
  fullName: "Tunde Adeyemi",
} as const;

export const PHONE_COUNTERPARTY = {
  kind: "phone",
  phone: "+2348030000001",
  network: "mtn",
  planCode: null,
  planName: null,
} as const;

export const BILLER_COUNTERPARTY = {
  kind: "biller",
  category: "electricity",
  billerCode: "ikeja-electric",
  billerName: "Ikeja Electric",
  customerRef: "45012345678",
  customerName: "Amaka Obi",
  planCode: "ikeja-prepaid",
  planName: "Prepaid",
  meterType: "prepaid",
} as const;

const COUNTERPARTIES: Record<TransactionType, Transaction["counterparty"]> = {
  card_fund: CARD_COUNTERPARTY,
  card_deposit: BANK_COUNTERPARTY,
  transfer_wallet: WALLET_COUNTERPARTY,
  transfer_bank: BANK_COUNTERPARTY,
  airtime: PHONE_COUNTERPARTY,
  data: { ...PHONE_COUNTERPARTY, planCode: "mtn-3gb", planName: "3 GB" },
  bill: BILLER_COUNTERPARTY,
  card_sale: { ...CARD_COUNTERPARTY, agentName: "Ifeanyi Eze" },
  adjustment: { kind: "operator" },
};

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: "00000000-0000-4000-8000-000000000001",
    phone: "+2348030000001",
    fullName: "Amaka Obi",
    role: "customer",
    isProfileComplete: true,
    pinLockedUntil: null,
    cardEntryLockedUntil: null,
    cappedUntil: null,
    nameChangeAvailableAt: null,
    createdAt: "2026-12-01T09:00:00Z",
    ...overrides,
  };
}

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    balanceKobo: 2_435_000,
    status: "active",
    remainingDailyLimitKobo: 50_000_000,
    version: 1,
    ...overrides,
  };
}

/** A successful ₦1,000 transaction created now. `type` selects its counterparty and direction. */
export function buildTransaction(overrides: Partial<Transaction> = {}): Transaction {
  const {
    type = "card_fund",
    status = "successful",
    createdAt = new Date().toISOString(),
  } = overrides;
  return {
    id: randomUUID(),
    reference: randomUUID(),
    receiptNumber: "KD-7Q4M-X2PA",
    verificationPath: "/r/KD-7Q4M-X2PA-signature",
    type,
    status,
    isUnresolved: status === "pending",
    direction: type === "card_fund" || type === "card_sale" ? "credit" : "debit",
    amountKobo: 100_000,
    feeKobo: 0,
    counterparty: COUNTERPARTIES[type],
    narration: null,
    token: null,
    units: null,
    sessionId: null,
    cardCount: 1,
    cardUsedAt: null,
    balanceAfterKobo: type === "card_deposit" || type === "card_sale" ? null : 2_435_000,
    linkedTransactionId: null,
    version: 1,
    createdAt,
    completedAt: status === "pending" ? null : createdAt,
    ...overrides,
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    user: buildUser(),
    wallet: buildWallet(),
    recentTransactions: [],
    failedPaymentIds: [],
    unreadSupportCount: 0,
    invitations: [],
    ...overrides,
  };
}

export function buildConfig(): Config {
  return bundledConfig as Config;
}

export function getTimestampAfter(durationMs: number): string {
  return new Date(Date.now() + durationMs).toISOString();
}
