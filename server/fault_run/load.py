"""Runs the clients, the agents, the provider's webhooks and the faults at the same time."""

import time
from concurrent.futures import Future, ThreadPoolExecutor, as_completed
from random import Random
from threading import Event

from dev.processes import POLL_INTERVAL_SECONDS
from fault_run.card_network import AGENT_COUNT, AgentRecord, CardNetwork
from fault_run.client import Outcome, PaymentClient, Strategy
from fault_run.deployment import Deployment
from fault_run.faults import Fault, generate_faults
from fault_run.provider.server import Provider
from fault_run.provider.webhooks import send_reversal_webhooks
from fault_run.report import print_progress
from fault_run.workload import Payment, Workload
from kaadi.db.models.transactions import TransactionStatus, TransactionType

CLIENT_COUNT = 48
STRATEGY_WEIGHTS = {Strategy.LOOK_UP: 45, Strategy.RESEND: 45, Strategy.SEND_TWICE_AT_ONCE: 10}


class Load:
    def __init__(
        self, deployment: Deployment, workload: Workload, network: CardNetwork, random: Random
    ) -> None:
        self.outcomes: list[Outcome] = []
        self.faults: list[Fault] = []
        self._deployment = deployment
        self._workload = workload
        self._payments = iter(workload.payments)
        self._network = network
        self._random = random
        self._accepted_outcomes: list[Outcome] = []
        self._abort_event = Event()

    def run(self, provider: Provider, target_count: int, payments_per_fault: int) -> None:
        """Return when `target_count` payments are accepted, or the workload has no more."""
        api_url = self._deployment.api_url
        with ThreadPoolExecutor(CLIENT_COUNT + AGENT_COUNT + 1) as executor:
            try:
                executor.submit(send_reversal_webhooks, provider.orders, api_url, self._abort_event)
                clients = [
                    executor.submit(self._run_client, target_count) for _ in range(CLIENT_COUNT)
                ]
                agents = [
                    executor.submit(self._run_agent, record, clients)
                    for record in self._network.records
                ]
                self._inject_faults(clients, payments_per_fault)
                for client in as_completed(clients + agents):
                    client.result()
            finally:
                self._abort_event.set()

    def inject_fault(self, fault: Fault) -> None:
        self._deployment.check_running()
        print_progress(f"{len(self._accepted_outcomes):,} accepted: {fault.description}")
        fault.inject(self._deployment, self._random)
        self.faults.append(fault)

    def _run_client(self, target_count: int) -> None:
        for payment in self._payments:
            outcome = self._send_payment(payment)
            outcomes = [outcome, *self._resend_deposit(outcome)]
            self.outcomes.extend(outcomes)
            self._accepted_outcomes.extend([outcome for outcome in outcomes if outcome.receipts])
            if len(self._accepted_outcomes) >= target_count or self._abort_event.is_set():
                return

    def _resend_deposit(self, outcome: Outcome) -> list[Outcome]:
        """Race two free resends of a deposit that has failed, or is pending and may yet fail."""
        if outcome.payment.type is not TransactionType.CARD_DEPOSIT or not outcome.receipts:
            return []
        receipt = outcome.receipts[-1]
        if receipt.status is TransactionStatus.SUCCESSFUL:
            return []
        resends = [
            self._workload.generate_free_resend(outcome.payment, receipt.id) for _ in range(2)
        ]
        with ThreadPoolExecutor(len(resends)) as executor:
            return list(executor.map(self._send_payment, resends))

    def _run_agent(self, record: AgentRecord, clients: list[Future[None]]) -> None:
        while record.cards and not any(client.done() for client in clients):
            self._network.trade_card(record, self._send_payment, self._abort_event)

    def _send_payment(self, payment: Payment) -> Outcome:
        [strategy] = self._random.choices(list(STRATEGY_WEIGHTS), list(STRATEGY_WEIGHTS.values()))
        client = PaymentClient(self._deployment.api_url, payment, self._abort_event)
        return client.make_payment(strategy)

    def _inject_faults(self, clients: list[Future[None]], payments_per_fault: int) -> None:
        faults = generate_faults(self._random)
        while not any(client.done() for client in clients):
            if len(self._accepted_outcomes) // payments_per_fault > len(self.faults):
                self.inject_fault(next(faults))
            time.sleep(POLL_INTERVAL_SECONDS)
