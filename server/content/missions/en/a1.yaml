missions:
  - id: en-a1-hotel
    title: Choose a hotel
    icon: bed
    goal: travel
    skill: en-a1-ask-for-information
    shared_goal: Find one hotel that fits both of you.
    shared_goal_translation: 두 사람 모두에게 맞는 호텔 하나를 찾으세요.
    options: { Harbour Inn: [harbour|harbor], City Hotel: [city], Park Lodge: [park|lodge], Sunset House: [sunset] }
    roles:
      - key: planner
        name: The planner
        phrases: ["How much is it?", "What day do we arrive?", "When does the desk close?", "That is too expensive."]
      - key: finder
        name: The finder
        phrases: ["How much can we pay?", "What time do we arrive?", "Is it full on that day?", "It is $110 a night."]
    clues:
      - facts:
          planner: You can pay $140 a night, but no more.
          finder: Harbour Inn is $110 a night. City Hotel is $180. Park Lodge is $130. Sunset House is $95.
        excludes: [City Hotel]
        phrases: [cheap|expensive|price|cost|budget|money|pay|dollar]
      - facts:
          planner: You get to the hotel at 11 pm.
          finder: The desk closes at 9 pm at Sunset House and at midnight at Park Lodge. The other two never close.
        excludes: [Sunset House]
        phrases: [late|close|open|midnight|desk|pm|eleven]
      - facts:
          planner: Harbour Inn is full on Friday. Park Lodge is full on Sunday. The other two have rooms every day.
          finder: You stay one night, on Friday.
        excludes: [Harbour Inn]
        phrases: [full|friday|room|available]
    solution: Park Lodge
    claims: [$number dollar, cost $number, close|open until|till|at $number, room|available|free|stay on|for $weekday,
      it on|for $weekday, full on friday]
    true_values: ["130", one thirty, "140", one forty, "12", open at 11, room|available|free|stay|it on|for friday]
    explanation: Park Lodge is $130, its desk is open until midnight, and it has a room on Friday.

  - id: en-a1-birthday-cake
    title: Order a birthday cake
    icon: gift
    goal: daily
    skill: en-a1-ask-for-things
    shared_goal: Choose one cake for Ben's birthday party.
    shared_goal_translation: 벤의 생일 파티에 쓸 케이크 하나를 고르세요.
    options: { Chocolate cake: [chocolate], Lemon cake: [lemon], Carrot cake: [carrot], Strawberry cake: [strawberry] }
    roles:
      - key: customer
        name: The customer
        phrases: ["Can I have a cake, please?", "Does it have nuts?", "That is too expensive.", "How big is it?"]
      - key: baker
        name: The baker
        phrases: ["How many people are coming?", "Which cake would you like?", "Can you tell me about Ben?", "Sorry, it has nuts."]
    clues:
      - facts:
          customer: Ten people are coming, and everyone wants cake.
          baker: The chocolate cake and the lemon cake are for 12 people. The carrot cake is for 10. The strawberry cake is for 6.
        excludes: [Strawberry cake]
        phrases: [big|small|people|enough|size|everyone]
      - facts:
          customer: Ben can't eat nuts. Eggs are OK.
          baker: The carrot cake has nuts. The lemon cake has a lot of eggs. The other two have milk.
        excludes: [Carrot cake]
        phrases: [nut|allergy|allergic]
      - facts:
          customer: You can pay $30, but no more. The shop window says the chocolate cake is $35 and the other cakes are $25.
        excludes: [Chocolate cake]
        phrases: [cheap|expensive|price|cost|money|pay|dollar]
    solution: Lemon cake
    claims: [$number dollar, cost $number, $number people, it has|contains nut]
    true_values: ["25", "30", "10", "12"]
    explanation: The lemon cake is big enough for ten people, has no nuts, and costs $25.

  - id: en-a1-meeting-day
    title: Find a day to meet
    icon: calendar
    goal: work
    skill: en-a1-routines
    shared_goal: Find one day when you two and your boss can meet at 2 pm in the meeting room.
    shared_goal_translation: 두 사람과 상사가 오후 2시에 회의실에서 만날 수 있는 요일을 찾으세요.
    options: { Monday: [monday], Tuesday: [tuesday], Wednesday: [wednesday], Thursday: [thursday], Friday: [friday] }
    roles:
      - key: designer
        name: The designer
        phrases: ["What do you do on Mondays?", "I work at home on that day.", "Is the room free?", "I am usually free then."]
      - key: seller
        name: The salesperson
        phrases: ["When do you work at home?", "I always visit customers then.", "When is the boss away?", "That day is good for me."]
    clues:
      - facts: { designer: You work at home every Monday. }
        excludes: [Monday]
        phrases: [home]
      - facts: { seller: You visit customers every Friday afternoon. }
        excludes: [Friday]
        phrases: [customer|visit]
      - facts: { designer: Your boss goes to the factory every Thursday. She is there all day. }
        excludes: [Thursday]
        phrases: [boss|factory]
      - facts: { seller: Another team uses the meeting room every Tuesday from 1 pm to 4 pm. }
        excludes: [Tuesday]
        phrases: [room|team]
      - facts:
          designer: On Wednesdays, you have a class from 9 am to 11 am.
          seller: On Wednesdays, you go to the gym at 6 pm.
        phrases: [free|busy|available|class|gym]
    solution: Wednesday
    claims: [meet|meeting|choose|decide|agree|pick ... it at $number, meet at $number, boss is at|in factory]
    true_values: ["2", "14"]
    explanation: On Wednesday at 2 pm, you are both free, the boss is in the office, and the room is empty.

  - id: en-a1-cafe-helper
    title: Hire a café helper
    icon: cafe
    goal: interview
    skill: en-a1-abilities
    shared_goal: Choose one person for the job at your café.
    shared_goal_translation: 카페에서 일할 사람 한 명을 고르세요.
    options: { Anna: [anna|ana], David: [david], Maria: [maria], Tom: [tom] }
    roles:
      - key: owner
        name: The owner
        phrases: ["Can Anna drive?", "Who can make coffee?", "Which day do we need help?", "She can't work on that day."]
      - key: chef
        name: The chef
        phrases: ["What do we need?", "He can cook, but he can't drive.", "Who can work on Sunday?", "Can you say that again?"]
    clues:
      - facts:
          owner: The helper must make coffee. The helper doesn't have to cook.
          chef: Anna can cook and make coffee. David can cook, but he can't make coffee. Maria and Tom can make coffee, but they can't cook.
        excludes: [David]
        phrases: [coffee]
      - facts:
          owner: The helper must drive to the market.
          chef: Anna, David and Maria can drive. Tom can't drive, but he can ride a bike.
        excludes: [Tom]
        phrases: [drive|car|market]
      - facts:
          owner: Anna can't work on Sundays. Maria can't work on Mondays. David and Tom can work every day.
          chef: You need the helper on Saturdays and Sundays only.
        excludes: [Anna]
        phrases: [sunday|saturday|weekend]
    solution: Maria
    claims: [can not drive, can not make coffee, can cook, can work on monday, can work every day,
      can not work on|at saturday|sunday|weekend]
    explanation: Maria can make coffee, can drive, and can work on Saturdays and Sundays.

  - id: en-a1-club
    title: Join a club together
    icon: people
    goal: study
    skill: en-a1-likes-and-wants
    shared_goal: Find one college club that you both like and can go to.
    shared_goal_translation: 두 사람 모두 좋아하고 참여할 수 있는 동아리 하나를 찾으세요.
    options: { Green Club: [green], Star Club: [star], River Club: [river], Friends Club: [friends club] }
    roles:
      - key: new-student
        name: The new student
        phrases: ["I don't like swimming.", "What do they do there?", "Do you like singing?", "When are you free?"]
      - key: classmate
        name: The classmate
        phrases: ["What do you like?", "I want to meet on another day.", "What day is the club?", "I don't want to sing."]
    clues:
      - facts:
          new-student: You don't like swimming, and you don't want a club that swims. You like cooking, walking and music.
          classmate: The River Club swims. The Green Club goes for walks.
        excludes: [River Club]
        phrases: [swim|walk]
      - facts:
          new-student: The Star Club sings. The Friends Club cooks.
          classmate: You don't like singing, and you don't want a club that sings. You like sports, walking and food.
        excludes: [Star Club]
        phrases: [sing|cook|food]
      - facts:
          new-student: The Green Club meets on Tuesdays. The Star Club meets on Mondays. The other two meet on Thursdays.
          classmate: You work all day on Tuesdays. You are free on the other days.
        excludes: [Green Club]
        phrases: [tuesday|thursday|free|busy]
    solution: Friends Club
    claims: [meet|cook|is on $weekday, meet|cook every $weekday, it|they|club swim|sing]
    true_values: [thursday]
    explanation: The Friends Club cooks, which you both like, and it meets on Thursdays, when you are free.
