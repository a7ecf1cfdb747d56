skill: ko-a2-plans
goal: interview
situations:
  - id: ko-a2-interview-first-year-plan
    title: 입사 후 계획
    icon: rocket
    register: formal
    partner: 화장품 회사 면접관
    prompt: 화장품 회사 면접의 마지막 질문입니다. 입사하면 먼저 무엇을 배울지, 한국어는 어떻게 공부할지, 3년 후에는 무엇을 할지 '-습니다'로 말하세요.
    opening_line: 입사 후의 계획을 말씀해 주십시오.
    objectives:
      - label: { en: Say what you will learn first, ko: 먼저 배울 것 말하기 }
        phrases: [제품|화장품|업무|일|회사|마케팅|영업|시장 ... 배우다|공부|익히다|알다]
        follow_up: 먼저 무엇을 배우시겠습니까?
      - label: { en: Say how you will study Korean, ko: 한국어 공부 계획 말하기 }
        phrases: [한국어]
        follow_up: 한국어 공부는 어떻게 하시겠습니까?
      - label: { en: Give your three-year goal, ko: 3년 후 계획 말하기 }
        phrases: [$number 년, 나중, 팀장|매니저|전문가]
        follow_up: 3년 후에는 무엇을 하고 싶습니까?
    model_answers:
      - 먼저 제품에 대해 배우고 저녁마다 한국어 학원에 다닐 겁니다. 3년 후에는 해외 영업을 할 계획입니다.
      - 처음에는 업무를 열심히 배우겠습니다. 한국어도 매일 연습하려고 합니다. 3년 뒤에는 팀장이 되고 싶습니다.
    translation:
      title: Plans after joining
      prompt: It is the last question of an interview at a cosmetics company. With formal -습니다 endings, say what you will learn first, how you will study Korean and what you will be doing in three years.
      opening_line: Please tell us your plans after joining.
      model_answers:
        - First I will learn about the products, and I will take Korean classes every evening. In three years I plan to work in overseas sales.
        - At first I will work hard to learn the job. I intend to practise Korean every day. In three years I want to be a team leader.

  - id: ko-a2-interview-relocation
    title: 부산으로 이사
    icon: navigate
    register: polite
    partner: 부산 호텔 지배인
    prompt: 서울에 사는데 부산에 있는 호텔에 지원했어요. 합격하면 언제 이사할지, 어디에서 살지, 어떻게 출근할지 계획을 말하세요.
    opening_line: 주소가 서울이네요. 합격하면 어떻게 하실 거예요?
    objectives:
      - label: { en: Say when you will move, ko: 언제 이사할지 말하기 }
        phrases: [이사|내려오다|내려가다 & $future_time|바로|합격]
        follow_up: 언제 이사하실 거예요?
      - label: { en: Say where you will live, ko: 살 곳 말하기 }
        phrases: [근처|원룸|기숙사|아파트|집|해운대|방|오피스텔 & 살다|살|구하다|찾다|지내다]
        follow_up: 어디에서 사실 거예요?
      - label: { en: Say how you will commute, ko: 출근 방법 말하기 }
        phrases: [$transport & 출근|다니다|이사|호텔|타다|걷다|가다]
        follow_up: 출근은 어떻게 하실 거예요?
    model_answers:
      - 다음 달에 부산으로 이사할 거예요. 호텔 근처에 살면서 걸어서 출근하려고 해요.
      - 합격하면 바로 이사할 계획이에요. 해운대에 원룸을 구하고 지하철로 다닐 거예요.
    translation:
      title: Moving to Busan
      prompt: You live in Seoul and have applied to a hotel in Busan. Say when you will move if you get the job, where you will live and how you will get to work.
      opening_line: Your address is in Seoul. What will you do if you get the job?
      model_answers:
        - I'll move to Busan next month. I plan to live near the hotel and walk to work.
        - I plan to move as soon as I get the job. I'll find a studio in Haeundae and commute by subway.

  - id: ko-a2-interview-scholarship-plan
    title: 장학금 면접
    icon: ribbon
    register: formal
    partner: 장학 재단 위원
    prompt: 장학금 면접입니다. 장학금을 어디에 쓸지, 무엇을 공부할지, 졸업 후에 무엇을 할지 계획을 '-습니다'로 말하세요.
    opening_line: 장학금을 받으면 어떻게 할 계획입니까?
    objectives:
      - label: { en: Say how you will use the money, ko: 장학금을 쓸 곳 말하기 }
        phrases: [등록금, 학비, 생활비, 기숙사, 책|노트북|교과서 ... 사다|살, 장학금 ... 쓰다|내다|사다]
        follow_up: 장학금은 어디에 쓸 생각입니까?
      - label: { en: Say what you will study, ko: 공부할 것 말하기 }
        phrases: [$major|한국어|문화 & 공부|배우다|연구|전공]
        follow_up: 무엇을 공부할 계획입니까?
      - label: { en: Say what comes after graduating, ko: 졸업 후 계획 말하기 }
        phrases: [졸업, 취직, 취업, 대학원]
        follow_up: 졸업 후에는 무엇을 하고 싶습니까?
    model_answers:
      - 장학금으로 등록금을 내고 컴퓨터 공학을 공부할 겁니다. 졸업 후에는 한국에서 취직할 계획입니다.
      - 장학금은 생활비로 쓰고, 한국 역사를 열심히 공부하겠습니다. 졸업하면 대학원에 가려고 합니다.
    translation:
      title: A scholarship interview
      prompt: This is a scholarship interview. With formal -습니다 endings, say what you will spend the money on, what you will study and what you will do after graduating.
      opening_line: What do you plan to do if you receive the scholarship?
      model_answers:
        - I will pay my tuition with it and study computer science. After graduating I plan to get a job in Korea.
        - I will use it for living costs and work hard at Korean history. When I graduate I intend to go to graduate school.

  - id: ko-a2-interview-trial-lesson
    transfer_of: ko-a2-interview-first-year-plan
    title: 첫 수업 계획
    icon: easel
    register: polite
    partner: 어린이 영어 교실 원장
    prompt: 어린이 영어 교실 선생님 면접이에요. 첫 수업에서 뭘 가르칠지, 어떤 놀이나 활동을 할지, 뭘 준비할지 계획을 말하세요.
    opening_line: 다음 주에 첫 수업을 한다면 어떻게 하실 거예요?
    objectives:
      - label: { en: Say what you will teach, ko: 가르칠 것 말하기 }
        phrases: [가르치다, 인사|알파벳|단어|색깔|동물|숫자|자기소개]
        follow_up: 뭘 가르치실 거예요?
      - label: { en: Name an activity, ko: 놀이나 활동 말하기 }
        phrases: [게임, 놀이, 노래, 춤, 퀴즈]
        follow_up: 아이들하고 어떤 놀이를 하실 거예요?
      - label: { en: Say what you will prepare, ko: 준비할 것 말하기 }
        phrases: [준비, 가져오다|가져가다, 카드|스티커|그림책|사진|인형]
        follow_up: 뭘 준비하실 거예요?
    model_answers:
      - 동물 이름을 가르치고 노래도 부를 거예요. 그림 카드를 준비하려고 해요.
      - 첫날에는 영어 인사를 가르치려고 해요. 공으로 게임을 하고 스티커도 가져올 거예요.
    translation:
      title: Planning a first lesson
      prompt: This is an interview to teach English to children. Say what you will teach in the first lesson, what game or activity you will do and what you will prepare.
      opening_line: If your first lesson were next week, what would you do?
      model_answers:
        - I'll teach animal names and we'll sing a song. I'm planning to prepare picture cards.
        - On the first day I plan to teach English greetings. We'll play a ball game and I'll bring stickers.

  - id: ko-a2-interview-farm-season
    transfer_of: ko-a2-interview-relocation
    title: 귤 농장 면접
    icon: nutrition
    register: polite
    partner: 귤 농장 주인
    prompt: 제주도 귤 농장에서 겨울 동안 일하고 싶어요. 농장 주인에게 언제 제주도에 올지, 얼마 동안 일할지, 일이 끝난 후에 뭘 할지 말하세요.
    opening_line: 오래 일할 사람이 필요해요. 계획이 어떻게 돼요?
    objectives:
      - label: { en: Say when you will come, ko: 언제 올지 말하기 }
        phrases: [$future_time & 제주|시작|농장|부터|가다|오다]
        follow_up: 언제 올 수 있어요?
      - label: { en: Say how long you will work, ko: 일할 기간 말하기 }
        phrases: [$duration|까지|겨울 & 일하다|일]
        follow_up: 얼마 동안 일할 거예요?
      - label: { en: Say what you will do afterwards, ko: 그 후의 계획 말하기 }
        phrases: [끝나다|후|다음|뒤|봄 ... 여행|돌아가다|공부|고향|서울|학교|취직|쉬다|찾다]
        follow_up: 일이 끝나면 뭐 할 거예요?
    model_answers:
      - 십일월에 제주도에 와서 세 달 동안 일할 거예요. 그 후에는 한국을 여행하려고 해요.
      - 다음 주에 와서 2월까지 일할 계획이에요. 일이 끝나면 고향에 돌아갈 거예요.
    translation:
      title: At a tangerine farm
      prompt: You want to work on a Jeju tangerine farm for the winter. Tell the farmer when you will come to Jeju, how long you will work and what you will do afterwards.
      opening_line: I need someone who'll stay a while. What are your plans?
      model_answers:
        - I'll come to Jeju in November and work for three months. After that I plan to travel round Korea.
        - I plan to come next week and work until February. When the job ends I'll go back home.

  - id: ko-a2-interview-food-truck-pitch
    transfer_of: ko-a2-interview-scholarship-plan
    title: 푸드 트럭 심사
    icon: fast-food
    register: formal
    partner: 야시장 심사 위원
    prompt: 야시장에서 푸드 트럭을 하려고 심사를 받습니다. 무슨 음식을 팔지, 얼마에 팔지, 언제 시작할지 계획을 '-습니다'로 말하세요.
    opening_line: 어떤 가게를 준비하고 계십니까?
    objectives:
      - label: { en: Say what you will sell, ko: 팔 음식 말하기 }
        phrases: [$food|음식|핫도그|케밥|와플 & 팔다|팔|판매|만들다]
        follow_up: 무엇을 파실 겁니까?
      - label: { en: Give the price, ko: 가격 말하기 }
        phrases: [$number 원, 천원|만원]
        follow_up: 가격은 얼마로 하실 겁니까?
      - label: { en: Say when you will start, ko: 언제 시작할지 말하기 }
        phrases: [$future_time & 시작|열다|부터|오픈]
        follow_up: 언제 시작하실 계획입니까?
    model_answers:
      - 멕시코 타코를 팔 계획입니다. 가격은 한 개에 오천 원입니다. 다음 달부터 시작하려고 합니다.
      - 오월에 문을 열 예정입니다. 햄버거를 직접 만들어서 팔천 원에 판매할 겁니다.
    translation:
      title: A food truck pitch
      prompt: You are being interviewed for a food truck spot at a night market. With formal -습니다 endings, say what you will sell, at what price and when you will start.
      opening_line: What kind of stall are you planning?
      model_answers:
        - I plan to sell Mexican tacos. They will be 5,000 won each. I intend to start next month.
        - I expect to open in May. I will make the burgers myself and sell them for 8,000 won.
