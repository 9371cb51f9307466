"""API calls with valid defaults. Keyword arguments override JSON fields by their API names."""

from uuid import uuid4

BANK_ACCOUNT = {"bankCode": "058", "accountNumber": "0123456789"}
WRONG_PIN = "9999"
UNKNOWN_CARD_PIN = "1111222233334444"


def generate_reference():
    return str(uuid4())


def build_wrong_code(correct_code):
    return "000000" if correct_code != "000000" else "111111"


def post_write(client, user, path, **fields):
    return client.post(
        path, json={"reference": generate_reference(), **fields}, headers=user.headers
    )


def post_with_pin(client, user, path, fields):
    return post_write(client, user, path, **{"transactionPin": user.transaction_pin, **fields})


def post_card_lookup(client, user, card_pin):
    return client.post("/cards/lookup", json={"cardPin": card_pin}, headers=user.headers)


def post_redemption(client, user, card_pin, **overrides):
    return post_with_pin(client, user, "/cards/redeem", {"cardPin": card_pin} | overrides)


def post_deposit(client, user, card_pin, **overrides):
    return post_write(client, user, "/deposits", cardPin=card_pin, **BANK_ACCOUNT | overrides)


def post_bank_transfer(client, user, amount_kobo, **overrides):
    fields = {"amountKobo": amount_kobo, "recipient": {"kind": "bank", **BANK_ACCOUNT}}
    return post_with_pin(client, user, "/transfers", fields | overrides)


def post_wallet_transfer(client, user, recipient_phone, amount_kobo, **overrides):
    fields = {"amountKobo": amount_kobo, "recipient": {"kind": "wallet", "phone": recipient_phone}}
    return post_with_pin(client, user, "/transfers", fields | overrides)


def post_airtime(client, user, amount_kobo, **overrides):
    fields = {"amountKobo": amount_kobo, "phone": "08030000001", "network": "mtn"}
    return post_with_pin(client, user, "/airtime", fields | overrides)


def post_data(client, user, **overrides):
    fields = {
        "phone": "08030000001",
        "network": "mtn",
        "planCode": "mtn-2gb-30d",
        "amountKobo": 150_000,
    }
    return post_with_pin(client, user, "/data", fields | overrides)


def post_bill(client, user, amount_kobo, **overrides):
    fields = {
        "billerCode": "ikedc",
        "planCode": "ikedc-prepaid",
        "customerRef": "45012345678",
        "amountKobo": amount_kobo,
    }
    return post_with_pin(client, user, "/bills", fields | overrides)
