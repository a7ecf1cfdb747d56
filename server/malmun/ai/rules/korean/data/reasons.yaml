# One reason per rule id. {noun:은} inserts the value with the fitting form of the particle.
# Values in Korean reasons are put in quotation marks.
particle_after_vowel:
  en: "{noun} ends in a vowel, so it takes {expected}. Use {particle} only after a consonant."
  ko: "{noun:은} 받침이 없어서 {expected:을} 써요. {particle:은} 받침 뒤에 와요."
particle_after_consonant:
  en: "{noun} ends in a consonant, so it takes {expected}. Use {particle} after a vowel."
  ko: "{noun:은} 받침이 있어서 {expected:을} 써요. {particle:은} 받침이 없을 때 써요."
particle_after_rieul:
  en: "{noun} ends in ㄹ, so it takes 로. Use 으로 after other consonants: 지하철로, but 집으로."
  ko: "{noun:은} ㄹ 받침으로 끝나서 ‘로’를 써요. ‘으로’는 다른 받침 뒤에 써요: 지하철로, 집으로."
copula_after_vowel:
  en: "{noun} ends in a vowel, so say {corrected}. Use 이에요 after a consonant: 의사예요, but 학생이에요."
  ko: "{noun:은} 받침이 없어서 {corrected:이라고} 해요. ‘이에요’는 받침 뒤에 써요: 의사예요, 학생이에요."
copula_after_consonant:
  en: "{noun} ends in a consonant, so it needs {expected}. {particle} follows a vowel."
  ko: "{noun:은} 받침이 있어서 {expected:을} 붙여요. {particle:은} 받침이 없을 때 써요."
copula_spelling:
  en: "{original} is written {corrected}: 이에요 after a consonant, 예요 after a vowel, and always 아니에요."
  ko: "{original:은} {corrected:이라고} 써요. 받침 뒤에는 ‘이에요’, 모음 뒤에는 ‘예요’를 쓰고, ‘아니다’는 ‘아니에요’가 돼요."
past_copula_spelling:
  en: "The past of 이다 is 이었 after a consonant and 였 after a vowel, so write {corrected}, not {original}."
  ko: "‘이다’의 과거형은 받침 뒤에서 ‘이었’, 모음 뒤에서 ‘였’이에요. {original:이} 아니라 {corrected:이라고} 써요."
copula_or_existence:
  en: "있다 says where something is, and 이다 says what or how old it is. Say {corrected}."
  ko: "있는 곳은 ‘있다’로, 무엇인지나 나이는 ‘이다’로 말해요. {corrected:이라고} 해요."
negative_copula:
  en: "To say that something is not {noun}, use 이/가 아니다: {corrected}."
  ko: "‘이다’의 부정은 ‘이/가 아니다’예요. {corrected:이라고} 해요."

casual_ending:
  en: "{original} is casual speech (반말), which sounds rude to this listener. Say {corrected}."
  ko: "{original:은} 반말이라서 이 상대에게는 무례하게 들려요. {corrected:이라고} 하세요."
casual_word:
  en: "{original} is for close friends. To this listener, say {corrected}."
  ko: "{original:은} 친한 사이에서 쓰는 말이에요. 이 상대에게는 {corrected:이라고} 하세요."
casual_pronoun:
  en: "{original} is casual. In polite speech, refer to yourself with the humble {corrected}."
  ko: "존댓말에서는 자신을 낮춰서 {original} 대신 {corrected:이라고} 해요."
possible_self_talk:
  en: "{original} is fine when you talk to yourself. If you meant it for the listener, say {corrected}."
  ko: "혼잣말이라면 {original}도 괜찮아요. 상대에게 하는 말이라면 {corrected:이라고} 하세요."
formal_ending_hint:
  en: "{original} is polite. In a formal setting like this one, {corrected} sounds more professional."
  ko: "{original}도 공손하지만, 격식을 갖춘 자리에서는 {corrected:이} 더 잘 어울려요."
casual_ending_hint:
  en: "{original} is polite and may sound distant here. Close friends usually say {corrected}."
  ko: "{original:은} 친한 사이에서는 거리감을 줄 수 있어요. 보통 {corrected:이라고} 해요."

vowel_harmony:
  en: "{lemma} becomes {corrected}, not {original}. A stem whose last vowel is ㅏ or ㅗ takes 아, and any other takes 어."
  ko: "{lemma:은} {original:이} 아니라 {corrected:이} 돼요. 어간의 끝 모음이 ㅏ, ㅗ이면 ‘아’를, 그 밖에는 ‘어’를 붙여요."
