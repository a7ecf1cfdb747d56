brand: 말문
effective_date: '{date.year}년 {date.month}월 {date.day}일 시행'
deletion_title: 계정 삭제
deletion_lead: 앱이 없어도 삭제할 수 있어요. 바로 처리되며 되돌릴 수 없어요.
deletion_facts:
  - 프로필, 답변, 대화, 저장한 표현, 학습 진도, 보관한 음성, 차단 목록이 삭제돼요.
  - 모든 기기에서 로그아웃돼요. 사본이 필요하면 먼저 앱 설정에서 데이터를 내보내 주세요.
  - 내가 했거나 받은 신고는 익명으로 남아요. 이용 정지는 기간이 끝날 때까지 유지돼요.
billing_note: 계정을 삭제해도 프리미엄 구독은 해지되지 않아요. App Store나 Google Play에서 해지할 때까지 계속 결제돼요.
email: 이메일
password: 비밀번호
confirmation: 되돌릴 수 없다는 것을 확인했어요
submit: 계정 삭제하기
help: 비밀번호를 잊었다면 앱의 로그인 화면에서 재설정하거나, 가입한 이메일에서 {support_email} 주소로 문의해 주세요.
deleted_title: 계정을 삭제했어요
deleted_lead: 그동안 말문과 함께해 주셔서 고마워요. 언제든지 같은 이메일로 다시 시작할 수 있어요.
not_found_title: 페이지를 찾을 수 없어요
not_found_lead: 주소가 잘못되었거나 바뀌었을 수 있어요. 아래 링크에서 원하는 페이지를 찾아보세요.
problems:
  credentials: 이메일이나 비밀번호가 맞지 않아요. 아무것도 삭제하지 않았어요.
  confirmation: 확인란을 선택해 주세요. 아무것도 삭제하지 않았어요.
  limit: 시도 횟수가 너무 많아요. {minutes}분 뒤에 다시 시도해 주세요.
  csrf: 양식이 만료되었거나 브라우저가 쿠키를 거부했어요. 아무것도 삭제하지 않았으니 다시 시도해 주세요.
