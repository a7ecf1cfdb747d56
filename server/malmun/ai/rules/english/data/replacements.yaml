# Tables for correction templates: `{word:NAME}` is the word's entry in table NAME.
singular_verb: {are: is, am: is, were: was, aren't: isn't, weren't: wasn't, don't: doesn't,
  haven't: hasn't, do: does, have: has}
plural_verb: {is: are, am: are, was: were, isn't: aren't, wasn't: weren't, doesn't: don't,
  hasn't: haven't, does: do, has: have, there's: there are, makes: make, gives: give}
first_person_verb: {is: am, are: am, were: was, isn't: am not, aren't: am not, weren't: wasn't,
  doesn't: don't, hasn't: haven't, does: do, has: have}
past_auxiliary: {am: was, is: was, are: were, isn't: wasn't, aren't: weren't, don't: didn't,
  doesn't: didn't, can't: couldn't, cannot: couldn't, can: could, i'm: I was, he's: he was,
  she's: she was, it's: it was, we're: we were, they're: they were, you're: you were, do: did,
  does: did}
be_form: {i: am, you: are, we: are, they: are, he: is, she: is, it: is, this: is, that: is}
do_form: {am: do, are: do, is: does, was: did, were: did}
negative_do: {am: don't, are: don't, is: doesn't, was: didn't, were: didn't, i'm: don't,
  we're: don't, you're: don't, they're: don't, he's: doesn't, she's: doesn't, it's: doesn't,
  isn't: doesn't, aren't: don't, wasn't: didn't, weren't: didn't}
subject: {i'm: I, we're: we, you're: you, they're: they, he's: he, she's: she, it's: it, that's: that,
  i've: I, we've: we, you've: you, they've: they}
object: {i: me, he: him, she: her, we: us, they: them}
nominative: {me: I, him: he, her: she, us: we, them: they}
possessive: {he: his, she: her, they: their}
plural_determiner: {this: these, that: those}
singular_determiner: {these: this, those: that}
negative_polarity: {nothing: anything, nobody: anybody, nowhere: anywhere, "no": any}
irregular_plural: {childs: children, childrens: children, womans: women, womens: women, mens: men,
  tooths: teeth, teeths: teeth, foots: feet, feets: feet, mouses: mice, sheeps: sheep, knifes: knives,
  wifes: wives, lifes: lives, shelfs: shelves}
irregular_mass:
  moneys: money
  advices: advice
  informations: information
  furnitures: furniture
  luggages: luggage
  baggages: baggage
  homeworks: homework
  houseworks: housework
  equipments: equipment
  feedbacks: feedback
  knowledges: knowledge
  evidences: evidence
  researches: research
  softwares: software
  traffics: traffic
  musics: music
  stuffs: stuff
  slangs: slang
  sceneries: scenery
irregular_comparison: {famousest: most famous, beautifulest: most beautiful,
  expensivest: most expensive, baddest: worst,
  gooder: better, goodest: best, badder: worse, worser: worse, bestest: best,
  beautifuler: more beautiful, expensiver: more expensive, difficulter: more difficult,
  importanter: more important, famouser: more famous, interestinger: more interesting}
invariable: {differents: different, importants: important, interestings: interesting,
  beautifuls: beautiful, expensives: expensive, difficults: difficult}
adverb: {good: well, fluent: fluently, careful: carefully, perfect: perfectly, bad: badly,
  beautiful: beautifully, quiet: quietly, clear: clearly, correct: correctly, polite: politely,
  easy: easily, quick: quickly, complete: completely, total: totally, natural: naturally,
  fastly: fast}
# The preposition that each adjective takes.
preposition: {interested: in, afraid: of, scared: of, proud: of, responsible: for, allergic: to,
  similar: to, familiar: with, satisfied: with, married: to, worried: about, famous: for, full: of,
  jealous: of, capable: of, aware: of, addicted: to, curious: about, good: at, bad: at, different: from}
# The adjective of a noun, and the reverse.
adjective: {safety: safe, importance: important, convenience: convenient, health: healthy,
  difference: different, difficulty: difficult, danger: dangerous, beauty: beautiful,
  happiness: happy, sadness: sad, confidence: confident, success: successful, luck: lucky,
  anxiety: anxious, patience: patient, loneliness: lonely, comfort: comfortable, beautifully: beautiful,
  deliciously: delicious, nicely: nice, strangely: strange}
nationality: {korea: Korean, japan: Japanese, china: Chinese, italy: Italian, mexico: Mexican,
  thailand: Thai, india: Indian, vietnam: Vietnamese, france: French, germany: German, spain: Spanish}
country: {korean: Korea, japanese: Japan, chinese: China}
noun: {healthy: health, safe: safety, happy: happiness, confident: confidence, live: life}
