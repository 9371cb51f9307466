"""Every route of the API."""

from kaadi.agents.debt_routes import debts_blueprint
from kaadi.agents.routes import agents_blueprint
from kaadi.api.application import ApiApplication
from kaadi.auth.routes import sign_in_blueprint
from kaadi.beneficiaries.routes import beneficiaries_blueprint
from kaadi.cards.routes import cards_blueprint
from kaadi.client_config import config_blueprint
from kaadi.health import health_blueprint
from kaadi.home.routes import home_blueprint
from kaadi.invitations.routes import invitations_blueprint
from kaadi.outlets.routes import outlets_blueprint
from kaadi.payments.lookup_routes import lookups_blueprint
from kaadi.payments.routes import payments_blueprint
from kaadi.payments.webhook import webhook_blueprint
from kaadi.profile.routes import account_blueprint
from kaadi.receipts.routes import receipts_blueprint, verification_blueprint
from kaadi.sms_webhook import sms_webhook_blueprint
from kaadi.statements.routes import statements_blueprint
from kaadi.support.routes import support_blueprint
from kaadi.transactions.routes import transactions_blueprint
from kaadi.wallets.routes import wallet_blueprint

BLUEPRINTS = (
    account_blueprint,
    agents_blueprint,
    beneficiaries_blueprint,
    cards_blueprint,
    config_blueprint,
    debts_blueprint,
    health_blueprint,
    home_blueprint,
    invitations_blueprint,
    lookups_blueprint,
    outlets_blueprint,
    payments_blueprint,
    receipts_blueprint,
    sign_in_blueprint,
    statements_blueprint,
    sms_webhook_blueprint,
    support_blueprint,
    transactions_blueprint,
    verification_blueprint,
    wallet_blueprint,
    webhook_blueprint,
)


def register_blueprints(app: ApiApplication) -> None:
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
