"""The card lookup route."""

from kaadi.api.application import create_blueprint
from kaadi.auth.access import allow_any_role, get_current_user
from kaadi.cards.redemption import look_up_card_value
from kaadi.cards.schemas import CardLookupRequest, CardLookupResponse

cards_blueprint = create_blueprint("cards")


@cards_blueprint.post("/cards/lookup", responses={200: CardLookupResponse})
@allow_any_role
def look_up_card(body: CardLookupRequest) -> CardLookupResponse:
    """Get the value of a sold card without redeeming it."""
    return CardLookupResponse(value_kobo=look_up_card_value(get_current_user().id, body.card_pin))
