"""Batches, allocations, a recall and the sales of the super agent's group."""

from functools import partial
from itertools import cycle
from random import Random
from typing import NamedTuple

from dev.factories import Login
from dev.seed.inventory import Inventory
from dev.seed.timeline import CLOSING_HOUR, HISTORY_DAY_COUNT, OPENING_HOUR, Timeline
from dev.seed.users import SeedUsers
from kaadi.agents.schemas import AllocationRequest, RecallRequest


class SalesPlan(NamedTuple):
    value_kobo: int
    allocated_count: int
    sold_earlier_count: int
    sold_today_count: int


BATCH_SIZES_BY_VALUE_KOBO = {50_000: 500, 100_000: 500, 200_000: 200, 500_000: 200}

# The test agent also sells the cards that are redeemed in wallet_activity.py.
TEST_AGENT_PLANS = [
    SalesPlan(50_000, 50, 42, 4),
    SalesPlan(100_000, 50, 38, 3),
    SalesPlan(200_000, 30, 20, 1),
    SalesPlan(500_000, 50, 8, 1),
]
# The other agents take these in turn. The second ends low on stock; the fourth has no sale today.
OTHER_AGENT_PLANS = [
    [SalesPlan(50_000, 50, 12, 2), SalesPlan(100_000, 40, 10, 3), SalesPlan(500_000, 20, 3, 1)],
    [SalesPlan(50_000, 20, 15, 1), SalesPlan(100_000, 10, 6, 2)],
    [SalesPlan(100_000, 30, 9, 1), SalesPlan(200_000, 20, 5, 2)],
    [SalesPlan(50_000, 30, 8, 0), SalesPlan(100_000, 20, 4, 0)],
    [SalesPlan(50_000, 40, 11, 3), SalesPlan(200_000, 20, 4, 1)],
]


def schedule_agent_activity(timeline: Timeline, inventory: Inventory, users: SeedUsers) -> None:
    for value_kobo, quantity in BATCH_SIZES_BY_VALUE_KOBO.items():
        issue_batch = partial(inventory.issue_cards, value_kobo, quantity)
        timeline.add_event(HISTORY_DAY_COUNT, OPENING_HOUR, issue_batch)

    agent_plans = [
        (users.agent, TEST_AGENT_PLANS),
        *zip(users.other_agents, cycle(OTHER_AGENT_PLANS)),
    ]
    for agent, plans in agent_plans:
        for plan in plans:
            _schedule_plan(timeline, inventory, agent, plan)

    restock = partial(inventory.move_cards, AllocationRequest, users.agent)
    recall = partial(inventory.move_cards, RecallRequest, users.other_agents[0])
    timeline.add_event(9, 9.4, partial(restock, 50_000, 40))
    timeline.add_event(6, 15.2, partial(recall, 50_000, 10))
    timeline.add_event(2, 10.7, partial(restock, 100_000, 20))


def _schedule_plan(timeline: Timeline, inventory: Inventory, agent: Login, plan: SalesPlan) -> None:
    random = Random(f"{agent.phone}:{plan.value_kobo}")
    choose_hour = partial(random.uniform, OPENING_HOUR, CLOSING_HOUR)
    allocate_cards = partial(
        inventory.move_cards, AllocationRequest, agent, plan.value_kobo, plan.allocated_count
    )
    timeline.add_event(HISTORY_DAY_COUNT, choose_hour(), allocate_cards)

    sell_card = partial(inventory.sell_card, agent, plan.value_kobo)
    earlier_days = random.choices(range(1, HISTORY_DAY_COUNT), k=plan.sold_earlier_count)
    for days_ago in earlier_days + [0] * plan.sold_today_count:
        timeline.add_event(days_ago, choose_hour(), sell_card)
