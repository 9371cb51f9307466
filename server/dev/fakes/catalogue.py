"""The sample plans, billers and account holders of the fake payment provider."""

import hashlib

from kaadi.gateways.payment_provider import BillCategory, Biller, MeterType, Network, Plan

# Each data bundle is (size, validity in days, price in naira).
DATA_BUNDLES = {
    Network.MTN: [
        ("110MB", 1, 100),
        ("1GB", 1, 500),
        ("2.5GB", 2, 900),
        ("1.5GB", 7, 1_000),
        ("6GB", 7, 2_500),
        ("2GB", 30, 1_500),
        ("7GB", 30, 3_500),
        ("20GB", 30, 7_500),
        ("90GB", 60, 25_000),
    ],
    Network.AIRTEL: [
        ("200MB", 2, 200),
        ("1GB", 1, 500),
        ("3.5GB", 7, 1_500),
        ("3GB", 30, 2_000),
        ("10GB", 30, 4_000),
        ("25GB", 30, 8_000),
    ],
    Network.GLO: [
        ("125MB", 1, 100),
        ("2GB", 1, 500),
        ("1.5GB", 7, 500),
        ("2.6GB", 30, 1_000),
        ("10GB", 30, 3_000),
        ("28GB", 30, 8_000),
    ],
    Network.NINE_MOBILE: [
        ("100MB", 1, 100),
        ("650MB", 7, 500),
        ("2GB", 30, 1_000),
        ("4.5GB", 30, 2_000),
        ("11GB", 30, 5_000),
    ],
}

BILLERS = [
    Biller("dstv", "DStv", BillCategory.TV),
    Biller("gotv", "GOtv", BillCategory.TV),
    Biller("startimes", "StarTimes", BillCategory.TV),
    Biller("aedc", "Abuja Electricity", BillCategory.ELECTRICITY),
    Biller("ekedc", "Eko Electricity", BillCategory.ELECTRICITY),
    Biller("eedc", "Enugu Electricity", BillCategory.ELECTRICITY),
    Biller("ibedc", "Ibadan Electricity", BillCategory.ELECTRICITY),
    Biller("ikedc", "Ikeja Electric", BillCategory.ELECTRICITY),
    Biller("kedco", "Kano Electricity", BillCategory.ELECTRICITY),
    Biller("phed", "Port Harcourt Electricity", BillCategory.ELECTRICITY),
    Biller("smile", "Smile", BillCategory.INTERNET),
    Biller("spectranet", "Spectranet", BillCategory.INTERNET),
]

# Each monthly subscription is (name, price in naira).
SUBSCRIPTIONS = {
    "dstv": [("Padi", 4_400), ("Yanga", 6_000), ("Confam", 11_000), ("Compact", 19_000)],
    "gotv": [("Smallie", 1_900), ("Jinja", 3_900), ("Jolli", 5_800), ("Max", 8_500)],
    "startimes": [("Nova", 2_100), ("Basic", 4_000), ("Classic", 6_000)],
    "smile": [("5GB", 3_750), ("15GB", 9_000), ("Unlimited", 27_500)],
    "spectranet": [("12GB", 7_000), ("40GB", 15_000), ("Unlimited", 30_000)],
}

FIRST_NAMES = ["ADAEZE", "BABATUNDE", "CHINEDU", "FATIMA", "FUNMILAYO", "IBRAHIM", "NGOZI", "SEGUN"]
SURNAMES = ["ABUBAKAR", "ADEYEMI", "BELLO", "EZE", "NWOSU", "OGUNLEYE", "OKAFOR", "YUSUF", "ETIM"]


def list_data_plans(network: Network) -> list[Plan]:
    return [
        Plan(f"{network}-{size.lower()}-{days}d", size, naira * 100, validity_days=days)
        for size, days, naira in DATA_BUNDLES[network]
    ]


def list_biller_plans(biller: Biller) -> list[Plan]:
    if biller.category is BillCategory.ELECTRICITY:
        return [
            Plan(
                f"{biller.code}-{meter_type}",
                meter_type.title(),
                minimum_kobo=50_000,
                maximum_kobo=50_000_000,
                meter_type=meter_type,
            )
            for meter_type in MeterType
        ]
    return [
        Plan(
            f"{biller.code}-{name.lower()}", f"{biller.name} {name}", naira * 100, validity_days=30
        )
        for name, naira in SUBSCRIPTIONS[biller.code]
    ]


def derive_digits(seed: str, length: int) -> str:
    """Return `length` digits that depend only on `seed`."""
    return str(int.from_bytes(hashlib.sha256(seed.encode()).digest()))[-length:]


def derive_holder_name(account_number: str) -> str:
    surname_index, first_name_index = divmod(
        int(derive_digits(account_number, 6)), len(FIRST_NAMES)
    )
    return f"{FIRST_NAMES[first_name_index]} {SURNAMES[surname_index % len(SURNAMES)]}"
