"""`python -m fault_run.network PORT TARGET_PORT` is a proxy that drops connections on SIGUSR1."""

import signal
import sys

from dev.processes import LOOPBACK_ADDRESS
from dev.tcp_proxy import TcpProxy

# The longest keepalive timeout of any service, that of the Redis client.
KEEPALIVE_TIMEOUT_SECONDS = 45


def run_proxy(port: int, target_port: int) -> None:
    signal_numbers = {signal.SIGUSR1, signal.SIGALRM}
    signal.pthread_sigmask(signal.SIG_BLOCK, signal_numbers)
    with TcpProxy(LOOPBACK_ADDRESS, target_port, port).run() as proxy:
        while True:
            if signal.sigwait(signal_numbers) == signal.SIGUSR1:
                proxy.drop_connections()
                signal.alarm(KEEPALIVE_TIMEOUT_SECONDS)
            else:
                proxy.close_dropped_connections()


if __name__ == "__main__":
    run_proxy(*map(int, sys.argv[1:]))
