from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL. Applying a pattern also makes Pydantic reject lone surrogates.
UserText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]


class ApiModel(BaseModel):
    """Base class of request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )
