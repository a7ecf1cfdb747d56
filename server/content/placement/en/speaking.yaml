first:
  - id: en-speaking-good-day
    text: Talk about a good day you had recently. What did you do? Why was it good?
    topic: [day|morning|afternoon|evening|night|weekend|birthday, $past_time, $weekday]
    points: [[$past], [$reason, $feeling, $evaluation]]
  - id: en-speaking-place
    text: Talk about a place you like. What did you do there last time? Why do you like it?
    topic: [place|there|spot|visit|river|mountain|sea, $place, $city, $country]
    points: [[$past], [$reason, $feeling, $evaluation, $liking]]
  - id: en-speaking-purchase
    text: Talk about something you bought. Why did you buy it? Was it a good choice?
    topic: [buy|purchase|order|pay|spend|cost|shop|price|money|got]
    points: [[$past], [$reason, $feeling, $evaluation, regret|worth]]

easier:
  - id: en-speaking-introduction
    text: Say who you are. Where are you from? What do you like?
    topic: [name|from|live, i am]
    points: [[from|live|born, $country, $city], [$liking, hobby]]
  - id: en-speaking-morning
    text: What do you do in the morning? What do you eat or drink?
    topic: [morning|breakfast|wake, get up, $routine_verb, $drink]
    points: [[$routine_verb, i $verb], [eat|drink|breakfast, $food, $drink]]
  - id: en-speaking-friend
    text: Talk about a friend. What do you do together?
    topic: [friend|he|she|we]
    points: [[friend|he|she|name], [together|we|with]]

harder:
  - id: en-speaking-phones
    text: Have smartphones made life better or worse? Give your view, and say why some people disagree.
    topic: [phone|smartphone|screen|app|device|technology|online|internet|message]
    points: [[$opinion, $reason, better|worse], [$contrast, disagree|argue|critic]]
  - id: en-speaking-salary
    text: What matters more in a job, the pay or the purpose? Give your view, and say why some people disagree.
    topic: [job|pay|salary|money|purpose|work|career|income|meaning]
    points: [[$opinion, $reason, matter|important], [$contrast, disagree|argue|critic]]
  - id: en-speaking-transport
    text: Should public transport be free? Give your view, and say why some people disagree.
    topic: [transport|transportation|fare|bus|train|subway|ticket|car|traffic|free|tax]
    points: [[$opinion, $reason, should], [$contrast, disagree|argue|critic]]
