"""A TCP proxy in front of the test's database."""

from dev.processes import LOOPBACK_ADDRESS
from dev.tcp_proxy import TcpProxy
from kaadi.db.database import parse_database_url


def run_database_proxy(database_url, proxy_port=0):
    url = parse_database_url(database_url)
    return TcpProxy(url.host or LOOPBACK_ADDRESS, url.port or 5432, proxy_port).run()


def build_proxied_url(database_url, proxy_port):
    url = parse_database_url(database_url).set(host=LOOPBACK_ADDRESS, port=proxy_port)
    return url.render_as_string(hide_password=False)
