# With one of `nouns`, each stem in `wrong` is replaced by `expected`, a stem with its tag.
- nouns: 신발 구두 운동화 양말 부츠 슬리퍼 샌들 장화 스타킹 하이힐 등산화
  wrong: 입 쓰 끼
  expected: 신/VV
- nouns: 모자 헬멧 가면 가발 야구모자 털모자
  wrong: 입 신 끼
  expected: 쓰/VV
- nouns: 안경 선글라스 마스크
  wrong: 입 신
  expected: 쓰/VV
- nouns: 옷 바지 청바지 반바지 치마 셔츠 티셔츠 코트 재킷 자켓 원피스 양복 정장 한복 스웨터 교복 잠옷 수영복 패딩 점퍼 드레스 블라우스 외투 유니폼
  wrong: 신 쓰
  expected: 입/VV
- nouns: 장갑 반지 렌즈 콘택트렌즈 이어폰
  wrong: 입 신
  expected: 끼/VV
- nouns: 시계 손목시계 팔찌
  wrong: 입 신
  expected: 차/VV
- nouns: 넥타이 안전벨트 벨트
  wrong: 입 신 쓰
  expected: 매/VV
- nouns: 목걸이 귀걸이 목도리 스카프 화장
  wrong: 입 신
  expected: 하/VV
- nouns: 가방 배낭
  wrong: 입 신
  expected: 메/VV
- nouns: 향수
  wrong: 입
  expected: 뿌리/VV
- nouns: 우산
  wrong: 입
  expected: 쓰/VV
- nouns: 피아노 기타 드럼 테니스 골프 탁구 배드민턴 당구 볼링
  wrong: 놀
  expected: 치/VV
- nouns: 축구 농구 야구 배구 럭비 게임 운동 스포츠 태권도 하키
  wrong: 놀 치
  expected: 하/VV
- nouns: 바이올린 첼로
  wrong: 놀 치
  expected: 켜/VV
- nouns: 플루트 트럼펫 색소폰 피리 하모니카
  wrong: 놀 치
  expected: 불/VV
- nouns: 스키 스케이트 스노보드
  wrong: 놀 치
  expected: 타/VV
- nouns: 사진 셀카
  wrong: 잡 하 취하
  expected: 찍/VV
- nouns: 시험
  wrong: 잡 가지 쓰
  expected: 보/VV
- nouns: 약 감기약 두통약 알약
  wrong: 잡 마시
  expected: 먹/VV
- nouns: 밥 빵 김치 고기 피자 사과 비빔밥 불고기 햄버거 케이크
  wrong: 마시
  expected: 먹/VV
- nouns: 샤워 목욕 산책
  wrong: 잡 가지 받
  expected: 하/VV
- nouns: 버스 지하철 기차 비행기 전철
  wrong: 가지 취하
  expected: 타/VV
- nouns: 꿈
  wrong: 보 하
  expected: 꾸/VV
- nouns: 춤
  wrong: 하 놀 치
  expected: 추/VV
- nouns: 그림
  wrong: 쓰
  expected: 그리/VV
- nouns: 담배
  wrong: 마시 먹
  expected: 피우/VV
- nouns: 실수 결정
  wrong: 만들
  expected: 하/VV
- nouns: 불 텔레비전 티비 에어컨 라디오 전등
  wrong: 열
  expected: 켜/VV
- nouns: 불 텔레비전 티비 에어컨 라디오 전등
  wrong: 닫
  expected: 끄/VV
- nouns: 눈
  wrong: 닫
  expected: 감/VV
- nouns: 눈
  wrong: 열
  expected: 뜨/VV
- nouns: 이 이빨
  wrong: 씻
  expected: 닦/VV
- nouns: 머리
  wrong: 씻
  expected: 감/VV
- nouns: 키
  wrong: 높 길
  expected: 크/VA
- nouns: 키
  wrong: 낮 짧
  expected: 작/VA
- nouns: 나이
  wrong: 높 크
  expected: 많/VA
- nouns: 날씨
  wrong: 차갑
  expected: 춥/VA-I
- nouns: 커피 국 녹차
  wrong: 덥
  expected: 뜨겁/VA-I
- nouns: 물 커피 맥주 주스 우유 음료수
  wrong: 춥
  expected: 차갑/VA-I
- nouns: 내용 이름 단어 문법 비밀번호 전화번호 약속 생일
  wrong: 잃어버리
  expected: 잊어버리/VV
- nouns: 음악 노래 수업 강의 뉴스
  wrong: 들
  expected: 듣/VV-I
