missions:
  - id: en-b1-day-trip
    title: Plan tomorrow's trip
    icon: partly-sunny
    goal: travel
    skill: en-b1-conditions
    shared_goal: Agree on the one trip that you can take together tomorrow.
    shared_goal_translation: 내일 함께 갈 수 있는 여행 하나를 정하세요.
    options: { Island tour: [island], Mountain hike: [mountain|hike], Castle visit: [castle], Cave walk: [cave], Vineyard ride: [vineyard] }
    roles:
      - key: guidebook
        name: The guidebook reader
        phrases: ["If it's windy, they'll cancel it.", "It runs unless…", "What's the forecast for tonight?", "That depends on the day."]
      - key: forecast
        name: The weather watcher
        phrases: ["What happens if it rains?", "We can go as long as…", "If we go there, when will we get back?", "It might be a problem."]
    clues:
      - facts:
          guidebook: The island tour is cancelled if the wind is over 30 km/h. The mountain hike is cancelled if it is over 50 km/h.
          forecast: Tomorrow will be sunny, with winds of 40 km/h.
        excludes: [Island tour]
        phrases: [wind|windy]
      - facts:
          guidebook: The cave closes if it has rained in the last 24 hours. The other trips run in any rain.
          forecast: It will rain heavily tonight, until about 3 am.
        excludes: [Cave walk]
        phrases: [rain|rainy|wet]
      - facts:
          guidebook: You must be back by 5 pm for your train home.
          forecast: The hotel's notice says that the vineyard ride returns at 6:30 pm and the mountain hike at 4:30 pm. The others return by 3 pm.
        excludes: [Vineyard ride]
        phrases: [back|return|late|train]
      - facts:
          guidebook: Tomorrow is Monday, and it is not a public holiday.
          forecast: The notice also says that the castle closes on Mondays unless it is a public holiday, and that the mountain path closes on Tuesdays.
        excludes: [Castle visit]
        phrases: [monday|holiday]
    solution: Mountain hike
    claims: [it return|finish|end at $number, back at $number, tomorrow is $weekday, it close|closed on $weekday,
      wind is|was $number, wind will be $number]
    true_values: ["4:30", "4", "16:30", "5", "40", is monday, close|closed on tuesday]
    explanation: The hike runs in winds of 40 km/h and after rain, is open on Mondays, and returns by 4:30 pm.

  - id: en-b1-apartment
    title: Rent an apartment
    icon: home
    goal: daily
    skill: en-b1-give-advice
    shared_goal: Decide which apartment to recommend to your friend Nora.
    shared_goal_translation: 친구 노라에게 추천할 집을 정하세요.
    options: { Oak Street: [oak], Church Road: [church], Bridge Lane: [bridge], King Avenue: [king], Market Square: [market] }
    roles:
      - key: colleague
        name: Nora's colleague
        phrases: ["She should avoid that one because…", "Are bills included?", "If I were her, I'd choose…", "How far is it from her office?"]
      - key: cousin
        name: Nora's cousin
        phrases: ["I wouldn't recommend it.", "How much can she spend?", "She'd better not take…", "Does it have a lift?"]
    clues:
      - facts:
          colleague: Nora can spend $1,000 a month, including bills.
          cousin: Oak Street is $900 plus $150 for bills. Bridge Lane is $850 plus $120. The other three are $980 with bills included.
        excludes: [Oak Street]
        phrases: [cheap|expensive|price|cost|budget|bill|afford|dollar]
      - facts:
          colleague: King Avenue is on the fourth floor with no lift. Bridge Lane is on the sixth floor with a lift. The rest are on the ground floor.
          cousin: Nora's father, who visits every week, can't climb stairs.
        excludes: [King Avenue]
        phrases: [stair|lift|floor|father|climb]
      - facts:
          colleague: Nora has just adopted a dog.
          cousin: Church Road allows cats but no other pets. Bridge Lane allows dogs but not cats. The rest allow any pet.
        excludes: [Church Road]
        phrases: [dog|pet|cat]
      - facts:
          colleague: Market Square is free from 1 July. Bridge Lane is free from 15 May. The rest are free now.
          cousin: Nora has to move in by 1 June.
        excludes: [Market Square]
        phrases: [june|july|move|free|available]
    solution: Bridge Lane
    claims: [$number dollar, cost $number, on ground|fourth floor, free|available from $month,
      free|available from $number $month, it allow cat]
    true_values: ["850", eight fifty, "120", one twenty, "970", nine seventy, "1,000", 15 may, 1 june, june]
    explanation: Bridge Lane costs $970 with bills, has a lift, allows dogs, and is free from 15 May.

  - id: en-b1-wrong-delivery
    title: Put a wrong order right
    icon: cube
    goal: work
    skill: en-b1-apologise-and-fix
    shared_goal: A client received the wrong chairs. Agree on the one remedy that you can offer.
    shared_goal_translation: 고객에게 의자가 잘못 배송됐어요. 제안할 수 있는 해결책 하나를 정하세요.
    options: { Ship from the factory: [factory], Send the showroom chairs: [showroom], Rent chairs locally: [rent|rental], Give a refund: [refund] }
    roles:
      - key: account
        name: The account manager
        phrases: ["I'm sorry, I typed the wrong code.", "What I can do is…", "When could they get there?", "The client won't accept that."]
      - key: warehouse
        name: The warehouse lead
        phrases: ["I should have checked the order.", "How many do they need?", "Let me make up for it.", "Would it help if we…?"]
    clues:
      - facts:
          account: The client needs the chairs for a conference on Thursday morning.
          warehouse: Today is Monday. Factory chairs take four days to arrive, showroom chairs one day, and rented chairs two.
        excludes: [Ship from the factory]
        phrases: [thursday|late|day|fast|conference, on|in time]
      - facts:
          account: The client needs 60 matching chairs. The showroom has 45 chairs, the rental shop 80 and the factory 500.
        excludes: [Send the showroom chairs]
        phrases: [enough|sixty|eighty|matching, forty five]
      - facts:
          account: A refund would cost $3,000, factory shipping $900, renting $1,400 and sending the showroom chairs $200.
          warehouse: The director says that the remedy may cost $1,500 at most.
        excludes: [Give a refund]
        phrases: [cheap|expensive|price|cost|budget|dollar|limit]
    solution: Rent chairs locally
    claims: [$number dollar, cost $number, $number chair, conference is on $weekday, arrive|deliver on $weekday]
    true_values: ["1,400", fourteen hundred, "1,500", fifteen hundred, "60", "80", wednesday, conference is on thursday]
    explanation: The rental shop has 80 chairs, delivers on Wednesday, and costs $1,400, which is within the limit.

  - id: en-b1-tour-guide
    title: Hire a tour guide
    icon: briefcase
    goal: interview
    skill: en-b1-describe-experience
    shared_goal: You each interviewed the same four people. Choose the one who has all the experience that the job needs.
    shared_goal_translation: 같은 지원자 네 명을 각자 면접했어요. 필요한 경력을 모두 갖춘 한 명을 고르세요.
    options: { Daniel: [daniel], Emma: [emma], Lucas: [lucas|lukas], Sophie: [sophie|sofie] }
    roles:
      - key: recruiter
        name: The recruiter
        phrases: ["Has she ever worked abroad?", "He has led tours for three years.", "When did she take the course?", "What came of that?"]
      - key: senior-guide
        name: The senior guide
        phrases: ["How long has he been a guide?", "She has never done that.", "Where has he lived?", "That taught her how to…"]
    clues:
      - facts:
          recruiter: Daniel has led tours for five years, Emma for one, Lucas for three and Sophie for two.
          senior-guide: A new guide must have led tours for at least two years.
        excludes: [Emma]
        phrases: [experience|lead, $number year]
      - facts:
          recruiter: The guide must have lived in a Spanish-speaking country.
          senior-guide: Daniel has lived in Japan and has had holidays in Spain. Emma has lived in Spain, Lucas in Mexico, and Sophie in Canada and Argentina.
        excludes: [Daniel]
        phrases: [spanish|spain|argentina|live|abroad]
      - facts:
          recruiter: A first-aid certificate is valid for 24 months, and the guide needs a valid one today.
          senior-guide: Lucas got his first-aid certificate 30 months ago. Sophie got hers 18 months ago. Daniel and Emma got theirs last spring.
        excludes: [Lucas]
        phrases: [aid|certificate|valid|expire]
    solution: Sophie
    claims: [$number year of experience, tour|guide for $number year, certificate $number month ago,
      live in spain|mexico|japan]
    true_values: ["2", "18"]
    explanation: Sophie has led tours for two years, has lived in Argentina, and has a valid first-aid certificate.

  - id: en-b1-elective
    title: Pick a course together
    icon: school
    goal: study
    skill: en-b1-ask-indirectly
    shared_goal: Find the one course that you can both take next term.
    shared_goal_translation: 다음 학기에 두 사람 모두 들을 수 있는 과목 하나를 찾으세요.
    options: { Psychology: [psychology], Marketing: [marketing], Photography: [photography], History: [history], Economics: [economics|economy] }
    roles:
      - key: timetable
        name: The timetable keeper
        phrases: ["Do you know if there's an exam?", "Could you tell me when you work?", "Do you mean that…?", "I wonder how many seats are left."]
      - key: handbook
        name: The handbook reader
        phrases: ["Could you tell me when it meets?", "I'd like to know whether you've passed…", "So, just to check…", "Do you know how much it costs?"]
    clues:
      - facts:
          timetable: Psychology meets on Monday mornings, Marketing on Wednesday evenings, History on Wednesday mornings, and the other two on Fridays.
          handbook: You work every evening except Friday.
        excludes: [Marketing]
        phrases: [evening|wednesday|job|schedule|timetable]
      - facts:
          timetable: You have passed Academic Writing, but you have never taken Statistics.
          handbook: Economics requires a pass in Statistics. History requires a pass in Academic Writing. You have passed both.
        excludes: [Economics]
        phrases: [statistics|writing|require|pass]
      - facts:
          timetable: Psychology has one seat left and History has two. The others have plenty.
        excludes: [Psychology]
        phrases: [seat|place|space|full]
      - facts:
          timetable: You can spend $50 on materials at most.
          handbook: Materials cost $200 for Photography, $45 for History and $30 for each of the others.
        excludes: [Photography]
        phrases: [cheap|expensive|price|cost|material|afford|dollar]
    solution: History
    claims: [$number dollar, cost $number, it meet|is on $weekday, it meet|is in|on evening, wednesday evening,
      it has $number seat, it require|need statistics]
    true_values: ["45", "50", 2 seat, meet|is on wednesday]
    explanation: History meets in the morning, needs only Academic Writing, has two seats left, and costs $45.
