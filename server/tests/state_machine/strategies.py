"""The inputs of the state machine. A repeated value is drawn more often."""

from datetime import timedelta
from operator import add

from hypothesis import strategies as st

from dev.fakes.payment_provider import FakeMode

user_indexes = st.sampled_from([0, 0, 0, 1, 1, 2])
pin_validity = st.sampled_from([True] * 7 + [False])
card_values_kobo = st.sampled_from([100_000, 5_000_000, 20_000_000])

# The minimums, the fee tiers and the maximum.
_boundaries_kobo = st.sampled_from([20_000_000, 20_000_000, 5_000_000, 500_000, 10_000, 5_000])
offsets_kobo = st.sampled_from([0, 0, 1, -1])
amounts_kobo = st.builds(add, _boundaries_kobo, offsets_kobo)
purchases = st.one_of(
    st.tuples(st.just("transfer_bank"), amounts_kobo),
    st.tuples(st.just("airtime"), amounts_kobo),
    st.sampled_from([("data", 150_000), ("bill", 50_000), ("bill", 15_000_000)]),
)

QUERY_OUTCOMES = [mode.value for mode in FakeMode]
# A lost order never reaches the provider, which then returns "not found".
ORDER_OUTCOMES = ["lost", *QUERY_OUTCOMES]
query_outcomes = st.sampled_from(QUERY_OUTCOMES)
order_outcomes = st.sampled_from(ORDER_OUTCOMES)
# Only a failure permits a free resend.
deposit_outcomes = st.just("failed") | order_outcomes
final_outcomes = st.sampled_from(["successful", "failed"])

durations = st.sampled_from([timedelta(minutes=minutes) for minutes in (11, 9, 29, 30, 720)])


def draw_item(data, items):
    return items[data.draw(st.integers(0, len(items) - 1))]
