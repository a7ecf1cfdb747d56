"""Native and Sino-Korean numerals."""

import re

from num2words import num2words

NATIVE_TENS = ("", "열", "스물", "서른", "마흔", "쉰", "예순", "일흔", "여든", "아흔")
NATIVE_UNITS = ("", "한", "두", "세", "네", "다섯", "여섯", "일곱", "여덟", "아홉")
MAX_NATIVE_NUMBER = 99
# num2words raises OverflowError on very long numbers; people read those digit by digit.
MAX_CARDINAL_DIGITS = 12

# Counters after which digits are read as a native numeral: 2시 is 두 시, but 2분 is 이 분.
NATIVE_COUNTER_PATTERN = re.compile(
    r"\s*(?:개(?!월|국|년)|시|명|살|잔|병|장|권|마리|벌|켤레|그릇|사람|달(?!러)|번째|가지|군데|곳"
    r"|대|줄|조각|봉지|송이|상자|자리|정거장|통|판|배)"
)
DIGITS_PATTERN = re.compile(r"\d+(?:,\d{3})*")
LARGE_UNITS = ("십", "백", "천", "만")


def spell_native_number(number: int) -> str:
    """Return the form of 1 to 99 that stands before a counter: 2 is 두, 20 is 스무."""
    return "스무" if number == 20 else NATIVE_TENS[number // 10] + NATIVE_UNITS[number % 10]


def spell_sino_number(number: int) -> str:
    return str(num2words(number, lang="ko")).replace(" ", "")


def spell_digits(text: str) -> str:
    """Replace every number in `text` with the words that a speaker says for it."""
    return DIGITS_PATTERN.sub(spell_matched_number, text)


def spell_matched_number(match: re.Match[str]) -> str:
    digits = match.group().replace(",", "")
    if len(digits) > MAX_CARDINAL_DIGITS:
        return "".join(spell_sino_number(int(digit)) for digit in digits)
    number = int(digits)
    if 0 < number <= MAX_NATIVE_NUMBER and NATIVE_COUNTER_PATTERN.match(match.string, match.end()):
        return spell_native_number(number)
    if number == 1 and match.string.startswith(LARGE_UNITS, match.end()):
        return ""
    if number in (6, 10) and match.string.startswith("월", match.end()):
        return "유" if number == 6 else "시"
    return spell_sino_number(number)
