export const queryKeys = {
  home: ["home"],
  config: ["config"],
  supportMessages: ["supportMessages"],
  biometricsAvailability: ["biometricsAvailability"],
  transactionDetails: ["transaction"],
  transaction: (transactionId: string) => ["transaction", transactionId] as const,
  /** Infinite queries with `{ items, nextCursor }` pages. Without filters it matches every list. */
  transactionList: (filters: object = {}) => ["transactionList", filters] as const,
  statistics: (parameters: object = {}) => ["statistics", parameters] as const,
  beneficiaries: ["beneficiaries"],
  plans: ["plans"],
  billers: (category: string) => ["billers", category] as const,
  agentOverviews: ["agentOverview"],
  agentOverview: (part: string) => ["agentOverview", part] as const,
  agentSearch: (filters: object = {}) => ["agentSearch", filters] as const,
  agentDetail: (filters: object = {}) => ["agentDetail", filters] as const,
  stockMovements: (filters: object = {}) => ["stockMovements", filters] as const,
  lookup: (kind: string, parameters: object) => ["lookup", kind, parameters] as const,
  requestOutcomes: ["requestOutcomes"],
} as const;

/** First elements of the keys that are saved for offline use. No such query may hold a secret. */
export const PERSISTED_QUERY_ROOTS: readonly unknown[] = [
  "agentDetail",
  "agentOverview",
  "beneficiaries",
  "billers",
  "config",
  "home",
  "plans",
  "statistics",
  "stockMovements",
  "supportMessages",
  "transaction",
  "transactionList",
];
