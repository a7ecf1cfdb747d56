from functools import partial

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from malmun.__main__ import cli
from malmun.dictionary.errors import InvalidExportError
from malmun.dictionary.importer import import_files
from malmun.dictionary.models import ImportedEntry


def render_features(**features):
    return "".join(f'<feat att="{name}" val="{value}"/>' for name, value in features.items())


def render_entry(headword, *equivalents, label="명사", level="고급", homonym=0, sense_xml=""):
    """Every entry has the same id, as some do in the export."""
    french = render_features(language="프랑스어", lemma="mot", definition="Un mot.")
    senses = "".join(
        f"<Sense>{sense_xml}<Equivalent>{french}</Equivalent><Equivalent>"
        f"{render_features(language='영어', lemma=each, definition='A definition.')}"
        "</Equivalent></Sense>"
        for each in equivalents
    )
    features = render_features(homonym_number=homonym, partOfSpeech=label, vocabularyLevel=level)
    lemma = f"<Lemma>{render_features(writtenForm=headword)}</Lemma>"
    return f'<LexicalEntry att="id" val="1">{features}{lemma}{senses}</LexicalEntry>'


def render_export(*entries, doctype=""):
    return (
        f'<?xml version="1.0" encoding="UTF-8"?>{doctype}'
        f"<LexicalResource><Lexicon>{''.join(entries)}</Lexicon></LexicalResource>"
    )


OTTER_ENTRY = render_entry("수달", "otter")
BADGER_ENTRY = render_entry("오소리", "badger")


def write_files(directory, *contents):
    paths = [directory / f"{index}.xml" for index in range(len(contents))]
    for path, content in zip(paths, contents, strict=True):
        path.write_text(content, encoding="utf-8")
    return paths


@pytest.fixture
def import_exports(database_url, tmp_path):
    def import_contents(*contents, report_progress=lambda _: None, **options):
        paths = write_files(tmp_path, *contents)
        return import_files(database_url, paths, report_progress, **options)

    return import_contents


@pytest.fixture
def list_rows(connection):
    query = select(ImportedEntry.lookup_key, ImportedEntry.gloss)
    return lambda: sorted(map(tuple, connection.execute(query)))


@pytest.fixture
def look_up(learner):
    async def fetch_entries(language, text):
        result = await learner.post("/dictionary/lookup", lang=language, text=text, index=0)
        return result["entries"]

    return fetch_entries


@pytest.fixture
def run_command(database_url):
    return partial(CliRunner().invoke, cli, env={"DATABASE_URL": database_url})


async def test_an_imported_word_is_found_from_its_forms_in_both_directions(import_exports, look_up):
    import_exports(render_export(OTTER_ENTRY))

    entries = [*await look_up("ko", "수달을 봤어요."), *await look_up("en", "Otters swim.")]

    assert [(each["headword"], each["gloss"]) for each in entries] == [
        ("수달", "otter"),
        ("otter", "수달"),
    ]
    assert all(each["attribution"]["licence"] == "CC BY-SA 2.0 KR" for each in entries)


async def test_the_example_is_the_shortest_sentence(import_exports, look_up):
    examples = [("구", "수달 집."), ("문장", "수달이 강에서 헤엄친다."), ("문장", "수달이 잔다.")]
    sense_xml = "".join(
        f"<SenseExample>{render_features(type=kind, example=text)}</SenseExample>"
        for kind, text in examples
    )
    import_exports(render_export(render_entry("수달", "otter", sense_xml=sense_xml)))

    assert (await look_up("ko", "수달"))[0]["example"] == "수달이 잔다."


async def test_reverse_matches_rank_common_words_and_first_senses_first(import_exports, look_up):
    import_exports(
        render_export(
            render_entry("가루", "a", "b", "c", "d", "pebble", level="초급"),
            render_entry("자갈", "gravel; pebble", level="초급"),
            render_entry("잔돌", "pebble", level="고급"),
            render_entry("조약돌", "pebble (on a beach)", level="초급"),
        )
    )

    assert (await look_up("en", "pebble"))[0]["gloss"] == "조약돌, 자갈, 잔돌, 가루"


async def test_homonyms_stay_separate_with_the_commoner_first(import_exports, look_up):
    rare = render_entry("수달", "rare sense", homonym=1)
    import_exports(render_export(rare, render_entry("수달", "otter", homonym=2, level="중급")))

    assert [each["gloss"] for each in await look_up("ko", "수달")] == ["otter", "rare sense"]


async def test_the_glossary_takes_precedence(import_exports, look_up):
    import_exports(render_export(render_entry("학교", "academy")))

    assert [each["gloss"] for each in await look_up("ko", "학교")] == ["school"]


def test_control_characters_and_double_escapes_are_repaired(import_exports, list_rows):
    import_exports(render_export(render_entry("수\x08달", "otter&amp;apos;s")))

    assert list_rows() == [("otter's", "수달"), ("수달", "otter's")]


@pytest.mark.parametrize(
    "entry",
    [
        render_entry("마저", "majeo", label="조사"),
        render_entry("마저", "(no equivalent expression)"),
    ],
)
def test_the_definition_replaces_a_missing_equivalent(import_exports, list_rows, entry):
    import_exports(render_export(entry))

    assert list_rows() == [("마저", "A definition")]


def test_external_definitions_are_not_loaded(import_exports, list_rows, tmp_path):
    # Loading either reference would fail, because the file is malformed.
    path = tmp_path / "external.dtd"
    path.write_text("<malformed")
    doctype = f'<!DOCTYPE LexicalResource SYSTEM "{path}" [<!ENTITY external SYSTEM "{path}">]>'

    import_exports(render_export("&external;", OTTER_ENTRY, doctype=doctype))

    assert list_rows() == [("otter", "수달"), ("수달", "otter")]


def test_importing_again_changes_nothing(import_exports, list_rows):
    import_exports(render_export(OTTER_ENTRY))

    import_exports(render_export(OTTER_ENTRY), render_export(OTTER_ENTRY))

    assert list_rows() == [("otter", "수달"), ("수달", "otter")]


@pytest.mark.parametrize(("should_replace", "row_count"), [(False, 4), (True, 2)])
def test_earlier_entries_stay_unless_replaced(import_exports, list_rows, should_replace, row_count):
    import_exports(render_export(OTTER_ENTRY))

    import_exports(render_export(BADGER_ENTRY), should_replace=should_replace)

    assert len(list_rows()) == row_count


@pytest.mark.parametrize(
    "content",
    ["", "word,meaning", "<html></html>", render_export(), render_export(BADGER_ENTRY)[:-20]],
)
def test_an_invalid_file_is_named_and_nothing_changes(import_exports, list_rows, content):
    import_exports(render_export(OTTER_ENTRY))

    with pytest.raises(InvalidExportError, match=r"1\.xml is not a krdict XML export"):
        import_exports(render_export(BADGER_ENTRY), content, should_replace=True)

    assert list_rows() == [("otter", "수달"), ("수달", "otter")]


def test_progress_adds_up_to_the_file_size(import_exports):
    content = render_export(*[OTTER_ENTRY] * 500)
    byte_counts = []

    import_exports(content, report_progress=byte_counts.append)

    assert len(byte_counts) > 1
    assert sum(byte_counts) == len(content.encode())


def test_the_command_prints_the_entry_count(run_command, tmp_path):
    paths = write_files(tmp_path, render_export(OTTER_ENTRY, BADGER_ENTRY))

    result = run_command(["import-dictionary", *map(str, paths)])

    assert (result.exit_code, result.stdout) == (0, "Imported 2 entries.\n")
