missions:
  - id: en-c1-job-offer
    title: Negotiate a job offer
    icon: briefcase
    goal: interview
    skill: en-c1-negotiate
    shared_goal: Five packages are on the table. Find the only one that both sides can sign.
    shared_goal_translation: 다섯 가지 조건안이 있어요. 양쪽 모두 서명할 수 있는 단 하나를 찾으세요.
    options: { Bronze package: [bronze], Silver package: [silver], Gold package: [gold], Platinum package: [platinum], Diamond package: [diamond] }
    roles:
      - key: candidate
        name: The candidate
        phrases: ["I could be flexible on that, provided…", "That would be a deal-breaker for me.", "How much of that is guaranteed?", "What if we met halfway?"]
      - key: employer
        name: The hiring manager
        phrases: ["In return, we would expect…", "I'm afraid my hands are tied there.", "Which matters more to you?", "We could stretch to that, as long as…"]
    clues:
      - facts:
          candidate: You need $80,000 guaranteed in the first year. A signing bonus counts towards that, but a performance bonus doesn't.
          employer: Bronze pays $74,000 plus up to $15,000 for performance. Gold pays $76,000 plus $5,000 on signing. The other three pay a flat $82,000.
        excludes: [Bronze package]
        phrases: [guarantee|bonus|salary|dollar|pay]
      - facts:
          candidate: You can be in the office on three days a week at most, and on only two if the job involves any travel.
          employer: Silver means three office days and a trip each quarter. Gold means three office days and no travel. The others mean two office days.
        excludes: [Silver package]
        phrases: [office|travel|remote|trip|home]
      - facts:
          candidate: The agency's summary says that Platinum starts in ten weeks, Gold in seven and the others in six. Any of these suits you.
          employer: The person who is leaving goes in nine weeks, and the handover must last at least two.
        excludes: [Platinum package]
        phrases: [handover|start|week]
      - facts:
          candidate: The summary also says that Diamond includes shares, Gold a training budget, and the others extra leave.
          employer: The board has just frozen every form of equity. Other benefits are unaffected.
        excludes: [Diamond package]
        phrases: [share|equity|stock|board]
    solution: Gold package
    claims: [$number dollar, cost $number, start in $number week, it include|offer share|equity]
    true_values: ["76,000", "5,000", "80,000", "81,000", "7"]
    explanation: The Gold package guarantees $81,000, has three office days without travel, leaves two weeks for the handover, and involves no equity.

  - id: en-c1-survey-claim
    title: Say only what the data shows
    icon: bar-chart
    goal: work
    skill: en-c1-hedge-claims
    shared_goal: The press release can make one claim about your app. Find the only one that would survive scrutiny.
    shared_goal_translation: 보도 자료에는 앱에 대한 주장 하나만 실을 수 있어요. 검증을 견딜 수 있는 단 하나를 찾으세요.
    options:
      It improves sleep: [sleep]
      It reduces stress: [stress]
      It raises productivity: [productivity|productive]
      It lifts mood: [mood]
      It sharpens memory: [memory]
    roles:
      - key: analyst
        name: The analyst
        phrases: ["The data would seem to suggest…", "I'd be wary of reading too much into it.", "That holds only up to a point.", "What standard does it have to meet?"]
      - key: counsel
        name: The legal adviser
        phrases: ["That is arguably an overstatement.", "How confident can we be that…?", "With the caveat that…", "It doesn't necessarily follow."]
    clues:
      - facts:
          analyst: The memory study enrolled 400 people, and 55% dropped out. The mood study enrolled 280, and 25% dropped out. Over 300 finished each of the others.
          counsel: The regulator expects at least 200 people to have completed the study behind a claim.
        excludes: [It sharpens memory]
        phrases: [sample|participant|drop|complete|people]
      - facts:
          analyst: A study can show cause only if chance, and not the participants, decided who used the app. All five claims are causal.
          counsel: The consent forms show that the sleep study compared volunteers with people who had declined. The mood study drew lots, and the rest used a random number generator.
        excludes: [It improves sleep]
        phrases: [random|randomised|randomized|volunteer|chance|causal|cause]
      - facts:
          analyst: The effect on stress had vanished by week ten. The effect on mood was still there at four months, and the others at six.
          counsel: A benefit may be advertised only if it is shown to last twelve weeks.
        excludes: [It reduces stress]
        phrases: [week|month|last|vanish|fade]
      - facts:
          analyst: Dr Reed ran the productivity study, Dr Shah the mood study, and a public institute the rest.
          counsel: Research by a shareholder can't be cited. Dr Reed owns shares. Dr Shah once applied for a job here, which is no obstacle.
        excludes: [It raises productivity]
        phrases: [share|shareholder|independent|conflict|reed|shah]
    solution: It lifts mood
    claims: [$number people|participant complete|finish, complete by $number, effect last $number month]
    true_values: ["210", two ten, "200", "4"]
    explanation: The mood study was completed by 210 people, assigned them by chance, showed an effect at four months, and was independent.

  - id: en-c1-neighbours
    title: Settle a neighbours' dispute
    icon: people
    goal: daily
    skill: en-c1-mediate
    shared_goal: Two neighbours are quarrelling over a tree. You each heard one side. Find the only proposal that meets their real needs.
    shared_goal_translation: 두 이웃이 나무 한 그루를 두고 다투고 있어요. 각자 한쪽 이야기만 들었어요. 양쪽의 진짜 요구를 채우는 단 하나의 방안을 찾으세요.
    options:
      Cut it down: [cut ... down, remove|removal]
      Prune the branches: [prune|trim]
      Transplant it: [transplant]
      Relocate the solar panels: [relocate|relocation, move panel, move solar]
      Pay compensation: [compensation|compensate]
    roles:
      - key: heard-rosa
        name: The one who heard Rosa
        phrases: ["What she really means is…", "I think there's been a misunderstanding.", "If we look at it from her side, …", "So the underlying concern is…"]
      - key: heard-ivan
        name: The one who heard Ivan
        phrases: ["It's not so much the tree as…", "Let me put that another way.", "Where is the common ground?", "Am I right in thinking that…?"]
    clues:
      - facts:
          heard-rosa: Rosa owns the tree. She says nobody may touch it, but what she can't bear is its death, because her late husband planted it. She would accept any work that it survives.
        excludes: [Cut it down]
        phrases: [husband|alive|sentimental]
      - facts:
          heard-rosa: The tree was planted 35 years ago.
          heard-ivan: Ivan's tree surgeon says that this species dies if it is transplanted after about 20 years, and that it tolerates losing up to a third of its branches.
        excludes: [Transplant it]
        phrases: [survive|old|year|die|third]
      - facts:
          heard-ivan: Ivan complains about his bills, but money isn't the point. His solar panels must get full sun again, as they back up his daughter's breathing equipment.
        excludes: [Pay compensation]
        phrases: [daughter|sun|sunlight|equipment|medical]
      - facts:
          heard-rosa: Rosa's survey shows that the panels would get full sun if a quarter of the branches went, or on the garage roof, and nowhere else.
          heard-ivan: Ivan's panels weigh 300 kg. His garage roof can carry 200 kg and can't be strengthened.
        excludes: [Relocate the solar panels]
        phrases: [roof|garage|heavy|weigh|weight|quarter]
    solution: Prune the branches
    claims: [half of branch, tree is $number year old]
    true_values: ["35"]
    explanation: Pruning a quarter of the branches gives the panels the sun that they need, and the tree survives losing up to a third.
