"""UUIDv5 ids of the rows that two devices can create independently."""

import datetime
from functools import lru_cache
from uuid import UUID, uuid5

ID_NAMESPACE = UUID("6f1d3c52-8a47-4b0e-9c35-d2e7a1b94f60")
PROFILE_SETTINGS_ID = uuid5(ID_NAMESPACE, "profile-settings")


@lru_cache(maxsize=1024)
def derive_board_id(date: datetime.date) -> UUID:
    return uuid5(ID_NAMESPACE, f"board:{date}")


def derive_personal_card_id(
    *, box_id: UUID, author_id: UUID, date: datetime.date, card_type: str
) -> UUID:
    return uuid5(ID_NAMESPACE, f"box-card:{box_id}:{author_id}:{date}:{card_type}")
