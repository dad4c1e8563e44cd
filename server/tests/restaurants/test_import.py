import asyncio
from datetime import date

import pytest
from sqlalchemy import select, text, update

from dulang.core.database import open_transaction
from dulang.history.models import HistoryEntry
from dulang.restaurants.models import HalalType, Restaurant
from dulang.tabular import importing
from tests.restaurants.builders import create_restaurant
from tests.restaurants.import_builders import build_row, import_path, list_restaurants, write_rows

CERTIFICATE = {
    "halal_type": "certified",
    "certifier": "MUIS",
    "certificate_number": "A-1",
    "cert_expiry": "2026-12-31",
}
PERTH = {"country": "Australia", "lat": "-31.95", "lng": "115.86"}
IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
def import_rows(session, tmp_path):
    async def import_rows(*rows, **options):
        return await import_path(session, write_rows(tmp_path / "rows.csv", rows), **options)

    return import_rows


def list_issues(report):
    return [(issue.kind, issue.line_number, issue.column) for issue in report.issues]


async def test_cells_are_normalised(session, import_rows):
    await import_rows(
        build_row(
            country="ｓｉｎｇａｐｏｒｅ",
            lat="1,3021",
            halal_type="Muslim-friendly",
            cuisines="middle_eastern;Middle Eastern, tex-mex",
            hours="Mo 10:00-20:00",
            serves_alcohol="No",
        )
    )

    [restaurant] = await list_restaurants(session)
    assert (restaurant.country, restaurant.lat) == ("SG", 1.3021)
    assert restaurant.cuisines == ["Middle Eastern", "Tex-Mex"]
    assert restaurant.hours["mon"] == [["10:00", "20:00"]]
    assert (restaurant.timezone, restaurant.serves_alcohol) == ("Asia/Singapore", False)


@pytest.mark.parametrize(
    ("overrides", "expected_column"),
    [
        ({"name": ""}, "name"),
        ({"name": "x" * 201}, "name"),
        ({"name": "\x1b[32mWarung"}, "name"),
        ({"country": "Thailand"}, "country"),
        ({"lat": "-1.3"}, "lat"),
        ({"halal_type": "certified?"}, "halal_type"),
        ({"halal_type": "certified"}, "certifier"),
        ({"halal_type": "certified", "certifier": "Pending"}, "certifier"),
        (CERTIFICATE | {"cert_expiry": "01/02/2028"}, "cert_expiry"),
        ({"phone": "6.59E+09"}, "phone"),
        ({"timezone": "Asia/Tokyo"}, "timezone"),
        (PERTH | {"hours": "24/7"}, "timezone"),
        ({"verified_at": "2027-01-16"}, "verified_at"),
    ],
)
async def test_invalid_row_is_rejected_alone(session, import_rows, overrides, expected_column):
    report = await import_rows(build_row(**overrides), build_row(source_id="list:2", name="Valid"))

    assert list_issues(report) == [("rejected", 2, expected_column)]
    assert [restaurant.name for restaurant in await list_restaurants(session)] == ["Valid"]


@pytest.mark.parametrize("source_id", ["list:1", ""])
async def test_second_import_changes_nothing(session, import_rows, source_id):
    row = build_row(source_id=source_id, hours="24/7", verified_at="2027-01-02", **CERTIFICATE)
    await import_rows(row)

    report = await import_rows(row)

    assert report.unchanged_count == 1
    assert [restaurant.version for restaurant in await list_restaurants(session)] == [1]


@pytest.mark.parametrize("source_id", ["list:1", ""])
@pytest.mark.parametrize("batch_row_count", [1, 3])
async def test_repeated_identity_is_rejected(import_rows, monkeypatch, source_id, batch_row_count):
    monkeypatch.setattr(importing, "BATCH_ROW_COUNT", batch_row_count)

    report = await import_rows(*[build_row(source_id=source_id)] * 3)

    assert report.created_count == 1
    assert [issue.reason for issue in report.issues] == ["the same restaurant is on line 2"] * 2


async def test_source_ids_separate_rows_with_one_name_and_position(import_rows):
    report = await import_rows(build_row(), build_row(source_id="list:2"))
    assert report.created_count == 2


@pytest.mark.parametrize("source_ids", [("", "list:1"), ("list:1", "")])
async def test_name_and_position_match_when_one_source_id_is_blank(
    session, import_rows, source_ids
):
    for source_id in source_ids:
        await import_rows(build_row(source_id=source_id))

    assert [restaurant.source_id for restaurant in await list_restaurants(session)] == ["list:1"]


