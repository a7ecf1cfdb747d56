from collections import ChainMap, defaultdict
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.core.vocabulary import Language
from malmun.dictionary.entry import Entry, PartOfSpeech
from malmun.dictionary.glossary import EntryIndex, get_glossary
from malmun.dictionary.lookup import analyse_word, resolve_word
from malmun.dictionary.models import ImportedEntry
from malmun.dictionary.schemas import (
    AffixResponse,
    Attribution,
    EntryResponse,
    LookupRequest,
    LookupResponse,
)
from malmun.language.executor import run_analysis
from malmun.review.card import Card
from malmun.review.models import ReviewItem

MAX_REVERSE_MATCH_COUNT = 4
KRDICT_ATTRIBUTION = Attribution(source="국립국어원 한국어기초사전", licence="CC BY-SA 2.0 KR")

IMPORTED_ENTRIES_QUERY = (
    select(ImportedEntry)
    .where(
        ImportedEntry.lang == bindparam("lang"),
        ImportedEntry.lookup_key.in_(bindparam("keys", expanding=True)),
    )
    .order_by(ImportedEntry.rank, ImportedEntry.source_key)
)
SAVED_ITEMS_QUERY = select(ReviewItem.source_key, ReviewItem.id).where(
    ReviewItem.user_id == bindparam("user_id"),
    ReviewItem.source_key.in_(bindparam("keys", expanding=True)),
)


def build_entries(language: Language, rows: list[ImportedEntry]) -> list[Entry]:
    """Korean homonyms stay separate. The best matches of an English word become one gloss."""
    if language == "ko":
        return [
            Entry(row.headword, row.part_of_speech, row.gloss, row.example, "krdict")
            for row in rows
        ]
    glosses = list(dict.fromkeys(row.gloss for row in rows))[:MAX_REVERSE_MATCH_COUNT]
    return [Entry(rows[0].headword, rows[0].part_of_speech, ", ".join(glosses), None, "krdict")]


async def fetch_imported_entries(
    database: AsyncSession, language: Language, keys: set[str]
) -> EntryIndex:
    groups: dict[tuple[str, PartOfSpeech], list[ImportedEntry]] = defaultdict(list)
    for row in await database.scalars(IMPORTED_ENTRIES_QUERY, {"lang": language, "keys": [*keys]}):
        groups[row.lookup_key, row.part_of_speech].append(row)
    return {key: build_entries(language, rows) for key, rows in groups.items()}


async def fetch_review_item_ids(
    database: AsyncSession, caller: Caller, language: Language, entries: list[Entry]
) -> list[UUID | None]:
    keys = [Card(language, "word", entry.gloss, entry.headword).source_key for entry in entries]
    result = await database.execute(SAVED_ITEMS_QUERY, {"user_id": caller.user.id, "keys": keys})
    item_ids = {row.source_key: row.id for row in result}
    return [item_ids.get(key) for key in keys]


def build_entry_response(entry: Entry, review_item_id: UUID | None) -> EntryResponse:
    return EntryResponse(
        headword=entry.headword,
        part_of_speech=entry.part_of_speech,
        gloss=entry.gloss,
        example=entry.example,
        attribution=KRDICT_ATTRIBUTION if entry.source == "krdict" else None,
        review_item_id=review_item_id,
    )


async def look_up_word(
    database: AsyncSession, caller: Caller, request: LookupRequest
) -> LookupResponse:
    # The first call of each loads data for up to several seconds.
    glossary = await run_analysis(get_glossary, request.lang)
    analysis = await run_analysis(analyse_word, request.lang, request.text, request.index)
    imported_entries = await fetch_imported_entries(database, request.lang, analysis.lookup_keys)
    result = resolve_word(analysis, ChainMap(glossary, imported_entries))
    item_ids = await fetch_review_item_ids(database, caller, request.lang, result.entries)
    return LookupResponse(
        tapped_form=analysis.tapped_form,
        entries=list(map(build_entry_response, result.entries, item_ids)),
        affixes=[AffixResponse.model_validate(affix) for affix in result.affixes],
    )
