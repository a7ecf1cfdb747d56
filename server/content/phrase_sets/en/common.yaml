# Phrase sets shared by every English level. See docs/content.md.
sets:
  # Functions
  apology: [sorry, apologise|apology|apologies, my fault|mistake|bad, forgive|pardon me, i am afraid, i regret, i feel bad|terrible|awful]
  thanks: [thank|thanks|cheers|grateful|thankful|appreciate, kind|nice|sweet of you, that is kind]
  greeting:
    - hi|hello|hey|welcome
    - good morning|afternoon|evening
    - nice|good|glad|pleased|happy|great|lovely to meet|see
    - nice meeting
    - how are you
    - pleasure
  reason:
    - because|since|cause|therefore
    - so i|we|it|you|they|he|she|that|there|my|the|can|could|please
    - as i|we|it|they|he|she|there
    - due|thanks|owing to
    - that|which|this is why
    - reason
    - in order to
    - given that
  example:
    - for example|instance
    - such as
    - like when
    - example
    - once
    - one time|day
    - last $period
    - in particular
    - i remember
    - recently
    - ago
    - when i|we $past
    - in my last|previous
  result:
    - as a result
    - in the end
    - finally|eventually|consequently|therefore|result|outcome
    - so i|we|it|they|now|the
    - end up
    - turn out
    - lead to
    - since then
    - after that
    - thanks to
    - now i|we|it|they
    - i|we learn|realise|manage
    - work out
  contrast:
    - but|however|although|though|whereas|yet|despite|nevertheless|nonetheless|while|unlike
    - on the other hand
    - even so|if
    - in spite of
    - that said
    - having said that
    - at the same time
    - then again
  request:
    - please
    - can|could|may|might i|we
    - can|could|would|will you
    - i|we would like|love|appreciate
    - i|we need|want
    - do you mind
    - is|would it ... possible
    - i wonder if|whether
    - i am|was wondering
    - any chance
    - is it okay|alright
    - is there any way
  question:
    - $wh_question
    - can|could|may|should|shall|do|did|will|would i|we|you|they
    - is|are|was|were there
    - is|was|does|did|will|would it|this|that
    - are|were you|they
    - have you
    - does the|he|she
    - tell me
    - let me know
    - like|want|need to know
    - wonder
  wh_question:
    - what|where|when|who|why|how|which is|are|was|were|do|does|did|can|could|should|will|would|shall|about
    - what time|kind|day|size|type
    - how much|many|long|often|far|soon|old
    - which $noun
  suggestion:
    - let us
    - how|what about
    - why do not we|you
    - why not
    - shall|should we
    - we|you could|can|should|might
    - suggest|recommend|propose
    - maybe|perhaps we|you
    - what if
    - would you like
    - do you want
  opinion:
    - i think|believe|feel|guess|suppose|reckon|find|prefer
    - i do not think|believe
    - in my opinion|view|experience
    - to|for me
    - personally
    - i would say
    - my view|opinion
  agreement:
    - yes|yeah|yep|sure|okay|alright|absolutely|definitely|certainly|exactly
    - of course
    - i agree
    - you are right
    - good|great|fair idea|point
    - sound good|great|fun|nice
    - no problem
    - love|happy|glad to
  refusal:
    - i|we can not
    - i|we will not
    - not able|possible|available
    - unable|unfortunately
    - no thanks|thank
    - i am afraid
    - rather not
    - have to pass|decline
    - say no
  offer: [i|we can|could|will, let me, shall|can i, would you like, do you want, happy|glad|willing to, offer, how about]
  liking: [like|love|enjoy|prefer|favourite|adore|fan, interested in, keen on, fond of, i am into]
  dislike: [not like|love|enjoy|want, hate|dislike, not ... fan, not stand, not interested|into|keen]
  inability:
    - can not
    - could not
    - not able
    - unable
    - not good|great at|with
    - bad|terrible|poor at
    - not know how
    - never
    - not yet
    - but not
    - i do not
  ask_where:
    - where
    - which way|floor|room|building|gate|platform
    - what floor|room
    - how do|can i|we get|go|find
    - looking for
    - is|are there
    - the way to
    - location|address
    - help ... find
  ask_when: [when, what time|day|date|month, which day|date|month, how soon|late|early|long, what ... hours|time|date|deadline|schedule]
  ask_price: [how much, price|cost|fee|fare|charge, is it|this|that free|expensive]
  my_name:
    - my name
    - i am $person_name
    - i am $noun $person_name
    - this is $noun $person_name
    - call me
    - this is $person_name
    - i am ... from
    - hi|hello|morning|afternoon|evening|everyone|you i am
    - name is
    - i am $noun i|and|nice
    - i am $noun my|a|an
    - i am $noun $noun i|from|and|nice
    - this is $noun $noun i|from
    - name is $noun
    - name is $noun $noun
  person_name:
    - $name
    - kim|lee|park|choi|jung|kang|cho|yoon|jang|lim|han|shin|kwon|hong|seo|hwang|ahn|yoo|bae|baek|jeong|ryu|mina|minji|minsu|minho|minjun|jisu|jisoo|jiwon|jiho|jihoon|jimin|jina|jiyoung|sujin|sumin|sora|suho|seojun|seoyeon|yuna|yujin|hana|hyun|jun|junho|jin|min|ji|eunji|dana|doyun
    - anna|alex|ben|chris|david|emma|john|james|maria|mike|sam|sarah|tom
  # Time
  time: [$clock_time, $part_of_day, now|soon|later|early|late, after|before lunch|work|class|dinner|breakfast|school, in $duration]
  clock_time:
    - at|by|until|till|before|after|around|about|from|to|past $number
    - $number o'clock|am|pm|thirty|fifteen
    - $number a|p m
    - $number forty five
    - $number in the morning|afternoon|evening
    - noon|midnight|midday
    - half|quarter past
  part_of_day: [morning|afternoon|evening|night|tonight|noon|lunchtime|midnight]
  day: [$weekday, today|tomorrow|tonight|yesterday|weekend|weekday, next|this|last week|month, every day, $month]
  weekday: [monday|tuesday|wednesday|thursday|friday|saturday|sunday, mondays|tuesdays|wednesdays|thursdays|fridays|saturdays|sundays]
  month: [january|february|march|april|june|july|august|september|october|november|december, in|of|next|last|this|until|from may]
  season: [spring|summer|autumn|winter, in|this|next|last fall]
  period: [second|minute|hour|day|night|week|weekend|month|quarter|year|semester|term, $season, $weekday]
  duration:
    - $number minute|hour|day|night|week|month|year|semester
    - $number more|extra minute|hour|day|night|week|month|year
    - a|an|few|several|many|some|another minute|hour|day|night|week|month|year|semester|while|moment
    - couple of minute|hour|day|night|week|month|year
    - all day|night|week|morning|afternoon|weekend|summer
    - long time
  frequency:
    - always|usually|often|sometimes|never|rarely|seldom|normally|daily|weekly|monthly|regularly|occasionally|everyday
    - every|each $period|morning|evening|afternoon
    - every other|$number
    - once|twice
    - $number times
    - $number day|night|hour a|per week|day
    - on weekends|weekdays
    - most days|mornings|evenings
  past_time: [yesterday|ago|earlier|recently, last $period|time, this morning, when i was, the other day, in $number|$month, on $weekday]
  future_time:
    - tomorrow|tonight|soon|later
    - next $period
    - this weekend|week|month|year|evening|afternoon|$season
    - in $duration
    - $weekday
    - $month
  # Everyday classes
  price: [$number dollar|won|euro|pound|cent|buck|yen, price|cost|fee|budget, cheap|expensive|free|affordable]
  place:
    - home|house|apartment|office|school|university|campus|library|classroom|gym|pool|park|beach|mountain|river|lake|sea|island|forest|garden|city|town|village|downtown|countryside
    - cafe|café|restaurant|bar|pub|bakery|cafeteria|canteen|shop|mall|market|supermarket|bank|hospital|pharmacy|church|temple|palace|castle|tower|museum|gallery|cinema|theatre|stadium|zoo|square|bridge
    - hotel|lobby|station|airport|stop|entrance|gate|exit|door|room|kitchen|lounge|hall|floor|building|centre|rooftop
    - my|your place
  food:
    - food|meal|snack|rice|bread|toast|noodle|pasta|spaghetti|pizza|burger|hamburger|cheeseburger|sandwich|salad|soup|stew|curry|steak|barbecue|bbq|sushi|ramen|taco|burrito|dumpling|fries|chip|sausage|bacon|ham|egg|omelette|cheese|cereal|yogurt|pancake|waffle|tofu
    - meat|beef|pork|chicken|lamb|fish|salmon|tuna|shrimp|seafood|vegetable|potato|tomato|mushroom|onion|carrot
    - kimchi|bibimbap|bulgogi|kimbap|gimbap|tteokbokki|japchae|samgyeopsal|galbi|ramyeon
    - hot dog
    - $fruit
    - $dessert
  fruit: [fruit|apple|banana|orange|grape|strawberry|peach|pear|melon|watermelon|mango|lemon|cherry|blueberry|pineapple|kiwi|tangerine]
  dessert: [dessert|cake|cheesecake|cookie|biscuit|chocolate|pie|muffin|donut|croissant|bagel|brownie|candy|pudding, ice cream]
  drink:
    - drink|coffee|tea|water|juice|milk|latte|americano|espresso|cappuccino|mocha|cola|coke|soda|sprite|lemonade|smoothie|milkshake|cocoa|beer|wine|cocktail|soju
    - hot chocolate
  country:
    - korea|japan|china|taiwan|vietnam|thailand|philippines|indonesia|malaysia|singapore|india|mongolia|australia|canada|america|usa|mexico|brazil|england|britain|uk|ireland|france|germany|spain|italy|switzerland|portugal|turkey|russia|egypt
    - new zealand
    - united states|kingdom
    - the us
  city:
    - seoul|busan|incheon|daegu|daejeon|gwangju|ulsan|suwon|jeju|jeonju|gyeongju|gangneung|sokcho|yeosu|tokyo|osaka|beijing|shanghai|taipei|bangkok|hanoi|sydney|melbourne|london|paris|rome|berlin|madrid|barcelona|toronto|vancouver|boston|chicago|seattle|hawaii|bali
    - new york
    - los angeles
    - san francisco
    - hong kong
  origin: [i|we|he|she|they am|is|are|come|comes ... from, from $country|$city, live|born in, hometown, am|is|are korean, $country, $city]
  language: [english|korean|japanese|chinese|mandarin|spanish|french|german|italian|russian|vietnamese|thai|arabic|portuguese]
  job:
    - teacher|student|nurse|doctor|dentist|pharmacist|engineer|developer|programmer|designer|manager|accountant|lawyer|chef|cook|baker|barista|waiter|waitress|server|cashier|driver|pilot|farmer|writer|artist|musician|photographer|researcher|scientist|professor|assistant|secretary|receptionist|clerk|salesperson|salesman|marketer|consultant|analyst|architect|officer|worker|employee|owner|freelancer|intern|housewife|homemaker|retired|hairdresser|mechanic|banker|businessman|businesswoman|leader|director|guide|translator
    - vet|tutor|coach|trainer|firefighter|soldier|journalist|reporter|editor|actor|singer|florist|plumber|electrician|builder|cleaner|technician|therapist|librarian|nanny|agent|attendant|servant
    - i|he|she am|is a|an $noun
    - i|he|she teach|sell
    - work at|in|for|as
    - my job
    - run ... business|shop|company
  hobby:
    - $sport
    - read|cook|bake|paint|draw|sing|dance|travel|camp|fishing|gardening|knit|shopping|photography|walk|write
    - book|music|film|drama|tv|netflix|youtube|game|chess|guitar|piano|violin|drum|concert|art|photo|hobby
  sport:
    - sport|soccer|football|baseball|basketball|volleyball|tennis|badminton|golf|yoga|pilates|swim|run|jog|hike|climb|cycle|bike|ski|snowboard|skate|surf|bowling|boxing|taekwondo|exercise|gym
    - work out
  transport:
    - bus|train|subway|taxi|car|bike|plane|flight|ferry|boat|ship|tram|shuttle|scooter|motorcycle|uber|ktx|walk|drive|fly|cycle
    - on foot
  feeling:
    - happy|glad|excited|proud|relaxed|relieved|pleased|satisfied|grateful|confident|comfortable|surprised|amazed|calm
    - sad|angry|upset|worried|nervous|anxious|scared|afraid|tired|exhausted|stressed|bored|lonely|disappointed|embarrassed|frustrated|annoyed|confused|shocked
    - feel
  evaluation:
    - good|great|nice|fun|amazing|wonderful|fantastic|excellent|awesome|perfect|lovely|beautiful|delicious|tasty|interesting|exciting|useful|helpful|easy|fine|okay|cool|well|friendly|kind|funny
    - bad|terrible|awful|boring|hard|difficult|tiring|scary|busy|crowded
    - love|like|enjoy|hate
    - $feeling
  colour: [black|white|red|blue|green|yellow|brown|grey|pink|purple|orange|navy|beige|silver|gold]
  size: [small|medium|large|big|regular|tall|grande|extra, size $number|s|m|l|xl]
  clothes:
    - shirt|sweater|jacket|coat|dress|skirt|pants|jeans|shorts|suit|tie|hat|cap|scarf|glove|sock|shoe|boot|sneaker|hoodie|uniform|clothes
  family:
    - family|mother|father|parent|sister|brother|wife|husband|son|daughter|child|baby|grandmother|grandfather|grandparent|aunt|uncle|cousin|niece|nephew
  companion: [$family, friend|colleague|classmate|roommate|boyfriend|girlfriend|partner|team|dog, alone, by myself, on my own]
  subject:
    - math|science|physics|chemistry|biology|history|economics|business|marketing|law|medicine|nursing|engineering|computer|programming|design|art|music|literature|psychology|education|philosophy|sociology|politics|management|accounting|finance|architecture|statistics
    - $language
  weather: [weather|rain|rainy|snow|snowy|sunny|cloudy|windy|storm|hot|cold|warm|cool|humid|fog|typhoon]
  symptom:
    - sick|ill|unwell|hurt|pain|painful|ache|sore|headache|stomachache|toothache|fever|cough|cold|flu|dizzy|itchy|rash
    - not feel well|good
    - not feeling well|good
    - runny nose
  payment: [card|cash|credit|debit|transfer, apple|samsung|google pay]
  broken:
    - break|broken|dead|damaged|faulty|stuck|frozen|freeze|crash
    - not work|start|open|connect|turn|charge|load
    - stop working
    - out of order
    - something ... wrong
    - problem|issue|trouble
  repair: [fix|repair|check|replace|change|exchange|help, look at, take|have a look, send someone|somebody, another, new|different one]
  routine_verb:
    - get|wake|go|come|leave|arrive|start|finish|end|open|close|work|eat|have|drink|take|make|do|cook|clean|wash|walk|run|jog|swim|play|read|watch|listen|study|sleep|check|answer|write|send|call|meet|visit|drive|ride|catch|feed|water|shop|buy|exercise|pick|give|bring|stay|deliver|use|bake|sell|put|teach
  # Grammar
  past_verb:
    - was|were|did|went|came|got|made|took|gave|saw|ate|drank|bought|sold|met|left|lost|found|forgot|said|told|spoke|wrote|sent|spent|paid|felt|fell|broke|brought|began|ran|rode|drove|flew|swam|sat|slept|woke|taught|thought|won|led|built|kept|chose|caught|heard|sang|wore
    - $past
  comparison:
    - better|worse|cheaper|faster|quicker|slower|bigger|larger|smaller|longer|shorter|closer|nearer|farther|further|easier|harder|lighter|heavier|quieter|louder|noisier|newer|older|younger|higher|lower|warmer|cooler|safer|nicer|healthier|busier|cleaner|brighter|darker|friendlier|happier|prettier|stronger|simpler|fresher|calmer|earlier
    - more|less $adjective
    - more|less expensive|interesting|exciting|relaxing|tiring|crowded|fun|money|time
    - pay|cost|learn|earn|like|enjoy|save ... more|less
  problem_statement:
    - $broken
    - not|no|never
    - wrong|missing|lost|missed|forgot|leak|dirty|noisy|loud|noise|late|twice|locked|flat|difficult|hard|confused|mistake
    - too $adjective
    - but
  help_request:
    - can|could|would|will you
    - can|could|may i|we
    - please
    - i would like
    - i need|want
    - is it possible
    - do you have|mind|know
    - what should|can|do i
    - is there
  choice: [prefer|choose|pick|take|want|like|rather|better|best, go with|for|by, let us, i will, we should]
