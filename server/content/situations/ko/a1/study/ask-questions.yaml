skill: ko-a1-ask-questions
goal: study
situations:
  - id: ko-a1-study-find-classroom
    title: 교실 찾기
    icon: compass
    register: polite
    partner: 어학당 직원
    prompt: 어학당 첫날이에요. 사무실에 갔어요. 1급 교실의 위치와 수업 시작 시간을 물어보세요.
    opening_line: 새로 오셨어요? 뭘 도와드릴까요?
    objectives:
      - label: { en: Ask where the classroom is, ko: 교실 위치 묻기 }
        phrases: [교실|반|수업|강의실|급 & $ask_place]
        follow_up: 교실이 어디인지 알아요?
      - label: { en: Ask when class starts, ko: 수업 시작 시간 묻기 }
        phrases: [$ask_time]
        follow_up: 수업 시간은 알아요?
    model_answers:
      - 1급 교실이 어디예요? 수업은 몇 시에 시작해요?
      - 네, 1급 교실이 몇 층에 있어요? 수업은 언제 시작해요?
    translation:
      title: Finding your classroom
      prompt: It is your first day at the language institute. You go to the office. Ask where the Level 1 classroom is and when class starts.
      opening_line: Are you new here? How can I help?
      model_answers:
        - Where is the Level 1 classroom? What time does class start?
        - Yes, which floor is the Level 1 classroom on? When does class start?

  - id: ko-a1-study-campus-bookshop
    title: 교과서 사기
    icon: book
    register: polite
    partner: 학교 서점 직원
    prompt: 학교 서점에 왔어요. 한국어 교과서를 못 찾았어요. 책이 있는 곳과 가격을 물어보세요.
    opening_line: 찾는 책이 있으세요?
    objectives:
      - label: { en: Ask where the textbook is, ko: 교과서 위치 묻기 }
        phrases: [$ask_place]
        follow_up: 무슨 책을 찾으세요?
      - label: { en: Ask the price, ko: 가격 묻기 }
        phrases: [$ask_price]
        follow_up: 더 궁금한 거 있으세요?
    model_answers:
      - 한국어 교과서가 어디에 있어요? 얼마예요?
      - 네, 한국어 책은 어디에 있어요? 한 권에 얼마예요?
    translation:
      title: Buying the textbook
      prompt: You are in the campus bookshop. You can't find the Korean textbook. Ask where it is and what it costs.
      opening_line: Are you looking for a particular book?
      model_answers:
        - Where are the Korean textbooks? How much are they?
        - Yes, where are the Korean books? How much is one?

  - id: ko-a1-study-test-date
    title: 시험이 언제예요?
    icon: create
    register: polite
    partner: 한국어 선생님
    prompt: 곧 말하기 시험이 있어요. 그런데 날짜와 장소를 못 들었어요. 선생님께 물어보세요.
    opening_line: 오늘 수업은 끝났어요. 질문 있어요?
    objectives:
      - label: { en: Ask when the test is, ko: 시험 날짜 묻기 }
        phrases: [$ask_time]
        follow_up: 시험 날짜는 알아요?
      - label: { en: Ask where it is, ko: 시험 장소 묻기 }
        phrases: [$ask_place]
        follow_up: 시험 장소는 알아요?
    model_answers:
      - 선생님, 말하기 시험이 언제예요? 어디에서 봐요?
      - 시험은 무슨 요일이에요? 장소는 어디예요?
    translation:
      title: When is the test?
      prompt: There is a speaking test soon, but you didn't catch the date or the place. Ask your teacher.
      opening_line: That's all for today. Any questions?
      model_answers:
        - When is the speaking test? Where do we take it?
        - What day is the test? Where is it held?

  - id: ko-a1-study-library-hours
    transfer_of: ko-a1-study-find-classroom
    title: 도서관에서
    icon: library
    register: polite
    partner: 도서관 사서
    prompt: 도서관에 처음 왔어요. 컴퓨터를 쓰고 싶어요. 컴퓨터실 위치와 문 닫는 시간을 물어보세요.
    opening_line: 처음 오셨어요? 도와드릴까요?
    objectives:
      - label: { en: Ask where the computer room is, ko: 컴퓨터실 위치 묻기 }
        phrases: [컴퓨터 & $ask_place]
        follow_up: 어디를 찾으세요?
      - label: { en: Ask the closing time, ko: 문 닫는 시간 묻기 }
        phrases: [도서관|닫다|끝나다|까지 & $ask_time]
        follow_up: 이용 시간은 아세요?
    model_answers:
      - 컴퓨터실이 어디예요? 도서관은 몇 시까지 해요?
      - 네, 컴퓨터는 몇 층에 있어요? 언제 문을 닫아요?
    translation:
      title: In the library
      prompt: It is your first time in the library. You want to use a computer. Ask where the computer room is and when the library closes.
      opening_line: Is this your first visit? Can I help?
      model_answers:
        - Where is the computer room? How late is the library open?
        - Yes, which floor are the computers on? When do you close?

  - id: ko-a1-study-dormitory-laundry
    transfer_of: ko-a1-study-campus-bookshop
    title: 기숙사 세탁실
    icon: water
    register: casual
    partner: 기숙사 친구
    prompt: 기숙사에서 처음 빨래를 해요. 친한 친구에게 세탁실 위치와 요금을 물어보세요. 반말로 말하세요.
    opening_line: 옷이 왜 그렇게 많아? 빨래하러 가?
    objectives:
      - label: { en: Ask where the laundry room is, ko: 세탁실 위치 묻기 }
        phrases: [세탁실|세탁기|빨래 & $ask_place]
        follow_up: 세탁실이 어디인지 알아?
      - label: { en: Ask what it costs, ko: 요금 묻기 }
        phrases: [$ask_price]
        follow_up: 돈은 가져왔어? 요금 알아?
    model_answers:
      - 응, 세탁실이 어디야? 한 번에 얼마야?
      - 세탁기는 몇 층에 있어? 요금은 얼마야?
    translation:
      title: The dormitory laundry
      prompt: You are doing laundry in the dormitory for the first time. Ask a close friend where the laundry room is and what it costs. Use casual speech.
      opening_line: Why all the clothes? Off to do laundry?
      model_answers:
        - Yes, where's the laundry room? How much is one load?
        - Which floor are the washing machines on? What does it cost?

  - id: ko-a1-study-taekwondo-club
    transfer_of: ko-a1-study-test-date
    title: 태권도 동아리
    icon: body
    register: polite
    partner: 동아리 회장
    prompt: 학교에서 태권도 동아리 포스터를 봤어요. 동아리 회장에게 연습하는 날과 장소를 물어보세요.
    opening_line: 태권도에 관심 있어요? 뭐든지 물어보세요.
    objectives:
      - label: { en: Ask when they practise, ko: 연습하는 날 묻기 }
        phrases: [$ask_time]
        follow_up: 연습에 한번 오세요. 요일은 알아요?
      - label: { en: Ask where they practise, ko: 연습 장소 묻기 }
        phrases: [$ask_place]
        follow_up: 연습 장소는 알아요?
    model_answers:
      - 연습은 무슨 요일에 해요? 어디에서 해요?
      - 태권도 연습이 언제예요? 연습 장소는 어디예요?
    translation:
      title: The taekwondo club
      prompt: You saw a poster for the taekwondo club on campus. Ask the club president when and where they practise.
      opening_line: Interested in taekwondo? Ask me anything.
      model_answers:
        - What day do you practise? And where?
        - When is taekwondo practice? Where is it held?
