"""`npm run fault-run` runs this module."""

import logging
import shutil
import signal
from pathlib import Path
from random import Random
from tempfile import mkdtemp

import click

from dev.processes import serve_in_thread, wait_until
from fault_run.card_network import CardNetwork
from fault_run.checks import find_violations
from fault_run.deployment import Deployment, run_deployment
from fault_run.faults import STORAGE_OUTAGE
from fault_run.load import Load
from fault_run.provider.server import Provider
from fault_run.records import Records, read_server_state
from fault_run.recovery import start_recovery, wait_for_recovery
from fault_run.report import print_figures, print_progress, print_violations
from fault_run.workload import Workload

# Bounds the run if most payments are refused.
MAX_ATTEMPTS_PER_ACCEPTED_PAYMENT = 2
# Enough stock for the agents to sell until the last payment.
PAYMENTS_PER_AGENT_CARD = 10


@click.command(context_settings={"show_default": True})
@click.option(
    "--payments",
    "payment_count",
    type=click.IntRange(min=1),
    default=20_000,
    help="The number of payments that the server must accept.",
)
@click.option(
    "--payments-per-fault",
    type=click.IntRange(min=1),
    default=400,
    help="The number of accepted payments between two faults.",
)
@click.option("--seed", default=1, help="Fixes the workload. Timing still differs between runs.")
def run_fault_run(payment_count: int, payments_per_fault: int, seed: int) -> None:
    """Make payments on a temporary deployment while its services fail."""
    log_directory = Path(mkdtemp(prefix="kaadi-fault-run-"))
    print_progress(f"Logs are in {log_directory}, which is deleted if the run passes")
    provider = Provider(Random(seed))
    with (
        serve_in_thread(provider.create_app()) as provider_url,
        run_deployment(provider_url, log_directory) as deployment,
    ):
        records = _collect_records(
            deployment, provider, payment_count, payments_per_fault, Random(seed)
        )

    violations_by_rule = find_violations(records)
    print_violations(violations_by_rule)
    if any(violations_by_rule.values()):
        raise click.ClickException("The records do not agree")
    if len(records.accepted_payments_by_id) < payment_count:
        raise click.ClickException(f"The server accepted fewer than {payment_count:,} payments")
    shutil.rmtree(log_directory)


def _collect_records(
    deployment: Deployment,
    provider: Provider,
    payment_count: int,
    payments_per_fault: int,
    random: Random,
) -> Records:
    workload = Workload(payment_count * MAX_ATTEMPTS_PER_ACCEPTED_PAYMENT, random)
    network = CardNetwork(payment_count // PAYMENTS_PER_AGENT_CARD, random)
    load = Load(deployment, workload, network, random)
    load.run(provider, payment_count, payments_per_fault)
    # The worker and beat are not restarted after this, so they must reconnect by themselves.
    load.inject_fault(STORAGE_OUTAGE)

    def read_records() -> Records:
        deployment.check_running()
        server_state = read_server_state(workload.customers, network, deployment.smtp_server)
        return Records(load.outcomes, provider.orders, provider.requested_ids, server_state)

    provider.has_outages = False
    # Aging a payout that the provider has not recorded yet would make it look lost.
    wait_until(lambda: all(order.is_recorded for order in provider.orders), "the late records")
    start_recovery()
    records = wait_for_recovery(read_records)
    print_figures(records, load.faults, network.count_events())
    return records


# The provider and the SMTP server would otherwise log every request.
logging.disable(logging.WARNING)
# These signals raise KeyboardInterrupt too, so that no service is left running.
for signal_number in (signal.SIGTERM, signal.SIGHUP):
    signal.signal(signal_number, signal.default_int_handler)
run_fault_run(prog_name="npm run fault-run --")
