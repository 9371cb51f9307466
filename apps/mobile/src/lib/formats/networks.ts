export const NETWORKS = ["mtn", "airtel", "glo", "9mobile"] as const;

export type Network = (typeof NETWORKS)[number];

export const NETWORK_NAMES: Record<Network, string> = {
  mtn: "MTN",
  airtel: "Airtel",
  glo: "Glo",
  "9mobile": "9mobile",
};

// Derived from google/libphonenumber, resources/carrier/en/234.txt, reduced to four networks.
// Copyright (C) 2013 The Libphonenumber Authors. Apache-2.0: see licenses/libphonenumber.txt.
const PREFIX_PATTERNS: Record<Network, RegExp> = {
  mtn: /^\+234(702[56]|70[3467]|80[36]|81[0346]|90[36]|91[036])/,
  airtel: /^\+234(70[18]|80[28]|812|90[1247]|91[12])/,
  glo: /^\+234(705|80[57]|81[15]|905|915)/,
  "9mobile": /^\+234(809|81[78]|90[89])/,
};

/** Returns the network that first issued an E.164 number. A ported number can be on another. */
export function detectNetwork(phone: string): Network | null {
  return NETWORKS.find((network) => PREFIX_PATTERNS[network].test(phone)) ?? null;
}
