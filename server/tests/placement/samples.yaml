# Model-written answers to items of the bank, each imitating a learner of one level.
tuning:
  en-writing-trip:
    A1: I go to Busan. I go with my family. The beach is good. We eat fish. I am happy.
    A2: Last summer I went to Jeju with my friend. We swam in the sea and ate many seafood. It was very hot but it was fun. I want to go again.
    B1: Two years ago I went to Japan with my sister. On the second day we took the wrong train and arrived in a small village. At first we were worried because nobody spoke English, but an old woman helped us and gave us tea. I will never forget it because she was so kind.
    B2: Last autumn I travelled around Portugal on my own, which I had never done before. Although I had planned everything carefully, my luggage got lost on the first day and I had to manage without it for a week. Surprisingly, it turned out to be a good experience, because I realised how little I actually need.
    C1: The trip that has stayed with me longest was, ironically, a complete disaster. Having missed the last ferry off a remote Scottish island, we were forced to rely on the hospitality of a retired fisherman, whose stories kept us entertained until dawn. Had everything gone according to schedule, I would have come home with nothing but photographs, whereas that unexpected encounter fundamentally changed my attitude to travelling.
  en-writing-remote-work:
    A1: I like home. Work at home is good. Office is far. I am tired.
    B1: I think working from home is good because people can save time and money. They don't have to take the crowded subway every morning. But some people feel lonely and it is hard to talk with their team. So I think it is better to go to the office two days a week.
    C1: Admittedly, remote work spares employees an exhausting commute and tends to improve concentration. Nevertheless, treating it as an unconditional entitlement overlooks what is lost when colleagues never meet, particularly for newcomers, who learn by observation rather than instruction. On balance, I would argue that flexibility should be negotiated within teams, provided that performance is judged by results.
  en-speaking-purchase:
    A1: I buy a bag. It is black. It is cheap. I like my bag.
    B1: Last month I bought a bicycle because I wanted to get more exercise. It was a bit expensive, but I ride it to work every day, so I can save money on the bus. I think it was a good choice and I feel healthier than before.
    C1: I recently splashed out on a ridiculously expensive coffee machine, which I'd been eyeing for months. I justified it by calculating how much I was spending in cafés, although in hindsight that was wishful thinking. I should have considered the maintenance, but even so, it's arguably the most enjoyable investment I've ever made.
  ko-writing-trip:
    A1: 저는 부산에 가요. 친구하고 가요. 바다가 좋아요. 생선을 먹어요.
    A2: 작년에 친구하고 제주도에 갔어요. 바다에서 수영하고 회를 먹었어요. 날씨가 더웠지만 재미있었어요. 또 가고 싶어요.
    B1: 작년 여름에 동생과 경주에 갔어요. 둘째 날에 버스를 잘못 타서 작은 마을에 도착했어요. 길을 몰라서 걱정했는데 어떤 할머니가 정류장까지 데려다주셨어요. 그분이 정말 친절했기 때문에 지금도 잊을 수 없어요.
    B2: 지난가을에 처음으로 혼자 남해안을 여행했습니다. 계획을 꼼꼼하게 세웠는데도 첫날 가방을 잃어버리는 바람에 일주일 동안 짐 없이 지내야 했습니다. 처음에는 당황했지만 시간이 지나면서 생활하는 데 필요한 물건이 많지 않다는 것을 깨닫게 되었습니다.
    C1: 가장 오래 마음에 남은 여행은 역설적이게도 계획이 완전히 어긋났던 울릉도 여행이다. 풍랑으로 배가 끊기는 바람에 낯선 어부의 집에 신세를 질 수밖에 없었는데, 밤새 들은 이야기는 어떤 절경보다도 인상적이었다. 일정이 순조로웠다면 사진 몇 장을 남기는 데 그쳤을 것이다. 결국 여행의 본질은 예측할 수 없는 만남에 있다는 사실을 절감하게 되었다.
  ko-writing-remote-work:
    A1: 저는 집이 좋아요. 회사가 멀어요. 집에서 일해요. 좋아요.
    B1: 저는 재택근무가 좋다고 생각해요. 아침에 복잡한 지하철을 타지 않아도 되니까 시간을 아낄 수 있어요. 하지만 혼자 일하면 외롭고 동료와 이야기하기 어려워요. 그래서 일주일에 두 번은 회사에 가는 것이 좋겠어요.
    C1: 재택근무가 출퇴근 부담을 덜어 줄 뿐만 아니라 업무 집중도를 높인다는 점은 부인하기 어렵다. 반면 대면 교류가 줄어들수록 조직의 결속력이 약화되며, 특히 신입 사원은 성장할 기회를 잃기 쉽다. 따라서 일률적으로 보장하기보다는 직무의 특성을 고려하여 유연하게 운영하는 것이 바람직하다고 본다.
  ko-speaking-purchase:
    A1: 저는 가방을 사요. 가방이 예뻐요. 싸요. 좋아요.
    B1: 지난달에 운동을 하고 싶어서 자전거를 샀어요. 조금 비쌌지만 매일 회사에 갈 때 타니까 교통비를 아낄 수 있어요. 전보다 건강해진 것 같아서 아주 만족해요.
    C1: 얼마 전에 몇 달째 망설이던 커피 머신을 큰맘 먹고 장만했는데요. 카페에 쓰는 돈을 감안하면 오히려 경제적일 거라고 합리화했거든요. 막상 사용하다 보니 관리가 번거로울 뿐만 아니라 원두 비용도 만만치 않더라고요. 다만 아침이 여유로워진 만큼 후회하지는 않습니다.

