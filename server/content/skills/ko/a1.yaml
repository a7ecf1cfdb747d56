language: ko
level: A1
skills:
  - tag: ko-a1-ask-for-things
    name: { en: Ask for things, ko: 필요한 것 부탁하기 }
    statement: { en: I can ask for what I need politely, ko: 필요한 것을 공손하게 부탁할 수 있어요 }
    explanation:
      en: Name the thing, then the number and its counter, and end with 주세요, as in "커피 두 잔 주세요". Add 좀 to sound softer. To ask someone to do something, use a verb with -아/어 주세요.
      ko: '"커피 두 잔 주세요"처럼 물건, 수, 단위를 말하고 "주세요"로 끝내요. "좀"을 넣으면 더 부드러워요. 행동을 부탁할 때는 "-아/어 주세요"를 써요.'
    examples: [물 좀 주세요., 표 두 장 주세요., 펜 좀 빌려주세요.]
    patterns:
      [$request, 주다 -세요, 주시다, 필요하다, 필요해, 로 할게요|하겠습니다|할래요, 주문하다, 살게요,
       사다|받다|빌리다|주문하다|예약하다 -고 싶다, 사다|받다|빌리다|얻다 -ㄹ 수 있다, 있을까요, 있나요,
       있으세요, 혹시 ... 있다, 빌리다 -어도 되다, 개요|장이요|잔이요|병이요|인분이요]
    error_classes: [politeness]

  - tag: ko-a1-ask-questions
    name: { en: Ask simple questions, ko: 간단한 질문하기 }
    statement:
      en: I can ask where, when and how much
      ko: 장소, 시간, 가격을 물어볼 수 있어요
    explanation:
      en: Name the topic first, then add 어디예요 (where), 언제예요 (when), 몇 시예요 (what time) or 얼마예요 (how much). The word order is the same as in a statement, so nothing moves to the front.
      ko: 궁금한 것을 먼저 말하고 "어디예요?", "언제예요?", "몇 시예요?", "얼마예요?"를 붙여요. 질문할 때도 말의 순서는 바뀌지 않아요.
    examples: ["화장실이 어디예요?", "몇 시에 시작해요?", "이거 얼마예요?"]
    patterns:
      [$ask_place, $ask_time, $ask_price, $ask_duration, 얼마, 몇, 뭐예요, 뭐야, 무엇, 무슨, 어느,
       누구, 어떻게, 있나요, 인가요, 알다 -고 싶다, 알려 주다, 가르쳐 주다, 궁금하다]

  - tag: ko-a1-introductions
    name: { en: Introduce people, ko: 소개하기 }
    statement:
      en: I can introduce myself and other people
      ko: 자기소개를 하고 다른 사람도 소개할 수 있어요
    explanation:
      en: Start with 저는 for yourself or 이분은 for someone else. Add 이에요 to a name or job that ends in a consonant and 예요 to one that ends in a vowel; 입니다 is the formal ending for both. Say where you are from with "…에서 왔어요".
      ko: 나는 "저는", 다른 사람은 "이분은"으로 시작해요. 받침이 있으면 "이에요", 없으면 "예요"를 붙이고, 격식 있는 자리에서는 "입니다"를 써요. 나라는 "…에서 왔어요"로 말해요.
    examples: [저는 마이클이에요., 캐나다에서 왔어요., 이분은 김 선생님입니다.]
    patterns:
      [저는|나는|전|난 ... 이에요|예요|에요|입니다|이야|이고, 이름은|이름이, 라고 하다|부르다, 에서 왔, 출신,
       소개할게요|소개하겠습니다|소개합니다,
       $country 사람, 이분, 이쪽, 이 사람|친구, 여기는, 얘는, 처음 뵙다, 반갑다, 잘 부탁,
       안녕하세요|안녕하십니까|안녕 ... 이에요|예요|입니다|이야, $job|$family|친구|동료 이다,
       씨예요|씨입니다|님이에요|님이세요|님입니다, 제|우리|저희 $family|친구|동료 ... 이에요|예요|입니다|이야, $job 이에요|예요|입니다]

  - tag: ko-a1-likes-and-wants
    name: { en: Likes and wants, ko: 좋아하는 것 말하기 }
    statement:
      en: I can say what I like and what I want
      ko: 좋아하는 것과 하고 싶은 것을 말할 수 있어요
    explanation:
      en: Put 을/를 after the thing you like and add 좋아해요, or 안 좋아해요 if you don't like it. To say what you want to do, add -고 싶어요 to the verb stem, so 가다 becomes 가고 싶어요.
      ko: 좋아하는 것 뒤에 "을/를 좋아해요"를 붙이고, 반대는 "안 좋아해요"라고 해요. 하고 싶은 일은 "가고 싶어요"처럼 동사에 "-고 싶어요"를 붙여요.
    examples: [저는 바다를 좋아해요., 커피는 안 좋아해요., 비빔밥을 먹고 싶어요.]
    patterns:
      [좋아하다, 좋다, 싫어하다, 싫다, -고 싶다, 싶어하다, 원하다, 마음|맘 들다, 사랑하다, 즐기다,
       관심 있다|많다, 취미, -ㄹ래, -면 좋겠, 팬, 별로, 꿈]

  - tag: ko-a1-routines
    name: { en: Routines and times, ko: 하루 일과 말하기 }
    statement: { en: I can say what I do and when, ko: 언제 무엇을 하는지 말할 수 있어요 }
    explanation:
      en: Put 에 after a time or day and end with the verb, as in "일곱 시에 일어나요". Hours take native numbers (한, 두, 세) and minutes take Sino-Korean ones (십, 이십). Use 부터 and 까지 for "from" and "until".
      ko: '"일곱 시에 일어나요"처럼 시간이나 요일 뒤에 "에"를 붙이고 동사로 끝내요. 시는 "한, 두, 세", 분은 "십, 이십"으로 읽어요. 시작과 끝은 "부터"와 "까지"로 말해요.'
    examples: [아홉 시에 출근해요., 주말마다 운동해요., 두 시부터 네 시까지 공부해요.]
    patterns:
      [$clock_time, $frequency, $weekday|$time_of_day 에|부터|까지, $weekday|$time_of_day ... $verb,
       부터 ... 까지, 하루에, 일주일에, 후에, 전에, 다음에, 끝나고, -고 나서]

  - tag: ko-a1-abilities
    name: { en: Can and can't, ko: 할 수 있는 일 말하기 }
    statement:
      en: I can say what I can and cannot do
      ko: 할 수 있는 일과 못 하는 일을 말할 수 있어요
    explanation:
      en: Add -(으)ㄹ 수 있어요 to a verb stem to say that you can do it. For "can't", use -(으)ㄹ 수 없어요 or put 못 before the verb. 잘해요 means that you are good at something.
      ko: 할 수 있는 일은 동사에 "-(으)ㄹ 수 있어요"를 붙여요. 반대는 "-(으)ㄹ 수 없어요"를 쓰거나 동사 앞에 "못"을 넣어요. 자신 있는 일은 "잘해요"라고 해요.
    examples: [운전할 수 있어요., 수영은 못해요., 영어를 잘해요.]
    patterns:
      [-ㄹ 수 있다|없다, -ㄹ 줄 알다|모르다, 못, 못하다, 잘하다, 잘 $verb, 가능, 불가능, 자신 있다|없다,
       조금 하다|알다, 안 되다, 돼요, 됩니다, 모르다, 서투르다]
