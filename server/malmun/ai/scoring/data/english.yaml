# Determiners that need a noun phrase after them.
articles: [a, an, the, my, your, our, their]
subject_pronouns: [i, he, she, we, they]
object_pronouns: [me, him, us, them]
modals: [can, could, will, would, shall, should, may, might, must]
auxiliaries: [am, is, are, was, were, do, does, did, have, has, had]
# Prepositions that cannot also introduce a clause.
prepositions: [of, to, at, from, with, for, into]
conjunctions: [and, but, or, because, if]

# May stand between two terms of a phrase.
skippable: [a, an, the, my, your, his, her, our, their, some, any, this, these, those, just, really,
  very, please, also, maybe, perhaps, possibly, actually, still, quite, so, kindly, usually, always,
  often, sometimes, already, probably, definitely, certainly, honestly, personally, ever, truly,
  completely, totally, fully, simply, only, even, all, both, much, too, pretty, rather, slightly,
  terribly, extremely, strongly, absolutely, normally, generally, now, then,
  bit, little, other, own, fairly, somewhat, hugely, incredibly, deeply, genuinely, seriously]

numbers: [zero, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
  fourteen, fifteen, sixteen, seventeen, eighteen, nineteen, twenty, thirty, forty, fifty, sixty,
  seventy, eighty, ninety, hundred, thousand, million, billion, dozen]

# Words that fit every topic, and so say nothing about the topic of an answer.
generic: [you, it, its, not, no, yes, that, there, here, what, which, who, whom, whose, when, where,
  why, how, in, on, by, as, up, out, off, over, about, than, after, before, since, until, while,
  though, although, however, whether, unless, through, between, around, under, without, back, down,
  be, go, come, get, make, take, give, put, keep, let, say, tell, ask, see, know, think, want, need,
  like, try, use, mean, feel, find, seem, sound, look, thank, thanks, sorry, excuse, hello, hi, hey,
  ok, okay, oh, well, sure, good, great, nice, fine, right, bad, thing, something, anything,
  everything, nothing, someone, anyone, everyone, way, lot, bit, little, few, many, more, most, less,
  other, another, each, every, same, such, again, never, instead, enough, else, own, mine, yours,
  myself, yourself, able, afraid, understand, appreciate, wonder, mind, suggest, agree, point, idea]

# Words that are not expanded by a suffix such as n't or 'll, with those typed without apostrophe.
expansions:
  can't: can not
  cannot: can not
  cant: can not
  won't: will not
  wont: will not
  shan't: shall not
  let's: let us
  lets: let us
  gonna: going to
  wanna: want to
  gotta: got to
  im: i am
  ive: i have
  youre: you are
  theyre: they are
  thats: that is
  whats: what is
  wheres: where is
  theres: there is
  dont: do not
  doesnt: does not
  didnt: did not
  isnt: is not
  arent: are not
  wasnt: was not
  havent: have not
  hasnt: has not
  couldnt: could not
  wouldnt: would not
  shouldnt: should not
  oclock: o'clock
