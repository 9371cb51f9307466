from kaadi.brand import replace_missing_glyphs, wrap_text


def test_font_has_the_naira_sign_and_nigerian_letters():
    text = "₦ẸẹỌọṢṣỊịỤụṄṅƁɓƊɗƘƙƳƴ\u0300\u0301"

    assert replace_missing_glyphs(text) == text


def test_arabic_is_kept():
    assert replace_missing_glyphs("Eid عيد مبارك 🎉") == "Eid عيد مبارك"


def test_letter_without_a_glyph_is_marked():
    assert replace_missing_glyphs("李明") == "??"


def test_long_text_wraps_between_words():
    assert wrap_text("forty bags of rice", len, 12) == ["forty bags", "of rice"]


def test_long_word_wraps_without_losing_characters():
    assert wrap_text("0123456789", len, 4) == ["0123", "4567", "89"]
