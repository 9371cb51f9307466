"""Routes for one transaction: its details, its image and its public verification page."""

from http import HTTPStatus
from urllib.parse import urljoin

from flask import Response, render_template, request
from pydantic import Field

from kaadi import brand
from kaadi.api.application import create_blueprint, describe_file_response
from kaadi.api.models import IdPath
from kaadi.api.rate_limits import limiter
from kaadi.auth.access import (
    allow_anonymous,
    allow_any_role,
    get_current_user,
    get_user_rate_limit_key,
)
from kaadi.auth.request_queue import queue_expensive_request
from kaadi.receipts.content import CARD_COLORS_BY_STATUS, build_receipt
from kaadi.receipts.image import render_receipt_png
from kaadi.receipts.verification import read_owner_name, read_verification
from kaadi.runtime import get_runtime
from kaadi.transactions import history
from kaadi.transactions.schemas import TransactionResponse

receipts_blueprint = create_blueprint("receipts")
verification_blueprint = create_blueprint("verification", requires_token=False)

_PNG_RESPONSE = describe_file_response("image/png")
_PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}


class TransactionDetailResponse(TransactionResponse):
    verification_url: str = Field(description="The absolute form of `verificationPath`.")
    owner_name: str | None = Field(description="The owner's name at the time of the transaction.")


@receipts_blueprint.get("/transactions/<id>", responses={200: TransactionDetailResponse})
@allow_any_role
def get_transaction(path: IdPath) -> TransactionDetailResponse:
    """Get one of the caller's transactions, or a card sale from a super agent's own batch."""
    transaction = history.read_visible_transaction(get_current_user().id, path.id)
    return TransactionDetailResponse(
        **dict(transaction),
        verification_url=_build_verification_url(transaction),
        owner_name=read_owner_name(path.id),
    )


@receipts_blueprint.get("/transactions/<id>/receipt", responses={200: _PNG_RESPONSE})
@allow_any_role
@queue_expensive_request()
@limiter.limit("20/minute", key_func=get_user_rate_limit_key)
def get_receipt_image(path: IdPath) -> Response:
    """Get a shareable image of one of the caller's own transactions. It omits the balance."""
    transaction = history.read_own_transaction(get_current_user().id, path.id)
    image = render_receipt_png(
        build_receipt(transaction, read_owner_name(path.id)), _build_verification_url(transaction)
    )
    return Response(image, mimetype="image/png", headers={"Cache-Control": "no-store"})


# `route`, unlike `get`, keeps this page for people out of the OpenAPI document.
@verification_blueprint.route("/r/<key>")
@allow_anonymous
@limiter.limit("60/minute")
def get_verification_page(key: str) -> str:
    verification = read_verification(f"/r/{key}")
    return _render_page(
        "verification.html",
        verification=verification,
        card_colors=CARD_COLORS_BY_STATUS[verification.status],
    )


@verification_blueprint.after_request
def finalize_page(response: Response) -> Response:
    """Add _PAGE_HEADERS, and replace the JSON body of any error with a page."""
    if response.status_code >= HTTPStatus.BAD_REQUEST:
        response.set_data(_render_page("error.html", status_code=response.status_code))
        response.mimetype = "text/html"
    response.headers.update(_PAGE_HEADERS)
    return response


def _build_verification_url(transaction: TransactionResponse) -> str:
    """The URL has the request's scheme and host, so it opens wherever the API is reachable."""
    return urljoin(request.host_url, transaction.verification_path)


def _render_page(template_name: str, **context: object) -> str:
    support_phone = get_runtime().settings.support_phone
    return render_template(template_name, brand=brand, support_phone=support_phone, **context)
