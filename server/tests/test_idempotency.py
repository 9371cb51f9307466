"""Fingerprints are stored, so a retry after an upgrade must produce the digest of 1.0.0."""

from io import BytesIO
from uuid import UUID

import pytest
from werkzeug.datastructures import FileStorage

from kaadi.accounts.schemas import PinChangeRequest, PinResetRequest, ProfileRequest
from kaadi.agents.schemas import AllocationRequest, RecallRequest, SaleRequest
from kaadi.api.models import WriteRequest
from kaadi.beneficiaries.schemas import BeneficiaryRemovalQuery, BeneficiaryRenameRequest
from kaadi.idempotency import calculate_fingerprint
from kaadi.payments.schemas import (
    AirtimeRequest,
    BillRequest,
    CardRecoveryRequest,
    DataRequest,
    DepositRequest,
    RedeemRequest,
    TransferRequest,
)
from kaadi.support.schemas import PhotoMessageRequest, ReadReceiptRequest, SupportMessageRequest
from kaadi.support.sending import add_photo_digest

USER_ID = UUID("00000000-0000-4000-8000-000000000001")
RESOURCE_ID = UUID("00000000-0000-4000-8000-000000000002")
# The fields of every 1.0.0 request. A model ignores those that it does not declare.
REQUEST_FIELDS = {
    "reference": "00000000-0000-4000-8000-000000000003",
    "accountNumber": "0123456789",
    "agentId": "00000000-0000-4000-8000-000000000004",
    "amountKobo": 50_000,
    "bankCode": "058",
    "billerCode": "ikedc",
    "body": "Where can I buy cards?",
    "cardPin": "1111222233334444",
    "currentPin": "2580",
    "customerRef": "45012345678",
    "denominationKobo": 50_000,
    "expiresAt": "2027-01-01T00:00:00Z",
    "fullName": "Adaeze Okafor",
    "label": "Mum",
    "lastMessageId": "00000000-0000-4000-8000-000000000005",
    "narration": "Rent",
    "network": "mtn",
    "newPin": "4071",
    "partialCardPin": "11112222333344??",
    "phone": "08030000001",
    "planCode": "ikedc-prepaid",
    "quantity": 10,
    "recipient": {"kind": "wallet", "phone": "08030000002"},
    "resetCode": "123456",
    "serial": "100000000008",
    "topic": "other",
    "transactionPin": "2580",
}
EXPECTED_DIGESTS = {
    AirtimeRequest: "560ac106774ee6d298efadb30923fdbffe5e4d47be6e0dbec420c962bf7dc4e0",
    AllocationRequest: "788190d0a4f7b3ff4445bd9cb942eb3f0f8a9e78841d490922c7a643084ed9cb",
    BeneficiaryRemovalQuery: "29d3fe51b54998ea5803a9babbe9aadf4c0a55d41779c8d9a2ed8eda2644904f",
    BeneficiaryRenameRequest: "2809e3e9addeb3d1aa68f663eef621f828968f75350b5f1828b1d38c6233cc19",
    BillRequest: "35bf205c2e81615d622446f2714235297c5fb259f382c921c604aa13e2be1577",
    CardRecoveryRequest: "49b0b5ad3d04d5110d6b5e596405186f70d6dc4f7956798db0f36480c16a7754",
    DataRequest: "01892b9401e565c04ada8fd52d49b0d575d93b789cfb58f04d4db2cda3b28a0b",
    DepositRequest: "5726e9e5f029caa73bbe7fd7de0576fb1d1ad3f6f814b30f299308926266c074",
    PinChangeRequest: "f8742c4f88399d466a9cdb166ad637bf3f93bcdf726d98cb92864693b4145207",
    PinResetRequest: "0e11819b25f71c325add4dbe5145e142fe579f21a5ed7c6c6fa0799ebac5ee6d",
    ProfileRequest: "c198e86210179787696f46eed2a2de080007b324e492f738e9ed9c49414b40a0",
    ReadReceiptRequest: "671c78d5d5cadafd28ca366dc81de27799b886ecba34dc8f088ccae37238fee6",
    RecallRequest: "1882e21bfea1e0f3142620d5c52b12dd62257173293dabcbe91a41c7a8db8afe",
    RedeemRequest: "d41e4ec458d4fcd2400a61f462fa249025b51788fdf7b786d0837eaba91c6dd8",
    SaleRequest: "c54ad7dc365414b149605433d84fb2ec620a8b38b98812278b176c4acf1d2ed5",
    SupportMessageRequest: "324a214ddbe9b37aa2e8a4b1a3ad1e68362e9274ffb6379f6cca80b4f199ee60",
    TransferRequest: "f82c9bae273495c581a173e1eab7d38e295ff7c0fc554dc2f2123a049bd9a545",
}


@pytest.mark.parametrize(("request_model", "expected_digest"), EXPECTED_DIGESTS.items())
def test_fingerprint_equals_that_of_release_1_0_0(request_model, expected_digest):
    request = request_model.model_validate(REQUEST_FIELDS)

    assert calculate_fingerprint(USER_ID, request, RESOURCE_ID).hex() == expected_digest


def test_photo_message_fingerprint_equals_that_of_release_1_0_0():
    message = PhotoMessageRequest.model_validate(REQUEST_FIELDS)

    request = add_photo_digest(message, FileStorage(BytesIO(b"photo")))

    assert (
        calculate_fingerprint(USER_ID, request, None).hex()
        == "5f3c6aa7b6290f27e15c612bd06371fe649dd7e2646994aaf389437bb7b88867"
    )


def test_renaming_a_model_and_adding_an_optional_field_keeps_the_fingerprint():
    class ExtendedRequest(AirtimeRequest):
        promotion_code: str | None = None

    request = ExtendedRequest.model_validate(REQUEST_FIELDS)

    fingerprint = calculate_fingerprint(USER_ID, request, RESOURCE_ID)
    assert fingerprint.hex() == EXPECTED_DIGESTS[AirtimeRequest]


def list_subclasses(model):
    children = [child for child in model.__subclasses__() if child.__module__.startswith("kaadi.")]
    return {*children, *(subclass for child in children for subclass in list_subclasses(child))}


def test_request_models_have_distinct_operations():
    models = [model for model in list_subclasses(WriteRequest) if hasattr(model, "operation")]

    operations = [model.operation for model in models]

    assert sorted(operations) == sorted(set(operations))
