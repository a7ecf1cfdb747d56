# Singular forms. A list whose name ends in _NOUN also labels its plurals, as NAME_NOUNS.
# People count as countable nouns.
PERSON_NOUN: accountant actor actress adult analyst architect artist assistant athlete aunt baby baker
  banker barista beginner boss boy boyfriend brother businessman cashier cat chef child classmate
  clerk client coach colleague consultant cousin coworker customer dad dancer daughter dentist
  designer developer director doctor dog driver editor employee engineer fan farmer father firefighter
  foreigner freelancer freshman friend girl girlfriend grandfather grandma grandmother grandpa
  grandparent guest guy hairdresser hero housewife husband instructor intern journalist kid lady
  landlord lawyer leader learner man manager marketer mechanic member mom mother mum musician neighbor
  neighbour nephew niece nurse officer owner painter parent partner passenger person pharmacist
  photographer pilot player professor programmer puppy receptionist reporter researcher roommate
  salesman salesperson scientist secretary singer sister soldier son speaker stranger student
  supervisor teacher teammate technician teenager tourist translator traveler tutor uncle visitor
  volunteer waiter waitress wife woman worker writer
# Nouns that need a determiner in the singular and have no common uncountable sense.
COUNT_NOUN: accident alarm apology appetizer bar bathtub belt bench blog bonus
  boutique bracelet branch cabin calendar campaign candle cap castle clinic closet club
  concept conference contest counter deal decision department deposit diary diploma
  doll dormitory drawer dryer episode exhibition fee festival folder gallery gate glove haircut
  helmet hostel ingredient joke keyboard lamp license link monitor necklace pair
  palace poster postcard purse ring road role rule sentence
  signature site sock solution stadium startup street studio symptom tent tip
  tool topic tour tower truck voucher wedding workshop zoo
  account adapter address airplane airport album allergy animal answer apartment
  app apple appointment article assignment backpack bag bagel bakery balcony ball banana bank bathroom
  battery beach bedroom bicycle bike bill bird blanket boat book booking bookstore bottle bowl box
  bridge brochure building burger bus button cab cafe camera car card carrot certificate chair chance
  charger city coat coin company complaint computer concert cookie copy cough country coupon course
  croissant cup deadline degree desk device dictionary discount dish document door dream dress drink
  egg elevator employer envelope error essay event exam example factory fever file flight flower fork
  fridge game garden gift goal guitar gym habit hamburger hat headache hobby hospital hotel house idea
  interview invitation invoice island issue item jacket job key kitchen knife lake laptop latte lecture
  lesson letter library list locker machine magazine mall map market mask meal meeting menu message
  mirror mistake motorcycle mountain movie muffin museum napkin newspaper notebook novel office
  opinion option package page park party passport password pen pencil pet pharmacy phone photo piano
  picture piece pill pillow place plan plate pool prescription presentation printer problem product
  program project question quiz receipt recipe recommendation refrigerator refund report request
  reservation restaurant restroom river salary sandwich scarf scholarship seat shirt shoe shop shower
  sibling skill skirt slice smartphone snack sofa song souvenir spoon stamp station stomachache store
  story straw suggestion suit suitcase supermarket sweater table tablet task taxi team temple test
  thing ticket toilet tomato toothache toothbrush towel toy train tree trip umbrella uniform vegetable
  video village visa wallet watch website window word
# Countable after a number or "many", but also used without an article.
VARIABLE_NOUN: bed beer cake class coffee color culture dollar email euro glass kilometer kilo
  kind language meter mile opportunity orange pizza reason room school size stop subject time type
  university way second minute hour day night week month year semester activity sport
  film show character scene comedy holiday step contract salad soup steak coke soda tea point
  part benefit choice detail difference feature method season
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
