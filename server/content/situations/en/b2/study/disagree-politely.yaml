skill: en-b2-disagree-politely
goal: study
situations:
  - id: en-b2-study-degree-is-useless
    title: Is college a waste of money?
    icon: school
    register: polite
    partner: Seminar classmate
    prompt: In a seminar, a classmate claims that college is pointless now that everything can be learned online for free. Acknowledge what is true in that, give a counter-argument, and support it with an example.
    opening_line: Every lecture is on the internet. Why would anyone pay for a degree?
    objectives:
      - label: { en: Acknowledge what is true, ko: 맞는 부분 인정하기 }
        phrases: [$acknowledgement]
        follow_up: You can't deny it's all online, can you?
      - label: { en: Give a counter-argument, ko: 반론 펴기 }
        phrases:
          - feedback|network|employer|motivation|discipline|structure|discussion|connection|finish|lab
          - degree|diploma|friend|professor|contact
        follow_up: What does college give you that the internet doesn't?
      - label: { en: Support it with an example, ko: 예 들기 }
        phrases: [$example, nurse|doctor|surgeon|engineer|lawyer|medicine, this seminar|discussion]
        follow_up: Can you give me an example?
    model_answers:
      - It's true that the information is free, but I'm not sure information is what we're paying for. You can't get feedback or supervised practice from a video. For instance, would you trust a nurse who had learned everything on YouTube?
      - You have a point about the cost, but I see it differently. Most people need structure and deadlines to keep going. Last year I signed up for three free online courses, and I didn't finish a single one of them.
    translation:
      title: 대학은 돈 낭비일까
      prompt: 세미나에서 한 학생이 이제 뭐든 온라인에서 무료로 배울 수 있으니 대학은 무의미하다고 주장해요. 맞는 부분을 인정하고, 반론을 펴고, 예를 들어 뒷받침하세요.
      opening_line: 강의가 다 인터넷에 있는데 왜 돈 내고 학위를 따요?
      model_answers:
        - 정보가 무료인 건 맞지만 우리가 정보 때문에 돈을 내는 건 아닌 것 같아요. 영상으로는 피드백이나 실습 지도를 받을 수 없잖아요. 예를 들어 모든 걸 유튜브로 배운 간호사를 믿으시겠어요?
        - 비용에 대해선 일리가 있지만 저는 다르게 봐요. 대부분은 정해진 틀과 마감이 있어야 꾸준히 하거든요. 작년에 무료 온라인 강좌를 세 개 신청했는데 하나도 못 끝냈어요.

  - id: en-b2-study-survey-our-friends
    title: Just survey our friends?
    icon: clipboard
    register: casual
    partner: Project partner
    prompt: Your project is about the shopping habits of the whole city. To save time, your partner wants to survey only your own friends. Acknowledge the time pressure, explain why you object, and suggest a practical alternative.
    opening_line: We'd have fifty responses by tonight. Nobody will know the difference.
    objectives:
      - label: { en: Acknowledge the time pressure, ko: 시간이 촉박함을 인정하기 }
        phrases: [$acknowledgement]
        follow_up: You know it's due next week, right?
      - label: { en: Explain your objection, ko: 반대 이유 설명하기 }
        phrases: [bias|biased|represent|representative|sample|reliable, same age, all students]
        follow_up: What's wrong with just asking our friends?
      - label: { en: Suggest an alternative, ko: 대안 제안하기 }
        phrases: [station|mall|market|supermarket|street|online|forum|community|park|stranger]
        follow_up: Where else would we find people?
    model_answers:
      - I know we're short on time, but I don't think that would work. Our friends are all the same age, so the results wouldn't represent the city, and the professor would spot it. What if we spent Saturday morning asking people outside the station?
      - It's tempting, I admit, with the deadline so close. My worry is that the sample would be so biased that our results wouldn't mean anything. Posting the survey in a few neighborhood forums would be almost as quick, and we'd hear from parents and retired people too.
    translation:
      title: 친구들한테만 설문하자고?
      prompt: 시민 전체의 소비 습관에 관한 과제를 하고 있어요. 같이 하는 친구가 시간을 아끼려고 주변 친구들에게만 설문하자고 해요. 시간이 촉박한 건 인정하되 반대 이유를 설명하고 현실적인 대안을 제안하세요.
      opening_line: 오늘 밤이면 응답 50개는 모여. 아무도 차이를 모를걸.
      model_answers:
        - 시간이 없는 건 알지만 그건 안 될 것 같아. 우리 친구들은 다 또래라서 결과가 시 전체를 대표하지 못하고 교수님도 눈치채실 거야. 토요일 오전에 역 앞에서 사람들한테 물어보면 어때?
        - 마감이 코앞이니 솔깃한 건 인정해. 그런데 표본이 너무 치우쳐서 결과가 아무 의미도 없을까 봐 걱정돼. 동네 커뮤니티 몇 곳에 설문을 올리면 거의 그만큼 빠르고 아이 키우는 분들이나 은퇴한 분들 응답도 받을 수 있어.

  - id: en-b2-study-grade-by-speaking-up
    title: Graded on speaking up
    icon: hand-left
    register: formal
    partner: Professor
    prompt: Your professor plans to base 40 percent of the grade on how often students speak in class. You think that this rewards quantity and is hard on shy and international students. Respectfully acknowledge her aim, disagree, and propose another way to grade.
    opening_line: If students aren't talking, they aren't engaged. Any objections?
    objectives:
      - label: { en: Acknowledge her aim, ko: 취지 인정하기 }
        phrases: [$acknowledgement]
        follow_up: Don't you think participation matters?
      - label: { en: Give your counter-argument, ko: 반론 펴기 }
        phrases: [shy|quiet|international|quantity|quality|introvert|loudest, second language]
        follow_up: Do you see any problem with my plan?
      - label: { en: Propose another way to grade, ko: 다른 방법 제안하기 }
        phrases: [written|write|online|forum|journal|post|reflection, small group, twenty|ten percent]
        follow_up: How else could I measure it?
    model_answers:
      - I understand that you want livelier discussions, Professor, but I'm not sure silence means a lack of interest. International students often need a moment longer, and by then the topic has moved on. Could written comments count toward participation as well?
      - I agree that participation matters. With respect, though, counting comments would reward quantity over quality, and the loudest students aren't always the best prepared. Perhaps you could assess our work in small groups, where shy people speak more freely.
    translation:
      title: 발언 횟수로 평가?
      prompt: 교수님이 성적의 40퍼센트를 수업 중 발언 횟수로 매기려 해요. 나는 그러면 발언의 양만 평가하게 되고 내성적인 학생과 유학생에게 불리하다고 생각해요. 취지를 정중히 인정하고, 반대 의견과 다른 평가 방법을 말하세요.
      opening_line: 말하지 않는 학생은 참여하지 않는 겁니다. 이의 있나요?
      model_answers:
        - 토론이 더 활발하길 바라시는 건 이해합니다, 교수님. 하지만 말이 없다고 관심이 없는 것인지는 모르겠습니다. 유학생은 조금 더 시간이 필요한데 그사이 주제가 넘어가곤 합니다. 글로 쓴 의견도 참여로 인정해 주실 수 있을까요?
        - 참여가 중요하다는 데 동의합니다. 다만 외람되지만 횟수를 세면 질보다 양을 평가하게 되고, 목소리 큰 학생이 늘 가장 잘 준비한 것은 아닙니다. 내성적인 학생도 편히 말하는 소그룹 활동을 평가하시면 어떨까요?

  - id: en-b2-study-translation-apps
    transfer_of: en-b2-study-degree-is-useless
    title: Why learn languages at all?
    icon: language
    register: casual
    partner: Debate club member
    prompt: At debate club, someone argues that translation apps will soon make learning languages unnecessary. Concede what the apps do well, argue the other side, and illustrate it with an example.
    opening_line: My phone speaks forty languages. Aren't we all wasting our time?
    objectives:
      - label: { en: Concede what apps do well, ko: 앱의 장점 인정하기 }
        phrases: [$acknowledgement, app ... useful|great|helpful|good]
        follow_up: You use translation apps too, don't you?
      - label: { en: Argue the other side, ko: 반대 주장 펴기 }
        phrases: [culture|relationship|trust|humor|humour|joke|nuance|emotion|connection|friendship|tone|connect]
        follow_up: What can't an app do?
      - label: { en: Give an example, ko: 예 들기 }
        phrases: [$example, imagine|picture, try ... date|dinner|interview]
        follow_up: Like when, exactly?
    model_answers:
      - I agree that apps are great for menus and directions, but I don't think they can replace a real conversation. Relationships depend on timing, tone and humor. Imagine telling a joke on a first date and then waiting for your phone to explain it.
      - Fair point. The apps are fast, and they'll only get better. Still, I'd argue that making the effort is what builds trust. When I greeted my friend's parents in Vietnamese, the whole mood changed, and no app could have done that.
    translation:
      title: 번역기가 있는데 굳이?
      prompt: 토론 동아리에서 누군가 번역 앱 때문에 곧 외국어 공부가 필요 없어질 거라고 주장해요. 앱이 잘하는 점을 인정하고, 반대 주장을 펴고, 예를 들어 보세요.
      opening_line: 내 폰은 40개 언어를 할 줄 알아. 우리 다 시간 낭비하는 거 아니야?
      model_answers:
        - 앱이 메뉴를 읽거나 길을 물을 때 좋다는 건 동의하지만 진짜 대화를 대신할 수는 없다고 봐. 관계는 타이밍과 어조, 유머에 달려 있잖아. 첫 데이트에서 농담을 하고 폰이 설명해 주길 기다린다고 상상해 봐.
        - 일리 있어. 앱은 빠르고 앞으로 점점 더 좋아지겠지. 그래도 노력하는 모습에서 신뢰가 생긴다고 생각해. 친구 부모님께 베트남어로 인사했더니 분위기가 완전히 바뀌었는데 어떤 앱도 그렇게는 못 했을 거야.

  - id: en-b2-study-split-and-paste
    transfer_of: en-b2-study-survey-our-friends
    title: Write it separately?
    icon: documents
    register: casual
    partner: Study group leader
    prompt: Your group leader wants everyone to write one section of the report alone and then put the sections together the night before it is due. You fear repetition and contradictions. Acknowledge the appeal of her plan, explain your doubts, and propose a better process.
    opening_line: No more meetings. We each write our part and I'll put it all together the night before. Deal?
    objectives:
      - label: { en: Acknowledge the appeal, ko: 장점 인정하기 }
        phrases: [$acknowledgement]
        follow_up: Aren't you sick of meetings too?
      - label: { en: Explain your doubts, ko: 우려 설명하기 }
        phrases: [repeat|repetition|overlap|contradict|contradiction|inconsistent|flow|match, different style|report]
        follow_up: What could go wrong?
      - label: { en: Propose a better process, ko: 더 나은 방식 제안하기 }
        phrases: [outline|draft|review|edit, shared document|doc|file, days before|earlier|early]
        follow_up: How would you do it?
    model_answers:
      - I get that everyone's busy, and splitting it up makes sense. But I'm worried we'll repeat or even contradict each other and only find out at midnight. Could we agree on an outline today and swap drafts three days before the deadline?
      - I like the idea of fewer meetings, but I'm not convinced about combining it all at the last minute. It would read like four different reports, and we'd have no time to fix it. Why don't we all write in one shared document, so we can see what's there?
    translation:
      title: 각자 써서 합치자고?
      prompt: 조장이 보고서를 각자 한 부분씩 써서 마감 전날 밤에 합치자고 해요. 내용이 겹치고 서로 어긋날까 걱정돼요. 그 계획의 장점을 인정하고, 우려를 설명하고, 더 나은 방식을 제안하세요.
      opening_line: 모임은 그만하자. 각자 쓰면 내가 마감 전날 밤에 합칠게. 괜찮지?
      model_answers:
        - 다들 바쁜 거 알아. 나눠 쓰는 것도 좋고. 그런데 내용이 겹치거나 심지어 어긋나는 걸 자정에야 알게 될까 봐 걱정돼. 오늘 개요를 정하고 마감 사흘 전에 초안을 돌려 보면 어때?
        - 모임을 줄이자는 건 좋은데 막판에 합치는 건 좀 걸려. 서로 다른 보고서 네 개처럼 읽힐 텐데 고칠 시간도 없잖아. 서로 내용을 볼 수 있게 공유 문서 하나에 같이 쓰는 게 어때?

  - id: en-b2-study-library-without-books
    transfer_of: en-b2-study-grade-by-speaking-up
    title: A library without books
    icon: library
    register: formal
    partner: Dean
    prompt: The dean wants to remove most printed books from the library to create study space. You are the student representative, and you know that many older art and history titles have no digital version. Acknowledge the need, object, and offer a compromise.
    opening_line: Students want desks, not shelves. I trust you'll support this?
    objectives:
      - label: { en: Acknowledge the need, ko: 필요성 인정하기 }
        phrases: [$acknowledgement]
        follow_up: You've seen how crowded it gets, haven't you?
      - label: { en: Give your objection, ko: 반대 이유 말하기 }
        phrases: [digital|digitized|art|history|ebook|e-book|online]
        follow_up: Who still needs printed books?
      - label: { en: Offer a compromise, ko: 절충안 내기 }
        phrases:
          - storage|basement|scan|classroom|half
          - keep ... book|title|collection|those
          - only remove|clear
          - remove|clear only
          - one floor
        follow_up: Then how do we find room for more desks?
    model_answers:
      - You're right that we badly need more desks, but I'm afraid I can't support the plan as it stands. Many art and history titles have no digital version, so students in those fields would lose their sources. Could we remove only the books that are available online?
      - I appreciate that you're responding to our complaints about space. However, I'm not sure it has to be one or the other, and a lot of older material simply isn't online. Opening empty classrooms in the evening might solve the problem more cheaply.
    translation:
      title: 책 없는 도서관
      prompt: 학장이 학습 공간을 만들려고 도서관의 종이책 대부분을 없애려 해요. 학생 대표인 나는 오래된 미술·역사 서적 상당수가 전자책으로 나와 있지 않다는 걸 알아요. 필요성을 인정하고, 반대하고, 절충안을 내세요.
      opening_line: 학생들이 원하는 건 서가가 아니라 책상입니다. 지지해 주겠죠?
      model_answers:
        - 책상이 절실히 필요한 건 맞습니다만 지금 계획대로는 지지하기 어렵습니다. 미술과 역사 서적은 전자책이 없는 게 많아 전공 학생들이 자료를 볼 수 없게 됩니다. 온라인으로 볼 수 있는 책만 빼면 어떨까요?
        - 공간에 대한 저희 불만에 귀 기울여 주셔서 감사합니다. 하지만 꼭 둘 중 하나여야 하는지는 모르겠고 오래된 자료는 온라인에 없는 게 많습니다. 저녁에 빈 강의실을 열면 더 적은 비용으로 해결될 수도 있습니다.
