skill: ko-b1-apologies
goal: work
situations:
  - id: ko-b1-work-wrong-attachment
    title: 잘못 보낸 견적서
    icon: attach
    register: formal
    partner: 거래처 과장
    prompt: 거래처에 실수로 작년 견적서를 보냈습니다. 격식 있게 사과하면서 무엇이 잘못됐는지 설명하고, 언제까지 어떻게 해결할지 말하세요.
    opening_line: 견적서를 받았는데 금액이 전에 말씀하신 것과 다릅니다.
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 이러시면 저희도 곤란합니다.
      - label: { en: Explain the mistake, ko: 실수 설명하기 }
        phrases: [작년, 예전, 지난해, 잘못 보내다|첨부, 파일]
        follow_up: 어떻게 된 일입니까?
      - label: { en: Say how you will fix it, ko: 해결 방법 말하기 }
        phrases: [다시|새로|바로 ... 보내다, 새 견적서, 수정, 올해 견적서]
        follow_up: 정확한 견적서는 언제 받을 수 있습니까?
    model_answers:
      - 혼란을 드려 죄송합니다. 제가 실수로 작년 견적서를 첨부했습니다. 삼십 분 안에 올해 견적서를 다시 보내 드리겠습니다.
      - 정말 죄송합니다. 파일 이름이 비슷해서 예전 것을 보냈습니다. 금액을 확인한 후에 두 시까지 새 견적서를 드리겠습니다.
    translation:
      title: The wrong quotation
      prompt: You sent a client last year's quotation by mistake. Apologise formally, explain what went wrong, and say how and by when you will fix it.
      opening_line: I have your quotation, but the amount differs from what you told me.
      model_answers:
        - I'm sorry for the confusion. I attached last year's quotation by mistake. I'll send this year's within thirty minutes.
        - I'm very sorry. The file names were similar and I sent an old one. I'll check the amounts and get you a new quotation by two.

  - id: ko-b1-work-forgotten-shift
    title: 깜빡한 교대 근무
    icon: alarm
    register: polite
    partner: 편의점 동료
    prompt: 근무 시간을 착각해서 동료가 두 시간을 더 일했어요. 사과하고 늦은 이유를 설명하세요. 어떻게 만회할지도 제안하세요.
    opening_line: 이제 오세요? 저 약속도 취소했어요.
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 저 두 시간이나 기다렸어요.
      - label: { en: Explain why, ko: 이유 설명하기 }
        phrases: [착각, 헷갈리다, 잘못 보다|알다, 줄 알다, 근무표, 깜빡, 잊다, 늦잠, 실수]
        follow_up: 왜 늦으신 거예요?
      - label: { en: Offer to make up for it, ko: 만회할 방법 제안하기 }
        phrases: [대신, 일찍, 사다, 근무 ... -ㄹ게, 갚다, 다음 근무, 커피, 보답]
        follow_up: 제가 더 일한 두 시간은 어떻게 하실 거예요?
    model_answers:
      - 정말 미안해요. 근무표를 잘못 보는 바람에 여섯 시부터인 줄 알았어요. 다음 주에 제가 대신 두 시간 일할게요.
      - 저 때문에 약속까지 취소하셨네요. 정말 죄송해요. 시간을 착각했어요. 내일은 제가 두 시간 일찍 나오고 저녁도 살게요.
    translation:
      title: The shift you forgot
      prompt: You mixed up your shift, so a colleague worked two extra hours. Apologise, explain why you are late, and offer a way to make up for it.
      opening_line: You're only getting here now? I had to cancel my plans.
      model_answers:
        - I'm so sorry. I misread the rota and thought I started at six. I'll cover two hours for you next week.
        - You even had to cancel because of me. I'm really sorry. I got the time wrong. Tomorrow I'll come two hours early and buy you dinner too.

  - id: ko-b1-work-misspelled-cake
    title: 이름이 틀린 케이크
    icon: gift
    register: polite
    partner: 빵집 손님
    prompt: 빵집에서 일하다가 손님이 주문한 케이크에 이름을 잘못 썼어요. 손님에게 사과하고, 어떻게 고칠지와 걸리는 시간을 말하세요. 보상도 하나 제안하세요.
    opening_line: 우리 딸 이름은 서연인데 생일 케이크에 서현이라고 쓰여 있네요.
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 주문서에는 제대로 썼는데, 너무 속상하네요.
      - label: { en: Say how you will fix it, ko: 고칠 방법 말하기 }
        phrases: [다시 쓰다|만들다|써, 새로, 고치다, 새 케이크]
        follow_up: 오늘 저녁이 파티인데 어떡해요?
      - label: { en: Offer something extra, ko: 보상 제안하기 }
        phrases: [할인, 무료, 쿠폰, 서비스, 쿠키, 환불, 배달, 깎다]
        follow_up: 가게 실수인데 따로 보상은 없나요?
    model_answers:
      - 정말 죄송합니다. 저희가 주문서를 잘못 읽었어요. 십 분만 기다려 주시면 이름을 다시 써 드릴게요. 쿠키도 서비스로 드릴게요.
      - 따님 생일인데 실수해서 죄송해요. 한 시간 안에 새로 만들어서 댁까지 배달해 드릴게요. 가격도 할인해 드리겠습니다.
    translation:
      title: The wrong name on the cake
      prompt: Working at a bakery, you put the wrong name on a customer's cake. Apologise, say how you will fix it and how long it will take, and offer something extra.
      opening_line: My daughter's name is Seoyeon, but the birthday cake says Seohyeon.
      model_answers:
        - I'm very sorry. We misread the order. If you can wait ten minutes, I'll redo the name. I'll add some free cookies too.
        - I'm sorry for the mistake on your daughter's birthday. We'll make a new one within an hour and deliver it. We'll give you a discount too.

  - id: ko-b1-work-late-shipment
    transfer_of: ko-b1-work-wrong-attachment
    title: 늦어진 납품
    icon: cube
    register: formal
    partner: 식당 사장
    prompt: 트럭이 고장 나서 식당에 채소를 제때 보내지 못했습니다. 납품 담당자로서 격식 있게 사과하고, 원인과 해결 방법을 말하세요.
    opening_line: 아홉 시에 온다던 채소가 아직 안 왔습니다. 점심 장사는 어떻게 하라는 겁니까?
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 연락도 없이 이러시면 어떡합니까?
      - label: { en: Explain the cause, ko: 원인 설명하기 }
        phrases: [트럭, 고장, 차량]
        follow_up: 왜 늦는 겁니까?
      - label: { en: Offer a solution, ko: 해결 방법 말하기 }
        phrases: [다른 차|트럭|차량, 직접, 보내다, 가져다, 배송, 배달, 퀵]
        follow_up: 그래서 언제 옵니까?
    model_answers:
      - 불편을 드려 죄송합니다. 트럭이 고장 나는 바람에 출발이 늦어졌습니다. 다른 차로 열한 시까지 꼭 보내 드리겠습니다.
      - 미리 연락드리지 못해 죄송합니다. 가는 길에 차량에 문제가 생겼습니다. 제가 지금 직접 가져다드리고 배송비는 받지 않겠습니다.
    translation:
      title: A late delivery
      prompt: A truck broke down, so a restaurant's vegetables are late. As the supplier, apologise formally, and give the cause and a solution.
      opening_line: The vegetables due at nine still aren't here. How am I supposed to serve lunch?
      model_answers:
        - I apologise for the trouble. The truck broke down and we left late. We'll get them to you by eleven in another vehicle.
        - I'm sorry we didn't call. The vehicle had a problem on the way. I'll bring them myself now and waive the delivery fee.

  - id: ko-b1-work-deleted-file
    transfer_of: ko-b1-work-forgotten-shift
    title: 지워 버린 자료
    icon: trash
    register: polite
    partner: 회사 선배
    prompt: 공유 폴더를 정리하다가 선배의 발표 자료를 지웠어요. 발표는 내일이에요. 사과하고, 어떻게 된 일인지 설명하고, 해결 방법을 제안하세요.
    opening_line: 폴더에 있던 내 발표 자료 못 봤어요?
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 며칠 동안 고생해서 만든 자료인데요.
      - label: { en: Explain what happened, ko: 상황 설명하기 }
        phrases: [지우다, 삭제, 정리, 없애다, 청소, 날리다]
        follow_up: 어떻게 된 거예요?
      - label: { en: Offer a solution, ko: 해결 방법 제안하기 }
        phrases: [복구, 다시 만들다, 전산, 백업, 찾다, 살리다, 돕다, 휴지통, 새로 만들다, 복원]
        follow_up: 내일 발표는 어떡하죠?
    model_answers:
      - 선배님, 정말 죄송해요. 폴더를 정리하다가 제가 실수로 지웠어요. 지금 바로 전산팀에 연락해서 복구할 수 있는지 알아볼게요.
      - 제 잘못이에요. 옛날 파일인 줄 알고 삭제해 버렸어요. 죄송합니다. 출력해 둔 게 있으니까 오늘 안에 다시 만들어 드릴게요.
    translation:
      title: The file you deleted
      prompt: While tidying the shared folder you deleted a senior colleague's slides for tomorrow. Apologise, explain what happened and offer a solution.
      opening_line: Have you seen my slides? They were in the folder.
      model_answers:
        - I'm so sorry. I deleted them by accident while tidying the folder. I'll ask IT right now whether they can be recovered.
        - It's my fault. I thought it was an old file and deleted it. I'm sorry. I have a printout, so I'll remake them today.

  - id: ko-b1-work-double-booking
    transfer_of: ko-b1-work-misspelled-cake
    title: 겹친 예약
    icon: calendar
    register: polite
    partner: 미용실 손님
    prompt: 미용실에서 일하다가 두 손님의 예약을 같은 시간에 받았어요. 나중에 온 손님에게 사과하고 상황을 설명한 뒤, 다른 시간이나 보상을 제안하세요.
    opening_line: 세 시에 예약했는데 자리가 없다고요?
    objectives:
      - label: { en: Apologise, ko: 사과하기 }
        phrases: [$apology]
        follow_up: 일부러 시간 내서 왔는데요.
      - label: { en: Explain the mix-up, ko: 상황 설명하기 }
        phrases: [겹치다, 같은 시간, 중복, 두 분|명, 잘못 받다|적다|잡다]
        follow_up: 예약이 안 된 거예요?
      - label: { en: Offer a new time or compensation, ko: 다른 시간이나 보상 제안하기 }
        phrases: [할인, 무료, 기다리다, 내일, 다른 시간|날, 서비스, 네 시]
        follow_up: 그럼 저는 어떻게 해요?
    model_answers:
      - 죄송합니다, 고객님. 제가 같은 시간에 예약을 두 개 받았어요. 삼십 분만 기다려 주시면 이십 퍼센트 할인해 드릴게요.
      - 제 실수로 예약이 겹쳤어요. 정말 죄송해요. 괜찮으시면 내일 편하신 시간으로 옮기고 트리트먼트도 무료로 해 드릴게요.
    translation:
      title: Double-booked
      prompt: At the salon you booked two clients for the same time. Apologise to the second, explain, and offer another time or compensation.
      opening_line: I booked for three, and you're saying you can't fit me in?
      model_answers:
        - I'm sorry. I took two bookings for the same time. If you can wait half an hour, I'll give you twenty percent off.
        - I double-booked you by mistake. I'm really sorry. If you like, I'll move you to any time tomorrow and add a free treatment.
