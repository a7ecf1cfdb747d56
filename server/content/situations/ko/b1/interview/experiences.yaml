skill: ko-b1-experiences
goal: interview
situations:
  - id: ko-b1-interview-angry-customer
    title: 화난 고객을 만났을 때
    icon: chatbubbles
    register: formal
    partner: 백화점 면접관
    prompt: 백화점 면접입니다. 화난 고객을 응대한 경험을 격식 있게 이야기하세요. 어떤 문제였는지, 어떻게 했는지, 결과가 어땠는지 말하세요.
    opening_line: 화가 난 고객을 응대해 보신 적이 있습니까?
    objectives:
      - label: { en: Describe the problem, ko: 문제 설명하기 }
        phrases: [고객 & 화|불만|항의|늦다|잘못|문제, 손님, 컴플레인]
        follow_up: 고객이 왜 화가 났습니까?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [사과, 듣다, 교환, 환불, 설명, 바꾸다, 새로, 죄송, 진정, 공감, 안내]
        follow_up: 어떻게 대응하셨습니까?
      - label: { en: Give the result, ko: 결과 말하기 }
        phrases: [$result, 단골, 만족, 고맙다, 웃다, 기분, 풀리다, 감사, 칭찬]
        follow_up: 결과는 어땠습니까?
    model_answers:
      - 카페에서 일할 때 음료가 잘못 나가서 손님이 화를 내신 적이 있습니다. 먼저 사과하고 새로 만들어 드렸습니다. 그 후 그분은 단골이 되셨습니다.
      - 옷 가게에서 배송이 늦어 항의하는 고객을 응대해 봤습니다. 끝까지 듣고 상황을 설명했더니 오히려 고맙다고 하셨습니다.
    translation:
      title: Facing an angry customer
      prompt: "At a department store interview, formally describe dealing with an angry customer: the problem, what you did and the result."
      opening_line: Have you ever dealt with an angry customer?
      model_answers:
        - When I worked at a café, a customer once got angry over a wrong drink. I apologised and remade it. Afterwards they became a regular.
        - At a clothes shop I handled a complaint about late delivery. I heard them out and explained, and they actually thanked me.

  - id: ko-b1-interview-learning-from-mistake
    title: 실수에서 배운 것
    icon: bulb
    register: formal
    partner: 인사 담당자
    open_question: true
    prompt: 면접관이 실수한 경험을 묻습니다. 어떤 실수였는지, 어떻게 해결했는지, 그 일로 무엇을 배웠는지 격식 있게 이야기하세요.
    opening_line: 일하면서 했던 실수 하나를 말씀해 주시겠습니까?
    objectives:
      - label: { en: Describe the mistake, ko: 실수 설명하기 }
        phrases: [실수, 잘못, 놓치다, 틀리다, 착각, 잊었|잊어|잊고|잊은|깜빡]
        follow_up: 어떤 실수였습니까?
      - label: { en: Say how you fixed it, ko: 해결 방법 말하기 }
        phrases: [사과, 다시, 해결, 보고, 수정, 수습, 처리, 말씀드리다, 알리다, 고쳤|고쳐, 연락했|연락해|연락하고|연락드렸|연락드려|전화]
        follow_up: 어떻게 해결하셨습니까?
      - label: { en: Say what you learned, ko: 배운 점 말하기 }
        phrases: [배우다, 깨닫다, 습관, 그 후|뒤|이후, -게 되다, 그때부터]
        follow_up: 그 일로 무엇을 배우셨습니까?
    model_answers:
      - 주문 수량을 잘못 입력한 적이 있습니다. 바로 팀장님께 보고하고 주문을 고쳤습니다. 그 뒤로 숫자는 꼭 두 번 확인하게 되었습니다.
      - 인턴 때 회의 날짜를 착각했습니다. 거래처에 사과하고 일정을 다시 잡았습니다. 그 경험으로 메모하는 습관이 중요하다는 것을 배웠습니다.
    translation:
      title: Learning from a mistake
      prompt: The interviewer asks about a mistake. Formally say what it was, how you fixed it and what you learned.
      opening_line: Could you tell us about a mistake you made at work?
      model_answers:
        - I once entered the wrong order quantity. I told my manager at once and corrected it. Since then I've always checked numbers twice.
        - As an intern I mixed up a meeting date. I apologised to the client and rescheduled. It taught me the importance of taking notes.

  - id: ko-b1-interview-leading-team
    title: 팀을 이끌어 본 경험
    icon: flag
    register: formal
    partner: 광고 회사 팀장
    prompt: 광고 회사 면접입니다. 팀을 이끌어 본 경험을 격식 있게 이야기하세요. 어떤 팀이었는지, 무엇이 어려웠는지, 어떤 성과를 냈는지 말하세요.
    opening_line: 리더 역할을 맡아 보신 적이 있습니까?
    objectives:
      - label: { en: Describe the team, ko: 팀 소개하기 }
        phrases: [팀장, 조장, 리더, 동아리, 프로젝트, 회장, 이끌다, 주장, 반장, 대표, 맡다, 책임자, 팀원]
        follow_up: 어떤 팀이었습니까?
      - label: { en: Say what was hard, ko: 어려웠던 점 말하기 }
        phrases: [어렵다, 힘들다, 갈등, 부족, 문제, 고생, 싸우다, 다투다, 설득, 의견 ... 다르다|맞다|충돌|차이|갈리다]
        follow_up: 어려운 점은 없었습니까?
      - label: { en: Give the result, ko: 성과 말하기 }
        phrases: [$result, 상, $number 등, 우승, 수상, 마치다, 달성, 칭찬, 성과를|성과는|성과도|성과가]
        follow_up: 성과는 어땠습니까?
    model_answers:
      - 대학교 공모전에서 팀장을 맡은 적이 있습니다. 팀원들의 의견이 달라서 힘들었지만 매주 모여 이야기했습니다. 그 결과 우수상을 받았습니다.
      - 사진 동아리 회장으로 전시회를 준비해 봤습니다. 예산이 부족해서 동네 가게들을 찾아다녔더니 후원을 받을 수 있었습니다.
    translation:
      title: Leading a team
      prompt: "At an advertising agency interview, formally describe leading a team: what team it was, what was hard and what you achieved."
      opening_line: Have you ever been a leader?
      model_answers:
        - I led a team in a university competition. Differing opinions made it hard, but we met weekly to talk. As a result we won an award.
        - As photo club president I organised an exhibition. We were short of money, so I went round local shops and won sponsorship.

  - id: ko-b1-interview-language-barrier
    transfer_of: ko-b1-interview-angry-customer
    title: 말이 안 통했을 때
    icon: language
    register: formal
    partner: 공항 안내 센터장
    prompt: 공항 안내 직원 면접입니다. 말이 통하지 않는 사람을 도운 경험을 격식 있게 이야기하세요. 상황, 사용한 방법, 결과를 말하세요.
    opening_line: 말이 전혀 안 통하는 분을 도와 보신 적이 있습니까?
    objectives:
      - label: { en: Describe the situation, ko: 상황 설명하기 }
        phrases: [관광객, 외국인, 여행, 길, 할머니, 할아버지, 승객, 손님, 사람, 환자, 못하다]
        follow_up: 어떤 상황이었습니까?
      - label: { en: Say how you communicated, ko: 사용한 방법 말하기 }
        phrases: [번역, 그림, 손짓, 몸짓, 지도, 앱, 바디랭귀지, 보디랭귀지, 천천히, 파파고, 적다, 사진 ... 보이다|보여|설명|가리키다]
        follow_up: 어떻게 소통하셨습니까?
      - label: { en: Give the result, ko: 결과 말하기 }
        phrases: [$result, 무사히, 고맙다, 찾다, 도착, 감사, 기뻐하다]
        follow_up: 결과는 어땠습니까?
    model_answers:
      - 지하철에서 길을 잃은 관광객을 도운 적이 있습니다. 말이 안 통해서 지도를 그려 드렸습니다. 다행히 그분은 무사히 숙소를 찾으셨습니다.
      - 약국에서 외국인 할머니를 도와드린 적이 있습니다. 번역 앱과 손짓으로 증상을 여쭤보고 약사에게 전했습니다. 그 결과 할머니는 필요한 약을 받으실 수 있었습니다.
    translation:
      title: When words failed
      prompt: "At an interview for an airport help desk, formally describe helping someone who did not speak your language: the situation, your method and the result."
      opening_line: Have you ever helped someone who didn't speak your language at all?
      model_answers:
        - I once helped a lost tourist on the subway. We couldn't understand each other, so I drew a map. Fortunately, they got to their hotel safely.
        - I helped an elderly foreign lady at a pharmacy. I asked about her symptoms using a translation app and gestures, and told the pharmacist. As a result, she was able to get the medicine she needed.

  - id: ko-b1-interview-second-attempt
    transfer_of: ko-b1-interview-learning-from-mistake
    title: 다시 도전한 시험
    icon: ribbon
    register: formal
    partner: 은행 면접관
    prompt: 은행 면접입니다. 자격증 시험에 떨어졌다가 다시 도전한 경험을 격식 있게 이야기하세요. 실패한 이유, 바꾼 방법, 결과를 말하세요.
    opening_line: 이 자격증은 한 번에 따셨습니까?
    objectives:
      - label: { en: Say why you failed, ko: 실패한 이유 말하기 }
        phrases: [떨어지다, 실패, 불합격, 부족, 모자라다, 못하다, 긴장, 바쁘다]
        follow_up: 처음 시험을 보셨을 때는 무엇이 어려웠습니까?
      - label: { en: Say what you changed, ko: 바꾼 방법 말하기 }
        phrases: [매일, 스터디, 계획, 기출, 방법, 학원, 연습, 문제, 공부, 강의, 복습]
        follow_up: 공부 방법을 바꿔 보기도 하셨습니까?
      - label: { en: Give the result, ko: 결과 말하기 }
        phrases: [합격, 붙다, 따다, $result, 통과, 취득]
        follow_up: 그래서 어떻게 됐습니까?
    model_answers:
      - 아닙니다. 준비가 부족해서 한 번 떨어진 적이 있습니다. 그 뒤로 매일 두 시간씩 문제를 풀었더니 두 번째에는 합격했습니다.
      - 아닙니다. 처음에는 혼자 외우기만 하다가 떨어졌습니다. 그래서 스터디에 들어가 서로 설명해 주면서 공부했습니다. 그 덕분에 높은 점수로 합격했습니다.
    translation:
      title: Trying again
      prompt: "At a bank interview, formally describe failing a certification exam and trying again: why you failed, what you changed and the result."
      opening_line: Did you get this certificate on your first try?
      model_answers:
        - No. I failed once through lack of preparation. Then I did two hours of practice questions a day and passed the second time.
        - No. At first I just memorised things on my own and failed. So I joined a study group where we explained things to each other, and I passed with a high score.

  - id: ko-b1-interview-small-improvement
    transfer_of: ko-b1-interview-leading-team
    title: 내가 낸 아이디어
    icon: trending-up
    register: polite
    partner: 마트 점장
    prompt: 마트 면접에서 점장님이 일하는 방법을 개선해 본 적이 있는지 물어요. 전에 일하던 가게의 문제, 내가 낸 아이디어, 그 결과를 이야기하세요.
    opening_line: 전에 일하던 곳에서 뭔가 바꿔 본 적 있어요?
    objectives:
      - label: { en: Describe the problem, ko: 문제 설명하기 }
        phrases: [문제, 불편, 오래, 버리다, 복잡, 실수, 불만, 기다리다, 줄 길다|서다, 어려웠|어려워|힘들었|힘들어, 못 찾았|찾아서|찾으]
        follow_up: 뭐가 문제였어요?
      - label: { en: Describe your idea, ko: 아이디어 말하기 }
        phrases: [아이디어, 제안, 붙이다, 바꾸다, 만들다, 할인, 옮기다, 건의, 표, 정하다, 정리했|정리해, 놓다, 두다]
        follow_up: 어떤 아이디어를 냈어요?
      - label: { en: Give the result, ko: 결과 말하기 }
        phrases: [$result, 매출, 빨라지다, 편해지다, 좋아하다, 칭찬]
        follow_up: 효과가 있었어요?
    model_answers:
      - 빵집에서 일할 때 남은 빵을 매일 버렸어요. 그래서 저녁 할인을 제안했더니 버리는 빵이 반으로 줄었어요.
      - 편의점 창고에서 물건을 찾는 데 오래 걸렸어요. 선반마다 이름표를 붙여 봤더니 새 직원도 금방 찾게 됐어요.
    translation:
      title: An idea of yours
      prompt: A supermarket manager asks if you have ever improved how something was done. Describe the problem at your old shop, your idea and the result.
      opening_line: Did you ever change anything where you used to work?
      model_answers:
        - At a bakery we threw out leftover bread every day. So I suggested an evening discount, and waste fell by half.
        - Finding things in the shop's storeroom took ages. I labelled each shelf, and even new staff could find things quickly.
