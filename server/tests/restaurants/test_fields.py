import pytest
from pydantic import ValidationError

from dulang.restaurants.import_rows import NEW_RESTAURANT_VALUES, ImportedRestaurant
from tests.restaurants.import_builders import build_row

VALID_VALUES = NEW_RESTAURANT_VALUES | build_row(halal_type="certified", certifier="MUIS")


@pytest.mark.parametrize("field_name", ImportedRestaurant.model_fields)
@pytest.mark.parametrize("value", ["a\0b", ["a\0b"]])
def test_every_field_rejects_the_nul_character(field_name, value):
    ImportedRestaurant.model_validate(VALID_VALUES)

    with pytest.raises(ValidationError):
        ImportedRestaurant.model_validate(VALID_VALUES | {field_name: value})
