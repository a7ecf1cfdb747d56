skill: en-c1-delicate-feedback
goal: daily
situations:
  - id: en-c1-daily-friends-first-novel
    title: Your friend's first novel
    icon: book
    register: casual
    partner: Close friend
    prompt: A friend is about to send her first novel to agents. The dialogue is wonderful, but nothing happens for the first hundred pages, and you nearly gave up. Tell her what you admired, be honest about the problem, and suggest what to do before she submits it.
    opening_line: Four years of my life! I'm sending it out tomorrow. You loved it, right?
    objectives:
      - label: { en: Say what you admired, ko: 감탄한 점 말하기 }
        phrases: [dialogue|conversation|character, witty|voice|prose]
        follow_up: What did you like best?
      - label: { en: Be honest about the problem, ko: 문제 솔직히 짚기 }
        phrases: [slow|slowly|pace|pacing|drag, hundred pages, get going, while to, momentum|plot|sluggish|hook]
        follow_up: But? I can hear a "but" coming.
      - label: { en: Suggest what to do first, ko: 먼저 할 일 제안하기 }
        phrases:
          - cut|trim|tighten|revise|edit|editor|rework
          - start|open ... later|chapter|with
          - restructure|condense|shorten|draft|inciting
        follow_up: What should I do, then?
    model_answers:
      - The dialogue is wonderful, and I could hear every one of those people. Because I want this to succeed, I'll be honest with you. The story takes a long while to get going, and an agent may not wait a hundred pages. I wonder if it's worth holding off a month and tightening the opening.
      - There's so much to love, especially the way your characters talk. My one reservation is that the beginning felt rather slow, and it doesn't do justice to what comes later. You only get one shot with each agent, so would you consider starting with the funeral chapter and weaving the rest in afterward?
    translation:
      title: 친구의 첫 소설
      prompt: 친구가 첫 소설을 에이전트들에게 보내려 해요. 대사는 훌륭하지만 처음 100쪽 동안 아무 일도 일어나지 않아 읽다가 포기할 뻔했어요. 감탄한 점을 말하고, 문제를 솔직히 짚고, 보내기 전에 할 일을 제안하세요.
      opening_line: 꼬박 4년을 바쳤어! 내일 보낼 거야. 재밌었지, 그치?
      model_answers:
        - 대사가 정말 훌륭해서 인물들 목소리가 다 들리는 것 같았어. 잘되길 바라니까 솔직히 말할게. 이야기가 본격적으로 시작되기까지 한참 걸리는데 에이전트는 100쪽을 기다려 주지 않을 수도 있어. 한 달만 미루고 도입부를 다듬어 보면 어떨까 싶어.
        - 좋은 점이 정말 많아. 특히 인물들이 말하는 방식이. 하나 걸리는 건 앞부분이 좀 느려서 뒤쪽의 좋은 내용이 빛을 못 본다는 거야. 에이전트마다 기회는 한 번뿐이니까 장례식 장면으로 시작하고 나머지는 뒤에 엮어 넣는 걸 생각해 볼래?

  - id: en-c1-daily-time-to-stop-driving
    title: A talk about the car keys
    icon: car
    register: polite
    partner: Your father-in-law
    prompt: Your eighty-two-year-old father-in-law is proud of his driving, but today he ran a red light without noticing, and there are new dents in the car. Show respect for his independence, tell him what you have seen, and propose a first step that preserves his dignity.
    opening_line: Sixty years and never an accident. You were very quiet on the way home.
    objectives:
      - label: { en: Respect his independence, ko: 직접 다니고 싶은 마음 존중하기 }
        phrases:
          - independence|independent|freedom|respect|record|proud
          - mean to you
          - careful|good|excellent driver
          - admire|pride|self-reliant|decades
        follow_up: I'd be lost without that car, you know.
      - label: { en: Say what you have seen, ko: 본 것 말하기 }
        phrases: [red light, dent, scratch|signal|intersection|scrape]
        follow_up: Was there something wrong with my driving today?
      - label: { en: Propose a first step, ko: 우선 해 볼 일 제안하기 }
        phrases:
          - eye|eyesight|doctor|assessment|checkup|test|daytime|taxi
          - drive you
          - evaluation|refresher|vision|optician|ride|lift
        follow_up: And what do you expect me to do?
    model_answers:
      - It's a remarkable record, and I know how much your independence means to you, so this is hard to say. We went through a red light today, and I don't think you saw it. It may be something as simple as your glasses. Would you let me schedule an eye exam, just to put my mind at rest?
      - I was figuring out how to bring something up, because I respect you and I know you value your independence. But I've noticed a few new dents lately, and that last intersection frightened me a little. I'd never forgive myself if I kept quiet and something happened. Perhaps we could book a driving assessment, and I'll take you anywhere you like until then.
    translation:
      title: 운전을 그만두실 때
      prompt: 여든둘인 장인어른은 운전에 자부심이 있지만 오늘 빨간불을 모르고 지나쳤고 차에는 새로 찌그러진 곳도 있어요. 스스로 다니고 싶으신 마음을 존중하고, 본 것을 말씀드리고, 자존심이 상하지 않으시게 우선 해 볼 일을 제안하세요.
      opening_line: 60년 무사고야. 그런데 자네, 오는 길에 통 말이 없더군.
      model_answers:
        - 대단한 기록이고 직접 운전해서 다니시는 게 아버님께 얼마나 중요한지 잘 아니까 말씀드리기가 어렵네요. 오늘 빨간불을 지나쳤는데 못 보신 것 같았어요. 안경 같은 단순한 문제일 수도 있어요. 제 마음 편하자고 그러는 건데 시력 검사를 예약해 드려도 될까요?
        - 아버님을 존경하고 직접 운전해 다니고 싶으신 마음도 잘 아니까 어떻게 말을 꺼낼지 고민하고 있었어요. 그런데 요즘 새로 찌그러진 곳이 몇 군데 보였고 아까 교차로에서는 조금 무서웠어요. 가만있다가 무슨 일이 생기면 저 자신을 용서 못 할 거예요. 운전 능력 검사를 한번 받아 보시면 어떨까요? 그때까지는 어디든 제가 모실게요.

  - id: en-c1-daily-letting-the-tutor-go
    title: Letting the piano teacher go
    icon: musical-note
    register: polite
    partner: Your son's piano teacher
    prompt: Your son's devoted piano teacher has taught him for four years, but her strict style now makes him dread lessons, and you have decided to stop. Thank her for what she has given him, tell her the decision and the honest reason, and end on good terms.
    opening_line: I've planned his whole next year. With more discipline, he could compete.
    objectives:
      - label: { en: Thank her, ko: 감사하기 }
        phrases: [$gratitude, dedication|devotion|owe, foundation|patience|commitment]
        follow_up: Haven't you been happy with his progress?
      - label: { en: Give the decision and reason, ko: 결정과 이유 전하기 }
        phrases:
          - stop|break|end|discontinue & dread|anxious|pressure|strict|enjoy|joy|stress|nervous|gentler
          - dread|intense|overwhelmed|tears
        follow_up: So shall we go ahead with next year, or is something wrong?
      - label: { en: End on good terms, ko: 좋게 마무리하기 }
        phrases:
          - recommend|goodbye|recital|notice
          - end of month|term
          - final|last lesson
          - in touch
          - wish|fondly|reference|gratitude
        follow_up: I'd hate for us to part on bad terms after four years.
    model_answers:
      - We're so grateful for your dedication, which makes this difficult to say. We've decided to stop his lessons. He's become quite anxious about making mistakes, and I think he needs a gentler pace if he's going to keep loving music. We'd like to finish out the month, so he can say goodbye properly.
      - Thank you for everything. He owes all his progress to you, so I'm sorry to disappoint you. I'm afraid we've decided to stop the lessons, because the pressure has started to outweigh the joy for him. It's a question of fit rather than your teaching, and I'd gladly recommend you to any family whose child wants to compete.
    translation:
      title: 피아노 선생님과의 작별
      prompt: 피아노 선생님이 4년간 아들을 정성껏 가르쳐 주셨지만, 너무 엄하셔서 아이가 수업을 두려워해요. 그래서 그만두기로 했어요. 그동안의 가르침에 감사하고, 결정과 솔직한 이유를 전하고, 좋게 마무리하세요.
      opening_line: 내년 계획을 다 짜 놨어요. 조금만 더 엄하게 하면 콩쿠르도 나갈 수 있어요.
      model_answers:
        - 그동안 정성껏 가르쳐 주셔서 정말 감사한 만큼 말씀드리기가 어렵네요. 수업을 그만두기로 했어요. 아이가 틀릴까 봐 많이 불안해해서, 음악을 계속 좋아하려면 좀 더 천천히 가야 할 것 같아요. 아이가 제대로 인사드릴 수 있게 이번 달까지는 하고 싶어요.
        - 그동안 정말 감사했어요. 아이가 이만큼 치는 건 모두 선생님 덕분인데 실망을 드려 죄송해요. 아이에게 즐거움보다 부담이 커지기 시작해서 그만두기로 했어요. 선생님이 잘못 가르치셔서가 아니라 아이와 잘 안 맞는 것뿐이에요. 콩쿠르에 나가고 싶어 하는 아이가 있는 집에는 기꺼이 선생님을 추천할게요.

  - id: en-c1-daily-best-man-speech
    transfer_of: en-c1-daily-friends-first-novel
    title: About that wedding speech
    icon: mic
    register: casual
    partner: Your brother
    prompt: Your brother rehearses his speech for his best friend's wedding. The ending is moving, but a long joke about the groom's ex-girlfriends would mortify the bride's family. Tell him what works, warn him tactfully about the joke, and suggest a replacement.
    opening_line: And the bit about his exes is going to bring the house down, isn't it?
    objectives:
      - label: { en: Say what works, ko: 좋은 점 말하기 }
        phrases: [ending|moving|touching|heartfelt|closing, last part|line, emotional|sincere|finale|conclusion]
        follow_up: Is any of it good?
      - label: { en: Warn him about the joke, ko: 농담에 대해 주의 주기 }
        phrases: [bride|grandmother|parent|family|embarrass|mortify, offend|awkward|uncomfortable|inappropriate|in-laws]
        follow_up: And the joke about his exes is fine, right?
      - label: { en: Suggest a replacement, ko: 대안 제안하기 }
        phrases: [story|swap|replace|instead|anecdote|memory, childhood|harmless|tale|met]
        follow_up: If I cut that joke, what do I put in instead?
    model_answers:
      - The ending is beautiful, and you actually had me tearing up. I just wonder how the ex-girlfriend part will land with the bride's parents sitting ten feet away. It's funny to us, but it might come across as a dig at the bride. What about the story of your disastrous camping trip instead?
      - At the bachelor party, it absolutely would. To be honest, though, I think it could embarrass the bride's family, and I'd hate for that to be what people remember, when the last part is so heartfelt. Could you swap it for something where you're the butt of the joke? You've got plenty of material.
    translation:
      title: 그 축사는 좀
      prompt: 남동생이 가장 친한 친구의 결혼식 축사를 연습해요. 마무리는 감동적이지만 신랑의 옛 여자 친구들에 관한 긴 농담은 신부 가족을 몹시 민망하게 할 거예요. 좋은 점을 말하고, 농담에 대해 요령 있게 주의를 주고, 대신 넣을 것을 제안하세요.
      opening_line: 그리고 전 여친들 얘기에서 다들 뒤집어지겠지, 그치?
      model_answers:
        - 마무리가 정말 좋아서 진짜 눈물이 날 뻔했어. 다만 신부 부모님이 바로 앞에 앉아 계신데 전 여친 얘기가 어떻게 들릴지 모르겠어. 우리한텐 웃겨도 신부를 깎아내리는 것처럼 비칠 수 있거든. 대신 너희 둘이 캠핑 가서 고생한 얘기는 어때?
        - 총각 파티였다면 당연히 그랬겠지. 그런데 솔직히 신부 가족이 민망해할 것 같고, 마지막 부분이 그렇게 감동적인데 사람들이 그 농담만 기억하면 속상하잖아. 네가 웃음거리가 되는 얘기로 바꾸면 어때? 소재는 넘치잖아.

  - id: en-c1-daily-always-about-her
    transfer_of: en-c1-daily-time-to-stop-driving
    title: A one-sided friendship
    icon: heart-half
    register: casual
    partner: Old friend
    prompt: For a year, every conversation with an old friend has been about her problems. She never asked about your recent operation. She has noticed that you have been distant. Affirm the friendship, tell her how it has felt without accusing her, and say what you would like.
    opening_line: You've been weird with me lately. Is something going on?
    objectives:
      - label: { en: Affirm the friendship, ko: 소중한 친구라고 말하기 }
        phrases:
          - friendship|care|value
          - love you
          - mean ... to me
          - oldest|closest|best friend
          - cherish|treasure|matter|dear
        follow_up: Do you even still want to be friends?
      - label: { en: Say how it has felt, ko: 마음 전하기 }
        phrases: [operation|surgery|one-sided|invisible|unheard|hurt, overlooked|lonely|unseen|neglected|drained|stung]
        follow_up: Have I done something to upset you?
      - label: { en: Say what you would like, ko: 바라는 점 말하기 }
        phrases:
          - balance
          - ask|check ... me|how|in
          - both ways
          - room|space for
          - take turns
          - mutual|two-way|listen|reciprocal
        follow_up: What do you want me to do?
    model_answers:
      - You're one of my closest friends, which is why I'd rather say this than drift away. I know you've had a brutal year, and I'm sure it wasn't deliberate, but when my operation never came up, I felt a bit invisible. I'd just love it if you asked how I'm doing sometimes.
      - There is, and it's not easy to say, because I care about you so much. I'm glad you lean on me, but our conversations have started to feel a little one-sided, and I went through the surgery feeling quite alone. I don't want you to share less. I'd just like it to go both ways.
    translation:
      title: 한쪽으로 기운 우정
      prompt: 1년째 오랜 친구와의 대화는 늘 그 친구의 고민뿐이에요. 최근 내 수술에 대해서도 묻지 않았어요. 내가 거리를 두는 걸 친구도 눈치챘어요. 소중한 친구라고 말해 주고, 비난하지 않으면서 내 마음을 전하고, 바라는 점을 말하세요.
      opening_line: 너 요즘 나 대하는 게 좀 이상해. 무슨 일 있어?
      model_answers:
        - 넌 나한테 정말 소중한 친구니까 이대로 멀어지느니 말할게. 네가 정말 힘든 한 해를 보낸 것도, 일부러 그런 게 아닌 것도 알아. 그런데 내 수술 얘기가 한 번도 안 나왔을 때 좀 투명 인간이 된 기분이었어. 가끔 내 안부도 물어봐 주면 정말 좋겠어.
        - 응, 사실 있어. 너를 많이 아껴서 말하기 쉽지 않네. 나한테 기대 주는 건 좋은데 우리 대화가 좀 한쪽으로 기운 것 같고, 수술을 겪으면서 꽤 외로웠어. 네 얘기를 줄이라는 게 아니야. 그냥 내 얘기도 좀 들어 줬으면 좋겠어.

  - id: en-c1-daily-heirloom-is-a-copy
    transfer_of: en-c1-daily-letting-the-tutor-go
    title: The heirloom is a copy
    icon: color-palette
    register: polite
    partner: Elderly neighbor
    prompt: As a favor, you took your elderly neighbor's treasured painting to an appraiser. She was hoping it would pay for her granddaughter's studies, but it is a reproduction worth about $200. Prepare her, tell her the truth, and offer some comfort or practical help.
    opening_line: My husband always said it would make our fortune. What did the man say?
    objectives:
      - label: { en: Prepare her, ko: 마음의 준비 돕기 }
        phrases: [$softener, sit down, sorry, brace|disappointing|hoped]
        follow_up: Why the long face, dear?
      - label: { en: Tell her the truth, ko: 사실 전하기 }
        phrases: [reproduction|copy|replica|print, two hundred, not ... original, fake|imitation|authentic|genuine]
        follow_up: So what is it worth?
      - label: { en: Offer comfort or help, ko: 위로나 도움 건네기 }
        phrases:
          - scholarship|grant|memory|sentimental|husband|aid
          - second opinion
          - tuition|loan|priceless|treasure|funding
        follow_up: What will I tell my granddaughter?
    model_answers:
      - Shall we sit down for a moment? I wish I had better news. He examined it very carefully, and I'm afraid it's a reproduction, worth around two hundred dollars. I know what you were hoping to do with it, so if you'll let me, I'd like to help your granddaughter look into scholarships.
      - I'm so sorry. This isn't the answer either of us wanted. It's a very fine copy, but it isn't an original, and it wouldn't sell for much. None of that changes what it meant to your husband, though, and at least now you don't have to part with it. We could always get a second opinion.
    translation:
      title: 가보가 복제품이라면
      prompt: 부탁을 받고 나이 드신 이웃이 아끼는 그림을 감정사에게 가져갔어요. 이웃분은 그림을 팔아 손녀 학비를 대고 싶어 하셨지만 200달러쯤 하는 복제품이에요. 마음의 준비를 하시게 하고, 사실을 전하고, 위로나 실질적인 도움을 건네세요.
      opening_line: 남편이 늘 이게 큰돈이 될 거라고 했거든요. 그 사람이 뭐래요?
      model_answers:
        - 잠깐 앉으실까요? 좋은 소식을 드리고 싶었는데요. 감정사가 아주 꼼꼼히 살펴봤는데 안타깝게도 복제품이고 200달러쯤 한대요. 그걸로 뭘 하려고 하셨는지 아니까, 괜찮으시면 손녀분이 장학금 알아보는 걸 돕고 싶어요.
        - 정말 안타깝게도 바라던 답이 아니네요. 아주 잘 만든 모작이지만 진품은 아니어서 팔아도 얼마 안 된대요. 그래도 남편분이 아끼시던 그림인 건 변함없고, 적어도 이제 팔지 않으셔도 되잖아요. 다른 곳에 한 번 더 물어볼 수도 있고요.
