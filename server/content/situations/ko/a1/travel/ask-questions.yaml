skill: ko-a1-ask-questions
goal: travel
situations:
  - id: ko-a1-travel-airport-bus
    title: 공항버스 타기
    icon: bus
    register: polite
    partner: 안내 직원
    prompt: 인천공항에 도착했어요. 명동까지 버스로 가요. 버스 타는 곳과 요금을 물어보세요.
    opening_line: 안녕하세요. 무엇을 도와드릴까요?
    objectives:
      - label: { en: Ask where to catch the bus, ko: 버스 타는 곳 묻기 }
        phrases: [버스|정류장|타다|명동 & $ask_place]
        follow_up: 어디를 찾으세요?
      - label: { en: Ask the fare, ko: 요금 묻기 }
        phrases: [$ask_price]
        follow_up: 요금은 아세요?
    model_answers:
      - 명동 가는 버스는 어디에서 타요? 얼마예요?
      - 버스 정류장이 어디예요? 명동까지 요금이 얼마예요?
    translation:
      title: Catching the airport bus
      prompt: You have arrived at Incheon Airport. You are going to Myeongdong by bus. Ask where to catch it and what the fare is.
      opening_line: Hello. How can I help you?
      model_answers:
        - Where do I catch the bus to Myeongdong? How much is it?
        - Where is the bus stop? What is the fare to Myeongdong?

  - id: ko-a1-travel-hotel-breakfast
    title: 호텔 아침 식사
    icon: cafe
    register: polite
    partner: 호텔 직원
    prompt: 내일 호텔에서 아침을 먹어요. 그런데 시간과 장소를 몰라요. 직원에게 둘 다 물어보세요.
    opening_line: 열쇠 여기 있습니다. 더 궁금한 거 있으세요?
    objectives:
      - label: { en: Ask when breakfast is, ko: 아침 식사 시간 묻기 }
        phrases: [아침|조식|식사|식당|먹다|밥 & $ask_time]
        follow_up: 아침 식사 시간은 아세요?
      - label: { en: Ask where it is, ko: 장소 묻기 }
        phrases: [$ask_place]
        follow_up: 식당 위치는 아세요?
    model_answers:
      - 아침 식사는 몇 시예요? 식당은 어디예요?
      - 아침은 언제 먹을 수 있어요? 식당이 몇 층에 있어요?
    translation:
      title: Hotel breakfast
      prompt: You are having breakfast at the hotel tomorrow, but you don't know the time or the place. Ask the receptionist about both.
      opening_line: Here is your key. Do you have any other questions?
      model_answers:
        - What time is breakfast? Where is the restaurant?
        - When can I have breakfast? Which floor is the restaurant on?

  - id: ko-a1-travel-hanbok-rental
    title: 한복 빌리기
    icon: shirt
    register: polite
    partner: 한복 가게 직원
    prompt: 경복궁 앞에서 한복을 빌려요. 가격을 물어보세요. 가게가 문 닫는 시간도 물어보세요.
    opening_line: 어서 오세요. 이 한복 예쁘지요?
    objectives:
      - label: { en: Ask the price, ko: 가격 묻기 }
        phrases: [$ask_price]
        follow_up: 가격은 보셨어요?
      - label: { en: Ask the closing time, ko: 문 닫는 시간 묻기 }
        phrases: [닫다|까지|끝나다 & $ask_time]
        follow_up: 문 닫는 시간은 아세요?
    model_answers:
      - 이 한복 얼마예요? 몇 시에 문을 닫아요?
      - 하루에 얼마예요? 가게는 몇 시까지 해요?
    translation:
      title: Renting a hanbok
      prompt: You are renting a hanbok near Gyeongbokgung. Ask the price. Ask what time the shop closes too.
      opening_line: Welcome. Isn't this hanbok pretty?
      model_answers:
        - How much is this hanbok? What time do you close?
        - How much is it for a day? How late is the shop open?

  - id: ko-a1-travel-namsan-cable-car
    transfer_of: ko-a1-travel-airport-bus
    title: 남산 케이블카
    icon: trail-sign
    register: polite
    partner: 관광 안내원
    prompt: 남산에서 케이블카를 찾고 있어요. 안내원이 와요. 케이블카 위치와 표 가격을 물어보세요.
    opening_line: 길을 찾으세요?
    objectives:
      - label: { en: Ask where the cable car is, ko: 케이블카 위치 묻기 }
        phrases: [케이블카 & $ask_place]
        follow_up: 뭘 찾으세요?
      - label: { en: Ask the ticket price, ko: 표 가격 묻기 }
        phrases: [$ask_price]
        follow_up: 표는 사셨어요? 가격은 아세요?
    model_answers:
      - 네, 케이블카가 어디에 있어요? 표는 얼마예요?
      - 케이블카는 어디에서 타요? 한 사람에 얼마예요?
    translation:
      title: The Namsan cable car
      prompt: You are looking for the cable car at Namsan. A tourist guide comes over. Ask where the cable car is and what a ticket costs.
      opening_line: Do you need directions?
      model_answers:
        - Yes, where is the cable car? How much is a ticket?
        - Where do I get on the cable car? How much is it per person?

  - id: ko-a1-travel-folk-village-show
    transfer_of: ko-a1-travel-hotel-breakfast
    title: 민속촌 공연
    icon: musical-notes
    register: polite
    partner: 민속촌 직원
    prompt: 민속촌에서 오늘 춤 공연이 있어요. 꼭 보고 싶어요. 공연 시간과 장소를 물어보세요.
    opening_line: 어서 오세요. 뭘 도와드릴까요?
    objectives:
      - label: { en: Ask when the show is, ko: 공연 시간 묻기 }
        phrases: [$ask_time]
        follow_up: 공연 시간은 아세요?
      - label: { en: Ask where it is, ko: 공연 장소 묻기 }
        phrases: [$ask_place]
        follow_up: 공연 장소는 아세요?
    model_answers:
      - 춤 공연은 몇 시에 시작해요? 어디에서 해요?
      - 오늘 공연이 언제예요? 장소는 어디예요?
    translation:
      title: The folk village show
      prompt: There is a dance show at the folk village today. You really want to see it. Ask when and where it is.
      opening_line: Welcome. How can I help you?
      model_answers:
        - What time does the dance show start? Where is it held?
        - When is today's show? And where is it?

  - id: ko-a1-travel-gyeongju-bicycle
    transfer_of: ko-a1-travel-hanbok-rental
    title: 경주에서 자전거 타기
    icon: bicycle
    register: polite
    partner: 자전거 가게 주인
    prompt: 경주에서 자전거를 빌려서 첨성대에 가요. 자전거 요금을 물어보세요. 첨성대 위치도 물어보세요.
    opening_line: 자전거 빌리러 오셨어요?
    objectives:
      - label: { en: Ask the price, ko: 요금 묻기 }
        phrases: [$ask_price]
        follow_up: 요금은 보셨어요?
      - label: { en: Ask where Cheomseongdae is, ko: 첨성대 위치 묻기 }
        phrases: [첨성대 & $ask_place]
        follow_up: 어디에 가세요? 길은 아세요?
    model_answers:
      - 네, 한 시간에 얼마예요? 첨성대는 어디에 있어요?
      - 이 자전거는 하루에 얼마예요? 그리고 첨성대에 어떻게 가요?
    translation:
      title: Cycling in Gyeongju
      prompt: You are renting a bicycle in Gyeongju to ride to Cheomseongdae. Ask how much it costs. Ask where Cheomseongdae is too.
      opening_line: Have you come to rent a bicycle?
      model_answers:
        - Yes, how much is it for an hour? Where is Cheomseongdae?
        - How much is this bicycle for a day? And how do I get to Cheomseongdae?
