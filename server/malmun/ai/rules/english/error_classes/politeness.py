"""Blunt requests. These rules apply in polite and formal situations only."""

from malmun.ai.rules.english.rule import Rule

OPENING = "STOP OPENER? COMMA?"
SERVICE_ACTION = (
    "order|book|reserve|return|exchange|cancel|change|check|pay|buy|speak|talk|see|rent"
)

RULES = [
    Rule(
        "command",
        [
            f"{OPENING} [give&!SOFTENED me] !a|an|one -> could you give me -> could I please have",
            f"{OPENING} [give&!SOFTENED me] a|an|one "
            "!moment|minute|second|sec|call|ring|chance|day|week|hour|few|couple|shout -> could "
            "you give me -> could I please have",
            f"{OPENING} [verb=bring|show|send|get|pass|lend|help|find&!SOFTENED object=me|us] "
            "-> could you {verb} {object} -> could you please {verb} {object}",
            f"{OPENING} [tell&!SOFTENED me] the|where|when|your -> could you tell me -> could you "
            "please tell me",
            f"{OPENING} [verb=change|cancel|fix|check|clean|refund|repeat|move|call&!SOFTENED] "
            "my|that|it|this|a -> could you {verb} -> could you please {verb}",
            f"{OPENING} [verb=speak|say|talk&!SOFTENED] it|that|more? slowly|again|louder|slower "
            "-> could you {verb} -> could you please {verb}",
            f"{OPENING} [verb=open|close&!SOFTENED] the door|window -> could you {{verb}} "
            "-> would you please {verb}",
            f"{OPENING} [take&!SOFTENED me] to -> could you take me -> could you please take me",
            f"{OPENING} [you must|should verb=give|bring|change|send|refund|fix|help|tell] "
            "me|my|us -> could you {verb} -> would it be possible to {verb}",
            f"{OPENING} [verb=wait|come&!SOFTENED] here STOP -> could you {{verb}} -> could you "
            "please {verb}",
            f"{OPENING} [verb=bring&!SOFTENED] more|some|another|the ORDER_ITEM -> could you "
            "bring -> could I please have",
        ],
        "“{original}” sounds like an order here. “{corrected}” turns it into a polite request.",
        "이 상황에서 “{original}” 표현은 명령처럼 들려요. “{corrected}”처럼 부탁하면 공손해요.",
    ),
    Rule(
        "want",
        [
            f"{OPENING} [i&!SOFTENED want] DETERMINER|NUMBER|one|more? "
            "ADJECTIVE|COMPARATIVE|iced|window|aisle? ORDER_ITEM -> I'd like -> could I have",
            f"{OPENING} [i&!SOFTENED want] this|that|it one? STOP -> I'd like -> could I have",
            f"{OPENING} [i&!SOFTENED want] you to -> I'd like",
            f"{OPENING} [i&!SOFTENED want] to {SERVICE_ACTION}&!see|speak|talk|change|buy -> I'd "
            "like",
            f"{OPENING} [i&!SOFTENED want] to {SERVICE_ACTION} to|with? DETERMINER "
            "ORDER_ITEM|manager|doctor|flight|order -> I'd like",
        ],
        "“{original}” sounds demanding when you ask for something. “I'd like” is the polite way "
        "to say it.",
        "무언가를 요청할 때 “{original}” 표현은 요구처럼 들려요. “I'd like”로 말하면 공손해요.",
    ),
    Rule(
        "abrupt_reply",
        [
            "STOP [what] QUESTION_MARK -> sorry -> sorry, could you say that again",
            "STOP [hey you] BREAK -> excuse me",
        ],
        "“{original}” sounds abrupt here. “{corrected}” is more polite.",
        "이 상황에서 “{original}” 표현은 퉁명스럽게 들려요. “{corrected}” 쪽이 더 공손해요.",
    ),
]
