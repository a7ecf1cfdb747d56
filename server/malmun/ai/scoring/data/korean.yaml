# A numeral before one of these is a number even where the analyser reads it as another word.
counters: [시, 분, 초, 일, 주, 월, 개, 년, 원, 층, 번, 호, 명, 살, 잔, 병, 장, 권, 마리, 벌, 켤레, 그릇, 인분,
  박, 달, 학년, 학기, 퍼센트, 킬로, 미터, 정거장, 쪽, 페이지, 점, 사람, 줄]

# Stems that fit every topic, and so say nothing about the topic of an answer.
generic: [하, 되, 있, 없, 같, 가, 오, 보, 주, 드리, 알, 모르, 좋, 많, 그렇, 어떻, 이렇, 괜찮, 맞, 싶, 들, 나,
  받, 말, 말씀, 생각, 감사, 고맙, 죄송, 죄송하, 미안, 미안하, 안녕, 안녕하, 실례, 부탁, 정도, 때, 경우, 부분,
  점, 일, 지금, 이번, 대하, 위하, 가능, 이해, 필요]
