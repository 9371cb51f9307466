"""Response and webhook bodies in the shapes that Monnify documents."""

import hmac
import json
from uuid import UUID

JsonObject = dict[str, object]

TRANSACTION_ID = UUID("5b0c9a3e-7d41-4f6a-9c58-2e1d3f4a6b70")
REFERENCE = "5b0c9a3e7d414f6a9c582e1d3f4a6b70"


def build_success(body: object) -> JsonObject:
    return {
        "requestSuccessful": True,
        "responseCode": "0",
        "responseMessage": "success",
        "responseBody": body,
    }


def build_error(code: str, message: str = "An error occurred") -> JsonObject:
    return {"requestSuccessful": False, "responseCode": code, "responseMessage": message}


def build_login(access_token: str) -> JsonObject:
    return build_success({"accessToken": access_token, "expiresIn": 3600})


def build_account(account_name: str) -> JsonObject:
    return build_success(
        {"accountNumber": "0123456785", "accountName": account_name, "bankCode": "058"}
    )


def build_payout(status: str, **fields: object) -> JsonObject:
    return build_success({"amount": 1000, "reference": REFERENCE, "status": status, **fields})


def build_vend(vend_status: str, **fields: object) -> JsonObject:
    vend = {
        "vendReference": REFERENCE,
        "transactionReference": "MFBP2701080930001a2b",
        "vendStatus": vend_status,
        "vendAmount": 1000,
        "payableAmount": 1010.00,
    }
    return build_success({**vend, **fields})


def build_page(items: list[JsonObject], next_page: int | None = None) -> JsonObject:
    return build_success({"content": items, "empty": not items, "nextPage": next_page})


def build_product(code: str, category_code: str, **fields: object) -> JsonObject:
    return {
        "code": code,
        "name": f"Product {code}",
        "category": {"code": category_code, "name": category_code},
        "priceType": "FIXED" if "price" in fields else "OPEN",
        "price": None,
        "minAmount": None,
        "maxAmount": None,
        "metadata": {"volume": "0", "duration": 1, "durationUnit": None},
        **fields,
    }


def build_validation(**vend_instruction: object) -> JsonObject:
    return build_success(
        {
            "customerName": "Musa Bello",
            "minAmount": 500.0,
            "vendInstruction": {"requireValidationRef": False, **vend_instruction},
        }
    )


def build_biller(code: str, category_code: str) -> JsonObject:
    return {"code": code, "name": code.upper(), "categories": [{"code": category_code}]}


def build_event(event_type: str, reference: str, **fields: object) -> bytes:
    event_data = {"reference": reference, **fields}
    return json.dumps({"eventType": event_type, "eventData": event_data}).encode()


def build_signature_header(body: bytes, secret_key: str) -> dict[str, str]:
    return {"monnify-signature": hmac.new(secret_key.encode(), body, "sha512").hexdigest()}
