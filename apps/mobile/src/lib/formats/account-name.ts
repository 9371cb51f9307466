import wordLists from "@/lib/api/generated/word-lists.json";

const WORD = /[^\s,.&/()-]+/g;

function formatWord(word: string): string {
  const lowercaseWord = word.toLowerCase();
  const hasVowel = /[aeiouy]/.test(lowercaseWord.normalize("NFD"));
  const isInitialism = hasVowel
    ? wordLists.initialismsWithVowels.includes(lowercaseWord)
    : !wordLists.titleCaseAbbreviations.includes(lowercaseWord);
  const isMixedCase = word !== lowercaseWord && word !== word.toUpperCase();
  return isInitialism || isMixedCase ? word : word[0].toUpperCase() + lowercaseWord.slice(1);
}

/** Converts a name from a bank or biller to title case, as the server's receipts do. */
export function formatAccountName(name: string): string {
  return name.replace(WORD, formatWord);
}
