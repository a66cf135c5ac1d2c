"""FastAPI dependencies on the objects that `create_app` receives."""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from driftline.clock import Clock
from driftline.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_clock(connection: HTTPConnection) -> Clock:
    clock: Clock = connection.app.state.clock
    return clock


SettingsDependency = Annotated[Settings, Depends(get_settings)]
ClockDependency = Annotated[Clock, Depends(get_clock)]
