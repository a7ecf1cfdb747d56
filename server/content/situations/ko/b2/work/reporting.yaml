skill: ko-b2-reporting
goal: work
situations:
  - id: ko-b2-work-client-call
    title: 거래처에서 온 전화
    icon: call
    register: formal
    partner: 부장
    prompt: 부장님이 안 계실 때 한빛상사에서 전화가 왔습니다. "디자인은 마음에 듭니다. 납품을 일주일 앞당겨 주세요. 목요일에 만납시다." 세 가지 내용을 격식 있게 전하세요.
    opening_line: 자리 비운 사이에 연락 온 데 있었습니까?
    objectives:
      - label: { en: Report their reaction, ko: 반응 전하기 }
        phrases: [디자인]
        follow_up: 디자인에 대해서는 뭐라고 합니까?
      - label: { en: Report their request, ko: 요청 전하기 }
        phrases: [납품, 앞당기다, 일주일, 납기]
        follow_up: 요청 사항은 없었습니까?
      - label: { en: Report their proposal, ko: 제안 전하기 }
        phrases: [목요일]
        follow_up: 만나자는 말은 없었습니까?
    model_answers:
      - 한빛상사에서 전화가 왔는데 디자인은 마음에 든다고 했습니다. 다만 납품을 일주일 앞당겨 달라고 요청했습니다. 자세한 이야기는 목요일에 만나서 하자고 하는데, 시간 괜찮으십니까?
      - 네, 한빛상사 담당자가 전화했는데 디자인에는 만족한답니다. 문제는 일정인데, 물건을 일주일 일찍 받고 싶다고 합니다. 그리고 목요일에 뵙고 의논하자는 제안도 있었습니다.
    translation:
      title: A call from the client
      prompt: "While your boss was out, Hanbit Trading rang: \"We like the design. Please deliver a week earlier. Let's meet on Thursday.\" Formally pass on all three points."
      opening_line: Did anyone call while I was out?
      model_answers:
        - Hanbit Trading rang and said they like the design. But they asked us to deliver a week earlier. They suggest discussing it on Thursday. Are you free?
        - "Yes, our contact at Hanbit rang to say they're happy with the design. The issue is timing: they want the goods a week sooner. They also proposed meeting on Thursday."

  - id: ko-b2-work-missed-meeting
    title: 회의에 빠진 동료에게
    icon: people
    register: polite
    partner: 휴가에서 돌아온 동료
    prompt: 동료가 어제 회의에 빠졌어요. 팀장님은 예산이 10% 줄었다고 했고, 박 대리는 행사를 온라인으로 하자고 했어요. 각자 금요일까지 아이디어를 내야 해요. 회의 내용을 요약해서 전하세요.
    opening_line: 어제 회의에서 무슨 얘기 나왔어요? 짧게만 알려 줘요.
    objectives:
      - label: { en: Report the budget news, ko: 예산 소식 전하기 }
        phrases: [예산]
        follow_up: 팀장님은 뭐라고 하셨어요?
      - label: { en: Report the proposal, ko: 제안 전하기 }
        phrases: [온라인, 비대면]
        follow_up: 다른 의견은 없었어요?
      - label: { en: Pass on the task, ko: 할 일 전하기 }
        phrases: [금요일, 아이디어]
        follow_up: 제가 할 일도 있어요?
    model_answers:
      - 팀장님이 올해 예산이 십 퍼센트 줄었다고 하셨어요. 그래서 박 대리님이 행사를 온라인으로 하자고 했는데 아직 결정은 안 났어요. 금요일까지 각자 아이디어를 내라고 하시네요.
      - 한마디로 돈을 아껴야 한다는 얘기였어요. 예산이 십 퍼센트 깎였대요. 박 대리님은 온라인 행사로 바꾸자는 의견이었고, 팀장님은 금요일까지 한 사람당 아이디어를 하나씩 가져오래요.
    translation:
      title: The meeting they missed
      prompt: A colleague missed yesterday's meeting. The team leader said the budget is down 10%, and Mr Park proposed an online event. Everyone must submit ideas by Friday. Summarise it.
      opening_line: What came up in yesterday's meeting? Just briefly.
      model_answers:
        - The team leader said this year's budget is down ten percent. So Mr Park suggested going online, but nothing's decided. We've each been told to submit ideas by Friday.
        - In a word, we have to save money. The budget's been cut ten percent. Mr Park was for an online event, and the boss wants an idea each by Friday.

  - id: ko-b2-work-customer-reviews
    title: 고객 후기 보고
    icon: star-half
    register: formal
    partner: 상품 개발 이사
    prompt: 새 청소기의 후기를 조사했습니다. 가벼운 무게에 대한 칭찬, 배터리 사용 시간에 대한 불만, 색상 추가 요청이 많았습니다. 이사님께 고객들의 말을 격식 있게 요약해 보고하세요.
    opening_line: 출시 한 달째인데 고객들은 뭐라고 합니까?
    objectives:
      - label: { en: Report the praise, ko: 칭찬 전하기 }
        phrases: [가볍다, 무게]
        follow_up: 어떤 점이 좋다고 합니까?
      - label: { en: Report the complaint, ko: 불만 전하기 }
        phrases: [배터리, 충전]
        follow_up: 불만은 없습니까?
      - label: { en: Report the request, ko: 요청 전하기 }
        phrases: [색상, 색]
        follow_up: 바라는 점도 있습니까?
    model_answers:
      - 후기에 따르면 가벼워서 손목이 편하다는 평이 가장 많았습니다. 반면 배터리가 너무 빨리 닳는다는 불만도 적지 않았습니다. 색상을 늘려 달라는 요청도 꾸준히 올라오고 있습니다.
      - 요약하면 전반적인 반응은 긍정적입니다. 대부분 무게에 만족한다고 했습니다. 다만 집을 다 청소하기 전에 충전해야 한다고들 하고, 흰색 말고 다른 색도 만들어 달라고 합니다.
    translation:
      title: What the reviews say
      prompt: "You have surveyed reviews of a new vacuum cleaner: praise for its light weight, complaints about the battery, requests for more colours. Formally summarise them for the director."
      opening_line: It's been out a month. What are customers saying?
      model_answers:
        - According to the reviews, the most common comment is that it's light and easy on the wrist. But many complain the battery runs down fast. Requests for more colours keep coming too.
        - In summary, the response is positive. Most said they like the weight. But they say it needs charging before the house is done, and ask for colours other than white.

  - id: ko-b2-work-inspector-visit
    transfer_of: ko-b2-work-client-call
    title: 위생 점검 결과
    icon: clipboard
    register: polite
    partner: 식당 사장
    prompt: 사장님이 없을 때 구청 위생 점검이 나왔어요. "주방은 깨끗하네요. 냉장고 온도를 낮추세요. 다음 주 수요일에 다시 오겠습니다." 점검관의 말을 사장님께 전하세요.
    opening_line: 구청에서 다녀갔다면서요? 뭐래요?
    objectives:
      - label: { en: Report the verdict, ko: 평가 전하기 }
        phrases: [주방, 깨끗, 청결]
        follow_up: 주방은 괜찮대요?
      - label: { en: Report the instruction, ko: 지시 전하기 }
        phrases: [냉장고, 온도]
        follow_up: 고치라는 건 없었어요?
      - label: { en: Report the return visit, ko: 재방문 일정 전하기 }
        phrases: [수요일, 다음 주, 다시 오다]
        follow_up: 그걸로 끝이래요?
    model_answers:
      - 너무 걱정 안 하셔도 돼요. 주방은 깨끗하다고 칭찬했어요. 다만 냉장고 온도가 높으니까 좀 낮추라고 하더라고요. 그걸 확인하러 다음 주 수요일에 다시 오겠대요.
      - 정리하면 지적받은 건 하나뿐이에요. 점검관이 냉장고를 더 차갑게 유지하래요. 주방 청결 상태는 문제없다고 했고요. 다음 주 수요일에 한 번 더 방문한다고 했으니까 그 전에 손봐야겠어요.
    translation:
      title: The inspector's visit
      prompt: "A health inspector came while the owner was out: \"The kitchen is clean. Lower the fridge temperature. I'll be back next Wednesday.\" Pass this on to the owner."
      opening_line: I hear someone from the district office came. What did they say?
      model_answers:
        - Don't worry too much. They praised the clean kitchen. But they told us to turn the fridge down as it's too warm. They'll be back next Wednesday to check.
        - In short, there was just one issue. The inspector says to keep the fridge colder. Kitchen hygiene was fine. They're visiting again next Wednesday, so we should fix it before then.

  - id: ko-b2-work-ceo-new-year
    transfer_of: ko-b2-work-missed-meeting
    title: 사장님의 신년사
    icon: megaphone
    register: casual
    partner: 출장 중인 동기
    prompt: 친한 동기가 출장 때문에 시무식에 못 왔어요. 사장님은 작년 매출이 최고였다고 했고, 베트남 지사 설립을 발표했고, 야근을 줄이자고 했어요. 반말로 요약해서 전하세요.
    opening_line: 한 시간이나 말씀하셨다며? 중요한 것만 말해 줘.
    objectives:
      - label: { en: Report the results, ko: 실적 전하기 }
        phrases: [매출, 실적]
        follow_up: 작년은 어땠대?
      - label: { en: Report the announcement, ko: 발표 전하기 }
        phrases: [베트남, 지사]
        follow_up: 새로운 소식은 없었어?
      - label: { en: Report what he urged, ko: 당부 전하기 }
        phrases: [야근, 퇴근]
        follow_up: 우리한테 당부하신 건 없어?
    model_answers:
      - 요약하면 세 가지야. 작년 매출이 역대 최고였대. 그래서 올해 베트남에 지사를 세운다고 하셨어. 마지막으로 야근을 줄이자고 하셨는데, 그때 박수가 제일 크게 나왔어.
      - 한마디로 회사가 잘나간다는 얘기였어. 실적이 창립 이래 제일 좋았다고 하시더라. 베트남 지사도 곧 생긴대. 그리고 올해는 다들 제시간에 퇴근하라고 하셨으니까 기대해 보자.
    translation:
      title: The CEO's New Year speech
      prompt: A close colleague missed the New Year assembly. The CEO said last year's sales were a record, announced a Vietnam branch and urged less overtime. Summarise the speech. Use casual speech (반말).
      opening_line: He spoke for an hour? Just give me what matters.
      model_answers:
        - Three things, in short. Last year's sales were a record. So he said we're opening a Vietnam branch. Last, he urged less overtime, which got the loudest applause.
        - Basically, the company's doing well. He said results were the best ever. There'll be a Vietnam branch soon. And he told us all to leave on time this year, so here's hoping.

  - id: ko-b2-work-staff-voices
    transfer_of: ko-b2-work-customer-reviews
    title: 직원들의 건의
    icon: chatbubbles
    register: formal
    partner: 공장장
    prompt: 직원 대표로 공장장님을 만납니다. 직원들은 새 휴게실에 만족하지만 통근 버스가 부족하다고 하고, 근무표를 더 일찍 알려 주기를 바랍니다. 이 의견들을 격식 있게 전하세요.
    opening_line: 간담회에서 직원들이 무슨 이야기를 했습니까?
    objectives:
      - label: { en: Report what they like, ko: 만족하는 점 전하기 }
        phrases: [휴게실]
        follow_up: 좋아졌다는 의견도 있습니까?
      - label: { en: Report the complaint, ko: 불만 전하기 }
        phrases: [버스, 통근]
        follow_up: 불편하다는 의견은요?
      - label: { en: Report the request, ko: 요청 전하기 }
        phrases: [근무표, 일정, 근무 시간]
        follow_up: 회사에 바라는 것은 무엇입니까?
    model_answers:
      - 우선 새 휴게실은 다들 만족스럽다고 했습니다. 하지만 통근 버스가 부족해서 서서 온다는 불만이 많았습니다. 또 근무표를 적어도 열흘 전에는 알려 달라고 했습니다.
      - 의견은 크게 세 가지로 요약됩니다. 휴게실 덕분에 쉬기 편해졌다는 의견, 아침 버스에 자리가 없다는 지적, 그리고 근무표를 미리 공지해 달라는 요청입니다.
    translation:
      title: Speaking for the staff
      prompt: You meet the plant manager as staff representative. Staff like the new break room, say there are too few shuttle buses, and want rotas earlier. Formally pass this on.
      opening_line: What did the staff say at the meeting?
      model_answers:
        - First, everyone said they're happy with the new break room. But many complained about having to stand on the shuttle. They also asked for rotas at least ten days ahead.
        - "It comes down to three points: the break room has made resting easier, the morning bus has no free seats, and staff would like rotas earlier."
