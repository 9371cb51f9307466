"""An SMS gateway that stores messages instead of sending them."""

import re
from dataclasses import dataclass

from sqlalchemy import Engine, delete, insert, select

from dev.fakes.tables import sms_messages
from kaadi.gateways.sms_sender import OutgoingSms, SmsNotSentError

OTP_CODE_PATTERN = re.compile(r"^\d{6}\b")


@dataclass(frozen=True)
class SmsMessage:
    phone: str
    text: str


class FakeSmsSender:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self.is_available = True

    def send_sms(self, message: OutgoingSms) -> None:
        if not self.is_available:
            raise SmsNotSentError("The fake SMS gateway is unavailable")
        with self._engine.begin() as connection:
            connection.execute(insert(sms_messages).values(phone=message.phone, text=message.text))

    @property
    def messages(self) -> list[SmsMessage]:
        """Every accepted message, oldest first."""
        with self._engine.connect() as connection:
            rows = connection.execute(select(sms_messages).order_by(sms_messages.c.id))
            return [SmsMessage(row.phone, row.text) for row in rows]

    def get_latest_otp_code(self, phone: str) -> str | None:
        """Return the last code sent to the E.164 number `phone`."""
        statement = (
            select(sms_messages.c.text)
            .where(sms_messages.c.phone == phone)
            .order_by(sms_messages.c.id.desc())
        )
        with self._engine.connect() as connection:
            matches = (OTP_CODE_PATTERN.search(text) for text in connection.scalars(statement))
            return next((match.group() for match in matches if match), None)

    def reset(self) -> None:
        self.is_available = True
        with self._engine.begin() as connection:
            connection.execute(delete(sms_messages))
