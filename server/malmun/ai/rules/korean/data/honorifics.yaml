# Honorific words and what one says of oneself.
verbs:
  계시: 있/VV
  잡수: 먹/VV
  잡수시: 먹/VV
  주무시: 자/VV
  편찮: 아프/VA
  말씀하: 말하/VV
nouns:
  성함: 이름
  존함: 이름
  연세: 나이
  생신: 생일
  댁: 집
  따님: 딸
  아드님: 아들
  부인: 아내
