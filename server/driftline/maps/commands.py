"""Command-line entry points of the map builder."""

import typer

commands = typer.Typer()
