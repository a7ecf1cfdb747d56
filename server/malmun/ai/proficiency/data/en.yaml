content_word_count: 24
advanced_word_count: 7
structure_points: 16

# Phrases in the language of docs/content.md. Each counts once.
structures_by_points:
  1:
    - i|we|he|she|they $past
    - because
    - but
    - so i|we|it|they|he|she
    - when|after|before i|we|you|he|she|it|they
    - will
    - would
    - should|must
    - have|need|want|going|decide|try|hope|plan to $verb
    - than
    - if
    - think|believe|feel that|it|i|we|you|they|people
    - for example|instance
    - who
    - to $verb
    - could
    - for|of|about|in|at|after|before $ing
  2:
    - have|has been|never|not|$participle
    - been|be|being $participle
    - which
    - although|though|while|since|unless
    - however|instead|therefore|otherwise|actually|eventually
    - might|may
    - used to
    - whether
    - is|was|of|about|me|on what|how|why
    - without|by $ing
    - as|so long|soon|far|well|much as
    - on the other hand
  3:
    - had been|never|not|$participle
    - would|could|should|might|must have $participle
    - whereas|albeit|despite|nevertheless|nonetheless|notwithstanding|regardless
    - rather than
    - not only
    - provided|given|assuming that|we|they|you|it
    - admittedly|arguably|ultimately|presumably|inevitably|consequently|moreover|furthermore
    - having $participle
    - whose|whom|whereby
    - in|to|of|for|from|at which
    - even if|though|so|when
    - tend|seem|appear|prove to|out
    - far|considerably|significantly|somewhat more|less|$comparative
    - in|on|with hindsight|retrospect|balance|principle|practice
