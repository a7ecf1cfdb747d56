import pytest

from malmun.core.content_files import CONTENT_DIRECTORY, ContentError
from malmun.core.vocabulary import LANGUAGES
from malmun.curriculum.content_loader import load_curriculum
from malmun.dictionary.coverage import iterate_texts, measure_coverage
from malmun.dictionary.glossary import get_glossary, read_glossary
from malmun.language.korean import SYLLABLE_PATTERN

MIN_RESOLVED_RATIO = 0.97


@pytest.mark.parametrize("language", LANGUAGES)
def test_the_glossary_resolves_the_words_of_the_situations(language):
    texts = iterate_texts(load_curriculum(CONTENT_DIRECTORY), language)

    coverage = measure_coverage(language, texts)

    assert coverage.resolved_ratio >= MIN_RESOLVED_RATIO, coverage.unresolved_words.most_common(50)


def test_coverage_skips_numbers_and_groups_the_forms_of_an_unresolved_word():
    coverage = measure_coverage("en", ["I saw 2 walruses.", "A walrus!"])

    assert (coverage.token_count, coverage.unresolved_words) == (5, {"walrus": 2})


def test_a_known_particle_does_not_resolve_an_unknown_noun():
    assert measure_coverage("ko", ["삼척에 가요."]).resolved_ratio == 0.5


def test_every_english_headword_has_a_korean_gloss():
    entries = [entry for entries in get_glossary("en").values() for entry in entries]

    assert [entry for entry in entries if not SYLLABLE_PATTERN.search(entry.gloss)] == []


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("- go | verb", "expected `headword"),
        ("- go | verb |  | I go.", "expected `headword"),
        ("- go | vreb | 가다", "'vreb' is not one of"),
        ("- go | verb | 가다\n- Go | verb | 떠나다", "already defined"),
        ("- go | verb | note: 가다", "valid string"),
    ],
)
def test_an_invalid_entry_names_its_file_and_cause(tmp_path, content, expected_message):
    (tmp_path / "g.yaml").write_text(content, encoding="utf-8")

    with pytest.raises(ContentError, match=f"g.yaml: .*{expected_message}"):
        read_glossary(tmp_path)
