skill: ko-b2-regrets
goal: travel
situations:
  - id: ko-b2-travel-chuseok-traffic
    title: 고속도로에 갇혀서
    icon: car
    register: casual
    partner: 배우자
    prompt: 추석에 기차 대신 차로 가자고 우겼는데 벌써 일곱 시간째 길 위예요. 배우자에게 반말로 후회를 말하고, 기차를 탔다면 어땠을지, 왜 이렇게 막히는지 추측해 보세요.
    opening_line: 아직 대전도 못 왔어. 누가 차로 가자고 했더라?
    objectives:
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [기차|차|표|말|출발 & $regret, 내 잘못, 후회, 탈걸]
        follow_up: 차로 오자고 한 거 후회 안 돼?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [벌써, 지금쯤, 도착, 이미, $number 시간, 금방, 편하다, 갔겠, 안 막히다]
        follow_up: 기차 탔으면 지금쯤 어디였을까?
      - label: { en: Guess why the traffic is so bad, ko: 막히는 이유 추측하기 }
        phrases: [사고, 공사, 몰리다, 다들, 한꺼번에, 명절, 추석, 귀성, 차 많다, 연휴]
        follow_up: 근데 왜 이렇게 안 움직여?
    model_answers:
      - 미안해, 당신 말대로 기차표를 끊을 걸 그랬어. 그랬으면 지금쯤 도착해서 송편 먹고 있을 텐데. 이렇게까지 안 움직이는 걸 보니까 앞에서 사고가 났나 봐.
      - 내가 차로 가자고 우기지 말았어야 했는데. 기차를 탔더라면 벌써 한숨 자고 일어났겠다. 새벽이면 한산할 줄 알았는데 다들 나랑 똑같은 생각을 한 모양이야.
    translation:
      title: Stuck on the motorway
      prompt: It was your idea to drive rather than take the train at Chuseok, and you have been on the road seven hours. Tell your spouse your regret, imagine the train journey and guess why the traffic is so bad. Use casual speech (반말).
      opening_line: We're not even at Daejeon. Whose idea was it to drive?
      model_answers:
        - Sorry, I should have bought train tickets as you said. We'd be there eating rice cakes by now. The way nothing's moving, there must have been an accident.
        - I shouldn't have insisted on driving. On the train we'd have had a nap by now. I thought dawn would be quiet, but everyone seems to have had the same idea.

  - id: ko-b2-travel-closed-palace
    title: 문 닫은 경복궁
    icon: lock-closed
    register: polite
    partner: 한국에 놀러 온 선배
    prompt: 선배를 경복궁에 모시고 왔는데 화요일 휴궁일이에요. 미리 하지 않아서 후회되는 일과 알았다면 어떻게 했을지를 말하고, 지금 갈 만한 곳을 제안하세요.
    opening_line: 한복까지 빌려 입었는데 문이 닫혀 있네요?
    objectives:
      - label: { en: Say what you should have done, ko: 후회되는 일 말하기 }
        phrases: [확인, 알아보다, 검색, 찾아보다, 홈페이지, 미리, 체크, 휴궁]
        follow_up: 쉬는 날인 줄 몰랐어요?
      - label: { en: Say what you would have done, ko: 어떻게 했을지 가정하기 }
        phrases: [어제, 내일, 다른 날, 일정, 수요일, 순서, 다른 곳|데, 월요일, 바꾸다, 빌리다]
        follow_up: 미리 알았으면 다른 날 왔겠죠?
      - label: { en: Suggest somewhere else, ko: 다른 곳 제안하기 }
        phrases: [창덕궁, 덕수궁, 북촌, 인사동, 박물관, 대신, 서촌, $place, 창경궁, 광화문, 청계천]
        follow_up: 이제 어디로 가죠?
    model_answers:
      - 죄송해요, 쉬는 날을 미리 확인했어야 했는데. 화요일에 닫는 줄 알았더라면 어제 모시고 왔을 거예요. 대신 창덕궁은 오늘 여니까 그쪽으로 가시는 게 어때요?
      - 아침에 홈페이지라도 한번 볼 걸 그랬어요. 그랬으면 내일 일정하고 바꿨을 텐데 너무 아쉽네요. 한복도 입으셨으니까 가까운 북촌에 가서 사진이라도 찍을까요?
    translation:
      title: The palace is closed
      prompt: You brought an older friend to Gyeongbokgung, but it closes on Tuesdays. Say what you wish you had done and what you would have done had you known, and suggest somewhere else.
      opening_line: We've hired hanbok and everything, and the gate's shut?
      model_answers:
        - Sorry, I should have checked the closing day. Had I known it shuts on Tuesdays, I'd have brought you yesterday. Changdeokgung is open, so how about going there?
        - I wish I'd looked at the website this morning. I'd have swapped it with tomorrow's plans. Since you're in hanbok, shall we at least take photos in Bukchon?

  - id: ko-b2-travel-lost-camera
    title: 사라진 카메라
    icon: camera
    register: polite
    partner: 유실물 센터 직원
    prompt: 여행 사진이 든 카메라를 잃어버렸는데 유실물 센터에도 없대요. 어디에서 잃어버렸을지 추측하고, 후회되는 행동과 미리 대비했다면 어땠을지를 말하세요.
    opening_line: 접수된 카메라는 없네요. 짚이는 데가 있으세요?
    objectives:
      - label: { en: Guess where you lost it, ko: 잃어버린 곳 추측하기 }
        phrases: [$transport|$place|벤치|선반|화장실|의자 & 두다|놓다|떨어뜨리다|잃어버리다]
        follow_up: 마지막으로 보신 게 어디예요?
      - label: { en: Say what you regret, ko: 후회되는 행동 말하기 }
        phrases: [가방|목|확인|백업|저장|이름|연락처 & $regret, 조심, 챙기다]
        follow_up: 자리에서 일어나실 때 확인은 안 해 보셨어요?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [사진|카메라|잃어버리다|찾다 & 텐데|거예요|겁니다|않았을, 잃어버리다, 추억]
        follow_up: 사진은 따로 저장해 두지 않으셨어요?
    model_answers:
      - 졸다가 급하게 내리느라 기차 선반에 두고 왔나 봐요. 그냥 목에 걸고 있을 걸 그랬어요. 어젯밤에 백업만 했더라면 사진이라도 남았을 텐데 너무 속상하네요.
      - 아마 역 앞 벤치에 놓고 온 것 같아요. 일어날 때 자리를 한 번 더 확인했어야 했어요. 연락처라도 붙여 놨으면 금방 찾을 수 있었을 거예요.
    translation:
      title: The missing camera
      prompt: You have lost a camera full of holiday photos, and lost property does not have it. Guess where you lost it, and say what you regret and how things would have been had you taken precautions.
      opening_line: No camera has been handed in. Any idea where it might be?
      model_answers:
        - I dozed off and got out in a rush, so I must have left it on the train rack. I should have kept it round my neck. If I'd backed up last night, I'd at least have the photos.
        - I probably left it on the bench outside the station. I should have looked back when I got up. If I'd put my number on it, I'd have found it quickly.

  - id: ko-b2-travel-jirisan-turn-back
    transfer_of: ko-b2-travel-chuseok-traffic
    title: 정상을 못 본 산행
    icon: trail-sign
    register: casual
    partner: 등산 친구
    prompt: 늦잠을 자는 바람에 지리산 중턱에서 통제 시간에 걸려 정상에 못 가게 됐어요. 친한 친구에게 반말로 후회되는 점, 제때 왔다면 어땠을지, 다음에는 어떻게 할지 말하세요.
    opening_line: 십 분 차이로 못 올라간다니, 너무 허무하다.
    objectives:
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [늦잠|일찍|알람|출발|자다|일어나다 & $regret, 늦잠, 서두르다]
        follow_up: 아침에 왜 그렇게 늦게 일어났어?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [정상, 천왕봉, 꼭대기, 경치, 올라가다, 일출, 풍경, 오르다, 등산]
        follow_up: 제때 왔으면 정상까지 갔겠지?
      - label: { en: Say what to do next time, ko: 다음 계획 말하기 }
        phrases: [다음, 내년, 내일, 또 오다]
        follow_up: 우리 다시 올까?
    model_answers:
      - 내가 알람을 끄고 다시 자지 말았어야 했는데. 삼십 분만 일찍 나왔더라면 지금쯤 정상을 향해 가고 있을 텐데. 다음에는 아예 산 밑에서 자자.
      - 어젯밤에 영화 보지 말고 일찍 잘 걸 그랬어. 날씨가 이렇게 맑은데, 제때 왔으면 천왕봉에서 바다까지 보였을 거야. 다음 달에 다시 오면 그때는 내가 너 깨울게.
    translation:
      title: Turning back before the top
      prompt: You overslept and were stopped halfway up Jirisan at the cut-off time. Tell your friend your regret, how it would have gone had you been on time, and your plan for next time. Use casual speech (반말).
      opening_line: Turned back for being ten minutes late. What a let-down.
      model_answers:
        - I shouldn't have switched off the alarm and gone back to sleep. Half an hour earlier and we'd be heading for the summit now. Next time let's sleep at the foot of the mountain.
        - I should have gone to bed instead of watching a film. It's so clear that if we'd been on time, we'd have seen the sea from the peak. When we come back next month, I'll wake you.

  - id: ko-b2-travel-no-insurance
    transfer_of: ko-b2-travel-closed-palace
    title: 들지 않은 여행자 보험
    icon: bandage
    register: polite
    partner: 직장 동료
    prompt: 여행자 보험 없이 스키 여행을 갔다가 손목을 다쳐 병원비로 80만 원을 썼어요. 동료에게 왜 다쳤을지 추측해 말하고, 후회되는 점과 보험이 있었다면 어땠을지 말하세요.
    opening_line: 손목에 웬 깁스예요? 여행에서 무슨 일 있었어요?
    objectives:
      - label: { en: Guess why it happened, ko: 다친 이유 추측하기 }
        phrases: [스키, 넘어지다, 얼다, 피곤, 무리, 속도, 미끄러지다, 실수, 부딪히다, 눈, 초보]
        follow_up: 어쩌다가 그렇게 다쳤어요?
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [보험|보호대|강습|쉬다 & $regret, 가입]
        follow_up: 보험은 들었죠?
      - label: { en: Say how it would have been, ko: 어땠을지 가정하기 }
        phrases: [병원비, 치료비, 80만, 돌려받다, 돈, 보상, 보험금, 아끼다, 비용]
        follow_up: 보험이 있었으면 병원비는 돌려받았겠죠?
    model_answers:
      - 스키를 타다 넘어졌는데 바닥이 얼어 있었나 봐요. 만 원 아끼지 말고 보험을 들 걸 그랬어요. 그랬으면 병원비 팔십만 원을 거의 다 돌려받았을 텐데요.
      - 스키장에서 넘어졌는데 피곤해서 다리에 힘이 풀렸던 모양이에요. 출발 전에 보험에 가입했어야 했는데 설마 했죠. 가입만 했더라면 치료비 걱정은 안 했을 거예요.
    translation:
      title: The insurance you skipped
      prompt: You went skiing without travel insurance, hurt your wrist and paid 800,000 won in bills. Tell a colleague why you think it happened, what you regret and how insurance would have helped.
      opening_line: Why the cast? What happened on your trip?
      model_answers:
        - I fell skiing; the slope must have been icy. I should have paid the 10,000 won for insurance. I'd have got nearly all of the 800,000 back.
        - I fell on the ski slope. I suppose my tired legs gave way. I should have got insured, but thought it would never happen. If I had, I wouldn't be worrying about the bills.

  - id: ko-b2-travel-unbought-teacup
    transfer_of: ko-b2-travel-lost-camera
    title: 사지 못한 찻잔
    icon: cafe
    register: polite
    partner: 도자기 공방 주인
    prompt: 어제 이천의 공방에서 망설이다 안 산 찻잔을 사러 다시 왔는데 이미 팔렸어요. 주인에게 후회를 말하고, 샀다면 어떻게 했을지 말한 뒤, 비슷한 것을 구할 수 있는지 물어보세요.
    opening_line: 어쩌죠, 그 푸른 찻잔은 오늘 아침에 나갔어요.
    objectives:
      - label: { en: Say what you regret, ko: 후회 말하기 }
        phrases: [어제|바로|망설이다|고민|예약 & $regret, 살걸, 샀어야]
        follow_up: 어제는 왜 그냥 가셨어요?
      - label: { en: Say what you would have done, ko: 어떻게 했을지 가정하기 }
        phrases: [선물, $family, 마시다, 쓰다, 기념, 집 놓다, 매일, 가져가다]
        follow_up: 선물하시려던 거였어요?
      - label: { en: Ask for a similar one, ko: 비슷한 것이 있는지 묻기 }
        phrases: [비슷하다, 같은, 주문, 다른 찻잔, 만들다, 구하다, 재고, 또 있다]
        follow_up: 다른 걸 보여 드릴까요?
    model_answers:
      - 아, 어제 망설이지 말고 바로 살 걸 그랬어요. 어머니께 선물해 드렸으면 정말 좋아하셨을 텐데요. 밤새 눈에 아른거려서 다시 왔는데, 혹시 비슷한 찻잔은 없을까요?
      - 하나뿐인 줄 알았더라면 예약이라도 해 뒀을 거예요. 그걸로 차를 마실 때마다 이번 여행이 생각났을 텐데 아쉽네요. 같은 색으로 하나 주문할 수 있을까요?
    translation:
      title: The teacup that got away
      prompt: You return to an Icheon pottery for the teacup you dithered over yesterday, but it has been sold. Tell the owner your regret and what you would have done with it, and ask about a similar one.
      opening_line: Oh dear, the blue teacup went this morning.
      model_answers:
        - Oh, I should have bought it yesterday without dithering. My mother would have loved it. I couldn't stop thinking about it, so do you have anything similar?
        - Had I known it was the only one, I'd have reserved it. Every cup of tea would have reminded me of this trip. Could I order one in the same colour?
