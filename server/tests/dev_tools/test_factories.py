from dev.factories import create_customer


def test_random_phone_skips_a_number_in_use(monkeypatch):
    random_digits = iter(["1111111", "1111111", "2222222"])
    monkeypatch.setattr("dev.factories.generate_digits", lambda length: next(random_digits))

    phones = [create_customer().phone, create_customer().phone]

    assert phones == ["+2348131111111", "+2348132222222"]
