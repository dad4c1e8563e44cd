import csv
import io

import pytest


@pytest.fixture
def search_ids(client, staff_headers):
    async def search_ids(**parameters):
        response = await client.get(
            "/staff/registrations", params=parameters, headers=staff_headers
        )
        return [item["id"] for item in response.json()["items"]]

    return search_ids


@pytest.fixture
def export_rows(client, staff_headers):
    async def export_rows():
        response = await client.get("/staff/registrations/export", headers=staff_headers)
        return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))

    return export_rows


async def test_list_is_filtered_by_state(search_ids, paid_id, unpaid_id):
    assert await search_ids(state="paid") == [paid_id]


async def test_list_is_filtered_by_service(search_ids, paid_id):
    assert await search_ids(serviceType="nazar") == []


async def test_search_matches_part_of_a_name(search_ids, create_paid_registration, paid_id):
    expected_id = await create_paid_registration(onBehalfOf=["Ali", "Maryam binti Omar"])

    assert await search_ids(q="maryam") == [expected_id]


async def test_search_matches_the_registrants_name(search_ids, paid_id):
    assert await search_ids(q="aisyah") == [paid_id]


async def test_search_matches_the_number(search_ids, get_as_staff, paid_id, unpaid_id):
    number = (await get_as_staff(paid_id))["number"]

    assert await search_ids(q=number) == [paid_id]


async def test_export_lists_only_paid_registrations(export_rows, get_as_staff, paid_id, unpaid_id):
    assert await export_rows() == [
        {
            "number": str((await get_as_staff(paid_id))["number"]),
            "service": "Aqiqah",
            "animal": "Goat",
            "shares": "2",
            "names": "Yusuf bin Hakim",
            "intention": "For our son",
            "consent_bandung": "yes",
        }
    ]


async def test_exported_name_cannot_run_as_a_formula(export_rows, create_paid_registration):
    await create_paid_registration(onBehalfOf=["=1+1"])

    assert (await export_rows())[0]["names"] == "'=1+1"
