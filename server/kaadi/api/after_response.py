"""Defers work until the current request's response has been sent."""

from collections.abc import Callable

from flask import Response, after_this_request, copy_current_request_context


def run_after_response(callback: Callable[[], None]) -> None:
    def register_callback(response: Response) -> Response:
        response.call_on_close(copy_current_request_context(callback))
        return response

    after_this_request(register_callback)
