"""A loopback HTTP server for the part of Monnify's API that a payout uses."""

from contextlib import contextmanager
from threading import Event

from flask import Flask, request

from dev.fakes.monnify_responses import build_account, build_error, build_login, build_success
from dev.processes import WAIT_TIMEOUT_SECONDS, serve_in_thread
from tests.helpers.monnify_account import API_KEY, SECRET_KEY

ACCESS_TOKEN = "monnify-access-token"


class MonnifyServer:
    """Every payout has `payout_status`. A new one gets its response once `can_respond` is set."""

    def __init__(self):
        self.can_respond = Event()
        self.base_url = None
        self.reset()

    def create_app(self):
        app = Flask(__name__)
        app.before_request(self._check_authorization)
        app.post("/api/v1/auth/login")(self._log_in)
        app.get("/api/v2/disbursements/account/validate")(self._look_up_account)
        app.post("/api/v2/disbursements/single")(self._create_payout)
        app.get("/api/v2/disbursements/single/summary")(self._get_payout)
        return app

    def reset(self):
        self.payouts_by_reference = {}
        self.payout_status = "SUCCESS"
        self.can_respond.set()

    def _check_authorization(self):
        credentials = request.authorization
        if request.path.endswith("/login"):
            is_valid = (credentials.username, credentials.password) == (API_KEY, SECRET_KEY)
        else:
            is_valid = credentials.token == ACCESS_TOKEN
        return None if is_valid else (build_error("99", "Unauthorized"), 401)

    def _log_in(self):
        return build_login(ACCESS_TOKEN)

    def _look_up_account(self):
        return build_account("ADAEZE OKAFOR")

    def _create_payout(self):
        reference = request.json["reference"]
        if reference in self.payouts_by_reference:
            return build_error("D05"), 400
        self.payouts_by_reference[reference] = request.json
        self.can_respond.wait(WAIT_TIMEOUT_SECONDS)
        return self._build_payout_response(reference)

    def _get_payout(self):
        reference = request.args["reference"]
        if reference not in self.payouts_by_reference:
            return build_error("D02"), 404
        return self._build_payout_response(reference)

    def _build_payout_response(self, reference):
        return build_success({**self.payouts_by_reference[reference], "status": self.payout_status})


@contextmanager
def run_monnify_server():
    server = MonnifyServer()
    with serve_in_thread(server.create_app()) as server.base_url:
        yield server
