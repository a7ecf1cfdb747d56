"""Missing, unnecessary and wrong prepositions."""

from malmun.ai.rules.english.rule import Rule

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
            "SUBJECT|NEGATIVE_DO ADVERB* [verb=like|likes|need|needs preposition=of] !course -> "
            "{verb}",
            "SUBJECT|NEGATIVE_DO|to ADVERB* [verb=~miss|~affect|~help|~watch preposition=to] "
            "POSSESSIVE|OBJECT_PRONOUN|everyone|people|tv -> {verb}",
            "[verb=~go preposition=to] out|outside|inside&PHRASE_END -> {verb}",
            "!DETERMINER [verb=near preposition=of] DETERMINER|here|PLACE_NAME -> near",
        ],
        "“{verb}” needs no “{preposition}” here. Say just “{corrected}”.",
        "여기서는 “{verb}” 뒤에 전치사(“{preposition}”)를 쓰지 않아요.",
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
            "SUBJECT ADVERB* [verb=~go] work BOUNDARY&!on|out|with|for -> {verb} to",
            f"{VERB_USE} [verb=~go|~come] the|my|a|your|our FACILITY_MODIFIER? "
            "FACILITY|house|party|restaurant|hospital|cafe|concert|market|hometown|movies "
            "-> {verb} to",
            "ever|never|have|has|SUBJECT_HAVE [verb=been] PLACE_NAME&PHRASE_END -> been to",
            "[verb=~arrive] the|my|our FACILITY|hospital|restaurant|house -> {verb} at",
            "[verb=~arrive|~live] PLACE_NAME&PHRASE_END -> {verb} in",
            "[verb=~explain person=me|us determiner=DETERMINER noun=NOMINAL&!one?] "
            "STOP|again|please|one|in -> {verb} {determiner} {noun} to {person}",
            "[verb=~explain] me|us DETERMINER|WH_WORD|about -> {verb} to",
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
            "[verb=listening] DETERMINER|music|songs|podcasts|radio&!every|this|that|each "
            "BOUNDARY -> listening to",
            "[verb=because] the|this|that|POSSESSIVE COMMON_ADJECTIVE? NOUN|PLURAL&!VERB STOP "
            "-> because of",
            "[verb=because] covid|coronavirus|work|that|this STOP -> because of",
            "~thank [verb=you] GERUND&COMMON_VERB -> you for",
            "BREAK [verb=thanks] GERUND&COMMON_VERB -> thanks for",
            "a big|huge|great? [verb=fan] NAME|the|his|her|this BOUNDARY|NOMINAL -> fan of",
            "HAVE|are|~spend|~watch|~eat|~buy|~meet a [verb=lot] "
            "COUNT_NOUNS|MASS|time&!THIRD_PERSON|fun -> lot of",
            "what|which|this|that|all|any [verb=kind|kinds|type|types] "
            "movie|movies|music|food|books|film|films|games|things -> {verb} of",
            "is|was|it's|he's|she's [verb=one] my|the favorite|favorites|favourite|best|most -> "
            "one of",
            "[verb=most] the time BOUNDARY -> most of",
            "~go|~get [verb=out] the|my house|home BOUNDARY -> out of",
            "SUBJECT ADVERB* [verb=~agree|~disagree] that|this STOP -> {verb} with",
            "in [verb=touch] POSSESSIVE|them|him|people|friends -> touch with",
            "SUBJECT ADVERB* [verb=~graduate] the|my? university PAST_TIME|in|STOP -> {verb} from",
            "[verb=due] the|this|covid|work|my NOUN|BOUNDARY&!TIME_UNIT|WEEKDAY|PERIOD|DAY_PART "
            "-> due to",
            "!BE|SUBJECT_BE [verb=instead] GERUND&COMMON_VERB COMPLEMENT* COMMA|i -> instead of",
            "[verb=because] the COMMON_ADJECTIVE? "
            "rain|weather|virus|pandemic|traffic|ending|story|situation STOP -> because of",
            "~spend more|some|POSSESSIVE? [verb=time] my|our family|PERSON_NOUNS BOUNDARY -> "
            "time with",
            "SUBJECT|to ADVERB* [verb=~play] my|our PERSON_NOUN|PERSON_NOUNS BOUNDARY -> "
            "{verb} with",
            "SUBJECT|to|MODAL ADVERB* [verb=~talk|~chat] my|our PERSON_NOUN|PERSON_NOUNS|family "
            "online -> {verb} with",
            "what do you [verb=think] this|that|the COUNT_NOUN|film? QUESTION_MARK -> think about",
            "BE|SUBJECT_BE ADVERB|DEGREE|so|not* [verb=interested] it|them|this|that STOP -> "
            "interested in",
            "[verb=because] the ADJECTIVE? snow|storm|noise|heat|price|cost|typhoon|delay STOP "
            "-> because of",
            "to|MODAL|SUBJECT [verb=~listen] both|other|everyone|others -> {verb} to",
            "in [verb=front] the|POSSESSIVE FACILITY_MODIFIER? "
            "FACILITY|house|building|school|cafe BOUNDARY -> front of",
            "BE|SUBJECT_BE in [verb=charge] GERUND&!~start|~begin -> charge of",
            "BE|SUBJECT_BE ADVERB? [verb=looking] a|an COMMON_ADJECTIVE|COMPARATIVE "
            "job|room|hotel|apartment|house|place|car BOUNDARY -> looking for",
            "[verb=~prepare] the|my toeic|toefl|ielts BOUNDARY|exam|test|these -> {verb} for",
            "to|MODAL|SUBJECT_MODAL [verb=talk] you STOP|about|again|later|soon -> talk to",
            "SUBJECT [verb=~apologize] her|you STOP|for -> {verb} to",
            "~pay [verb=attention] this|it|me|the|POSSESSIVE STOP|teacher|details|health "
            "-> attention to",
            "SUBJECT|to [verb=~ask] help|advice|directions STOP -> {verb} for",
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
            "!to word=~go [in|at] PLACE_NAME&PHRASE_END -> to",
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
            "~want|~like|~plan to word=go [in|at] PLACE_NAME&PHRASE_END -> to",
            "word=~go [at] the|a FACILITY|party|restaurant&PHRASE_END BOUNDARY|twice -> to",
            "word=based [in|of] a|an true? book|story|novel|game -> on",
            "in word=love [of|to] DETERMINER|him|her|you -> with",
            "word=~work [of] home -> from",
            "word=~think [in] POSSESSIVE|it|that|this future|family|STOP -> about",
            "word=~care [with] DETERMINER|it BOUNDARY|NOUN&!needs -> about",
            "~pay word=attention [on|in|at] DETERMINER|it|WH_WORD "
            "STOP|details|words|story|plot|health -> to",
            "word=~go [in|at] the beach|cinema|gym|mall|supermarket|movies|theater BOUNDARY -> to",
            "word=~travel|~move [for|at] PLACE_NAME&PHRASE_END -> to",
            "word=~focus|~concentrate [in|of] POSSESSIVE|GERUND|it|this|that|work -> on",
            "~look word=forward [of|in] GERUND|it -> to",
            "~fall in word=love [for|by] him|her|it|a -> with",
            "word=~prefer NOUN|PLURAL|GERUND [than] NOUN|PLURAL|GERUND -> to",
            "word=~agree [in|on|about] you|him|her|me STOP|COMMA -> with",
            "word=~live [on] a|an ADJECTIVE* city|town|village|house|apartment&PHRASE_END -> in",
            "word=based [in|of] a|an? real|true event|events|story|stories|facts -> on",
            "~spend a? lot|lots? of? much|some|more? word=money [in] "
            "education|clothes|food|games|books|things BOUNDARY -> on",
            "word=~live|~work|~grow up? [in] a ADJECTIVE? farm&PHRASE_END -> on",
            "word=born [at|on] PLACE_NAME&PHRASE_END&!jeju|hawaii|taiwan -> in",
            "SUBJECT word=came|moved [in] PLACE_NAME&PHRASE_END in|PAST_TIME|to|for|when -> to",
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
            "is|it's|are|not|very word=good|bad|healthy [to] POSSESSIVE|the "
            "health|body|mind|environment|eyes|skin "
            "-> for",
            "is|was|it's ADVERB|DEGREE|so|not* word=difficult|hard|easy|impossible|convenient "
            "[to] me|us|him|them to|STOP|because "
            "-> for",
            "word=close|next [from] POSSESSIVE|the -> to",
            "word=different [of] the|my|this|that|other|what -> from",
            "word=tired|sick [to|with] GERUND&COMMON_VERB -> of",
            "word=fan [for|to] NAME|GENERIC|movies -> of",
            "word=addicted [in] NOMINAL|GERUND -> to",
            "BE|SUBJECT_BE ADVERB|DEGREE|so* word=different [with] POSSESSIVE "
            "country|culture|hometown|language BOUNDARY -> from",
            "BE|SUBJECT_BE ADVERB|DEGREE|so* word=similar [with] NOMINAL STOP -> to",
        ],
        "“{word}” goes with “{corrected}”, not “{original}”.",
        "“{word}” 뒤에는 “{original}” 대신 “{corrected}” 전치사를 써요.",
    ),
    Rule(
        "indirect_object",
        [
            "[verb=~suggest|~recommend person=me|us] a|an|some|any|another -> {verb}",
        ],
        "“{verb}” takes the thing directly. Leave out “{person}”, or add “to {person}” "
        "after the thing.",
        "“{verb}” 바로 뒤에는 사람을 쓰지 않아요. “{person}” 없이 말하거나 "
        "뒤에 “to {person}”처럼 붙여요.",
        is_doubtful=True,
    ),
]
