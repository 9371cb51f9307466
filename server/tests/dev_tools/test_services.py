import pytest

from dev.processes import find_free_ports
from dev.services import check_services
from dev.settings import DevEnvironment


def get_exit_message(**settings):
    with pytest.raises(SystemExit) as exit_info:
        check_services(DevEnvironment(**settings))
    return exit_info.value.code


def test_unreachable_database_gives_one_line_without_the_password():
    [port] = find_free_ports(1)

    message = get_exit_message(database_url=f"postgresql://ada:secret@127.0.0.1:{port}/kaadi")

    assert message.startswith("Cannot connect to PostgreSQL at postgresql://ada:***@127.0.0.1")
    assert len(message.splitlines()) == 1


def test_unreachable_redis_gives_one_line_without_the_password():
    [port] = find_free_ports(1)

    message = get_exit_message(redis_url=f"redis://:secret@127.0.0.1:{port}/0")

    assert message.startswith("Cannot connect to Redis at redis://:***@127.0.0.1")
    assert len(message.splitlines()) == 1


def test_malformed_url_names_its_variable():
    assert get_exit_message(database_url="kaadi_dev").startswith("DATABASE_URL is not a URL.")
