# Phrase sets for B2 and above. See docs/content.md.
sets:
  acknowledgement:
    - i see|take|get|understand|appreciate|hear|accept|respect|know|realise|recognise|admit|acknowledge|agree|grant
    - i can|do|readily|freely|happily see|understand|appreciate|agree|accept|realise|get|admit|concede
    - i would|will|must admit|grant|concede|agree|accept
    - opponent|he|she|they is|are right
    - i like|love idea|plan|that|how|thinking
    - you are|were right
    - you may|might be right
    - you have|make|got|raise point
    - fair|good|valid|interesting|reasonable|strong|legitimate|understandable point|idea|concern|question|argument|worry|objection|criticism|challenge
    - that|it is true|fair|understandable|right|reasonable|tempting|valid
    - fair enough
    - make sense
    - granted|admittedly|true|undeniably|understandably|tempting
    - no doubt|denying|question
    - of course
    - not deny|dispute|argue|pretend
    - sound good|great|nice|fun|attractive|appealing
  disagreement:
    - disagree|differently|unconvinced|sceptical|skeptical
    - not ... agree
    - not sure|convinced|certain|persuaded
    - i do not think|believe|feel|see
    - i doubt
    - i am afraid|worried|concerned
    - i worry
    - my concern|worry
    - have concern|doubt|reservation
    - with respect
    - due respect
    - not necessarily
    - different view|opinion|perspective|take
    - would|could argue
    - would|could|might not it|that|we
    - do not you think
    - push back
  advantage:
    - advantage|benefit|upside|pro|plus|merit|strength|appeal|attraction
    - good|best|great|nice|positive thing|side|point|part
    - on one hand
    - bright side
  drawback:
    - disadvantage|drawback|downside|con|minus|catch|weakness|trade-off
    - bad|worst|negative thing|side|point|part
    - on other hand
    - flip side
  verdict:
    - overall|outweigh|ultimately
    - on balance
    - on the whole
    - things considered
    - all in all
    - in the end
    - i|we would|will go|choose|pick|take|prefer|say|stay|keep|stick|book|recommend|rather|opt|wait
    - i|we prefer|choose|recommend|lean
    - i am leaning
    - let us
    - we|you should
    - my choice|preference|vote
    - worth
    - better option|choice|fit
  reporting_verb:
    - said|told|mentioned|explained|asked|suggested|recommended|reported|claimed|argued|warned|agreed|admitted|insisted|complained|promised|announced|confirmed|stressed|emphasised|emphasized|noted|added|advised|reminded|concluded|proposed|requested|felt|thought|wanted|found|praised|decided|described|stated
    - says|argues|claims|suggests|explains|thinks|believes|wants|recommends|concludes|warns|admits|mentions|points|pointed|feels|asks
  cause_link:
    - because|cause|therefore|consequently|hence|thus|trigger|stem|factor|reason|consequence|contribute
    - due|owing|thanks to
    - as a result
    - result in|from|is|was
    - lead to
    - that|which|this|it is|was why
    - which|that|this|it mean|made|forced|left|explain
    - in turn
    - effect|impact on|is|was|of
    - affect
    - come|be down to
    - bring about
    - driven by
    - responsible for
    - so i|we|it|they|he|she|people|customer|student|there|that|many|fewer|more
    - since i|we|it|they|he|she|there|people
  past_guess:
    - must|might|may|could have
    - might|may|can|could not have
    - maybe|perhaps|probably|possibly|likely|presumably
    - i guess|suppose|suspect|bet|assume|imagine
    - my guess
    - chances are
    - it is possible
  regret:
    - should have
    - ought to have
    - should not|never have
    - wish|regret|hindsight|retrospect
    - if only
    - looking back
  unreal_result:
    - would|could|might have
    - would|could|might not|never have
    - if ... had
    - had i|we
