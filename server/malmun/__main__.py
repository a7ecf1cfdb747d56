"""`python -m malmun COMMAND`. Each command imports what it needs, so that the others start fast."""

import asyncio
import sys
from pathlib import Path
from typing import Annotated

import typer

from malmun.core.content_files import CONTENT_DIRECTORY, ContentError
from malmun.core.settings import DatabaseSettings, StartupError, load_settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def export_openapi(output: Path = OPENAPI_PATH) -> None:
    """Write the OpenAPI schema, from which the app's endpoints are generated."""
    from malmun.api import render_openapi

    output.write_text(render_openapi(), encoding="utf-8")


@cli.command()
def sync_content(content_directory: Path = CONTENT_DIRECTORY) -> None:
    """Load the skills and situations into DATABASE_URL, and retire the removed ones."""
    from malmun.core.migrations import check_database
    from malmun.curriculum.sync import sync_content_directory

    settings = load_settings(DatabaseSettings)
    check_database(settings.database_url)
    result = asyncio.run(sync_content_directory(settings, content_directory))
    typer.echo(
        f"Synced {result.skill_count} skills and {result.situation_count} situations; "
        f"retired {result.retired_count}."
    )


@cli.command()
def check_content(path: Annotated[Path, typer.Argument(exists=True)] = CONTENT_DIRECTORY) -> None:
    """Check the rubrics of the situations under PATH against their model answers."""
    from malmun.curriculum.content_check import find_problems
    from malmun.curriculum.content_loader import load_curriculum

    situations = load_curriculum(CONTENT_DIRECTORY).situations
    selected = [each for each in situations if each.path.is_relative_to(path.resolve())]
    if not selected:
        raise typer.BadParameter(f"{path} holds no situation of {CONTENT_DIRECTORY}")
    problems = list(find_problems(selected, situations))
    typer.echo("\n".join([*problems, f"{len(selected)} situations, {len(problems)} problems."]))
    raise typer.Exit(1 if problems else 0)


if __name__ == "__main__":
    try:
        cli()
    except (StartupError, ContentError) as error:
        sys.exit(str(error))
