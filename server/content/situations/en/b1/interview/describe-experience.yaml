skill: en-b1-describe-experience
goal: interview
situations:
  - id: en-b1-interview-mistake-you-made
    title: A mistake you learned from
    icon: bulb
    register: polite
    partner: Interviewer
    open_question: true
    prompt: The interviewer wants to know how you handle mistakes. Describe one that you made at work or school, say what you did to fix it, and explain what you have done differently since.
    opening_line: Tell me about a time you made a mistake.
    objectives:
      - label: { en: Describe the mistake, ko: 실수 설명하기 }
        phrases:
          - made ... mistake
          - by mistake
          - i|we forgot|missed|accidentally|deleted|misunderstood|miscalculated|overlooked
          - i|we once forgot|missed|deleted|lost
          - i|we ... wrong|incorrect|incorrectly
        follow_up: What exactly went wrong?
      - label: { en: Say how you fixed it, ko: 수습 방법 말하기 }
        phrases:
          - apologized|apologised|fixed|corrected|resent|redid|admitted
          - i|we called|told|contacted|reported|stayed|informed|explained
          - i|we immediately|quickly $past_verb
        follow_up: What did you do about it?
      - label: { en: Say what has changed, ko: 달라진 점 말하기 }
        phrases: [$lesson, double-check|checklist]
        follow_up: What do you do differently now?
    model_answers:
      - In my last job, I sent an order to the wrong address. I called the customer, apologized and delivered the order myself. Since then, I've double-checked every address.
      - I once missed a deadline because I hadn't written it down. I told my professor right away and finished the paper that night. It taught me to put everything in my calendar.
    translation:
      title: 실수에서 배운 것
      prompt: 면접관이 실수에 어떻게 대처하는지 알고 싶어 해요. 직장이나 학교에서 한 실수 하나와 수습한 방법, 그 뒤로 달라진 점을 말하세요.
      opening_line: 실수했던 경험을 말씀해 주세요.
      model_answers:
        - 전 직장에서 주문 상품을 엉뚱한 주소로 보낸 적이 있습니다. 고객에게 전화해 사과하고 직접 배달했어요. 그 뒤로는 주소를 늘 두 번 확인합니다.
        - 적어 두지 않아서 마감을 놓친 적이 있습니다. 바로 교수님께 말씀드리고 그날 밤에 과제를 끝냈어요. 그 일로 모든 걸 달력에 적게 됐습니다.

  - id: en-b1-interview-cafe-social-media
    title: Your social media experience
    icon: camera
    register: polite
    partner: Marketing manager
    prompt: You are applying for a marketing job. For a year you ran a café's Instagram account. You started posting short videos, and the account grew from 500 to 3,000 followers. Describe your experience, what you tried and the result.
    opening_line: Have you ever managed social media for a business?
    objectives:
      - label: { en: Describe your experience, ko: 경험 설명하기 }
        phrases: [cafe|instagram, coffee shop]
        follow_up: What experience do you have with social media?
      - label: { en: Say what you tried, ko: 시도한 것 말하기 }
        phrases: [video|reel|clip]
        follow_up: Did you try anything new?
      - label: { en: Give the result, ko: 결과 말하기 }
        phrases: [follower, three thousand, six times]
        follow_up: Did it work?
    model_answers:
      - Yes, I have. I managed a café's Instagram account for a year. I started posting short videos of our baristas, and as a result, we grew from five hundred to three thousand followers.
      - Yes. When I ran a café's Instagram account, our photos weren't getting much attention, so I tried making videos. In the end, we had six times as many followers.
    translation:
      title: SNS 운영 경험
      prompt: 마케팅 직무에 지원했어요. 1년간 카페 인스타그램 계정을 운영했고, 짧은 영상을 올리기 시작하자 팔로워가 500명에서 3,000명으로 늘었어요. 경험과 시도한 것, 결과를 설명하세요.
      opening_line: 업체의 SNS를 운영해 본 적 있으세요?
      model_answers:
        - 네, 1년간 카페 인스타그램 계정을 운영했습니다. 바리스타들의 짧은 영상을 올리기 시작했고, 그 결과 팔로워가 500명에서 3,000명으로 늘었습니다.
        - 있습니다. 카페 인스타그램 계정을 운영할 때 사진이 별로 관심을 못 받아서 영상을 만들어 봤어요. 결국 팔로워가 여섯 배가 됐습니다.

  - id: en-b1-interview-working-holiday
    title: Your year in Australia
    icon: earth
    register: polite
    partner: Recruiter
    prompt: Your résumé shows a working holiday in Australia. You worked on a farm, struggled to understand people's accents, and came home much more confident. Tell the recruiter what you did, what was hard and how it changed you.
    opening_line: I see you spent a year in Australia. Tell me about that.
    objectives:
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [farm|fruit]
        follow_up: What kind of work did you do?
      - label: { en: Say what was hard, ko: 힘들었던 점 말하기 }
        phrases: [accent|understand|language|communicate]
        follow_up: What was the hardest part?
      - label: { en: Say how it changed you, ko: 달라진 점 말하기 }
        phrases: [confident|confidence|independent|braver, not afraid|shy, no longer]
        follow_up: What did you get out of it?
    model_answers:
      - I worked on a strawberry farm there. At first I couldn't understand the local accent, so I kept asking questions. Since then, I've been much more confident with strangers.
      - It's the best thing I've ever done. I picked fruit with people from ten countries, and their accents were really hard to understand. Now I'm not afraid to speak up.
    translation:
      title: 호주에서 보낸 1년
      prompt: 이력서에 호주 워킹 홀리데이가 적혀 있어요. 농장에서 일했고, 낯선 억양을 알아듣느라 고생했고, 자신감을 얻어 돌아왔어요. 채용 담당자에게 한 일, 힘들었던 점, 달라진 점을 말하세요.
      opening_line: 호주에서 1년을 보내셨네요. 그때 이야기 좀 해 주세요.
      model_answers:
        - 거기 딸기 농장에서 일했습니다. 처음엔 현지 억양을 못 알아들어서 계속 물어봤어요. 그 뒤로 낯선 사람을 대하는 데 훨씬 자신이 생겼습니다.
        - 제가 해 본 일 중 최고였습니다. 10개국에서 온 사람들과 과일을 땄는데 억양을 알아듣기가 정말 어려웠어요. 이제는 나서서 말하는 게 두렵지 않습니다.

  - id: en-b1-interview-teammate-conflict
    transfer_of: en-b1-interview-mistake-you-made
    title: When you didn't agree
    icon: git-compare
    register: polite
    partner: Scholarship interviewer
    open_question: true
    prompt: A scholarship committee asks how you work with others. Tell them about a disagreement that you had in a team, what you did about it, and how things turned out.
    opening_line: Have you ever had a disagreement with a teammate?
    objectives:
      - label: { en: Describe the disagreement, ko: 의견 충돌 설명하기 }
        phrases: [disagree|disagreement|argue|argument|conflict, different idea|opinion|view, not agree, wanted ... but]
        follow_up: Can you give me an example of a disagreement?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [talked|listened|discussed|suggested|asked|explained|compromised|voted|met|proposed, sat down]
        follow_up: How did you deal with it?
      - label: { en: Say how it turned out, ko: 결과 말하기 }
        phrases: [$result, agreed|succeeded|won|grade]
        follow_up: And how did it end?
    model_answers:
      - Yes, I have. A teammate and I disagreed about our project topic, so I suggested asking the whole group to vote. In the end, we used her idea and got an A.
      - Last year I argued with a coworker about our shifts. We sat down over coffee, and I listened to his side. We ended up making a fairer schedule together.
    translation:
      title: 의견이 달랐을 때
      prompt: 장학 위원회가 다른 사람과 어떻게 협력하는지 물어요. 팀에서 겪은 의견 충돌과 그때 한 일, 결과를 이야기하세요.
      opening_line: 팀원과 의견이 부딪친 적이 있나요?
      model_answers:
        - 네, 있습니다. 팀원과 프로젝트 주제를 두고 의견이 갈려서 전체 투표를 제안했어요. 결국 그 친구의 아이디어로 해서 A를 받았습니다.
        - 작년에 동료와 근무 시간 때문에 다퉜습니다. 커피를 마시며 그 동료의 입장을 들었어요. 결국 더 공평한 근무표를 함께 만들었습니다.

  - id: en-b1-interview-trained-new-staff
    transfer_of: en-b1-interview-cafe-social-media
    title: Have you trained anyone?
    icon: clipboard
    register: polite
    partner: Area manager
    prompt: You want a promotion to store supervisor. You have trained five part-time workers. You made them a checklist with photos, and training now takes one week instead of three. Describe your experience, your method and the result.
    opening_line: Supervisors do a lot of teaching. What experience do you have?
    objectives:
      - label: { en: Describe your experience, ko: 경험 설명하기 }
        phrases: [five|part-time|part-timer]
        follow_up: Have you ever trained new staff?
      - label: { en: Explain your method, ko: 방법 설명하기 }
        phrases: [checklist|photo|list|manual]
        follow_up: How did you teach them?
      - label: { en: Give the result, ko: 결과 말하기 }
        phrases: [one|a|three week, faster|shorter]
        follow_up: What difference did it make?
    model_answers:
      - I've trained five part-time workers so far. They kept forgetting the steps, so I made a checklist with photos. As a result, training now takes one week instead of three.
      - Training used to take three weeks at our store. When I taught our five newest people, I gave them a simple photo checklist, and they were all ready in a week.
    translation:
      title: 직원을 교육해 본 적 있나요?
      prompt: 매장 관리자 승진 면접이에요. 아르바이트생 다섯 명을 교육했고, 사진이 든 체크리스트를 만들어 교육 기간을 3주에서 1주로 줄였어요. 경험과 방법, 결과를 설명하세요.
      opening_line: 관리자는 가르칠 일이 많아요. 어떤 경험이 있나요?
      model_answers:
        - 지금까지 아르바이트생 다섯 명을 교육했습니다. 순서를 자꾸 잊길래 사진이 든 체크리스트를 만들었어요. 그 결과 3주 걸리던 교육이 이제 일주일이면 끝납니다.
        - 저희 매장은 교육에 원래 3주가 걸렸습니다. 신입 다섯 명을 가르칠 때 간단한 사진 체크리스트를 줬더니 모두 일주일 만에 일을 다 익혔어요.

  - id: en-b1-interview-closed-online-shop
    transfer_of: en-b1-interview-working-holiday
    title: The shop you closed
    icon: cart
    register: polite
    partner: Small business owner
    prompt: An interviewer notices that you once ran an online candle shop. It closed after two years because shipping cost too much, but you became good at budgeting. Say what the business was, why it ended and what you gained.
    opening_line: So you've had your own business? How did that go?
    objectives:
      - label: { en: Say what the business was, ko: 사업 소개하기 }
        phrases: [candle]
        follow_up: What did you sell?
      - label: { en: Say why it ended, ko: 접은 이유 말하기 }
        phrases: [shipping|delivery|postage]
        follow_up: Why did you stop?
      - label: { en: Say what you gained, ko: 얻은 것 말하기 }
        phrases: [budget|finance, manage|control|track money|cost|spending]
        follow_up: What did you learn from it?
    model_answers:
      - Yes, I sold handmade candles online for two years. Shipping was so expensive that I had to close the shop in the end. But I learned how to plan a budget carefully.
      - I used to run a small candle shop. Customers loved it, but delivery costs ate up all my profits. It didn't last, but I've been very good at managing money ever since.
    translation:
      title: 문 닫은 쇼핑몰
      prompt: 온라인 양초 가게를 운영했던 내 이력에 면접관이 관심을 보여요. 배송비가 너무 들어 2년 만에 닫았지만 예산 관리에 능숙해졌어요. 어떤 사업이었는지, 왜 접었는지, 무엇을 얻었는지 말하세요.
      opening_line: 직접 사업을 해 보셨네요? 어땠어요?
      model_answers:
        - 네, 2년간 수제 양초를 온라인으로 팔았습니다. 배송비가 너무 비싸서 결국 문을 닫아야 했어요. 하지만 예산을 꼼꼼히 짜는 법을 배웠습니다.
        - 작은 양초 가게를 했었습니다. 손님들은 좋아했지만 배송비가 이익을 다 잡아먹었어요. 오래가진 못했어도 그 뒤로 돈 관리는 아주 잘합니다.
