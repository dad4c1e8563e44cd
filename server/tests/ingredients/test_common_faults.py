"""One label for each fault that users report of such checks. The results are model-labelled."""

import pytest

from tests.ingredients.builders import get_result


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("graham flour, collard greens, breadcrumbs, ginger", "no_flags"),
        ("smoked ham, salt", "prohibited"),
        ("turkey ham, salt", "doubtful"),
        ("rice, salt. Contains no pork.", "no_flags"),
        ("no added sugar, pork gelatin", "prohibited"),
        ("sugar, gelatine, citric acid", "doubtful"),
        ("sugar, fish gelatine, citric acid", "no_flags"),
        ("sugar alcohol (maltitol), cocoa mass", "no_flags"),
        ("water, alcohol-free beer", "doubtful"),
        ("water, sugar, root beer extract, salt", "no_flags"),
        ("rice, salt. May contain traces of pork.", "doubtful"),
        ("milk, salt, microbial rennet", "no_flags"),
        ("milk, salt, rennet", "doubtful"),
        ("cucumber, water, spirit vinegar, salt", "no_flags"),
        ("tomato, red wine vinegar, salt", "doubtful"),
        ("tomato, red wine, salt", "prohibited"),
        ("MECHANICALLY SEPARATED CHICKEN, WATER", "doubtful"),
        ("wheat flour, emulsifier (471), salt", "doubtful"),
        ("wheat flour, emulsifier (soy lecithin), salt", "no_flags"),
        ("sugar, colour (E 120)", "doubtful"),
        ("sugar, polydextrose (E1200), vitamin C 120 mg", "no_flags"),
        ("tepung terigu, lemak babi, garam", "prohibited"),
        ("air, gula, garam, pengemulsi nabati", "no_flags"),
        ("小麦粉、ラード、食塩", "prohibited"),
        ("小麦粉、砂糖、乳化剤（大豆由来）", "no_flags"),
        ("しょうゆ、みりん、砂糖", "prohibited"),
        ("밀가루, 돼지고기, 소금", "prohibited"),
        ("돼지감자, 소금, 설탕", "no_flags"),
        ("白砂糖，明胶，柠檬酸", "doubtful"),
        ("白砂糖，肉桂，酒石酸", "no_flags"),
        ("bột mì, mỡ lợn, muối", "prohibited"),
        ("UNKNOWN.", "unrecognized"),
        ("น้ำตาล, น้ำมันหมู, เกลือ", "unrecognized"),
        ("Zucker, Schweinefett, Salz", "unrecognized"),
    ],
)
def test_label_has_the_expected_result(text, expected):
    assert get_result(text) == expected
