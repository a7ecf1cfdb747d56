# Phrase sets for B1 and above. See docs/content.md.
sets:
  viewpoint:
    - $opinion
    - i agree|disagree|support|vote|doubt
    - i do not agree|support
    - i am for|against
    - in favour
    - i would rather|prefer|choose|pick|go|keep
    - i choose|pick
    - if you ask me
    - it seems
    - from my point|perspective|experience
    - the way i see
    - as far as i am
    - honestly|frankly
    - we do not need
    - i like|love
    - make sense
    - yes|no ... because
  advice:
    - you|we should|could|might|must
    - you can $verb
    - you need|have|ought to
    - you had better
    - recommend|suggest|advise|advice|tip|recommendation|suggestion
    - if i were|was you|in
    - why do not you
    - why not
    - how|what about
    - have you tried|thought|considered
    - make|be sure
    - be careful
    - do not forget|miss|try
    - remember|try to
    - try $ing
    - is|be better|best|important to|if
    - good idea
    - best way|thing
    - is worth
  condition:
    - if|unless|depend|otherwise|provided|assuming|suppose
    - as|so long as
    - in case
    - in that case
    - on condition
  remedy_offer:
    - i|we will|can|could
    - let me|us
    - shall|can|could|may|should i|we
    - how|what about
    - why do not i|we
    - what if
    - would you like
    - do you want
    - happy|glad|willing to
    - i|we would like to
    - i am going to
    - make it up
    - make up for
  indirect_question:
    - can|could|would you tell|explain|clarify|confirm|repeat|show|check|remind
    - can|could|would you let me know
    - do|would you know
    - happen to know
    - any idea
    - wonder|curious
    - like|want|wanted|need to know|ask|check|confirm
    - can|could|may i ask|check|confirm
    - mind telling|explaining|repeating
    - not sure if|whether|what|when|where|how|which|who
  understanding_check:
    - you mean|said|say
    - you are saying
    - did you say
    - do|does that|it|this mean
    - is that right|correct
    - am i right|correct
    - to check|confirm|clarify
    - to be|make sure|clear
    - let me check|confirm|make
    - if i understand|understood|heard
    - did|have i understand|understood|hear|get|got
    - double-check
    - so ... right|correct
    - in other words
  lesson: [learn|lesson|taught|realise|discover|understood, since then, ever since, now i|we, these days, next time, from now|then on, i always|never]
  money: [money|cost|price|budget|cheap|expensive|afford|affordable|pay|fee|save|savings|spend|financial|financially|dollar|euro|pound]
  money_back: [refund|reimburse|reimbursement|compensate|compensation|credit|repay, money|fee|deposit|difference back, pay|give ... back, return money, money|it|amount returned, cover ... cost|fee|bill|fare]
  rise: [increase|rise|grow|growth|improve|improvement|jump|climb|double|boost|raise|soar|higher|gain, go|shoot up]
  fall: [decrease|drop|fall|decline|reduce|reduction|lower|cut|halve|shrink|plunge|fewer|less|lose, go|come|be down]