async def test_blank_cell_and_missing_column_keep_stored_values(session, import_rows):
    await import_rows(build_row(city="Singapore", hours="24/7", **CERTIFICATE))

    await import_rows(build_row(name="Renamed", city="", halal_type="certified", cert_expiry=""))

    [restaurant] = await list_restaurants(session)
    assert (restaurant.name, restaurant.city) == ("Renamed", "Singapore")
    assert restaurant.hours is not None
    assert restaurant.cert_expiry == date(2026, 12, 31)


async def test_restaurant_edited_in_the_app_is_skipped(session, import_rows):
    await create_restaurant(session, source_id="list:1", name="Edited", is_edited_in_app=True)

    report = await import_rows(build_row())

    assert list_issues(report) == [("skipped", 2, None)]
    assert (await list_restaurants(session))[0].name == "Edited"


async def test_overwrite_keeps_the_columns_that_no_file_sets(session, import_rows):
    flags = {"is_edited_in_app": True, "is_partner": True, "accepting_orders": True}
    await create_restaurant(session, source_id="list:1", **flags)

    await import_rows(build_row(), should_overwrite=True)

    [restaurant] = await list_restaurants(session)
    assert (restaurant.name, restaurant.version) == ("Warung Selasih", 2)
    assert restaurant.accepts_pre_orders


@pytest.mark.parametrize("hours", ["lunch only", "08:00-11:00,05:00-22:00"])
async def test_unreadable_hours_are_unknown_with_a_warning(session, import_rows, hours):
    report = await import_rows(build_row(hours=hours))

    assert list_issues(report) == [("warning", 2, "hours")]
    assert (await list_restaurants(session))[0].hours is None


async def test_row_without_hours_gets_the_earliest_timezone(session, import_rows):
    await import_rows(build_row(**PERTH))
    assert (await list_restaurants(session))[0].timezone == "Australia/Sydney"


async def test_later_hours_cannot_rely_on_the_default_timezone(import_rows):
    await import_rows(build_row(**PERTH))
    report = await import_rows(build_row(hours="10:00-20:00", **PERTH))
    assert list_issues(report) == [("rejected", 2, "timezone")]


async def test_new_certifier_does_not_inherit_the_stored_certificate(import_rows):
    await import_rows(build_row(**CERTIFICATE))

    report = await import_rows(build_row(halal_type="certified", certifier="JAKIM"))

    assert list_issues(report) == [
        ("rejected", 2, "cert_expiry"),
        ("rejected", 2, "certificate_number"),
    ]


async def test_none_states_that_a_certificate_has_no_expiry(session, import_rows):
    await import_rows(build_row(**CERTIFICATE))
    await import_rows(build_row(**CERTIFICATE | {"certifier": "BPJPH", "cert_expiry": "None"}))
    assert (await list_restaurants(session))[0].cert_expires_at is None


async def test_expiry_is_read_under_another_title(session, import_rows):
    await import_rows(
        build_row(halal_type="certified", certifier="MUIS", **{"Valid until": "2026-12-31"})
    )
    assert (await list_restaurants(session))[0].cert_expiry == date(2026, 12, 31)


async def test_removed_certificate_cannot_be_revived_by_blank_cells(session, import_rows):
    await import_rows(build_row(**CERTIFICATE))
    await import_rows(build_row())

    report = await import_rows(build_row(halal_type="certified"))

    assert list_issues(report) == [("rejected", 2, "certifier")]
    [restaurant] = await list_restaurants(session)
    assert (restaurant.halal_type, restaurant.certifier) == (HalalType.MUSLIM_FRIENDLY, None)


async def test_certificate_change_is_recorded_in_the_history(session, import_rows):
    await import_rows(build_row(**CERTIFICATE))
    await import_rows(build_row(**CERTIFICATE | {"cert_expiry": "2028-12-31", "city": "Singapore"}))

    _, entry = await session.scalars(select(HistoryEntry).order_by(HistoryEntry.id))
    assert entry.source == "import"
    assert entry.changes == [
        {"field": "cert_expiry", "old_value": "2026-12-31", "new_value": "2028-12-31"}
    ]


async def test_edit_during_the_import_is_kept(context, session, import_rows):
    restaurant = await create_restaurant(session, source_id="list:1")

    async with open_transaction(context.engine) as edit_session, asyncio.timeout(30):
        await edit_session.execute(update(Restaurant).values(phone="61234567"))
        task = asyncio.create_task(import_rows(build_row(), build_row(source_id="list:2")))
        while not await edit_session.scalar(IS_BLOCKING_QUERY):  # noqa: ASYNC110
            await asyncio.sleep(0.01)
    report = await task

    assert (report.created_count, report.updated_count) == (1, 0)
    assert list_issues(report) == [("rejected", 2, None)]
    await session.refresh(restaurant)
    assert (restaurant.name, restaurant.phone) == ("Nasi Lemak Daun Pandan", "61234567")
