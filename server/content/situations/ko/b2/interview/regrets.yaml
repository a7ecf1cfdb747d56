skill: ko-b2-regrets
goal: interview
situations:
  - id: ko-b2-interview-university-again
    title: 대학 시절로 돌아간다면
    icon: school
    register: formal
    partner: 신입 공채 면접관
    open_question: true
    prompt: 면접관이 대학 시절에 아쉬웠던 점을 묻습니다. 하지 않아서 후회되는 일, 했더라면 어땠을지, 그래서 지금 하고 있는 노력을 격식 있게 말하세요.
    opening_line: 대학 시절로 돌아간다면 무엇을 해 보고 싶습니까?
    objectives:
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [걸 그랬, -ㄹ걸, 했어야|었어야|았어야, 후회, 더라면, -지 않다|못하다 ... 아쉽다|아쉬움, 못|안 ... 아쉽다|아쉬움]
        follow_up: 가장 아쉬운 것은 무엇입니까?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [더라면, -었 -다면, -었 -면 ... 텐데|거예요|겁니다|것입니다|좋았, 텐데 & -면]
        follow_up: 그랬다면 무엇이 달라졌을 것 같습니까?
      - label: { en: Say what you do now, ko: 지금의 노력 말하기 }
        phrases: [요즘, 현재, 이제, 졸업 후, 지금은|지금이라도|지금도|지금부터, 그래서 지금]
        follow_up: 지금은 어떤 노력을 하고 있습니까?
    model_answers:
      - 학점에만 매달리지 말고 인턴을 해 볼 걸 그랬다는 아쉬움이 있습니다. 현장을 일찍 경험했더라면 진로를 더 빨리 정했을 것입니다. 그래서 지금은 기회가 오면 일단 도전합니다.
      - 실패가 두려워서 교환 학생에 지원하지 않은 것이 후회됩니다. 그때 떠났다면 시야가 훨씬 넓어졌을 텐데 말입니다. 요즘은 그 아쉬움을 달래려고 매주 외국인 모임에 나가고 있습니다.
    translation:
      title: If you were a student again
      prompt: The interviewer asks about regrets from university. Formally say what you wish you had done, how things would have been and what you are doing about it now.
      opening_line: If you could go back to university, what would you like to do?
      model_answers:
        - I wish I had done an internship rather than chase grades. With early experience I'd have chosen my path sooner. So now I take chances when they come.
        - I regret not applying for an exchange, for fear of failing. Had I gone, my outlook would be far wider. These days I make up for it at a weekly international meet-up.

  - id: ko-b2-interview-lost-contract
    title: 놓친 계약
    icon: document-text
    register: formal
    partner: 영업 본부장
    prompt: 전 직장에서 큰 계약을 경쟁사에 빼앗긴 적이 있습니다. 고객이 왜 떠났을지 추측하고, 그때 했어야 하는 일과 그랬다면 어땠을지를 격식 있게 말하세요.
    opening_line: 그 계약은 왜 놓쳤다고 생각합니까? 막을 수는 없었습니까?
    objectives:
      - label: { en: Guess why the client left, ko: 고객이 떠난 이유 추측하기 }
        phrases: [고객, 경쟁사, 거래처, 가격, 조건, 불만, 서비스]
        follow_up: 고객은 왜 마음을 바꿨다고 봅니까?
      - label: { en: Say what you should have done, ko: 했어야 하는 일 말하기 }
        phrases: [방문|연락|듣다|묻다|확인|제안|찾아가다|찾아뵙다|설명 & $regret, 소통, 관리, 관심, 만나다 & $regret]
        follow_up: 그때 무엇을 했어야 한다고 봅니까?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [계약, 결과, 지키다, 따내다, 놓치다, 빼앗기다, 성사, 유지, 떠나다]
        follow_up: 그랬다면 결과가 달랐을 것 같습니까?
    model_answers:
      - 저는 가격만 강조했는데 고객은 사후 관리가 더 걱정이었던 모양입니다. 제안서를 쓰기 전에 무엇이 필요한지 물어봤어야 했습니다. 그랬더라면 계약을 놓치지 않았을 것입니다.
      - 오래된 거래처라 방심한 사이에 경쟁사가 공을 많이 들였던 것 같습니다. 한 달에 한 번이라도 직접 방문할 걸 그랬습니다. 불만을 일찍 알았다면 결과는 달랐을지도 모릅니다.
    translation:
      title: The contract you lost
      prompt: You once lost a big contract to a rival. Formally guess why the client left, and say what you should have done and how it would have turned out.
      opening_line: Why do you think you lost it? Couldn't it have been prevented?
      model_answers:
        - I stressed only price, but it seems the client worried more about after-sales care. I should have asked what they needed first. Then I wouldn't have lost the contract.
        - While I took an old client for granted, the rival must have worked hard on them. I wish I'd visited even monthly. Had I known about their complaints earlier, things might have been different.

  - id: ko-b2-interview-quit-too-soon
    title: 너무 빨랐던 퇴사
    icon: exit
    register: formal
    partner: 경력직 면접관
    prompt: 첫 직장을 상사와의 갈등 때문에 여섯 달 만에 그만뒀습니다. 돌아보며 후회되는 점, 당시 상사의 입장에 대한 추측, 남았다면 어땠을지를 격식 있게 말하세요.
    opening_line: 첫 회사를 반년 만에 나왔군요. 지금도 옳은 결정이었다고 봅니까?
    objectives:
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [대화|면담|이야기|성급|그만두다|상의|참다 & $regret, 후회, 노력]
        follow_up: 돌아보면 아쉬운 점은 없습니까?
      - label: { en: Guess how your boss saw it, ko: 상사 입장 추측하기 }
        phrases: [상사, 팀장, 그분, 부담, 책임, 기대, 입장]
        follow_up: 당시 상사는 어떤 입장이었을 것 같습니까?
      - label: { en: Imagine having stayed, ko: 남았다면 어땠을지 말하기 }
        phrases: [배우다, 성장, 경험, 풀다, 풀리다, 경력, 관계, 승진, 적응, 해결]
        follow_up: 계속 다녔다면 어땠을 것 같습니까?
    model_answers:
      - 지금 생각하면 그만두기 전에 상사와 솔직하게 대화를 해 봤어야 했습니다. 그분도 실적 압박 때문에 여유가 없으셨던 것 같습니다. 일 년만 더 있었더라면 훨씬 많이 배웠을 것입니다.
      - 성급했던 점이 후회됩니다. 당시에는 상사의 지적이 비난으로 들렸지만 저를 빨리 키우고 싶으셨던 모양입니다. 회사에 남았다면 오해도 풀고 프로젝트도 끝까지 해 봤을 텐데 아쉽습니다.
    translation:
      title: Leaving too soon
      prompt: You left your first job after six months over friction with your boss. Formally say what you regret, guess how your boss saw it and imagine having stayed.
      opening_line: You left your first firm after six months. Do you still think that was right?
      model_answers:
        - Looking back, I should have talked frankly with my boss before quitting. I think my boss was under pressure over results too. Had I stayed another year, I'd have learned far more.
        - I regret being hasty. The criticism felt like blame, but it seems my boss wanted to develop me fast. Had I stayed, I'd have cleared the air and seen the project through.

  - id: ko-b2-interview-closed-cafe
    transfer_of: ko-b2-interview-university-again
    title: 문을 닫은 내 가게
    icon: storefront
    register: formal
    partner: 프랜차이즈 본사 면접관
    prompt: 직접 운영하던 카페를 이 년 만에 닫았습니다. 손님이 적었던 이유를 추측하고, 후회되는 결정과 다르게 했다면 어땠을지를 격식 있게 말하세요.
    opening_line: 창업 경험이 있군요. 돌이켜 보면 무엇이 가장 아쉽습니까?
    objectives:
      - label: { en: Guess why few customers came, ko: 손님이 적었던 이유 추측하기 }
        phrases: [위치, 골목, 가격, 홍보, 메뉴, 경쟁, 상권, 맛, 차별, 멀다, 유동]
        follow_up: 손님이 왜 적었다고 봅니까?
      - label: { en: Say what you regret, ko: 후회되는 결정 말하기 }
        phrases: [걸 그랬, -ㄹ걸, -었 -어야, 했어야|었어야|았어야, 후회, 인테리어|조사|계약|준비|배우다|대출|자리|월세|결정 & $regret]
        follow_up: 후회되는 결정이 있습니까?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [버티다, 문 닫다, 폐업, 운영, 단골, 살아남다, 성공, 손님, 매출, 유지, 잘되다]
        follow_up: 그때 다른 선택을 했다면 어땠을 것 같습니까?
    model_answers:
      - 골목 안쪽이라 가게가 있는 줄도 모르는 분이 많았던 것 같습니다. 월세가 싸다고 바로 계약하지 말았어야 했습니다. 상권을 제대로 조사했더라면 지금도 운영하고 있을 것입니다.
      - 학생이 많은 동네인데 가격이 부담스러웠던 모양입니다. 인테리어에 자금을 다 쓴 것이 가장 후회됩니다. 그 돈을 남겨 두었다면 단골이 생길 때까지 버틸 수 있었을 겁니다.
    translation:
      title: The café you had to close
      prompt: You closed your own café after two years. Formally guess why you had so few customers, and say which decision you regret and how things would have been otherwise.
      opening_line: So you've run a business. Looking back, what do you regret most?
      model_answers:
        - It was down an alley, and I think many never knew it existed. I shouldn't have signed just for the low rent. With proper research I'd still be running it.
        - It seems the prices were too much for a student area. I most regret spending everything on the interior. Had I kept that money, I could have lasted until I had regulars.

  - id: ko-b2-interview-second-application
    transfer_of: ko-b2-interview-lost-contract
    title: 작년에 떨어진 이유
    icon: refresh
    register: formal
    partner: 항공사 면접관
    prompt: 작년에 최종 면접에서 떨어진 항공사에 다시 지원했습니다. 떨어진 이유를 추측하고, 그때 했어야 하는 일과 올해 달라진 점을 격식 있게 말하세요.
    opening_line: 작년에도 지원했군요. 그때는 왜 안 됐다고 생각합니까?
    objectives:
      - label: { en: Guess why you failed, ko: 떨어진 이유 추측하기 }
        phrases: [긴장, 외우다, 부족, 경험, 답변, 자신감, 준비, 실력, 영어, 모자라다]
        follow_up: 무엇이 부족했다고 봅니까?
      - label: { en: Say what you should have done, ko: 했어야 하는 일 말하기 }
        phrases: [$regret]
        follow_up: 그때 어떻게 했어야 한다고 생각합니까?
      - label: { en: Say what is different, ko: 달라진 점 말하기 }
        phrases: [올해, 이번, 지금, 그동안, 일 년, 달라지다, 노력]
        follow_up: 올해는 무엇이 다릅니까?
    model_answers:
      - 외운 답변만 하다 보니 진심이 전해지지 않았던 것 같습니다. 서툴더라도 제 이야기를 했어야 했습니다. 그랬더라면 결과가 달랐을지도 모릅니다. 올해는 직접 겪은 일만 말씀드리겠습니다.
      - 의욕에 비해 서비스 경험이 부족해 보였나 봅니다. 지원하기 전에 현장에서 먼저 일해 볼 걸 그랬다고 많이 후회했습니다. 그래서 그동안 호텔에서 근무하며 고객 응대를 익혔습니다.
    translation:
      title: Why you failed last year
      prompt: You are reapplying to the airline that rejected you at last year's final interview. Formally guess why, and say what you should have done and what is different this year.
      opening_line: You applied last year too. Why do you think it didn't work out?
      model_answers:
        - I gave memorised answers, so I think my sincerity didn't come across. I should have told my own story, however clumsily. It might have gone differently. This year I'll speak only from experience.
        - I suppose I looked short of service experience. I often wished I had worked in the field before applying. So I've since worked at a hotel and learned to look after guests.

  - id: ko-b2-interview-silent-warning
    transfer_of: ko-b2-interview-quit-too-soon
    title: 그때 말했더라면
    icon: volume-mute
    register: polite
    partner: 공연 기획사 실장
    prompt: 야외 공연을 준비할 때 비 대책이 없다는 걸 알았지만 막내라서 말하지 않았고, 공연은 비로 취소됐어요. 면접에서 후회되는 점, 말했다면 어땠을지, 지금의 태도를 말하세요.
    opening_line: 일하면서 제일 후회되는 순간이 언제였어요?
    objectives:
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [말하다|말|의견|보고|건의|말씀드리다 & $regret, 용기, 침묵]
        follow_up: 그 일에서 어떤 점이 제일 후회돼요?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [천막, 실내, 취소, 대비, 공연, 관객, 대책, 연기, 막다, 피해, 준비]
        follow_up: 그때 다르게 했다면 결과가 달라졌을까요?
      - label: { en: Say how you act now, ko: 지금의 태도 말하기 }
        phrases: [지금, 이제, 요즘, 그 후|뒤|이후, 적극, 앞으로]
        follow_up: 지금은 그런 상황에서 어떻게 해요?
    model_answers:
      - 야외 공연에 비 대책이 없는 걸 알면서도 막내라서 가만히 있었어요. 혼나더라도 말했어야 했어요. 그랬더라면 천막이라도 쳐서 비가 와도 공연을 할 수 있었을 거예요. 지금은 걱정되는 게 있으면 바로 공유해요.
      - 야외 공연이 비로 무산된 날이요. 선배들이 알아서 하겠지 하고 넘기지 말고 대책을 세우자고 건의할 걸 그랬어요. 그랬으면 실내 장소라도 잡아 뒀을 텐데요. 그 뒤로는 직급과 상관없이 의견을 내요.
    translation:
      title: If only you had spoken up
      prompt: You saw an outdoor show had no rain plan but kept quiet as the most junior, and rain cancelled it. At an interview, say what you regret, what speaking up would have changed and how you act now.
      opening_line: What moment at work do you regret most?
      model_answers:
        - I knew our outdoor show had no rain plan but kept quiet as the junior. I should have spoken up, even if I got told off. Then we'd at least have put up a canopy, and the show could have gone on in the rain. Now I share worries at once.
        - The day an outdoor show was rained off. I should have suggested a backup plan instead of leaving it to my senior colleagues. We'd have booked an indoor venue. Since then I speak up regardless of rank.
