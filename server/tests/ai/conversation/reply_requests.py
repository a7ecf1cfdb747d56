from dataclasses import replace

from malmun.ai.conversation.request import Line, ReplyRequest
from tests.ai.cafe_rubric import CAFE_RUBRIC


def build_reply_request(*texts, **fields):
    """`texts` follow the opening line, and alternate from the learner to the partner."""
    lines = tuple(
        Line("learner" if index % 2 else "partner", text)
        for index, text in enumerate((CAFE_RUBRIC.opening_line, *texts))
    )
    request = ReplyRequest(
        rubric=CAFE_RUBRIC,
        role="Barista",
        learner_level="A1",
        lines=lines,
        partner_texts=tuple(line.text for line in lines if line.speaker == "partner"),
        objectives_met=(False, False),
        has_new_objective=False,
    )
    return replace(request, **fields)
