from typing import Literal

Step = Literal["say", "think", "rebuild", "live", "done"]
AnswerStep = Literal["say", "rebuild", "live"]
# A retry is one more Live try after a failed transfer. It does not count as a loop.
AttemptKind = Literal["loop", "retry"]
ModelAnswerId = Literal["say-0", "say-1", "live-0", "live-1"]
