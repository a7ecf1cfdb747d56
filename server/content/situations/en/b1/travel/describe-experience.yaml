skill: en-b1-describe-experience
goal: travel
situations:
  - id: en-b1-travel-dive-shop
    title: Have you dived before?
    icon: water
    register: polite
    partner: Diving instructor
    prompt: You are signing up for a diving trip. You have dived once, in Cebu. Your ears hurt at first, but you went down more slowly and finished the dive. Tell the instructor about your experience, the problem and how it ended.
    opening_line: Before I put you in a group, have you ever been diving?
    objectives:
      - label: { en: Say what experience you have, ko: 경험 말하기 }
        phrases: [cebu|philippines, dive & once|before|first]
        follow_up: Would this be your first dive?
      - label: { en: Describe the problem, ko: 문제 설명하기 }
        phrases: [ear|pain|pressure]
        follow_up: Did you have any trouble underwater?
      - label: { en: Say how it ended, ko: 결과 말하기 }
        phrases: [slow|slowly|finish|complete|continue, was fine|okay]
        follow_up: And were you able to finish the dive?
    model_answers:
      - Yes, I've been diving once, in Cebu. My ears really hurt at first, so I went down more slowly. In the end, I finished the dive and loved it.
      - I tried it in Cebu last year. I had some pain in my ears, but the guide told me to slow down, and after that I was fine.
    translation:
      title: 다이빙해 보셨어요?
      prompt: 다이빙 투어를 신청하고 있어요. 세부에서 한 번 해 봤는데, 처음엔 귀가 아팠지만 더 천천히 내려가서 끝까지 마쳤어요. 강사에게 경험과 그때의 문제, 결과를 말하세요.
      opening_line: 조를 정하기 전에 여쭤볼게요. 다이빙해 보신 적 있어요?
      model_answers:
        - 네, 세부에서 한 번 해 봤어요. 처음엔 귀가 너무 아파서 더 천천히 내려갔어요. 결국 끝까지 마쳤고 정말 좋았어요.
        - 작년에 세부에서 해 봤어요. 귀가 좀 아팠는데 가이드 말대로 천천히 내려갔더니 그 뒤로는 괜찮았어요.

  - id: en-b1-travel-wrong-bus-story
    title: A lucky mistake
    icon: bus
    register: casual
    partner: Backpacker
    prompt: People at your hostel are sharing travel stories. In Portugal, you once took the wrong bus, arrived in a fishing village and liked it so much that you stayed for three days. Tell them what went wrong, where you ended up and what came of it.
    opening_line: Your turn! Has a trip ever gone totally wrong for you?
    objectives:
      - label: { en: Say what went wrong, ko: 무엇이 잘못됐는지 말하기 }
        phrases: [bus]
        follow_up: Come on, you must have a story!
      - label: { en: Say where you ended up, ko: 도착한 곳 말하기 }
        phrases: [village|fishing, small|little town]
        follow_up: Where did you end up?
      - label: { en: Say what came of it, ko: 결과 말하기 }
        phrases: [stay, three days|nights]
        follow_up: Did you go straight back?
    model_answers:
      - Yes, I once got on the wrong bus in Portugal and ended up in a tiny fishing village. It was so beautiful that I stayed for three days.
      - I was traveling in Portugal, and I took the wrong bus to a village I'd never heard of. I spent three days there, and it turned out to be the best part of my trip.
    translation:
      title: 실수가 가져온 행운
      prompt: 호스텔에서 여행담을 나누고 있어요. 포르투갈에서 버스를 잘못 타 어촌에 도착했는데, 마음에 들어 사흘을 머문 적이 있어요. 무엇이 잘못됐는지, 어디에 도착했는지, 그래서 어떻게 됐는지 들려주세요.
      opening_line: 네 차례야! 여행이 완전히 꼬인 적 있어?
      model_answers:
        - 응, 포르투갈에서 버스를 잘못 타서 작은 어촌에 간 적이 있어. 너무 아름다워서 사흘이나 있었지.
        - 포르투갈을 여행하는데 버스를 잘못 타서 들어 본 적도 없는 마을에 간 거야. 거기서 사흘을 보냈는데 그게 여행에서 제일 좋았어.

  - id: en-b1-travel-first-solo-trip
    title: Traveling on your own
    icon: walk
    register: polite
    partner: Passenger next to you
    open_question: true
    prompt: "The woman next to you on a plane is nervous about her first trip alone. Tell her about a trip that you took alone: where you went, something that was difficult, and what you learned from it."
    opening_line: I've never traveled alone before. Have you? What was it like?
    objectives:
      - label: { en: Say where you went, ko: 간 곳 말하기 }
        phrases:
          - $country|$city|europe|asia & alone|myself|own|solo|trip|travel|went
          - went|traveled|travelled|been|trip to & alone|myself|own|solo
        follow_up: Where did you go?
      - label: { en: Say what was difficult, ko: 어려웠던 점 말하기 }
        phrases:
          - lost|lonely|nervous|scared|scary|afraid|missed|language|sick
          - was hard|difficult
          - hardest|difficult part|thing
          - could not speak|understand|find|read
        follow_up: Was anything difficult?
      - label: { en: Say what you learned, ko: 배운 점 말하기 }
        phrases: [$lesson, confident|confidence|independent|braver]
        follow_up: Did it change you at all?
    model_answers:
      - I've been to Japan by myself. I got lost on the first night and felt really scared, but a student helped me. I learned that it's okay to ask for help.
      - I went to Spain alone two years ago. At first I felt lonely, so I joined a food tour. I learned that it's easy to meet people, and I've been more confident since then.
    translation:
      title: 혼자 떠난 여행
      prompt: 비행기 옆자리 승객이 처음으로 혼자 여행을 가게 돼 긴장하고 있어요. 혼자 여행해 본 경험을 들려주세요. 어디에 갔는지, 무엇이 어려웠는지, 무엇을 배웠는지 말하세요.
      opening_line: 혼자 여행하는 건 처음이에요. 해 보셨어요? 어땠어요?
      model_answers:
        - 혼자 일본에 가 봤어요. 첫날 밤에 길을 잃어서 정말 무서웠는데 한 학생이 도와줬어요. 도움을 청해도 괜찮다는 걸 배웠죠.
        - 2년 전에 혼자 스페인에 갔어요. 처음엔 외로워서 맛집 투어에 참가했어요. 사람을 사귀는 게 어렵지 않다는 걸 배웠고, 그 뒤로 자신감이 더 생겼어요.

  - id: en-b1-travel-riding-stable
    transfer_of: en-b1-travel-dive-shop
    title: Back in the saddle
    icon: paw
    register: polite
    partner: Ranch guide
    prompt: A ranch guide is choosing a horse for you. You rode a horse on Jeju Island two years ago. A dog scared your horse and you fell off, so you have been nervous ever since. Describe your experience, what happened and how it affected you.
    opening_line: So, how much riding have you done?
    objectives:
      - label: { en: Say when or where you rode, ko: 언제 어디서 탔는지 말하기 }
        phrases: [jeju, two years]
        follow_up: When did you last ride?
      - label: { en: Say what happened, ko: 있었던 일 말하기 }
        phrases: [dog|fell|fall|threw]
        follow_up: How did that ride go?
      - label: { en: Say how it affected you, ko: 영향 말하기 }
        phrases: [nervous|afraid|anxious|worried|fear, been|am scared, calm|gentle|quiet horse]
        follow_up: How do you feel about horses now?
    model_answers:
      - I've only ridden once, on Jeju Island. A dog scared my horse, and I fell off. I wasn't hurt, but I've been nervous around horses since then.
      - Not much. Two years ago I was riding when a dog ran out, and my horse threw me off. I've been a bit afraid ever since, so I'd like a calm horse.
    translation:
      title: 다시 말 위에
      prompt: 목장 가이드가 말을 골라 주고 있어요. 2년 전 제주에서 말을 탔는데, 개 때문에 말이 놀라는 바람에 떨어졌고 그 뒤로 겁이 나요. 경험과 그때 있었던 일, 그 영향을 설명하세요.
      opening_line: 승마는 얼마나 해 보셨어요?
      model_answers:
        - 제주도에서 딱 한 번 타 봤어요. 개 때문에 말이 놀라는 바람에 제가 떨어졌어요. 다치진 않았지만 그 뒤로 말 옆에 가면 긴장돼요.
        - 많이는 안 타 봤어요. 2년 전에 말을 타는데 개가 뛰어나오는 바람에 말에서 떨어졌어요. 그 뒤로 좀 겁이 나서요. 순한 말로 부탁드려요.

  - id: en-b1-travel-snowed-in
    transfer_of: en-b1-travel-wrong-bus-story
    title: A night at the airport
    icon: snow
    register: casual
    partner: Fellow passenger
    prompt: Your flight is delayed, and another passenger starts chatting. Snow once kept you at the airport in Chicago all night. You played cards with a stranger, who is now a close friend. Say why you were stuck, how you passed the time and what came of it.
    opening_line: Four more hours! Has this ever happened to you?
    objectives:
      - label: { en: Say why you were stuck, ko: 발이 묶인 이유 말하기 }
        phrases: [snow|snowstorm|storm|blizzard]
        follow_up: What's the worst delay you've had? What caused it?
      - label: { en: Say how you passed the time, ko: 시간을 보낸 방법 말하기 }
        phrases: [cards|poker, card game]
        follow_up: How did you pass the time?
      - label: { en: Say what came of it, ko: 결과 말하기 }
        phrases: [friend|friendship, in touch]
        follow_up: Did anything good come out of it?
    model_answers:
      - I've had worse! I once spent a whole night at the airport in Chicago because of snow. I played cards with a stranger, and we ended up becoming close friends.
      - Yes, I was once stuck in Chicago because of a snowstorm. I played cards with another passenger until morning. We've kept in touch ever since.
    translation:
      title: 공항에서 보낸 하룻밤
      prompt: 비행기가 지연되자 다른 승객이 말을 걸어요. 예전에 눈 때문에 시카고 공항에서 밤을 새웠는데, 그때 카드놀이를 한 사람과 지금은 친한 친구예요. 왜 발이 묶였는지, 시간을 어떻게 보냈는지, 그래서 어떻게 됐는지 말하세요.
      opening_line: 네 시간이나 더 기다려야 한대요! 이런 일 겪어 본 적 있어요?
      model_answers:
        - 더한 적도 있어요! 눈 때문에 시카고 공항에서 밤을 꼬박 새웠거든요. 모르는 사람이랑 카드놀이를 했는데 결국 친한 친구가 됐어요.
        - 네, 눈보라 때문에 시카고에서 발이 묶인 적이 있어요. 다른 승객이랑 아침까지 카드놀이를 했죠. 그 뒤로 계속 연락하고 지내요.

  - id: en-b1-travel-food-tour-memory
    transfer_of: en-b1-travel-first-solo-trip
    title: A dish you dared to try
    icon: restaurant
    register: casual
    partner: Food tour guide
    open_question: true
    prompt: "On a street food tour, the guide asks about unusual food. Tell the group about something new that you once ate: where you tried it, how it tasted or smelled, and whether you have eaten it since."
    opening_line: What's the strangest thing you've ever eaten on a trip?
    objectives:
      - label: { en: Say where you tried it, ko: 먹어 본 곳 말하기 }
        phrases: [tried|ate|eaten|had & $country|$city|market|restaurant|street]
        follow_up: Where was that?
      - label: { en: Describe the taste or smell, ko: 맛이나 냄새 묘사하기 }
        phrases: [taste|smell|delicious|sweet|salty|sour|bitter|spicy|crispy|crunchy|chewy|disgusting]
        follow_up: What did it taste like?
      - label: { en: Say if you have eaten it since, ko: 그 뒤로 먹었는지 말하기 }
        phrases: [again|since|never|favourite, every time, now i]
        follow_up: Have you had it again?
    model_answers:
      - I once ate fried insects at a night market in Thailand. I was nervous, but they tasted like salty chips. Since then, I've had them on every visit.
      - I tried durian when I was in Malaysia. The smell was so strong that I had to hold my nose. I finished one piece, but I haven't touched it since.
    translation:
      title: 용기 내서 먹어 본 음식
      prompt: 길거리 음식 투어에서 가이드가 특이한 음식에 대해 물어요. 낯선 음식을 먹어 본 이야기를 들려주세요. 어디서 먹었는지, 맛이나 냄새가 어땠는지, 그 뒤로 또 먹었는지 말하세요.
      opening_line: 여행 가서 먹어 본 것 중에 제일 특이한 게 뭐예요?
      model_answers:
        - 태국 야시장에서 곤충 튀김을 먹어 봤어요. 긴장했는데 짭짤한 과자 맛이더라고요. 그 뒤로는 갈 때마다 먹어요.
        - 말레이시아에 갔을 때 두리안을 먹어 봤어요. 냄새가 너무 강해서 코를 막아야 했죠. 한 조각은 다 먹었지만 그 뒤로는 손도 안 댔어요.
