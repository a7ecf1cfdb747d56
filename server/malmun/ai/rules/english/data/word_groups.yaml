# Groups that apply in addition to a word's parts of speech.
POSSESSIVE: my your his her our their its
DO: do does did
HAVE: have has had
SUBORDINATOR: because cause if although though unless while whereas whether when whenever so but
  then
OPENER: absolutely actually also anyway basically besides currently definitely hello hey hi honestly
  however lately luckily maybe no now nowadays obviously oh ok okay perhaps personally probably
  recently sadly sometimes sorry thanks today tomorrow tonight unfortunately usually well wow yeah
  yes yesterday
MANDATIVE: suggest suggests suggested suggesting suggestion recommend recommends recommended
  recommending recommendation insist insists insisted insisting demand demands demanded demanding
  request requests requested require requires required requirement propose proposes proposed proposal
  ask asks asked asking advise advises advised urge urges urged prefer preferable order ordered
  mandate mandates stipulate stipulates stipulated important essential vital crucial necessary
  imperative critical advisable desirable condition lest rather best
IRREALIS: if wish wishes wished though suppose supposing imagine rather unless as whether lest
NUMBER: two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand
  million billion
ORDINAL: first second third fourth fifth sixth seventh eighth ninth tenth
WEEKDAY: monday tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays
  thursdays fridays saturdays sundays
MONTH: january february march april may june july august september october november december
SEASON: spring summer fall autumn winter
DAY_PART: morning afternoon evening
TIME_UNIT: second minute hour day night week month year semester decade
TIME_UNITS: seconds minutes hours days nights weeks months years semesters decades
PERIOD: night week weekend month year semester term quarter vacation holiday christmas
MEASURE: dollars euros pounds cents won miles kilometers kilometres meters metres kilos kilograms
  degrees percent
MEAL: breakfast lunch dinner
SPORT: soccer football basketball baseball tennis golf badminton volleyball chess hockey rugby
LANGUAGE: chinese english french german italian japanese korean mandarin portuguese russian spanish
PLACE_NAME: africa america argentina asia australia bangkok barcelona beijing berlin boston brazil
  busan california canada chengdu chicago china colombia daegu daejeon egypt england europe france
  gangnam germany greece guangzhou gwangju hawaii incheon india indonesia ireland italy japan jeju
  kenya korea london madrid malaysia mexico nigeria norway osaka pakistan paris peru poland portugal
  rome russia scotland seattle seoul shanghai shenzhen singapore spain sweden switzerland sydney
  taiwan thailand tokyo toronto turkey vancouver vietnam
GIVEN_NAME: tom mary john sarah james david emma anna mike jane peter lisa minsu minho jisu jisoo
  jimin mina minji sujin yuna jiho
# Words that start with a vowel letter and a consonant sound, or the reverse, by prefix.
CONSONANT_SOUND_PREFIXES: unic unif unio uniq unis unit univ unil unidi unanim use usu usa usi usb
  usp uti ute uto ura uri uro uru ubi uku ukr ufo uga eu ewe
VOWEL_SOUND_PREFIXES: hour honest honor honour heir
# Both articles are heard before these words, or they are letters, names or abbreviations.
VARIABLE_SOUND: herb herbal historic historical homage hotelier habitual one once us uk un
# Past forms that the dictionary also lists as the base form of a rare verb.
PAST_HOMOGRAPH: saw found felt fell wound ground bound rose
# Wrong past forms that the dictionary lists for a rare sense.
OVERREGULARISED: leaved flied flyed quitted waked
NOT_VERB: people better best police thanks number
UNCHANGED_PLURAL: news series species means physics mathematics maths economics politics electronics
  statistics ethics athletics gymnastics logistics analytics linguistics genetics graphics diabetes
  headquarters sales sports states philippines netherlands nations times arts works savings customs
  data media business lens bus gas studies communications relations resources operations darts
  billiards cards games noodles eggs cola opera agenda
# Adjectives that select a referent and take "the" or no article.
LIMITING_ADJECTIVE: able aware certain due else entire following former latter main mere multiple
  nearest numerous only other own previous same sole such usual various whole
REFLEXIVE: herself himself myself ourselves themselves yourself
