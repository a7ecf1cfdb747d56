skill: ko-b1-indirect-questions
goal: study
situations:
  - id: ko-b1-study-essay-guidelines
    title: 과제 안내 다시 묻기
    icon: help-circle
    register: polite
    partner: 조교
    prompt: 조교가 과제를 안내했어요. 분량을 맞게 이해했는지 확인하고, 제출 방법과 영어 자료를 써도 되는지를 정중하게 물어보세요.
    opening_line: 보고서는 표지 빼고 다섯 쪽이에요. 질문 있어요?
    objectives:
      - label: { en: Confirm the length, ko: 분량 확인하기 }
        phrases: [다섯 쪽|장|페이지, 표지, 분량]
        follow_up: 분량은 헷갈리는 거 없죠?
      - label: { en: Ask how to submit, ko: 제출 방법 묻기 }
        phrases: [제출, 이메일, 내다, 출력, 올리다]
        follow_up: 어떻게 내는지는 알아요?
      - label: { en: Ask about English sources, ko: 영어 자료를 써도 되는지 묻기 }
        phrases: [영어]
        follow_up: 참고 자료에 대해서는 궁금한 거 없어요?
    model_answers:
      - 표지를 빼고 다섯 쪽이라는 말씀이시죠? 이메일로 제출해도 되는지, 영어 자료를 써도 되는지 여쭤보고 싶어요.
      - 표지까지 모두 여섯 장이 맞나요? 혹시 출력해서 내야 하는지 궁금해요. 영어 논문을 참고해도 되는지도 알려 주시겠어요?
    translation:
      title: Checking the essay brief
      prompt: The teaching assistant has explained the essay. Confirm the length, and politely ask how to submit it and whether English sources are allowed.
      opening_line: The essay is five pages, not counting the cover. Any questions?
      model_answers:
        - You mean five pages without the cover? I'd like to ask whether I can email it and whether I may use English sources.
        - So six pages with the cover, is that right? I was wondering if it has to be printed. Could you also tell me if I may cite English papers?

  - id: ko-b1-study-scholarship-office
    title: 장학금 문의
    icon: cash
    register: polite
    partner: 장학팀 직원
    prompt: 장학팀 직원이 성적 기준을 말했어요. 그 기준을 다시 확인하고, 외국인도 신청할 수 있는지와 결과가 언제 나오는지를 정중하게 물어보세요.
    opening_line: 이 장학금은 지난 학기 평점이 3.5 이상이어야 해요.
    objectives:
      - label: { en: Confirm the grade rule, ko: 성적 기준 확인하기 }
        phrases: [평점, 성적, 이상, 학기, 넘다]
        follow_up: 기준은 이해하셨어요?
      - label: { en: Ask if foreigners can apply, ko: 외국인도 신청할 수 있는지 묻기 }
        phrases: [외국인, 유학생, 국적, 교환 학생]
        follow_up: 혹시 유학생이세요?
      - label: { en: Ask when results come out, ko: 결과 발표일 묻기 }
        phrases: [결과, 발표, 언제]
        follow_up: 결과가 언제 나오는지는 알고 계세요?
    model_answers:
      - 지난 학기 성적만 본다는 말씀이세요? 혹시 외국인도 신청할 수 있는지, 결과는 언제 나오는지 알 수 있을까요?
      - 평점이 삼 점 오 이상이면 되는 거죠? 제가 유학생인데 자격이 되는지 궁금해요. 발표가 언제인지도 알려 주시겠어요?
    translation:
      title: Asking about a scholarship
      prompt: The scholarship officer has stated the grade requirement. Confirm it, and politely ask whether foreigners can apply and when results come out.
      opening_line: For this scholarship your GPA for last term must be 3.5 or above.
      model_answers:
        - You mean only last term's grades count? Could you tell me if foreigners can apply and when the results come out?
        - So 3.5 or above is enough? I'm an international student and was wondering if I qualify. Could you also tell me when the results are announced?

  - id: ko-b1-study-make-up-class
    title: 보강이 언제라고요?
    icon: calendar
    register: polite
    partner: 과 대표
    prompt: 과 대표가 휴강과 보강 소식을 전했어요. 내일 수업이 없다는 뜻인지 확인하고, 보강은 어느 강의실에서 하는지, 출석도 부르는지 정중하게 물어보세요.
    opening_line: 내일은 휴강이고 토요일 열 시에 보강한대요.
    objectives:
      - label: { en: Confirm the cancellation, ko: 휴강 확인하기 }
        phrases: [내일, 휴강]
        follow_up: 바뀐 일정은 안 헷갈리죠?
      - label: { en: Ask about the room, ko: 강의실 묻기 }
        phrases: [강의실, 교실, 어디, 장소]
        follow_up: 보강하는 강의실은 알아요?
      - label: { en: Ask about attendance, ko: 출석 확인 여부 묻기 }
        phrases: [출석, 결석, 빠지다]
        follow_up: 토요일에 올 수 있어요? 다들 출석 때문에 걱정하더라고요.
    model_answers:
      - 내일은 수업이 없다는 뜻이죠? 혹시 보강을 어느 강의실에서 하는지 아세요? 그날 출석을 부르시는지도 궁금해요.
      - 내일 대신 토요일에 한다고요? 장소가 그대로인지 알려 줄 수 있어요? 못 가면 결석이 되는지도 알고 싶어요.
    translation:
      title: When is the make-up class?
      prompt: The class rep has news of a cancelled class and a make-up class. Check that there is no class tomorrow, and politely ask about the room and whether attendance is taken.
      opening_line: Tomorrow's class is cancelled, and there's a make-up class on Saturday at ten.
      model_answers:
        - That means no class tomorrow, right? Do you know which room the make-up class is in? I'd also like to know if attendance will be taken.
        - It's on Saturday instead of tomorrow? Can you tell me if the room's the same? I'd also like to know if missing it counts as an absence.

  - id: ko-b1-study-calligraphy-supplies
    transfer_of: ko-b1-study-essay-guidelines
    title: 서예 수업 준비
    icon: brush
    register: polite
    partner: 서예 선생님
    prompt: 서예 선생님이 숙제를 내 주셨어요. 내용을 확인하고, 붓을 어디에서 사는지와 어떤 종이에 연습해야 하는지를 정중하게 여쭤보세요.
    opening_line: 다음 주까지 자기 이름을 열 번 써 오세요.
    objectives:
      - label: { en: Confirm the homework, ko: 숙제 확인하기 }
        phrases: [이름, 열 번]
        follow_up: 숙제는 이해하셨죠?
      - label: { en: Ask where to buy a brush, ko: 붓 사는 곳 묻기 }
        phrases: [붓]
        follow_up: 붓은 아직 없으시죠?
      - label: { en: Ask about paper, ko: 종이에 대해 묻기 }
        phrases: [종이, 한지, 화선지, 신문지]
        follow_up: 집에 연습할 종이는 있으세요?
    model_answers:
      - 제 이름을 열 번 쓰라는 말씀이시죠? 붓은 어디에서 살 수 있는지, 어떤 종이에 써야 하는지 여쭤봐도 될까요?
      - 이름만 연습하면 되는 거죠? 혹시 근처에 붓을 파는 가게가 있는지 아세요? 신문지에 써도 되는지도 궁금해요.
    translation:
      title: Before calligraphy class
      prompt: Your calligraphy teacher has set some homework. Confirm it, and politely ask where to buy a brush and what paper to practise on.
      opening_line: Write your name ten times for next week.
      model_answers:
        - You mean I should write my name ten times? May I ask where I can buy a brush and what paper I should use?
        - So I only practise my name? Do you know if a shop nearby sells brushes? I was also wondering if newspaper will do.

  - id: ko-b1-study-interlibrary-loan
    transfer_of: ko-b1-study-scholarship-office
    title: 다른 도서관의 책
    icon: library
    register: polite
    partner: 사서
    prompt: 찾는 책이 도서관에 없어요. 사서가 설명한 방법을 맞게 이해했는지 확인하고, 걸리는 시간과 비용을 정중하게 물어보세요.
    opening_line: 그 책은 다른 학교 도서관에 있어요. 신청하시면 여기에서 받으실 수 있어요.
    objectives:
      - label: { en: Confirm how it works, ko: 방법 확인하기 }
        phrases: [여기, 다른 학교|도서관, 신청, 직접]
        follow_up: 방법은 이해하셨어요?
      - label: { en: Ask how long it takes, ko: 걸리는 시간 묻기 }
        phrases: [$ask_duration, 언제, 걸리다]
        follow_up: 급하게 필요하세요?
      - label: { en: Ask about the cost, ko: 비용 묻기 }
        phrases: [$price, 배송비, 수수료]
        follow_up: 비용도 안내해 드릴까요?
    model_answers:
      - 제가 직접 안 가도 된다는 말씀이세요? 책이 오는 데 며칠 걸리는지, 비용이 드는지 알 수 있을까요?
      - 신청하면 여기에서 받는 게 맞죠? 과제 때문에 급한데 언제쯤 도착하는지 궁금해요. 혹시 무료인지도 알려 주시겠어요?
    translation:
      title: A book from another library
      prompt: The library does not have the book you want. Check that you understood the librarian, and politely ask how long it takes and what it costs.
      opening_line: Another university's library has that book. Put in a request and you can collect it here.
      model_answers:
        - You mean I don't have to go myself? Could you tell me how many days it takes and whether there's a charge?
        - I request it and collect it here, right? I need it urgently for an essay, so I'd like to know when it will arrive. Could you tell me if it's free?

  - id: ko-b1-study-field-trip-notice
    transfer_of: ko-b1-study-make-up-class
    title: 문화 체험 공지
    icon: bus
    register: polite
    partner: 어학당 직원
    prompt: 어학당 직원이 문화 체험 장소가 바뀌었다고 해요. 바뀐 장소를 확인하고, 점심이 나오는지와 몇 시에 돌아오는지를 정중하게 물어보세요.
    opening_line: 금요일 문화 체험은 민속촌 대신 수원 화성으로 가요.
    objectives:
      - label: { en: Confirm the new place, ko: 바뀐 장소 확인하기 }
        phrases: [수원, 화성, 민속촌]
        follow_up: 어디로 가는지 아시겠죠?
      - label: { en: Ask about lunch, ko: 점심이 나오는지 묻기 }
        phrases: [점심, 도시락, 식사]
        follow_up: 그날 점심 얘기는 들으셨어요?
      - label: { en: Ask when you get back, ko: 돌아오는 시간 묻기 }
        phrases: [돌아오다, 끝나다, 몇 시, 도착]
        follow_up: 돌아오는 시간은 알고 계세요?
    model_answers:
      - 민속촌이 아니라 수원 화성에 간다는 말씀이죠? 점심이 나오는지, 학교에는 몇 시에 돌아오는지 알려 주시겠어요?
      - 장소가 수원으로 바뀐 게 맞나요? 혹시 도시락을 싸 가야 하는지 궁금해요. 저녁에 일이 있는데 몇 시에 돌아오는지도 알 수 있을까요?
    translation:
      title: The field trip notice
      prompt: The language school says the field trip venue has changed. Confirm the new place, and politely ask whether lunch is provided and when you get back.
      opening_line: Friday's trip is to Suwon Hwaseong instead of the folk village.
      model_answers:
        - You mean we're going to Suwon Hwaseong, not the folk village? Could you tell me if lunch is provided and when we get back?
        - It's changed to Suwon, is that right? I was wondering if I need a packed lunch. I have plans that evening, so could you tell me what time we get back?
