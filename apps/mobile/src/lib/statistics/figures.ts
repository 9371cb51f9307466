const MIN_AXIS_KOBO = 10_000;
// Half of each is also a round number, for the middle label.
const AXIS_MULTIPLES = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];
const UNITS = [
  { suffix: "bn", kobo: 1e11 },
  { suffix: "m", kobo: 1e8 },
  { suffix: "k", kobo: 1e5 },
];

/** Returns the smallest round amount that is at least `maxAmountKobo`. */
export function getAxisMaximum(maxAmountKobo: number): number {
  const amountKobo = Math.max(maxAmountKobo, MIN_AXIS_KOBO);
  const magnitude = 10 ** (String(amountKobo).length - 1);
  return (AXIS_MULTIPLES.find((multiple) => multiple * magnitude >= amountKobo) ?? 10) * magnitude;
}

/** Rounds to three significant digits: 1730000 gives "₦17.3k". */
export function formatCompactNaira(amountKobo: number): string {
  const roundedKobo = Number(amountKobo.toPrecision(3));
  const unit = UNITS.find(({ kobo }) => roundedKobo >= kobo) ?? { suffix: "", kobo: 100 };
  return `₦${roundedKobo / unit.kobo}${unit.suffix}`;
}

export function formatPercentage(amountKobo: number, totalKobo: number): string {
  const percentage = Math.round((100 * amountKobo) / totalKobo);
  return percentage === 0 ? "<1%" : `${percentage}%`;
}
