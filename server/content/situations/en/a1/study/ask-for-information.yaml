skill: en-a1-ask-for-information
goal: study
situations:
  - id: en-a1-study-find-classroom
    title: Finding your class
    icon: compass
    register: polite
    partner: School receptionist
    prompt: It is your first day. You are looking for the writing class. Ask where it is. Ask when it starts.
    opening_line: You look lost. Can I help?
    objectives:
      - label: { en: Ask where the class is, ko: 수업 장소 묻기 }
        phrases: [$ask_where & writing|class|classroom]
        follow_up: Which class are you looking for?
      - label: { en: Ask when it starts, ko: 시작 시간 묻기 }
        phrases: [$ask_when]
        follow_up: Do you know when it starts?
    model_answers:
      - Where is the writing class? What time does it start?
      - Yes, which room is the writing class in? When does it begin?
    translation:
      title: 교실 찾기
      prompt: 첫날이에요. 작문 수업을 찾고 있어요. 어디서 하는지, 언제 시작하는지 물어보세요.
      opening_line: 길을 못 찾으시는 것 같네요. 도와드릴까요?
      model_answers:
        - 작문 수업은 어디서 해요? 몇 시에 시작해요?
        - 네, 작문 수업은 어느 교실이에요? 언제 시작하나요?

  - id: en-a1-study-textbook
    title: The class textbook
    icon: book
    register: polite
    partner: Teacher
    prompt: You need the textbook for your class. Ask the teacher where to buy it. Ask about the price.
    opening_line: Please bring the textbook next week.
    objectives:
      - label: { en: Ask where to buy it, ko: 어디서 사는지 묻기 }
        phrases: [$ask_where]
        follow_up: Do you know where to get it?
      - label: { en: Ask the price, ko: 가격 묻기 }
        phrases: [$ask_price]
        follow_up: The book is a little expensive.
    model_answers:
      - Where can I buy the textbook? How much is it?
      - How much does the book cost, and where do I get it?
    translation:
      title: 수업 교재
      prompt: 수업 교재가 필요해요. 선생님에게 어디서 사는지, 얼마인지 물어보세요.
      opening_line: 다음 주에는 교재를 가져오세요.
      model_answers:
        - 교재는 어디서 살 수 있어요? 얼마예요?
        - 책은 얼마예요? 그리고 어디서 구할 수 있어요?

  - id: en-a1-study-missed-test-news
    title: A test? When?
    icon: help-circle
    register: casual
    partner: Classmate
    prompt: Your classmate talks about a test. You didn't know about it! Ask what day the test is. Ask which room it is in.
    opening_line: Are you ready for the test?
    objectives:
      - label: { en: Ask what day, ko: 시험 날짜 묻기 }
        phrases: [$ask_when]
        follow_up: It's soon! Do you know when it is?
      - label: { en: Ask which room, ko: 교실 묻기 }
        phrases: [where, which|what room|classroom]
        follow_up: It's not in our classroom. Do you know where it is?
    model_answers:
      - What? When is the test? Which room is it in?
      - No! What day is the test, and where is it?
    translation:
      title: 시험이라고? 언제?
      prompt: 반 친구가 시험 이야기를 해요. 처음 듣는 얘기예요! 시험이 언제인지, 어느 교실인지 물어보세요.
      opening_line: 시험 준비 다 했어?
      model_answers:
        - 뭐? 시험이 언제야? 어느 교실에서 봐?
        - 아니! 시험이 무슨 요일이야? 어디서 봐?

  - id: en-a1-study-library-hours
    transfer_of: en-a1-study-find-classroom
    title: A late night at the library
    icon: library
    register: polite
    partner: Librarian
    prompt: You want to study late. Ask the librarian where the study room is. Ask what time the library closes.
    opening_line: Good evening. Is this your first time here?
    objectives:
      - label: { en: Ask where the study room is, ko: 열람실 위치 묻기 }
        phrases: [$ask_where & study|room]
        follow_up: What are you looking for?
      - label: { en: Ask when it closes, ko: 닫는 시간 묻기 }
        phrases: [close|closing, $ask_when & open]
        follow_up: It's getting late. Do you know when we close?
    model_answers:
      - Yes. Where is the study room? When does the library close?
      - Yes. What time do you close? And where can I study?
    translation:
      title: 도서관에서 늦게까지
      prompt: 늦게까지 공부하려고 해요. 사서에게 열람실이 어디인지, 도서관이 몇 시에 닫는지 물어보세요.
      opening_line: 안녕하세요. 처음 오셨어요?
      model_answers:
        - 네. 열람실이 어디예요? 도서관은 언제 닫아요?
        - 네. 몇 시에 닫나요? 그리고 어디서 공부할 수 있나요?

  - id: en-a1-study-print-homework
    transfer_of: en-a1-study-textbook
    title: Printing your homework
    icon: print
    register: casual
    partner: Another student
    prompt: You need to print your homework now. Ask a student where the printer is. Ask the price.
    opening_line: Hi, are you looking for something?
    objectives:
      - label: { en: Ask where the printer is, ko: 프린터 위치 묻기 }
        phrases: [$ask_where & printer|print]
        follow_up: What are you looking for?
      - label: { en: Ask the price, ko: 가격 묻기 }
        phrases: [$ask_price]
        follow_up: You have to pay to print here.
    model_answers:
      - Yes, where is the printer? How much is one page?
      - Where can I print my homework? How much does it cost?
    translation:
      title: 숙제 출력하기
      prompt: 지금 숙제를 출력해야 해요. 다른 학생에게 프린터가 어디 있는지, 요금이 얼마인지 물어보세요.
      opening_line: 안녕하세요, 뭐 찾으세요?
      model_answers:
        - 네, 프린터가 어디 있어요? 한 장에 얼마예요?
        - 숙제를 어디서 출력할 수 있어요? 요금은 얼마예요?

  - id: en-a1-study-school-trip
    transfer_of: en-a1-study-missed-test-news
    title: The school trip
    icon: bus
    register: polite
    partner: Activities leader
    prompt: Your school has a trip on Saturday. Ask what time the bus leaves. Ask how much the trip is.
    opening_line: We're going to the lake on Saturday. Any questions?
    objectives:
      - label: { en: Ask when the bus leaves, ko: 출발 시간 묻기 }
        phrases: [$ask_when]
        follow_up: Please don't be late for the bus!
      - label: { en: Ask the price, ko: 비용 묻기 }
        phrases: [$ask_price]
        follow_up: The trip isn't free, but it's cheap.
    model_answers:
      - What time does the bus leave? How much is the trip?
      - How much does it cost? And when do we leave?
    translation:
      title: 학교 나들이
      prompt: 토요일에 학교에서 나들이를 가요. 버스가 몇 시에 떠나는지, 비용이 얼마인지 물어보세요.
      opening_line: 토요일에 호수에 가요. 질문 있어요?
      model_answers:
        - 버스는 몇 시에 떠나요? 비용은 얼마예요?
        - 얼마예요? 그리고 언제 출발해요?
