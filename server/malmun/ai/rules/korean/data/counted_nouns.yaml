# Each counter's nouns, and the counters that are wrong for them.
명:
  nouns: 사람 친구 학생 동생 남동생 여동생 아이 가족 손님 직원 형 누나 언니 오빠 아들 딸 남자 여자 어른 선생님 동료
  wrong: 개 마리 권
마리:
  nouns: 강아지 고양이 개 새 물고기 토끼 소 돼지 햄스터
  wrong: 개 명 권
권:
  nouns: 책 공책 잡지 소설책 만화책 사전 노트
  wrong: 명 마리 잔 병
잔:
  nouns: 커피 아메리카노 라테 녹차 주스
  wrong: 명 마리 권 장
개:
  nouns: 사과 빵 가방 의자 우산 계란 오렌지 바나나 햄버거 모자
  wrong: 명 마리 권 잔
장:
  nouns: 표 티켓 사진 종이 우표 수건 엽서 티셔츠
  wrong: 명 마리 잔
대:
  nouns: 차 자동차 자전거 컴퓨터 노트북 택시 버스
  wrong: 명 마리 권
