import re
from pathlib import Path

import pytest
from sqlalchemy import select

import dev
from dev.seed.accounts import seed_accounts
from dev.seed.products import seed_products
from dulang.contributions.models import Contribution
from dulang.products.models import Product
from dulang.products.schemas import EffectiveProductStatus
from tests.products.builders import fetch_product


@pytest.fixture
async def seeded_barcodes(session, context):
    await seed_accounts(session, context)
    await seed_products(session, context)
    await session.commit()
    return list(await session.scalars(select(Product.barcode)))


async def test_seed_has_a_product_in_every_status(client, seeded_barcodes):
    statuses = {(await fetch_product(client, barcode))["status"] for barcode in seeded_barcodes}

    assert statuses == set(EffectiveProductStatus)


async def test_readme_lists_every_seeded_barcode(session, seeded_barcodes):
    readme = Path(dev.__file__).with_name("README.md").read_text(encoding="utf-8")
    contributed_barcodes = await session.scalars(select(Contribution.barcode))

    assert set(re.findall(r"\d{13}", readme)) >= {*seeded_barcodes, *contributed_barcodes}
