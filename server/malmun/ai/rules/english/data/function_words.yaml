# Closed word classes. A word listed here gets no part of speech from the dictionary.
DETERMINER: a an the my your his her our their its this that these those every each some any no
  another
QUANTIFIER: many much few several both all most more less fewer least other such enough either
  neither half lots
PREPOSITION: about above across after against along among around as at before behind below beside
  between by despite down during except for from in inside into near of off on onto out outside over
  per since than through throughout till to toward towards under until up upon via with within
  without
CONJUNCTION: and but or so because cause if although though unless while whereas whether then nor
WH_WORD: what where when why how which who whom whose whatever whenever wherever whoever however
SUBJECT_PRONOUN: i you he she it we they
OBJECT_PRONOUN: me you him her it us them
INDEFINITE_PRONOUN: everyone everybody everything someone somebody something anyone anybody anything
  nobody nothing
OTHER_PRONOUN: myself yourself himself herself itself ourselves themselves mine yours hers ours
  theirs none there here not please yes okay ok
MODAL: can could will would shall should may might must can't cannot couldn't won't wouldn't
  shouldn't mustn't
SUBJECT_MODAL: i'll you'll he'll she'll it'll we'll they'll
BE: am is are was were isn't aren't wasn't weren't
SUBJECT_BE: i'm you're he's she's it's we're they're that's there's here's what's who's where's
SUBJECT_HAVE: i've you've we've they've
SUBJECT_WOULD: i'd you'd he'd she'd we'd they'd it'd
NEGATIVE_DO: don't doesn't didn't
NEGATIVE_HAVE: haven't hasn't hadn't
ADVERB: absolutely accidentally actually almost already also always basically certainly completely
  constantly currently definitely easily even ever finally frequently generally hardly honestly just
  mostly never normally obviously occasionally often only personally probably quickly rarely really
  recently seldom seriously simply slowly sometimes still suddenly totally truly usually
DEGREE: very too quite extremely
TIME_ADVERB: today tonight tomorrow yesterday now again ago soon later yet anymore nowadays
  everyday twice once instead together maybe perhaps
