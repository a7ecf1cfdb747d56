# Singular forms. A list whose name ends in _NOUN also labels its plurals, as NAME_NOUNS.
# People count as countable nouns.
PERSON_NOUN: accountant actor actress adult analyst architect artist assistant athlete aunt author
  baby baker banker barista beginner boss boy boyfriend brother businessman cashier cat champion
  chef child citizen classmate clerk client coach colleague composer consultant cousin coworker
  customer dad dancer daughter dentist designer detective developer director doctor dog driver
  editor employee enemy engineer expert fan farmer father firefighter foreigner freelancer freshman
  friend genius girl girlfriend grandfather grandma grandmother grandpa grandparent guest guy
  hairdresser hero housewife husband instructor intern journalist kid killer king lady landlord
  lawyer leader learner man manager marketer mechanic member mom mother mum musician neighbor
  neighbour nephew niece nurse officer owner painter parent partner passenger person pharmacist
  photographer pilot player prince princess professor programmer puppy queen receptionist relative
  reporter researcher robot roommate salesman salesperson scientist secretary singer sister soldier
  son speaker spy stranger student superhero supervisor teacher teammate technician teenager tourist
  translator traveler tutor uncle villain visitor volunteer waiter waitress wife woman worker writer
  youtuber
# Nouns that need a determiner in the singular and have no common uncountable sense.
COUNT_NOUN: accident account adapter address airplane airport alarm album allergy animal answer
  apartment apology app appetizer apple appointment article assignment attraction backpack bag bagel
  bakery balcony ball banana bank bar bathroom bathtub battery beach bedroom belt bench bicycle bike
  bill bird blanket blockbuster blog boat bonus book booking bookstore bottle boutique bowl box
  bracelet branch bridge brochure building burger bus button cab cabin cafe calendar camera campaign
  candle cap car card carrot cartoon castle certificate chair chance charger city clinic closet club
  coat coin company complaint computer concept concert conference contest cookie copy cough counter
  country coupon course croissant cup deadline deal decision degree department deposit desk
  destination device diary dictionary diploma discount dish document documentary doll door dormitory
  drawer dream dress drink dryer egg elevator employer envelope episode error essay event exam
  example exhibition factory fee festival fever file flight flower folder fork fridge gadget gallery
  game garden gate genre gift glove goal guitar gym habit haircut hamburger hat headache helmet
  hobby hospital hostel hotel house idea ingredient instrument interview invention invitation
  invoice island issue item jacket job joke key keyboard kitchen knife lake lamp laptop latte
  lecture lesson letter library license lifestyle link list locker machine magazine mall map market
  mask masterpiece meal meeting menu message mirror mistake monitor motorcycle mountain movie muffin
  museum napkin necklace neighborhood newspaper notebook novel office opinion option package page
  pair palace park party passport password pen pencil pet pharmacy phone photo piano picture piece
  pill pillow place plan plate playlist plot podcast poem pool postcard poster prescription
  presentation printer problem product program project purse question quiz receipt recipe
  recommendation refrigerator refund report request reservation restaurant restroom ring river road
  role rule salary sandwich scarf scholarship seat sentence sequel shirt shoe shop shower sibling
  signature site skill skirt slice smartphone snack sock sofa solution song soundtrack souvenir
  spoon stadium stamp startup station stomachache store story straw street studio suggestion suit
  suitcase supermarket sweater symptom table tablet task taxi team temple tent test thing thriller
  ticket tip toilet tomato tool toothbrush topic tour tournament towel tower toy trailer train tree
  trilogy trip truck umbrella uniform vegetable video village visa voucher wallet watch website
  wedding window word workshop zoo
# Countable after a number or "many", but also used without an article.
VARIABLE_NOUN: activity bed beer benefit brand cake chapter character choice class coffee coke color
  comedy contract culture day detail diet difference dollar effect email emotion euro exercise
  feature film genre glass holiday hour kilo kilometer kind language memory meter method mile minute
  month night opportunity orange part pizza point reason restriction risk room salad scene school
  season second semester show situation size soda soup sport steak step stop style subject tea time
  twist type university vaccine way week year
