"""Runs deploy/nginx.conf on a loopback port, with a self-signed certificate."""

import subprocess
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit

from dev.processes import LOOPBACK_ADDRESS, find_free_ports, is_listening, run_process, wait_until
from dev.settings import SERVER_DIRECTORY

SITE_CONFIGURATION_PATH = SERVER_DIRECTORY.parent / "deploy" / "nginx.conf"
# Stands in for /etc/nginx/nginx.conf. Its paths are relative to the temporary directory.
MAIN_CONFIGURATION = """
daemon off;
pid nginx.pid;
error_log stderr;
worker_rlimit_nofile 20000;
events { worker_connections 16384; }
http {
    client_body_temp_path body;
    proxy_temp_path proxy;
    fastcgi_temp_path fastcgi;
    scgi_temp_path scgi;
    uwsgi_temp_path uwsgi;
    include kaadi.conf;
}
"""
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem "
    f"-subj /CN=kaadi -addext subjectAltName=IP:{LOOPBACK_ADDRESS}"
)


@dataclass(frozen=True)
class Nginx:
    url: str
    certificate_path: Path
    access_log_path: Path
    error_log_path: Path


@contextmanager
def run_nginx(upstream_urls: Sequence[str], log_path: Path) -> Iterator[Nginx]:
    with TemporaryDirectory(prefix="kaadi-nginx-") as directory_name:
        directory = Path(directory_name)
        # Under root, the workers run as another user and must reach their temporary files.
        directory.chmod(0o711)
        subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, capture_output=True, check=True)
        [port] = find_free_ports(1)
        (directory / "nginx.conf").write_text(MAIN_CONFIGURATION)
        (directory / "kaadi.conf").write_text(_render_site(directory, port, upstream_urls))
        with run_process(["nginx", "-p", directory, "-c", "nginx.conf"], log_path):
            wait_until(lambda: is_listening(port), f"nginx, whose log is {log_path}")
            url = f"https://{LOOPBACK_ADDRESS}:{port}"
            yield Nginx(
                url,
                directory / "fullchain.pem",
                directory / "kaadi.log",
                directory / "kaadi-error.log",
            )


def _render_site(directory: Path, port: int, upstream_urls: Sequence[str]) -> str:
    """Replace only the addresses and paths."""
    servers = " ".join(f"server {urlsplit(url).netloc};" for url in upstream_urls)
    replacements = {
        "server 127.0.0.1:8000;": servers,
        "listen 443 ": f"listen {LOOPBACK_ADDRESS}:{port} ",
        "listen [::]:443 ssl http2;": "",
        "/etc/ssl/kaadi": str(directory),
        "/var/log/nginx": str(directory),
    }
    configuration = SITE_CONFIGURATION_PATH.read_text()
    for original, replacement in replacements.items():
        if original not in configuration:
            raise ValueError(f"{SITE_CONFIGURATION_PATH} does not contain {original!r}")
        configuration = configuration.replace(original, replacement)
    return configuration
