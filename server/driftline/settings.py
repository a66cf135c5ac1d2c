"""Configuration, read from environment variables and an optional .env file."""

from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore")

    database_url: str = "sqlite:///data/driftline.sqlite"
    forecast_directory: Path = Path("data/forecasts")
    map_directory: Path = Path("data/maps")
