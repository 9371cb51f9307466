import { monogramColors } from "./theme";

interface Brand {
  /** Names are matched, because a biller's code depends on the payment provider. */
  pattern: RegExp;
  color: keyof typeof monogramColors;
  initials?: string;
}

const BRANDS: Brand[] = [
  { pattern: /^(GTBank|Guaranty Trust)/i, color: "orange", initials: "GT" },
  { pattern: /^Access Bank/i, color: "orange" },
  { pattern: /^OPay/i, color: "green", initials: "OP" },
  { pattern: /^(UBA|United Bank for Africa)\b/i, color: "red", initials: "UBA" },
  { pattern: /^(Zenith|Sterling) Bank/i, color: "red" },
  { pattern: /^(Kuda|FCMB|Polaris Bank)\b/i, color: "purple" },
  { pattern: /^PalmPay/i, color: "purple", initials: "PP" },
  { pattern: /^(Moniepoint|Union Bank|Stanbic|Keystone Bank)/i, color: "blue" },
  { pattern: /^First Bank/i, color: "navy" },
  { pattern: /^Fidelity Bank/i, color: "navy", initials: "FD" },
  { pattern: /^Wema Bank/i, color: "magenta" },
  { pattern: /^Ecobank/i, color: "teal" },
  { pattern: /^Jaiz Bank/i, color: "green" },
  { pattern: /^Providus Bank/i, color: "ochre" },
  { pattern: /^DStv/i, color: "blue", initials: "DS" },
  { pattern: /^GOtv/i, color: "green", initials: "GO" },
  { pattern: /^StarTimes/i, color: "orange", initials: "ST" },
  { pattern: /^Ikeja Electric/i, color: "red", initials: "IK" },
  { pattern: /^Enugu Electric/i, color: "red", initials: "EN" },
  { pattern: /^(Abuja|Port Harcourt) Electric/i, color: "blue" },
  { pattern: /^Eko Electric/i, color: "navy", initials: "EK" },
  { pattern: /^Spectranet/i, color: "navy" },
  { pattern: /^Ibadan Electric/i, color: "ochre", initials: "IB" },
  { pattern: /^(Kano Electric|Smile\b)/i, color: "green" },
];

/** Returns the first letters of the first and last words, with their combining accents. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\d]\p{M}*/u) ?? []);
  const [first = "", ...others] = initials;
  return (first + (others.at(-1) ?? "")).toUpperCase();
}

/** An unlisted bank or biller is slate, so that it never appears in another brand's colour. */
export function getMonogram(name: string): { initials: string; color: string } {
  const brand = BRANDS.find(({ pattern }) => pattern.test(name));
  return {
    initials: brand?.initials ?? getInitials(name),
    color: monogramColors[brand?.color ?? "slate"],
  };
}
