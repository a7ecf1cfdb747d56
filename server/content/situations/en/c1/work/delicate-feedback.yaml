skill: en-c1-delicate-feedback
goal: work
situations:
  - id: en-c1-work-star-who-interrupts
    title: The star who talks over people
    icon: chatbubbles
    register: polite
    partner: Your top engineer
    prompt: Your best engineer keeps interrupting junior colleagues, and two of them have stopped speaking in meetings. He has no idea. In his review, give him genuine credit, describe the behavior and its effect without attacking him, and ask for a specific change.
    opening_line: I think it's been a pretty flawless year. Anything I should work on?
    objectives:
      - label: { en: Give genuine credit, ko: 성과 인정하기 }
        phrases: [$praise, contribution|exceptional|invaluable|stellar|expertise, second to none]
        follow_up: Overall, you're happy with my work, right?
      - label: { en: Describe the behavior and effect, ko: 행동과 영향 설명하기 }
        phrases:
          - interrupt|junior
          - cut ... off
          - jump|cut in
          - talk over
          - stopped speaking|contributing
          - dominate|intimidated|newer|hesitant|clam
          - go|gone|stay|fall silent|quiet
        follow_up: So, no complaints from the team?
      - label: { en: Ask for a specific change, ko: 구체적 변화 요청하기 }
        phrases: [finish|pause|wait|invite|listen, speak|go last, hold back, space|encourage|floor|thought|respond]
        follow_up: What would you like me to do differently?
    model_answers:
      - Your technical work has been outstanding. There is one thing you may not be aware of. You think so fast that you tend to jump in before others have finished, and a couple of the junior engineers have stopped contributing. I wonder if you could try speaking last for a while and drawing them out.
      - I really value what you bring, and people look up to you, which is why this matters. I've noticed that you sometimes cut colleagues off mid-sentence. I'm sure it's enthusiasm, but it can come across as dismissive, and some have gone quiet. Would you be open to pausing and asking a question before you respond?
    translation:
      title: 말을 끊는 에이스
      prompt: 가장 뛰어난 엔지니어가 후배들의 말을 자꾸 끊어서 두 명은 회의에서 입을 닫았어요. 본인은 전혀 몰라요. 평가 면담에서 진심으로 공을 인정하고, 공격하지 않으면서 그 행동과 영향을 설명하고, 구체적인 변화를 요청하세요.
      opening_line: 꽤 흠잡을 데 없는 한 해였던 것 같은데요. 고칠 점이 있을까요?
      model_answers:
        - 기술 면에서는 정말 훌륭했어요. 본인은 모를 수도 있는 게 하나 있어요. 생각이 워낙 빨라서 다른 사람 말이 끝나기 전에 끼어드는 편인데, 후배 두어 명이 의견을 내지 않게 됐어요. 당분간 맨 마지막에 말하면서 그 친구들 생각을 끌어내 보면 어떨까 해요.
        - 팀에 정말 큰 힘이 되고 다들 믿고 따르는 분이라 하는 말이에요. 가끔 동료 말을 중간에 끊는 걸 봤어요. 열의 때문인 건 알지만 무시하는 것처럼 비칠 수 있고 말수가 준 사람들도 있어요. 대답하기 전에 잠깐 멈추고 질문을 먼저 해 보면 어떨까요?

  - id: en-c1-work-promotion-went-elsewhere
    title: She didn't get the promotion
    icon: trending-down
    register: polite
    partner: Team member
    prompt: A hardworking team member is sure that she is getting a promotion, but the role went to someone with more experience managing budgets. You don't want to lose her. Break the news clearly and kindly, give the real reason, and offer a concrete path forward.
    opening_line: I've been waiting all week for this. So, is it good news?
    objectives:
      - label: { en: Break the news, ko: 소식 전하기 }
        phrases:
          - someone else
          - another|other|external candidate
          - not get|selected|chosen|successful
          - gone|went to
          - not go your way
          - unsuccessful|offered|appointed|unfortunately
        follow_up: So did I get it or not?
      - label: { en: Give the real reason, ko: 진짜 이유 말하기 }
        phrases: [budget|financial|finance, spending|forecasting]
        follow_up: What did the decision come down to?
      - label: { en: Offer a path forward, ko: 앞으로의 계획 제시하기 }
        phrases:
          - mentor|training|shadow|plan|course|coach
          - next time|round|opening|year|quarter
          - take over|charge
          - develop|development|exposure|opportunity|responsibility
        follow_up: Is there any future for me here?
    model_answers:
      - I wish it were, and I won't keep you in suspense. I'm afraid the role has gone to someone else. It was very close, and it came down to experience with budgets, not your ability or commitment. I'd like you to take over our project budget next quarter, so you'll have that experience when the next role opens up.
      - I know this isn't the news you were hoping for, and I'm sorry. The panel chose another candidate, who has managed large budgets for years. That's no reflection on your work, which has been excellent. Take some time, and when you're ready, let's draw up a plan, starting with a mentor in finance.
    translation:
      title: 승진에서 떨어진 팀원
      prompt: 성실한 팀원이 승진을 확신하고 있지만 그 자리는 예산 관리 경험이 더 많은 사람에게 돌아갔어요. 이 팀원을 잃고 싶지 않아요. 소식을 분명하고 따뜻하게 전하고, 진짜 이유를 말하고, 앞으로의 계획을 구체적으로 제시하세요.
      opening_line: 일주일 내내 기다렸어요. 그래서, 좋은 소식인가요?
      model_answers:
        - 그랬으면 좋았을 텐데요. 뜸 들이지 않을게요. 안타깝지만 그 자리는 다른 분으로 결정됐어요. 차이는 아주 근소했고 능력이나 열의가 아니라 예산 경험에서 갈렸어요. 다음 자리가 날 때까지 그 부분을 채울 수 있게 다음 분기 프로젝트 예산을 맡아 줬으면 해요.
        - 바라던 소식이 아니라는 걸 알아요. 미안해요. 심사단은 수년간 큰 예산을 관리해 온 다른 후보를 택했어요. 일을 못해서가 아니에요. 그동안 정말 잘해 왔어요. 시간을 좀 갖고, 준비되면 재무 쪽 멘토부터 시작해서 계획을 함께 세워 봐요.

  - id: en-c1-work-ceo-keynote-too-long
    title: The boss's sixty slides
    icon: easel
    register: formal
    partner: Your CEO
    prompt: Your CEO proudly rehearses tomorrow's investor pitch for you. The opening story is excellent, but sixty slides of technical detail bury the request for funding. Say what works, raise the problem diplomatically, and suggest a fix that is feasible overnight.
    opening_line: I think it's the best talk I've ever put together. Don't you?
    objectives:
      - label: { en: Say what works, ko: 좋은 점 말하기 }
        phrases: [story|opening|introduction, hook|intro|compelling]
        follow_up: Which part did you like?
      - label: { en: Raise the problem, ko: 문제 제기하기 }
        phrases: [technical|detail|sixty|buried|overwhelm, get lost, dense|dilute|drown|overshadow|jargon]
        follow_up: Do I sense a "but"?
      - label: { en: Suggest a feasible fix, ko: 수정안 제안하기 }
        phrases:
          - appendix|cut|trim|backup|shorten|handout
          - move|bring ... earlier|forward|front|beginning
          - streamline|condense|simplify|reduce|core
        follow_up: It's tomorrow. What could I change now?
    model_answers:
      - The opening story is superb, and I wouldn't touch a word of it. If I may, my one concern is that the funding request gets a little lost in the technical detail, and investors may tire before they reach it. Moving most of those slides to an appendix would take an hour and lose nothing.
      - I was completely drawn in by the opening. I just wonder whether people who don't know the product as we do will stay with you for sixty slides. It would be a shame if they missed what we're asking for. Might it be worth moving that up front and keeping the rest as backup for questions?
    translation:
      title: 대표님의 슬라이드 60장
      prompt: 대표님이 내일 있을 투자 발표를 자랑스럽게 리허설해 보여요. 도입부 이야기는 훌륭하지만 기술 설명으로 가득한 슬라이드 60장에 투자 요청이 묻혀요. 좋은 점을 말하고, 문제를 요령 있게 제기하고, 하룻밤에 가능한 수정안을 제안하세요.
      opening_line: 내가 만든 발표 중 최고인 것 같은데, 안 그래요?
      model_answers:
        - 도입부 이야기는 훌륭해서 한 단어도 고칠 데가 없습니다. 외람되지만 한 가지 걱정은 투자 요청이 기술적인 내용에 조금 묻혀서 투자자들이 그 대목까지 가기 전에 지칠 수 있다는 점입니다. 그 슬라이드 대부분을 부록으로 옮기는 건 한 시간이면 되고 빠지는 내용도 없습니다.
        - 도입부에서는 완전히 빠져들었습니다. 다만 저희만큼 제품을 모르는 분들이 60장 내내 따라올지 모르겠습니다. 정작 투자 요청을 놓친다면 아까운 일이죠. 그 부분을 앞으로 당기고 나머지는 질의응답용으로 두시면 어떨까요?

  - id: en-c1-work-freelancer-off-brief
    transfer_of: en-c1-work-star-who-interrupts
    title: Beautiful, but too dark
    icon: brush
    register: polite
    partner: Freelance illustrator
    prompt: An illustrator you love working with has delivered beautiful but dark, gloomy artwork for a children's dental clinic. Your own brief was vague. Praise the craft, explain why you can't use it while accepting your share of the blame, and agree on a next step.
    opening_line: I really poured myself into these. What did you think?
    objectives:
      - label: { en: Praise the craft, ko: 솜씨 칭찬하기 }
        phrases: [$praise, stunning|gorgeous|striking, craftsmanship|exquisite|skill]
        follow_up: Do you like how they turned out?
      - label: { en: Explain why they won't work, ko: 쓸 수 없는 이유 설명하기 }
        phrases:
          - dark|gloomy|frighten|scary|scare|nervous|somber|moody|anxious
          - eerie|spooky|unsettling|intimidating|vague
        follow_up: So they'll work for the clinic?
      - label: { en: Agree on a next step, ko: 다음 단계 정하기 }
        phrases:
          - sketch|brighter|revise|revision|rework|reference|lighter|palette|version
          - cheerful|playful|colorful|warmer|redo|draft
        follow_up: Where do we go from here?
    model_answers:
      - They're stunning, and I'd happily hang one at home. The difficulty is that the audience is nervous five-year-olds, and I'm afraid the mood is a little too dark for them. That's partly on me, as my brief was vague. Could you try a couple of brighter sketches? We'll pay for the extra round, of course.
      - The care you've taken shows in every line, and that makes this hard to say. I worry these might frighten a child in a waiting room, and I should have been much clearer about the tone. The characters themselves are lovely, so what if we kept them and I sent you some references for a lighter palette?
    translation:
      title: 아름답지만 너무 어두운 그림
      prompt: 손발이 잘 맞는 일러스트레이터가 어린이 치과용으로 아름답지만 어둡고 음울한 그림을 보내왔어요. 내 의뢰서도 모호했어요. 솜씨를 칭찬하고, 내 책임을 인정하면서 쓸 수 없는 이유를 설명하고, 다음 단계를 함께 정하세요.
      opening_line: 이번 건 정말 혼을 쏟았어요. 어떠셨어요?
      model_answers:
        - 정말 멋져서 집에 한 점 걸고 싶을 정도예요. 문제는 보는 사람이 긴장한 다섯 살 아이들이라 분위기가 다소 어둡다는 거예요. 의뢰서가 모호했으니 제 탓도 있어요. 더 밝은 스케치를 두어 개 해 주시겠어요? 추가 작업비는 물론 드릴게요.
        - 선 하나하나에 정성이 보여서 말씀드리기가 어렵네요. 대기실에서 아이들이 보고 무서워할까 봐 걱정돼요. 제가 원하는 분위기를 훨씬 분명히 전했어야 했어요. 캐릭터 자체는 사랑스러우니 그대로 두고, 더 밝은 색감의 참고 자료를 보내 드리면 어떨까요?

  - id: en-c1-work-project-is-canceled
    transfer_of: en-c1-work-promotion-went-elsewhere
    title: Eight months, then canceled
    icon: close-circle
    register: polite
    partner: Project lead
    prompt: The board has canceled a project that your colleague has led for eight months, because the company is leaving that market. Nobody will lose their job, and her technology can be reused. Tell her the decision, separate it from her performance, and explain what happens next.
    opening_line: Perfect timing! We just got the prototype working. Want to see?
    objectives:
      - label: { en: Tell her the decision, ko: 결정 알리기 }
        phrases:
          - cancel|discontinue|halt|stop|shelve
          - pull the plug
          - not go|going ahead
          - terminate|axe|scrap|end
          - pull funding
          - shut|wind down
        follow_up: Why do you look so serious?
      - label: { en: Separate it from her performance, ko: 성과와 무관함 밝히기 }
        phrases:
          - market|strategic|strategy|reflection
          - nothing to do
          - exit|withdraw|leadership|performance|fault|direction
        follow_up: Did we do something wrong?
      - label: { en: Explain what happens next, ko: 앞으로의 일 설명하기 }
        phrases: [job|reuse|reassign|technology|role, position|secure|tech|redeploy|repurpose|safe]
        follow_up: What happens to my team?
    model_answers:
      - I do, but there's something I need to tell you first, and it isn't easy. The board has decided to cancel the project. We're pulling out of that market altogether, so it's no reflection on you or the team. Everyone's job is safe, and I want your technology at the heart of what we build next.
      - That makes this even harder, and I'm so sorry. I'm afraid the project has been canceled, and I wanted you to hear it from me. It's a purely strategic decision, and you've delivered everything we asked for. Nobody is being let go, and once it's sunk in, let's talk about how we can reuse what you've built.
    translation:
      title: 8개월 만에 중단된 프로젝트
      prompt: 동료가 8개월간 이끈 프로젝트를 이사회가 중단했어요. 회사가 그 시장에서 철수하기 때문이에요. 일자리를 잃는 사람은 없고 기술은 재활용할 수 있어요. 결정을 알리고, 동료의 성과와는 무관함을 밝히고, 앞으로의 일을 설명하세요.
      opening_line: 마침 잘 오셨어요! 방금 시제품이 돌아가기 시작했어요. 보실래요?
      model_answers:
        - 보고 싶은데 먼저 할 말이 있어요. 쉽지 않은 얘기예요. 이사회가 프로젝트를 중단하기로 했어요. 회사가 그 시장에서 아예 철수하기 때문이지, 팀이 잘못한 건 전혀 없어요. 자리를 잃는 사람은 없고, 그 기술을 다음 제품의 핵심으로 삼고 싶어요.
        - 그러니 더 말하기 어렵네요. 정말 미안해요. 프로젝트가 중단됐는데, 제가 직접 전하고 싶었어요. 순전히 전략적인 결정이고, 맡은 일은 모두 훌륭히 해내셨어요. 회사를 나가야 하는 사람은 없어요. 마음이 좀 정리되면 그동안 만든 기술을 어떻게 살릴지 이야기해요.

  - id: en-c1-work-colleagues-perfume
    transfer_of: en-c1-work-ceo-keynote-too-long
    title: A word about the perfume
    icon: rose
    register: polite
    partner: Colleague at the next desk
    prompt: A new colleague whom you like wears a strong perfume that gives you headaches in your small shared office. You have asked to speak to her privately. Lead in gently, explain the problem without embarrassing her, and make a modest request.
    opening_line: You wanted to talk? Oh no, have I done something wrong?
    objectives:
      - label: { en: Lead in gently, ko: 부드럽게 말 꺼내기 }
        phrases:
          - awkward|embarrassing|delicate|enjoy|personally
          - not at all
          - nothing wrong
          - wrong way
          - silly|sensitive|relax|worry
        follow_up: Now you're making me nervous.
      - label: { en: Explain the problem, ko: 문제 설명하기 }
        phrases: [headache|migraine|sensitive, scent|fragrance|dizzy|allergic]
        follow_up: What's the matter?
      - label: { en: Make a modest request, ko: 가볍게 부탁하기 }
        phrases: [less|lighter|skip|save|reduce|milder, tone ... down, go easy|without, subtle|lightly|sparingly|spray]
        follow_up: What would you like me to do?
    model_answers:
      - Not at all, and I love sharing an office with you. This is a little awkward, and it's really about me. Your perfume is lovely, but I'm unusually sensitive to fragrance, and in such a small room I've been getting headaches. Would you mind wearing a bit less on the days we're both in?
      - You've done nothing wrong, and there's no way you could have known. I hope you don't mind my mentioning it, but scents tend to trigger my migraines, and this room has hardly any ventilation. I was wondering if you might save that perfume for after work. And do tell me if anything I do bothers you.
    translation:
      title: 향수 이야기를 꺼내며
      prompt: 사이좋게 지내는 새 동료가 진한 향수를 쓰는데 좁은 사무실을 같이 쓰다 보니 머리가 아파요. 조용히 이야기하자고 청했어요. 부드럽게 말을 꺼내고, 민망하지 않게 문제를 설명하고, 부담 없는 부탁을 하세요.
      opening_line: 하실 말씀 있다고요? 어머, 제가 뭐 잘못했나요?
      model_answers:
        - 전혀요, 같이 사무실 쓰는 거 정말 좋아요. 좀 민망한 얘기인데 사실 제 문제예요. 향수가 참 좋은데 제가 향에 유난히 예민해서 방이 좁다 보니 머리가 아프더라고요. 둘 다 출근하는 날엔 조금만 덜 뿌려 주실 수 있을까요?
        - 잘못하신 건 없어요. 모르시는 게 당연하고요. 이런 말 해도 괜찮을지 모르겠는데, 제가 향을 맡으면 편두통이 오는 편이고 이 방은 환기가 거의 안 되거든요. 그 향수는 퇴근 후에 쓰시면 어떨까 해서요. 저 때문에 불편한 점이 있으면 꼭 말씀해 주시고요.
