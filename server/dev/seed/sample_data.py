"""Creates all sample data, inside a Flask application context."""

from datetime import timedelta

import time_machine
from flask import current_app

from dev.seed.agent_activity import schedule_agent_activity
from dev.seed.inventory import Inventory
from dev.seed.network_activity import schedule_network_activity
from dev.seed.support_thread import schedule_support_thread
from dev.seed.timeline import HISTORY_DAY_COUNT, Timeline
from dev.seed.users import create_seed_users
from dev.seed.wallet_activity import schedule_wallet_activity


def create_sample_data() -> None:
    with time_machine.travel(-timedelta(days=HISTORY_DAY_COUNT + 1)):
        users = create_seed_users()
    inventory = Inventory(users.super_agent)
    timeline = Timeline()
    schedule_agent_activity(timeline, inventory, users)
    schedule_wallet_activity(timeline, inventory, users)
    schedule_network_activity(timeline, inventory, users)
    schedule_support_thread(timeline, users.customer)
    # A payment enters a rate limit, which needs a request. One without an endpoint is exempt.
    with current_app.test_request_context():
        timeline.run_events()
