"""Configuration, read from environment variables and an optional .env file."""

from pathlib import Path
from typing import Literal

from pydantic import PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 12


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore")

    database_url: str = "sqlite:///data/driftline.sqlite"
    forecast_directory: Path = Path("data/forecasts")
    map_directory: Path = Path("data/maps")
    public_url: str = ""
    secret_key: SecretStr = SecretStr("")
    rate_limit_factor: PositiveInt = 1

    mail_from: str = ""
    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")


def find_production_problems(settings: Settings) -> list[str]:
    """Describe each setting that prevents serving real users."""
    problems = []
    secret = settings.secret_key.get_secret_value()
    if len(secret) < MIN_SECRET_LENGTH or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
        problems.append(
            f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters. "
            "Generate one with `openssl rand -base64 48`."
        )
    if not settings.public_url.startswith(("https://", "http://")):
        problems.append("PUBLIC_URL must be the server's address, such as https://api.example.com.")
    if not settings.smtp_host:
        problems.append("SMTP_HOST must name the mail server that delivers sign-in codes.")
    if "@" not in settings.mail_from:
        problems.append("MAIL_FROM must be the sender's email address.")
    return problems