# Written after the scales were fixed, for other items.
held_out:
  en-writing-person:
    A1: My mother is important. She is 60 years old. She cook very well. I love my mother.
    B1: The most important person for me is my grandfather. When I was a child, my parents were busy, so he looked after me. We often went fishing together and he told me funny stories. He taught me to be patient, and I still call him when I have a problem.
    C1: I owe more to my first manager than I ever managed to tell her. Rather than correcting my mistakes, she would ask deceptively simple questions until I had spotted them myself, which was infuriating at the time. Only when I began supervising others did I appreciate how much restraint that must have required, and her example continues to shape the way I handle disagreement.
  en-writing-tourism:
    A1: Many tourist come to my city. It is good. They buy food. I like tourist.
    B1: Tourists bring a lot of money to a city, and many people get jobs in hotels and restaurants. However, when there are too many visitors, the streets become dirty and prices go up. In my opinion, cities should limit the number only in summer, because local people need a quiet life too.
    C1: Few cities could afford to turn visitors away altogether, given that entire neighbourhoods depend on their spending. Yet unchecked tourism gradually erodes the very character that attracts it, as residents are priced out by short-term rentals. While a rigid quota would be difficult to enforce and might favour the wealthy, I believe some restriction is justified, ideally through levies whose proceeds are reinvested locally.
  en-speaking-good-day:
    A1: Sunday is good day. I meet my friend. We eat pizza. Very good.
    B1: Last Saturday was a really good day. I got up late and then I met an old friend who lives in another city. We had lunch and walked along the river. I was happy because we hadn't seen each other for a long time.
    C1: Oddly enough, it was a day when all my meetings fell through. Instead of catching up on paperwork, as I probably should have done, I wandered into an exhibition I'd been meaning to see for ages. What made it so satisfying was the sheer spontaneity, which is something my routine rarely allows.
  en-speaking-salary:
    A1: Money is important. I need money. I want a big house.
    B1: I think the pay is more important, because I have to take care of my family and everything is expensive these days. Some people say that you can't be happy if your job is boring. I understand that, but I can enjoy my hobbies after work.
    C1: I'd say purpose, although only once your basic needs have been met. Beyond that threshold, a higher salary tends to bring diminishing returns, whereas meaningful work sustains you through setbacks. Admittedly, critics would call that a privileged position, and employers do exploit people's dedication to justify underpaying them.
  ko-writing-person:
    A1: 우리 어머니예요. 어머니는 요리를 잘해요. 저는 어머니를 사랑해요.
    B1: 저에게 가장 소중한 사람은 할아버지예요. 어렸을 때 부모님이 바쁘셔서 할아버지가 저를 키워 주셨어요. 주말마다 같이 낚시를 하면서 재미있는 이야기를 많이 들었어요. 지금도 고민이 있으면 할아버지께 먼저 전화해요.
    C1: 첫 직장에서 만난 선배에게 나는 갚기 어려운 빚을 졌다. 선배는 실수를 지적하기보다는 스스로 깨달을 때까지 집요하게 질문을 던지곤 했다. 당시에는 야속하기만 했으나 후배를 지도하는 처지가 되고 보니 그것이 얼마나 큰 인내를 요구하는 일인지 실감하게 된다. 비록 연락은 뜸해졌지만 그 가르침은 여전히 판단의 기준으로 남아 있다.
  ko-writing-tourism:
    A1: 관광객이 많아요. 사람이 많아요. 저는 여행을 좋아해요.
    B1: 관광객이 많이 오면 가게와 식당이 돈을 벌 수 있어서 좋습니다. 하지만 사람이 너무 많으면 거리가 더러워지고 시끄럽기 때문에 주민들이 힘듭니다. 그래서 저는 여름에만 관광객을 줄여야 한다고 생각합니다.
    C1: 지역 경제가 관광 수입에 의존하는 만큼 방문객을 무작정 막을 수는 없다. 그러나 과잉 관광으로 인해 임대료가 치솟고 주민이 밀려난다면 결국 그 지역의 매력 자체가 훼손되기 마련이다. 획일적인 인원 제한은 형평성 논란을 낳을 수 있으므로, 예약제를 도입하되 수익을 주민에게 환원하는 방안이 타당하다고 생각한다.
  ko-speaking-good-day:
    A1: 일요일에 친구를 만나요. 피자를 먹어요. 기분이 좋아요.
    B1: 지난 토요일에 다른 도시에 사는 친구가 놀러 왔어요. 같이 점심을 먹고 한강에서 산책하면서 이야기를 많이 했어요. 오랫동안 못 만났기 때문에 정말 반가웠어요.
    C1: 공교롭게도 회의가 줄줄이 취소된 날이었는데요. 평소 같았다면 밀린 서류부터 처리했을 텐데 그날은 충동적으로 벼르던 전시회에 갔거든요. 한적한 전시장을 거닐다 보니 복잡하던 머릿속이 정리되더라고요. 계획에 없던 여유라서 오히려 더 값지게 느껴졌던 것 같아요.
  ko-speaking-salary:
    A1: 돈이 중요해요. 저는 돈이 없어요. 집이 비싸요.
    B1: 저는 연봉이 더 중요하다고 생각해요. 요즘 물가가 비싸서 돈이 없으면 생활하기 힘드니까요. 일이 재미없으면 행복하지 않다고 하는 사람도 있지만 퇴근한 후에 취미를 즐길 수 있어요.
    C1: 기본적인 생계가 보장된다면 보람이 우선이라고 봅니다. 소득은 일정 수준을 넘을수록 만족감이 둔해지는 반면, 의미 있는 일은 고비를 견디는 원동력이 되거든요. 물론 배부른 소리라는 비판도 있고, 열정을 빌미로 저임금을 정당화하는 현실도 간과해서는 안 되겠죠.
