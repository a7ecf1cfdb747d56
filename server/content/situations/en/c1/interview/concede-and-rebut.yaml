skill: en-c1-concede-and-rebut
goal: interview
situations:
  - id: en-c1-interview-overqualified
    title: Aren't you overqualified?
    icon: ribbon
    register: polite
    partner: Hiring manager
    prompt: You have run a department of forty and are now applying for a hands-on analyst role, by choice. The interviewer expects you to get bored and leave. Concede that the concern is reasonable, rebut it with your motivation, and turn your seniority into an advantage.
    opening_line: Frankly, you could do my job. Why wouldn't you be gone in six months?
    objectives:
      - label: { en: Acknowledge the concern, ko: 우려 인정하기 }
        phrases: [$acknowledgement, on paper, same question|thing|concern, asking|wonder|natural]
        follow_up: You can see why I'm asking, can't you?
      - label: { en: Rebut it with your motivation, ko: 지원 동기로 반박하기 }
        phrases:
          - hands-on|deliberate|deliberately|choice|chose|analysis|analyst|analytical
          - miss ... work|doing
          - purpose|intentional|energize|passion|data|digging|management
        follow_up: Why would you want to take a step down?
      - label: { en: Turn it into an advantage, ko: 경력을 장점으로 내세우기 }
        phrases:
          - mentor|supervision|advantage|bonus|asset|perspective|coach
          - day one
          - executive|leader|director|management need|think|want
          - guide|younger|junior|strategic|seasoned
          - ground running
        follow_up: What do we gain from all that experience?
    model_answers:
      - It's a fair concern, and on paper I'd wonder the same thing. But I've had the bigger job, and what I missed every day was the analysis itself, so this is a deliberate choice. If anything, I'm less likely to leave than someone still climbing, and you'd get an analyst who knows exactly what executives need.
      - Admittedly, people do take a step down as a stopgap. I turned down two management offers to be here, though, because hands-on work is what I enjoy. I've already done a job like yours, and that's precisely why I know I'm happier as an analyst. What you'd gain is someone who needs no supervision and can mentor junior staff.
    translation:
      title: 경력이 과하지 않나요?
      prompt: 마흔 명 규모의 부서를 이끌다가 스스로 원해서 실무 분석가 자리에 지원했어요. 면접관은 내가 금방 지루해져 떠날 거라고 봐요. 우려가 타당함을 인정하고, 동기를 들어 반박하고, 풍부한 경력을 장점으로 내세우세요.
      opening_line: 솔직히 제 자리를 맡으셔도 될 경력이네요. 6개월 안에 안 떠나신다는 보장이 있나요?
      model_answers:
        - 타당한 우려이고 서류만 보면 저도 같은 의문을 가질 겁니다. 하지만 더 큰 자리를 겪어 보니 매일 그리웠던 건 분석 그 자체였고, 그래서 일부러 이 자리를 택했습니다. 오히려 아직 올라가려는 사람보다 떠날 가능성이 낮고, 경영진이 뭘 원하는지 정확히 아는 분석가를 뽑으시는 셈입니다.
        - 임시방편으로 직급을 낮춰 이직하는 사람이 있는 건 사실입니다. 하지만 저는 실무가 즐거워서 관리직 제안 두 개를 거절하고 왔습니다. 관리직을 이미 해 봤기 때문에 분석가 일이 제게 더 맞는다는 걸 잘 압니다. 저를 뽑으시면 일일이 챙기실 필요가 없고 후배 지도까지 맡기실 수 있습니다.

  - id: en-c1-interview-teacher-to-tech
    title: No industry experience
    icon: school
    register: polite
    partner: Head of customer success
    prompt: After ten years as a high school teacher, you are applying to train customers at a software company. The interviewer objects that you have never worked in tech. Grant the point, argue that your skills matter more, and back that up with evidence.
    opening_line: The other finalists all come from tech. Why would I take a chance on a teacher?
    objectives:
      - label: { en: Grant the point, ko: 지적 인정하기 }
        phrases: [$acknowledgement, learning curve, lack|newcomer|outsider]
        follow_up: Wouldn't you agree that your lack of tech experience is a drawback?
      - label: { en: Argue for your skills, ko: 내 역량 내세우기 }
        phrases:
          - explain|teach|teaching|classroom|teenager|student|audience
          - simplify|communication|patience|learner|engage|complex|transferable
        follow_up: What does teaching have to do with this role?
      - label: { en: Back it up with evidence, ko: 근거 대기 }
        phrases:
          - $example
          - trained|introduced|led|rolled|certificate|certification|completed|built
          - results|scores|digital|platform|workshop
        follow_up: What evidence do you have that you could do this job?
    model_answers:
      - I won't deny that they know the industry better. But your product can be learned in weeks, whereas learning to explain hard things to a reluctant audience takes years, and I've had a decade of daily practice. Last year, I trained eighty skeptical colleagues on a new grading system, and every one of them was using it within a month.
      - Granted, I'd have a learning curve. Even so, your customers aren't from tech either, and I still remember what it's like not to understand. That's exactly what makes teaching work. I've already completed your certification and built a sample lesson around the three points where I got stuck, if you'd like to see it.
    translation:
      title: 업계 경험이 없잖아요
      prompt: 고등학교 교사로 10년을 일하고 소프트웨어 회사의 고객 교육 직무에 지원했어요. 면접관이 IT 업계 경험이 없다고 지적해요. 그 점을 인정하고, 내 역량이 더 중요하다고 주장하고, 근거로 뒷받침하세요.
      opening_line: 다른 최종 후보는 모두 IT 출신이에요. 왜 굳이 교사 출신을 뽑는 모험을 해야 하죠?
      model_answers:
        - 그분들이 업계를 더 잘 안다는 건 부인하지 않겠습니다. 하지만 제품은 몇 주면 배우는 반면 들을 마음이 없는 사람들에게 어려운 걸 설명하는 법을 익히는 데는 몇 년이 걸리고, 저는 10년간 매일 그 일을 했습니다. 작년에는 회의적인 동료 여든 명에게 새 성적 시스템을 교육해 한 달 안에 전원이 쓰게 했습니다.
        - 배우는 기간이 필요한 건 맞습니다. 그렇지만 귀사의 고객도 IT 출신이 아니고, 저는 이해가 안 된다는 게 어떤 건지 아직 기억합니다. 잘 가르치려면 바로 그게 필요합니다. 이미 귀사의 인증 과정을 마쳤고 제가 막혔던 세 부분을 중심으로 시범 수업을 만들었으니 원하시면 보여 드리겠습니다.

  - id: en-c1-interview-four-jobs-five-years
    title: Four jobs in five years
    icon: shuffle
    register: polite
    partner: HR director
    prompt: You have had four jobs in five years. Two were fixed-term contracts, one company went bankrupt, and one was your own misjudgment. The interviewer calls you a job-hopper. Concede what is fair, challenge her conclusion, and persuade her that you will stay.
    opening_line: This résumé tells me you leave when things get hard.
    objectives:
      - label: { en: Concede what is fair, ko: 타당한 부분 인정하기 }
        phrases: [$acknowledgement, misjudgment|misjudged|mistake, on paper, flag|concerning|fault|responsibility]
        follow_up: You have to admit that it doesn't look good.
      - label: { en: Challenge her conclusion, ko: 결론에 반박하기 }
        phrases: [contract|fixed-term|bankrupt|bankruptcy, went under, temporary|collapsed|folded|control|circumstances]
        follow_up: What's the explanation, then?
      - label: { en: Persuade her you will stay, ko: 오래 다닐 거라고 설득하기 }
        phrases:
          - long-term|stability|settle|commit|roots|permanent
          - long term
          - years here
          - to stay
          - stable|grow|invest|career|lasting
        follow_up: Why would this time be different?
    model_answers:
      - I can see why it reads that way, and one of those moves was my own misjudgment. But two were fixed-term contracts that I completed, and at the company that went bankrupt, I was among the last to leave. If anything, those years have made me hungry for somewhere I can build for the long term.
      - Four employers is a lot, admittedly, but it doesn't follow that I run from difficulty. I only chose to leave once. The rest were contracts ending and a firm going under. That's precisely why I've researched you so carefully and applied for just this one permanent role, because I want to put down roots.
    translation:
      title: 5년간 직장 네 곳
      prompt: 5년간 직장이 네 곳이었어요. 둘은 계약직, 하나는 회사 파산, 하나는 내 판단 착오였어요. 면접관이 이직이 너무 잦다고 지적해요. 타당한 부분은 인정하고, 그 결론에 반박하고, 오래 다닐 거라고 설득하세요.
      opening_line: 이 이력서를 보면 힘들어지면 떠나는 분 같은데요.
      model_answers:
        - 그렇게 보실 만합니다. 그중 한 번은 제 판단 착오였습니다. 하지만 둘은 끝까지 마친 계약직이었고, 파산한 회사에서는 마지막까지 남은 사람 중 하나였습니다. 오히려 그 시간 때문에 오래 경력을 쌓아 갈 수 있는 곳이 간절해졌습니다.
        - 네 곳이 많은 건 인정하지만 그렇다고 제가 어려움에서 도망친다는 뜻은 아닙니다. 스스로 떠난 건 한 번뿐이고 나머지는 계약 만료와 회사 도산이었습니다. 바로 그래서 귀사를 꼼꼼히 알아보고 이 정규직 하나에만 지원했습니다. 뿌리를 내리고 싶으니까요.

  - id: en-c1-interview-too-young-to-lead
    transfer_of: en-c1-interview-overqualified
    title: Too young to lead them?
    icon: people
    register: polite
    partner: Plant director
    prompt: At twenty-nine, you are applying to manage technicians who have twenty years' more experience than you. You once led a veteran crew through an equipment upgrade. The director doubts that they will respect you. Concede the gap, dispute that it disqualifies you, and cite your record.
    opening_line: Some of them were fixing machines before you could read. Why would they listen?
    objectives:
      - label: { en: Concede the gap, ko: 격차 인정하기 }
        phrases: [$acknowledgement, know more|far, expertise|younger|decades]
        follow_up: You can't match their experience, can you?
      - label: { en: Dispute that it disqualifies you, ko: 결격 사유가 아님을 주장하기 }
        phrases:
          - listen|obstacle|earn|earned|respect|coordinate|support
          - job|role is
          - humility|trust|facilitate|leadership|credibility|enable
        follow_up: Why shouldn't your age rule you out?
      - label: { en: Cite your record, ko: 실적 제시하기 }
        phrases: [upgrade|veteran|crew|equipment, previously|delivered|schedule|seasoned]
        follow_up: Have you ever led a team with far more experience than you?
    model_answers:
      - They know far more about those machines than I ever will, and I won't pretend otherwise. But they don't need another technician. They need someone who listens and clears obstacles out of their way. That's how I led a veteran crew through our equipment upgrade, and we finished two weeks early, largely thanks to their ideas.
      - At first they may not, and that's understandable, given how much more experience they have. Even so, I've found that respect comes from keeping your word rather than from age. The last crew I ran called me "the intern" for a month. By the end of the upgrade, their most senior member had asked to join my next project.
    translation:
      title: 이끌기엔 너무 젊다?
      prompt: 스물아홉에 경력이 20년 더 많은 기술자들을 관리하는 자리에 지원했어요. 예전에 베테랑 팀을 이끌고 설비 교체를 한 적이 있어요. 공장장은 기술자들이 나를 따를지 의심해요. 격차를 인정하고, 그게 결격 사유는 아니라고 반박하고, 실적을 근거로 제시하세요.
      opening_line: 지원자가 글을 깨치기도 전에 기계를 고치던 사람들이에요. 왜 말을 듣겠어요?
      model_answers:
        - 그 기계에 대해서는 제가 평생 배워도 그분들을 못 따라간다는 걸 인정합니다. 하지만 그분들께 필요한 건 또 다른 기술자가 아니라 귀 기울이고 걸림돌을 치워 줄 사람입니다. 그런 방식으로 베테랑 팀을 이끌어 설비를 교체했고 그분들의 아이디어 덕분에 2주 일찍 끝냈습니다.
        - 경력 차이가 워낙 크니 처음엔 안 들을 수도 있고 그럴 만합니다. 그래도 제 경험상 존중은 나이보다 약속을 지키는 데서 나옵니다. 지난번 팀은 한 달 동안 저를 "인턴"이라고 불렀습니다. 설비 교체가 끝날 무렵에는 최고참이 제 다음 프로젝트에 함께하고 싶다고 먼저 말했습니다.

  - id: en-c1-interview-not-a-native-speaker
    transfer_of: en-c1-interview-teacher-to-tech
    title: We pictured a native speaker
    icon: language
    register: polite
    partner: Communications director
    prompt: You are applying to write for a company whose customers mostly use English as a second language. The director says that she had pictured a native speaker. Concede what a native speaker might do better, argue that your background is an asset, and propose a way to prove it.
    opening_line: Your English is excellent, but this job is all about nuance, and I'd pictured a native speaker.
    objectives:
      - label: { en: Concede a point, ko: 한 가지 인정하기 }
        phrases: [$acknowledgement, idiom|slang|wordplay|pun|instinct, intuition|colloquial|edge|natural]
        follow_up: Wouldn't a native speaker have an edge?
      - label: { en: Present your background as an asset, ko: 내 배경이 강점임을 주장하기 }
        phrases:
          - customer|reader|audience & second|non-native|clear|plain|confuse|stumble|international|learned
          - asset|advantage|empathy|clarity|accessible|jargon|perspective
        follow_up: What would you bring that a native speaker wouldn't?
      - label: { en: Propose a way to prove it, ko: 입증 방법 제안하기 }
        phrases: [test|sample|trial|blind|rewrite|compare|assignment, task|exercise|piece|draft|portfolio]
        follow_up: How could I be sure you're up to it?
    model_answers:
      - It's true that a native speaker might be quicker with wordplay. But most of your customers read English as a second language, and clever idioms are precisely what they stumble over. I notice those instantly, because I once stumbled over them myself. I could rewrite one of your pages, and you could test both versions on real users.
      - Granted, a native speaker knows by instinct what I had to study. Yet that's arguably why I'm more attentive to nuance, not less, and I know what an international audience finds confusing. Rather than take my word for it, why not judge the finalists' writing samples blind and see whether you can pick out mine?
    translation:
      title: 원어민을 생각했는데요
      prompt: 고객 대부분이 영어를 제2언어로 쓰는 회사의 글쓰기 직무에 지원했어요. 이사는 원어민을 염두에 뒀다고 해요. 원어민이 더 잘할 만한 점을 인정하고, 내 배경이 자산이라고 주장하고, 입증할 방법을 제안하세요.
      opening_line: 영어가 훌륭하시지만 이 일은 뉘앙스가 전부라서 원어민을 생각하고 있었어요.
      model_answers:
        - 언어유희는 원어민이 더 능숙할 수 있습니다. 하지만 귀사 고객 대부분은 영어를 제2언어로 읽고, 바로 그 재치 있는 관용구에서 막힙니다. 저도 막혀 봤기에 바로 알아봅니다. 제가 한 페이지를 고쳐 쓸 테니 두 버전을 실제 사용자에게 시험해 보시면 어떨까요?
        - 원어민은 감으로 아는 것을 저는 공부해야 했던 건 맞습니다. 하지만 그래서 뉘앙스에 오히려 더 민감하다고 할 수 있고, 해외 독자가 무엇을 헷갈려 하는지 압니다. 제 말만 믿지 마시고 최종 후보들의 글을 이름을 가리고 평가해서 제 것을 골라낼 수 있는지 보시면 어떨까요?

  - id: en-c1-interview-six-years-away
    transfer_of: en-c1-interview-four-jobs-five-years
    title: Six years out of the field
    icon: time
    register: polite
    partner: Finance director
    prompt: You are returning to accounting after six years of raising children. You renewed your certification this spring and have kept the books for a charity. The interviewer fears that you are out of date. Accept that things have changed, refute the assumption, and make the case for hiring you.
    opening_line: The rules and the software have all changed. Haven't you been left behind?
    objectives:
      - label: { en: Accept that things have changed, ko: 변화 인정하기 }
        phrases: [$acknowledgement, lot has changed, they have, evolved|changed|moved]
        follow_up: Six years is a long time, isn't it?
      - label: { en: Refute the assumption, ko: 짐작 반박하기 }
        phrases: [certification|charity|recertified|renewed|exam, certified|bookkeeping|current|updated|nonprofit]
        follow_up: How have you kept up?
      - label: { en: Make the case for hiring you, ko: 뽑을 이유 말하기 }
        phrases:
          - judgment|judgement|experience|fundamentals|motivated|fresh|instinct|maturity
          - reliable|committed|seasoned|organized|commitment
        follow_up: Why you, and not someone who never left?
    model_answers:
      - A lot has changed, certainly, and I'd be worried too if I'd stood still. But I renewed my certification this spring, so I've studied the new rules more recently than most people who never left. Software takes a few weeks to learn, whereas the judgment to spot a wrong number takes years to develop, and I haven't lost that.
      - It's true that things have changed, and I'll admit I may need a little time on your particular system. That said, being out of an office isn't the same as being out of practice. I moved a charity's accounts to the cloud single-handedly. You'd be getting ten years of experience from someone who's unusually motivated to use it.
    translation:
      title: 6년의 경력 공백
      prompt: 6년간 아이를 키우고 회계 일로 복귀하려 해요. 올봄에 자격을 갱신했고 자선 단체의 장부를 맡아 왔어요. 면접관은 내 감이 떨어졌을까 봐 걱정해요. 변화가 있었음을 인정하고, 그 짐작을 반박하고, 나를 뽑아야 할 이유를 말하세요.
      opening_line: 규정도 소프트웨어도 다 바뀌었어요. 그사이 뒤처지신 건 아닌가요?
      model_answers:
        - 분명 많이 바뀌었고 제가 가만히 있었다면 저도 걱정했을 겁니다. 하지만 올봄에 자격을 갱신해서 계속 현직에 있던 웬만한 분들보다 새 규정을 더 최근에 공부했습니다. 소프트웨어는 몇 주면 배우지만 틀린 숫자를 알아보는 판단력은 기르는 데 몇 년이 걸립니다. 저는 그 감을 잃지 않았습니다.
        - 많이 바뀐 건 사실이고 귀사 시스템에 적응하는 데 시간이 조금 필요할 수도 있습니다. 그렇지만 사무실을 떠나 있었다고 손을 놓은 건 아닙니다. 자선 단체의 회계를 혼자서 클라우드로 옮겼습니다. 10년 경력에 의욕까지 남다른 사람을 뽑으시는 셈입니다.
