"""The situation that the provider tests answer."""

from malmun.ai.rubric import Objective, Rubric
from malmun.core.vocabulary import LocalizedText

CAFE_RUBRIC = Rubric(
    language="en",
    level="A1",
    register="polite",
    title="At a cafe",
    prompt="You are at a cafe. Order a drink and ask about the price.",
    opening_line="Hello! What would you like?",
    objectives=(
        Objective(
            LocalizedText(en="Order a drink", ko="음료 주문하기"),
            phrases=("coffee", "juice"),
            follow_up="Which drink would you like?",
        ),
        Objective(
            LocalizedText(en="Ask the price", ko="가격 묻기"),
            phrases=("how much",),
            follow_up="Do you want to know the price?",
        ),
    ),
    model_answers=(
        "Can I have a cup of coffee, please? How much is it?",
        "Hi, could I get an orange juice to go? And how much does that cost?",
    ),
    is_open_question=False,
    skill_statement=LocalizedText(en="I can make a request.", ko="부탁할 수 있어요."),
    skill_patterns=("can i", "could i"),
    skill_error_classes=("politeness",),
)
