"""`python -m malmun COMMAND`. Each command imports what it needs, so that the others start fast."""

import asyncio
import sys
from pathlib import Path
from typing import Annotated, get_args

import typer
from pydantic import ValidationError

from malmun.ai.evaluation.rows import InvalidRowError
from malmun.core.content_files import CONTENT_DIRECTORY, ContentError
from malmun.core.settings import DatabaseSettings, PasswordSettings, StartupError, load_settings
from malmun.core.vocabulary import Language

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"
CASES_DIRECTORY = Path(__file__).parents[1] / "tests" / "ai" / "cases"

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def export_openapi(output: Path = OPENAPI_PATH) -> None:
    """Write the OpenAPI schema, from which the app's endpoints are generated."""
    from malmun.api import render_openapi

    output.write_text(render_openapi(), encoding="utf-8")


@cli.command()
def sync_content(content_directory: Path = CONTENT_DIRECTORY) -> None:
    """Load the skills, situations and missions into DATABASE_URL, and retire the removed ones."""
    # SQLAlchemy resolves the foreign keys of the mission tables only if every table is imported.
    import malmun.tables  # noqa: F401
    from malmun.core.migrations import check_database
    from malmun.curriculum.sync import sync_content_directory

    settings = load_settings(DatabaseSettings)
    check_database(settings.database_url)
    result = asyncio.run(sync_content_directory(settings, content_directory))
    typer.echo(
        f"Synced {result.skill_count} skills, {result.situation_count} situations and "
        f"{result.mission_count} missions; retired {result.retired_count}."
    )


@cli.command()
def create_moderator(email: str) -> None:
    """Add a moderator to DATABASE_URL, or replace one's password. Prompts for the password."""
    from malmun.console.accounts import NewModerator, save_moderator
    from malmun.core.clock import SystemClock
    from malmun.core.database import open_transaction
    from malmun.core.migrations import check_database

    settings = load_settings(PasswordSettings)
    check_database(settings.database_url)
    password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        moderator = NewModerator(email=email, password=password)
    except ValidationError as error:
        sys.exit(". ".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()))

    async def store_moderator() -> None:
        async with open_transaction(settings) as database:
            await save_moderator(database, settings, moderator, SystemClock().get_time())

    asyncio.run(store_moderator())
    typer.echo(f"{moderator.email} can sign in at /console.")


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


@cli.command()
def update_word_statistics() -> None:
    """Recount the curriculum's words for the topic check and the word order check."""
    from malmun.ai.scoring.word_statistics import get_counts_path
    from malmun.curriculum.content_loader import load_curriculum
    from malmun.curriculum.word_counts import count_words

    situations = load_curriculum(CONTENT_DIRECTORY).situations
    for language in get_args(Language):
        path = get_counts_path(language)
        path.write_text(f"{count_words(situations, language).model_dump_json()}\n", "utf-8")
        typer.echo(f"Wrote {path}")


@cli.command()
def update_english_lexicon() -> None:
    """Export the lemmas and inflections of the installed LemmInflect to the English lexicon."""
    from malmun.language.english_lexicon import LEXICON_PATH
    from malmun.language.english_lexicon_export import write_lexicon

    write_lexicon(LEXICON_PATH)
    typer.echo(f"Wrote {LEXICON_PATH}")


@cli.command()
def import_dictionary(
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
    replace: Annotated[bool, typer.Option(help="Delete imported entries that FILES lack.")] = False,
) -> None:
    """Load the krdict XML export FILES into DATABASE_URL, for both directions."""
    from malmun.core.migrations import check_database
    from malmun.dictionary.errors import InvalidExportError
    from malmun.dictionary.importer import import_files

    database_url = load_settings(DatabaseSettings).database_url
    check_database(database_url)
    byte_count = sum(file.stat().st_size for file in files)
    try:
        with typer.progressbar(length=byte_count, label="Importing", file=sys.stderr) as progress:
            entry_count = import_files(database_url, files, progress.update, replace)
    except InvalidExportError as error:
        sys.exit(str(error))
    typer.echo(f"Imported {entry_count} entries.")


@cli.command()
def check_glossary(language: Language, limit: Annotated[int, typer.Option(min=0)] = 50) -> None:
    """Print the glossary's coverage of the situations, and the commonest unresolved words."""
    from malmun.curriculum.content_loader import load_curriculum
    from malmun.dictionary.coverage import iterate_texts, measure_coverage

    texts = iterate_texts(load_curriculum(CONTENT_DIRECTORY), language)
    coverage = measure_coverage(language, texts)
    typer.echo(f"Resolved {coverage.resolved_ratio:.2%} of {coverage.token_count} tokens.")
    for word, count in coverage.unresolved_words.most_common(limit):
        typer.echo(f"{count}\t{word}")


@cli.command()
def evaluate_feedback(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    predictions: Annotated[Path | None, typer.Option(dir_okay=False)] = None,
) -> None:
    """Run the configured provider on the JSONL rows of FILE and print its metrics."""
    from malmun.ai.errors import FeedbackUnavailableError
    from malmun.ai.evaluation.commands import evaluate_file
    from malmun.ai.evaluation.metrics import format_metrics
    from malmun.ai.settings import AiSettings

    if predictions and predictions.exists() and predictions.samefile(file):
        raise typer.BadParameter("--predictions would overwrite FILE")
    try:
        metrics = asyncio.run(evaluate_file(load_settings(AiSettings), file, predictions))
    except (FeedbackUnavailableError, OSError) as error:
        sys.exit(str(error))
    typer.echo(format_metrics(metrics))


@cli.command()
def measure_rules(
    language: Language,
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
    cases_directory: Annotated[Path, typer.Option(exists=True, file_okay=False)] = CASES_DIRECTORY,
) -> None:
    """Measure each rule of LANGUAGE on the JSONL FILES and the cases, and store its precision."""
    from malmun.ai.evaluation.commands import update_precision_file

    typer.echo(f"Wrote {update_precision_file(language, files, cases_directory)}")


if __name__ == "__main__":
    try:
        cli()
    except (StartupError, ContentError, InvalidRowError) as error:
        sys.exit(str(error))
