first:
  - id: en-writing-trip
    text: Write about a trip you remember. Where did you go? What happened? Why do you remember it?
    topic: [trip|travel|visit|holiday|vacation|journey|tour|flight|hotel|beach|mountain|island|abroad|city|village|went|drove|flew, go to, $city, $country, $transport]
    points: [[$past], [$reason, $feeling, $evaluation, remember|forget|memory|memorable|stay]]
  - id: en-writing-person
    text: Write about a person who is important to you. Who is it? What did you do together? Why are they important?
    topic: [he|she|him|her|his|person|friend|teacher|mentor|colleague|partner, $family]
    points: [[$past], [$reason, $feeling, $evaluation, teach|help|learn|owe|support]]
  - id: en-writing-learning
    text: Write about something you learned to do. How did you learn it? What was difficult?
    topic: [learn|teach|study|practise|lesson|class|course|skill|train|master, took up]
    points: [[$past], [difficult|hard|easy|struggle|problem|challenge|tough|tricky|mistake, $contrast, $inability]]

easier:
  - id: en-writing-weekend
    text: What do you do at the weekend? Who do you do it with?
    topic: [weekend|saturday|sunday, $hobby, $sport, $routine_verb, $place]
    points: [[$hobby, $sport, $routine_verb, i $verb], [with|alone|together|friend, $family]]
  - id: en-writing-home
    text: Where do you live? What do you like about it?
    topic: [live|home|house|flat|apartment|room|city|town|village, $city]
    points: [[live|home|house|flat|apartment, $city], [$liking, $evaluation, $reason]]
  - id: en-writing-food
    text: What food do you like? When do you eat it?
    topic: [food|eat|cook|dish|meal|delicious, $food, $fruit]
    points: [[$liking], [$time, $frequency, when|breakfast|lunch|dinner]]

harder:
  - id: en-writing-remote-work
    text: Should people be free to work from home every day? Weigh both sides, then give your own view.
    topic: [work|office|remote|home|employee|employer|colleague|commute|staff|company]
    points: [[$contrast], [$opinion, $reason, should]]
  - id: en-writing-tourism
    text: Should popular cities limit the number of tourists? Weigh both sides, then give your own view.
    topic: [tourist|tourism|visitor|city|resident|local|travel]
    points: [[$contrast], [$opinion, $reason, should]]
  - id: en-writing-degree
    text: Is a university degree still worth the cost? Weigh both sides, then give your own view.
    topic: [university|degree|college|student|graduate|education|tuition|study]
    points: [[$contrast], [$opinion, $reason, should|worth]]
