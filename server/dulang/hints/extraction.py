"""Extracts the ingredient list from the text of a whole label."""

import regex

_FLAGS = regex.VERBOSE | regex.IGNORECASE | regex.MULTILINE
_CJK = r"[\p{Han}\p{Hiragana}\p{Katakana}ー、。，（）・]"
_HEADING = r"""
    (?:ingr[eé]dients?\b | ramuan | komposisi | bahan(?:[ -]bahan)? | th[aà]nh\ ph[aâầ]n(?!\ dinh)
    | 原材料名? | 원재료명?(?:\ ?및\ ?함량)? | 配料表? | 原料 | (?<!营养|營養|栄養)成[分份])
"""
# "Ingredients" also occurs in prose, so a heading is followed by a colon or starts a line.
_HEADING_PATTERNS = (
    regex.compile(rf"(?<!\p{{Latin}}) {_HEADING} \ ?[:：]", _FLAGS),
    regex.compile(
        rf"^[^\p{{L}}\n]{{0,4}} {_HEADING} (?!\p{{Latin}}|\ (?:in|are|may|from)\b|の)", _FLAGS
    ),
)
# "Contains" and "may contain" statements are kept, because they can name pork.
_NEXT_SECTION_PATTERN = regex.compile(
    r"""
    \b(?:
        nutrition(?:al)?\ (?:facts|information) | nutrition$ | allergy\ advice | directions
        | storage\b | (?:store|keep)\ (?:in|at|away|cool|refrigerated|frozen)
        | best\ before | use\ by | net\ w(?:eigh)?t
        | (?:manufactured|distributed|imported|packed)\ (?:by|for)
        | (?:maklumat|fakta)\ pemakanan | informasi\ nilai\ gizi | simpan\ di | berat\ bersih
        | (?:dikilangkan|diproduksi|diedarkan|diimport|diimpor)\ oleh
        | hướng\ dẫn | khối\ lượng\ tịnh | hạn\ sử\ dụng
        | (?:thông\ tin|giá\ trị|thành\ phần)\ dinh\ dưỡng
    )
    | 内容量 | 賞味期限 | 消費期限 | 保存方法 | 栄養成分 | 製造者 | 販売者
    | 영양정보 | 보관방법 | 유통기한 | 소비기한 | 내용량 | 포장재질 | 품목보고
    | 营养成分 | 營養標示 | 保质期 | 保存期限 | [贮储]存 | 净含量 | 淨重 | 生产日期
    | 执行标准 | 产品标准
    """,
    _FLAGS,
)
_WORD_BREAK_PATTERN = regex.compile(
    rf"(?<={_CJK})\s+(?={_CJK}) | (?<=\p{{Ll}})(?<![Mm]ono)-\n(?=\p{{Ll}})", regex.VERBOSE
)
# OCR reads a crease, a border or the next panel as a lone symbol or letter at the end of a line.
_EDGE_NOISE_PATTERN = regex.compile(
    r"^[|`~_」]+ | \ (?:[^\p{L}\d,()%&:）、，]|[ㄱ-ㅣ])$ | \A\ \p{L}$", _FLAGS
)
_CURRENCY_AS_E_PATTERN = regex.compile(r"[£€](?=\d{3}(?![.,]\d\d\b))")


def has_ingredient_heading(label_text: str) -> bool:
    return _find_heading_end(label_text) > 0


def extract_ingredient_text(label_text: str) -> str:
    """Returns, on one line, the text from the ingredient heading (if any) to the next section."""
    text = _EDGE_NOISE_PATTERN.sub("", label_text[_find_heading_end(label_text) :])
    text = _WORD_BREAK_PATTERN.sub("", text)
    next_section = _NEXT_SECTION_PATTERN.search(text)
    text = text[: next_section.start()] if next_section else text
    return " ".join(_CURRENCY_AS_E_PATTERN.sub("E", text).split())


def _find_heading_end(label_text: str) -> int:
    headings = (pattern.search(label_text) for pattern in _HEADING_PATTERNS)
    return next((heading.end() for heading in headings if heading), 0)
