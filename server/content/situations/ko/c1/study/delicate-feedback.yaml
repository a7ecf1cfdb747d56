skill: ko-c1-delicate-feedback
goal: study
situations:
  - id: ko-c1-study-thesis-draft
    title: 후배의 논문 초고
    icon: document-text
    register: polite
    partner: 대학원 후배
    prompt: 후배가 반년 동안 쓴 논문 초고를 읽었어요. 자료는 풍부하지만 중심 주장이 없어 구성을 크게 고쳐야 해요. 잘한 점을 구체적으로 인정하고, 의욕이 꺾이지 않게 핵심 문제를 전하고, 고칠 방법을 제안하세요.
    opening_line: 이제 오타만 고쳐서 내면 되겠죠? 더는 한 줄도 못 쓰겠어요.
    objectives:
      - label: { en: Credit what is good, ko: 잘한 점 인정하기 }
        phrases: [자료, 조사, 성실, 꼼꼼, 풍부, 인터뷰, 열심히, 노력, 고생, 수고, 내용]
        follow_up: 읽어 보니 어떠셨어요?
      - label: { en: Name the core problem, ko: 핵심 문제 전하기 }
        phrases: [주장, 논지, 구성, 초점, 연구 질문, 나열, 핵심, 중심, 흐름, 구조, 메시지]
        follow_up: 그럼 이대로 내도 될까요?
      - label: { en: Suggest how to fix it, ko: 고칠 방법 제안하기 }
        phrases: [한 문장, 목차, 순서, 같이, 덜어, 재배치, 중심으로, 정리, 수정, 개요, 함께, 고치다]
        follow_up: 처음부터 다시 써야 해요?
    model_answers:
      - 이만큼 자료를 모은 초고는 정말 드물어요. 지친 걸 아니까 말하기가 조심스러운데, 내용이 워낙 많다 보니 정작 본인의 주장이 조금 묻힌 감이 있어요. 새로 쓰라는 건 아니에요. 하고 싶은 말을 한 문장으로 정한 다음 목차만 저랑 같이 다시 짜 보면 어떨까요?
      - 인터뷰를 분석한 4장은 그대로 학회에 내도 될 만큼 좋았어요. 다만 전체로 보면 각 장이 따로 노는 느낌이라 심사 때 논지가 뭐냐는 질문을 받지 않을까 싶어요. 이대로 내기에는 아까워요. 며칠 푹 쉬고 나서 4장을 중심으로 나머지를 덜어 내 봐요.
    translation:
      title: A younger student's thesis draft
      prompt: You have read a younger student's thesis draft, six months' work. It is rich in material but has no central argument and needs restructuring. Credit what is good, name the core problem without discouraging them and suggest a fix.
      opening_line: I just fix the typos and submit, right? I can't write another line.
      model_answers:
        - Few drafts gather this much material. I know you're exhausted, so I hesitate, but with so much of it your own argument feels a little buried. I don't mean rewrite it. What if you put your point in one sentence and we redo just the outline together?
        - Chapter four, on the interviews, is good enough for a conference. But overall the chapters don't hang together, and I suspect examiners will ask what your argument is. It would be a shame to submit it like this. Rest a few days, then trim the rest around chapter four.

  - id: ko-c1-study-professor-error
    title: 교수님 책의 오류
    icon: alert-circle
    register: formal
    partner: 원로 교수
    prompt: 원로 교수님의 저서로 공부하다가 핵심 표의 계산이 잘못돼 결론까지 달라진다는 것을 발견했습니다. 곧 개정판이 나옵니다. 책에 대한 존경을 표하고, 체면을 지켜 드리며 오류를 알리고, 도울 일을 격식 있게 제안하세요.
    opening_line: 개정판이 다음 주에 인쇄에 들어갑니다. 꼼꼼히 읽었다니, 소감이 어떻습니까?
    objectives:
      - label: { en: Show your respect, ko: 존경 표하기 }
        phrases: [배우다, 존경, 감명, 길잡이, 도움, 덕분, 영향, 훌륭, 유익, 좋은 책, 인상, $appreciation]
        follow_up: 책이 공부에 도움이 좀 됐습니까?
      - label: { en: Point out the error, ko: 오류 알리기 }
        phrases: [표, 계산, 수치, 합계, 오류, 숫자, 잘못, 다르다, 오차]
        follow_up: 마음에 걸리는 데가 있습니까?
      - label: { en: Offer to help, ko: 도울 일 제안하기 }
        phrases: [정리, 검토, 대조, 확인, 가져오다, 보내다, 살펴, 돕다, 도와, 수정, 교정, 재계산]
        follow_up: 그럼 어떻게 하면 좋겠습니까?
    model_answers:
      - 이 분야를 공부하는 내내 길잡이가 되어 준 책입니다. 제가 잘못 이해했을 수도 있어 조심스럽습니다만, 3장에 나오는 표를 다시 계산해 보니 수치가 다르게 나오고 결론에도 영향이 있을 듯합니다. 계산 과정을 한번 살펴봐 주시겠습니까? 수정이 필요하다면 인쇄 전까지 제가 돕겠습니다.
      - 읽을 때마다 새로 배우는 책이라 이런 말씀을 꺼내기가 송구합니다. 다만 핵심 표의 합계가 원자료와 맞지 않는 듯하고, 그러면 해석도 조금 달라지지 않을까 싶습니다. 오래 읽힐 책이기에 말씀드립니다. 허락하시면 주말 동안 나머지 표도 모두 대조해 보겠습니다.
    translation:
      title: An error in the professor's book
      prompt: Studying a senior professor's book, you find that a key table is miscalculated and changes the conclusion. A new edition is imminent. Formally show respect, point out the error without embarrassing the professor and offer help.
      opening_line: The new edition goes to press next week. You've read it closely, so what did you think?
      model_answers:
        - It has guided me throughout my studies. I may have misunderstood, so I hesitate, but reworking the table in chapter three I get different figures, which seem to affect the conclusion. Would you look over my working? If it needs correcting, I'll help before it goes to print.
        - I learn from it at every reading, so I'm sorry to raise this. But the key table's totals don't seem to match the source data, which might shift the interpretation. I mention it because the book will be read for years. With your permission, I'll check the other tables this weekend.

  - id: ko-c1-study-repeat-level
    title: 유급 소식 전하기
    icon: school
    register: polite
    partner: 성실한 수강생
    prompt: 내가 가르치는 성인 영어반에서 한 번도 결석하지 않은 수강생이 말하기 점수가 모자라 진급하지 못했어요. 노력을 인정하고, 결과와 이유를 배려 있게 전하고, 다음 학기의 계획을 제안하세요.
    opening_line: 선생님, 저도 반 친구들이랑 같이 올라가는 거죠? 교재도 벌써 샀어요.
    objectives:
      - label: { en: Credit the effort, ko: 노력 인정하기 }
        phrases: [결석, 성실, 노력, 열심히, 빠지다, 숙제, 출석, 수고, 고생, 꾸준]
        follow_up: 저 이번 학기에 정말 열심히 한 거 아시죠?
      - label: { en: Give the result and reason, ko: 결과와 이유 전하기 }
        phrases: [말하기, 점수, 기준, 한 번 더, 진급, 부족, 레벨, 단계, 올라가다, 유급]
        follow_up: 그럼 저도 올라가는 거 맞죠?
      - label: { en: Propose a plan, ko: 계획 제안하기 }
        phrases: [다음 학기, 연습, 보충, 재시험, 따로, 일대일, 매주, 회화, 돕다, 도와, 함께, 계획]
        follow_up: 그럼 똑같은 걸 또 배워요?
    model_answers:
      - 하루도 빠지지 않고 애쓰신 걸 아니까 저도 마음이 무거워요. 안타깝게도 말하기 점수가 기준에 조금 못 미쳐서 이 단계를 한 번 더 하시게 됐어요. 읽기와 쓰기는 이미 충분히 잘하세요. 다음 학기에는 매주 십 분씩 저와 따로 대화 연습을 해 봐요.
      - 기대하셨을 텐데 아쉬운 소식을 전하게 돼서 죄송해요. 반에서 누구보다 성실하셨어요. 다만 아직은 아시는 만큼 말이 나오지 않아서 이번에는 진급이 어렵게 됐어요. 그래도 그 교재는 곧 쓰시게 될 거예요. 다음 학기에 한 달 동안 보충 수업을 듣고 재시험을 보시면 어떨까요?
    translation:
      title: Having to repeat the level
      prompt: A student with perfect attendance in your adult English class has failed to move up because of their speaking score. Credit the effort, give the result and reason with care and propose a plan.
      opening_line: I'm moving up with my classmates, right? I've already bought the book.
      model_answers:
        - Knowing you never missed a day, this is hard for me too. Sadly your speaking fell just short, so you'll be repeating the level. Your reading and writing are already there. Next term let's do ten minutes' conversation together each week.
        - I'm sorry to bring disappointing news. No one in class was more diligent. But your speech hasn't caught up with what you know, so you can't move up this time. You'll still use that book soon. How about a month of extra classes next term and then a resit?

  - id: ko-c1-study-friend-novel
    transfer_of: ko-c1-study-thesis-draft
    title: 친구의 첫 소설
    icon: book
    register: casual
    partner: 글쓰기 모임 친구
    prompt: 친한 친구가 공모전에 낼 첫 소설을 보여 줬어요. 문장은 아름답지만 사건이 백 쪽이 지나서야 시작되고, 돌아가신 어머니가 모델이라 애착이 커요. 반말로 좋은 점을 말하고, 문제를 조심스럽게 전하고, 고칠 방향을 제안하세요.
    opening_line: 엄마 생각에 울면서 썼어. 한 줄도 못 빼겠더라. 어땠어?
    objectives:
      - label: { en: Say what moved you, ko: 좋은 점 말하기 }
        phrases: [문장, 묘사, 아름답다, 뭉클, 감동, 장면, 진심, 표현, 문체, 마음, 따뜻, 좋았]
        follow_up: 어디가 제일 좋았어?
      - label: { en: Raise the slow start, ko: 느린 도입 짚기 }
        phrases: [사건, 앞부분, 초반, 도입, 백 쪽, 전개, 느리다, 시작, 처음, 늦다, 길다, 이야기]
        follow_up: 지루한 데는 없었어?
      - label: { en: Suggest a direction, ko: 고칠 방향 제안하기 }
        phrases: [옮기다, 순서, 회상, 시작, 줄이다, 나누다, 배치, 앞으로, 앞당기다, 구성, 편집, 압축]
        follow_up: 그럼 엄마 얘기를 빼라고?
    model_answers:
      - 부엌 장면에서는 나도 울컥했어. 문장마다 어머니에 대한 마음이 느껴지더라. 그래서 더 조심스러운데, 사건이 조금 늦게 나오는 감이 있어서 심사위원이 그 좋은 데까지 못 갈까 봐 걱정돼. 빼지는 말고 앞의 추억들을 중간중간 회상으로 옮겨 보면 어떨까?
      - 이렇게 소중한 글을 먼저 보여 줘서 고마워. 묘사는 정말 아름다워. 다만 어머니를 모르는 독자한테는 초반 백 쪽이 다소 길게 느껴질 듯해. 더 많은 사람이 그분을 만났으면 해서 하는 말이야. 이 원고는 그대로 간직하고, 공모전용은 첫 사건이 터지는 장면부터 시작해 봐.
    translation:
      title: A friend's first novel
      prompt: A close friend shows you a first novel for a contest. The prose is lovely but nothing happens for a hundred pages, and it is based on their late mother. Say what is good, gently raise the problem and suggest a direction. Use casual speech (반말).
      opening_line: I cried as I wrote it, thinking of Mum. I couldn't cut a line. What did you think?
      model_answers:
        - The kitchen scene choked me up; your love is in every sentence. So I hate to say it, but the plot comes a little late, and I worry the judges won't reach the best part. Don't cut, but what about moving the early memories into flashbacks?
        - Thank you for showing me something so precious. The description is beautiful. But to readers who never knew her, the first hundred pages may feel long. I say it because I want more people to meet her. Keep this version, and start the contest one with the scene where the plot takes off.

  - id: ko-c1-study-missing-citations
    transfer_of: ko-c1-study-professor-error
    title: 출처가 빠진 원고
    icon: copy
    register: polite
    partner: 보고서를 같이 쓰는 동료
    prompt: 공동 보고서에서 동료가 쓴 부분이 출처 표시 없이 다른 논문과 거의 같다는 것을 발견했어요. 제출은 모레예요. 동료의 수고를 인정하고, 표절로 몰아붙이지 않으면서 문제와 위험을 알리고, 해결 방법을 제안하세요.
    opening_line: 제 부분 읽어 보셨어요? 아르바이트 끝나고 새벽까지 겨우 썼어요.
    objectives:
      - label: { en: Credit the effort, ko: 수고 인정하기 }
        phrases: [고생, 수고, 애쓰다, 바쁘다, 새벽, $appreciation, 열심히, 노력]
        follow_up: 내용은 괜찮았어요?
      - label: { en: Raise the problem and risk, ko: 문제와 위험 알리기 }
        phrases: [출처, 인용, 표절, 원문, 겹치다, 비슷하다, 똑같다, 논문, 참고 문헌, 그대로]
        follow_up: 무슨 문제라도 있어요?
      - label: { en: Propose a fix, ko: 해결 방법 제안하기 }
        phrases: [각주, 고치다, 바꾸다, 같이, 나누다, 다듬다, 풀어, 수정, 추가, 표시, 다시 쓰다, 달다]
        follow_up: 모레 제출인데 어떡하죠?
    model_answers:
      - 바쁜 중에 정말 고생하셨어요. 고른 자료도 주제에 딱 맞고요. 다만 메모를 옮기다 섞인 건지 몇 문단이 원문과 거의 같은데 출처가 빠져 있더라고요. 의도와 상관없이 표절로 판정될 수 있어서 조심스럽게 말씀드려요. 내일 같이 각주를 달고 문장도 다듬어요.
      - 새벽까지 애쓰신 걸 아니까 말을 꺼낼까 망설였어요. 탓하려는 건 아닌데, 검사 프로그램을 돌려 보니 그 부분이 기존 논문과 많이 겹치게 나와요. 이대로면 우리 둘 다 곤란해질 듯해요. 아직 이틀 있으니까 반씩 나눠서 우리 표현으로 풀어 쓰면 어떨까요?
    translation:
      title: The missing citations
      prompt: Your partner's section of a joint report is almost identical to a published paper, with no citations. It is due in two days. Credit the effort, raise the problem and risk without accusing, and propose a fix.
      opening_line: Have you read my part? I just managed it, working till dawn after my shift.
      model_answers:
        - "You worked so hard, and your sources fit perfectly. But perhaps your notes got mixed in: a few paragraphs are nearly verbatim with no source. It could count as plagiarism whatever the intent, so I'm mentioning it. Let's add footnotes and reword together tomorrow."
        - Knowing you were up till dawn, I hesitated. I'm not blaming you, but the checker shows that section overlapping heavily with a paper. As it is, we could both be in trouble. We have two days, so why not split it and put it in our own words?

  - id: ko-c1-study-contest-team-cut
    transfer_of: ko-c1-study-repeat-level
    title: 대표 선발에서 빠진 선배
    icon: podium
    register: polite
    partner: 토론 동아리 선배
    prompt: 토론 동아리 회장으로서 졸업을 앞둔 선배에게 전국 대회 대표에서 빠졌다고 알려야 해요. 자료 조사는 최고지만 즉석 반론에서 점수가 낮았어요. 기여를 인정하고, 결과와 이유를 예의 있게 전하고, 함께할 역할을 부탁하세요.
    opening_line: 명단 나왔다며? 나한테는 이번이 마지막 대회잖아.
    objectives:
      - label: { en: Honour their contribution, ko: 기여 인정하기 }
        phrases: [자료, 조사, $appreciation, 기여, 헌신, 노력, 최고, 열심히, 고생]
        follow_up: 내가 그동안 동아리에 얼마나 공들였는지 알지?
      - label: { en: Give the result and reason, ko: 결과와 이유 전하기 }
        phrases: [반론, 즉석, 점수, 명단, 선발, 대표, 빠지다, 순발력, 뽑히다]
        follow_up: 그래서 어떻게 됐어? 솔직하게 말해 줘.
      - label: { en: Ask them to take a role, ko: 역할 부탁하기 }
        phrases: [코치, 전략, 지도, 맡다, 도와, 함께, 자문, 조언, 도움, 멘토, 부탁, 준비]
        follow_up: 그럼 난 이제 할 일이 없는 거야?
    model_answers:
      - 마지막 대회인 걸 아니까 공지 전에 직접 말씀드리고 싶었어요. 안타깝게도 이번 명단에는 선배님이 들지 못하셨어요. 자료 조사는 단연 최고였는데 즉석 반론에서 근소하게 갈렸어요. 염치없지만 전략 코치로 함께해 주실 수 있을까요? 답은 천천히 주셔도 돼요.
      - 저희가 여기까지 온 게 선배님 덕분이라 이 말씀을 드리기가 정말 죄송해요. 선발전 점수대로 정하다 보니 반론 항목에서 차이가 나서 후배들이 나가게 됐어요. 서운하신 게 당연해요. 그래도 논거를 짜는 일만큼은 대신할 사람이 없어서 그 부분을 맡아 주셨으면 해요.
    translation:
      title: Left off the debate team
      prompt: As debate club president you must tell an older member who is about to graduate that they were not picked for the national tournament. Their research is the best, but they scored low on impromptu rebuttal. Honour their contribution, give the result and reason courteously and ask them to take a role.
      opening_line: I hear the list is out. This is my last tournament, you know.
      model_answers:
        - Knowing that, I wanted to tell you before it's posted. Sadly you're not on the list. Your research was by far the best, but impromptu rebuttal narrowly decided it. It's a lot to ask, but would you join us as strategy coach? Take your time answering.
        - We owe it to you that we've come this far, so I'm truly sorry. We went by the trial scores, and the rebuttal marks put the juniors through. Of course you're hurt. But no one can replace you in building arguments, and I hope you'll take that on.
