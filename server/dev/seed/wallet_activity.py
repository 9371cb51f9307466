"""Payments of every type and status. Each event is (days ago, hour, action)."""

from functools import partial

from dev.factories import Login
from dev.fakes.payment_provider import FakeMode
from dev.gateways import get_fake_payment_provider
from dev.seed.inventory import Inventory
from dev.seed.payer import Payer, RecipientFields
from dev.seed.timeline import Action, Timeline
from dev.seed.users import SeedUsers
from kaadi.accounts.locking import lock_account
from kaadi.gateways.payment_provider import PaymentKind
from kaadi.runtime import begin_transaction
from kaadi.transactions.posting import post_adjustment

SUPPLIER = {"kind": "bank", "bank_code": "058", "account_number": "0214587631"}
SCHOOL = {"kind": "bank", "bank_code": "057", "account_number": "2088413952"}
TAILOR = {"kind": "bank", "bank_code": "999992", "account_number": "8064471290"}
METER = {"biller_code": "ikedc", "plan_code": "ikedc-prepaid", "customer_ref": "45012345678"}
DECODER = {"biller_code": "gotv", "plan_code": "gotv-jinja", "customer_ref": "7023418865"}
ROUTER = {"biller_code": "smile", "plan_code": "smile-5gb", "customer_ref": "1402558371"}

SeedEvent = tuple[int, float, Action]


def schedule_wallet_activity(timeline: Timeline, inventory: Inventory, users: SeedUsers) -> None:
    for event in _list_customer_events(inventory, users) + _list_other_events(inventory, users):
        timeline.add_event(*event)


def _list_customer_events(inventory: Inventory, users: SeedUsers) -> list[SeedEvent]:
    payer = Payer(users.customer, users.agent, inventory)
    own_phone = {"phone": users.customer.phone, "network": "mtn"}
    relative_phone = {"phone": users.relative.phone, "network": "airtel"}
    friend, relative = _build_recipient(users.friend), _build_recipient(users.relative)
    failed_deposit = partial(payer.deposit_card, 200_000, TAILOR, "Balance for the dress")
    failed_airtime = partial(payer.buy_airtime, 50_000, relative_phone)
    pending_transfer = partial(payer.send_money, 250_000, TAILOR, "School uniform")
    return [
        (27, 9.2, partial(payer.fund_wallet, 500_000)),
        (27, 9.4, partial(payer.buy_airtime, 50_000, own_phone)),
        (26, 13.1, partial(payer.buy_data, 150_000, own_phone, "mtn-2gb-30d")),
        (24, 10.6, partial(payer.deposit_card, 500_000, SUPPLIER, "Tomatoes")),
        (22, 17.3, partial(payer.fund_wallet, 500_000)),
        (22, 18.8, partial(payer.pay_bill, 300_000, METER)),
        (20, 12.2, partial(payer.send_money, 200_000, relative, "Transport")),
        (18, 8.7, partial(payer.fund_wallet, 500_000)),
        (17, 19.1, partial(payer.pay_bill, 390_000, DECODER)),
        (15, 11.4, partial(payer.buy_airtime, 100_000, relative_phone)),
        (14, 9.8, partial(payer.deposit_card, 500_000, SUPPLIER, "Pepper and onions")),
        (12, 14.5, partial(payer.fund_wallet, 500_000)),
        (12, 14.6, partial(payer.fund_wallet, 500_000)),
        (11, 8.9, partial(payer.send_money, 750_000, SCHOOL, "Lesson fees")),
        # Older than MAX_FAILURE_AGE, so that Home opens without failure notices.
        (10, 15.9, partial(_run_in_mode, FakeMode.FAILED, failed_deposit)),
        (9, 11.8, partial(_run_in_mode, FakeMode.FAILED, failed_airtime)),
        (9, 16.2, partial(payer.fund_wallet, 500_000)),
        (8, 18.4, partial(payer.pay_bill, 375_000, ROUTER)),
        (7, 10.3, partial(payer.buy_airtime, 20_000, own_phone)),
        (6, 11.2, partial(_adjust_wallet, users.customer, 20_000, "Refund for missing airtime")),
        (6, 12.7, partial(payer.fund_wallet, 500_000)),
        (4, 9.1, partial(payer.fund_wallet, 500_000)),
        (4, 13.6, partial(payer.send_money, 300_000, friend, "Contribution")),
        (3, 17.2, partial(payer.buy_data, 100_000, own_phone, "mtn-1.5gb-7d")),
        (2, 10.1, partial(payer.fund_wallet, 500_000)),
        (2, 14.4, partial(payer.send_money, 400_000, SUPPLIER, "Palm oil")),
        (1, 9.7, partial(payer.deposit_card, 500_000, SUPPLIER, "Rice")),
        (1, 19.3, partial(payer.pay_bill, 500_000, METER)),
        (0, 9.2, partial(payer.fund_wallet, 500_000)),
        (0, 12.4, partial(_run_in_mode, FakeMode.PENDING, pending_transfer)),
        (0, 16.8, partial(payer.buy_airtime, 50_000, own_phone)),
    ]


def _list_other_events(inventory: Inventory, users: SeedUsers) -> list[SeedEvent]:
    friend, agent, super_agent = (
        Payer(user, users.agent, inventory)
        for user in (users.friend, users.agent, users.super_agent)
    )
    agent_phone = {"phone": users.agent.phone, "network": "mtn"}
    return [
        (19, 10.2, partial(friend.fund_wallet, 500_000)),
        (
            16,
            15.5,
            partial(friend.send_money, 150_000, _build_recipient(users.customer), "Foodstuff"),
        ),
        (
            1,
            13.2,
            partial(friend.send_money, 250_000, _build_recipient(users.customer), "Thank you"),
        ),
        (10, 8.6, partial(agent.fund_wallet, 500_000)),
        (7, 12.9, partial(agent.buy_data, 150_000, agent_phone, "mtn-2gb-30d")),
        (3, 8.4, partial(agent.fund_wallet, 500_000)),
        (
            2,
            18.1,
            partial(agent.send_money, 500_000, _build_recipient(users.super_agent), "Delivery"),
        ),
        (1, 11.5, partial(super_agent.pay_bill, 200_000, METER)),
    ]


def _build_recipient(user: Login) -> RecipientFields:
    return {"kind": "wallet", "phone": user.phone}


def _adjust_wallet(user: Login, change_kobo: int, reason: str) -> None:
    with begin_transaction() as connection:
        post_adjustment(connection, lock_account(connection, user.id), change_kobo, reason)


def _run_in_mode(mode: FakeMode, action: Action) -> None:
    _set_all_modes(mode)
    action()
    _set_all_modes(FakeMode.SUCCESSFUL)


def _set_all_modes(mode: FakeMode) -> None:
    for kind in PaymentKind:
        get_fake_payment_provider().set_mode(kind, mode)
