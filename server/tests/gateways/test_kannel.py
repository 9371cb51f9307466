import traceback
from datetime import timedelta
from uuid import uuid4

import pytest
import requests
import responses
from structlog.testing import capture_logs

from kaadi.gateways.kannel import KannelSettings, KannelSmsSender
from kaadi.gateways.sms_sender import OutgoingSms, SmsNotSentError
from tests.helpers.kannel import KANNEL_PASSWORD, KANNEL_USERNAME, DeliveredSms, run_kannel

MOCK_URL = "http://kannel.test/cgi-bin/sendsms"
OTP_TEXT = "482913 is your Kaadi code."


@pytest.fixture(scope="module")
def kannel(tmp_path_factory):
    with run_kannel(tmp_path_factory.mktemp("kannel")) as gateway:
        yield gateway


def create_sender(url, password=KANNEL_PASSWORD):
    """Delivery reports return to the test's Kannel, so that none reaches another server."""
    settings = KannelSettings(
        kannel_url=url,
        kannel_username=KANNEL_USERNAME,
        kannel_password=password,
        kannel_report_origin=url,
    )
    return KannelSmsSender(settings)


def build_sms(phone, text):
    return OutgoingSms(uuid4(), phone, text, validity=timedelta(minutes=5))


@pytest.mark.kannel
@pytest.mark.parametrize(
    ("phone", "text"),
    [
        pytest.param("+2348030000001", OTP_TEXT, id="ASCII"),
        pytest.param("+2348030000002", "You received ₦1,000 from Ọlá", id="Unicode"),
        pytest.param("+2348030000003", "100% & a+b=c", id="URL syntax"),
    ],
)
def test_text_reaches_the_network_unchanged(kannel, phone, text):
    create_sender(kannel.sendsms_url).send_sms(build_sms(phone, text))

    assert kannel.wait_for_sms(phone) == DeliveredSms("Kaadi", phone, text)


@pytest.mark.kannel
def test_wrong_password_is_reported_as_not_sent(kannel):
    sender = create_sender(kannel.sendsms_url, password="wrong-password")

    with pytest.raises(SmsNotSentError, match="HTTP 403"):
        sender.send_sms(build_sms("+2348030000004", OTP_TEXT))


@pytest.mark.kannel
def test_message_queued_without_a_network_link_is_logged(tmp_path):
    with run_kannel(tmp_path, has_network_link=False) as gateway, capture_logs() as logs:
        create_sender(gateway.sendsms_url).send_sms(build_sms("+2348030000005", OTP_TEXT))

    assert [log["event"] for log in logs] == ["sms_queued_while_network_link_is_down"]


@responses.activate
def test_connection_error_omits_the_password_and_text():
    def raise_connection_error(request):
        raise requests.ConnectionError(f"Max retries exceeded with url: {request.url}")

    responses.add_callback("GET", MOCK_URL, raise_connection_error)

    with pytest.raises(SmsNotSentError) as raised:
        create_sender(MOCK_URL).send_sms(build_sms("+2348030000006", OTP_TEXT))

    formatted_error = "".join(traceback.format_exception(raised.value))
    assert KANNEL_PASSWORD not in formatted_error
    assert "482913" not in formatted_error


@responses.activate
def test_delivery_reports_are_requested_by_default():
    responses.get(MOCK_URL, status=202)
    settings = KannelSettings(
        kannel_url=MOCK_URL, kannel_username="kaadi", kannel_password="secret"
    )
    message = build_sms("+2348030000007", OTP_TEXT)

    KannelSmsSender(settings).send_sms(message)

    assert responses.calls[0].request.params["dlr-url"] == (
        f"http://127.0.0.1:8000/webhooks/kannel?id={message.id}&status=%d"
    )
