import json
import subprocess
import sys
from unittest.mock import Mock
from uuid import uuid4

import pytest
import socketio
from redis import Redis

from dev.processes import wait_until
from dev.settings import SERVER_DIRECTORY, DevEnvironment
from kaadi.realtime import redis_manager
from kaadi.realtime.redis_manager import BatchingRedisManager

REDIS_URL = DevEnvironment().redis_url
EMIT_AND_EXIT_SCRIPT = """
import sys, socketio
from kaadi.realtime.redis_manager import BatchingRedisManager
manager = BatchingRedisManager(*sys.argv[1:], redis_options={})
socketio.Server(client_manager=manager).emit("support.message", {}, to="room")
"""


@pytest.fixture
def channel():
    return f"kaadi_test_{uuid4().hex}:events"


@pytest.fixture
def redis():
    with Redis.from_url(REDIS_URL) as client:
        yield client


@pytest.fixture
def subscription(redis, channel):
    with redis.pubsub() as pubsub:
        pubsub.subscribe(channel)
        wait_until(pubsub.get_message, "the subscription")
        yield pubsub


def create_server(channel):
    manager = BatchingRedisManager(REDIS_URL, channel, redis_options={})
    return socketio.Server(client_manager=manager, async_mode="threading")


def read_batch_event_names(subscription):
    batch = wait_until(subscription.get_message, "a batch")
    return [message["event"] for message in json.loads(batch["data"])]


def test_events_of_one_window_are_published_once(channel, subscription, monkeypatch):
    timer_class = Mock()
    monkeypatch.setattr(redis_manager, "Timer", timer_class)
    server = create_server(channel)
    server.emit("transaction.updated", {}, to="sender")
    server.emit("wallet.updated", {}, to="recipient")

    [((_, publish_batch), _)] = timer_class.call_args_list
    publish_batch()

    assert read_batch_event_names(subscription) == ["transaction.updated", "wallet.updated"]


def test_event_after_a_window_starts_a_new_batch(channel, subscription):
    server = create_server(channel)
    server.emit("transaction.updated", {}, to="room")
    read_batch_event_names(subscription)

    server.emit("wallet.updated", {}, to="room")

    assert read_batch_event_names(subscription) == ["wallet.updated"]


def test_exiting_process_publishes_its_last_batch(channel, subscription):
    command = [sys.executable, "-c", EMIT_AND_EXIT_SCRIPT, REDIS_URL, channel]

    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)

    assert read_batch_event_names(subscription) == ["support.message"]


def test_socket_on_another_server_receives_the_events_of_its_room_only(redis, channel):
    receiver, sender = create_server(channel), create_server(channel)
    packets = []
    receiver.eio.send_packet = lambda socket_id, packet: packets.append(packet.data)
    receiver.enter_room(receiver.manager.connect("socket", "/"), "own room")
    receiver.manager.initialize()
    wait_until(lambda: redis.pubsub_channels(channel), "the receiver to subscribe")

    sender.emit("wallet.updated", {"balanceKobo": 1}, to="other room")
    sender.emit("wallet.updated", {"balanceKobo": 2}, to="own room")

    assert wait_until(lambda: packets, "a packet") == ['2["wallet.updated",{"balanceKobo":2}]']
