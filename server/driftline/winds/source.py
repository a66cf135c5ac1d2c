"""The interface through which the API reads forecasts."""

from typing import Protocol


class WindSource(Protocol): ...
