skill: en-c1-mediate
goal: daily
situations:
  - id: en-c1-daily-siblings-and-moms-care
    title: A dispute over Mom's care
    icon: people
    register: casual
    partner: Your older sister
    prompt: Your sister cares for your mother every day. Your brother, who lives abroad, offered to pay for a caregiver, and she took it as a hint that she isn't coping. You know that he feels guilty. Explain his intention, recognize what she does, and suggest a way for them to move forward.
    opening_line: He shows up once a year and now he wants to hire my replacement?
    objectives:
      - label: { en: Explain his intention, ko: 의도 설명하기 }
        phrases:
          - guilty|guilt|helpless|contribute
          - only way|thing
          - far away
          - his way
          - distance|abroad|overseas|burden|support
        follow_up: What else could he mean by it?
      - label: { en: Recognize what she does, ko: 노고 인정하기 }
        phrases:
          - carry|sacrifice|amazing|incredible|burden|shoulder
          - everything you
          - how much you
          - devoted|tireless|dedication|indispensable
          - you ... every day
          - you are|must ... exhausted
        follow_up: Does anyone see what I do?
      - label: { en: Suggest a way forward, ko: 풀어 갈 방법 제안하기 }
        phrases:
          - call|talk|afternoon|weekend
          - you choose|decide|pick
          - tell him
          - days a week
          - conversation|discuss|respite|break
        follow_up: So I should just take his money?
    model_answers:
      - You've carried this almost single-handedly, so I can see why it landed that way. But I don't think he meant that you're not coping. He feels terribly guilty, and money is the only thing he can send from there. What if the three of us had a call, and you decided what help would actually be useful?
      - Nobody could replace you, and he knows how much you do. What he was trying to say, very clumsily, is that he feels helpless and is worried about you. You both want Mom looked after without it breaking you. Maybe try someone for two afternoons a week, and tell him you'd like more visits as well.
    translation:
      title: 어머니 돌봄을 둘러싼 갈등
      prompt: 언니는 매일 어머니를 돌봐요. 해외에 사는 오빠가 간병인 비용을 대겠다고 하자 언니는 자기가 제대로 못한다는 뜻으로 받아들였어요. 오빠는 죄책감을 느끼고 있어요. 오빠의 의도를 설명하고, 언니의 노고를 인정하고, 둘이 풀어 갈 방법을 제안하세요.
      opening_line: 1년에 한 번 오면서 이제 나 대신할 사람을 쓰겠다고?
      model_answers:
        - 언니가 거의 혼자 짊어져 왔으니 그렇게 들린 것도 이해해. 그런데 언니가 못한다는 뜻은 아니었을 거야. 오빠는 죄책감이 심한데 거기서 보낼 수 있는 게 돈뿐이잖아. 셋이 통화하면서 어떤 도움이 정말 쓸모 있을지 언니가 정하면 어때?
        - 아무도 언니를 대신할 수 없고 오빠도 언니가 얼마나 애쓰는지 알아. 표현은 서툴렀지만, 해 줄 수 있는 게 없어 답답하고 언니가 걱정된다는 말이었어. 엄마도 잘 모시고 언니도 지치지 않길 바라는 건 둘 다 같잖아. 일주일에 두 번 오후만 사람을 써 보고, 더 자주 오라고도 말해 봐.

  - id: en-c1-daily-neighbors-and-the-tree
    title: The tree by the fence
    icon: leaf
    register: polite
    partner: Your neighbor Frank
    prompt: Two neighbors are feuding. Frank wants Mrs. Alvarez's tree cut down because it shades his vegetables, and thinks she is refusing out of spite. You know that her late husband planted it. Help Frank see her side, restate what he really needs, and propose a solution.
    opening_line: She slammed the door on me. That woman just enjoys being difficult.
    objectives:
      - label: { en: Help him see her side, ko: 상대 입장 이해시키기 }
        phrases: [husband|memory|memorial, sentimental|grief|widow|planted]
        follow_up: Why else would she refuse?
      - label: { en: Restate what he needs, ko: 정말 필요한 것 짚기 }
        phrases: [sun|sunlight|light|shade|vegetable|tomato, sunshine|garden|crop]
        follow_up: Do you even understand what I need here?
      - label: { en: Propose a solution, ko: 해결책 제안하기 }
        phrases: [trim|prune|branch|thin, cut back, arborist|overhanging|canopy|relocate]
        follow_up: What do you suggest, then?
    model_answers:
      - I don't think it's about you, Frank. Her husband planted that tree, so when you said "cut it down," she probably heard something very different from what you meant. And what you really need is sunlight, not a stump. If you offered to have a few branches pruned, I suspect you'd get a different answer.
      - I can see how it looked, but I think there's been a misunderstanding. Her late husband planted that tree, so to her it's a living reminder of him, while all you really need is more sun on your tomatoes. Would you let me ask her about trimming just your side, with her there to supervise?
    translation:
      title: 담장 옆 나무
      prompt: 두 이웃이 다투고 있어요. 프랭크는 채소밭에 그늘이 진다며 알바레스 씨의 나무를 베길 원하고, 알바레스 씨가 심술로 거절한다고 생각해요. 그 나무는 알바레스 씨의 남편이 생전에 심은 거예요. 프랭크에게 상대의 입장을 이해시키고, 프랭크에게 정말 필요한 것을 짚고, 해결책을 제안하세요.
      opening_line: 내 면전에서 문을 쾅 닫더라고요. 그 여자는 일부러 까다롭게 구는 거예요.
      model_answers:
        - 프랭크 씨 때문은 아닌 것 같아요. 그 나무는 남편분이 심은 거라 "베어 달라"는 말이 의도와 전혀 다르게 들렸을 거예요. 그리고 정말 필요한 건 그루터기가 아니라 햇빛이잖아요. 가지 몇 개만 쳐 주겠다고 하시면 대답이 달라질 것 같아요.
        - 어떻게 보였을지 알지만 오해가 있는 것 같아요. 돌아가신 남편분이 심은 거라 알바레스 씨에겐 추억이 깃든 나무거든요. 프랭크 씨는 토마토에 햇빛만 더 들면 되는 거고요. 그분이 지켜보는 데서 이쪽 가지만 다듬어도 될지 제가 여쭤봐도 될까요?

  - id: en-c1-daily-text-taken-badly
    title: The text that landed badly
    icon: chatbubble
    register: casual
    partner: Hurt friend
    prompt: When a friend announced that she was quitting law to open a bakery, you texted "Wow. Are you sure?" between meetings. You were amazed and a little envious, but she read it as scorn. Acknowledge how it read, clarify what you meant, and give her the response she deserved.
    opening_line: I expected that from my parents. I didn't expect it from you.
    objectives:
      - label: { en: Acknowledge how it read, ko: 어떻게 읽혔을지 인정하기 }
        phrases:
          - sounded|dismissive|judgmental|cold|scorn|doubt
          - came|come across|out
          - how it read|looked
          - sarcastic|skeptical|flippant|harsh|unsupportive
        follow_up: Do you know how that felt to read?
      - label: { en: Clarify what you meant, ko: 본뜻 밝히기 }
        phrases: [amazed|envious|jealous|awe|impressed|envy|surprised|meeting, admiration|stunned|astonished|rushed]
        follow_up: What did you even mean by it?
      - label: { en: Give the response she deserved, ko: 해 줬어야 할 말 전하기 }
        phrases:
          - proud|brave|congratulations|support|bakery|customer|courage
          - believe in
          - thrilled|inspiring|excited|bold|cheering
        follow_up: So what do you really think?
    model_answers:
      - I've reread it, and I can see exactly how cold it sounded. I fired it off between meetings, and what I meant was closer to "Are you really doing the thing we all dream about?" If anything, I was envious. I think it's incredibly brave, and I want to hear everything about this bakery.
      - You have every right to be hurt, because it came across as though I doubted you. That wasn't my intention at all. I was simply amazed, and four words on a screen couldn't carry the tone. So let me try again. I'm so proud of you, and I plan to be your first customer.
    translation:
      title: 오해를 부른 문자
      prompt: 친구가 변호사를 그만두고 빵집을 연다고 했을 때 회의 틈에 "와. 정말 괜찮겠어?"라고 문자를 보냈어요. 놀랍고 조금 부러웠던 건데 친구는 비웃음으로 읽었어요. 어떻게 읽혔을지 인정하고, 본뜻을 밝히고, 그때 해 줬어야 할 말을 전하세요.
      opening_line: 부모님은 그러실 줄 알았어. 네가 그럴 줄은 몰랐지.
      model_answers:
        - 다시 읽어 보니 얼마나 차갑게 들렸을지 너무 잘 알겠어. 회의 사이에 급히 보낸 거고, 사실은 "다들 꿈만 꾸는 걸 네가 정말 하는 거야?"라는 뜻이었어. 오히려 부러웠지. 정말 용감하다고 생각하고 빵집 얘기 전부 듣고 싶어.
        - 너를 못 믿는 것처럼 들렸으니 상처받는 게 당연해. 전혀 그런 의도가 아니었어. 그저 놀랐던 건데 문자 몇 글자로는 말투가 전해지지 않았네. 그러니까 다시 말할게. 네가 정말 자랑스럽고 첫 손님은 내가 될 거야.

  - id: en-c1-daily-father-and-teen
    transfer_of: en-c1-daily-siblings-and-moms-care
    title: Father and daughter at odds
    icon: school
    register: casual
    partner: Your teenage niece
    prompt: Your niece wants to go to art school. Her father asked, "And how will you pay the rent?", and she concluded that he thinks she has no talent. You know that he grew up poor and shows her drawings to everyone. Explain what he meant, correct her conclusion, and suggest how to reopen the conversation.
    opening_line: He didn't even look at my portfolio. He obviously thinks I'm no good.
    objectives:
      - label: { en: Explain what he meant, ko: 아빠 말의 속뜻 전하기 }
        phrases:
          - poor|poverty|scared|afraid|fear|worried|security|struggle|protect
          - anxious|anxiety|hardship|insecurity|money
        follow_up: Why else would he ask how I'd pay the rent?
      - label: { en: Correct her conclusion, ko: 오해 바로잡기 }
        phrases: [proud|drawings|talent|talented|brag, gifted|boast|admire|sketches]
        follow_up: But he doesn't think I have any talent, does he?
      - label: { en: Suggest how to talk to him again, ko: 다시 대화할 방법 제안하기 }
        phrases: [plan|career|scholarship|graduate|research|job, sit down, budget|income|calmly|reassure|prospects]
        follow_up: How am I supposed to talk to him?
    model_answers:
      - I think you two are having different conversations. You asked whether he believes in you, and he answered as someone who grew up poor and is scared for you. It's not about talent. He shows your drawings to everyone he meets. Try going back with a rough plan for earning a living, and I'll come along.
      - I can see why it felt like that, but he's ridiculously proud of you. What he meant was that he never wants you to struggle the way he did. Deep down, you both want the same thing, which is a good life for you. Why not show him what that school's graduates go on to do?
    translation:
      title: 아빠와 딸 사이에서
      prompt: 조카가 미대에 가고 싶어 해요. 조카의 아빠가 "월세는 어떻게 낼 건데?"라고 묻자 조카는 재능이 없다는 뜻으로 받아들였어요. 아빠는 가난하게 자랐고 딸의 그림을 모두에게 자랑해요. 아빠 말의 속뜻을 전하고, 조카의 오해를 바로잡고, 다시 대화할 방법을 제안하세요.
      opening_line: 내 포트폴리오는 보지도 않았어. 내가 못한다고 생각하는 게 뻔해.
      model_answers:
        - 둘이 서로 딴 얘기를 하고 있는 것 같아. 넌 아빠가 널 믿는지 물은 건데, 아빠는 가난하게 자라서 걱정부터 앞선 거야. 만나는 사람마다 네 그림을 보여 주는 걸 보면 재능 문제가 아니야. 어떻게 먹고살지 대략 계획을 세워서 다시 가 봐. 나도 같이 갈게.
        - 그렇게 느낀 건 이해하지만 아빠는 너를 말도 못 하게 자랑스러워해. 아빠 말은 네가 자기처럼 고생하는 건 절대 싫다는 뜻이었어. 결국 둘 다 바라는 건 네가 잘 사는 거잖아. 그 학교 졸업생들이 어떤 일을 하는지 보여 드리는 게 어때?

  - id: en-c1-daily-housemates-and-dishes
    transfer_of: en-c1-daily-neighbors-and-the-tree
    title: It's not about the dishes
    icon: home
    register: casual
    partner: Your housemate Raj
    prompt: Your housemate Raj is furious about the notes that Elena leaves about dirty dishes. You know that she avoids face-to-face conflict and can't cook at six with the sink full, and that he washes everything late at night. Reframe the notes, name the real issue, and broker an agreement.
    opening_line: Another note! I always do my dishes. She's treating me like a child.
    objectives:
      - label: { en: Reframe the notes, ko: 쪽지의 의도 설명하기 }
        phrases: [conflict|confrontation|shy|awkward|confront|argument, face to face, nervous|avoid|timid]
        follow_up: Why can't she just talk to me?
      - label: { en: Name the real issue, ko: 진짜 문제 짚기 }
        phrases: [timing|schedule|six|cook, evening|routine|midnight|dinner]
        follow_up: But the dishes always get done. So what's the actual problem?
      - label: { en: Broker an agreement, ko: 합의 이끌기 }
        phrases:
          - agree|tub|basin|rinse|stack|deal|clear
          - no more notes
          - stop|drop ... notes
          - compromise|aside|rack|arrangement|text
        follow_up: What do you want me to do about it?
    model_answers:
      - I don't think she's trying to patronize you. She dreads confrontation, so a note feels gentler to her, even though it has the opposite effect. And the real issue is timing, since you do your dishes at midnight and she cooks at six. What if you made sure the sink was clear by six, and she agreed to drop the notes?
      - The notes would annoy me too, but they're her way of avoiding an argument. She's not saying you never clean up, only that she can't cook around a full sink. Neither of you is wrong. You're just on different schedules. Let's get a tub for your dirty dishes, and I'll ask her to talk to you directly next time.
    translation:
      title: 설거지가 문제가 아니야
      prompt: 하우스메이트 라지가 엘레나의 설거지 쪽지에 화가 났어요. 엘레나는 대놓고 부딪치는 걸 피하는 편이고, 싱크대가 차 있으면 6시에 요리를 못 해요. 라지는 밤늦게 한꺼번에 설거지해요. 쪽지의 의도를 설명하고, 진짜 문제를 짚고, 합의를 이끌어 내세요.
      opening_line: 또 쪽지야! 난 늘 설거지한다고. 날 애 취급하잖아.
      model_answers:
        - 널 깔보려는 건 아닐 거야. 부딪치는 걸 무서워해서 쪽지가 더 부드럽다고 느끼는 거지. 효과는 정반대지만. 그리고 진짜 문제는 시간이야. 넌 자정에 설거지하고 걔는 6시에 요리하잖아. 넌 6시까지 싱크대만 비워 두고, 걔는 쪽지를 그만 쓰기로 하면 어때?
        - 나라도 쪽지는 짜증 나겠지만 그건 걔가 말다툼을 피하는 방식이야. 네가 안 치운다는 게 아니라 싱크대가 차 있으면 요리를 못 한다는 것뿐이고. 누구도 잘못한 게 아니고 생활 시간이 다를 뿐이야. 네 그릇 담을 통을 하나 두자. 다음엔 너한테 직접 얘기하라고 내가 말해 둘게.

  - id: en-c1-daily-grandmothers-comments
    transfer_of: en-c1-daily-text-taken-badly
    title: What your mother meant
    icon: restaurant
    register: casual
    partner: Your partner
    prompt: Your Korean mother told your Canadian partner that he looked tired and too thin, then kept piling food on his plate. He feels criticized and wants to skip the next visit. Validate his reaction, explain what she meant, and suggest something that each of them could do.
    opening_line: She spent the whole meal listing what's wrong with me. She can't stand me.
    objectives:
      - label: { en: Validate his reaction, ko: 마음에 공감하기 }
        phrases:
          - understand|understandable|rude|criticism|uncomfortable|hurtful
          - see why|how
          - overwhelming|hurt|natural|harsh|blunt
        follow_up: Am I wrong to be upset?
      - label: { en: Explain what she meant, ko: 속뜻 설명하기 }
        phrases: [affection|care|caring|love|family|accept|fond|worry, concern|nurturing|warmth|feeding|approval]
        follow_up: Why would she say those things if she liked me?
      - label: { en: Suggest what each could do, ko: 각자 할 일 제안하기 }
        phrases: [talk|speak|word|ask|tell|explain ... her|mother, next time, compliment|smile|mention|chat]
        follow_up: Does it have to be like that every time?
    model_answers:
      - I can see why it felt like criticism, because in Canada it would be. But for her generation, saying you look thin is a way of showing affection, and she only fusses over people she considers family. I'll have a word with her about the comments, and you could try leaving a little food when you're full.
      - That must have been really uncomfortable, and I should have warned you. Something got lost in translation, because what she meant was "I worry about you." If she disliked you, she'd be perfectly polite. Next time, just tell her the food's delicious, and I'll explain to her how those remarks sound in English.
    translation:
      title: 어머니 말씀의 속뜻
      prompt: 한국인 어머니가 캐나다인 애인에게 피곤해 보이고 너무 말랐다며 접시에 음식을 계속 얹어 주셨어요. 애인은 지적받았다고 느껴 다음번에는 안 가고 싶어 해요. 그 마음에 공감하고, 어머니의 뜻을 설명하고, 각자 할 수 있는 일을 제안하세요.
      opening_line: 식사 내내 내 흠만 늘어놓으셨잖아. 날 정말 싫어하셔.
      model_answers:
        - 캐나다에서는 지적으로 들릴 말이니까 그렇게 느낀 것도 이해해. 그런데 엄마 세대에겐 말랐다는 말이 애정 표현이고, 엄마는 가족으로 여기는 사람만 그렇게 챙기셔. 그런 말씀은 좀 줄이시라고 내가 엄마한테 얘기할게. 당신은 배부르면 음식을 조금 남겨 봐.
        - 정말 불편했겠다. 미리 말해 줬어야 했는데. 뜻이 잘못 전해진 거야. 엄마 말은 "네가 걱정된다"였거든. 당신이 싫었다면 아주 깍듯하셨을 거야. 다음엔 그냥 음식이 맛있다고만 해. 그런 말이 영어로 어떻게 들리는지는 내가 엄마한테 설명할게.
