skill: en-b1-ask-indirectly
goal: study
situations:
  - id: en-b1-study-essay-instructions
    title: Which Friday?
    icon: document
    register: polite
    partner: Professor
    prompt: Your professor says that the essay is due "next Friday". You think she means the 21st, not this week. Check that. Then ask politely how long the essay should be and whether you can choose your own topic.
    opening_line: So, your essays are due next Friday. Yes, did you have a question?
    objectives:
      - label: { en: Check the date, ko: 날짜 확인하기 }
        phrases: [friday|21st|twenty]
        follow_up: Is the deadline clear?
      - label: { en: Ask about the length, ko: 분량 묻기 }
        phrases: [long|length|words|pages]
        follow_up: Do you know how much to write?
      - label: { en: Ask about the topic, ko: 주제 묻기 }
        phrases: [topic|subject|theme]
        follow_up: Any questions about the topic?
    model_answers:
      - Yes, do you mean Friday the twenty-first? Could you also tell me how long the essay should be? And I was wondering if we can choose our own topic.
      - Just to check, that's not this Friday, right? I'd also like to know how many words you expect and whether the topic is up to us.
    translation:
      title: 어느 금요일이요?
      prompt: 교수님이 에세이 마감이 "next Friday"라고 해요. 이번 주가 아니라 21일인 것 같아요. 맞는지 확인하고, 분량은 얼마나 되는지, 주제는 직접 골라도 되는지 정중하게 물어보세요.
      opening_line: 그럼 에세이는 다음 금요일까지 내세요. 네, 질문 있나요?
      model_answers:
        - 네, 21일 금요일 말씀이세요? 에세이 분량이 얼마나 돼야 하는지도 알려 주시겠어요? 그리고 주제를 직접 골라도 되는지 궁금합니다.
        - 확인차 여쭤보는데 이번 금요일은 아니죠? 몇 단어 정도를 원하시는지, 주제는 저희가 정하는 건지도 알고 싶습니다.

  - id: en-b1-study-waitlisted
    title: You're on the waitlist
    icon: list
    register: polite
    partner: Registration clerk
    prompt: The registration office says that you are "waitlisted" for statistics. You think this means that you get a spot only if someone drops the course. Check that. Then ask politely how many people are ahead of you and whether you may attend in the meantime.
    opening_line: I've checked, and you're waitlisted for statistics.
    objectives:
      - label: { en: Check what it means, ko: 뜻 확인하기 }
        phrases: [drop|cancel|leave|withdraw|full]
        follow_up: Do you know how the waitlist works?
      - label: { en: Ask how many are ahead, ko: 대기 순번 묻기 }
        phrases: [how many, ahead|position, what number]
        follow_up: Would you like to know where you are on the list?
      - label: { en: Ask about attending, ko: 수업을 들어도 되는지 묻기 }
        phrases: [attend|meantime|meanwhile, go|come|sit ... class|lecture]
        follow_up: The first class is on Monday. Is there anything else you'd like to know?
    model_answers:
      - Does that mean I only get a spot if someone drops the course? Could you tell me how many people are ahead of me, and whether I can attend while I wait?
      - So I only get in if someone withdraws, is that right? Do you know what number I am on the list? I was also wondering if I could go to the first lecture.
    translation:
      title: 대기자 명단
      prompt: 학사과에서 통계학 수업에 "waitlisted" 상태라고 해요. 누가 수강을 취소해야 자리가 난다는 뜻 같아요. 맞는지 확인하고, 앞에 몇 명이 있는지와 그동안 수업을 들어도 되는지 정중하게 물어보세요.
      opening_line: 확인해 보니 통계학은 대기 상태예요.
      model_answers:
        - 누가 수강을 취소해야만 자리가 난다는 뜻인가요? 제 앞에 몇 명이 있는지, 기다리는 동안 수업을 들어도 되는지 알려 주시겠어요?
        - 그럼 누가 취소해야만 들어갈 수 있는 거죠? 제가 명단에서 몇 번째인지 아세요? 첫 강의에 들어가도 되는지도 궁금해요.

  - id: en-b1-study-tutor-comment
    title: What does this comment mean?
    icon: chatbox-ellipses
    register: polite
    partner: Writing tutor
    prompt: Your tutor wrote "needs support" on your report. You guess that it means you need more examples. Check your guess, then politely ask which paragraph is the weakest and whether you can hand in the report again.
    opening_line: Come in. You wanted to talk about my comments?
    objectives:
      - label: { en: Check your guess, ko: 짐작 확인하기 }
        phrases: [example|evidence]
        follow_up: Was it clear what I meant by "needs support"?
      - label: { en: Ask which paragraph, ko: 고칠 문단 묻기 }
        phrases: [paragraph|section|weakest, which part]
        follow_up: Do you know where to start?
      - label: { en: Ask about handing it in again, ko: 다시 내도 되는지 묻기 }
        phrases: [resubmit|rewrite|revise, hand|submit|send|turn ... again|new|another]
        follow_up: Were you hoping to rewrite the report?
    model_answers:
      - Yes. By "needs support," do you mean I should add more examples? Could you tell me which paragraph is the weakest? I was also wondering if I could hand in the report again.
      - If I understand correctly, I need more evidence. Is that right? I'd like to know which part I should fix first and whether you'd accept the report if I rewrote it.
    translation:
      title: 이 코멘트의 뜻은?
      prompt: 튜터가 보고서에 "needs support"라고 적었어요. 예시가 더 필요하다는 뜻 같아요. 짐작이 맞는지 확인하고, 어느 문단이 가장 부족한지와 보고서를 다시 제출해도 되는지 정중하게 물어보세요.
      opening_line: 들어와요. 코멘트에 대해 이야기하고 싶다고요?
      model_answers:
        - 네. "needs support"는 예시를 더 넣으라는 뜻인가요? 어느 문단이 가장 부족한지 알려 주시겠어요? 보고서를 다시 제출해도 되는지도 궁금해요.
        - 제가 맞게 이해했다면 근거가 더 필요한 거죠? 어느 부분부터 고쳐야 하는지, 보고서를 다시 쓰면 받아 주시는지 알고 싶어요.

  - id: en-b1-study-open-book-exam
    transfer_of: en-b1-study-essay-instructions
    title: An open-book exam
    icon: book
    register: polite
    partner: Teaching assistant
    prompt: The teaching assistant says that the midterm is "open book". You think that you may bring your own notes as well as the textbook. Make sure, then ask politely which chapters the exam covers and how long it lasts.
    opening_line: Good news, everyone. The midterm is open book.
    objectives:
      - label: { en: Check about notes, ko: 노트 지참 여부 확인하기 }
        phrases: [note|notebook]
        follow_up: Do you know what you can bring?
      - label: { en: Ask about the chapters, ko: 범위 묻기 }
        phrases: [chapter|cover|unit]
        follow_up: Do you know what to study?
      - label: { en: Ask how long it lasts, ko: 시험 시간 묻기 }
        phrases: [how long, much time, many minutes|hours]
        follow_up: You'll need to watch the time, though. Any other questions?
    model_answers:
      - Does that mean we can bring our own notes, too? Could you tell us which chapters the exam covers? I'd also like to know how long it lasts.
      - Just to be sure, notes are allowed as well as the textbook, right? Do you know if chapter six is included, and how much time we'll have?
    translation:
      title: 오픈 북 시험
      prompt: 조교가 중간고사는 "open book"이라고 해요. 교재뿐 아니라 필기 노트도 가져갈 수 있다는 뜻 같아요. 맞는지 확인하고, 시험 범위와 시험 시간을 정중하게 물어보세요.
      opening_line: 좋은 소식이에요. 중간고사는 오픈 북입니다.
      model_answers:
        - 필기 노트도 가져올 수 있다는 뜻인가요? 어느 단원이 범위인지 알려 주시겠어요? 시험 시간이 얼마나 되는지도 알고 싶어요.
        - 확인차 여쭤보는데, 교재뿐 아니라 필기 노트도 볼 수 있는 거죠? 6장이 포함되는지, 시간은 얼마나 주어지는지 아세요?

  - id: en-b1-study-conditional-offer
    transfer_of: en-b1-study-waitlisted
    title: A conditional offer
    icon: mail-open
    register: formal
    partner: Admissions officer
    prompt: A university abroad calls with a "conditional offer". You think that you are accepted but still need an English test score. Confirm this, then ask politely what score you need and when the deadline is.
    opening_line: I'm pleased to say that we're making you a conditional offer.
    objectives:
      - label: { en: Confirm what it means, ko: 뜻 확인하기 }
        phrases: [accepted|admitted|english|ielts|toefl]
        follow_up: Do you understand what that involves?
      - label: { en: Ask what score you need, ko: 필요한 점수 묻기 }
        phrases: [what|which|minimum|required score|level|grade, how high]
        follow_up: Do you know what score we require?
      - label: { en: Ask about the deadline, ko: 마감일 묻기 }
        phrases: [deadline|due, when ... send|submit|need|have]
        follow_up: Do you know when you need to send us the result?
    model_answers:
      - Thank you! Does that mean I'm accepted if I pass an English test? Could you tell me what score I need and when the deadline is?
      - That's wonderful. If I understand correctly, you still need my English test score. May I ask what the minimum score is? I'd also like to know when I have to send it.
    translation:
      title: 조건부 합격
      prompt: 해외 대학에서 "conditional offer"를 준다고 전화했어요. 합격했지만 영어 시험 점수를 추가로 내야 한다는 뜻 같아요. 맞는지 확인하고, 필요한 점수와 마감일을 정중하게 물어보세요.
      opening_line: 조건부 합격 소식을 전해 드리게 되어 기쁩니다.
      model_answers:
        - 감사합니다! 영어 시험을 통과하면 합격이라는 뜻인가요? 필요한 점수와 마감일을 알려 주시겠습니까?
        - 정말 기쁩니다. 제가 맞게 이해했다면 영어 성적을 추가로 내야 하는 거죠. 최저 점수가 얼마인지 여쭤봐도 될까요? 언제까지 보내야 하는지도 알고 싶습니다.

  - id: en-b1-study-missed-group-meeting
    transfer_of: en-b1-study-tutor-comment
    title: What's my part?
    icon: people-circle
    register: polite
    partner: Project group leader
    prompt: You missed a group meeting, and the leader says that you are "on visuals". You think that she wants you to make the charts. Check that, then ask politely where the data is and when the group is meeting next.
    opening_line: We split up the work yesterday, and you're on visuals.
    objectives:
      - label: { en: Check your task, ko: 맡은 일 확인하기 }
        phrases: [chart|graph]
        follow_up: Do you know what that involves?
      - label: { en: Ask where the data is, ko: 자료 위치 묻기 }
        phrases: [data|numbers|file]
        follow_up: Do you have the data?
      - label: { en: Ask about the next meeting, ko: 다음 모임 묻기 }
        phrases: [meet|meeting]
        follow_up: Did you hear about our next meeting?
    model_answers:
      - Okay. Do you mean I should make the charts? Could you tell me where I can find the data? And do you know when we're meeting next?
      - Just to check, you want me to do the graphs, right? I'm not sure where the data is saved. I was also wondering when the next meeting is.
    translation:
      title: 내가 맡은 일은?
      prompt: 조 모임에 빠졌는데 조장이 내 역할은 "on visuals"라고 해요. 도표를 만들라는 뜻 같아요. 맞는지 확인하고, 자료가 어디 있는지와 다음 모임이 언제인지 정중하게 물어보세요.
      opening_line: 어제 역할을 나눴는데, 시각 자료를 맡아 주시면 돼요.
      model_answers:
        - 알겠어요. 도표를 만들라는 말이죠? 자료를 어디서 찾을 수 있는지 알려 줄래요? 그리고 다음에 언제 모이는지 알아요?
        - 그러니까 그래프를 맡으라는 거죠? 자료가 어디 저장돼 있는지 잘 모르겠어요. 다음 모임이 언제인지도 궁금해요.
