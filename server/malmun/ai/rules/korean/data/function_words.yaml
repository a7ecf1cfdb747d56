question_words: 뭐 무엇 어디 언제 누구 왜 어떻게 어떻 얼마 얼마나 몇 무슨 어느 어떤
# Set phrases that keep 나 in polite speech. Written without spaces.
plain_pronoun_idioms: >-
  나도모르게 나자신 내자신 나스스로 내스스로 나만의 나름 나홀로 나몰라라 내집마련 내집처럼 내일 내것으로
  나다운 나답 나를위한 나혼자산다 내정신
