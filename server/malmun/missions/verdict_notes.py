from malmun.ai.solution import Verdict
from malmun.core.vocabulary import LocalizedText

VERDICT_NOTES: dict[Verdict, LocalizedText] = {
    "solved": LocalizedText(
        en="You found the answer and explained why it fits.",
        ko="정답을 찾고 그 이유까지 설명했어요.",
    ),
    "noReason": LocalizedText(
        en="That’s the right answer. Next time, add a fact that decided it.",
        ko="정답이에요. 다음에는 그렇게 정한 근거도 함께 말해 보세요.",
    ),
    "wrongFact": LocalizedText(
        en="That’s the right answer, but one detail doesn’t match. Check both sets of facts.",
        ko="정답이지만 단서와 다른 내용이 있어요. 두 사람의 단서를 확인해 보세요.",
    ),
    "wrongOption": LocalizedText(
        en="That choice doesn’t fit all the facts. See what your partner knew.",
        ko="조건에 맞지 않는 부분이 있어요. 파트너가 받은 단서를 확인해 보세요.",
    ),
    "severalOptions": LocalizedText(
        en="You named several options without choosing one. Try “We chose … because …”.",
        ko="여러 개를 말했지만 하나를 고르지 않았어요. “We chose … because …”처럼 말해 보세요.",
    ),
    "noOption": LocalizedText(
        en="We couldn’t tell which option you chose. Try “We chose … because …”.",
        ko="무엇을 골랐는지 알 수 없었어요. “We chose … because …”처럼 말해 보세요.",
    ),
    "wrongLanguage": LocalizedText(
        en="Your answer needs to be in English.",
        ko="미션 답변은 영어로 해 주세요.",
    ),
}