MASS: advice information furniture luggage baggage homework housework equipment knowledge feedback
  evidence research software hardware traffic weather money music vocabulary progress stuff bread rice
  water milk sugar salt cash fun luck garbage trash jewelry clothing scenery slang pollution mail
  news stress
# Mass nouns that take neither "a" nor a plural ending in any everyday sense.
STRICT_MASS: advice information furniture luggage baggage homework housework equipment feedback
  evidence research software hardware traffic weather money music progress stuff luck garbage trash
  jewelry clothing scenery slang news cash fun
# Places that a speaker refers to with "the".
FACILITY: airport station bank library gym beach park store supermarket mall bathroom restroom toilet
  office museum pharmacy cinema theater zoo kitchen lobby dentist doctor hotel exit elevator entrance
  bookstore pool
FACILITY_MODIFIER: train bus subway police post grocery convenience movie shopping department
  swimming gas ticket fitting nearest
DESTINATION: school work church bed class college university
VEHICLE: bus train subway taxi car plane bike bicycle airplane boat ferry
MEDICINE: medicine medicines medication pill pills painkiller painkillers vitamin vitamins aspirin
  antibiotics
ILLNESS: headache stomachache toothache fever cough backache
ORDER_ITEM: coffee tea water latte americano cappuccino juice beer wine coke cola milk ice burger
  sandwich pizza steak salad soup pasta chicken cake menu bill check refund receipt discount room
  ticket table seat towel blanket pillow napkin fork spoon bag size cup glass bottle taxi map key
  exchange upgrade appointment reservation tickets towels napkins money
# A number after these nouns identifies one thing and counts nothing.
NUMBERED_THING: number room gate line platform floor level chapter page unit lesson grade exit
  terminal route bus flight table seat size version season episode part step phase type class track
  section question iphone galaxy windows formula top
# Collective nouns and nouns whose plural equals the singular: either verb form is correct.
VARIABLE_NUMBER: team family staff company police crew band couple group government audience bank
  committee data fish sheep deer cattle youth personnel majority minority remainder rest public faculty
  jury council army navy clergy population generation management leadership media criteria phenomena
  bacteria aircraft spacecraft offspring salmon shrimp trout poultry livestock folk gentry elite
  administration orchestra choir panel squad community duo trio following latter former same
SINGULAR_ONLY: food service price name hair work internet wifi heater soup tea meat chicken air
  conditioner life english order schedule screen head back throat stomach leg arm show film subway
  plane music light view hometown major strength weakness favorite one routine
  pandemic shopping
# A plot is told in the present tense, whenever it is set.
NARRATIVE: story novel book film drama plot chapter
OCCUPATION_MODIFIER: software office university college graduate english math police web graphic
  project marketing sales bus taxi data
# Countable in the dictionary, but idiomatic with neither an article nor a plural ending.
IDIOMATIC: bit board camp campus couple court dozen earache east foot half hand line lot madam
  midnight noon north percent romance sale sea sir south stage term today toothache town west yen
  yuan
# Singular nouns that head a subject without a determiner or are missing from the dictionary.
ABSTRACT: anime art coronavirus covid economy education environment exercise fiction food health
  history internet life lockdown love nature pandemic quality quarantine reality safety science
  shopping society technology time
# As the bare object of "like", these name a kind of thing and lack only the plural ending.
GENERIC: animal book cartoon cat comic cookie documentary dog dumpling film flower game movie noodle
  novel podcast song thriller vegetable video
# Each film or book has one of these, so they take "the".
WORK_PART: ending plot soundtrack storyline trailer
# Nouns that learners use for their adjectives.
QUALITY: anxiety beauty comfort confidence convenience danger difference difficulty happiness health
  importance loneliness luck patience sadness safety success
# Plural nouns that are also titles of films and shows.
PLURAL_TITLE: avengers cars cats friends minions neighbours suits transformers
# Family members and friends.
RELATIVE_NOUN: aunt boyfriend brother cousin dad daughter father friend girlfriend grandfather
  grandma grandmother grandpa grandparent husband mom mother mum nephew niece parent sister son
  uncle wife
# Before "of", these can leave the verb to agree with the noun that follows.
PARTITIVE_NOUN: amount bulk bunch class couple crowd dozen family group half handful host kind lot
  majority number pair part percent percentage portion proportion quarter range rest selection
  series set share sort team third total type variety
