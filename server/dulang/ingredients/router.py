from fastapi import APIRouter

from dulang.ingredients.check import check_ingredients
from dulang.ingredients.schemas import IngredientCheck, IngredientCheckRequest

public_router = APIRouter(tags=["ingredients"])


@public_router.post("/ingredients/check")
def check_ingredient_text(body: IngredientCheckRequest) -> IngredientCheck:
    return check_ingredients(body.text)
