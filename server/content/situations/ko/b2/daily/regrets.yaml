skill: ko-b2-regrets
goal: daily
situations:
  - id: ko-b2-daily-harsh-words
    title: 동생에게 한 심한 말
    icon: chatbubble-ellipses
    register: casual
    partner: 친한 친구
    prompt: 취업 준비 중인 동생에게 심한 말을 한 뒤로 동생이 전화를 안 받아요. 친한 친구에게 반말로 후회되는 점, 동생의 마음에 대한 추측, 다르게 했다면 어땠을지를 말하세요.
    opening_line: 동생이랑 아직도 말 안 해? 대체 뭐라고 했는데?
    objectives:
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [말|잔소리|비교|화|참다 & $regret, 심하다]
        follow_up: 그렇게 말한 거 후회 안 돼?
      - label: { en: Guess how they felt, ko: 동생 마음 추측하기 }
        phrases: [상처, 서운, 속상, 자존심, 힘들다, 화나다, 불안, 슬프다, 기분, 스트레스, 무시]
        follow_up: 동생은 어땠을 것 같아?
      - label: { en: Imagine acting differently, ko: 다르게 했다면 어땠을지 말하기 }
        phrases: [응원, 들어 주다, 위로, 격려, 밥, 싸우다, 이렇게까지, 사이, 연락, 부드럽다, 따뜻, 이해]
        follow_up: 좋게 말했으면 좀 달랐을까?
    model_answers:
      - 언제까지 놀 거냐는 말은 하지 말았어야 했어. 안 그래도 불안했을 텐데 상처를 많이 받았나 봐. 그냥 힘내라고 응원해 줬더라면 이렇게까지 되지는 않았을 거야.
      - 벌써 취직한 사촌이랑 비교를 해 버렸어. 그때 한 번만 참을 걸 그랬어. 자존심이 많이 상한 모양이야. 밥이나 사 주면서 얘기를 들어 줬으면 좋았을 텐데.
    translation:
      title: Words you wish you could take back
      prompt: You spoke harshly to your job-hunting younger sibling, who now will not answer your calls. Tell a friend your regret, guess how they felt and imagine having acted differently. Use casual speech (반말).
      opening_line: Still not talking? What on earth did you say?
      model_answers:
        - I shouldn't have asked how long he was going to sit around doing nothing. He must have been anxious already, and it seems I really hurt him. If I'd just encouraged him, it wouldn't have come to this.
        - I compared her with a cousin who already has a job. I wish I'd held my tongue. Her pride seems badly hurt. If only I'd bought her a meal and listened.

  - id: ko-b2-daily-dead-plant
    title: 죽어 버린 화분
    icon: flower
    register: polite
    partner: 꽃집 주인
    prompt: 선물 받은 화분이 죽어서 꽃집에 가져왔어요. 왜 죽었을지 추측하고, 후회되는 점과 다르게 했다면 어땠을지를 말하세요.
    opening_line: 뿌리가 다 상했네요. 그동안 어떻게 키우셨어요?
    objectives:
      - label: { en: Guess the cause, ko: 원인 추측하기 }
        phrases: [물, 햇빛, 햇볕, 춥다, 베란다, 통풍, 흙, 온도, 건조]
        follow_up: 왜 이렇게 된 것 같으세요?
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [물어보다|찾아보다|일찍|진작|가져오다|들여놓다|알아보다|주다 & $regret, 관리, 신경, 돌보다]
        follow_up: 시들기 시작했을 때 그냥 두셨어요?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [살다, 살리다, 꽃, 죽다, 자라다, 건강, 싱싱, 시들다]
        follow_up: 조금만 일찍 가져오시지 그러셨어요?
    model_answers:
      - 잘 키우고 싶어서 매일 물을 줬는데 그게 문제였나 봐요. 잎이 노래졌을 때 바로 가져올 걸 그랬어요. 그때 왔더라면 살릴 수 있었을 텐데요.
      - 겨울 내내 베란다에 둬서 추웠던 모양이에요. 키우는 법부터 찾아봤어야 했는데 너무 무심했어요. 거실에 들여놓기만 했으면 지금쯤 꽃이 피었을지도 몰라요.
    translation:
      title: The plant that died
      prompt: A plant you were given has died and you take it to the florist. Guess why, and say what you regret and how it might have been otherwise.
      opening_line: The roots have all rotted. How have you been looking after it?
      model_answers:
        - I wanted it to do well, so I watered it every day, and I suppose that was the problem. I should have brought it when the leaves yellowed. If I'd come then, we could have saved it.
        - It must have got too cold, out on the balcony all winter. I should have looked up how to care for it. If I'd just brought it indoors, it might be flowering now.

  - id: ko-b2-daily-missed-apartment
    title: 놓친 전셋집
    icon: key
    register: polite
    partner: 부동산 중개인
    prompt: 마음에 든 전셋집을 두고 주말 동안 고민하는 사이에 다른 사람이 계약했어요. 중개인에게 후회를 말하고, 그 집에 살았다면 어땠을지 말한 뒤, 다음 매물을 부탁하세요.
    opening_line: 그 집은 어제 다른 분이 계약하셨어요. 아깝게 됐네요.
    objectives:
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [계약|결정|고민|망설이다 & $regret, 놓치다]
        follow_up: 그날 바로 정하지 못해서 아쉬우시죠?
      - label: { en: Imagine living there, ko: 살았다면 어땠을지 말하기 }
        phrases: [회사, 출근, 출퇴근, 햇빛, 가깝다, 넓다, 살다, 공원, 편하다, 좋았, 이사, 역]
        follow_up: 그 집이었으면 살기 참 편하셨을 텐데, 그렇죠?
      - label: { en: Ask about the next one, ko: 다음 매물 부탁하기 }
        phrases: [비슷하다, 연락, 매물, 다른 집, 나오면, 알리다, 소개, 찾아]
        follow_up: 다른 집을 찾아봐 드릴까요?
    model_answers:
      - 보자마자 계약할 걸 그랬어요. 그 집이었으면 회사까지 걸어 다닐 수 있었을 텐데 정말 아쉽네요. 비슷한 집이 나오면 저한테 제일 먼저 연락해 주세요.
      - 금방 나갈 거라고 하셨을 때 결정했어야 했는데 너무 오래 고민했어요. 거기 살았더라면 햇빛 걱정은 없었을 거예요. 다음에는 바로 정할 테니까 다른 매물도 보여 주시겠어요?
    translation:
      title: The flat you missed
      prompt: While you spent the weekend deciding, someone else took the flat you liked. Tell the agent your regret, imagine having lived there and ask about the next listing.
      opening_line: Someone signed for it yesterday. What a pity.
      model_answers:
        - I should have signed on the spot. From there I could have walked to work. If something similar comes up, please call me first.
        - I should have decided when you said it would go fast. Living there, I'd never have lacked sunlight. I'll be quick next time, so could you show me others?

  - id: ko-b2-daily-lost-touch-teacher
    transfer_of: ko-b2-daily-harsh-words
    title: 연락 못 드린 선생님
    icon: mail
    register: polite
    partner: 어학당 동창
    prompt: 첫 한국어 선생님이 지난달에 퇴직하고 외국으로 떠나셨대요. 몇 년 동안 연락을 못 드렸어요. 동창에게 후회를 말하고, 알았다면 무엇을 했을지, 선생님 마음은 어땠을지 추측해 보세요.
    opening_line: 송별회 때 선생님이 안부를 물으시더라고요. 떠나신 거 몰랐어요?
    objectives:
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [연락|찾아뵙다|찾아뵐|진작|전화|인사|편지 & $regret, 연락]
        follow_up: 그동안 연락 안 드렸어요?
      - label: { en: Say what you would have done, ko: 무엇을 했을지 말하기 }
        phrases: [송별회, 꽃, 선물, 감사, 식사, 편지, 참석, 인사, 배웅, 뵙다]
        follow_up: 미리 알았으면 송별회에 왔겠죠?
      - label: { en: Guess how the teacher felt, ko: 선생님 마음 추측하기 }
        phrases: [서운, 섭섭, 기다리다, 궁금, 보고 싶다, 기억, 슬프다, 실망, 생각]
        follow_up: 선생님이 소식을 많이 기다리지 않으셨을까요?
    model_answers:
      - 전혀 몰랐어요. 바쁘다는 핑계 대지 말고 진작 찾아뵐 걸 그랬어요. 알았더라면 무슨 일이 있어도 송별회에 갔을 텐데요. 소식 한 번 없어서 많이 서운하셨을 거예요.
      - 스승의 날에 전화라도 드렸어야 했는데 후회되네요. 떠나시는 줄 알았으면 감사 편지라도 써서 드렸을 거예요. 안부까지 물으신 걸 보면 제 소식이 궁금하셨나 봐요.
    translation:
      title: The teacher you never wrote to
      prompt: Your first Korean teacher retired and moved abroad last month, and you had not been in touch for years. Tell an old classmate your regret and what you would have done, and guess how the teacher felt.
      opening_line: She asked after you at the farewell party. Didn't you know she'd left?
      model_answers:
        - I had no idea. I should have visited instead of saying I was too busy. Had I known, I'd have gone to the party no matter what. She must have been hurt to hear nothing.
        - I should at least have rung on Teachers' Day. If I'd known she was leaving, I'd have written to thank her. Since she asked after me, she must have wondered how I was.

  - id: ko-b2-daily-fake-tickets
    transfer_of: ko-b2-daily-dead-plant
    title: 가짜 콘서트 표
    icon: ticket
    register: casual
    partner: 같이 가기로 한 친구
    prompt: 중고로 산 콘서트 표가 가짜여서 입장을 못 했어요. 같이 온 친한 친구에게 반말로 판매자에 대해 추측하고, 후회되는 점과 조심했다면 어땠을지를 말하세요.
    opening_line: 판매자 계정이 없어졌어. 우리 사기당한 거야?
    objectives:
      - label: { en: Guess about the seller, ko: 판매자에 대해 추측하기 }
        phrases: [처음부터, 속이다, 여러, 사기, 작정, 복사, 일부러, 계획, 도망, 판매자]
        follow_up: 그 사람 일부러 그런 걸까?
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [의심|확인|직접|공식|입금|보내다|믿다 & $regret, 조심, 싸다]
        follow_up: 표 살 때 좀 이상하지 않았어?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [지금쯤, 공연, 노래, 안에, 날리다, 당하다, 콘서트, 들어가다, 속다, 돈]
        follow_up: 조심했으면 달랐을까?
    model_answers:
      - 처음부터 속일 작정이었나 봐. 값이 너무 싸다 싶을 때 의심했어야 했는데. 공식 사이트에서 취소 표를 기다렸더라면 지금쯤 안에서 노래 부르고 있을 텐데, 정말 미안해.
      - 같은 표를 여러 명한테 판 모양이야. 돈부터 보내지 말고 직접 만나서 받을 걸 그랬어. 전화번호만 검색해 봤으면 이렇게 돈을 날리지는 않았을 거야.
    translation:
      title: The fake concert tickets
      prompt: The concert tickets you bought second-hand were fake and you were turned away. Talking to your friend, guess what the seller was up to, and say what you regret and how being more careful would have changed things. Use casual speech (반말).
      opening_line: The seller's account is gone. Have we been scammed?
      model_answers:
        - He must have meant to cheat us all along. I should have been suspicious at that price. If I'd waited for official returns, we'd be singing inside now. I'm so sorry.
        - It looks like he sold the same tickets to several people. I should have met him rather than paying first. If I'd just searched his number, we wouldn't have lost the money.

  - id: ko-b2-daily-neglected-tooth
    transfer_of: ko-b2-daily-missed-apartment
    title: 미루다 키운 충치
    icon: medical
    register: polite
    partner: 치과 의사
    prompt: 반년 동안 치통을 참다가 치과에 갔더니 큰 치료가 필요하대요. 의사에게 충치의 원인을 추측해 말하고, 후회되는 점과 일찍 왔다면 어땠을지를 말하세요.
    opening_line: 신경까지 상했네요. 꽤 아프셨을 텐데 왜 이제 오셨어요?
    objectives:
      - label: { en: Guess the cause, ko: 원인 추측하기 }
        phrases: [단것, 달다, 양치, 닦다, 콜라, 사탕, 커피, 간식, 초콜릿, 과자, 관리, 치실, 야식]
        follow_up: 짐작 가는 원인이 있으세요?
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [참다|미루다|진작|바로|검진|일찍 & $regret, 미루다, 참다]
        follow_up: 처음 아팠을 때 바로 오시지 그러셨어요?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [간단, 치료, 비용, 돈, 고생, 신경, 심하다, 아프다, 금방]
        follow_up: 일찍 치료했으면 이렇게 고생은 안 하셨을 텐데, 그렇죠?
    model_answers:
      - 바빠서 계속 미뤘어요. 밤에 단것을 먹고 양치도 안 하고 자서 썩었나 봐요. 처음 시렸을 때 바로 올 걸 그랬어요. 그때 왔더라면 간단한 치료로 끝났을 텐데요.
      - 치과가 무서워서 진통제로 버텼는데 그러지 말았어야 했어요. 매일 마신 콜라가 문제였던 모양이에요. 일찍 왔으면 비용도 훨씬 적게 들었을 거예요.
    translation:
      title: The tooth you ignored
      prompt: After six months of toothache, the dentist says you need major work. Guess what caused the decay, and say what you regret and how it would have been had you come sooner.
      opening_line: It's reached the nerve. It must have hurt, so why didn't you come sooner?
      model_answers:
        - I was busy and kept putting it off. I suppose the decay is from eating sweets at night and not brushing. I should have come at the first twinge. Then a simple treatment would have done.
        - I was scared of the dentist and got by on painkillers, which I shouldn't have done. My daily cola seems to have been the trouble. If I'd come sooner, it would have cost far less.
