import pytest
from sqlalchemy import select

from malmun.home import recommendations
from malmun.practice import summaries
from malmun.progress import can_dos


@pytest.mark.parametrize(
    ("module", "query_name"),
    [
        (summaries, "UNFINISHED_QUERY"),
        (can_dos, "CAN_DOS_QUERY"),
        (recommendations, "CANDIDATES_QUERY"),
    ],
)
async def test_home_does_not_depend_on_the_column_order_of_a_query(
    learner, ai_provider, monkeypatch, module, query_name
):
    ai_provider.score = 40
    await learner.complete_loop()
    await learner.reach_think("ask-2")
    expected = await learner.get("/home")
    columns = list(getattr(module, query_name).subquery().columns)

    monkeypatch.setattr(module, query_name, select(*reversed(columns)))

    assert await learner.get("/home") == expected
