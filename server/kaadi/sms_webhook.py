"""Receives Kannel's delivery reports."""

from uuid import UUID

from flask import Response

from kaadi.api.application import create_blueprint
from kaadi.api.models import ApiModel
from kaadi.auth.access import allow_anonymous
from kaadi.db.models.sms import SmsStatus
from kaadi.gateways.kannel import REPORT_PATH, KannelReportStatus
from kaadi.sms.delivery import store_sms_status

sms_webhook_blueprint = create_blueprint("sms_webhook", requires_token=False)


class DeliveryReportQuery(ApiModel):
    id: UUID
    status: KannelReportStatus


@sms_webhook_blueprint.get(REPORT_PATH, doc_ui=False)
@allow_anonymous
def receive_delivery_report(query: DeliveryReportQuery) -> Response:
    """An unknown ID changes nothing."""
    store_sms_status(query.id, SmsStatus.FAILED if query.status.is_failure else SmsStatus.ACCEPTED)
    return Response()