vowel_contraction:
  en: "The vowel of {lemma} merges with 아/어, so say {corrected}, not {original}."
  ko: "{lemma:은} 어간의 모음이 ‘아/어’와 합쳐져서 {original:이} 아니라 {corrected:이} 돼요."
hada_conjugation:
  en: "하다 becomes 해 before 요, 서 and the past tense, so say {corrected}, not {original}."
  ko: "‘하다’는 ‘아/어’를 만나면 ‘해’가 돼요. {original:이} 아니라 {corrected:이라고} 해요."
bieup_irregular:
  en: "The ㅂ of {lemma} turns into 우 or 오 before a vowel, so say {corrected}, not {original}."
  ko: "{lemma}의 ㅂ은 모음 앞에서 ‘우’나 ‘오’로 바뀌어요. {original:이} 아니라 {corrected:이라고} 해요."
digeut_irregular:
  en: "The ㄷ of {lemma} turns into ㄹ before a vowel, so say {corrected}, not {original}."
  ko: "{lemma}의 ㄷ은 모음 앞에서 ㄹ로 바뀌어요. {original:이} 아니라 {corrected:이라고} 해요."
siot_irregular:
  en: "{lemma} drops its ㅅ before a vowel, so say {corrected}, not {original}."
  ko: "{lemma}의 ㅅ은 모음 앞에서 없어져요. {original:이} 아니라 {corrected:이라고} 해요."
hieut_irregular:
  en: "{lemma} drops its ㅎ before a vowel, so say {corrected}, not {original}."
  ko: "{lemma}의 ㅎ은 모음 앞에서 없어져요. {original:이} 아니라 {corrected:이라고} 해요."
reu_irregular:
  en: "Only before 아/어, the 르 of {lemma} becomes ㄹ라 or ㄹ러. Say {corrected}, not {original}."
  ko: "{lemma}의 ‘르’는 ‘아/어’ 앞에서만 ‘ㄹ라/ㄹ러’로 바뀌어요. {original:이} 아니라 {corrected:이라고} 해요."
eu_deletion:
  en: "{lemma} drops ㅡ before 아/어, and the vowel before it chooses which. Say {corrected}, not {original}."
  ko: "{lemma:은} ‘아/어’ 앞에서 ㅡ가 빠지고 그 앞의 모음을 따라요. {original:이} 아니라 {corrected:이라고} 해요."
rieul_deletion:
  en: "{lemma} never takes 으, and drops its ㄹ before ㄴ, ㅂ and ㅅ. Say {corrected}, not {original}."
  ko: "{lemma}에는 ‘으’가 붙지 않고, ㄹ은 ㄴ, ㅂ, ㅅ 앞에서 빠져요. {original:이} 아니라 {corrected:이라고} 해요."
regular_stem:
  en: "The stem of {lemma} does not change before this ending, so say {corrected}, not {original}."
  ko: "{lemma:은} 이 어미 앞에서 어간이 바뀌지 않아요. {original:이} 아니라 {corrected:이라고} 해요."
linking_vowel:
  en: "This ending starts with 으 only after a consonant, so {lemma} becomes {corrected}, not {original}."
  ko: "이 어미는 받침 뒤에서만 ‘으’가 붙어요. {lemma:은} {original:이} 아니라 {corrected:이} 돼요."
formal_ending:
  en: "Add 습니다 to a stem that ends in a consonant and ㅂ니다 to one that ends in a vowel: {corrected}, not {original}."
  ko: "어간에 받침이 있으면 ‘습니다’, 없으면 ‘ㅂ니다’를 붙여요. {original:이} 아니라 {corrected:이라고} 해요."
formal_ending_spelling:
  en: "The formal ending is always spelled 습니다 or ㅂ니다, so {original} is written {corrected}."
  ko: "소리와 달리 ‘습니다’나 ‘ㅂ니다’로 적어요. {original:이} 아니라 {corrected:이라고} 써요."
polite_ending:
  en: "요 follows the 아/어 form of {lemma}, so say {corrected}, not {original}."
  ko: "‘요’는 {lemma}의 ‘아/어’ 형태 뒤에 붙어요. {original:이} 아니라 {corrected:이라고} 해요."
past_ending:
  en: "After the past tense 았/었 the ending is always 어요, so say {corrected}, not {original}."
  ko: "과거의 ‘았/었’ 뒤에는 항상 ‘어요’가 와요. {original:이} 아니라 {corrected:이라고} 해요."
