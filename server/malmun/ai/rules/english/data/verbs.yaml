# Base forms. Each list labels every inflected form of its verbs.
COMMON_VERB: accept add affect agree allow annoy answer appear apply arrive ask attend attract avoid
  bake become begin believe belong benefit book borrow bother break bring build buy call cancel
  carry catch cause change chat check choose clean climb close collect come complain complete
  contact contain cook cost count cover create cry cut dance decide deliver depend describe deserve
  design develop die disagree discover discuss dislike do draw drink drive drop earn eat end enjoy
  enter escape exercise exist expect experience explain face fail fall feel fight find finish fix
  fly focus follow forget forgive gain get give go graduate grow guess handle hang happen hate have
  hear help hike hit hold hope hug hurt improve include increase influence inspire invite involve
  jog join keep kill know laugh lead learn leave lend let like limit listen live look lose love make
  manage marry matter mean meet miss move need offer open order paint pass pay pick plan play
  practice prefer prepare produce promise pronounce protect provide push put rain reach read realize
  receive recommend reduce relax release remember remind rent report require reserve rest return
  review ride run save say scare search see seem sell send serve share shop show sing sit skip sleep
  smell smile smoke snow solve sound speak spell spend spread stand start stay steal stop stream
  struggle study suffer support surprise swim take talk taste teach tell think throw touch train
  travel treat trust try turn understand use vaccinate visit wait wake walk want wash watch wear win
  wish work worry write
# After a noun that is not a person, these read as verbs and not as the head of a compound.
THING_VERB: start begin open close leave cost taste look take smell sound need hurt end arrive come
  go seem make depart die sell have require include
STATIVE_VERB: like love hate want need know believe understand agree disagree prefer belong depend
  seem mean remember think have dislike hope
# Progressive use of these is an error.
NON_PROGRESSIVE_VERB: know believe belong prefer own
# In the present tense these can introduce a past event: "I remember the party last night".
COMMENT_VERB: remember recall apologize apologise appreciate thank hope think regret wonder know
  understand believe guess suppose mean hear bet assume admit wish blame forgive owe like love need
  want miss prefer say see notice gather take keep feel agree doubt trust realize
REPORTING_VERB: think know hope believe guess say hear feel realize mean suppose wonder
CAUSATIVE_VERB: make let have help see watch hear feel notice
MOTION_VERB: go come walk drive travel move fly return run ride commute
ACQUIRING_VERB: have need want buy order book rent reserve get make take find borrow bring write
  send receive become wear
GERUND_VERB: enjoy finish avoid mind quit consider suggest recommend dislike imagine postpone deny
  keep practice
INFINITIVE_VERB: want need decide plan hope promise refuse learn expect agree manage afford offer
  choose forget fail try prefer like love hate wish intend tend pretend
# These take only "to", never an -ing form.
INFINITIVE_ONLY_VERB: want decide hope promise refuse agree afford
OBJECT_INFINITIVE_VERB: want ask tell allow advise encourage expect force invite persuade remind
INTRANSITIVE_VERB: happen occur arrive die appear disappear exist belong
# "be" before these base forms has no reading as a noun or an adjective.
ACTIVITY_VERB: go come eat drink watch study wait listen look talk speak stay sit walk drive cook
  try learn read write run sing swim sleep wear play work travel take make do get buy think plan use
  meet visit teach leave live feel call
PASSIVE_VERB: adapt affect allow ban base break build call cancel concern create delay design
  diagnose direct film fire force hire impress include infect inspire invite limit locate make
  produce promote publish release sell steal stress surround use vaccinate write
# These have no uncountable sense, so without a determiner they are verbs.
VERB_WHEN_BARE: ask be buy catch come cook do draw drive eat feel find get give go hang have hear
  hug keep kill know leave listen look make meet pay play put read ride run say see share sing sit
  speak spend stay swim take talk teach tell think try visit wait walk watch wear win
# These need an object.
TRANSITIVE_VERB: appreciate deserve enjoy hate like love prefer recommend
