from kaadi.text_runs import split_text_runs


def test_arabic_words_are_ordered_from_right_to_left():
    assert split_text_runs("To موسى 2 بلو") == [
        ("To ", "Inter", "ltr"),
        (" بلو", "Noto Sans Arabic", "rtl"),
        ("2", "Inter", "ltr"),
        ("موسى ", "Noto Sans Arabic", "rtl"),
    ]
