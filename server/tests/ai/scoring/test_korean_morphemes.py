from malmun.ai.scoring.korean_morphemes import (
    SPLIT_JOB_CACHE_SIZE,
    split_morphemes,
    start_split_job,
)


def list_nouns(morphemes):
    return [morpheme.form for morpheme in morphemes if morpheme.tag == "NNG"]


def test_jobs_can_be_read_in_any_order():
    first_job = start_split_job("커피를주세요")
    second_job = start_split_job("학교에가요친구를만나요")

    assert list_nouns(second_job.morphemes) == ["학교", "친구"]
    assert list_nouns(first_job.morphemes) == ["커피"]


def test_split_morphemes_returns_the_result_of_a_started_job():
    job = start_split_job("사과를먹어요")

    assert split_morphemes("사과를먹어요") is job.morphemes


def test_a_text_is_split_again_after_its_unread_job_is_evicted():
    start_split_job("우유를마셔요")
    for repeat_count in range(SPLIT_JOB_CACHE_SIZE):
        start_split_job("가요" * repeat_count)

    assert list_nouns(split_morphemes("우유를마셔요")) == ["우유"]
