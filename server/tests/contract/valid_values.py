"""Values with which each operation succeeds, so that a test reaches the code after validation."""

from dev.factories import add_funds, create_card, create_customer, create_super_agent
from dev.gateways import get_fake_sms_sender
from kaadi.auth.pin_reset import issue_pin_reset_code
from kaadi.clock import get_lagos_today
from kaadi.db.models.cards import CardStatus
from kaadi.db.models.users import Role
from kaadi.runtime import begin_transaction
from tests.contract.operations import list_input_names
from tests.helpers.agents import add_agent, add_cards, create_group, post_allocation, post_sale
from tests.helpers.network import OUTLET, post_invitation, post_remittance
from tests.helpers.requests import (
    BANK_ACCOUNT,
    generate_reference,
    post_bank_transfer,
    post_deposit,
)
from tests.helpers.state import set_user_columns
from tests.helpers.support import encode_image, post_support_message, post_support_photo

CARD_VALUE_KOBO = 50_000
# The price of the data plan, and a valid amount for every other payment.
AMOUNT_KOBO = 150_000


class Caller:
    """A user with money, a payment, a support message, and a group with stock and a sale."""

    def __init__(self, client, role):
        self._client = client
        self._group = group = create_group()
        self._customer = create_customer()
        self.user = {
            Role.CUSTOMER: create_customer(),
            Role.AGENT: group.agent,
            Role.SUPER_AGENT: group.super_agent,
        }[role]
        add_funds(self.user.id, 100_000_000)
        self._transaction = post_bank_transfer(client, self.user, AMOUNT_KOBO).json
        self._message = post_support_message(client, self.user).json
        sold_serial, self._stock_serial, *_ = add_cards(group, 20, CardStatus.ISSUED)
        post_allocation(client, group, 10)
        post_sale(client, group.agent, sold_serial)

    def build_valid_values(self, operation):
        """Return a value for each required parameter and JSON field of `operation`, by name."""
        values = self._build_common_values() | self._build_specific_values(operation.path)
        return {name: values[name] for name in list_input_names(operation) if name in values}

    def _build_common_values(self):
        today = get_lagos_today().isoformat()
        return {
            **BANK_ACCOUNT,
            **OUTLET,
            "amountKobo": AMOUNT_KOBO,
            "billerCode": "ikedc",
            "body": "Hello",
            "cardPin": create_card().card_pin,
            "category": "tv",
            "code": "dstv",
            "currentPin": self.user.transaction_pin,
            "customerRef": "45012345678",
            "denominationKobo": CARD_VALUE_KOBO,
            "endDate": today,
            "format": "csv",
            "id": self._transaction["id"],
            "label": "Landlord",
            "lastMessageId": self._message["id"],
            "network": "mtn",
            "newPin": "7391",
            "phone": self._customer.phone,
            "planCode": "ikedc-prepaid",
            "quantity": 1,
            "recipient": {"kind": "bank", **BANK_ACCOUNT},
            "reference": generate_reference(),
            "serial": self._stock_serial,
            "startDate": today,
            "topic": "other",
            "transactionId": self._transaction["id"],
            "transactionPin": self.user.transaction_pin,
        }

    def _build_specific_values(self, path):
        agent_id = str(self._group.agent.id)
        match path.split("/")[1:]:
            case ["auth", "verify"]:
                self._client.post("/auth/otp", json={"phone": self._customer.phone})
                return {"otpCode": get_fake_sms_sender().get_latest_otp_code(self._customer.phone)}
            case ["beneficiaries", "{id}"]:
                page = self._client.get("/beneficiaries", headers=self.user.headers).json
                return {"id": page["items"][0]["id"]}
            case ["cards", "recover"]:
                card = create_card()
                return {"serial": card.serial, "partialCardPin": f"?{card.card_pin[1:]}"}
            case ["data"]:
                return {"planCode": "mtn-2gb-30d"}
            case ["deposits", "{id}", "resend"]:
                deposit = post_deposit(self._client, self.user, create_card().card_pin)
                return {"id": deposit.json["id"]}
            case ["me"]:
                return {"fullName": "Amaka Eze"}
            case ["me", "closure"]:
                # Only an account without money, payments or a group can close.
                self.user = create_customer()
            case ["me", "pin-reset" | "reset-code-check"]:
                with begin_transaction() as connection:
                    return {"resetCode": issue_pin_reset_code(connection, self.user.id)}
            case ["me", "profile"]:
                set_user_columns(self.user, full_name=None, pin_hash=None)
                return {"fullName": "Amaka Obi"}
            case ["invitations", *_]:
                set_user_columns(self.user, role=Role.CUSTOMER, super_agent_id=None)
                invitation = post_invitation(self._client, create_super_agent(), self.user.phone)
                return {"id": invitation.json["id"]}
            case ["superagent", "invitations", "{id}", _]:
                super_agent = self._group.super_agent
                invitation = post_invitation(self._client, super_agent, self._customer.phone)
                return {"id": invitation.json["id"]}
            case ["superagent", "remittances", "{id}", _]:
                return {"id": post_remittance(self._client, self._group, AMOUNT_KOBO).json["id"]}
            case ["superagent", "agents", "{id}", "removal"]:
                return {"id": str(add_agent(self._group, "Bisi Afolabi").agent.id)}
            case ["superagent", *_]:
                return {"id": agent_id, "agentId": agent_id}
            case ["support", "messages", "{id}", "photo"]:
                return {
                    "id": post_support_photo(self._client, self.user, encode_image()).json["id"]
                }
        return {}
