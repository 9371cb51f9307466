"""What the operator must do about each fault of the Monnify account."""

from kaadi.gateways.payment_provider import ProviderAlert, ProviderCondition, create_daily_alert

MESSAGES_BY_CONDITION = {
    ProviderCondition.LOW_BALANCE: (
        "The balance of the Monnify merchant wallet is low. Fund it: a payment that exceeds "
        "the balance fails and is refunded."
    ),
    ProviderCondition.ACCESS_DENIED: (
        "Monnify denies access (HTTP 401 or 403). Check MONNIFY_API_KEY, MONNIFY_SECRET_KEY and "
        "MONNIFY_BASE_URL, and that disbursements and bills payment are activated."
    ),
    ProviderCondition.FEATURE_DISABLED: (
        "Monnify refused a request with HTTP 422, as it does when a feature is disabled. Run "
        "'provider check', and ask Monnify whether disbursements and bills payment are active."
    ),
    ProviderCondition.WALLET_NUMBER_INVALID: (
        "MONNIFY_WALLET_ACCOUNT_NUMBER does not belong to the merchant, so every payout fails. "
        "Copy the wallet's account number from the Monnify dashboard."
    ),
    ProviderCondition.AIRTIME_PRODUCT_UNKNOWN: (
        "Monnify's catalogue has no single top-up product for a network, so its airtime is "
        "refused. Run 'provider check' to see the products."
    ),
    ProviderCondition.PAYOUT_OTP_ENABLED: (
        "Monnify is holding payouts until an emailed code authorizes each one. Ask Monnify to "
        "disable the payout OTP, and authorize the waiting payouts in its dashboard."
    ),
    ProviderCondition.ADDRESS_NOT_ALLOWED: (
        "Monnify refused a payout because the server's IP address is not on its allowlist (D06). "
        "Register the egress address of every web and worker host with Monnify."
    ),
    ProviderCondition.DUPLICATE_DETECTION_ENABLED: (
        "Monnify refused a second payout of the same amount to the same account (D07), as happens "
        "when a user deposits two equal cards. Ask Monnify to disable duplicate detection."
    ),
    ProviderCondition.REFERENCE_REPLACED: (
        "Monnify stored an airtime, data or bill purchase under a reference of its own. A purchase "
        "that times out cannot be queried, and is reported as not found even if it was delivered."
    ),
}


def create_condition_alert(condition: ProviderCondition) -> ProviderAlert:
    return create_daily_alert(condition, MESSAGES_BY_CONDITION[condition])
