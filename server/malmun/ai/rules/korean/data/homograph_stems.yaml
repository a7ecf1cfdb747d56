# Irregular stems whose regular form is another verb (걷어요, "rolls up"). The regular form is an
# error only shortly after one of these words.
걷: 공원 길 거리 산책 학교 집 역 회사 까지 같이 매일 많이 천천히 빨리 오래 분 시간 아침 저녁 바닷가 해변 혼자 저는 어제
묻: 에게 한테 께 이름 질문 길을 가격 번호 이유 다시 시간을
굽: 고기 빵 생선 삼겹살 갈비 쿠키 케이크 고구마
이르: 시간 아직 너무
젓: 커피 국 숟가락 잘
잇: 줄 선 말을
붓: 얼굴 눈 다리 발 물 목 손
