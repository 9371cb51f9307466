"""The route that returns a statement."""

import pickle
import subprocess
import sys
from pathlib import Path
from threading import BoundedSemaphore
from typing import Literal

from flask import Response, current_app

from kaadi.api.application import create_blueprint, describe_file_response
from kaadi.api.rate_limits import limiter
from kaadi.auth.access import allow_any_role, get_current_user, get_user_rate_limit_key
from kaadi.auth.request_queue import queue_expensive_request
from kaadi.statements.csv_file import write_statement_csv
from kaadi.statements.document import Statement
from kaadi.statements.reading import read_statement
from kaadi.transactions.schemas import DateRangeQuery

statements_blueprint = create_blueprint("statements")

PDF_TIMEOUT_SECONDS = 60

_CONTENT_TYPES = {"csv": "text/csv", "pdf": "application/pdf"}
# Bounds the memory of one worker's PDF processes.
_pdf_process_semaphore = BoundedSemaphore(2)


class StatementQuery(DateRangeQuery):
    format: Literal["csv", "pdf"]


@statements_blueprint.get(
    "/statement", responses={200: describe_file_response(*_CONTENT_TYPES.values())}
)
@allow_any_role
@queue_expensive_request()
@limiter.limit("10/minute", key_func=get_user_rate_limit_key)
def get_statement(query: StatementQuery) -> Response:
    """Get the caller's statement for at most 366 inclusive days in Africa/Lagos and 10,000 rows."""
    statement = read_statement(get_current_user().id, query.start_date, query.end_date)
    write_file = _run_pdf_process if query.format == "pdf" else write_statement_csv
    file_name = f"Kaadi-statement-{query.start_date}-to-{query.end_date}.{query.format}"
    return Response(
        write_file(statement),
        mimetype=_CONTENT_TYPES[query.format],
        headers={
            "Cache-Control": "no-store",
            "Content-Disposition": f"attachment; filename={file_name}",
        },
    )


def _run_pdf_process(statement: Statement) -> bytes:
    """Draw in a child process: 10,000 rows take seconds of CPU time, which would stall a worker."""
    with _pdf_process_semaphore:
        return subprocess.check_output(
            [sys.executable, "-m", "kaadi.statements.pdf_file"],
            input=pickle.dumps(statement),
            cwd=Path(current_app.root_path).parent,
            timeout=PDF_TIMEOUT_SECONDS,
        )
