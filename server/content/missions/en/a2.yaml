missions:
  - id: en-a2-airport-ride
    title: Get to the airport
    icon: airplane
    goal: travel
    skill: en-a2-compare-and-choose
    shared_goal: Choose one way to get to the airport together.
    shared_goal_translation: 공항까지 함께 갈 교통편 하나를 고르세요.
    options: { Train: [train], Bus: [bus], Taxi: [taxi], Hotel shuttle: [shuttle, shuttle bus] }
    roles:
      - key: ticket-holder
        name: The ticket holder
        phrases: ["Which one is faster?", "The bus is cheaper than the train.", "How much money do we have?", "We have to be there by…"]
      - key: bag-packer
        name: The bag packer
        phrases: ["Which one is cheaper?", "It takes longer than the taxi.", "Can we take big bags?", "What time is it now?"]
    clues:
      - facts:
          ticket-holder: It is 7:00 now. You must be at the airport by 8:00.
          bag-packer: If you leave now, the taxi takes 30 minutes, the train 40, the shuttle 50 and the bus 80.
        excludes: [Bus]
        phrases: [fast|slow|minute|late|long|hour, on|in time]
      - facts:
          ticket-holder: For one person, the bus is $5, the train $12 and the shuttle $18. The taxi is $55 for the car.
          bag-packer: Together you have $40, and no bank card.
        excludes: [Taxi]
        phrases: [cheap|expensive|price|cost|money|pay|dollar|afford]
      - facts:
          ticket-holder: The train allows one big bag a person. The shuttle allows two. The bus and the taxi allow three.
          bag-packer: Together you have four big bags.
        excludes: [Train]
        phrases: [bag|luggage|suitcase]
    solution: Hotel shuttle
    claims: [$number dollar, cost $number, it take $number minute, it allow $number bag]
    true_values: ["18", "36", 40 dollar, 20 dollar, "50", 2 bag, 4 bag]
    explanation: The shuttle arrives at 7:50, costs $36 for two, and takes all four bags.

  - id: en-a2-lost-wallet
    title: Find the lost wallet
    icon: wallet
    goal: daily
    skill: en-a2-past-events
    shared_goal: You went to four places together yesterday. Work out where the wallet was left.
    shared_goal_translation: 어제 함께 네 곳에 갔어요. 지갑을 어디에 두고 왔는지 알아내세요.
    options: { The bakery: [bakery], The cinema: [cinema, movie theater|theatre], The museum: [museum], The restaurant: [restaurant] }
    roles:
      - key: owner
        name: The wallet's owner
        phrases: ["Where did we go after that?", "I paid with my wallet there.", "Where did we buy the postcard?", "Then I couldn't find it."]
      - key: friend
        name: The friend
        phrases: ["When did you last use it?", "First we went to…", "What happened next?", "What did you pay for?"]
    clues:
      - facts:
          owner: You took money from your wallet to buy a postcard. You don't remember where.
          friend: You went to the bakery first, and the museum second. The postcard is from the museum.
        excludes: [The bakery]
        phrases: [postcard]
      - facts:
          owner: When you arrived at the last place, your wallet was already missing. Your friend paid.
          friend: The third place was the restaurant, and the last place was the cinema.
        excludes: [The cinema]
        phrases: [missing|already|gone|before]
      - facts:
          owner: After the postcard, you paid for two bowls of soup with your wallet. You didn't use it again.
          friend: The museum has no café, and you ate nothing there.
        excludes: [The museum]
        phrases: [soup|pay|last]
    solution: The restaurant
    claims: [buy postcard there]
    explanation: The wallet was left at the restaurant. Its owner paid for the soup there, and it was already missing at the cinema.

  - id: en-a2-office-printer
    title: Fix the office printer
    icon: print
    goal: work
    skill: en-a2-explain-a-problem
    shared_goal: Find the one part of the printer that you need to change.
    shared_goal_translation: 프린터에서 교체해야 할 부품 하나를 찾으세요.
    options: { The ink: [ink], The cable: [cable], The paper tray: [tray], The fan: [fan] }
    roles:
      - key: worker
        name: The office worker
        phrases: ["The printer isn't working.", "There is a problem with the light.", "What does that mean?", "There is an error on the screen."]
      - key: support
        name: The help desk
        phrases: ["What's wrong with it?", "What colour is the light?", "What number is on the screen?", "When did it stop working?"]
    clues:
      - facts:
          worker: The light is orange, and it flashes.
          support: A red light means the cable or the ink. An orange light means the ink, the paper tray or the fan.
        excludes: [The cable]
        phrases: [light|orange|flash]
      - facts:
          worker: The screen shows error 24.
          support: Errors 10 to 19 mean the cable or the fan. Errors 20 to 29 can mean any part except the fan.
        excludes: [The fan]
        phrases: [error|screen|code, twenty four]
      - facts:
          worker: A sticker on the printer says that the part changed last week is tested and OK. It doesn't name the part.
          support: Your notes say that the ink was changed last week, and the paper tray two years ago.
        excludes: [The ink]
        phrases: [new|sticker|week|old|year]
    solution: The paper tray
    claims: [light is|was red|green|blue, error|code $number, error|code is|was $number]
    true_values: ["24", "20", "29"]
    explanation: You need to change the paper tray. The orange light rules out the cable, error 24 rules out the fan, and the ink is new.

  - id: en-a2-study-room
    title: Book a study room
    icon: library
    goal: study
    skill: en-a2-permission-and-rules
    shared_goal: Choose one library room for your study group tonight.
    shared_goal_translation: 오늘 저녁 스터디 모임에 쓸 도서관 방 하나를 고르세요.
    options: { Red Room: [red], Blue Room: [blue], Yellow Room: [yellow], White Room: [white] }
    roles:
      - key: leader
        name: The group leader
        phrases: ["Are we allowed to talk there?", "How many people can use it?", "We have to leave by…", "When do we finish?"]
      - key: member
        name: The group member
        phrases: ["You mustn't eat in that room.", "Can we stay late?", "Do we need to talk?", "Only four people can use it."]
    clues:
      - facts:
          leader: The group has to practise a presentation aloud. Nobody needs to eat.
          member: You mustn't talk in the Red Room. You mustn't eat in the Blue Room or the White Room. You can do both in the Yellow Room.
        excludes: [Red Room]
        phrases: [talk|speak|quiet|aloud|presentation]
      - facts:
          leader: There are six people in the group.
          member: Up to four people can use the Yellow Room, six the Blue Room, and ten each of the other two.
        excludes: [Yellow Room]
        phrases: [people|big|small|six|enough]
      - facts:
          leader: You have to leave the White Room by 8 pm, the Blue Room by 9:30 pm, and the other two by 11 pm.
          member: The group meets from 7 pm to 9 pm.
        excludes: [White Room]
        phrases: [late|close|open|leave|stay|pm|nine|until]
    solution: Blue Room
    claims: [$number people, open|stay|close until|till|at $number]
    true_values: ["6", "9", "9:30", "21"]
    explanation: In the Blue Room you can talk, six people are allowed, and you can stay until 9:30 pm.
