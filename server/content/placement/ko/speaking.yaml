first:
  - id: ko-speaking-good-day
    text: 최근에 기분이 좋았던 날에 대해 말하세요. 무엇을 했어요? 왜 좋았어요?
    topic: [날|그날|하루|기분|생일|주말|최근, $past_time, $weekday]
    points: [[-었], [$reason, $feeling, $impression]]
  - id: ko-speaking-place
    text: 좋아하는 장소에 대해 말하세요. 지난번에 거기에서 무엇을 했어요? 왜 좋아해요?
    topic: [장소|곳|거기|공간|한강|바다|산, $place, $city]
    points: [[-었], [$reason, $feeling, $impression, $liking]]
  - id: ko-speaking-purchase
    text: 최근에 산 물건에 대해 말하세요. 왜 샀어요? 써 보니까 어때요?
    topic: [사다|구입|구매|장만|주문|가격|물건|비싸다|싸다]
    points: [[-었], [$reason, $feeling, $impression, 만족|후회]]

easier:
  - id: ko-speaking-introduction
    text: 자기소개를 하세요. 어느 나라 사람이에요? 무엇을 좋아해요?
    topic: [이름|저|사람, $origin]
    points: [[사람|살다, $origin, $country], [$liking, 취미]]
  - id: ko-speaking-morning
    text: 아침에 보통 뭐 해요? 무엇을 먹거나 마셔요?
    topic: [아침|일어나다|먹다|마시다|씻다|샤워]
    points: [[$verb], [먹다|마시다, $food, $drink]]
  - id: ko-speaking-friend
    text: 친구에 대해 말하세요. 친구하고 같이 뭐 해요?
    topic: [친구|우리|같이]
    points: [[친구|이름], [같이|함께|우리|하고]]

harder:
  - id: ko-speaking-phones
    text: 스마트폰은 우리 삶을 더 좋게 만들었을까요? 자신의 의견과 반대하는 사람들의 이유를 말하세요.
    topic: [스마트폰|휴대폰|핸드폰|화면|기기|기술|인터넷|정보|연락]
    points: [[$opinion, $reason], [$contrast, 반대|우려|비판|지적]]
  - id: ko-speaking-salary
    text: 직업을 고를 때 연봉과 보람 중 무엇이 더 중요할까요? 자신의 의견과 반대하는 사람들의 이유를 말하세요.
    topic: [직업|연봉|보람|돈|월급|직장|수입|일하다]
    points: [[$opinion, $reason, 중요하다], [$contrast, 반대|우려|비판|지적]]
  - id: ko-speaking-transport
    text: 대중교통은 무료여야 할까요? 자신의 의견과 반대하는 사람들의 이유를 말하세요.
    topic: [대중교통|교통|무료|요금|버스|지하철|세금|자동차]
    points: [[$opinion, $reason, -어야], [$contrast, 반대|우려|비판|지적]]
