skill: ko-a1-abilities
goal: interview
situations:
  - id: ko-a1-interview-hostel-languages
    title: 외국어 할 수 있어요?
    icon: language
    register: polite
    partner: 호스텔 매니저
    prompt: 호스텔 면접이에요. 이곳에는 외국 손님이 많아요. 할 수 있는 외국어와 못하는 외국어를 말하세요.
    opening_line: 영어하고 중국어를 할 수 있어요?
    objectives:
      - label: { en: Name a language you speak, ko: 할 수 있는 외국어 말하기 }
        phrases: [$language ... 수 있다, $language ... 잘하다|알다|해요|합니다|가능]
        follow_up: 어느 나라 말을 할 수 있어요?
      - label: { en: Name one you can't speak, ko: 못하는 외국어 말하기 }
        phrases:
          - $language 못|못하다|모르다
          - $language ... 못 하다|읽다|말하다
          - $language ... 못하다
          - $language ... 수 없다
          - $language ... 줄 모르다
        follow_up: 영어하고 중국어 둘 다 잘해요?
    model_answers:
      - 영어는 할 수 있어요. 중국어는 못해요.
      - 영어하고 스페인어를 잘해요. 하지만 중국어는 할 수 없어요.
    translation:
      title: Which languages?
      prompt: This is an interview at a hostel with many foreign guests. Say which languages you can speak and which you can't.
      opening_line: Can you speak English and Chinese?
      model_answers:
        - I can speak English. I can't speak Chinese.
        - I'm good at English and Spanish. But I can't speak Chinese.

  - id: ko-a1-interview-delivery-driver
    title: 배달 일 면접
    icon: car
    register: polite
    partner: 꽃집 사장
    prompt: 꽃 배달 일을 찾고 있어요. 자동차 운전은 하지만 오토바이는 못 타요. 할 수 있는 것과 할 수 없는 것을 말하세요.
    opening_line: 우리는 차하고 오토바이로 배달해요. 괜찮아요?
    objectives:
      - label: { en: Say you can drive, ko: 운전할 수 있다고 말하기 }
        phrases: [운전, 자동차, 차]
        follow_up: 운전할 수 있어요?
      - label: { en: Say you can't ride a motorbike, ko: 오토바이는 못 탄다고 말하기 }
        phrases: [오토바이 & $negation|모르다]
        follow_up: 오토바이도 탈 수 있어요?
    model_answers:
      - 자동차는 운전할 수 있어요. 오토바이는 못 타요.
      - 운전은 잘해요. 그런데 오토바이는 탈 수 없어요.
    translation:
      title: A delivery job
      prompt: You are looking for work delivering flowers. You drive a car but can't ride a motorbike. Say what you can and can't do.
      opening_line: We deliver by car and motorbike. Is that all right?
      model_answers:
        - I can drive a car. I can't ride a motorbike.
        - I'm a good driver. But I can't ride a motorbike.

  - id: ko-a1-interview-bookshop-days
    title: 일할 수 있는 날
    icon: book
    register: polite
    partner: 서점 점장
    prompt: 서점의 주말 직원 면접을 봐요. 토요일에는 시간이 있고 일요일에는 바빠요. 되는 요일과 안 되는 요일을 말하세요.
    opening_line: 주말에 이틀 다 나올 수 있어요?
    objectives:
      - label: { en: Say when you can work, ko: 일할 수 있는 날 말하기 }
        phrases: [토요일]
        follow_up: 무슨 요일에 일할 수 있어요?
      - label: { en: Say when you can't, ko: 일할 수 없는 날 말하기 }
        phrases: [일요일 & $negation|바쁘다|어렵다|힘들다]
        follow_up: 일요일은 어때요?
    model_answers:
      - 토요일에는 일할 수 있어요. 일요일에는 못 해요.
      - 죄송해요. 일요일은 안 돼요. 토요일에만 나올 수 있어요.
    translation:
      title: Days you can work
      prompt: You have an interview for a weekend job at a bookshop. You are free on Saturdays but busy on Sundays. Say when you can and can't work.
      opening_line: Can you come in on both days at the weekend?
      model_answers:
        - I can work on Saturdays. I can't on Sundays.
        - Sorry, Sundays are no good. I can only come in on Saturdays.

  - id: ko-a1-interview-office-computer
    transfer_of: ko-a1-interview-hostel-languages
    title: 컴퓨터 잘해요?
    icon: desktop
    register: formal
    partner: 인사 담당자
    prompt: 회사 면접입니다. 엑셀은 잘 알지만 포토샵은 모릅니다. 할 수 있는 것과 못하는 것을 '-습니다'로 말하세요.
    opening_line: 어떤 프로그램을 쓸 수 있습니까?
    objectives:
      - label: { en: Say you can use Excel, ko: 엑셀을 할 수 있다고 말하기 }
        phrases: [엑셀, excel]
        follow_up: 엑셀은 할 수 있습니까?
      - label: { en: Say you can't use Photoshop, ko: 포토샵은 못한다고 말하기 }
        phrases: [포토샵|photoshop & $negation|모르다]
        follow_up: 포토샵은 어떻습니까?
    model_answers:
      - 엑셀을 쓸 수 있습니다. 포토샵은 못합니다.
      - 엑셀은 잘합니다. 하지만 포토샵은 할 수 없습니다.
    translation:
      title: Good with computers?
      prompt: This is a job interview at a company. You know Excel well but not Photoshop. Say what you can and can't do with formal -습니다 endings.
      opening_line: Which programs can you use?
      model_answers:
        - I can use Excel. I can't use Photoshop.
        - I'm good at Excel. But I can't use Photoshop.

  - id: ko-a1-interview-summer-camp
    transfer_of: ko-a1-interview-delivery-driver
    title: 여름 캠프 선생님
    icon: bonfire
    register: polite
    partner: 캠프 담당자
    prompt: 어린이 캠프 면접이에요. 캠프에서는 수영, 축구, 기타를 가르쳐요. 할 수 있는 것 하나와 못 하는 것 하나를 말하세요.
    opening_line: 아이들하고 뭘 같이 할 수 있어요?
    objectives:
      - label: { en: Say what you can do, ko: 할 수 있는 것 말하기 }
        phrases: [수영|축구|기타 ... 있다|잘하다|알다|잘|가능]
        follow_up: 수영, 축구, 기타 중에서 뭘 잘해요?
      - label: { en: Say what you can't do, ko: 못 하는 것 말하기 }
        phrases: [수영|축구|기타 ... 못|못하다|없다|모르다]
        follow_up: 못 하는 것도 있어요?
    model_answers:
      - 저는 수영을 할 수 있어요. 기타는 못 쳐요.
      - 기타를 칠 수 있어요. 그런데 축구는 잘 못해요.
    translation:
      title: A summer camp job
      prompt: This is an interview for a children's camp that teaches swimming, football and guitar. Name one you can do and one you can't.
      opening_line: What can you do with the children?
      model_answers:
        - I can swim. I can't play the guitar.
        - I can play the guitar. But I'm not good at football.

  - id: ko-a1-interview-start-date
    transfer_of: ko-a1-interview-bookshop-days
    title: 첫 출근은 언제?
    icon: today
    register: polite
    partner: 마트 점장
    prompt: 마트 면접이 끝났어요. 그런데 내일은 병원에 가요. 다음 주는 괜찮아요. 못 오는 날과 시작할 수 있는 날을 말하세요.
    opening_line: 좋아요. 내일부터 일할 수 있어요?
    objectives:
      - label: { en: Say tomorrow is no good, ko: 내일은 안 된다고 말하기 }
        phrases: [내일 & $negation|병원|어렵다|힘들다]
        follow_up: 내일은 어때요?
      - label: { en: Say when you can start, ko: 시작할 수 있는 날 말하기 }
        phrases: [다음 주, 월요일]
        follow_up: 그럼 언제부터 올 수 있어요?
    model_answers:
      - 내일은 못 와요. 다음 주부터 일할 수 있어요.
      - 죄송하지만 내일은 안 돼요. 다음 주에 시작할 수 있어요.
    translation:
      title: When can you start?
      prompt: Your supermarket interview is over. But you are going to the doctor's tomorrow. Next week is fine. Say when you can't come and when you can start.
      opening_line: Good. Can you start tomorrow?
      model_answers:
        - I can't come tomorrow. I can work from next week.
        - I'm sorry, but tomorrow is no good. I can start next week.
