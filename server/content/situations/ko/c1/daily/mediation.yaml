skill: ko-c1-mediation
goal: daily
situations:
  - id: ko-c1-daily-floor-noise
    title: 층간 소음 중재
    icon: volume-high
    register: polite
    partner: 아랫집 주민
    prompt: 소음 때문에 항의했던 아랫집 주민이 윗집에서 문 앞에 두고 간 귀마개와 과일을 보고 조롱이라며 격분했어요. 윗집은 매트가 올 때까지만 쓰라고 미안한 마음에 둔 거래요. 양쪽을 아는 이웃으로서 고충을 인정하고, 본뜻을 설명하고, 합의안을 제안하세요.
    opening_line: 귀마개라니, 시끄러우면 귀나 막고 살라는 거잖아요!
    objectives:
      - label: { en: Recognise the distress, ko: 고충 인정하기 }
        phrases: [$empathy, 시끄럽다]
        follow_up: 제가 유난스러운 거예요?
      - label: { en: Explain the gesture, ko: 본뜻 설명하기 }
        phrases: [매트, 미안하다, 사과, 임시, 죄송, 배려, 조롱, 주문]
        follow_up: 대체 그걸 왜 두고 간 거래요?
      - label: { en: Propose an agreement, ko: 합의안 제안하기 }
        phrases: [$clock_time, 시간, 만나다, 문자, 자리, 약속, 정하다, 이야기, 대화, 조심, 규칙]
        follow_up: 앞으로는 어쩌자는 건데요?
    model_answers:
      - 몇 달을 못 주무셨는데 그걸 보셨으니 화가 나실 만해요. 그런데 참고 살라는 뜻이 아니라, 주문한 매트가 올 때까지만이라도 쓰시라고 미안한 마음에 둔 거래요. 쪽지 한 장이 없어서 생긴 오해 같아요. 저랑 같이 올라가서 밤 아홉 시 이후에는 뛰지 않겠다는 약속을 받아 볼까요?
      - 그 입장이면 저라도 불쾌했을 거예요. 다만 윗집은 놀리려던 게 아니라 얼굴 뵐 면목이 없어서 그렇게 사과한 거였어요. 두 집 다 조용히 지내고 싶은 마음은 같잖아요. 주말에 저희 집에서 차 한잔하면서 조심할 시간대를 정해 보시면 어떨까요?
    translation:
      title: Noise between floors
      prompt: After complaining of noise, the downstairs neighbour found earplugs and fruit at the door and is furious, taking it as mockery. Upstairs meant it as an apology until their mats arrive. Knowing both, recognise the distress, explain and propose an agreement.
      opening_line: Earplugs! They're telling me to block my ears and live with it!
      model_answers:
        - After months without sleep, no wonder that made you angry. But they didn't mean put up with it; they felt awful and left them to tide you over until their mats arrive. One note would have prevented this. Shall we go up together and get them to promise no running after nine?
        - In your place I'd be offended too. But they weren't mocking; they were too ashamed to face you and apologised that way. Both homes want peace. How about tea at mine this weekend to settle which hours to keep quiet?

  - id: ko-c1-daily-ancestral-rites
    title: 제사를 줄이자는 말
    icon: flame
    register: polite
    partner: 집안의 큰아버지
    prompt: 사촌이 제사 음식을 사서 간소하게 지내자고 하자 큰아버지가 조상을 버리자는 말로 받아들이셨어요. 사촌은 무릎이 아픈 큰어머니를 걱정한 거예요. 큰아버지의 마음을 헤아리고, 사촌의 본뜻을 전하고, 절충안을 말씀드리세요.
    opening_line: 사다가 차리자니, 그게 제사를 없애자는 소리지 뭐냐. 내가 자식을 잘못 키웠다.
    objectives:
      - label: { en: Recognise his feelings, ko: 마음 헤아리기 }
        phrases: [$empathy, 정성, 전통]
        follow_up: 내가 고집을 부리는 거냐?
      - label: { en: Convey the cousin's intent, ko: 사촌의 본뜻 전하기 }
        phrases: [큰어머니, 무릎, 건강, 어머니, 고생, 아프다, 걱정, 힘드시]
        follow_up: 그 녀석은 대체 왜 그런 소리를 한다더냐?
      - label: { en: Propose a compromise, ko: 절충안 말씀드리기 }
        phrases: [몇 가지, 나누다, 직접, 가짓수, 한 가지씩, 나머지, 각자, 일부, 반만, 같이, 돕다, 줄이다]
        follow_up: 그래서 어떻게 하자는 거냐?
    model_answers:
      - 평생 정성으로 모셔 오셨으니 서운하신 게 당연해요. 그런데 형은 제사를 없애자는 뜻이 아니라 큰어머니 무릎이 걱정돼서 한 말이에요. 두 분 다 가족을 위하는 마음이잖아요. 탕과 나물은 직접 하고 손이 많이 가는 전만 사면 어떨까요?
      - 큰아버지 입장에서는 많이 섭섭하셨을 거예요. 하지만 형이 전통을 가볍게 여긴다기보다는, 큰어머니가 고생하지 않으셔야 제사도 오래 이어 갈 수 있다는 얘기였어요. 그만둘 생각이면 그런 고민도 안 했겠죠. 올해는 저희가 각자 한 가지씩 만들어 오는 걸로 하면 어떨까요?
    translation:
      title: Scaling down the rites
      prompt: A cousin suggested buying the food for simpler ancestral rites, and your uncle heard it as abandoning the ancestors. The cousin was worried about your aunt's knees. Recognise your uncle's feelings, convey the intent and propose a compromise.
      opening_line: Shop-bought offerings? That's as good as abolishing the rites. I raised him badly.
      model_answers:
        - You've held the rites faithfully all your life, so of course you're hurt. But he didn't mean abolish them; he's worried about Aunt's knees. You're both thinking of the family. What if we make the soup and greens and buy only the pancakes, which take the most work?
        - It must have been very hurtful for you. But he isn't making light of tradition; he meant it can only last if his mother doesn't suffer. If he wanted to stop, he wouldn't be agonising. What if each of us brings one dish this year?

  - id: ko-c1-daily-group-chat-silence
    title: 읽고 답하지 않은 친구
    icon: chatbubble-ellipses
    register: casual
    partner: 서운해하는 친구
    prompt: 유나는 단체 대화방에 올린 합격 소식에 서준이만 답이 없자 서준이가 질투한다고 생각해요. 서준이는 그날 할머니가 입원하셔서 경황이 없었고, 사정을 전해 달라고 했어요. 반말로 유나에게 공감하고, 사정을 설명하고, 화해할 길을 제안하세요.
    opening_line: 읽어 놓고 사흘째 한마디도 없어. 내가 잘된 게 그렇게 배 아픈가?
    objectives:
      - label: { en: Recognise her hurt, ko: 마음 알아주기 }
        phrases: [$empathy]
        follow_up: 내가 서운한 게 이상해?
      - label: { en: Explain his situation, ko: 사정 설명하기 }
        phrases: [할머니, 입원, 병원, 경황, 편찮다, 아프시, 정신 없다]
        follow_up: 너 혹시 서준이한테 뭐 들은 거 있어?
      - label: { en: Propose a way to make up, ko: 화해할 길 제안하기 }
        phrases: [연락, 안부, 전화, 셋이, 먼저, 만나다, 문자, 위로, 기다리다, 메시지, 물어보다]
        follow_up: 그럼 내가 어떻게 해야 돼?
    model_answers:
      - 제일 축하받고 싶던 친구가 조용하니 서운할 만해. 근데 질투가 아니라 그날 할머니가 입원하셔서 정신이 없었대. 좋은 날에 무거운 얘기를 꺼내기 싫어서 미루다 때를 놓친 거래. 서로 아끼다 생긴 오해니까 네가 먼저 안부를 물어봐 주면 어때?
      - 사정을 모르는 네 입장에서는 속상한 게 당연해. 그런데 서준이는 사흘째 병원에서 할머니 곁을 지키고 있어. 무시했다기보다는 대충 축하하기 싫었던 거야. 나한테는 네가 자랑스럽다고 하더라. 좀 안정되면 셋이 만나서 제대로 축하하자. 날은 내가 잡을게.
    translation:
      title: Read but not answered
      prompt: Yuna posted her exam success in the group chat and thinks Seojun's silence is envy. His grandmother was hospitalised that day, and he asked you to explain. Sympathise with Yuna, explain and propose a way to make up. Use casual speech (반말).
      opening_line: He read it and hasn't said a word in three days. Is he that jealous of my success?
      model_answers:
        - Silence from the friend you most wanted to hear from would hurt. But it's not envy; his grandmother was admitted that day. He didn't want to darken your happy day and missed the moment. It only happened because you care about each other, so why not check on him first?
        - You didn't know, so of course you're upset. But he's been at his grandmother's bedside for three days. He wasn't ignoring you; he didn't want to congratulate you half-heartedly. He told me he's proud. When things settle, the three of us will celebrate properly. I'll set the date.

  - id: ko-c1-daily-stray-cats
    transfer_of: ko-c1-daily-floor-noise
    title: 길고양이 밥그릇
    icon: paw
    register: formal
    partner: 민원을 낸 주민
    prompt: 한 주민이 길고양이 밥그릇을 치우자 돌보던 주민과 다툼이 났습니다. 그릇을 치운 주민은 돌보는 쪽이 고양이를 불러 모은다고 여기지만, 실은 중성화로 수를 줄이려는 것입니다. 주민 회의에서 불편을 인정하고, 상대의 취지를 설명하고, 합의안을 격식 있게 내세요.
    opening_line: 밤마다 울고 차도 긁는데, 저분은 사람보다 고양이가 중요하답니까?
    objectives:
      - label: { en: Recognise the nuisance, ko: 불편 인정하기 }
        phrases: [$empathy, 소음, 피해]
        follow_up: 피해를 보는 쪽은 저 아닙니까?
      - label: { en: Explain the other side's aim, ko: 상대의 취지 설명하기 }
        phrases: [중성화, 수 줄이다, 개체, 늘다, 번식, 줄이다, 관리, 수술]
        follow_up: 밥을 주면 더 모이지 않습니까?
      - label: { en: Propose an agreement, ko: 합의안 내기 }
        phrases: [옮기다, 장소, 급식소, 떨어지다, 청소, 시범, 치우다, 위치, 정하다, 멀리, 시간, 규칙]
        follow_up: 그래서 어떻게 하자는 겁니까?
    model_answers:
      - 잠도 설치고 차까지 상했으니 화가 나시는 것이 당연합니다. 다만 저분은 고양이를 늘리려는 것이 아니라 한곳에 모아 중성화하려고 밥을 주신 것입니다. 결국 두 분 다 고양이 수가 줄기를 바라시는 셈입니다. 급식소를 주차장에서 먼 곳으로 옮기고 석 달간 지켜보면 어떻겠습니까?
      - 겪으신 불편은 충분히 이해합니다. 그런데 저분은 고양이를 불러 모으려는 것이 아니라 중성화해서 수를 줄이려고 밥을 주시는 것입니다. 중성화를 마치면 밤에 우는 소리도 줄어든다고 합니다. 서로 한발씩 양보해서, 저분은 밥그릇을 주차장 밖으로 옮기시고 선생님께서는 그릇을 치우지 않으시면 어떻겠습니까?
    translation:
      title: The stray cats' bowls
      prompt: A resident removed the stray cats' bowls and clashed with the woman who feeds them. He thinks she is attracting cats, but she is having them neutered to cut their numbers. At a meeting, formally recognise the nuisance, explain the aim and propose an agreement.
      opening_line: They howl all night and scratch cars. Do cats matter more to her than people?
      model_answers:
        - With lost sleep and a damaged car, of course you're angry. But she isn't trying to attract more; she feeds them to gather and neuter them. You both want fewer cats. Shall we move the feeding spot away from the car park and watch for three months?
        - "I fully understand the nuisance. But she isn't feeding them to attract more; she wants to have them neutered and cut their numbers. Neutering is said to reduce night howling too. Could you each give a little, with her moving the bowls out of the car park and you leaving them alone?"

  - id: ko-c1-daily-caring-for-mother
    transfer_of: ko-c1-daily-ancestral-rites
    title: 간병을 둘러싼 남매 갈등
    icon: medkit
    register: casual
    partner: 어머니를 돌보는 친구
    prompt: 친구가 혼자 어머니를 간병하는데, 돈만 보내던 남동생이 요양원 이야기를 꺼내자 크게 화가 났어요. 동생은 나에게 누나가 쓰러질까 봐 겁난다고 했어요. 반말로 친구의 고생을 인정하고, 동생의 속뜻을 전하고, 둘이 할 수 있는 일을 제안하세요.
    opening_line: 돈 몇 푼 보내고는 요양원이래. 엄마를 치워 버리자는 거잖아.
    objectives:
      - label: { en: Recognise her burden, ko: 고생 인정하기 }
        phrases: [$empathy, 혼자]
        follow_up: 내가 얼마나 힘든지 걔가 알아?
      - label: { en: Convey her brother's meaning, ko: 동생의 속뜻 전하기 }
        phrases: [쓰러지다, 걱정, 겁나다, 네 건강, 무섭다, 누나, 지치다, 건강]
        follow_up: 걔는 대체 무슨 생각으로 그런 말을 한 거야?
      - label: { en: Propose a shared step, ko: 함께 할 일 제안하기 }
        phrases: [주말, 교대, 나누다, 주간, 간병인, 번갈아, 보호사, 맡다, 이야기, 대화, 의논, 상의, 같이]
        follow_up: 그래서 나보고 어쩌라고?
    model_answers:
      - 몇 년을 혼자 버텼는데 그 말을 들었으니 화나는 게 당연해. 근데 어머니를 떠넘기자는 뜻이 아니었어. 나한테는 누나가 먼저 쓰러질까 봐 겁난다고 하더라. 둘 다 가족을 지키려는 거잖아. 요양원 얘기는 접어 두고 주말만이라도 동생이랑 교대해 보면 어때?
      - 네 입장에서는 돈으로 때우는 것처럼 보여서 서운했겠다. 그런데 걔는 무심하다기보다 멀리서 해 줄 게 그것뿐이라 미안한 거야. 네 걱정을 하다가 말이 성급하게 나온 거고. 뭐가 필요한지 동생한테 구체적으로 말해 봐. 낮에 요양 보호사를 부르는 것부터 둘이 의논할 수 있잖아.
    translation:
      title: Siblings and their mother's care
      prompt: A friend caring for her mother alone is furious that her brother only sends money and mentioned a care home. He told you he fears she will collapse. Recognise her burden, convey his meaning and propose a shared step. Use casual speech (반말).
      opening_line: He sends a bit of money and then brings up a care home. He wants Mum out of the way.
      model_answers:
        - After years of coping alone, of course that made you angry. But he didn't mean offloading her. He told me he's scared you'll collapse first. You're both trying to protect the family. Why not shelve the care home and have him take weekends?
        - To you it must look like buying his way out. But he's not indifferent; he feels guilty that it's all he can do from afar, and spoke too soon from worry for you. Tell him exactly what you need. You could start by discussing a daytime carer.

  - id: ko-c1-daily-club-old-and-new
    transfer_of: ko-c1-daily-group-chat-silence
    title: 동호회의 신구 갈등
    icon: tennisball
    register: polite
    partner: 동호회 창립 회원
    prompt: 테니스 동호회의 신입 회원들이 회비 내역을 공개하자고 하자 십 년간 총무를 맡은 창립 회원이 의심받았다며 탈퇴하겠대요. 신입들은 일을 나누려던 거예요. 그분의 마음을 헤아리고, 제안의 취지를 설명하고, 체면이 서는 방안을 내세요.
    opening_line: 내 돈 보태 가며 십 년을 했는데 이제 와서 장부를 보자고요? 내가 도둑이에요?
    objectives:
      - label: { en: Recognise the hurt, ko: 마음 헤아리기 }
        phrases: [$empathy, 십 년, $appreciation]
        follow_up: 내가 기분 안 나쁘겠어요?
      - label: { en: Explain the proposal's aim, ko: 제안의 취지 설명하기 }
        phrases: [나누다, 덜다, 돕다, 부담, 혼자, 짐, 도와, 분담, 투명, 함께]
        follow_up: 의심이 아니면 왜 보자는 거예요?
      - label: { en: Propose a face-saving step, ko: 체면을 살릴 방안 제안하기 }
        phrases: [통장, 직접, 총회, 고문, 부총무, 맡기다, 앞으로, 인수, 공개, 회계, 역할, 감사패, 같이]
        follow_up: 그래서 나더러 어쩌라고요?
    model_answers:
      - 사비까지 보태 오셨는데 그런 말을 들으셨으니 섭섭하실 만해요. 그런데 의심해서가 아니라 혼자 짊어지신 짐을 나누고 싶다는 뜻이었대요. 돈이 얼마나 드는지 알아야 같이 부담할 수 있으니까요. 앞으로 기록은 신입에게 맡기시고 총무님은 결재만 해 주시면 어떨까요?
      - 그 마음 충분히 이해해요. 다만 젊은 회원들 입장에서는 내역 공유가 어느 모임에서나 하는 일이라 실례인 줄 몰랐고, 오히려 돕고 싶었대요. 모임을 아끼는 마음은 서로 같잖아요. 다음 총회에서 총무님이 직접 내역을 공개하시면 그동안의 수고도 다들 알게 될 거예요.
    translation:
      title: Old guard and newcomers
      prompt: New members of your tennis club proposed open accounts, and a founding member, treasurer for ten years, feels accused and wants to leave. They meant to share the work. Recognise the hurt, explain the aim and propose a face-saving step.
      opening_line: Ten years, topping it up from my own pocket, and now they want the books? Am I a thief?
      model_answers:
        - Having put in your own money, no wonder you're hurt. But it wasn't suspicion; they want to share the load you carry alone, and need to know the costs to help cover them. What if a newcomer keeps the records and you just approve them?
        - I quite understand. But for younger members shared accounts are routine; they didn't know it would offend and wanted to help. You all care about the club. If you present the accounts yourself at the next meeting, everyone will see what you've done.
