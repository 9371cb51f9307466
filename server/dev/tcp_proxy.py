"""A proxy on a loopback port that can drop its connections without closing them."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from threading import Thread

from dev.processes import LOOPBACK_ADDRESS

CHUNK_BYTES = 64 * 1024


class TcpProxy:
    def __init__(self, target_host: str, target_port: int, port: int = 0) -> None:
        self.port = port
        self._target_address = (target_host, target_port)
        self._loop = asyncio.new_event_loop()
        self._open_writers: set[asyncio.StreamWriter] = set()
        self._dropped_writers: set[asyncio.StreamWriter] = set()

    @contextmanager
    def run(self) -> Iterator["TcpProxy"]:
        # The runner cancels the tasks of the remaining connections on exit.
        with asyncio.Runner(loop_factory=lambda: self._loop) as runner:
            server = runner.run(
                asyncio.start_server(self._serve_client, LOOPBACK_ADDRESS, self.port)
            )
            self.port = server.sockets[0].getsockname()[1]
            thread = Thread(target=self._loop.run_forever)
            thread.start()
            try:
                yield self
            finally:
                self._loop.call_soon_threadsafe(self._loop.stop)
                thread.join()
                server.close()

    def drop_connections(self) -> None:
        """Discard all further data of the open connections. New connections still work."""
        self._dropped_writers = self._dropped_writers | self._open_writers

    def close_dropped_connections(self) -> None:
        """Stand in for a keepalive timeout, which cannot occur while this host acknowledges."""
        for writer in self._dropped_writers:
            self._loop.call_soon_threadsafe(writer.close)

    async def _serve_client(
        self, client_reader: asyncio.StreamReader, client_writer: asyncio.StreamWriter
    ) -> None:
        try:
            server_reader, server_writer = await asyncio.open_connection(*self._target_address)
            await asyncio.gather(
                self._forward_data(client_reader, server_writer),
                self._forward_data(server_reader, client_writer),
            )
        except (OSError, asyncio.CancelledError):
            client_writer.close()

    async def _forward_data(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        self._open_writers.add(writer)
        with suppress(OSError):
            while data := await reader.read(CHUNK_BYTES):
                if writer not in self._dropped_writers:
                    writer.write(data)
                    await writer.drain()
        self._open_writers.remove(writer)
        if writer not in self._dropped_writers:
            writer.close()
