from datetime import datetime, timedelta

from dayleaf.billing.verifier import SubscriptionStatus, VerifiedSubscription

RETRY_INTERVAL = timedelta(minutes=5)
PAST_DUE_INTERVAL = timedelta(hours=1)
REGULAR_INTERVAL = timedelta(hours=12)
# Longer than the stores' billing retry period (60 days) and longest pause (3 months).
MAX_LAPSED_AGE = timedelta(days=120)


def calculate_next_verification_time(subscription: VerifiedSubscription) -> datetime:
    now = subscription.verified_at
    if subscription.needs_acknowledgement:
        return now + RETRY_INTERVAL
    is_past_due = subscription.status is SubscriptionStatus.PAST_DUE
    regular_time = now + (PAST_DUE_INTERVAL if is_past_due else REGULAR_INTERVAL)
    if subscription.pro_until is None:
        return regular_time
    if subscription.pro_until <= now:
        # The period has ended, and the store has neither renewed nor expired it yet.
        return now + RETRY_INTERVAL
    return min(regular_time, subscription.pro_until)
