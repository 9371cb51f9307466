"""The test logins and their counterparties."""

from dataclasses import dataclass
from uuid import UUID

from dev.factories import Login, create_user
from dev.logins import LOGINS_BY_ROLE
from kaadi.db.models.users import Role

OTHER_AGENT_PHONES_BY_NAME = {
    "Blessing Okoro": "+2348062047718",
    "Sani Abubakar": "+2347035580924",
    "Funke Adeyemi": "+2348024419306",
    "Emeka Nwosu": "+2348057731642",
    "Zainab Lawal": "+2349036128475",
    "Tunde Bakare": "+2348094402187",
    "Ngozi Umeh": "+2348168853029",
    "Yakubu Danjuma": "+2347082265931",
    "Efe Oghene": "+2348116690453",
}


@dataclass(frozen=True)
class SeedUsers:
    customer: Login
    agent: Login
    super_agent: Login
    friend: Login
    relative: Login
    other_agents: list[Login]


def create_seed_users() -> SeedUsers:
    super_agent = _create_test_login(Role.SUPER_AGENT)
    return SeedUsers(
        customer=_create_test_login(Role.CUSTOMER),
        agent=_create_test_login(Role.AGENT, super_agent.id),
        super_agent=super_agent,
        friend=create_user(Role.CUSTOMER, "Musa Bello", phone="+2348052046613"),
        relative=create_user(Role.CUSTOMER, "Chioma Obi", phone="+2348027719450"),
        other_agents=[
            create_user(Role.AGENT, full_name, phone=phone, super_agent_id=super_agent.id)
            for full_name, phone in OTHER_AGENT_PHONES_BY_NAME.items()
        ],
    )


def _create_test_login(role: Role, super_agent_id: UUID | None = None) -> Login:
    login = LOGINS_BY_ROLE[role]
    return create_user(role, login.full_name, phone=login.phone, super_agent_id=super_agent_id)
