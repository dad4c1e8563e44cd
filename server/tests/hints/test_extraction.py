import pytest

from dulang.hints.extraction import extract_ingredient_text


@pytest.mark.parametrize(
    ("label_text", "expected"),
    [
        ("Oat bar\nIngredients: oats,\nhoney.\nBest before 2027", "oats, honey."),
        ("INGREDIENTS\noats, honey\nNutrition Facts", "oats, honey"),
        ("Ingredients in bold\nMade of oats. Ingredients: oats", "oats"),
        ("Ramuan: gula, garam\nDikilangkan oleh Contoh", "gula, garam"),
        ("Komposisi: gula, garam\nSimpan di tempat kering", "gula, garam"),
        ("名称 菓子\n原材料名 小麦粉、ラ\nード、食 塩\n内容量 50g", "小麦粉、ラード、食塩"),
        ("원재료명 및 함량 밀가루, 소금\n보관방법 실온", "밀가루, 소금"),
        ("营养成分：能量\n配料：白砂糖，明胶\n保质期：12个月", "白砂糖，明胶"),
        ("Thành phần: bột mì, muối\nHướng dẫn sử dụng", "bột mì, muối"),
        ("oats, honey", "oats, honey"),
    ],
)
def test_list_runs_from_its_heading_to_the_next_section(label_text, expected):
    assert extract_ingredient_text(label_text) == expected


def test_may_contain_statement_is_kept():
    label_text = "Ingredients: rice.\nMay contain pork.\nKeep cool"

    assert extract_ingredient_text(label_text) == "rice. May contain pork."


@pytest.mark.parametrize(
    ("label_text", "expected"),
    [
        ("sugar, gela-\ntine", "sugar, gelatine"),
        ("mono-\nand diglycerides", "mono- and diglycerides"),
        ("emulsifier (£442)", "emulsifier (E442)"),
        ("sugar, cocoa `\n| mass, salt |", "sugar, cocoa mass, salt"),
    ],
)
def test_ocr_artifact_is_repaired(label_text, expected):
    assert extract_ingredient_text(label_text) == expected
