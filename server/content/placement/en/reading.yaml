# B1
first:
  - id: en-reading-gym
    text: The pool will be closed for repairs throughout March. Members may use the pool at our Hill Road centre at no extra cost, as long as they book a day ahead. Fitness classes here are not affected.
    questions:
      - question: What must members do to swim in March?
        answer: Make a reservation in advance
        distractors: [Pay a small fee, Join a fitness class, Change their membership]
  - id: en-reading-jacket
    text: I ordered this jacket for a walking holiday. It arrived later than promised, though still in time, and the colour is just like the photo. Sadly, I was wet through after ten minutes of light rain, so it's going back.
    questions:
      - question: Why is the writer returning the jacket?
        answer: It lets water in
        distractors: [It came late, It is too light, It looks different]
  - id: en-reading-report
    text: Sam, thanks for offering to finish the report. I've managed to do it myself, so don't worry about that. It would help if you could look through the figures before I send it to the client, though.
    questions:
      - question: What does the writer want Sam to do?
        answer: Check the numbers
        distractors: [Finish the report, Email the client, Draw some pictures]

# A2
easier:
  - id: en-reading-museum
    text: The museum is open from Tuesday to Sunday. Tickets are five pounds, but on Fridays you don't pay. Saturday is our busiest day.
    questions:
      - question: When is the museum free?
        answer: On Friday
        distractors: [On Monday, On Sunday, On Saturday]
  - id: en-reading-note
    text: Mia, I'm working late. I fed the cat and your dinner is in the fridge. Please wash the dishes. I'll go shopping tomorrow. Dad
    questions:
      - question: What does Mia need to do?
        answer: Clean the plates
        distractors: [Feed the cat, Cook the dinner, Go to the shops]
  - id: en-reading-holiday
    text: We're in Spain! The hotel is small and the food is just OK. It was cold yesterday. But the beach is wonderful, and we go there every day.
    questions:
      - question: What does the writer like best?
        answer: The beach
        distractors: [The food, The hotel, The weather]

# One B2 question, then one C1 question.
harder:
  - id: en-reading-targets
    text: Hospitals told to cut waiting times duly did so, in some cases by keeping patients in ambulances, where the clock had yet to start. It is tempting to put this down to a few unscrupulous managers. Tempting, but complacent. Any measure on which careers hinge will sooner or later part company with the thing it was meant to track.
    questions:
      - question: How did some hospitals meet the target?
        answer: By delaying when a wait began
        distractors: [By buying more ambulances, By replacing dishonest managers, By treating patients more quickly]
      - question: Why is the usual explanation “complacent”?
        answer: It misses a basic flaw
        distractors: [It is too harsh on staff, It relies on outdated data, It ignores what patients want]
  - id: en-reading-translation
    text: A translation is commonly praised for reading as though it had been written in English. The compliment is a backhanded one. Such fluency tends to be bought by planing away whatever was most distinctive in the original, so that readers who fancy they have travelled have scarcely left home.
    questions:
      - question: What do fluent translations often lose?
        answer: The original's character
        distractors: [The critics' approval, The reader's attention, The details of the storyline]
      - question: What does the writer suggest about their readers?
        answer: They meet less that is foreign than they think
        distractors: [They would rather read than go abroad, They are too demanding about good style, They secretly prefer books written in English]
  - id: en-reading-repair
    text: Manufacturers, having long resisted the right to repair, now profess to embrace it. Spare parts are indeed on sale, albeit at prices that make a new device look a bargain. Campaigners who hail this as a change of heart might reflect that conceding a principle is often the cheapest way to forestall a law.
    questions:
      - question: What is the problem with the spare parts?
        answer: They cost too much
        distractors: [They rarely fit, They are hard to find, They are of poor quality]
      - question: Why does the writer think manufacturers gave way?
        answer: To head off rules
        distractors: [To obey a recent law, To cut production costs, To reward loyal campaigners]
