"""Reads receipts and their verification pages."""


def get_receipt_image(client, user, transaction_id):
    return client.get(f"/transactions/{transaction_id}/receipt", headers=user.headers)


def get_verification_url(client, user, transaction_id, **request_options):
    path = f"/transactions/{transaction_id}"
    return client.get(path, headers=user.headers, **request_options).json["verificationUrl"]
