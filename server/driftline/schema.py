"""The base class of every request and response body."""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

MAX_REPORTED_ERROR_COUNT = 3


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        # An error that reaches the log must not quote a position or an address.
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name the first few invalid fields, without their values."""
    return "; ".join(
        f"{error['loc'][-1]}: {error['msg']}" if error["loc"] else error["msg"]
        for error in errors[:MAX_REPORTED_ERROR_COUNT]
    )
