"""Extracts the ingredient list from the text of a whole label."""

import regex

_CJK = r"[\p{Han}\p{Hiragana}\p{Katakana}ー、。，（）・]"

# "Ingredients" also occurs in prose, so a heading starts a line or is followed by a colon.
_HEADING = r"""
    (?:ingredients? | ramuan | komposisi | bahan(?:[ -]bahan)? | thành\ phần(?!\ dinh)
    | 原材料名? | 원재료명?(?:\ ?및\ ?함량)? | 配料表? | 原料 | (?<!营养|營養|栄養)成[分份])
"""
_HEADING_PATTERN = regex.compile(
    rf"""
    (?<!\p{{Latin}}) {_HEADING} \ ?[:：]
    | ^[^\p{{L}}\n]{{0,4}} (?:{_HEADING} [^\p{{L}}\n]{{0,4}} \p{{L}}{{0,2}}$ | 原材料名 | 원재료명(?:\ ?및\ ?함량)?)
    """,
    regex.VERBOSE | regex.IGNORECASE | regex.MULTILINE,
)
# "Contains" and "may contain" statements are kept, because they can name pork.
_NEXT_SECTION_PATTERN = regex.compile(
    r"""
    \b(?:nutrition(?:al)?\ (?:facts|information) | nutrition$ | (?:all)?ergy\ advice | storage\b
    | (?:store|keep)\ (?:in|at|away|cool|refrigerated|frozen) | best\ before | use\ by | net\ w(?:eigh)?t
    | (?:manufactured|distributed|imported|packed|produced)\ (?:by|for) | directions
    | (?:maklumat|fakta)\ pemakanan | informasi\ nilai\ gizi | simpan\ di | berat\ bersih
    | (?:dikilangkan|diproduksi|diedarkan|diimport|diimpor)\ oleh
    | hướng\ dẫn | khối\ lượng\ tịnh | (?:thông\ tin|giá\ trị|thành\ phần)\ dinh\ dưỡng | hạn\ sử\ dụng)
    | 内容量 | 賞味期限 | 消費期限 | 保存方法 | 栄養成分 | 製造者 | 販売者
    | 영양정보 | 보관방법 | 유통기한 | 소비기한 | 내용량 | 포장재질 | 품목보고
    | 营养成分 | 營養標示 | 保质期 | 保存期限 | [贮储]存 | 净含量 | 淨重 | 生产日期 | 执行标准 | 产品标准
    """,
    regex.VERBOSE | regex.IGNORECASE | regex.MULTILINE,
)
_WORD_BREAK_PATTERN = regex.compile(
    rf"(?<={_CJK})\s+(?={_CJK}) | (?<=\p{{Ll}})(?<!mono)-\n(?=\p{{Ll}})", regex.VERBOSE
)
_CURRENCY_AS_E_PATTERN = regex.compile(r"[£€](?=\d{3}(?![.,]\d\d\b))")


def has_ingredient_heading(label_text: str) -> bool:
    return _HEADING_PATTERN.search(label_text) is not None


def extract_ingredient_text(label_text: str) -> str:
    """Returns the text between the ingredient heading, if any, and the next section, on one line."""
    heading = _HEADING_PATTERN.search(label_text)
    text = _WORD_BREAK_PATTERN.sub("", label_text[heading.end() if heading else 0 :])
    next_section = _NEXT_SECTION_PATTERN.search(text)
    text = text[: next_section.start()] if next_section else text
    return " ".join(_CURRENCY_AS_E_PATTERN.sub("E", text).split()).strip(" :：|")
