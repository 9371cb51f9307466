"""An SMPP server on loopback that rejects every message, as one without credit does."""

from contextlib import contextmanager
from socketserver import StreamRequestHandler, ThreadingTCPServer
from struct import Struct
from threading import Thread

from dev.processes import LOOPBACK_ADDRESS

# Length, command ID, status and sequence number.
HEADER = Struct(">IIII")
SUBMIT_SM = 0x04
BIND_TRANSCEIVER = 0x09
RESPONSE_FLAG = 0x8000_0000
STATUS_OK = 0x00
STATUS_SUBMIT_FAILED = 0x45


class RejectingHandler(StreamRequestHandler):
    def handle(self):
        while header := self.rfile.read(HEADER.size):
            length, command_id, _, sequence_number = HEADER.unpack(header)
            self.rfile.read(length - HEADER.size)
            status = STATUS_SUBMIT_FAILED if command_id == SUBMIT_SM else STATUS_OK
            body = b"test\0" if command_id == BIND_TRANSCEIVER else b""
            response_id = command_id | RESPONSE_FLAG
            self.wfile.write(
                HEADER.pack(HEADER.size + len(body), response_id, status, sequence_number) + body
            )


@contextmanager
def run_rejecting_smpp_server():
    """Yield the server's port."""
    with ThreadingTCPServer((LOOPBACK_ADDRESS, 0), RejectingHandler) as server:
        Thread(target=server.serve_forever).start()
        try:
            yield server.server_address[1]
        finally:
            server.shutdown()