adjective_ending:
  en: "{lemma} is an adjective, and {original} has a verb's ending. Say {corrected}."
  ko: "{lemma:은} 형용사라서 동사의 어미를 붙이지 않아요. {original:이} 아니라 {corrected:이라고} 해요."
change_ending:
  en: "지다, “to become”, follows the 아/어 form of {lemma}, so say {corrected}, not {original}."
  ko: "‘지다’는 {lemma}의 ‘아/어’ 형태 뒤에 붙어요. {original:이} 아니라 {corrected:이라고} 해요."
verb_ending:
  en: "{lemma} takes 는 here, as verbs and words in 있다 or 없다 do. Say {corrected}, not {original}."
  ko: "동사와 ‘있다, 없다’로 끝나는 말에는 ‘는’을 붙여요. {original:이} 아니라 {corrected:이라고} 해요."
fixed_ending:
  en: "Before {following} the verb has one fixed ending: {corrected}, not {original}."
  ko: "{following} 앞에서는 어미가 정해져 있어요. {original:이} 아니라 {corrected:이라고} 해요."
ability_noun:
  en: "An ability is -(으)ㄹ 수 있다/없다 or -(으)ㄹ 줄 알다/모르다. With {lemma}, use {corrected}."
  ko: "능력은 ‘-(으)ㄹ 수 있다/없다’나 ‘-(으)ㄹ 줄 알다/모르다’로 말해요. {lemma} 앞에는 {corrected:을} 써요."
ending_sequence:
  en: "The ending of {original} is not attached to its stem correctly. Say {corrected}."
  ko: "{original:은} 어미가 잘못 붙은 말이에요. {corrected:이라고} 해요."
reason_before_request:
  en: "A reason for a request or a suggestion takes -(으)니까, so say {corrected}, not {original}."
  ko: "부탁이나 제안의 이유에는 ‘-(으)니까’를 써요. {original:이} 아니라 {corrected:이라고} 해요."
purpose_ending:
  en: "-(으)러 needs a verb of going or coming. For any other purpose, use -(으)려고: {corrected}."
  ko: "‘-(으)러’는 ‘가다, 오다’와 함께 써요. 그 밖의 목적은 ‘-(으)려고’로 나타내요: {corrected}."
sequence_ending:
  en: "When you go somewhere and do something there, join the two with {corrected}, not {original}."
  ko: "간 곳에서 다음 행동을 할 때는 {original:이} 아니라 {corrected:이라고} 해요."
posture_ending:
  en: "{original} 있다 is the movement itself. For being in that position, say {corrected} 있다."
  ko: "그 자세가 이어질 때는 ‘-고 있다’가 아니라 ‘-아/어 있다’를 써요. {original:이} 아니라 {corrected:이라고} 해요."
dictionary_form:
  en: "{original} has the verb's dictionary form, which a sentence cannot use. Say {corrected}."
  ko: "동사는 문장에서 기본형 그대로 쓰지 않아요. {original:이} 아니라 {corrected:이라고} 해요."
adverb_form:
  en: "{original} describes a noun. To describe the verb {following}, say {corrected}."
  ko: "{original:은} 명사를 꾸미는 말이에요. {following:을} 꾸밀 때는 {corrected:이라고} 해요."
word_spelling:
  en: "{original} looks like a misspelling. It is written {corrected}."
  ko: "{original:은} 맞춤법에 맞지 않아요. {corrected:이라고} 써요."
sound_spelling:
  en: "{original} sounds right, but it is written {corrected}."
  ko: "{original:은} 소리는 같지만 {corrected:이라고} 써요."

action_location:
  en: "{lemma} is an action that happens at {noun}, so use 에서. 에 marks where something is or where you go."
  ko: "{lemma}처럼 행동을 하는 장소에는 ‘에서’를 써서 {corrected:이라고} 해요. ‘에’는 있는 곳이나 가는 곳에 써요."
existence_location:
  en: "{lemma} says where something is, so {noun} takes 에. 에서 marks where an action happens."
  ko: "{lemma} 앞에서 위치를 말할 때는 {corrected:이라고} 해요. ‘에서’는 행동을 하는 장소에 써요."
destination:
  en: "If {noun} is where you end up, it takes 에 with {lemma}. 에서 means “from” or marks where an action happens."
  ko: "{noun:이} 도착하는 곳이면 {lemma} 앞에 ‘에’를 써요. ‘에서’는 출발하는 곳이나 행동을 하는 장소에 써요."
