skill: en-b2-speculate-past
goal: travel
situations:
  - id: en-b2-travel-camera-left-behind
    title: Where did the camera go?
    icon: camera
    register: casual
    partner: Travel companion
    prompt: Back at the hotel, your camera is missing. You last used it at the café, and then took a crowded tram. The photos weren't backed up. Guess what happened to it, say what you regret, and suggest what to do now.
    opening_line: It's not in my bag either. What do you think happened to it?
    objectives:
      - label: { en: Guess what happened, ko: 있었던 일 추측하기 }
        phrases: [$past_guess|think & cafe|tram|stolen|left]
        follow_up: Where could it be?
      - label: { en: Say what you regret, ko: 후회되는 점 말하기 }
        phrases: [$regret|$unreal_result & photo|backup|careful|check|bag|attention|back]
        follow_up: All our photos were on it! You did back them up, didn't you?
      - label: { en: Suggest what to do now, ko: 할 일 제안하기 }
        phrases: [call|police|report|ask, go back, lost and found]
        follow_up: What do we do now?
    model_answers:
      - I must have left it on the table at the café, although someone could have taken it on the tram. I wish I'd backed up the photos last night. Let's call the café first, and if it isn't there, we'll go to the police.
      - That tram was so packed that the camera might have been stolen without me noticing. I should have kept my bag in front of me. If I'd been more careful, we wouldn't have lost a week of pictures. I'd better report it tonight.
    translation:
      title: 카메라는 어디에
      prompt: 호텔에 돌아오니 카메라가 없어요. 카페에서 마지막으로 썼고 그 뒤 붐비는 트램을 탔어요. 사진은 백업하지 않았어요. 어떻게 된 건지 추측하고, 후회되는 점을 말하고, 지금 할 일을 제안하세요.
      opening_line: 내 가방에도 없어. 어떻게 된 것 같아?
      model_answers:
        - 카페 테이블에 두고 온 게 틀림없어. 트램에서 누가 가져갔을 수도 있지만. 어젯밤에 사진을 백업해 둘걸. 먼저 카페에 전화해 보고 없으면 경찰서에 가자.
        - 트램이 너무 붐벼서 모르는 새 도둑맞았을지도 몰라. 가방을 앞으로 멨어야 했는데. 좀 더 조심했으면 일주일 치 사진을 잃진 않았을 텐데. 오늘 밤에 신고하는 게 좋겠어.

  - id: en-b2-travel-missed-last-ferry
    title: Watching the last ferry leave
    icon: boat
    register: casual
    partner: Friend
    prompt: After a long lunch, you and a friend reach the harbor just as the last ferry leaves, an hour earlier than you expected. Guess why you had the wrong time, say what you should have done, and imagine how the evening would have gone otherwise.
    opening_line: You said it left at six! How did this happen?
    objectives:
      - label: { en: Guess why the time was wrong, ko: 시간을 잘못 안 이유 추측하기 }
        phrases: [$past_guess|think & timetable|schedule|website|misread|summer|old|changed]
        follow_up: Why did you think it left at six?
      - label: { en: Say what you should have done, ko: 했어야 할 일 말하기 }
        phrases: [$regret|$unreal_result & check|ask|confirm|lunch|earlier]
        follow_up: Why didn't we double-check the time?
      - label: { en: Imagine the other outcome, ko: 다른 결과 상상하기 }
        phrases: [would|could ... caught|made|hotel|home|mainland|ferry|boat|stuck|dinner]
        follow_up: Do you think we'd have made it if we'd skipped dessert?
    model_answers:
      - I must have been looking at the summer schedule. I should have checked when we got here this morning. If we hadn't spent so long over lunch, we would have caught the ferry anyway, and we'd be on our way to the hotel now.
      - They may have changed the schedule, or maybe I just misread it. I wish I'd asked someone at the restaurant. If I had, we could have skipped dessert and been back on the mainland in time for dinner. Sorry!
    translation:
      title: 떠나가는 마지막 배
      prompt: 친구와 느긋하게 점심을 먹고 항구에 오니 마지막 배가 막 떠나고 있어요. 알고 있던 시간보다 한 시간 일러요. 왜 시간을 잘못 알았을지 추측하고, 어떻게 했어야 했는지, 그랬다면 저녁을 어떻게 보냈을지 말하세요.
      opening_line: 6시 출발이라며! 어떻게 된 거야?
      model_answers:
        - 여름 시간표를 보고 있었나 봐. 아침에 도착했을 때 확인했어야 했는데. 점심을 그렇게 오래 먹지만 않았어도 탔을 거고 지금쯤 호텔로 가고 있을 텐데.
        - 시간표가 바뀌었을 수도 있고 내가 잘못 읽었을 수도 있어. 식당에서 누구한테 물어볼걸. 그랬으면 디저트는 건너뛰고 저녁 먹을 때쯤엔 육지에 돌아가 있었을 텐데. 미안!

  - id: en-b2-travel-six-cities-ten-days
    title: Six cities in ten days
    icon: map
    register: polite
    partner: Passenger next to you
    prompt: You are flying home exhausted after six European cities in ten days. You loved Prague but had only one night there. Tell your seatmate what you regret, what you would have done differently, and what you probably missed.
    opening_line: Six cities! Would you do it the same way again?
    objectives:
      - label: { en: Say what you regret, ko: 후회되는 점 말하기 }
        phrases: [$regret|mistake & city|place|rush|pack|schedule|slow]
        follow_up: Any regrets?
      - label: { en: Say what you would have changed, ko: 바꾸고 싶은 점 말하기 }
        phrases: [prague, fewer|two|three city|place]
        follow_up: What would you have done instead?
      - label: { en: Say what you probably missed, ko: 무엇을 놓쳤을지 말하기 }
        phrases: [miss, would|could|might have seen|met|enjoyed|explored|discovered|tried|experienced]
        follow_up: Do you feel you missed anything?
    model_answers:
      - Definitely not. I shouldn't have tried to fit in so many places. If I'd known how beautiful Prague was, I would have stayed there four nights. I must have missed all the little neighborhoods where people actually live.
      - Looking back, I wish I'd slowed down, because I mostly remember train stations. Three cities would have been plenty. With more time in Prague, I could have explored beyond the main square and maybe met some local people.
    translation:
      title: 열흘에 여섯 도시
      prompt: 열흘 동안 유럽 여섯 도시를 돌고 지쳐서 귀국하는 길이에요. 프라하가 정말 좋았는데 하룻밤뿐이었어요. 옆자리 승객에게 무엇이 후회되는지, 어떻게 했으면 좋았을지, 무엇을 놓쳤을지 말하세요.
      opening_line: 여섯 도시요! 다시 가도 그렇게 하시겠어요?
      model_answers:
        - 절대 아니죠. 일정에 그렇게 많은 곳을 넣지 말았어야 했어요. 프라하가 그렇게 아름다운 줄 알았다면 나흘은 묵었을 거예요. 사람들이 실제로 사는 작은 동네들은 다 놓쳤을 거예요.
        - 돌아보면 좀 천천히 다닐 걸 그랬어요. 기억나는 게 거의 기차역뿐이거든요. 세 도시면 충분했을 거예요. 프라하에 더 있었다면 중앙 광장 말고 다른 곳도 둘러보고 현지 사람들도 만났을 텐데요.

  - id: en-b2-travel-raided-campsite
    transfer_of: en-b2-travel-camera-left-behind
    title: Who ate our breakfast?
    icon: paw
    register: casual
    partner: Camping partner
    prompt: You wake up to find your food bag torn open, with small paw prints all around. You left it outside last night instead of in the car. Figure out what probably happened, admit what you should have done, and say what to do about breakfast.
    opening_line: Look at this mess! Do you think it was a bear?
    objectives:
      - label: { en: Figure out what happened, ko: 있었던 일 추측하기 }
        phrases: [raccoon|fox|squirrel|animal|dog|cat|print|bear]
        follow_up: What could have done this?
      - label: { en: Admit what you should have done, ko: 했어야 할 일 인정하기 }
        phrases: [$regret|$unreal_result & car|outside|inside|away]
        follow_up: Wasn't the food supposed to be in the car?
      - label: { en: Say what to do about breakfast, ko: 아침 식사 대책 말하기 }
        phrases: [breakfast|town|shop|cafe|diner|buy]
        follow_up: So what are we going to eat?
    model_answers:
      - It can't have been a bear, because the prints are too small. A raccoon must have smelled the bread. I should have locked the bag in the car, so this is on me. Let's drive into town, and I'll buy breakfast.
      - I doubt it. It might have been a fox, judging by those prints. If I hadn't left the food outside, the fox would never have come near us. There was a little shop by the gate, so I'll go get us something.
    translation:
      title: 누가 우리 아침을 먹었지?
      prompt: 일어나 보니 식량 가방이 찢겨 있고 주변에 작은 발자국이 가득해요. 어젯밤 차에 넣지 않고 밖에 뒀어요. 무슨 일이 있었을지 추측하고, 어떻게 했어야 했는지 인정하고, 아침은 어떻게 할지 말하세요.
      opening_line: 이 난장판 좀 봐! 곰이었을까?
      model_answers:
        - 발자국이 너무 작아서 곰이었을 리는 없어. 라쿤이 빵 냄새를 맡은 게 틀림없어. 가방을 차에 넣고 잠갔어야 했는데 내 탓이야. 시내로 나가자, 아침은 내가 살게.
        - 아닐걸. 발자국을 보니 여우였을지도 몰라. 내가 음식을 밖에 두지만 않았어도 근처에 오지도 않았을 텐데. 입구에 작은 가게가 있었으니까 가서 뭐 좀 사 올게.

  - id: en-b2-travel-ill-after-oysters
    transfer_of: en-b2-travel-missed-last-ferry
    title: Was it the oysters?
    icon: thermometer
    register: polite
    partner: Hotel doctor
    prompt: You have been sick all night. Yesterday you ate oysters from a stall where they were sitting in the sun. Your friend skipped them and is fine. Tell the doctor what may have caused it, why you think so, and what you wish you had done.
    opening_line: Any idea what might have brought this on?
    objectives:
      - label: { en: Say what may have caused it, ko: 원인 추측하기 }
        phrases: [oyster|seafood]
        follow_up: What did you eat yesterday?
      - label: { en: Say why you think so, ko: 근거 말하기 }
        phrases: [friend|sun|heat]
        follow_up: Did anyone else eat the same thing?
      - label: { en: Say what you wish you had done, ko: 후회되는 점 말하기 }
        phrases: [$regret, if ... had, would not have]
        follow_up: Didn't you have any doubts about the food at the time?
    model_answers:
      - It must have been the oysters I had at a street stall. My friend ate everything else I did, and she's perfectly fine. The oysters had been sitting in the sun, so I really should have known better than to eat them.
      - I think the oysters I ate may have gone bad in the heat. It can't have been my dinner, because my friend shared that with me. I wish I'd walked past that stall. If I had, I wouldn't have spent the night in the bathroom.
    translation:
      title: 굴 때문이었을까
      prompt: 밤새 배탈로 고생했어요. 어제 노점에서 햇볕에 놓여 있던 굴을 먹었고, 굴을 안 먹은 친구는 멀쩡해요. 의사에게 원인으로 짐작되는 것과 그 근거, 후회되는 점을 말하세요.
      opening_line: 왜 이렇게 됐는지 짐작 가는 게 있으세요?
      model_answers:
        - 노점에서 먹은 굴 때문인 게 틀림없어요. 친구는 그것만 빼고 저랑 똑같이 먹었는데 아주 멀쩡하거든요. 굴이 햇볕에 놓여 있었으니 먹지 말았어야 했어요.
        - 제가 먹은 굴이 더위에 상했던 것 같아요. 저녁은 친구와 나눠 먹었으니 그것 때문일 리는 없고요. 그 노점을 그냥 지나칠 걸 그랬어요. 그랬다면 밤새 화장실에 있진 않았을 텐데요.

  - id: en-b2-travel-skipped-insurance
    transfer_of: en-b2-travel-six-cities-ten-days
    title: The insurance you skipped
    icon: bandage
    register: casual
    partner: Traveler at your hostel
    prompt: You saved $30 by not buying travel insurance, then broke your wrist on a scooter and paid $2,000 at the hospital. Another traveler asks about your cast. Say what you regret, how things would have been different, and how it could have been worse.
    opening_line: Ouch, that looks painful. At least you were insured, right?
    objectives:
      - label: { en: Say what you regret, ko: 후회되는 점 말하기 }
        phrases: [insurance|insured|policy|scooter & $regret|$unreal_result]
        follow_up: Wait, so did you get insurance or not?
      - label: { en: Say what would have been different, ko: 보험이 있었다면 어땠을지 말하기 }
        phrases: [thousand|bill|covered|hospital]
        follow_up: Would insurance have covered the hospital bill?
      - label: { en: Say how it could have been worse, ko: 하마터면 어떻게 될 뻔했는지 말하기 }
        phrases: [worse|helmet|head|lucky|killed|surgery|leg|died]
        follow_up: I guess it could have been worse. Did you hurt anything else?
    model_answers:
      - I wish I had been. If I'd spent thirty dollars on insurance, I wouldn't have had to pay two thousand at the hospital. Still, it could have been a lot worse. I fell off a scooter, and without a helmet I might have hurt my head too.
      - No, and I really regret it. I should never have gotten on a scooter without insurance. A basic policy would have covered the whole hospital bill. I suppose I'm lucky, though. If a car had been coming, I could have been killed.
    translation:
      title: 들지 않은 여행자 보험
      prompt: 30달러를 아끼려고 여행자 보험을 안 들었는데 스쿠터를 타다 손목이 부러져 병원비로 2,000달러를 냈어요. 다른 여행자가 깁스에 대해 물어요. 무엇이 후회되는지, 보험이 있었다면 어땠을지, 하마터면 어떻게 될 뻔했는지 말하세요.
      opening_line: 아이고, 아프겠다. 그래도 보험은 들었지?
      model_answers:
        - 그랬으면 좋았을 텐데. 보험에 30달러만 썼어도 병원에 2,000달러를 낼 일은 없었을 거야. 그래도 이만하길 다행이야. 스쿠터에서 떨어졌는데 헬멧이 없었으면 머리까지 다쳤을지도 몰라.
        - 아니, 정말 후회돼. 보험도 없이 스쿠터를 타는 게 아니었어. 보험만 있었으면 병원비가 전부 처리됐을 텐데. 그래도 운이 좋았던 것 같아. 차라도 오고 있었으면 죽었을 수도 있어.
