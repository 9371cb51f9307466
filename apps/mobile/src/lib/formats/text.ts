const PICTOGRAPH = String.raw`\p{Extended_Pictographic}[\p{Emoji_Modifier}\p{Variation_Selector}]?`;
const KEYCAP = String.raw`[#*\d]\p{Variation_Selector}\p{Me}`;
const SUBDIVISION_FLAG = String.raw`🏴[\u{E0020}-\u{E007F}]{1,7}`;
const EMOJI = String.raw`${SUBDIVISION_FLAG}|${KEYCAP}|${PICTOGRAPH}(?:\u200D${PICTOGRAPH})*`;
// An emoji is matched first, because its joiners, selectors and tags are invisible characters too.
// Hermes lacks the v flag, and with it \p{RGI_Emoji}.
const EMOJI_OR_INVISIBLE = new RegExp(
  String.raw`(${EMOJI})|[\p{Cf}\p{Default_Ignorable_Code_Point}]`,
  "gu",
);

/** Returns `text` in NFC, with plain spaces and without invisible characters such as U+202E. */
export function normalizeText(text: string): string {
  return text
    .replace(EMOJI_OR_INVISIBLE, "$1")
    .replace(/\p{Zs}/gu, " ")
    .normalize("NFC");
}

/** Also trims `text`, and replaces each run of whitespace and control characters with one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text)
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** Whether one inserted or deleted character turns `text` into `editedText`. */
export function isKeystroke(text: string, editedText: string): boolean {
  const [shorter, longer] =
    text.length < editedText.length ? [text, editedText] : [editedText, text];
  return (
    longer.length === shorter.length + 1 &&
    [...longer].some((_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter)
  );
}
