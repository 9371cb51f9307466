"""The test logins that the seed creates."""

from dataclasses import dataclass

from kaadi.db.models.users import Role


@dataclass(frozen=True)
class SeededLogin:
    phone: str
    full_name: str


LOGINS_BY_ROLE = {
    Role.CUSTOMER: SeededLogin("+2348031110001", "Amaka Obi"),
    Role.AGENT: SeededLogin("+2348031110002", "Ifeanyi Eze"),
    Role.SUPER_AGENT: SeededLogin("+2348031110003", "Hauwa Yusuf"),
}
