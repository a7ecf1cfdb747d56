skill: ko-b1-indirect-questions
goal: work
situations:
  - id: ko-b1-work-vague-report
    title: 모호한 업무 지시
    icon: document-text
    register: polite
    partner: 부장
    prompt: 부장님이 매출 자료를 정리하라고만 하셨어요. 지난달 자료가 맞는지 확인하고, 마감과 원하는 형식을 정중하게 여쭤보세요.
    opening_line: 그 매출 자료 말이에요, 적당히 정리해서 줘요.
    objectives:
      - label: { en: Confirm which data, ko: 어떤 자료인지 확인하기 }
        phrases: [지난달, 지난 달, 저번 달]
        follow_up: 어떤 자료인지 알죠?
      - label: { en: Ask about the deadline, ko: 마감 묻기 }
        phrases: [언제, 마감, 까지]
        follow_up: 내가 언제까지 달라고 얘기했던가요?
      - label: { en: Ask about the format, ko: 형식 묻기 }
        phrases: [형식, 양식, 엑셀, 표, 그래프, 보고서, 어떻게 정리]
        follow_up: 형식은 내가 아직 얘기 안 했죠?
    model_answers:
      - 지난달 매출 자료를 말씀하시는 거죠? 언제까지 드리면 되는지, 어떤 형식을 원하시는지 여쭤봐도 될까요?
      - 네, 지난달 자료가 맞나요? 혹시 표로만 만들면 되는지, 그래프도 필요한지 여쭤봐도 될까요? 마감이 언제인지도 알려 주시겠어요?
    translation:
      title: A vague instruction
      prompt: Your department head only said to put the sales data together. Confirm that it is last month's, and politely ask about the deadline and format.
      opening_line: About that sales data, just put something together for me.
      model_answers:
        - You mean last month's sales data? May I ask when you need it and what format you'd like?
        - Sure. It's last month's, is that right? May I ask if a table is enough or if you need graphs too? Could you tell me the deadline as well?

  - id: ko-b1-work-expense-claim
    title: 출장비 처리
    icon: card
    register: polite
    partner: 회계팀 직원
    prompt: 첫 출장을 다녀왔어요. 회계팀 직원이 말한 제출 기한을 확인하고, 택시비도 받을 수 있는지, 돈이 언제 들어오는지 정중하게 물어보세요.
    opening_line: 영수증은 이번 주 금요일까지 올려 주셔야 돼요.
    objectives:
      - label: { en: Confirm the deadline, ko: 기한 확인하기 }
        phrases: [금요일, 이번 주]
        follow_up: 기한은 맞추실 수 있죠?
      - label: { en: Ask about taxi fares, ko: 택시비 묻기 }
        phrases: [택시, 교통비]
        follow_up: 출장 가서 택시도 타셨어요?
      - label: { en: Ask when you will be paid, ko: 입금일 묻기 }
        phrases: [입금, 들어오다, 언제 ... 받다|나오다, 지급]
        follow_up: 입금 날짜는 알고 계세요?
    model_answers:
      - 금요일까지 올려야 한다는 말씀이시죠? 혹시 택시비도 받을 수 있는지, 돈은 언제 들어오는지 알 수 있을까요?
      - 이번 주 금요일까지만 내면 되는 거죠? 택시를 두 번 탔는데 그것도 포함되는지 궁금해요. 입금일이 언제인지도 알려 주시겠어요?
    translation:
      title: Claiming travel expenses
      prompt: You are back from your first business trip. Confirm the deadline the accounts clerk gave, and politely ask whether taxi fares count and when you will be paid.
      opening_line: You need to upload your receipts by this Friday.
      model_answers:
        - You mean I have to upload them by Friday? Could you tell me if taxi fares are covered and when the money comes in?
        - So any time up to this Friday is fine? I took two taxis and was wondering if those are included. Could you tell me the payment date too?

  - id: ko-b1-work-phone-order
    title: 전화로 받은 주문
    icon: call
    register: formal
    partner: 거래처 담당자
    prompt: 거래처가 전화로 의자를 주문하는데 소리가 잘 안 들립니다. 수량이 40개가 맞는지 확인하고, 색상과 배송 날짜를 격식 있게 물어보세요.
    opening_line: 사무용 의자 사십 개 부탁드립니다. 색은… 여보세요?
    objectives:
      - label: { en: Confirm the quantity, ko: 수량 확인하기 }
        phrases: ["40", 마흔, 사십, 수량]
        follow_up: 수량은 적으셨습니까?
      - label: { en: Ask about the colour, ko: 색상 묻기 }
        phrases: [색상, $colour]
        follow_up: 색상은 들으셨습니까?
      - label: { en: Ask about the date, ko: 배송 날짜 묻기 }
        phrases: [배송, 날짜, 언제, 며칠, 납품]
        follow_up: 제가 배송 날짜는 말씀드렸습니까?
    model_answers:
      - 의자 사십 개라고 하셨습니까? 통화가 자꾸 끊겨서 그러는데 어떤 색상을 원하시는지, 언제까지 필요하신지 말씀해 주시겠습니까?
      - 확인하겠습니다. 수량은 마흔 개가 맞습니까? 색은 무엇으로 하실지, 배송 날짜는 언제가 좋으신지 여쭤봐도 되겠습니까?
    translation:
      title: An order over the phone
      prompt: A client is ordering chairs on a bad line. Confirm that the quantity is 40, and formally ask about the colour and delivery date.
      opening_line: Forty office chairs, please. The colour... hello?
      model_answers:
        - Did you say forty chairs? The line keeps cutting out, so could you tell me which colour you want and when you need them?
        - Let me confirm. Is the quantity forty? May I ask which colour you'd like and what delivery date suits you?

  - id: ko-b1-work-event-setup
    transfer_of: ko-b1-work-vague-report
    title: 행사장 준비
    icon: easel
    register: polite
    partner: 행사 책임자
    prompt: 책임자가 내일 일찍 오라고만 했어요. 행사장으로 바로 가는 것이 맞는지 확인하고, 정확한 시간과 복장을 정중하게 물어보세요.
    opening_line: 내일은 사무실 말고 그쪽으로 좀 일찍 와요.
    objectives:
      - label: { en: Confirm the place, ko: 장소 확인하기 }
        phrases: [행사장, 현장, 바로]
        follow_up: 어디로 와야 하는지 알죠?
      - label: { en: Ask the time, ko: 시간 묻기 }
        phrases: [몇 시, 시간, 언제]
        follow_up: 내가 몇 시까지 오라고 얘기했던가요?
      - label: { en: Ask what to wear, ko: 복장 묻기 }
        phrases: [복장, $clothes, 입다, 유니폼]
        follow_up: 복장 얘기는 들었어요?
    model_answers:
      - 행사장으로 바로 오라는 말씀이세요? 정확히 몇 시까지 가면 되는지, 어떤 옷을 입어야 하는지 알려 주시겠어요?
      - 말씀하신 곳이 행사장 맞지요? 혹시 모이는 시간이 정해졌는지 궁금해요. 정장을 입어야 하는지도 여쭤보고 싶어요.
    translation:
      title: Setting up the hall
      prompt: The event manager only told you to come early tomorrow. Confirm that you go straight to the venue, and politely ask the exact time and what to wear.
      opening_line: Tomorrow, skip the office and meet me over there a bit early.
      model_answers:
        - You mean come straight to the venue? Could you tell me exactly what time to be there and what to wear?
        - By "there" you mean the venue, right? I was wondering if you've decided what time we're meeting. I'd also like to ask if I need a suit.

  - id: ko-b1-work-staff-checkup
    transfer_of: ko-b1-work-expense-claim
    title: 직원 건강 검진
    icon: medkit
    register: polite
    partner: 인사팀 대리
    prompt: 인사팀에서 건강 검진 안내를 받았어요. 아침을 먹으면 안 된다는 뜻인지 확인하고, 병원 위치와 그날 출근해야 하는지를 정중하게 물어보세요.
    opening_line: 검진은 목요일이고, 꼭 공복으로 가셔야 해요.
    objectives:
      - label: { en: Check what fasting means, ko: 공복의 뜻 확인하기 }
        phrases: [공복, 아침, 먹다, 굶다, 금식]
        follow_up: 공복이 무슨 뜻인지 아세요?
      - label: { en: Ask where the clinic is, ko: 병원 위치 묻기 }
        phrases: [병원, 어디, 위치]
        follow_up: 병원 가는 길은 아세요?
      - label: { en: Ask about coming to work, ko: 출근 여부 묻기 }
        phrases: [출근, 회사, 쉬다, 휴가, 사무실]
        follow_up: 그날 출근은 어떻게 하는지 들으셨어요?
    model_answers:
      - 공복이면 아침을 먹지 말라는 뜻이죠? 병원이 어디에 있는지, 검진 후에 출근해야 하는지도 알 수 있을까요?
      - 아무것도 먹으면 안 된다는 말씀이세요? 혹시 병원이 어디인지 알려 주시겠어요? 그날은 하루 쉬어도 되는지도 궁금해요.
    translation:
      title: The staff health check
      prompt: HR has told you about your health check. Check that it means no breakfast, and politely ask where the clinic is and whether you must work that day.
      opening_line: Your check-up is on Thursday, and you must fast beforehand.
      model_answers:
        - Fasting means no breakfast, right? Could you tell me where the clinic is and whether I have to come to work afterwards?
        - You mean I mustn't eat anything? Could you tell me where the clinic is? I was also wondering if I can take the day off.

  - id: ko-b1-work-buyer-pickup
    transfer_of: ko-b1-work-phone-order
    title: 공항 마중 준비
    icon: car
    register: formal
    partner: 해외 바이어의 비서
    prompt: 바이어의 비서가 전화로 도착 일정을 알려 줍니다. 날짜를 다시 확인하고, 몇 분이 오시는지와 못 드시는 음식이 있는지 격식 있게 물어보세요.
    opening_line: 저희 대표님은 십이 일 오후에 인천에 도착하십니다.
    objectives:
      - label: { en: Confirm the date, ko: 날짜 확인하기 }
        phrases: [12일, 십이 일, 오후]
        follow_up: 날짜는 적으셨습니까?
      - label: { en: Ask how many are coming, ko: 인원 묻기 }
        phrases: [몇 분|명, 인원, 일행, 혼자]
        follow_up: 제가 방문 인원은 말씀드렸습니까?
      - label: { en: Ask about food, ko: 못 드시는 음식 묻기 }
        phrases: [음식, 드시다, 알레르기, 채식, 식사]
        follow_up: 그날 저녁 식사도 준비해 주신다고 들었습니다.
    model_answers:
      - 십이 일 오후에 도착하신다는 말씀이십니까? 모두 몇 분이 오시는지, 못 드시는 음식이 있는지 여쭤봐도 되겠습니까?
      - 이십 일이 아니라 십이 일이 맞습니까? 혹시 일행이 있으신지 궁금합니다. 음식 알레르기가 있으신지도 알려 주시면 감사하겠습니다.
    translation:
      title: Meeting a client's flight
      prompt: A buyer's assistant phones with arrival details. Confirm the date, and formally ask how many are coming and whether there is anything they cannot eat.
      opening_line: Our CEO arrives at Incheon on the afternoon of the twelfth.
      model_answers:
        - You mean the afternoon of the twelfth? May I ask how many are coming and whether there is anything they can't eat?
        - Is that the twelfth, not the twentieth? May I ask if anyone is accompanying them? I'd be grateful to know of any food allergies too.
