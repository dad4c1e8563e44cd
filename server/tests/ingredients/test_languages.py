"""The expected results are model-labelled."""

import pytest

from tests.ingredients.builders import get_result


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Water, PORK RINDS, salt", "prohibited"),
        ("sugar, gelatin (porcine), citric acid", "prohibited"),
        ("sugar, cream, dark rum", "prohibited"),
        ("beef stock, onion", "doubtful"),
        ("sugar, chocolate liquor, cocoa butter", "no_flags"),
        ("ginger ale, lime juice", "no_flags"),
        ("porcini mushrooms, liquorice, salt", "no_flags"),
        ("sugar, bourbon vanilla", "no_flags"),
        ("sugar, bourbon vanilla extract", "doubtful"),
        ("swimming crab meat, salt", "no_flags"),
        ("hazelnuts (Turkey), sugar", "no_flags"),
        ("cream, sugar, vanilla bean specks", "no_flags"),
    ],
)
def test_english_label_has_the_expected_result(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("tepung gandum, minyak khinzir, garam", "prohibited"),
        ("kicap, arak masak, gula", "prohibited"),
        ("gula, gelatin lembu, perisa", "doubtful"),
        ("tepung gandum, lelemak, garam", "doubtful"),
        ("tepung gandum, lelemak sayuran, garam", "no_flags"),
        ("susu lembu, gula, telur ayam", "no_flags"),
        ("beras, garam. Tidak mengandungi babi atau alkohol.", "no_flags"),
        ("beras, garam. Mungkin mengandungi babi.", "doubtful"),
    ],
)
def test_malay_label_has_the_expected_result(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("bawang putih, angciu, kecap", "prohibited"),
        ("daging celeng, garam", "prohibited"),
        ("tepung terigu, pengemulsi, garam", "doubtful"),
        ("tepung terigu, pengemulsi nabati (E471), garam", "no_flags"),
        ("gula, gelatin sapi halal, asam sitrat", "no_flags"),
        ("susu sapi segar, gula", "no_flags"),
        ("air, anggur merah, gula", "doubtful"),
        ("air, jus anggur merah, gula", "no_flags"),
    ],
)
def test_indonesian_label_has_the_expected_result(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("小麦粉、ポークエキス、食塩", "prohibited"),
        ("ﾍﾞｰｺﾝ､食塩", "prohibited"),
        ("砂糖、洋酒、香料", "prohibited"),
        ("小麦粉、食塩（一部に小麦・豚肉を含む）", "prohibited"),
        ("砂糖、香料／乳化剤（一部に乳成分・大豆を含む）", "doubtful"),
        ("みそ、酒精", "doubtful"),
        ("グラハム粉、砂糖、酒石酸、鶏卵", "no_flags"),
        ("砂糖、ゼラチン（魚由来）", "no_flags"),
        ("米、食塩。豚肉・アルコール不使用", "no_flags"),
        ("米、食塩。本品製造工場では豚肉を含む製品を生産しています。", "doubtful"),
        ("ラード、食塩。本品製造工場では卵を含む製品を生産しています。", "prohibited"),
    ],
)
def test_japanese_label_has_the_expected_result(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("밀가루, 슬라이스햄, 정제소금", "prohibited"),
        ("간장, 맛술, 설탕", "prohibited"),
        ("무 돼지고기 소금", "prohibited"),
        ("고추장, 주정, 물엿", "doubtful"),
        ("설탕, 젤라틴, 구연산", "doubtful"),
        ("듀럼밀, 햄프씨드, 정제수", "no_flags"),
        ("설탕, 유화제(대두), 소금", "no_flags"),
        ("쌀, 소금. 이 제품은 돼지고기를 사용한 제품과 같은 제조시설에서 제조합니다", "doubtful"),
        ("돈지, 소금 이 제품은 우유를 사용한 제품과 같은 제조시설에서 제조합니다", "prohibited"),
    ],
)
def test_korean_label_has_the_expected_result(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("小麦粉，猪油，食用盐", "prohibited"),
        ("麵粉、豬油、鹽", "prohibited"),
        ("酱油，料酒，白砂糖", "prohibited"),
        ("南非猪肉，食用盐", "prohibited"),
        ("砂糖、明膠、檸檬酸", "doubtful"),
        ("小麦粉，单，双甘油脂肪酸酯", "doubtful"),
        ("白砂糖，鱼明胶，鸡蛋，椰果肉", "no_flags"),
        ("大米，食用盐，不含猪肉", "no_flags"),
        ("小麦粉，植物起酥油，白砂糖", "no_flags"),
    ],
)
def test_chinese_label_has_the_expected_result(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("thịt heo, nước mắm, tiêu", "prohibited"),
        ("gạo nếp, rượu trắng, đường", "prohibited"),
        ("thit heo, muoi", "prohibited"),
        ("bột mì, chất nhũ hóa (471), muối", "doubtful"),
        ("thịt gà, muối", "doubtful"),
        ("sữa bò, đường, trứng gà", "no_flags"),
        ("nước, đường, cà phê lon", "no_flags"),
        ("gạo, muối, không chứa thịt heo", "no_flags"),
    ],
)
def test_vietnamese_label_has_the_expected_result(text, expected):
    assert get_result(text) == expected
