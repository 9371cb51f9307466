"""A real Kannel gateway on loopback, with `fakesmsc` in place of the mobile network."""

import re
import subprocess
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import unquote_plus

from dev.processes import find_free_ports, is_listening, run_process, wait_until

# The locations in Debian's kannel and kannel-extras packages.
BEARERBOX_PATH = "/usr/sbin/bearerbox"
SMSBOX_PATH = "/usr/sbin/smsbox"
FAKESMSC_PATH = "/usr/lib/kannel/test/fakesmsc"

KANNEL_USERNAME = "kaadi"
KANNEL_PASSWORD = "kannel-test-password"

CONFIGURATION_TEMPLATE = """\
group = core
admin-port = {admin_port}
admin-interface = 127.0.0.1
admin-password = {password}
smsbox-port = {smsbox_port}
smsbox-interface = 127.0.0.1

{smsc_group}
group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = {sendsms_port}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = {username}
password = {password}

group = sms-service
keyword = default
text = ignored
max-messages = 0
"""
FAKE_SMSC_TEMPLATE = """\
group = smsc
smsc = fake
port = {port}
our-host = 127.0.0.1
"""
SMPP_SMSC_TEMPLATE = """\
group = smsc
smsc = smpp
host = 127.0.0.1
port = {port}
transceiver-mode = true
smsc-username = kaadi
smsc-password = kaadi
system-type = test
"""

DELIVERY_PATTERN = re.compile(r"Got message \d+: <(\S+) (\S+) (text|ucs-2) (.*)>")


@dataclass(frozen=True)
class DeliveredSms:
    sender_id: str
    phone: str
    text: str


@dataclass(frozen=True)
class Kannel:
    sendsms_url: str
    network_log_path: Path

    def wait_for_sms(self, phone):
        return wait_until(lambda: self._find_latest_sms(phone), f"an SMS to {phone}")

    def _find_latest_sms(self, phone):
        deliveries = DELIVERY_PATTERN.findall(self.network_log_path.read_text())
        for sender_id, recipient, coding, payload in reversed(deliveries):
            if recipient == phone:
                text = payload if coding == "text" else unquote_plus(payload, "utf-16-be")
                return DeliveredSms(sender_id, phone, text)
        return None


@contextmanager
def run_kannel(directory, *, has_network_link=True, smpp_port=None):
    """With `smpp_port`, the network is that SMPP server instead of `fakesmsc`."""
    admin_port, smsbox_port, smsc_port, sendsms_port = find_free_ports(4)
    smsc_group = (
        FAKE_SMSC_TEMPLATE.format(port=smsc_port)
        if smpp_port is None
        else SMPP_SMSC_TEMPLATE.format(port=smpp_port)
    )
    configuration_path = directory / "kannel.conf"
    configuration_path.write_text(
        CONFIGURATION_TEMPLATE.format(
            admin_port=admin_port,
            smsbox_port=smsbox_port,
            smsc_group=smsc_group,
            sendsms_port=sendsms_port,
            username=KANNEL_USERNAME,
            password=KANNEL_PASSWORD,
        )
    )
    with ExitStack() as stack:

        def start_program(path, *arguments):
            log_path = directory / f"{Path(path).name}.log"
            # fakesmsc reads messages from its standard input, which must stay open.
            process = run_process([path, *arguments], log_path, stdin=subprocess.PIPE)
            # A graceful shutdown would wait for queued messages.
            stack.callback(stack.enter_context(process).kill)

        start_program(BEARERBOX_PATH, configuration_path)
        wait_until(lambda: is_listening(smsbox_port), "bearerbox")
        start_program(SMSBOX_PATH, configuration_path)
        smsbox_log_path = directory / "smsbox.log"
        wait_until(lambda: "Connected to bearerbox" in smsbox_log_path.read_text(), "smsbox")
        if has_network_link and smpp_port is None:
            wait_until(lambda: is_listening(smsc_port), "the port of fakesmsc")
            start_program(FAKESMSC_PATH, "-H", "127.0.0.1", "-r", str(smsc_port))
        yield Kannel(f"http://127.0.0.1:{sendsms_port}/cgi-bin/sendsms", directory / "fakesmsc.log")
