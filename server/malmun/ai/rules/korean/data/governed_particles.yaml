# Before one of `stems`, a noun of `noun_list` takes `expected` and none of `wrong`.
- {stems: 전화하 연락하 인사하 질문하, noun_list: people, wrong: 을 를, expected: 에게}
- {stems: 결혼하 싸우 헤어지 데이트하, noun_list: people, wrong: 을 를 에게 한테, expected: 과}
- {stems: 만나 기다리 사랑하 좋아하 돕 도와주, noun_list: people, wrong: 에 에게 한테, expected: 을}
- {stems: 도착하 살 입학하 취직하, noun_list: places, wrong: 을 를, expected: 에}
- {stems: 내리, noun_list: public_transport, wrong: 을 를, expected: 에서}
- {stems: 앉, noun_list: seats, wrong: 을 를, expected: 에}
- {stems: 걸리, noun_list: illnesses, wrong: 을 를, expected: 에}
- {stems: 참석하 참가하 늦, noun_list: attended_events, wrong: 을 를, expected: 에}
