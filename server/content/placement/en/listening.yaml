# B1
first:
  - id: en-listening-dentist
    text: Hello, this is Park Dental. You were due to see us on Tuesday morning, but the dentist has to be away that day. We could fit you in on Wednesday afternoon. If that's fine, there's no need to call us back.
    questions:
      - question: You can go at the new time. What should you do?
        answer: Just turn up on Wednesday
        distractors: [Phone to say you agree, Wait for a second message, Go in on Tuesday to book it]
  - id: en-listening-train
    text: The ten fifteen to Oxford has been cancelled because of a fallen tree. Buses are waiting outside, although they take over two hours. If you wait for the eleven o'clock train, you'll still get there earlier.
    questions:
      - question: What is the quickest way to Oxford now?
        answer: The next train
        distractors: [The bus outside, The 10:15 train, A bus at 11:00]
  - id: en-listening-flat
    text: We nearly took the flat by the river. The rent was fine, and I didn't even mind the tiny kitchen. But I'd have spent an hour getting to work, so we've decided to keep looking.
    questions:
      - question: Why didn't the speaker take the flat?
        answer: It was a long way from the office
        distractors: [It cost too much, The kitchen was too small, Someone else took it first]

# A2
easier:
  - id: en-listening-meeting-place
    text: Hi, it's Tom. The café is closed today, so let's meet at the library. We can go to the park after that.
    questions:
      - question: Where will you meet Tom?
        answer: At the library
        distractors: [At the café, At the park, At Tom's house]
  - id: en-listening-shopping
    text: I'm at the supermarket. We have milk and eggs at home, so I'm only buying bread. The apples are too expensive.
    questions:
      - question: What is the speaker buying?
        answer: Bread
        distractors: [Milk, Eggs, Apples]
  - id: en-listening-commute
    text: I usually walk to work, or I go by bike. But it rained this morning and the bus was late, so I took a taxi.
    questions:
      - question: How did the speaker go to work today?
        answer: By taxi
        distractors: [By bus, By bike, On foot]

# One B2 question, then one C1 question.
harder:
  - id: en-listening-four-day-week
    text: When we brought in the four-day week, I was braced for a drop in output. It never materialised. What did catch us off guard was how much the newer staff missed those idle chats where you pick up the ropes. So I wouldn't turn the clock back, but I'd be wary of anyone selling it as a cure-all.
    questions:
      - question: What problem did the change cause?
        answer: Less informal learning
        distractors: [A fall in productivity, More time lost to chatting, Trouble hiring new staff]
      - question: What is the speaker's overall position?
        answer: In favour with reservations
        distractors: [Regretful but resigned to it, Keen for every firm to follow suit, Undecided until more is known]
  - id: en-listening-novel
    text: Critics have been falling over themselves to praise her new novel, and sentence by sentence it's hard to fault. Yet for all that polish, I never lost any sleep over what became of the characters. Her debut was all over the place, frankly, but it had a pulse. I'd trade this one for it in a heartbeat.
    questions:
      - question: What does the speaker dislike about the new novel?
        answer: It is not moving
        distractors: [It is badly written, It is hard to follow, It is too upsetting]
      - question: What does the speaker imply about the first novel?
        answer: Its energy outweighed its flaws
        distractors: [It deserved its poor reviews, Its pace was too fast to enjoy, It was more carefully put together]
  - id: en-listening-car-ban
    text: The council is quick to credit the car ban for the high street's revival, and takings are indeed up. But the ban happened to coincide with the opening of the new campus, which brought in four thousand students. I'm not saying it did nothing. I'd just hold off on the champagne until someone has teased the two apart.
    questions:
      - question: What does the speaker accept?
        answer: Sales are up
        distractors: [The ban has failed, Students oppose the ban, The council's figures are wrong]
      - question: What does the speaker think is needed?
        answer: Evidence of what caused the rise
        distractors: [An end to a local dispute, A delay to further building, More credit for the council]
