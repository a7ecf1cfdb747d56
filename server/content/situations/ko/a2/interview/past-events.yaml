skill: ko-a2-past-events
goal: interview
situations:
  - id: ko-a2-interview-previous-job
    title: 전에 하던 일
    icon: briefcase
    register: formal
    partner: 백화점 면접관
    prompt: 백화점 판매 직원 면접입니다. 전에는 옷 가게에서 일했습니다. 어디에서, 얼마 동안 일했는지, 무슨 일을 했는지 '-습니다'로 말하세요.
    opening_line: 전에는 어떤 일을 하셨습니까?
    objectives:
      - label: { en: Say where you worked, ko: 일한 곳 말하기 }
        phrases: [옷 가게, 의류]
        follow_up: 어디에서 일하셨습니까?
      - label: { en: Say how long, ko: 일한 기간 말하기 }
        phrases: [$duration, 부터 ... 까지]
        follow_up: 얼마 동안 일하셨습니까?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [팔다, 팔았, 판매, 계산, 정리, 손님, 안내, 추천]
        follow_up: 거기에서 무슨 일을 하셨습니까?
    model_answers:
      - 런던의 옷 가게에서 2년 동안 일했습니다. 옷을 팔고 계산도 했습니다.
      - 작년까지 옷 가게 직원이었습니다. 3년 동안 손님을 안내하고 상품을 정리했습니다.
    translation:
      title: Your previous job
      prompt: This is an interview for a sales job at a department store. Your last workplace was a clothes shop. With formal -습니다 endings, say where and how long you worked and what you did.
      opening_line: What work did you do before?
      model_answers:
        - I worked at a clothes shop in London for two years. I sold clothes and worked the till.
        - Until last year I was an assistant in a clothes shop. For three years I helped customers and arranged the stock.

  - id: ko-a2-interview-learning-korean
    title: 한국어를 배운 이야기
    icon: language
    register: polite
    partner: 자원봉사 담당자
    prompt: 축제 자원봉사자 면접이에요. 담당자에게 한국어를 언제 시작했는지, 어떻게 공부했는지, 뭐가 어려웠는지 이야기하세요.
    opening_line: 한국어를 잘하시네요. 어떻게 배우셨어요?
    objectives:
      - label: { en: Say when you started, ko: 언제 시작했는지 말하기 }
        phrases: [$past_time|$duration]
        follow_up: 언제 시작하셨어요?
      - label: { en: Say how you studied, ko: 공부한 방법 말하기 }
        phrases: [드라마|유튜브|학원|어학당|앱|책|수업|노래|선생님|혼자|친구|학교|온라인]
        follow_up: 어디에서 어떻게 공부하셨어요?
      - label: { en: Say what was difficult, ko: 어려웠던 것 말하기 }
        phrases: [발음|문법|듣기|말하기|쓰기|읽기|단어|존댓말|높임말|받침|숫자|한글|조사]
        follow_up: 뭐가 제일 어려웠어요?
    model_answers:
      - 2년 전에 시작했어요. 드라마를 보면서 공부했는데 발음이 어려웠어요.
      - 작년부터 학원에서 한국어를 배웠어요. 처음에는 존댓말이 너무 힘들었어요.
    translation:
      title: How you learned Korean
      prompt: This is an interview for volunteers at a festival. Say when you started Korean, how you studied and what was difficult.
      opening_line: Your Korean is good. How did you learn?
      model_answers:
        - I started two years ago. I studied by watching dramas, and the pronunciation was hard.
        - I've been learning Korean at a language school since last year. At first the honorifics were very hard.

  - id: ko-a2-interview-busiest-day
    title: 가장 바빴던 날
    icon: timer
    register: polite
    partner: 식당 매니저
    prompt: 식당 면접이에요. 전에 일한 식당에서 아주 바빴던 날을 떠올려 보세요. 그날이 언제였는지, 왜 바빴는지, 그때 뭘 했는지 이야기하세요.
    opening_line: 우리 가게는 정말 바빠요. 바쁜 날 일해 본 적 있어요?
    objectives:
      - label: { en: Say when it was, ko: 언제였는지 말하기 }
        phrases: [$past_time|크리스마스|연말|어버이날|명절 & 바쁘다|손님|식당|제일|가장|사람|주문]
        follow_up: 그게 언제였어요?
      - label: { en: Say why it was busy, ko: 바빴던 이유 말하기 }
        phrases: [손님|사람|주문|예약 & 많다|많이|명|단체, 직원|동료 & 없다|아프다|안|못]
        follow_up: 왜 그렇게 바빴어요?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [서빙, 주문 받다, 설거지, 나르다, 요리, 계산, 돕다|도왔, 치우다, 음식 만들다, 쉬다 -지 않다]
        follow_up: 그날 무슨 일을 했어요?
    model_answers:
      - 네, 작년 크리스마스에 손님이 백 명 넘게 왔어요. 저는 주문을 받고 설거지도 했어요.
      - 지난여름에 동료가 아파서 정말 바빴어요. 제가 혼자 서빙하고 계산까지 했어요.
    translation:
      title: Your busiest day
      prompt: This is a restaurant interview. Think of a very busy day at the restaurant where you used to work. Say when it was, why it was busy and what you did.
      opening_line: We get really busy here. Have you worked a busy day before?
      model_answers:
        - Yes, last Christmas over a hundred customers came. I took orders and did the dishes too.
        - Last summer it was really busy because a colleague was ill. I served on my own and even worked the till.

  - id: ko-a2-interview-university-years
    transfer_of: ko-a2-interview-previous-job
    title: 대학교 시절
    icon: school
    register: formal
    partner: 무역 회사 면접관
    prompt: 무역 회사 인턴 면접입니다. 대학교에서 무엇을 전공했는지, 언제 졸업했는지, 수업 외에 어떤 활동을 했는지 '-습니다'로 말하세요.
    opening_line: 대학 생활에 대해 말씀해 주십시오.
    objectives:
      - label: { en: Say what you studied, ko: 전공 말하기 }
        phrases: [$major, 무역]
        follow_up: 무엇을 전공하셨습니까?
      - label: { en: Say when you graduated, ko: 언제 졸업했는지 말하기 }
        phrases: [졸업]
        follow_up: 언제 졸업하셨습니까?
      - label: { en: Name an activity, ko: 활동 말하기 }
        phrases: [동아리, 봉사, 아르바이트, 인턴, 교환, 학생회, 활동, $sport]
        follow_up: 수업 외에는 무엇을 하셨습니까?
    model_answers:
      - 경제학을 전공했고 작년에 졸업했습니다. 학교에서 사진 동아리 활동을 했습니다.
      - 올해 2월에 경영학과를 졸업했습니다. 방학 때마다 봉사 활동을 했습니다.
    translation:
      title: Your university years
      prompt: This is an internship interview at a trading company. With formal -습니다 endings, say what you studied at university, when you graduated and what you did outside class.
      opening_line: Please tell us about your time at university.
      model_answers:
        - I majored in economics and graduated last year. I was in the photography club.
        - I graduated with a business degree this February. I did volunteer work every vacation.

  - id: ko-a2-interview-babysitting-history
    transfer_of: ko-a2-interview-learning-korean
    title: 아이를 돌본 경험
    icon: happy
    register: polite
    partner: 아이 어머니
    prompt: 아이 돌보미 면접이에요. 아이 어머니에게 전에 누구를 돌봤는지, 얼마 동안 했는지, 아이와 뭘 하고 놀았는지 이야기하세요.
    opening_line: 우리 아이는 다섯 살이에요. 아이를 돌본 적이 있으세요?
    objectives:
      - label: { en: Say who you looked after, ko: 돌본 아이 말하기 }
        phrases: [조카|동생|아이|아기|사촌|아들|딸|어린이]
        follow_up: 어떤 아이를 돌보셨어요?
      - label: { en: Say for how long, ko: 기간 말하기 }
        phrases: [$duration]
        follow_up: 얼마 동안 하셨어요?
      - label: { en: Say what you did together, ko: 같이 한 일 말하기 }
        phrases: [놀이터|그림|책|노래|게임|공원|장난감|블록|놀다|산책]
        follow_up: 아이하고 뭘 하셨어요?
    model_answers:
      - 네, 1년 동안 조카를 돌봤어요. 같이 그림을 그리고 책도 읽었어요.
      - 이웃집 아이를 여섯 달 동안 돌본 적이 있어요. 매일 놀이터에서 놀았어요.
    translation:
      title: Looking after children
      prompt: This is an interview for a babysitting job. Tell the child's mother who you looked after before, for how long and what you did together.
      opening_line: My child is five. Have you looked after children before?
      model_answers:
        - Yes, I looked after my niece for a year. We drew pictures and read books together.
        - I once looked after a neighbour's child for six months. We played at the playground every day.

  - id: ko-a2-interview-portfolio-poster
    transfer_of: ko-a2-interview-busiest-day
    title: 내가 만든 포스터
    icon: color-palette
    register: formal
    partner: 디자인 실장
    prompt: 디자인 회사 면접에서 직접 만든 축제 포스터를 보여 줍니다. 언제 만들었는지, 얼마나 걸렸는지, 사람들의 반응이 어땠는지 '-습니다'로 말하세요.
    opening_line: 이 포스터가 눈에 띄네요. 설명해 주시겠습니까?
    objectives:
      - label: { en: Say when you made it, ko: 언제 만들었는지 말하기 }
        phrases: [$past_time|올해 & 만들다|만든|포스터|그리다]
        follow_up: 언제 만드셨습니까?
      - label: { en: Say how long it took, ko: 걸린 시간 말하기 }
        phrases: [$duration & 걸리다|만들다|작업|그리다]
        follow_up: 시간이 얼마나 걸렸습니까?
      - label: { en: Say how people reacted, ko: 반응 말하기 }
        phrases: [반응, 칭찬, 인기, 좋아하다, 상 받다, 마음에 들다, 예쁘다|멋있다|멋지다]
        follow_up: 사람들의 반응은 어땠습니까?
    model_answers:
      - 작년 가을에 만든 축제 포스터입니다. 2주가 걸렸고 반응이 아주 좋았습니다.
      - 지난 오월에 열흘 동안 만들었습니다. 사람들이 많이 좋아했고 상도 받았습니다.
    translation:
      title: A poster you made
      prompt: At a design interview you show a festival poster you made. With formal -습니다 endings, say when you made it, how long it took and how people reacted.
      opening_line: This poster catches my eye. Would you tell me about it?
      model_answers:
        - This is a festival poster I made last autumn. It took two weeks and was very well received.
        - I made it over ten days last May. Many people liked it, and it even won a prize.
