missions:
  - id: en-b2-rebooking
    title: Rebook a cancelled flight
    icon: airplane
    goal: travel
    skill: en-b2-weigh-options
    shared_goal: Weigh up five routes and find the one that gets you both to the wedding.
    shared_goal_translation: 다섯 가지 경로를 따져 보고, 두 사람 모두 결혼식에 갈 수 있는 경로를 찾으세요.
    options: { Via Paris: [paris], Via London: [london], Via Dubai: [dubai], Via Toronto: [toronto], Via Madrid: [madrid] }
    roles:
      - key: at-the-desk
        name: The one at the airline desk
        phrases: ["The main advantage is…", "On the other hand, the connection is tight.", "That outweighs the extra cost.", "How long do we need to change planes?"]
      - key: on-the-phone
        name: The one calling the agency
        phrases: ["The drawback is that…", "It's cheaper, whereas the other is faster.", "On balance, I'd go for…", "When does that one land?"]
    clues:
      - facts:
          at-the-desk: On Saturday, the London route lands at 9 am, Paris at 10 am, Toronto at 11 am, Madrid at 11:30 am and Dubai at 1 pm.
          on-the-phone: The ceremony is at 3 pm on Saturday. You need an hour to clear the airport and two more to drive there.
        excludes: [Via Dubai]
        phrases: [late|ceremony|land|arrive, on|in time]
      - facts:
          at-the-desk: Your bags are checked through, which takes a connection of 75 minutes or more. You can't travel without them.
          on-the-phone: The connection is 55 minutes in Paris, 80 in Madrid, and over two hours on the other routes.
        excludes: [Via Paris]
        phrases: [connection|layover|bag|luggage|minute|tight]
      - facts:
          at-the-desk: With your passport, you need a transit visa for Canada, and you have none. You need no visa anywhere else.
        excludes: [Via Toronto]
        phrases: [visa|passport|transit]
      - facts:
          at-the-desk: The airline will refund $400 a person, and you can each add $200 at most.
          on-the-phone: A seat costs $640 via London, $590 via Madrid and $450 on each of the other routes.
        excludes: [Via London]
        phrases: [cheap|expensive|price|cost|budget|afford|dollar|refund]
    solution: Via Madrid
    claims: [$number dollar, cost $number, it land|arrive at $number, connection|layover is|of $number minute]
    true_values: ["590", five ninety, "400", "200", "190", "600", "1,180", "11:30", "11", "75", "80"]
    explanation: Via Madrid you reach the ceremony at 2:30 pm, have 80 minutes to connect, need no visa, and pay $590 each.

  - id: en-b2-references
    title: Check the references
    icon: document-text
    goal: interview
    skill: en-b2-report-speech
    shared_goal: One of you interviewed four candidates, and the other called their former managers. Find the only one who told the truth.
    shared_goal_translation: 한 사람은 지원자 네 명을 면접했고, 다른 사람은 전 직장 상사와 통화했어요. 사실대로 말한 단 한 명을 찾으세요.
    options: { Olivia: [olivia], Marcus: [marcus|markus], Helen: [helen], Victor: [victor|viktor] }
    roles:
      - key: interviewer
        name: The interviewer
        phrases: ["She claimed that she had…", "He told me that…", "Did her manager confirm that?", "To sum up, …"]
      - key: checker
        name: The reference checker
        phrases: ["According to his manager, …", "She mentioned that…", "What did he say about his team?", "That doesn't match what I heard."]
    clues:
      - facts:
          interviewer: 'Olivia: "I had twelve people reporting to me, and I left in March."'
          checker: 'Olivia''s manager: "She led two teams of four, and nobody else. She left at the end of the first quarter."'
        excludes: [Olivia]
        phrases: [team|twelve|eight]
      - facts:
          interviewer: 'Marcus: "I stayed for five years, and I doubled our sales."'
          checker: 'Marcus''s manager: "He was with us for a good half a decade. Under him, sales rose from $2 million to $3 million."'
        excludes: [Marcus]
        phrases: [sale|double|million]
      - facts:
          interviewer: 'Helen: "I cut waiting times by a quarter, and I was promoted twice."'
          checker: 'Helen''s manager: "Waits fell from 20 minutes to 15. She joined as an assistant, became a supervisor, and finally ran the branch."'
        phrases: [wait|quarter|promote|promotion|minute]
      - facts:
          interviewer: 'Victor: "I finished the project on time and under budget."'
          checker: 'Victor''s manager: "It was due in June and cost less than planned. We launched in August, the week he completed it."'
        excludes: [Victor]
        phrases: [late|project|august|deadline, on time]
    solution: Helen
    claims: [it|she double sale, from $number minute, to $number minute, promote once, promote $number times]
    true_values: ["20", "15", "2"]
    explanation: Helen told the truth. A fall from 20 minutes to 15 is a quarter, and her three jobs mean two promotions.

  - id: en-b2-dying-plants
    title: Explain the failed experiment
    icon: flask
    goal: study
    skill: en-b2-cause-and-effect
    shared_goal: Exactly one factor killed some of your seedlings, and it killed every tray that it reached. Work out which.
    shared_goal_translation: 단 하나의 요인 때문에 일부 모종이 죽었고, 그 요인에 노출된 모판은 모두 죽었어요. 어떤 요인인지 알아내세요.
    options: { The tap water: [water|tap], The fertiliser: [fertiliser|fertilizer], The lamp: [lamp], The cold window: [window|cold], The recycled soil: [soil] }
    roles:
      - key: morning
        name: The morning assistant
        phrases: ["That can't be the cause, since…", "It might be due to…", "Which trays were near the window?", "As a result, we can rule it out."]
      - key: evening
        name: The evening assistant
        phrases: ["If that had caused it, tray 2 would have died.", "What happened to tray 3?", "That would explain why…", "It's only a coincidence."]
    clues:
      - facts:
          morning: Tray 1 died and tray 2 survived. You didn't see the other three.
          evening: Tray 3 died and tray 4 survived. You didn't see the other three.
        phrases: [survive|alive|healthy|tray]
      - facts:
          morning: Trays 1, 3 and 4 got tap water. The rest got rainwater.
          evening: Trays 1, 2 and 3 got the fertiliser. The rest got none.
        excludes: [The tap water, The fertiliser]
        phrases: [rainwater, tray two|four]
      - facts:
          morning: Trays 1 and 5 were the only ones under the lamp.
          evening: Trays 3 and 5 were the only ones by the cold window.
        excludes: [The lamp, The cold window]
        phrases: [tray one|three]
      - facts:
          morning: Tray 1 had recycled soil and tray 2 had new soil. You don't know about the others.
          evening: Tray 3 had recycled soil and tray 4 had new soil. You don't know about the others.
        phrases: [common|both]
    solution: The recycled soil
    claims: [tray two|four die, tray one|three survive]
    explanation: The recycled soil is the only factor that both dead trays had and that neither surviving tray had.
