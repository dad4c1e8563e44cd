import csv
from functools import partial

from sqlalchemy import select

from dulang.restaurants.import_rows import RESTAURANT_COLUMNS
from dulang.restaurants.importer import import_restaurant_rows
from dulang.restaurants.models import Restaurant
from dulang.tabular.importing import import_file
from tests.fakes import START_TIME


def build_row(**overrides):
    return {
        "source_id": "list:1",
        "name": "Warung Selasih",
        "country": "SG",
        "lat": "1.3021",
        "lng": "103.859",
        "halal_type": "muslim_friendly",
    } | overrides


def write_rows(path, rows):
    with path.open("w", encoding="utf-8", newline="") as output:
        writer = csv.DictWriter(output, dict.fromkeys(name for row in rows for name in row))
        writer.writeheader()
        writer.writerows(rows)
    return path


async def import_path(session, path, *, should_overwrite=False):
    importer = partial(import_restaurant_rows, should_overwrite=should_overwrite, now=START_TIME)
    report = await import_file(session, path=path, columns=RESTAURANT_COLUMNS, importer=importer)
    await session.commit()
    return report


async def list_restaurants(session):
    statement = select(Restaurant).order_by(Restaurant.name)
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()
