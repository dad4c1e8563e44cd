import pytest

from dulang.ingredients.splitting import split_ingredients


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("sugar, salt; water.", ["sugar", "salt", "water"]),
        ("砂糖、食塩／香料。", ["砂糖", "食塩", "香料"]),
        ("白砂糖，食用盐；水", ["白砂糖", "食用盐", "水"]),
        ("sugar\nsalt\n", ["sugar", "salt"]),
        ("rice, salt. May contain soy.", ["rice", "salt", "May contain soy"]),
        ("E471,472, E330", ["E471", "472", "E330"]),
        (" , ;. ", []),
        ("", []),
    ],
)
def test_separators_split_items(text, expected):
    assert split_ingredients(text) == expected


@pytest.mark.parametrize(
    "item",
    [
        "chocolate (sugar, emulsifier [E322, E476], cocoa)",
        "調味料（アミノ酸、核酸）",
        "almonds 4,2%",
        "almonds 4, 2%",
        "S. Thermophilus",
        "单，双甘油脂肪酸酯",
    ],
)
def test_punctuation_inside_an_item_does_not_split_it(item):
    assert split_ingredients(f"{item}, salt") == [item, "salt"]


def test_wrapped_line_is_joined():
    assert split_ingredients("wheat\nflour, salt") == ["wheat flour", "salt"]


def test_unbalanced_brackets_enclose_nothing():
    assert split_ingredients("oil), fat (palm, salt") == ["oil)", "fat (palm", "salt"]
