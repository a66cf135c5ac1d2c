from typing import Annotated, Literal

from pydantic import ConfigDict, Field

from driftline.schema import Schema

# Without digits, a name cannot carry a position or an identifier.
CounterName = Annotated[str, Field(pattern=r"^[A-Za-z][A-Za-z_.:/-]{0,79}$")]


class TelemetryCounter(Schema):
    model_config = ConfigDict(extra="forbid")

    kind: Literal["usage", "error"]
    name: CounterName
    count: int = Field(ge=1, le=100_000)


class TelemetryReport(Schema):
    model_config = ConfigDict(extra="forbid")

    platform: str = Field(pattern=r"^[a-z]{1,16}$")
    app_version: str = Field(pattern=r"^[0-9]{1,4}(\.[0-9]{1,4}){0,2}$")
    counters: list[TelemetryCounter] = Field(max_length=100)
