"""The one normalization of text, for input, provider responses and stored values alike."""

import unicodedata

import regex

_PICTOGRAPH = r"\p{Extended_Pictographic}[\p{Emoji_Modifier}\p{Variation_Selector}]?"
_KEYCAP = r"[#*0-9]\N{VARIATION SELECTOR-16}\N{COMBINING ENCLOSING KEYCAP}"
_SUBDIVISION_FLAG = r"\N{WAVING BLACK FLAG}\p{Block=Tags}{1,7}"
# An emoji is matched first, because its joiners, selectors and tags are invisible characters too.
_EMOJI_OR_INVISIBLE = regex.compile(
    rf"(?P<emoji>{_SUBDIVISION_FLAG}|{_KEYCAP}|{_PICTOGRAPH}(?:\u200d{_PICTOGRAPH})*)"
    r"|[\p{Format}\p{Default_Ignorable_Code_Point}]"
)
# Unicode classes the blank Braille pattern as a symbol, although it is drawn as a space.
_SPACE = regex.compile(r"[\p{Space_Separator}\N{BRAILLE PATTERN BLANK}]")


def normalize_text(text: str) -> str:
    """Return `text` in NFC, with plain spaces and without invisible characters such as U+202E."""
    if text.isascii():
        return text
    visible_text = _EMOJI_OR_INVISIBLE.sub(r"\g<emoji>", text)
    return unicodedata.normalize("NFC", _SPACE.sub(" ", visible_text))
