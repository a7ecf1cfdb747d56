first:
  - id: ko-writing-trip
    text: 기억에 남는 여행에 대해 쓰세요. 어디에 갔어요? 무슨 일이 있었어요? 왜 기억에 남아요?
    topic: [여행|관광|구경|휴가|바다|산|섬|호텔|숙소|가다|다녀오다|떠나다, $city, $country, $transport]
    points: [[-었], [$reason, $feeling, $impression, 기억|추억|잊다]]
  - id: ko-writing-person
    text: 나에게 소중한 사람에 대해 쓰세요. 누구예요? 같이 무엇을 했어요? 왜 소중해요?
    topic: [사람|친구|선생님|선배|동료|은사|그분, $family]
    points: [[-었], [$reason, $feeling, $personality, 소중하다|덕분|돕다|배우다]]
  - id: ko-writing-learning
    text: 새로 배운 것에 대해 쓰세요. 어떻게 배웠어요? 무엇이 어려웠어요?
    topic: [배우다|익히다|공부|연습|수업|학원|강습|독학|가르치다]
    points: [[-었], [어렵다|힘들다|쉽다|고생|실수|어려움|까다롭다, $contrast]]

easier:
  - id: ko-writing-weekend
    text: 주말에 보통 뭐 해요? 누구하고 해요?
    topic: [주말|토요일|일요일, $hobby, $activity, $place]
    points: [[$verb], [같이|함께|혼자|친구, $family]]
  - id: ko-writing-home
    text: 어디에 살아요? 그곳은 뭐가 좋아요?
    topic: [살다|집|동네|아파트|방|도시|고향, $city]
    points: [[살다|집|동네, $city], [좋다, $liking, $impression, $reason]]
  - id: ko-writing-food
    text: 무슨 음식을 좋아해요? 언제 먹어요?
    topic: [음식|먹다|요리|맛있다, $food, $fruit]
    points: [[$liking], [$time, $frequency, 때|아침|점심|저녁]]

harder:
  - id: ko-writing-remote-work
    text: 원하는 사람은 누구나 재택근무를 할 수 있어야 할까요? 장단점을 따져 보고 자신의 의견을 쓰세요.
    topic: [재택|근무|회사|직원|업무|출퇴근|사무실|일하다]
    points: [[$contrast, 단점], [$opinion, $reason, -어야]]
  - id: ko-writing-tourism
    text: 인기 있는 관광지는 관광객 수를 제한해야 할까요? 장단점을 따져 보고 자신의 의견을 쓰세요.
    topic: [관광|관광객|여행|주민|방문객|제한|지역]
    points: [[$contrast, 단점], [$opinion, $reason, -어야]]
  - id: ko-writing-degree
    text: 대학 교육은 지금도 그 비용만큼 가치가 있을까요? 장단점을 따져 보고 자신의 의견을 쓰세요.
    topic: [대학|대학교|교육|학위|등록금|졸업|학생|전공]
    points: [[$contrast, 단점], [$opinion, $reason, -어야]]
