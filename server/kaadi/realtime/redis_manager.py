"""Passes live updates between processes through Redis."""

from collections.abc import Iterator
from threading import Lock, Timer

from pydantic_core import from_json
from socketio import RedisManager

BATCH_WINDOW_SECONDS = 0.025

Message = dict[str, object]


# python-socketio ships no type information.
class BatchingRedisManager(RedisManager):  # type: ignore[misc]
    """Publishes the messages of each BATCH_WINDOW_SECONDS as one, in the background.

    No request waits for Redis, and each of the other workers wakes once per batch.
    """

    def __init__(self, redis_url: str, channel: str, redis_options: dict[str, float]) -> None:
        super().__init__(redis_url, channel, redis_options=redis_options)
        self._batch: list[Message] = []
        self._batch_lock = Lock()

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
            for message in from_json(batch):
                # The base class would encode a packet before finding the room empty here.
                if message["method"] != "emit" or self._has_room(message):
                    yield message

    def _has_room(self, message: Message) -> bool:
        return message["room"] in self.rooms.get(message["namespace"], ())
