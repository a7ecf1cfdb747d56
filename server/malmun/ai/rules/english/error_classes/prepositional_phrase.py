"""Prepositions of time and place, and set phrases."""

from malmun.ai.rules.english.rule import Rule

RULES = [
    Rule(
        "before_time_phrase",
        [
            "!~check|~come|~log|~sign|~move|~turn|~hand|~work|~go|~put|~try|~focus|~depend|~look|"
            "~plan|~count|based|OBJECT_PRONOUN|~get|~stay|~be|BE|SUBJECT_BE "
            "[preposition=in|on|at phrase=last|next|every] "
            "unit=PERIOD|WEEKDAY|day|morning&PHRASE_END !of -> {phrase}",
            "NOUN|you|there&!COMMON_VERB [preposition=on|in|at phrase=tomorrow|yesterday] "
            "unit=STOP -> {phrase}",
            "you|there|PLACE_NAME [preposition=on|in|at phrase=next|last] "
            "unit=PERIOD|WEEKDAY&PHRASE_END -> {phrase}",
            "married|there|home|PLACE_NAME [preposition=in phrase=next|last] "
            "unit=SEASON|MONTH&PHRASE_END -> {phrase}",
        ],
        "A time phrase with “{phrase}” needs no “{preposition}” before it.",
        "“{phrase}” 같은 시간 표현 앞에는 전치사(“{preposition}”)를 쓰지 않아요.",
    ),
    Rule(
        "time",
        [
            "!~check|~come|~move|~hand|~turn|~look|OBJECT_PRONOUN [in|at] time=WEEKDAY "
            "BOUNDARY|DAY_PART -> on",
            "~see|~meet|~call OBJECT_PRONOUN [in|at] time=WEEKDAY -> on",
            "!~check|~come|~move [in|at] time=MONTH ORDINAL -> on",
            "!~decide|~agree|~focus|~look|~depend|based [on|at] time=MONTH|YEAR "
            "BOUNDARY&!PREPOSITION -> in",
            "born [on|at] time=MONTH|YEAR BOUNDARY -> in",
            "!~focus|~look|~depend|based [at|on] time=summer|winter|spring|autumn BOUNDARY -> in",
            "!~look|~focus [at|on] the time=DAY_PART&PHRASE_END "
            "!of|before|after|that|when|i|we|you|he|she|they -> in",
            "!~check|~come|~turn|~get|~be [in|on] time=night|noon|midnight BOUNDARY -> at",
            "!~check|~come|~agree|~decide|~settle|~plan|~turn [in|on] time=CLOCK_TIME -> at",
            "!~check|~come|~agree|~decide|~settle|~plan|~turn [in|on] time=NUMBER|one "
            "o'clock|pm|am|p -> at",
            "[in] the? time=weekends|weekdays&PHRASE_END -> on",
            "NOUN|PLURAL|home|GERUND [in] the time=weekend BOUNDARY -> on",
            "NOUN|home|do [in|at] my|your time=birthday BOUNDARY -> on",
            "~open|~close [in|on] time=NUMBER STOP -> at",
            "with OBJECT_PRONOUN [in|at] time=WEEKDAY BOUNDARY -> on",
            "STOP [in] the time=weekend COMMA|SUBJECT -> on",
            "WEEKDAY|is|starts [in|on] time=NUMBER a|p STOP? m -> at",
            "STOP [in|at] the ORDINAL time=day COMMA? SUBJECT ADVERB? MOTION_VERB|~visit|~stay "
            "-> on",
            "~get|~wake up [on] time=NUMBER STOP|every|and|in -> at",
        ],
        "Use “at” for clock times and night, “on” for days, and “in” for months, years and parts "
        "of the day. With “{time}”, say “{corrected}”.",
        "시각과 밤에는 “at”, 요일과 날짜에는 “on”, 월·연도·아침·오후에는 “in”을 써요. "
        "여기(“{time}”)에는 “{corrected}” 전치사가 맞아요.",
    ),
    Rule(
        "duration",
        [
            "[since|during] about? amount=NUMBER|one|many|several unit=TIME_UNITS|TIME_UNIT "
            "BOUNDARY&!ago|of|before|after|in -> for",
            "[since|during] amount=a|an unit=hour|week|year|month STOP -> for",
            "[since|during] a amount=long unit=time STOP -> for",
        ],
        "For a length of time such as “{amount} {unit}”, use “for”, not “{original}”.",
        "기간의 길이(“{amount} {unit}”)를 말할 때는 “{original}” 대신 “for”를 써요.",
    ),
    Rule(
        "deadline",
        [
            "verb=~finish|~submit|~send|~return DETERMINER|it NOUN? [until] "
            "WEEKDAY|tomorrow|noon|next -> by",
        ],
        "For a deadline, use “by”. With “until”, the action “{verb}” would continue all that time.",
        "마감 기한은 “by”로 말해요. “until”은 그때까지 동작(“{verb}”)을 계속한다는 뜻이에요.",
    ),
    Rule(
        "fixed_phrase",
        [
            "[by|with] noun=foot BOUNDARY -> on",
            "[by noun=walk] BOUNDARY -> on foot",
            "MOTION_VERB COMPLEMENT* [with|in|on] noun=VEHICLE BOUNDARY -> by",
            "!~invest|interested|~believe|interest [in|at] the noun=internet&PHRASE_END -> on",
            "!~work|~invest|interested|job|career [in] "
            "noun=tv|television|youtube|instagram|netflix|facebook STOP -> on",
            "[in|at] the ORDINAL noun=floor&PHRASE_END -> on",
            "~talk|~speak COMPLEMENT* [in|at|by] the noun=phone&PHRASE_END -> on",
            "BE|SUBJECT_BE [in] noun=vacation&PHRASE_END -> on",
            "BE|SUBJECT_BE [in] noun=home BOUNDARY -> at",
            "BE|SUBJECT_BE [in] noun=work now|today -> at",
            "BREAK [on|at|to] my noun=opinion COMMA|SUBJECT|CONTRACTION|DETERMINER -> in",
            "NOUN|VERB [in] noun=home BOUNDARY&!and|or -> at",
            "[in|on] the same noun=time BOUNDARY&!as -> at",
            "[on|at] my|your free|spare noun=time -> in",
            "STOP [in] the other noun=hand COMMA|SUBJECT -> on",
            "!~invest|interested [in] the noun=radio STOP -> on",
            "~go [to|in] noun=vacation&PHRASE_END BOUNDARY&!in|with|at|on -> on",
            "BE|SUBJECT_BE|~wait [in] the bus noun=stop BOUNDARY -> at",
            "BE [in] a|the noun=party STOP|PAST_TIME -> at",
            "it|them|movies|videos|series|time|available|~watch|~see [in|at] "
            "noun=netflix|youtube|instagram|facebook|tv&PHRASE_END BOUNDARY -> on",
            "time|friends|photos|~post [in] social noun=media|networks -> on",
            "BREAK|CONJUNCTION [in|on] the noun=moment COMMA|i|i'm|we -> at",
            "BE|SUBJECT_BE [in] noun=work STOP -> at",
            "~stay|~work|~cook|~study|time|alone|stuck|it|movies [in|on] noun=home "
            "all|a|more|with|BOUNDARY -> at",
            "BE|SUBJECT_BE|~go [in] a noun=diet BOUNDARY -> on",
            "BREAK|CONJUNCTION [in] noun=first COMMA|SUBJECT|it -> at",
            "BREAK [for] my noun=opinion COMMA|SUBJECT|CONTRACTION|it -> in",
            "BREAK|CONJUNCTION [on] the noun=beginning COMMA|SUBJECT|it|of -> at",
            "STOP [according to noun=me] COMMA|SUBJECT_START|SUBJECT -> in my opinion",
            "STOP|COMMA [in] the noun=end of the|this movie|film|story|book|day|month|year|week "
            "-> at",
            "ORDER_ITEM|rice|bread|eggs|cereal|toast|fruit [in] noun=MEAL STOP|COMMA|every -> for",
            "it|there|MOTION_VERB|~live|~study|~learn [by] POSSESSIVE noun=own STOP|COMMA -> on",
            "[in] my|our noun=balcony BOUNDARY -> on",
        ],
        "With “{noun}”, the set phrase uses “{corrected}”, not “{original}”.",
        "“{noun}” 표현에는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
]
