# The last endings of a predicate as the analyser splits them, and the endings that replace them.
ㄴ 고: 고/EC
은 고: 고/EC
어 고: 고/EC
어 지만: 지만/EC
었 어 지만: 었/EP 지만/EC
었 어 고: 었/EP 고/EC
는 습니다: 습니다/EF
는 다: ㄴ다/EF
ㄴ다 요: 어요/EF
었 는다: 었/EP 다/EF
었었 요: 었/EP 어요/EF
야: 어야/EC
은: 은/ETM
ㄹ려고: 으려고/EC
을려고: 으려고/EC
