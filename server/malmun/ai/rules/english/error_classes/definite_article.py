"""A missing "the", and articles before nouns that take none."""

from malmun.ai.rules.english.rule import Rule

RULES = [
    Rule(
        "missing_definite",
        [
            "MOTION_VERB|~get|way|~take me|us|back? to [FACILITY_MODIFIER? "
            "FACILITY&PHRASE_END&!bank|exit|store|park] -> the {original}",
            "went|go|goes|walk|way to [FACILITY_MODIFIER? bank|store|park] "
            "BOUNDARY&!here|there|in|near|on -> the {original}",
            "where is|are [FACILITY_MODIFIER? FACILITY&PHRASE_END] -> the {original}",
            "where's [FACILITY_MODIFIER? FACILITY&PHRASE_END] -> the {original}",
            "at|in|from|near [FACILITY_MODIFIER? FACILITY&PHRASE_END&!theater|cinema|office] "
            "BOUNDARY&!to|LIST_SEPARATOR -> the {original}",
            "in [DAY_PART] BOUNDARY&!and|or -> the {original}",
            "on|use|using [internet&PHRASE_END] -> the internet",
            "BE|SUBJECT_BE|at|in|have|has [same] !here|to -> the same",
            "BE|SUBJECT_BE|of [SUPERLATIVE&!best|least] NOUN&!GERUND -> the {original}",
            "BE|SUBJECT_BE [SUPERLATIVE&!best|least] in DETERMINER "
            "class|family|team|world|school|company -> the {original}",
            "BE|SUBJECT_BE [best] NOUN&!known|ADJECTIVE|VERB -> the best",
            "BE|SUBJECT_BE [best] COUNT_NOUN|way|part|film|time -> the best",
            "BE|SUBJECT_BE|of [most LONG_ADJECTIVE] COUNT_NOUN|COUNT_NOUNS -> the {original}",
            "most|all of [time] BOUNDARY&!and -> the time",
            "in [world|past] BOUNDARY&!and|or -> the {original}",
            "on [ORDINAL floor] -> the {original}",
            "to|in|from|~visit [usa|uk|philippines|netherlands&PHRASE_END] -> the {original}",
            "to|in|from|~visit [united states|kingdom] BOUNDARY -> the {original}",
            "!DETERMINER ~open|~close|~lock&!GERUND [door|window] STOP|please|for -> the "
            "{original}",
            "during|since|before|after|of|in [pandemic&PHRASE_END] -> the pandemic",
            "since|before|after|when [pandemic] started|began -> the pandemic",
            "at|in [beginning|end] BOUNDARY&!and|or|to -> the {original}",
            "at [moment] BOUNDARY -> the moment",
            "in [middle] of -> the middle",
            "for|BE|SUBJECT_BE [ORDINAL time] BOUNDARY -> the {original}",
            "on [news] BOUNDARY&!LIST_SEPARATOR -> the news",
            "STOP [weather] is|was -> the weather",
            "how is|was [weather] -> the weather",
            "all|around|over [world] BOUNDARY -> the world",
            "~take|~miss [subway] BOUNDARY -> the subway",
            "~miss [bus|train] BOUNDARY -> the {original}",
            "BE|SUBJECT_BE [only] way|thing|person -> the only",
            "~turn on|off [light|heater|radio|computer] STOP|please|when -> the {original}",
            "STOP [sun|moon|sky] is|was|rises -> the {original}",
            "BE|what's [name|price|capital|meaning|purpose|end] of DETERMINER|PLACE_NAME -> the "
            "{original}",
            "is|was|it's [last|next] VEHICLE|stop&PHRASE_END STOP|to|of -> the {original}",
            "to|at [FACILITY_MODIFIER stop|station] BOUNDARY -> the {original}",
            "BE|SUBJECT_BE on [left|right] STOP|side -> the {original}",
            "~like|~love|~hate|~enjoy|~understand|about|because|think|but|STOP "
            "[WORK_PART&!ending] STOP|is|was|of -> the {original}",
            "~like|~love|~hate|~understand|think|STOP [ending] is|was|of -> the ending",
            "SUBJECT ADVERB|NEGATIVE_DO* ~like|~love [ending] STOP -> the ending",
            "VERB|BE|SUBJECT_BE|about|of|STOP&!PARTICIPLE [main] "
            "character|actor|actress|reason|problem|thing|role&PHRASE_END -> the main",
            "STOP|because|think [COUNT_NOUN|film|economy|government&!PERSON_NOUN|GERUND|MASS|"
            "video|egg|apple|banana|tomato] is|was ADVERB|DEGREE|so+ COMMON_ADJECTIVE -> the "
            "{original}",
            "STOP|because|think [internet] is|was|has|THIRD_PERSON&!PLURAL -> the internet",
            "!STOP in [near? future] STOP|COMMA|i|we|because -> the {original}",
            "~feel|~think|~do|~stay|~remain|almost|still|exactly|about [same] "
            "BOUNDARY|thing|way&!here|to -> the same",
            "VERB|with|for|on&!GERUND|PARTICIPLE|exact [same] NOUN|PLURAL&PHRASE_END&!day|sex "
            "BOUNDARY -> the same",
            "~like|~love|~prefer|~watch|~see [first|second|third|last] "
            "one|movie|film|part|season|episode&PHRASE_END -> the {original}",
            "BE|SUBJECT_BE [worst] STOP -> the worst",
            "one of [SUPERLATIVE|most] ADJECTIVE|NOUN|PLURAL -> the {original}",
            "~listen to [radio] BOUNDARY&!LIST_SEPARATOR -> the radio",
            "from|through|with|via|~surf|~browse [internet&PHRASE_END] BOUNDARY -> the internet",
            "due|thanks to [pandemic&PHRASE_END] -> the pandemic",
            "~travel|~save|~change|~see|~explore [world] BOUNDARY -> the world",
            "~go|~come to [cinema|movies|countryside] BOUNDARY -> the {original}",
            "VERB|it|home|there&!~get|~take|~give all [time] STOP|because|but -> the time",
            "on [other] hand -> the other",
            "by [way] COMMA|SUBJECT|DO|WH_WORD -> the way",
            "for [rest] of -> the rest",
            "~like|~love|is|was [part|scene|moment] where|when -> the {original}",
            "~like|~love|~hate [way] SUBJECT_PRONOUN|that|the -> the way",
            "STOP|because|think [acting|movie|film|story|book] is|was ADVERB? COMMON_ADJECTIVE "
            "BOUNDARY -> the {original}",
            "one of [COUNT_NOUNS|VARIABLE_NOUNS&PHRASE_END] BOUNDARY|that -> the {original}",
            "~tell|~know|~remember|~forget|~like|~love|~understand me? "
            "[story|name|title|end|beginning|meaning|idea|rest] of -> the {original}",
            "MOTION_VERB to [gym|library|park|pool|beach|office] NUMBER times -> the {original}",
            "SUBJECT&i|he|she BE [youngest|oldest|eldest] STOP|one|child -> the {original}",
            "i'm|he's|she's [youngest|oldest|eldest] STOP|one|child -> the {original}",
            "at [age] of NUMBER -> the age",
            "in|to|from [countryside] BOUNDARY -> the countryside",
            "appointment with [dentist|doctor&PHRASE_END] BOUNDARY -> the {original}",
            "~work|BE|SUBJECT_BE|COMMA in [marketing|sales|finance|accounting|hr|design|planning "
            "department] BOUNDARY -> the {original}",
            "~see|~visit [eiffel|great tower|wall] -> the {original}",
            "~care|~think|~worry|good|bad about|for [environment&PHRASE_END] "
            "BOUNDARY&!LIST_SEPARATOR -> the environment",
            "~protect|~save|~help [environment&PHRASE_END] BOUNDARY&!LIST_SEPARATOR "
            "-> the environment",
            "STOP in [future] i|we want|would|hope|plan -> the future",
        ],
        "Your listener knows which one you mean, so “{original}” needs “the”.",
        "듣는 사람도 어느 것인지 아는 대상이라서 “{original}” 앞에 “the”가 필요해요.",
    ),
    Rule(
        "unnecessary",
        [
            "to|in|from|~visit [the noun=PLACE_NAME&PHRASE_END] "
            "STOP|PAST_TIME|FUTURE_TIME|for|with|now -> {noun}",
            "~play [the|a noun=SPORT&PHRASE_END] BOUNDARY -> {noun}",
            "~eat|~skip [a noun=MEAL&PHRASE_END] STOP|at|every|TIME_ADVERB -> {noun}",
            "HAVE [a noun=breakfast] STOP|at|every|TIME_ADVERB -> breakfast",
            "~speak|~study|~learn [the|an|a noun=LANGUAGE&PHRASE_END] "
            "STOP|TIME_ADVERB|every|very|well|for -> {noun}",
            "MOTION_VERB COMPLEMENT* by [a noun=VEHICLE&PHRASE_END] -> {noun}",
            "~go to [the noun=bed] early|late|at -> bed",
            "[a|an|the noun=my|your|our|their] NOMINAL|ADJECTIVE -> {noun}",
            "BE|SUBJECT_BE [a|an "
            "noun=happy|tired|hungry|busy|sick|angry|beautiful|delicious|expensive|difficult] "
            "STOP -> {noun}",
            "PREPOSITION|~get|had [the noun=covid] BOUNDARY|PAST -> {noun}",
            "~love|~like|~enjoy|with [the noun=nature] STOP|COMMA|and|because|so -> nature",
            "~stay|~work|BE|SUBJECT_BE at [the noun=home] STOP|TIME_ADVERB|all|because -> home",
            "STOP [the noun=most] people|PERSON_NOUNS|of -> most",
            "VERB|of [the noun=both] STOP -> both",
            "~like|~love|~visit [the noun=PLACE_NAME&PHRASE_END] STOP|because|very -> {noun}",
            "BE|SUBJECT_BE [a noun=very] COMMON_ADJECTIVE&!NOUN STOP -> very",
            "~watch [the noun=netflix|youtube] BOUNDARY -> {noun}",
            "~go to [the noun=work] STOP|by|every -> work",
            "are|were|~like|~love|they're|we're [a|an adjective=COMMON_ADJECTIVE* "
            "noun=COUNT_NOUNS|VARIABLE_NOUNS&PHRASE_END] BOUNDARY&!and|or -> {adjective} "
            "{noun}",
            "HAVE|~eat|~drink [a adjective=free|junk|fast noun=time|food&PHRASE_END] BOUNDARY "
            "-> {adjective} {noun}",
            "~travel|~commute by [the noun=VEHICLE] STOP|CONJUNCTION|every -> {noun}",
            "~work well|better|best? under [the noun=pressure] STOP|CONJUNCTION -> pressure",
            "!and [the modifier=social|climate|global noun=media|change|warming&PHRASE_END] "
            "STOP|has|have|is|CONJUNCTION -> {modifier} {noun}",
            "i|we was|were in [the modifier=high|middle|elementary noun=school] STOP|COMMA|i|we "
            "-> {modifier} school",
            "degree|~major in [the modifier=computer|business|english? "
            "noun=science|economics|engineering|marketing|psychology|literature|accounting|law|"
            "biology|chemistry&PHRASE_END] BOUNDARY&!of -> {modifier} {noun}",
            "documentary|documentaries|~talk|~argue about [the noun=nature|politics] STOP|and "
            "-> {noun}",
            "HAVE|in [a adjective=good|bad|poor noun=health&PHRASE_END] BOUNDARY "
            "-> {adjective} health",
            "STOP|COMMA|~think [the noun=health|happiness|education|love] is the most important "
            "-> {noun}",
            "STOP|~think [the noun=life] in PLACE_NAME|big|cities|a -> life",
            "STOP|~think [the noun=PLACE_NAME] is|has -> {noun}",
            "~go to [the noun=work] at NUMBER|CLOCK_TIME -> work",
        ],
        "“{noun}” takes no article here. Say just “{corrected}”.",
        "여기서는 “{noun}” 앞에 관사를 쓰지 않아요.",
    ),
]
