from typing import Annotated

from pydantic import ConfigDict, Field, StringConstraints

from dayleaf.billing.verifier import Store, SubscriptionStatus
from dayleaf.schemas import ApiModel
from dayleaf.timestamps import Timestamp

PrintableAscii = Annotated[str, StringConstraints(pattern=r"^[ -~]+$")]


class ReceiptRequest(ApiModel):
    model_config = ConfigDict(extra="forbid")

    store: Store
    receipt: PrintableAscii = Field(
        max_length=16_384, description="Apple's signed transaction or Google's purchase token"
    )


class AppleNotificationRequest(ApiModel):
    signed_payload: PrintableAscii = Field(max_length=65_536)


class SubscriptionSummary(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    store: Store
    status: SubscriptionStatus
    current_period_end: Timestamp
    pro_until: Timestamp | None = Field(description="End of Pro access; null if there is none")


class SubscriptionResponse(ApiModel):
    subscription: SubscriptionSummary | None = Field(description="Null if the user never had one")
