skill: ko-b2-cause-and-effect
goal: study
situations:
  - id: ko-b2-study-low-birth-rate
    title: 저출산의 원인과 결과
    icon: people
    register: formal
    partner: 한국 사회 수업 교수
    prompt: 한국 사회 수업에서 저출산에 대해 발표합니다. 주요 원인과 사회에 미치는 영향을 격식 있게 설명하고, 필요한 대책을 하나 말하세요.
    opening_line: 출산율은 왜 이렇게 낮고, 그로 인해 어떤 문제가 생깁니까?
    objectives:
      - label: { en: Explain the causes, ko: 원인 설명하기 }
        phrases: [집값, 주거, 교육비, 양육, 육아, 경력, 경쟁, 근무 시간, 경제, 비용, 취업, 돈, 결혼, 부담]
        follow_up: 가장 큰 원인은 무엇입니까?
      - label: { en: Explain the effects, ko: 영향 설명하기 }
        phrases: [인구, 노동, 고령, 연금, 학교, 일할 사람, 경제 성장, 군대, 세금, 소멸, 노인]
        follow_up: 사회에는 어떤 영향을 줍니까?
      - label: { en: Suggest one solution, ko: 대책 말하기 }
        phrases: [지원, 휴직, 정책, 제도, 대책, 어린이집, 주택, 정부, 보육, 늘리다, 수당]
        follow_up: 어떤 대책이 필요합니까?
    model_answers:
      - 높은 집값과 교육비로 인해 출산을 포기하는 사람이 많습니다. 그 결과 일할 인구가 줄고 젊은 세대의 연금 부담이 커지고 있습니다. 따라서 신혼부부를 위한 주거 지원이 시급합니다.
      - 일과 육아를 병행하기 어려운 환경이 주된 원인입니다. 아이가 줄다 보니 지방의 학교가 문을 닫고, 이것이 다시 지역의 쇠퇴로 이어집니다. 눈치 보지 않고 휴직할 수 있는 제도가 필요합니다.
    translation:
      title: Korea's low birth rate
      prompt: You present on the low birth rate in a Korean society class. Formally explain its main causes and social effects, and suggest one solution.
      opening_line: Why is the birth rate so low, and what problems does that cause?
      model_answers:
        - High housing and education costs make many give up on children. As a result the workforce shrinks and pension burdens on the young grow. So housing support for newlyweds is urgent.
        - The main cause is how hard it is to combine work and childcare. With fewer children rural schools close, which leads to further decline. People need to be able to take leave without stigma.

  - id: ko-b2-study-failed-experiment
    title: 실패한 실험
    icon: flask
    register: polite
    partner: 실험 조교
    prompt: 주말에 정전으로 배양기가 꺼져서 실험하던 세포가 죽었고 데이터도 못 얻었어요. 조교에게 원인과 결과를 설명하고, 앞으로의 계획을 말하세요.
    opening_line: 결과표가 비어 있네요. 실험에 무슨 문제가 있었어요?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [정전, 배양기, 전기, 온도, 전원, 꺼지다]
        follow_up: 원인이 뭐예요?
      - label: { en: Explain the effect, ko: 결과 설명하기 }
        phrases: [세포, 데이터, 죽다, 측정, 결과, 실패, 망치다]
        follow_up: 그래서 어떻게 됐어요?
      - label: { en: Give your plan, ko: 계획 말하기 }
        phrases: [다시, 재실험, 다음 주, 새로, 비상, 재시도, 반복, 연장]
        follow_up: 이제 어떻게 할 거예요?
    model_answers:
      - 토요일에 정전으로 인해 배양기가 여섯 시간 동안 꺼져 있었어요. 온도가 떨어진 탓에 세포가 다 죽었고 결국 데이터를 못 얻었어요. 오늘부터 다시 배양해서 다음 주에 제출할게요.
      - 실험 방법이 아니라 전기가 나간 게 원인이에요. 주말이라 아무도 없다 보니 발견이 늦었고, 그 결과 측정할 세포가 남지 않았어요. 재실험할 때는 비상 전원에 연결해 둘게요.
    translation:
      title: The experiment that failed
      prompt: A weekend power cut stopped the incubator, killing your cells and leaving you no data. Explain cause and effect to the lab assistant, and give your plan.
      opening_line: Your results table is empty. What went wrong?
      model_answers:
        - A power cut on Saturday left the incubator off for six hours. The drop in temperature killed the cells, so I got no data. I'll restart today and submit next week.
        - The cause was the power going, not the method. With nobody in at the weekend it was found late, so no cells were left to measure. I'll use the backup supply for the rerun.

  - id: ko-b2-study-falling-grades
    title: 성적이 떨어진 까닭
    icon: trending-down
    register: polite
    partner: 지도 교수
    prompt: 이번 학기에 야간 아르바이트를 시작한 뒤 잠이 부족해져 성적이 떨어졌어요. 지도 교수님께 원인과 그것이 공부에 미친 영향을 설명하고, 바꿀 점을 말씀드리세요.
    opening_line: 지난 학기에는 잘했는데, 이번에는 무슨 일이 있었나요?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [아르바이트, 야간, 밤에 일하다, 밤, 새벽]
        follow_up: 생활에 변화가 있었나요?
      - label: { en: Explain the effect, ko: 영향 설명하기 }
        phrases: [잠, 수면, 집중, 결석, 졸다, 지각, 피곤, 성적, 과제, 공부 못, 졸리다]
        follow_up: 공부에는 어떤 영향이 있었어요?
      - label: { en: Say what you will change, ko: 바꿀 점 말하기 }
        phrases: [줄이다, 그만두다, 주말, 장학금, 옮기다, 다음 학기, 바꾸다, 조정, 낮, 관리]
        follow_up: 앞으로 어떻게 할 생각이에요?
    model_answers:
      - 월세가 오르는 바람에 야간 아르바이트를 시작했어요. 잠이 부족하다 보니 수업에 집중을 못 했고, 그 결과 시험을 망쳤어요. 다음 학기에는 근무를 주말로 옮기려고 해요.
      - 새벽까지 하는 아르바이트가 가장 큰 원인이에요. 피곤한 탓에 오전 수업에 자주 결석했고 그게 성적 하락으로 이어졌어요. 일을 줄이고 대신 교내 장학금을 신청해 볼 생각이에요.
    translation:
      title: Why your grades slipped
      prompt: You took a night job this term, lost sleep and your grades fell. Explain to your adviser the cause and its effect on your studies, and what you will change.
      opening_line: You did well last term. What happened this time?
      model_answers:
        - My rent went up, so I took a night job. Short of sleep, I couldn't concentrate in class, and so I did badly in the exams. Next term I'll move my shifts to weekends.
        - The main cause is a job that runs into the early hours. Being tired, I often missed morning classes, which led to lower grades. I plan to work less and apply for a scholarship.

  - id: ko-b2-study-hangul-impact
    transfer_of: ko-b2-study-low-birth-rate
    title: 한글이 바꾼 것
    icon: text
    register: formal
    partner: 한국사 강사
    prompt: 한국사 수업의 구술시험입니다. 세종이 한글을 만든 배경과 그것이 당시 백성에게 가져온 변화, 오늘날까지 이어지는 영향을 격식 있게 설명하세요.
    opening_line: 한글은 왜 만들어졌고, 무엇을 바꾸었습니까?
    objectives:
      - label: { en: Explain the background, ko: 배경 설명하기 }
        phrases: [한자, 한문, 중국, 글자, 어렵다, 양반]
        follow_up: 그 전에는 무엇이 문제였습니까?
      - label: { en: Explain the change then, ko: 당시의 변화 설명하기 }
        phrases: [백성, 여성, 편지, 소설, 평민, 서민, 사람들, 누구나, 읽다]
        follow_up: 백성의 삶은 어떻게 달라졌습니까?
      - label: { en: Explain the effect today, ko: 오늘날의 영향 설명하기 }
        phrases: [오늘날, 지금, 현재, 현대, 문맹, 요즘, 컴퓨터, 디지털, 세계]
        follow_up: 오늘날에는 어떤 영향을 미치고 있습니까?
    model_answers:
      - 한자가 너무 어려운 탓에 백성들은 억울한 일이 있어도 글로 알릴 수 없었습니다. 한글이 만들어진 결과 평민도 편지를 쓰게 되었고, 이는 오늘날의 낮은 문맹률로 이어졌습니다.
      - 우리말과 중국 글자가 서로 맞지 않았기 때문에 새 문자가 필요했습니다. 한글은 배우기 쉬워서 여성과 서민도 소설을 읽게 되었습니다. 오늘날 외국인이 며칠 만에 글자를 익히는 것도 그 덕분입니다.
    translation:
      title: What Hangul changed
      prompt: In a history oral exam, formally explain why King Sejong created Hangul, what it changed for ordinary people then, and its effect today.
      opening_line: Why was Hangul created, and what did it change?
      model_answers:
        - Chinese characters were so hard that commoners couldn't put grievances in writing. With Hangul they came to write letters, and this led to today's high literacy rate.
        - A new script was needed because Chinese writing didn't fit Korean. Because Hangul was easy to learn, women and commoners came to read novels too. It's also why foreigners today can learn it in days.

  - id: ko-b2-study-urban-heat
    transfer_of: ko-b2-study-failed-experiment
    title: 도시는 왜 더 더울까
    icon: thermometer
    register: polite
    partner: 과학 교실 수강생
    prompt: 시민 과학 교실에서 발표를 맡았어요. 도시가 주변 지역보다 더운 원인과 그것이 생활에 미치는 영향을 설명하고, 줄일 방법을 하나 말하세요.
    opening_line: 같은 날인데 왜 서울이 시골보다 훨씬 더운 거예요?
    objectives:
      - label: { en: Explain the causes, ko: 원인 설명하기 }
        phrases: [아스팔트, 콘크리트, 건물, 빌딩, 자동차, 실외기, 녹지, 도로, 열, 인구, 공장]
        follow_up: 도시는 시골하고 뭐가 다른데요?
      - label: { en: Explain the effects, ko: 영향 설명하기 }
        phrases: [열대야, 잠, 전기, 건강, 냉방, 환자, 에어컨, 덥다, 불편, 노인, 요금, 열사병]
        follow_up: 생활에는 어떤 영향이 있어요?
      - label: { en: Give a remedy, ko: 줄일 방법 말하기 }
        phrases: [나무, 공원, 숲, 옥상, 심다, 대중교통, 녹색, 정원, 그늘, 지붕]
        follow_up: 줄일 방법은 없어요?
    model_answers:
      - 아스팔트와 콘크리트가 낮 동안 열을 저장하기 때문이에요. 그 열이 밤에 나오다 보니 열대야가 길어지고 전기 사용도 늘어요. 거리에 나무를 많이 심으면 온도를 낮출 수 있어요.
      - 높은 건물로 인해 바람이 막히는 데다가 자동차도 열을 내뿜어요. 그 결과 에어컨을 더 틀게 되고, 그게 다시 기온 상승으로 이어져요. 옥상에 정원을 만드는 게 한 가지 방법이에요.
    translation:
      title: Why cities are hotter
      prompt: You are presenting at a community science class. Explain why cities are hotter than their surroundings and how that affects life, and give one remedy.
      opening_line: Why is Seoul so much hotter than the countryside on the same day?
      model_answers:
        - Because asphalt and concrete store heat by day. It comes out at night, so hot nights drag on and power use rises. Planting lots of street trees can lower the temperature.
        - Tall buildings block the wind, and cars give off heat too. As a result we use more air conditioning, which raises temperatures again. Roof gardens are one remedy.

  - id: ko-b2-study-speaking-leap
    transfer_of: ko-b2-study-falling-grades
    title: 말하기 실력이 좋아진 비결
    icon: rocket
    register: casual
    partner: 어학당 친구
    prompt: 한국인 가족의 집에서 하숙을 시작한 뒤 말하기가 크게 늘었어요. 친한 친구에게 그 원인과 실력에 생긴 변화, 그것이 생활에 미친 영향을 반말로 설명하세요.
    opening_line: 너 어떻게 석 달 만에 이렇게 말을 잘하게 됐어?
    objectives:
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [하숙, 가족, 아주머니, 홈스테이, 같이 살다, 매일 대화]
        follow_up: 비결이 뭔데?
      - label: { en: Explain the change in skill, ko: 실력의 변화 설명하기 }
        phrases: [표현, 발음, 듣기, 단어, 자연스럽다, 들리다, 번역, 말하기, 실력, 어휘, 늘다, 말 ... 나오다|되다|편하다|빨라지다, 알아듣다, 자신감]
        follow_up: 뭐가 제일 늘었어?
      - label: { en: Explain the effect on life, ko: 생활에 미친 영향 설명하기 }
        phrases: [자신감, 친구, 전화, 아르바이트, 병원, 혼자, 생활, 편하다, 주문, 사람들]
        follow_up: 생활도 달라졌어?
    model_answers:
      - 하숙집으로 옮긴 덕분이야. 저녁마다 아주머니랑 수다를 떨다 보니 교과서에 없는 표현이 입에 붙더라. 그래서 자신감이 생겨서 이제는 병원 예약도 전화로 해.
      - 영어를 못하는 가족이랑 사는 게 제일 큰 이유야. 어떻게든 한국어로 말하다 보니 머릿속으로 번역하는 버릇이 없어졌어. 그 덕분에 한국 친구도 많이 사귀었고.
    translation:
      title: Why your speaking took off
      prompt: Your speaking improved greatly after you began lodging with a Korean family. Explain to a friend the cause, the change in your skills and the effect on your life. Use casual speech (반말).
      opening_line: How did you get so fluent in three months?
      model_answers:
        - It's thanks to moving into a boarding house. Chatting with the landlady every evening, I picked up phrases no textbook has. So I got confident, and now I even make doctor's appointments by phone.
        - The main reason is living with a family who speak no English. I had to get things across in Korean somehow, so I stopped translating in my head. Thanks to that, I've made lots of Korean friends too.
