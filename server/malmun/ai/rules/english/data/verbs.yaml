# Base forms. Each list labels every inflected form of its verbs.
COMMON_VERB: accept add agree allow answer appear apply arrive ask attend bake become begin believe
  belong book borrow break bring build buy call cancel carry catch change check choose clean climb
  close come complain complete cook cost cry dance decide deliver depend design develop die disagree
  discuss dislike do draw drink drive drop earn eat end enjoy enter exercise expect explain fail fall
  feel find finish fix fly follow forget forgive get give go graduate grow handle happen hate have
  hear help hike hold hope hurt improve invite join jog keep know laugh lead learn leave lend like
  listen live look lose love make manage marry mean meet miss move need offer open order paint pass
  pay pick plan play practice prefer prepare promise rain reach read realize receive recommend relax
  remember rent reserve rest return ride run save say see seem sell send share shop show sing sit
  sleep smell smile smoke snow solve sound speak spend stand start stay steal stop study swim take talk
  taste teach tell think throw travel try turn understand use visit wait wake walk want wash watch wear
  win wish work worry write spell pronounce collect produce provide serve
  require remind bother annoy
  include contain skip review report contact describe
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
PASSIVE_VERB: build make write invite cancel delay break steal sell locate base allow include call
  hire fire promote
