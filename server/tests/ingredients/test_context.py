"""The expected results are model-labelled."""

import pytest

from tests.ingredients.builders import get_result


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("rice, salt. Pork-free.", "no_flags"),
        ("rice, salt. No pork, lard or alcohol.", "no_flags"),
        ("rice, salt. Pork and alcohol free.", "no_flags"),
        ("rice, salt. No artificial colours or gelatine.", "no_flags"),
        ("rice, salt. Free from: pork", "no_flags"),
        ("no salt, pork", "prohibited"),
        ("no alcohol, pork, salt", "prohibited"),
        ("non-hydrogenated lard", "prohibited"),
        ("sugar-free pork gelatin", "prohibited"),
        ("pork free range, salt", "prohibited"),
        ("bacon free from nitrites", "prohibited"),
        ("non GMO beef or pork gelatin", "prohibited"),
        ("non-animal rennet and bacon", "prohibited"),
        ("bacon and alcohol-free beer", "prohibited"),
        ("pork-free gelatin", "doubtful"),
    ],
)
def test_negation_removes_only_the_terms_that_it_denies(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("sugar, gelatine (fish)", "no_flags"),
        ("sugar, gelatine (halal)", "no_flags"),
        ("flour, E471 (from palm oil)", "no_flags"),
        ("flour, mono- and diglycerides of fatty acids (vegetable origin)", "no_flags"),
        ("flour, vegetable emulsifiers (E471, E481)", "no_flags"),
        ("sugar, vegetable glycerol (E422)", "no_flags"),
        ("milk, non-animal rennet", "no_flags"),
        ("sugar, gelatin from halal beef", "no_flags"),
        ("vegan bacon, salt", "no_flags"),
        ("flour, E471. Food additives are of plant or synthetic origin.", "no_flags"),
        ("sugar, gelatine. Food additives are of plant or synthetic origin.", "doubtful"),
        ("vegetable oil, glycerol", "doubtful"),
        ("vegetable oil and glycerol", "doubtful"),
        ("fish, gelatine", "doubtful"),
        ("gelatine, fish", "doubtful"),
        ("milk, non-vegetarian rennet", "doubtful"),
        ("vegetable shortening (palm oil, monoglycerides)", "doubtful"),
        ("gelatine (fish, pork)", "prohibited"),
        ("halal pork", "prohibited"),
        ("non-halal chicken", "prohibited"),
    ],
)
def test_stated_source_clears_only_its_own_substance(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("rice. May contain milk, egg and pork.", "doubtful"),
        ("rice. Made in a facility that also processes pork.", "doubtful"),
        ("pork, rice. May contain pork.", "prohibited"),
        ("rice (may contain soy), pork", "prohibited"),
        ("May contain nuts. Filling: pork, salt", "prohibited"),
        ("rice, may contain traces of nuts, pork (8%), onion", "prohibited"),
    ],
)
def test_may_contain_lowers_severity_only_within_its_statement(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("potatoes, bacon flavour", "doubtful"),
        ("sugar, artificial rum flavor", "doubtful"),
        ("oil, sherry vinegar", "doubtful"),
        ("flour, natural flavouring (contains alcohol)", "doubtful"),
        ("beef salami, salt", "doubtful"),
        ("potatoes, pork flavour", "prohibited"),
        ("white wine, vinegar", "prohibited"),
        ("natural flavouring, alcohol", "prohibited"),
        ("turkey, ham", "prohibited"),
    ],
)
def test_qualifier_lowers_prohibited_to_doubtful(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("flour, emulsifier, salt", "doubtful"),
        ("milk, cultures and enzymes.", "doubtful"),
        ("flour, cheese (milk), salt", "doubtful"),
        ("flour, cheese (4,5%), salt", "doubtful"),
        ("flour, soy lecithin (emulsifier)", "no_flags"),
        ("flour, emulsifier: sunflower lecithin", "no_flags"),
        ("flour, emulsifier, soy lecithin", "no_flags"),
        ("basil, Parmigiano Reggiano (milk, salt)", "doubtful"),
        ("milk, lactase enzyme", "no_flags"),
        ("flour, cheddar cheese 4.5% (milk, salt, microbial rennet)", "no_flags"),
        ("flour, shortening (palm oil, canola oil)", "no_flags"),
    ],
)
def test_generic_name_is_flagged_only_when_unexplained(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("E471", "doubtful"),
        ("e-471", "doubtful"),
        ("471", "doubtful"),
        ("INS 471", "doubtful"),
        ("INS No. 471", "doubtful"),
        ("Ｅ４７１", "doubtful"),
        ("E472e", "doubtful"),
        ("E470b(ii)", "doubtful"),
        ("emulsifiers (soy lecithin, 476)", "doubtful"),
        ("emulsifiers (471 soy lecithin)", "doubtful"),
        ("emulsifiers (322,471)", "doubtful"),
        ("colours (100, 120, 160b)", "doubtful"),
        ("E330", "no_flags"),
        ("E160a(ii)", "no_flags"),
        ("acidity regulator (330)", "no_flags"),
        ("E9999", "unrecognized"),
    ],
)
def test_additive_number_is_read_in_each_notation(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("sugar, vitamin E 120 mg", "no_flags"),
        ("sugar, citric acid 120 mg", "no_flags"),
        ("sugar, salt, 471 kcal", "no_flags"),
        ("water, salt 0.120%", "no_flags"),
    ],
)
def test_quantity_is_not_an_additive_number(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("sugar, £442", "doubtful"),
        ("sugar, €476", "doubtful"),
        ("sugar, E47l", "doubtful"),
        ("sugar, E12O", "doubtful"),
        ("sugar, geIatin", "doubtful"),
        ("salt, p0rk", "prohibited"),
        ("salt, alcoholl", "prohibited"),
    ],
)
def test_ocr_error_is_tolerated(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("smoked turkey\nham, salt", "doubtful"),
        ("turkey\nham\nsalt", "prohibited"),
    ],
)
def test_line_break_separates_items_only_in_a_list_without_commas(text, expected):
    assert get_result(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" ", "unrecognized"),
        ("n/a", "unrecognized"),
        ("see package", "unrecognized"),
        ("12345678", "unrecognized"),
        ("不明", "unrecognized"),
        ("정보 없음", "unrecognized"),
        ("lorem ipsum dolor sit amet", "unrecognized"),
        ("sucre, farine de blé, lactose, dextrose, sel", "unrecognized"),
        ("sugar, salt, water, rice, น้ำมันหมู", "unrecognized"),
        ("eau, citrate de sodium, sorbate de potassium", "unrecognized"),
        ("сахар, соль", "unrecognized"),
        ("water", "no_flags"),
        ("Ingredients: 100% oats", "no_flags"),
    ],
)
def test_recognition_needs_known_vocabulary(text, expected):
    assert get_result(text) == expected
