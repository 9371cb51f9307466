"""Passes live updates between processes through Redis."""

from collections.abc import Iterator
from threading import Lock, Timer

from pydantic_core import from_json, to_json
from socketio import Manager, RedisManager

BATCH_WINDOW_SECONDS = 0.025

Message = dict[str, object]


# python-socketio ships no type information.
class LocalManager(Manager):  # type: ignore[misc]
    """Delivers to this process's sockets. RedisManager passes each event on through `super()`."""

    def emit(self, event: str, data: str, namespace: str, room: str, **options: object) -> None:
        """`data` is JSON text."""
        if room in self.rooms.get(namespace, ()):
            super().emit(event, from_json(data), namespace, room, **options)


class BatchingRedisManager(RedisManager, LocalManager):  # type: ignore[misc]
    """Publishes the messages of each BATCH_WINDOW_SECONDS as one, in the background.

    No request waits for Redis, and each of the other workers wakes once per batch.
    """

    def __init__(self, redis_url: str, channel: str, redis_options: dict[str, float]) -> None:
        super().__init__(redis_url, channel, redis_options=redis_options)
        self._batch: list[Message] = []
        self._batch_lock = Lock()

    def emit(self, event: str, data: object, namespace: str, room: str, **options: object) -> None:
        """Pass `data` on as JSON text, which only a process with a socket in `room` decodes."""
        super().emit(event, to_json(data).decode(), namespace, room, **options)

    def _publish(self, data: Message) -> None:
        with self._batch_lock:
            self._batch.append(data)
            is_new_batch = len(self._batch) == 1
        if is_new_batch:
            timer = Timer(BATCH_WINDOW_SECONDS, self._publish_batch)
            # An exiting process, such as an operator command, waits for a non-daemon thread.
            timer.daemon = False
            timer.start()

    def _publish_batch(self) -> None:
        with self._batch_lock:
            batch, self._batch = self._batch, []
        super()._publish(batch)

    def _listen(self) -> Iterator[Message]:
        for batch in super()._listen():
            yield from from_json(batch)
