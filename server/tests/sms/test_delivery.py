"""Sign-in codes through the real adapter, to a stand-in or to Kannel on loopback."""

from datetime import UTC, datetime, timedelta
from socket import SHUT_RDWR
from threading import Event
from uuid import uuid4

import pytest
from sqlalchemy import select
from werkzeug import Request, Response

from dev.processes import serve_in_thread, wait_until
from kaadi.db.models.sms import SmsAttempt
from kaadi.gateways import kannel
from kaadi.gateways.kannel import KannelSettings, KannelSmsSender
from kaadi.sms.delivery import check_sms_delivery
from tests.helpers.kannel import KANNEL_PASSWORD, KANNEL_USERNAME, run_kannel
from tests.helpers.smpp_server import run_rejecting_smpp_server
from tests.helpers.state import fetch_rows, list_alert_causes

PHONE = "+2348030000001"
ORIGIN = "https://api.kaadi.test"


class KannelStandIn:
    """Records the parameters of each request, then behaves as `mode` says."""

    def __init__(self):
        self.mode = "accept"
        self.requests = []
        self.test_ended = Event()

    @Request.application
    def __call__(self, request):
        self.requests.append(request.args)
        if self.mode == "hang":
            self.test_ended.wait()
        elif self.mode == "disconnect":
            request.environ["werkzeug.socket"].shutdown(SHUT_RDWR)
        return Response(status=403 if self.mode == "refuse" else 202)


@pytest.fixture
def connect_gateway(override_gateways):
    def replace_sms_sender(kannel_url, report_origin):
        settings = KannelSettings(
            kannel_url=kannel_url,
            kannel_username=KANNEL_USERNAME,
            kannel_password=KANNEL_PASSWORD,
            kannel_report_origin=report_origin,
        )
        override_gateways(sms_sender=KannelSmsSender(settings))

    return replace_sms_sender


@pytest.fixture
def stand_in(connect_gateway, time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 9, 0, tzinfo=UTC), tick=False)
    stand_in = KannelStandIn()
    with serve_in_thread(stand_in) as url:
        connect_gateway(url, ORIGIN)
        yield stand_in
        stand_in.test_ended.set()


def request_codes(client, count):
    for index in range(count):
        client.post("/auth/otp", json={"phone": f"+23480300000{index:02}"})


def send_reports(client, sms_requests, status):
    for parameters in sms_requests:
        client.get(parameters["dlr-url"].removeprefix(ORIGIN).replace("%d", str(status)))


def list_statuses():
    return [attempt.status for attempt in fetch_rows(select(SmsAttempt))]


def test_code_is_sent_with_its_lifetime_and_a_request_for_reports(client, stand_in):
    request_codes(client, 1)

    [parameters] = stand_in.requests
    assert (parameters["validity"], parameters["dlr-mask"]) == ("5", "27")


@pytest.mark.parametrize("mode", ["hang", "disconnect"])
def test_code_works_although_the_gateway_did_not_answer(client, stand_in, monkeypatch, mode):
    monkeypatch.setattr(kannel, "TIMEOUT_SECONDS", (3, 0.2))
    stand_in.mode = mode
    client.post("/auth/otp", json={"phone": PHONE})
    [parameters] = wait_until(lambda: stand_in.requests, "the SMS request")

    response = client.post("/auth/verify", json={"phone": PHONE, "otpCode": parameters["text"][:6]})

    assert response.status_code == 200


def test_unanswered_sends_count_toward_the_limit_of_the_number(client, stand_in):
    stand_in.mode = "disconnect"

    for _ in range(10):
        client.post("/auth/otp", json={"phone": PHONE})

    assert len(stand_in.requests) == 5


@pytest.mark.parametrize(
    ("sent_count", "rejected_count", "expected_causes"),
    [(4, 4, []), (20, 5, []), (20, 6, ["sms_failing:2027-01-08T10"])],
)
def test_rejections_alert_from_five_and_thirty_percent(
    client, stand_in, sent_count, rejected_count, expected_causes
):
    request_codes(client, sent_count)
    send_reports(client, stand_in.requests[:rejected_count], status=16)

    check_sms_delivery.run()

    assert list_alert_causes() == expected_causes


def test_refusals_by_the_gateway_alert(client, stand_in):
    stand_in.mode = "refuse"
    request_codes(client, 5)

    check_sms_delivery.run()

    assert list_alert_causes() == ["sms_failing:2027-01-08T10"]


@pytest.mark.parametrize(
    ("reported_count", "expected_causes"), [(5, []), (0, ["sms_reports_missing:2027-01-08"])]
)
def test_missing_reports_alert_after_two_minutes(
    client, stand_in, time_machine, reported_count, expected_causes
):
    request_codes(client, 5)
    send_reports(client, stand_in.requests[:reported_count], status=8)
    time_machine.shift(timedelta(minutes=2))

    check_sms_delivery.run()

    assert list_alert_causes() == expected_causes


def test_attempts_are_deleted_after_fifteen_minutes(client, stand_in, time_machine):
    request_codes(client, 1)
    time_machine.shift(timedelta(minutes=15))

    check_sms_delivery.run()

    assert list_statuses() == []


def test_late_acceptance_report_does_not_replace_a_failure(client, stand_in):
    request_codes(client, 1)

    send_reports(client, stand_in.requests, status=2)
    send_reports(client, stand_in.requests, status=8)

    assert list_statuses() == ["failed"]


def test_report_with_an_unknown_id_changes_nothing(client, stand_in):
    request_codes(client, 1)

    client.get("/webhooks/kannel", query_string={"id": uuid4(), "status": 16})

    assert list_statuses() == ["unreported"]


@pytest.mark.kannel
def test_kannel_reports_an_accepted_message(app, client, connect_gateway, tmp_path):
    with run_kannel(tmp_path) as gateway, serve_in_thread(app) as origin:
        connect_gateway(gateway.sendsms_url, origin)

        request_codes(client, 1)
        wait_until(lambda: list_statuses() != ["unreported"], "a delivery report")

    assert list_statuses() == ["accepted"]


@pytest.mark.kannel
def test_network_that_rejects_every_message_alerts(app, client, connect_gateway, tmp_path):
    with (
        run_rejecting_smpp_server() as smpp_port,
        run_kannel(tmp_path, smpp_port=smpp_port) as gateway,
        serve_in_thread(app) as origin,
    ):
        connect_gateway(gateway.sendsms_url, origin)
        request_codes(client, 5)
        wait_until(lambda: "unreported" not in list_statuses(), "five delivery reports")

    check_sms_delivery.run()

    assert [cause.partition(":")[0] for cause in list_alert_causes()] == ["sms_failing"]
