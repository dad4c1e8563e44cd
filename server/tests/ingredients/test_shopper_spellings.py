"""Dish names and informal spellings that shoppers type. The results are model-labelled."""

import pytest

from tests.ingredients.builders import get_result


@pytest.mark.parametrize(
    "text",
    [
        "flour, water, porkfat, salt",
        "wheat flour, char siew, sugar",
        "sio bak, rice, chilli",
        "spam, rice, egg",
        "cabanossi, salt",
        "water, malt, hops. 5% ABV",
        "water, sugar, alc. 4.5% vol",
        "tepung, minyak B2, garam",
        "bakut, garam, air",
        "ぶた、食塩、砂糖",
        "めん、叉焼、ねぎ",
        "밀가루, 스팸, 소금",
        "돈사태, 소금",
        "小麦粉，白砂糖，大油，食盐",
        "小麦粉，荤油，盐",
        "bot mi, lap xuong, muoi",
        "bột mì, nem chua, muối",
    ],
)
def test_informal_name_of_pork_or_alcohol_is_prohibited(text):
    assert get_result(text) == "prohibited"


@pytest.mark.parametrize(
    "text", ["無添加ベーコン", "無添加ポークウインナー", "無添加みりん、砂糖", "无添加料酒，盐"]
)
def test_additive_free_claim_does_not_negate_the_food(text):
    assert get_result(text) == "prohibited"


@pytest.mark.parametrize(
    "text", ["hot dog, salt", "めん、角煮、食塩", "목살, 소금, 후추", "bột mì, sườn non, muối"]
)
def test_cut_or_dish_of_an_unstated_animal_is_doubtful(text):
    assert get_result(text) == "doubtful"


@pytest.mark.parametrize(
    "text", ["tepung, gula, vitamin B2", "hot dog buns, salt", "砂糖、食塩、ブタノール"]
)
def test_similar_harmless_name_is_not_flagged(text):
    assert get_result(text) == "no_flags"
