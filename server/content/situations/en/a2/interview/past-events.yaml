skill: en-a2-past-events
goal: interview
situations:
  - id: en-a2-interview-last-job
    title: Your last job
    icon: briefcase
    register: formal
    partner: Interviewer
    prompt: You are interviewing for an office job. Talk about your last job. Say where you worked, how long you were there and what you did.
    opening_line: Please tell me about your last job.
    objectives:
      - label: { en: Say where you worked, ko: 일한 곳 말하기 }
        phrases: [worked at|in|for|as, company|bank|shop|office|hospital|school|hotel|restaurant|factory|agency|firm|startup, was $job]
        follow_up: Where did you work?
      - label: { en: Say how long, ko: 근무 기간 말하기 }
        phrases: [$number year|month, a year, from ... to|until]
        follow_up: How long were you there?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases:
          - answered|helped|managed|made|wrote|sold|checked|planned|organized|designed|developed|taught|handled|prepared|served|created|built|supported|led
          - charge|responsible
          - took care
          - customer|report|sales|marketing|accounting|data|email
        follow_up: What did you do there?
    model_answers:
      - I worked at a travel company for three years. I answered calls and helped customers.
      - I was an assistant at a bank for two years. I wrote reports and planned meetings.
    translation:
      title: 이전 직장
      prompt: 사무직 면접을 보고 있어요. 이전 직장에 대해 말하세요. 어디서 일했는지, 얼마나 오래 일했는지, 무슨 일을 했는지 말하세요.
      opening_line: 이전 직장에 대해 말씀해 주십시오.
      model_answers:
        - 여행사에서 3년 동안 일했습니다. 전화를 받고 고객을 응대했습니다.
        - 은행에서 2년간 사무 보조로 있었습니다. 보고서를 쓰고 회의 일정을 잡았습니다.

  - id: en-a2-interview-unhappy-customer
    title: The cold coffee story
    icon: cafe
    register: polite
    partner: Café manager
    prompt: "In your old café job, a customer once got a cold coffee, and you solved the problem. Tell the manager this story: what the problem was, what you did and how the customer felt in the end."
    opening_line: Tell me about a time you helped an unhappy customer.
    objectives:
      - label: { en: Say what the problem was, ko: 문제 말하기 }
        phrases: [cold, not hot|warm]
        follow_up: Why was the customer unhappy?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [made|gave|brought|offered|apologized|replaced|changed|refund, said sorry, new|fresh|another coffee|one|cup]
        follow_up: What did you do about it?
      - label: { en: Say how the customer felt, ko: 손님 반응 말하기 }
        phrases: [happy|smile|thanked|satisfied|pleased|glad|better, came back]
        follow_up: How did the customer feel after that?
    model_answers:
      - Once, a customer's coffee was cold. I said sorry and made a new one. She was happy in the end.
      - Once, a man got a cold coffee. I gave him a fresh cup and a cookie, and he thanked me.
    translation:
      title: 식은 커피 이야기
      prompt: 예전에 카페에서 일할 때 손님이 식은 커피를 받은 적이 있고, 내가 해결했어요. 매니저에게 무엇이 문제였는지, 어떻게 했는지, 손님 반응이 어땠는지 이야기하세요.
      opening_line: 불만이 있는 손님을 응대했던 일을 말해 주세요.
      model_answers:
        - 한번은 손님 커피가 식어 있었어요. 사과드리고 새로 만들어 드렸어요. 나중에는 만족하셨어요.
        - 한번은 남자 손님이 식은 커피를 받았어요. 새 커피와 쿠키를 드렸더니 고맙다고 하셨어요.

  - id: en-a2-interview-college-years
    title: What you studied
    icon: school
    register: formal
    partner: Recruiter
    prompt: A recruiter is asking about your education. Tell her what you studied, when you graduated and what you liked most about your studies.
    opening_line: Let's talk about your education. What did you study?
    objectives:
      - label: { en: Say what you studied, ko: 전공 말하기 }
        phrases: [studied|major, $subject]
        follow_up: What was your major?
      - label: { en: Say when you graduated, ko: 졸업 시기 말하기 }
        phrases: [graduate, finished ... ago|year|$number]
        follow_up: When did you graduate?
      - label: { en: Say what you liked, ko: 좋았던 점 말하기 }
        phrases: [liked|loved|enjoyed|favorite|best|interesting]
        follow_up: What did you enjoy most?
    model_answers:
      - I studied economics, and I graduated two years ago. I liked the team projects most.
      - My major was design. I graduated last February, and I really enjoyed the drawing classes.
    translation:
      title: 전공과 졸업
      prompt: 채용 담당자가 학력에 대해 물어요. 무엇을 공부했는지, 언제 졸업했는지, 공부하면서 무엇이 가장 좋았는지 말하세요.
      opening_line: 학력에 대해 이야기해 보죠. 무엇을 공부하셨습니까?
      model_answers:
        - 경제학을 공부했고 2년 전에 졸업했습니다. 팀 프로젝트가 가장 좋았습니다.
        - 전공은 디자인이었습니다. 지난 2월에 졸업했고 드로잉 수업이 정말 즐거웠습니다.

  - id: en-a2-interview-volunteer-summer
    transfer_of: en-a2-interview-last-job
    title: Your summer as a volunteer
    icon: heart
    register: polite
    partner: Charity coordinator
    prompt: Last summer you volunteered at an animal shelter. Now you want a paid job at a charity. Say where you volunteered, when it was and what jobs you did.
    opening_line: I see you did some volunteer work. Can you tell me about it?
    objectives:
      - label: { en: Say where, ko: 장소 말하기 }
        phrases: [shelter]
        follow_up: Where did you volunteer?
      - label: { en: Say when, ko: 시기 말하기 }
        phrases: [summer, last year, ago]
        follow_up: When was that?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [fed|walked|cleaned|washed|played|helped|brushed|dog|cat|cage, took care, looked after]
        follow_up: What did you do each day?
    model_answers:
      - I volunteered at an animal shelter last summer. I fed the cats and walked the dogs.
      - Last summer, I worked at a shelter for two months. I cleaned the cages and helped visitors.
    translation:
      title: 자원봉사를 한 여름
      prompt: 지난여름에 동물 보호소에서 봉사했어요. 이제 자선 단체에 취업하고 싶어요. 어디서, 언제 봉사했는지, 어떤 일을 했는지 말하세요.
      opening_line: 봉사 활동을 하셨네요. 이야기해 주시겠어요?
      model_answers:
        - 지난여름에 동물 보호소에서 봉사했어요. 고양이에게 밥을 주고 개를 산책시켰어요.
        - 지난여름에 두 달간 보호소에서 일했어요. 동물 우리를 청소하고 방문객을 도왔어요.

  - id: en-a2-interview-busiest-day
    transfer_of: en-a2-interview-unhappy-customer
    title: A very busy day
    icon: flash
    register: polite
    partner: Store manager
    prompt: One Saturday at your last job, two coworkers were sick and you had to work alone. Tell the interviewer what happened, what you did and how the day ended.
    opening_line: We get very busy here. Tell me about your hardest day at work.
    objectives:
      - label: { en: Say what happened, ko: 있었던 일 말하기 }
        phrases: [sick, not come]
        follow_up: Why was it so hard?
      - label: { en: Say what you did, ko: 한 일 말하기 }
        phrases: [alone|served|helped|handled|stayed|managed|skipped, by myself, worked hard|fast|late, did everything]
        follow_up: What did you do?
      - label: { en: Say how it ended, ko: 결과 말하기 }
        phrases: [in the end, finally|finished|closed|thanked|tired|proud|happy|fine|satisfied|praised, went well]
        follow_up: How did the day end?
    model_answers:
      - One Saturday, two coworkers were sick. I served all the customers alone. At the end of the day, my boss thanked me.
      - One day, my coworkers got sick, so I did everything by myself. I was tired, but the day went well.
    translation:
      title: 정말 바빴던 날
      prompt: 예전 직장에서 어느 토요일에 동료 두 명이 아파서 혼자 일해야 했어요. 면접관에게 무슨 일이 있었는지, 어떻게 했는지, 하루가 어떻게 끝났는지 말하세요.
      opening_line: 여기는 아주 바빠요. 일하면서 가장 힘들었던 날을 말해 주세요.
      model_answers:
        - 어느 토요일에 동료 두 명이 아팠어요. 혼자서 손님을 다 응대했어요. 일이 끝나고 사장님이 고맙다고 하셨어요.
        - 하루는 동료들이 아파서 모든 일을 혼자 했어요. 피곤했지만 일은 잘 마쳤어요.

  - id: en-a2-interview-year-off
    transfer_of: en-a2-interview-college-years
    title: A gap on your CV
    icon: earth
    register: formal
    partner: Hiring manager
    prompt: There is a one-year gap on your CV. That year, you did farm work and took English classes in Australia. Tell the interviewer where you were, what work you did and what you studied.
    opening_line: There's a gap here on your CV. What did you do that year?
    objectives:
      - label: { en: Say where you were, ko: 어디에 있었는지 말하기 }
        phrases: [australia]
        follow_up: Where were you living?
      - label: { en: Say what work you did, ko: 한 일 말하기 }
        phrases: [farm|picked]
        follow_up: Did you work at all?
      - label: { en: Say what you studied, ko: 공부한 것 말하기 }
        phrases: [english]
        follow_up: Did you study anything?
    model_answers:
      - I lived in Australia that year. I worked on a farm and studied English in the evenings.
      - I went to Australia. First I took English classes, and then I picked fruit on a farm.
    translation:
      title: 이력서의 공백
      prompt: 이력서에 1년의 공백이 있어요. 그동안 호주에서 농장 일을 하고 영어 수업을 들었어요. 면접관에게 어디에 있었는지, 어떤 일을 했는지, 무엇을 공부했는지 말하세요.
      opening_line: 이력서에 공백이 있네요. 그해에는 무엇을 하셨습니까?
      model_answers:
        - 그해에는 호주에서 살았습니다. 농장에서 일하고 저녁에는 영어를 공부했습니다.
        - 호주에 갔습니다. 먼저 영어 수업을 듣고 그다음에는 농장에서 과일을 땄습니다.