subject_particle:
  en: "{lemma} takes no object, so {noun} takes 이/가, not 을/를: {corrected}."
  ko: "{lemma} 앞에는 ‘을/를’이 아니라 ‘이/가’를 써서 {corrected:이라고} 해요."
liking_verb:
  en: "{lemma} takes no object such as {noun}. For another person's feeling, use {expected}: {corrected}."
  ko: "{lemma} 앞에는 {noun} 같은 목적어가 올 수 없어요. 다른 사람의 마음은 {expected:으로} 나타내요: {corrected}."
object_particle:
  en: "{noun} is the object of {lemma}, so it takes 을/를: {corrected}."
  ko: "{noun:은} {lemma}의 목적어라서 ‘을/를’을 붙여 {corrected:이라고} 해요."
governed_particle:
  en: "{lemma} goes with {expected} here, so say {corrected}, not {original}."
  ko: "여기서 {lemma:은} {expected:과} 함께 써요. {original:이} 아니라 {corrected:이라고} 해요."
second_object:
  en: "{lemma} already has an object here, so {noun} takes {expected}: {corrected}."
  ko: "{lemma}의 목적어가 따로 있어서 {noun}에는 {expected:을} 붙여요: {corrected}."
fixed_particle:
  en: "Before {following}, say {corrected}, not {original}. Learn them as sets: 에 대해, 을/를 위해, 에 관심이, and a bare noun before 때문에."
  ko: "{following} 앞에서는 {original:이} 아니라 {corrected:이라고} 해요. ‘에 대해, 을/를 위해, 에 관심이’처럼 조사가 정해져 있고, ‘때문에’ 앞에는 조사가 없어요."
person_recipient:
  en: "{noun} is a person, so use 에게 or 한테 for “to”. 에 is for places and things."
  ko: "{noun}처럼 사람에게는 ‘에게’나 ‘한테’를 써요. ‘에’는 장소나 사물에 써요."
place_recipient:
  en: "{noun} is a place, so it takes 에. 에게 and 한테 are for people and animals."
  ko: "{noun:은} 장소라서 ‘에’를 써요. ‘에게’와 ‘한테’는 사람이나 동물에 써요."
means_particle:
  en: "{noun} is how you travel, so it takes (으)로: {corrected}."
  ko: "교통수단에는 ‘(으)로’를 붙여서 {corrected:이라고} 해요."
companion_particle:
  en: "“With {noun}” needs 와/과 or 하고 before 같이: {corrected} 같이."
  ko: "‘같이’ 앞에서는 함께하는 사람 뒤에 ‘와/과’나 ‘하고’를 붙여 {corrected:이라고} 해요."
time_without_particle:
  en: "{noun} takes no 에. Neither do 오늘, 어제, 내일 and 지금, unlike 주말에 or 세 시에."
  ko: "{noun}에는 ‘에’를 붙이지 않아요. ‘주말에’, ‘세 시에’와 달리 오늘, 어제, 내일, 지금은 그대로 써요."
time_particle:
  en: "The time when something happens takes 에, so say {corrected}, not {original}."
  ko: "어떤 일이 일어나는 시간에는 ‘에’를 써요. {original:이} 아니라 {corrected:이라고} 해요."
duration_particle:
  en: "에 says when something happens. For how long it lasts, say {corrected}, not {original}."
  ko: "‘에’는 일이 일어나는 때에 써요. 이어진 기간은 {original:이} 아니라 {corrected:이라고} 해요."
missing_time_particle:
  en: "A clock time usually keeps 에, even in speech: {corrected}."
  ko: "시각 뒤에는 말할 때도 보통 ‘에’를 붙여 {corrected:이라고} 해요."
stacked_particles:
  en: "These two particles do not go together, so say {corrected}, not {original}."
  ko: "이 두 조사는 겹쳐 쓰지 않아요. {original:이} 아니라 {corrected:이라고} 해요."
subject_pronoun:
  en: "저, 나 and 누구 change their form before 가, so say {corrected}, not {original}."
  ko: "‘저, 나, 누구’는 ‘가’ 앞에서 모양이 바뀌어요. {original:이} 아니라 {corrected:이라고} 해요."
possessive_pronoun:
  en: "“My” is 제, short for 저의. 저 alone means “I” or “that”."
  ko: "자신의 것을 말할 때는 ‘저의’를 줄인 ‘제’를 써요."
