from kaadi.brand import remove_missing_glyphs, wrap_text


def test_font_has_the_naira_sign_and_nigerian_letters():
    text = "₦ẸẹỌọṢṣỊịỤụṄṅƁɓƊɗƘƙƳƴ\u0300\u0301"

    assert remove_missing_glyphs(text) == text


def test_long_text_wraps_between_words():
    assert wrap_text("forty bags of rice", len, 12) == ["forty bags", "of rice"]


def test_long_word_wraps_without_losing_characters():
    assert wrap_text("0123456789", len, 4) == ["0123", "4567", "89"]
