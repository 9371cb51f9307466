import unicodedata

import pytest

from dev.factories import create_card, create_customer
from tests.helpers.requests import generate_reference, post_deposit, post_redemption
from tests.helpers.state import set_user_columns


@pytest.fixture
def new_user():
    user = create_customer()
    set_user_columns(user, full_name=None, pin_hash=None)
    return user


def put_profile(client, user, **overrides):
    body = {"reference": generate_reference(), "fullName": "Amaka Obi", "transactionPin": "4826"}
    return client.put("/me/profile", json=body | overrides, headers=user.headers)


@pytest.mark.parametrize(
    ("full_name", "expected_name"),
    [
        ("  Amaka   Obi\n", "Amaka Obi"),
        ("\u202aAmaka \u200b Obi\u202c", "Amaka Obi"),
        ("Sa'adatu Ɗanjuma", "Sa'adatu Ɗanjuma"),
        (unicodedata.normalize("NFD", "Ọláolúwa Adébáyọ̀"), "Ọláolúwa Adébáyọ̀"),
    ],
)
def test_name_is_stored_normalized(client, new_user, full_name, expected_name):
    assert put_profile(client, new_user, fullName=full_name).json["fullName"] == expected_name


@pytest.mark.parametrize(
    "full_name",
    ["", " ", "12345", "A\x00B", "a" * 81, "\u3164\u3164", "\u200b\u115f \uffa0", "A\u200d"],
)
def test_invalid_name_is_refused(client, new_user, full_name):
    assert list(put_profile(client, new_user, fullName=full_name).json["fields"]) == ["fullName"]


def test_new_pin_authorizes_payments(client, new_user):
    put_profile(client, new_user, transactionPin="4826")

    response = post_redemption(client, new_user, create_card().card_pin, transactionPin="4826")

    assert response.json["status"] == "successful"


def test_profile_cannot_replace_existing_pin(client):
    assert put_profile(client, create_customer()).json["code"] == "PROFILE_ALREADY_SET"


def test_replayed_profile_request_succeeds(client, new_user):
    reference = generate_reference()
    put_profile(client, new_user, reference=reference)

    assert put_profile(client, new_user, reference=reference).json["isProfileComplete"] is True


def test_user_without_profile_cannot_pay(client, new_user):
    response = post_deposit(client, new_user, create_card().card_pin)

    assert response.json["code"] == "PROFILE_INCOMPLETE"


@pytest.mark.parametrize(
    "full_name",
    [
        "Kaadi Support",
        "KAADI",
        "KaadiSupport",
        "Kàádì Team",
        "K.a.a.d.i",
        "Kaa\u200bdi Help",
        "Kааdi",
        "Customer Care",
    ],
)
def test_name_of_staff_is_refused(client, new_user, full_name):
    assert put_profile(client, new_user, fullName=full_name).json["code"] == "NAME_NOT_ALLOWED"


@pytest.mark.parametrize("full_name", ["Kaadiri Bello", "Emeka Adibe", "Chika Adi"])
def test_real_name_that_contains_the_product_name_is_accepted(client, new_user, full_name):
    assert put_profile(client, new_user, fullName=full_name).status_code == 200


def test_trivial_first_pin_is_refused(client, new_user):
    assert put_profile(client, new_user, transactionPin="1111").json["code"] == "PIN_TOO_SIMPLE"
