"""Routes for saved recipients."""

from http import HTTPStatus

from flask import Response

from kaadi.api.application import create_blueprint
from kaadi.api.models import IdPath
from kaadi.auth.access import allow_any_role, get_current_user
from kaadi.beneficiaries import records
from kaadi.beneficiaries.schemas import (
    BeneficiaryPage,
    BeneficiaryQuery,
    BeneficiaryRemovalQuery,
    BeneficiaryRenameRequest,
    BeneficiaryResponse,
)

beneficiaries_blueprint = create_blueprint("beneficiaries")


@beneficiaries_blueprint.get("/beneficiaries", responses={200: BeneficiaryPage})
@allow_any_role
def list_beneficiaries(query: BeneficiaryQuery) -> BeneficiaryPage:
    """List saved recipients, most recently paid first."""
    return records.list_beneficiaries(get_current_user().id, query)


@beneficiaries_blueprint.patch("/beneficiaries/<id>", responses={200: BeneficiaryResponse})
@allow_any_role
def rename_beneficiary(path: IdPath, body: BeneficiaryRenameRequest) -> BeneficiaryResponse:
    """Set the label of a saved recipient."""
    return records.rename_beneficiary(get_current_user().id, path.id, body)


@beneficiaries_blueprint.delete("/beneficiaries/<id>", responses={204: None})
@allow_any_role
def remove_beneficiary(path: IdPath, query: BeneficiaryRemovalQuery) -> Response:
    """Remove a saved recipient."""
    records.remove_beneficiary(get_current_user().id, path.id, query)
    return Response(status=HTTPStatus.NO_CONTENT)
