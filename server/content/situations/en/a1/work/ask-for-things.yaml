skill: en-a1-ask-for-things
goal: work
situations:
  - id: en-a1-work-empty-desk
    title: Things for your desk
    icon: pencil
    register: polite
    partner: Office assistant
    prompt: Your new desk is empty. Ask the office assistant for a pen and a notebook.
    opening_line: Is your desk okay? Do you need anything?
    objectives:
      - label: { en: Ask for a pen, ko: 펜 요청하기 }
        phrases: [pen & notebook|desk|please|need|notepad|borrow, have|get|like pen]
        follow_up: Do you need something to write with?
      - label: { en: Ask for a notebook, ko: 공책 요청하기 }
        phrases: [notebook|notepad, note book]
        follow_up: What else do you need for your desk?
    model_answers:
      - Can I have a pen and a notebook, please?
      - I need a notebook. Could I get a pen, too?
    translation:
      title: 책상에 필요한 물건
      prompt: 새 책상에 아무것도 없어요. 사무 담당자에게 펜과 공책을 달라고 하세요.
      opening_line: 자리는 괜찮으세요? 필요한 게 있나요?
      model_answers:
        - 펜하고 공책 좀 주시겠어요?
        - 공책이 필요해요. 펜도 받을 수 있을까요?

  - id: en-a1-work-sales-report
    title: The sales report
    icon: document-text
    register: polite
    partner: Coworker
    prompt: Your coworker has the sales report. Ask her for it. Say when you need it.
    opening_line: Hi! Are you looking for me?
    objectives:
      - label: { en: Ask for the report, ko: 보고서 요청하기 }
        phrases: [report]
        follow_up: What do you need from me?
      - label: { en: Say when you need it, ko: 언제 필요한지 말하기 }
        phrases: [$time|$day & report, need it ... $time|$day]
        follow_up: When do you need it?
    model_answers:
      - Yes. Can you send me the sales report today, please?
      - Could I have the report? I need it by three.
    translation:
      title: 매출 보고서
      prompt: 동료가 매출 보고서를 가지고 있어요. 보고서를 달라고 하고 언제 필요한지 말하세요.
      opening_line: 안녕하세요! 저 찾으셨어요?
      model_answers:
        - 네. 오늘 매출 보고서 좀 보내 주시겠어요?
        - 보고서 좀 받을 수 있을까요? 3시까지 필요해요.

  - id: en-a1-work-dead-laptop
    title: Low battery
    icon: battery-dead
    register: casual
    partner: Coworker
    prompt: Your laptop battery is low. Your coworker has a charger. Ask to borrow it. Say how long you need it.
    opening_line: You look worried. What's up?
    objectives:
      - label: { en: Ask for the charger, ko: 충전기 빌리기 }
        phrases: [charger|cable]
        follow_up: What do you need?
      - label: { en: Say how long, ko: 얼마 동안 쓸지 말하기 }
        phrases: [$duration, until|till]
        follow_up: How long do you need it?
    model_answers:
      - Can I borrow your charger for an hour?
      - I need a charger. Could I use yours for thirty minutes?
    translation:
      title: 배터리가 없어요
      prompt: 노트북 배터리가 얼마 안 남았어요. 동료에게 충전기가 있어요. 빌려 달라고 하고 얼마 동안 쓸지 말하세요.
      opening_line: 표정이 안 좋네요. 무슨 일이에요?
      model_answers:
        - 충전기 한 시간만 빌릴 수 있을까요?
        - 충전기가 필요해요. 30분만 써도 될까요?

  - id: en-a1-work-meeting-chairs
    transfer_of: en-a1-work-empty-desk
    title: Not enough chairs
    icon: easel
    register: polite
    partner: Building manager
    prompt: Your meeting starts soon. Room B needs three more chairs. Call the building manager and ask for them. Say which room.
    opening_line: Building services. How can I help?
    objectives:
      - label: { en: Ask for chairs, ko: 의자 요청하기 }
        phrases: [chair]
        follow_up: What can I bring you?
      - label: { en: Say which room, ko: 어느 회의실인지 말하기 }
        phrases: [room b]
        follow_up: Which room is it?
    model_answers:
      - Hi, can we have three more chairs in Room B, please?
      - Hello, I'm in Room B. Could you bring three more chairs?
    translation:
      title: 의자가 모자라요
      prompt: 곧 회의가 시작돼요. B 회의실에 의자가 세 개 더 필요해요. 건물 관리자에게 전화해서 의자를 달라고 하고 어느 방인지 말하세요.
      opening_line: 시설팀입니다. 무엇을 도와드릴까요?
      model_answers:
        - 안녕하세요, B 회의실에 의자 세 개 더 주시겠어요?
        - 여보세요, B 회의실인데요. 의자 세 개 더 가져다주시겠어요?

  - id: en-a1-work-team-pizza
    transfer_of: en-a1-work-sales-report
    title: Pizza for the team
    icon: pizza
    register: polite
    partner: Pizza shop worker
    prompt: Your team is working late. Call a pizza shop. Ask for two pizzas. Say what time you want them.
    opening_line: Tony's Pizza. What would you like?
    objectives:
      - label: { en: Ask for two pizzas, ko: 피자 두 판 주문하기 }
        phrases: [pizza]
        follow_up: How many pizzas would you like?
      - label: { en: Say what time, ko: 받을 시간 말하기 }
        phrases: [$clock_time, in $duration, for seven|eight|nine|six, now]
        follow_up: What time do you want them?
    model_answers:
      - I'd like two cheese pizzas for seven o'clock, please.
      - Can we get two large pizzas by eight o'clock?
    translation:
      title: 팀원들과 먹을 피자
      prompt: 팀이 야근 중이에요. 피자 가게에 전화해서 피자 두 판을 주문하고 몇 시에 받고 싶은지 말하세요.
      opening_line: 토니스 피자입니다. 뭘 주문하시겠어요?
      model_answers:
        - 7시에 치즈 피자 두 판 부탁드려요.
        - 8시까지 라지 피자 두 판 받을 수 있을까요?

  - id: en-a1-work-guest-wifi
    transfer_of: en-a1-work-dead-laptop
    title: In a client's meeting room
    icon: wifi
    register: polite
    partner: Client's assistant
    prompt: You are waiting in a client's meeting room. Ask for the Wi-Fi password. Ask for a drink, too.
    opening_line: Ms. Green will be here soon. Can I get you anything?
    objectives:
      - label: { en: Ask for the password, ko: 비밀번호 묻기 }
        phrases: [password|wifi, wi fi]
        follow_up: Do you need to use the Wi-Fi?
      - label: { en: Ask for a drink, ko: 음료 부탁하기 }
        phrases: [$drink]
        follow_up: Would you like something to drink?
    model_answers:
      - Could I have the Wi-Fi password and some water, please?
      - I'd like a coffee, please. Can I get the Wi-Fi password, too?
    translation:
      title: 거래처 회의실에서
      prompt: 거래처 회의실에서 기다리고 있어요. 와이파이 비밀번호를 알려 달라고 하고 마실 것도 부탁하세요.
      opening_line: 그린 씨가 곧 오실 거예요. 필요한 게 있으세요?
      model_answers:
        - 와이파이 비밀번호하고 물 좀 부탁드려도 될까요?
        - 커피 한 잔 부탁드려요. 와이파이 비밀번호도 알 수 있을까요?
