const WORD = /[^\s,.&/()-]+/g;
// Any other word without a vowel is an initialism, such as MTN or PLC.
const TITLE_CASE_ABBREVIATIONS = ["dr", "ltd", "mr", "mrs", "ms", "st"];
const INITIALISMS_WITH_VOWELS = [
  "aedc",
  "eedc",
  "ekedc",
  "ibedc",
  "ikedc",
  "jamb",
  "nysc",
  "uba",
  "waec",
];

function formatWord(word: string): string {
  const lowercaseWord = word.toLowerCase();
  const hasVowel = /[aeiouy]/.test(lowercaseWord.normalize("NFD"));
  const isInitialism = hasVowel
    ? INITIALISMS_WITH_VOWELS.includes(lowercaseWord)
    : !TITLE_CASE_ABBREVIATIONS.includes(lowercaseWord);
  const isMixedCase = word !== lowercaseWord && word !== word.toUpperCase();
  return isInitialism || isMixedCase ? word : word[0].toUpperCase() + lowercaseWord.slice(1);
}

/** Converts a name from a bank or biller to title case, as the server's receipts do. */
export function formatAccountName(name: string): string {
  return name.replace(WORD, formatWord);
}