clause_subject:
  en: "The subject of a clause that describes a noun takes 이/가, so say {corrected}, not {original}."
  ko: "명사를 꾸미는 절의 주어에는 ‘이/가’를 써요. {original:이} 아니라 {corrected:이라고} 해요."

past_modifier:
  en: "For a finished action before {following}, say {corrected}, not {original}."
  ko: "{following} 앞에서 끝난 일을 말할 때는 {original:이} 아니라 {corrected:이라고} 해요."
past_time:
  en: "{time} is in the past, so the verb needs the past tense: {corrected}, not {original}."
  ko: "{time:은} 지난 때라서 과거형을 써요. {original:이} 아니라 {corrected:이라고} 해요."
future_time:
  en: "{time} is still to come, so the past tense {original} does not fit. Say {corrected}."
  ko: "{time:은} 앞으로 올 때라서 과거형 {original:은} 맞지 않아요. {corrected:이라고} 해요."
tense_before_ending:
  en: "This ending takes no past tense, because the last verb shows the time. Say {corrected}, not {original}."
  ko: "이 어미 앞에는 과거형을 쓰지 않고, 시제는 마지막 동사로 나타내요. {original:이} 아니라 {corrected:이라고} 해요."

native_number:
  en: "{counter} is counted with native Korean numbers (한, 두, 세), so say {corrected}."
  ko: "{counter} 앞에는 고유어 수(한, 두, 세)를 써서 {corrected:이라고} 해요."
sino_number:
  en: "{counter} is counted with Sino-Korean numbers (일, 이, 삼), so say {corrected}."
  ko: "{counter} 앞에는 한자어 수(일, 이, 삼)를 써서 {corrected:이라고} 해요."
month_name:
  en: "June and October drop a consonant: 유월 and 시월. Say {corrected}."
  ko: "6월과 10월은 받침을 빼고 ‘유월’, ‘시월’로 읽어요. {corrected:이라고} 해요."
ten_thousands:
  en: "Korean counts large numbers in 만, ten thousand, not in thousands. Say {corrected}."
  ko: "큰 수는 ‘천’이 아니라 ‘만’ 단위로 읽어요. {corrected:이라고} 해요."
short_number:
  en: "하나, 둘, 셋, 넷 and 스물 shorten to 한, 두, 세, 네 and 스무 before a counter: {corrected}."
  ko: "하나, 둘, 셋, 넷, 스물은 단위 앞에서 한, 두, 세, 네, 스무가 돼요. {corrected:이라고} 해요."
counter_choice:
  en: "{noun} is counted with {expected}, not {counter}."
  ko: "{noun:을} 셀 때는 {counter:이} 아니라 {expected:을} 써요."

negation_order:
  en: "{lemma} is a noun plus 하다, so {adverb} goes right before 하다: {corrected}."
  ko: "{lemma:은} 명사와 ‘하다’가 합쳐진 말이라서 {adverb:을} ‘하다’ 바로 앞에 넣어요: {corrected}."
negation_inside_word:
  en: "{lemma} cannot be split, so 안 goes before the whole word: {corrected}."
  ko: "{lemma:은} 나눌 수 없는 말이라서 ‘안’을 맨 앞에 써요: {corrected}."
negative_word:
  en: "{lemma} has its own negative word. Say {corrected} instead of adding {adverb}."
  ko: "{lemma}에는 반대말이 따로 있어요. {adverb:을} 붙이지 않고 {corrected:이라고} 해요."
missing_negation:
  en: "{word} needs a negative after it, so say {corrected}."
  ko: "{word} 뒤에는 부정하는 말이 와요. {corrected:이라고} 해요."
prohibition:
  en: "An order or a suggestion is negated with -지 말다, so say {corrected}, not {original}."
  ko: "명령이나 제안의 부정에는 ‘-지 말다’를 써요. {original:이} 아니라 {corrected:이라고} 해요."

self_honorific:
  en: "{original} honours its subject, so it is not used of yourself. Say {corrected}."
  ko: "{original:은} 주어를 높이는 말이라서 자신에게는 쓰지 않아요. {corrected:이라고} 해요."
self_honorific_noun:
  en: "{original} is an honorific for other people. About yourself, say {corrected}."
  ko: "{original:은} 다른 사람을 높이는 말이에요. 자신에 대해서는 {corrected:이라고} 해요."

verb_collocation:
  en: "With {noun}, Korean uses {expected}, not {lemma}. Say {corrected}."
  ko: "{noun}에는 {lemma:이} 아니라 {expected:을} 써요. {corrected:이라고} 해요."
