"""Missing, unnecessary and wrong prepositions."""

from malmun.ai.rules.english.rule import Rule

OBJECT = "DETERMINER|OBJECT_PRONOUN&!every|this|that|each"
VERB_USE = "!DETERMINER|ADJECTIVE"

RULES = [
    Rule(
        "unnecessary",
        [
            "[verb=~discuss|~mention|~explain|~describe|~consider|~emphasize&!mention|mentions "
            "preposition=about] !NUMBER|half -> {verb}",
            "SUBJECT|NEGATIVE_DO|to|MODAL [verb=mention preposition=about] -> {verb}",
            "[verb=~marry&!married preposition=with|to] !children|kids -> {verb}",
            "SUBJECT [verb=married preposition=with|to] -> {verb}",
            "SUBJECT|to|MODAL|SUBJECT_MODAL|please|NEGATIVE_DO [verb=~contact "
            "preposition=to|with] OBJECT_PRONOUN|DETERMINER -> {verb}",
            "SUBJECT|to|MODAL|SUBJECT_MODAL|please|NEGATIVE_DO|you "
            "[verb=~call|~ask|~tell|~email|~text|~phone|~thank&!called preposition=to] "
            "OBJECT_PRONOUN|POSSESSIVE -> {verb}",
            "SUBJECT [verb=called preposition=to] OBJECT_PRONOUN|POSSESSIVE NOUN? PAST_TIME "
            "-> called",
            "SUBJECT|to|MODAL|please|NEGATIVE_DO|you [verb=~answer preposition=to] "
            "POSSESSIVE|the|this question|questions|email|message -> {verb}",
            "SUBJECT|to|MODAL|SUBJECT_MODAL|NEGATIVE_DO [verb=~visit|~reach|~enter|~approach "
            "preposition=to] DETERMINER|PLACE_NAME|NAME -> {verb}",
            "[verb=~attend preposition=to|in|at] DETERMINER? "
            "meeting|class|conference|party|wedding|lecture|seminar|school|event|classes "
            "-> {verb}",
            "[verb=~enter preposition=into|in] DETERMINER "
            "room|building|classroom|house|store|office -> {verb}",
            "[verb=~resemble preposition=with|to] -> {verb}",
            f"{VERB_USE} [verb=MOTION_VERB|~get|~arrive|~study|~live preposition=to|in] "
            "abroad|overseas|upstairs&PHRASE_END -> {verb}",
            f"{VERB_USE} [verb=~go|~come|~get|~return|~walk|~drive preposition=to] "
            "home|there|here|downtown&PHRASE_END !AUXILIARY -> {verb}",
            "~go|~come|~get [verb=back preposition=to] home&PHRASE_END -> back",
            "[verb=despite preposition=of] -> despite",
            "SUBJECT|to [verb=~lack preposition=of] -> {verb}",
            "!DETERMINER [verb=near preposition=from] DETERMINER|here|PLACE_NAME -> near",
        ],
        "“{verb}” needs no “{preposition}” here. Say just “{corrected}”.",
        "여기서는 “{verb}” 뒤에 전치사(“{preposition}”)를 쓰지 않아요.",
    ),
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
        ],
        "A time phrase with “{phrase}” needs no “{preposition}” before it.",
        "“{phrase}” 같은 시간 표현 앞에는 전치사(“{preposition}”)를 쓰지 않아요.",
    ),
    Rule(
        "missing",
        [
            f"{VERB_USE} [verb=~listen] DETERMINER|OBJECT_PRONOUN|music|songs|podcasts|radio|"
            "LANGUAGE|k-pop|jazz|classical|pop&!every|this|that|you|it|each -> {verb} to",
            f"{VERB_USE} [verb=~wait] me|you|him|them|us BOUNDARY -> {{verb}} for",
            f"{VERB_USE} [verb=~wait] the|my|your|a|our "
            "PERSON_NOUN|PERSON_NOUNS|VEHICLE|reply|answer|order|food|results|call&PHRASE_END "
            "BOUNDARY -> {verb} for",
            f"{VERB_USE}|STOP [verb=~go|~move|~travel|~fly|~come] "
            "PLACE_NAME|DESTINATION&PHRASE_END&!work -> {verb} to",
            "SUBJECT ADVERB* [verb=~go] work BOUNDARY&!on|out|with|for -> {{verb}} to",
            f"{VERB_USE} [verb=~go|~come] the|my|a|your|our FACILITY_MODIFIER? "
            "FACILITY|house|party|restaurant|hospital|cafe|concert|market|hometown|movies "
            "-> {verb} to",
            "ever|never|have|has|SUBJECT_HAVE [verb=been] PLACE_NAME&PHRASE_END -> been to",
            "[verb=~arrive] the|my|our FACILITY|hospital|restaurant|house -> {verb} at",
            "[verb=~arrive|~live] PLACE_NAME&PHRASE_END -> {verb} in",
            "[verb=~explain|~suggest] me|us DETERMINER|WH_WORD|about -> {verb} to",
            "SUBJECT|to|NEGATIVE_DO [verb=~say|~talk|~speak|~reply|~apologize|~belong] "
            "me|him|them|us -> {verb} to",
            "SUBJECT|to|please|MODAL [verb=~reply|~respond] my|your|the|his "
            "email|message|letter|question -> {verb} to",
            "SUBJECT|NEGATIVE_DO ADVERB? [verb=~agree|~disagree] me|him|them|you BOUNDARY "
            "-> {verb} with",
            "[verb=~depend] the|your|my|you -> {verb} on",
            f"{VERB_USE} [verb=~look] me|the|this|my picture|photo|STOP -> {{verb}} at",
            "BE|SUBJECT_BE [verb=looking] a|an "
            "job|room|hotel|apartment|gift|pharmacy|restaurant|place -> looking for",
            "[verb=~apply] this|the|a job|position|visa&PHRASE_END -> {verb} for",
            "SUBJECT|to|don't [verb=~worry] it STOP -> {verb} about",
            "BE|SUBJECT_BE ADVERB|DEGREE|so|not* [verb=interested|allergic|responsible] NOUN|"
            "PLURAL|GERUND&!ANY_ADVERB|PERSON_NOUN|PERSON_NOUNS|party|parties|citizen|citizens "
            "-> {verb} {verb:preposition}",
            "BE|SUBJECT_BE ADVERB|DEGREE|so|not* [verb=afraid|proud|scared] "
            "PLURAL|you|him|me|them BOUNDARY -> {verb} of",
            "~take [verb=care] POSSESSIVE|me|him|them|the -> care of",
            "~look [verb=forward] GERUND|your|the -> forward to",
            "i [verb=kind] like|love|want -> kind of",
            "SUBJECT ADVERB* [verb=~major] NOUN|LANGUAGE&!ANY_ADVERB -> {verb} in",
            "i'm|am ADVERB|DEGREE|not* [verb=good] GERUND&ACTIVITY_VERB&!looking|going STOP "
            "-> good at",
            "[verb=up|starts|start|begins|meet|leaves|opens|closes] NUMBER|one o'clock -> {verb} "
            "at",
            "[verb=born] YEAR|PLACE_NAME&PHRASE_END -> born in",
            "!DETERMINER [verb=~wait] her|his PERSON_NOUN|PERSON_NOUNS BOUNDARY -> {verb} for",
            "BE|SUBJECT_BE [verb=looking] my|the "
            "phone|keys|key|wallet|bag|passport|station|exit|restroom STOP -> looking for",
            "~say [verb=hello|hi|goodbye|sorry] POSSESSIVE|him|them|me -> {verb} to",
            "SUBJECT|to|MODAL [verb=~talk|~speak] my|the|your|a PERSON_NOUN|PERSON_NOUNS "
            "BOUNDARY -> {verb} to",
            "[verb=~remind object=me] POSSESSIVE NOUN|PLURAL STOP -> {verb} me of",
            "BE|SUBJECT_BE [verb=thinking] my|your NOUN STOP -> thinking about",
            "STOP [verb=thanks] your|the NOUN BOUNDARY -> thanks for",
            "~thank [verb=you] your NOUN BOUNDARY -> you for",
            "~go|~come [verb=back] work|school|PLACE_NAME STOP|TIME_ADVERB -> back to",
            "[verb=~pay] the|my dinner|lunch|meal|coffee|food STOP -> {verb} for",
            "SUBJECT|to|let's [verb=~talk] this|that|it STOP -> {verb} about",
        ],
        "“{verb}” needs a preposition before what follows: “{corrected}”.",
        "“{verb}” 뒤에 전치사가 필요해요. “{corrected}”처럼 말해요.",
    ),
    Rule(
        "after_verb",
        [
            "word=~depend [of|to|in|from] !part|large|some|a -> on",
            "word=~arrive [to] DETERMINER? FACILITY_MODIFIER? "
            "FACILITY|hospital|restaurant|house|school|party -> at",
            "word=~arrive [to] work STOP|late|at|early -> at",
            "word=~arrive [to] PLACE_NAME&PHRASE_END&!incheon -> in",
            "word=~live [at|on] PLACE_NAME&PHRASE_END&!jeju|hawaii|taiwan -> in",
            "word=~go [in|at] PLACE_NAME&PHRASE_END -> to",
            "word=~graduate [at|in|of] DETERMINER? high? university|college|school -> from",
            "word=~listen [at|for|about] music|songs|me&PHRASE_END -> to",
            "word=~wait [to] me|him|them|us|you -> for",
            "word=~agree [to] me|you|him|them BOUNDARY -> with",
            "word=~participate [to|at|on] DETERMINER "
            "meeting|event|project|contest|program|discussion|competition&PHRASE_END -> in",
            "word=~focus|~concentrate [to|at] POSSESSIVE|the|GERUND -> on",
            "word=~major [at|of|on] NOMINAL -> in",
            "~look word=forward [for|on] -> to",
            "word=~stay [in] home&PHRASE_END -> at",
            "word=~spend a? lot|lots? of? much|some|more? money [for|to] "
            "clothes|food|games|books|shopping -> on",
            "word=~consist [with|in] NUMBER -> of",
            "word=~laugh [to|on] me|him|her|us -> at",
            "~get word=married [with] OBJECT_PRONOUN|POSSESSIVE|a&!my|our|their -> to",
            "word=~think [in|on] GERUND&ACTIVITY_VERB -> about",
            "word=~go [at] the|a FACILITY|party|restaurant&PHRASE_END BOUNDARY|twice -> to",
            "word=based [in|of] a|an true? book|story|novel|game -> on",
            "in word=love [of|to] DETERMINER|him|her|you -> with",
        ],
        "With “{word}”, use “{corrected}” here, not “{original}”.",
        "여기서 “{word}” 뒤에는 “{original}” 대신 “{corrected}” 전치사를 써요.",
    ),
    Rule(
        "after_adjective",
        [
            "BE|SUBJECT_BE|you ADVERB|DEGREE|so|not* word=interested [about|at|on|for|of|with] "
            "!all|first|a -> in",
            "word=interested [to] NOUN|PLURAL|GERUND&!BASE -> in",
            "word=afraid|scared [from|to|about|with] PLURAL|GERUND&!BASE -> of",
            "word=proud|jealous [about|for|with|on|to] OBJECT_PRONOUN|POSSESSIVE|myself -> of",
            "word=responsible [of|about] -> for",
            "word=allergic|addicted [of|with|on|for|from] NOMINAL|GERUND -> to",
            "word=similar [with|as] DETERMINER|mine|yours|OBJECT_PRONOUN|PLACE_NAME|LANGUAGE -> to",
            "word=different [with|of] mine|yours|ours|PLACE_NAME|LANGUAGE -> from",
            "BE|SUBJECT_BE word=married [with] a|an|him|her|my "
            "PERSON_NOUN|LANGUAGE|BOUNDARY&!child|baby|kid|son|daughter|dog|cat -> to",
            "word=satisfied [about|of|to|on] DETERMINER -> with",
            "word=worried [of|on] DETERMINER|OBJECT_PRONOUN -> about",
            "word=famous [of|about] -> for",
            "word=famous [with] its -> for",
            "BE|SUBJECT_BE word=full [with] people|PLURAL -> of",
            "SUBJECT_PRONOUN|PERSON_NOUN|SUBJECT_BE&!it|it's|that's BE? ADVERB|DEGREE|so|not* "
            "word=good|bad [in|on] LANGUAGE|SPORT|math|sports|cooking|singing|swimming|dancing|"
            "drawing|speaking|playing|making -> at",
            "word=angry [to|on] me|him|her|you|them -> with",
            "the word=mood [of] a|some|one -> for",
            "STOP the? word=same [to] me STOP|also|too -> for",
        ],
        "“{word}” goes with “{corrected}”, not “{original}”.",
        "“{word}” 뒤에는 “{original}” 대신 “{corrected}” 전치사를 써요.",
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
            "[since|during] amount=a|an unit=hour|year|month STOP -> for",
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
        ],
        "With “{noun}”, the set phrase uses “{corrected}”, not “{original}”.",
        "“{noun}” 표현에는 “{original}” 대신 “{corrected}” 형태를 써요.",
    ),
]
