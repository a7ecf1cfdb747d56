skill: en-b2-report-speech
goal: work
situations:
  - id: en-b2-work-client-call-recap
    title: What did the client say?
    icon: call
    register: polite
    partner: Your manager
    prompt: "Your manager missed the call with Ms. Ortiz, a client. Your notes read: \"loves design / price 10% over budget / will decide by Friday after talking to CEO.\" Report all three points in your own words."
    opening_line: Sorry, I got held up. What did she have to say?
    objectives:
      - label: { en: Report her view of the design, ko: 디자인 평가 전하기 }
        phrases: [design, look|love|happy|pleased]
        follow_up: Did she like what we sent?
      - label: { en: Report her concern, ko: 우려 전하기 }
        phrases: [budget|price|expensive|cost, ten percent, afford|spend]
        follow_up: Did she have any concerns?
      - label: { en: Report the next step, ko: 다음 단계 전하기 }
        phrases: [friday|ceo]
        follow_up: When will we hear back?
    model_answers:
      - She said she loved the design, so that's the good news. However, she pointed out that our price was about ten percent over their budget. She told me she would discuss it with her CEO and get back to us by Friday.
      - Overall, it was positive. According to Ms. Ortiz, the design is exactly what they wanted, but she said the price was ten percent over their budget. She promised to talk to her CEO and give us a decision by Friday.
    translation:
      title: 고객이 뭐라고 하던가요?
      prompt: 팀장님이 고객 오티스 씨와의 통화에 못 들어왔어요. 메모에는 "디자인 마음에 듦 / 가격이 예산보다 10% 높음 / 대표와 상의 후 금요일까지 결정"이라고 적혀 있어요. 세 가지 내용을 풀어서 전하세요.
      opening_line: 미안해요, 다른 일에 붙잡혀 있었어요. 뭐라고 하시던가요?
      model_answers:
        - 디자인은 아주 마음에 든다고 하셨어요. 그건 좋은 소식이죠. 다만 저희 가격이 예산보다 10퍼센트쯤 높다고 지적하셨어요. 대표님과 상의하고 금요일까지 연락 주겠다고 하셨습니다.
        - 전반적으로 긍정적이었어요. 오티스 씨 말로는 디자인은 딱 원하던 것인데 가격이 예산보다 10퍼센트 높다고 하셨어요. 대표님과 상의해서 금요일까지 결정해 주겠다고 약속하셨습니다.

  - id: en-b2-work-town-hall-summary
    title: The meeting she missed
    icon: megaphone
    register: casual
    partner: Coworker back from leave
    prompt: A coworker missed the company meeting and has heard rumors. The CEO announced that a merger would take place in June, promised that there would be no layoffs, and admitted that the office might move. Fill her in on what he said.
    opening_line: Everyone's whispering about yesterday. Are we losing our jobs?
    objectives:
      - label: { en: Report the announcement, ko: 발표 전하기 }
        phrases: [merger|merge|june]
        follow_up: What was the big news?
      - label: { en: Report the promise, ko: 약속 전하기 }
        phrases: [layoff|fired, laid|lay off, lose|keep|cut ... job, job cuts]
        follow_up: Did the CEO say anything about jobs?
      - label: { en: Report what is uncertain, ko: 불확실한 점 전하기 }
        phrases: [office|relocate|building]
        follow_up: Will anything else change?
    model_answers:
      - No, don't panic. The CEO announced that we're merging with another company in June, but he promised there wouldn't be any layoffs. When someone asked about the office, he admitted that we might have to move, though nothing's been decided.
      - Apparently not. The CEO told us that a merger would go ahead in June and insisted that everyone would keep their job. The only thing he wouldn't rule out was relocating, so we could end up in a different building.
    translation:
      title: 동료가 놓친 전체 회의
      prompt: 전체 회의에 빠진 동료가 소문을 들었대요. 대표는 6월 합병을 발표하고, 정리 해고는 없다고 약속하고, 사무실을 옮길 수도 있다고 인정했어요. 대표가 한 말을 전해 주세요.
      opening_line: 다들 어제 일로 수군거리던데, 우리 잘리는 거예요?
      model_answers:
        - 아니에요, 걱정 마요. 대표님이 6월에 다른 회사와 합병한다고 발표했는데 정리 해고는 없을 거라고 약속했어요. 누가 사무실에 대해 묻자 정해진 건 없지만 옮겨야 할 수도 있다고 인정했고요.
        - 아니래요. 대표님이 6월에 합병이 진행된다고 하면서 모두 계속 일하게 될 거라고 강조했어요. 다만 사무실 이전 가능성은 열어 둬서 다른 건물로 가게 될 수도 있어요.

  - id: en-b2-work-staff-survey-results
    title: What the staff really think
    icon: stats-chart
    register: polite
    partner: HR director
    prompt: You interviewed twenty employees. Most praised the flexible hours, about half complained about too many meetings, and several asked for clearer promotion rules. Give the HR director a summary of what they told you.
    opening_line: I've got two minutes. What did people tell you?
    objectives:
      - label: { en: Report the praise, ko: 칭찬 전하기 }
        phrases: [flexible|flexibility]
        follow_up: What are they happy with?
      - label: { en: Report the complaint, ko: 불만 전하기 }
        phrases: [meeting]
        follow_up: What's bothering them?
      - label: { en: Report the request, ko: 요청 전하기 }
        phrases: [promotion|promote]
        follow_up: Did they ask for anything?
    model_answers:
      - Most people said the flexible hours were the best thing about working here. The main complaint was meetings, and about half told me they had no time left for real work. Several also asked whether the promotion rules could be made clearer.
      - In short, they're fairly happy. Nearly everyone mentioned how much they value the flexibility. That said, ten of them felt that we hold too many meetings, and a few asked for clearer rules on how to get promoted.
    translation:
      title: 직원들의 속마음
      prompt: 직원 스무 명을 면담했어요. 대부분은 유연 근무를 칭찬했고, 절반쯤은 회의가 너무 많다고 했고, 몇 명은 더 분명한 승진 기준을 요청했어요. 인사 담당 이사에게 요약해 전하세요.
      opening_line: 2분밖에 없어요. 사람들이 뭐라고 하던가요?
      model_answers:
        - 대부분 유연 근무가 이 회사의 가장 좋은 점이라고 했습니다. 주된 불만은 회의였는데 절반쯤은 정작 일할 시간이 없다고 했어요. 몇 명은 승진 기준을 더 분명히 해 줄 수 있는지 물었습니다.
        - 요약하면 꽤 만족하고 있습니다. 거의 모두가 유연 근무가 정말 좋다고 했어요. 다만 열 명은 회의가 너무 많다고 느꼈고 몇 명은 승진 기준을 더 분명히 해 달라고 했습니다.

  - id: en-b2-work-inspector-came-by
    transfer_of: en-b2-work-client-call-recap
    title: The inspector came by
    icon: clipboard
    register: polite
    partner: Restaurant owner
    prompt: "A health inspector visited while the owner was out. His words were: \"The kitchen is very clean. That fridge is too warm, so get it repaired. I'll be back on Tuesday.\" Tell the owner what he said."
    opening_line: I heard the inspector came by! How bad was it?
    objectives:
      - label: { en: Report the good news, ko: 좋은 소식 전하기 }
        phrases: [clean|spotless|cleanliness]
        follow_up: What did he think of the kitchen?
      - label: { en: Report the warning, ko: 지적 사항 전하기 }
        phrases: [fridge]
        follow_up: Did he find anything wrong?
      - label: { en: Report what happens next, ko: 다음 일정 전하기 }
        phrases: [tuesday]
        follow_up: Is that the end of it?
    model_answers:
      - Not bad at all, actually. He said the kitchen was very clean. But he warned me that one of the fridges was too warm and told us to get it repaired. He added that he'd be back on Tuesday to check.
      - He praised us for keeping the kitchen clean, so you can relax. The only problem he mentioned was the temperature of the big fridge. He asked us to have it fixed before Tuesday, which is when he plans to come again.
    translation:
      title: 위생 점검관이 다녀갔어요
      prompt: 사장님이 없을 때 위생 점검관이 다녀갔어요. "주방은 아주 깨끗하네요. 저 냉장고는 온도가 높으니 수리하세요. 화요일에 다시 오겠습니다"라고 했어요. 사장님에게 전하세요.
      opening_line: 점검관이 다녀갔다면서요! 많이 안 좋았어요?
      model_answers:
        - 사실 전혀 나쁘지 않았어요. 주방은 아주 깨끗하다고 했어요. 그런데 냉장고 하나가 온도가 높다고 경고하면서 수리하라고 했어요. 화요일에 확인하러 다시 오겠다고도 했고요.
        - 주방을 깨끗하게 관리한다고 칭찬했으니 안심하세요. 지적한 문제는 큰 냉장고 온도뿐이었어요. 화요일에 다시 올 예정이니 그 전에 고쳐 놓으라고 했어요.

  - id: en-b2-work-supplier-voicemail
    transfer_of: en-b2-work-town-hall-summary
    title: News from the supplier
    icon: cube
    register: polite
    partner: Production manager
    prompt: Your fabric supplier just called. He apologized for a two-week delay, blamed a flood at the factory, and offered a 5 percent discount if you keep the order. Relay the conversation to your production manager.
    opening_line: Was that the supplier? Please tell me the fabric's on its way.
    objectives:
      - label: { en: Report the delay, ko: 지연 소식 전하기 }
        phrases: [two weeks, delay|late]
        follow_up: When is it coming?
      - label: { en: Report his explanation, ko: 해명 전하기 }
        phrases: [flood]
        follow_up: Did he say why?
      - label: { en: Report his offer, ko: 제안 전하기 }
        phrases: [discount, five percent]
        follow_up: Did he offer anything to make up for it?
    model_answers:
      - Yes, and I'm afraid there's a problem. He apologized and said the fabric would be two weeks late. He explained that the factory had been flooded, so they'd had to stop production. He offered us a five percent discount if we don't cancel.
      - Yes, and it's bad news. According to him, a flood has shut down the factory. He apologized and warned me to expect a two-week delay. He asked if we'd be willing to wait and promised to take five percent off the bill.
    translation:
      title: 공급 업체의 연락
      prompt: 원단 공급 업체에서 방금 전화가 왔어요. 2주 지연을 사과하고, 공장 침수 때문이라고 하고, 주문을 유지하면 5퍼센트 할인해 주겠다고 했어요. 생산 관리자에게 통화 내용을 전하세요.
      opening_line: 공급 업체였어요? 제발 원단 보냈다는 소식이면 좋겠네요.
      model_answers:
        - 네, 그런데 문제가 생겼어요. 사과하면서 원단이 2주 늦는다고 했어요. 공장이 침수돼서 생산을 멈춰야 했다고 설명하더라고요. 취소하지 않으면 5퍼센트 할인해 주겠다고 했어요.
        - 네, 그런데 안 좋은 소식이에요. 업체 말로는 침수로 공장이 멈췄대요. 사과하면서 2주쯤 늦어질 거라고 했어요. 기다려 줄 수 있는지 물으면서 대금에서 5퍼센트를 빼 주겠다고 약속했어요.

  - id: en-b2-work-user-test-debrief
    transfer_of: en-b2-work-staff-survey-results
    title: Feedback from the testers
    icon: headset
    register: polite
    partner: Lead engineer
    prompt: Ten people tried your company's new headphones. Everyone loved the sound, six found them heavy after an hour, and two suggested adding a travel case. Sum up their comments for the engineer who designed them.
    opening_line: Go on, I can take it. What did they say?
    objectives:
      - label: { en: Report what they loved, ko: 호평 전하기 }
        phrases: [sound|audio]
        follow_up: Did they like anything?
      - label: { en: Report the criticism, ko: 지적 전하기 }
        phrases: [heavy|weight]
        follow_up: Was there anything they didn't like?
      - label: { en: Report the suggestion, ko: 제안 전하기 }
        phrases: [travel|carrying|carry case, add|include ... case, pouch]
        follow_up: Did they have any suggestions?
    model_answers:
      - They all said the sound was fantastic, and one even asked if she could keep the headphones. The main criticism was the weight. Six people said they found them heavy after an hour. A couple also suggested including a travel case.
      - The general feeling was very positive, and everyone agreed that the audio quality was excellent. However, more than half mentioned that the headphones were too heavy to wear for long. Two testers told me they'd expect a carrying case at this price.
    translation:
      title: 체험단의 반응
      prompt: 열 명이 회사의 새 헤드폰을 써 봤어요. 모두 음질을 좋아했고, 여섯 명은 한 시간 뒤 무겁다고 느꼈고, 두 명은 휴대용 케이스를 넣자고 제안했어요. 설계한 엔지니어에게 의견을 요약해 전하세요.
      opening_line: 말해 봐요, 각오했어요. 뭐라고들 해요?
      model_answers:
        - 다들 음질이 환상적이라고 했고 한 분은 가져도 되냐고 묻기까지 했어요. 주된 지적은 무게였어요. 여섯 명이 한 시간 지나니 무겁다고 했어요. 두 명은 휴대용 케이스를 넣자고 제안했고요.
        - 전반적으로 아주 긍정적이었고 음질이 훌륭하다는 데 모두 동의했어요. 하지만 절반 이상이 오래 쓰기엔 너무 무겁다고 했어요. 두 명은 이 가격이면 케이스가 있어야 한다고 했고요.
