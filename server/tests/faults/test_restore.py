import asyncio
import contextlib
import shutil
import subprocess

from sqlalchemy import make_url

from dev.database import drop_database
from dulang.core.clock import SystemClock
from tests.accounts.builders import create_headers
from tests.contributions.builders import create_contribution, list_contributions
from tests.faults.cluster import RESTORED_API_PORT, build_database_url
from tests.faults.processes import ApiProcess
from tests.restaurants.builders import create_restaurant, search_names


async def run_command(*arguments):
    await asyncio.to_thread(subprocess.run, arguments, check=True, timeout=120)


@contextlib.asynccontextmanager
async def run_restored_server(cluster):
    """Follow the backup and restore steps of docs/deployment.md, with the production entry."""
    source_url, restored_url = cluster.environment["DATABASE_URL"], build_database_url("restored")
    dump_path, media_directory = cluster.directory / "dulang.dump", cluster.directory / "restored"
    process = ApiProcess(
        entry="dulang.main:app",
        port=RESTORED_API_PORT,
        environment=cluster.environment
        | {"DATABASE_URL": restored_url, "MEDIA_DIRECTORY": str(media_directory)},
        log_path=cluster.directory / "restored.log",
    )
    await run_command("pg_dump", "--format=custom", f"--file={dump_path}", source_url)
    shutil.copytree(cluster.environment["MEDIA_DIRECTORY"], media_directory)
    shutil.rmtree(cluster.environment["MEDIA_DIRECTORY"])
    try:
        await run_command(
            "createdb",
            f"--maintenance-db={source_url}",
            "--encoding=UTF8",
            "--template=template0",
            make_url(restored_url).database,
        )
        await run_command(
            "pg_restore",
            "--no-owner",
            "--single-transaction",
            f"--dbname={restored_url}",
            dump_path,
        )
        await process.start()
        yield process.client
    finally:
        await process.close()
        await drop_database(restored_url)


async def test_backup_restores_into_a_working_server(cluster, client, session, api, customer):
    # The production entry reads the system clock, so the session must be valid by it.
    headers = await create_headers(session, customer, now=SystemClock().get_time())
    await create_restaurant(session, name="兰州拉面", lat=1.35, lng=103.94)
    order = await api.create_order("collected")
    await create_contribution(client, api.customer_headers)
    [contribution] = await list_contributions(client, api.customer_headers)
    photo_url = contribution["photos"][0]["url"]
    photo = await client.get(photo_url, headers=api.customer_headers)

    async with run_restored_server(cluster) as restored_client:
        assert await search_names(restored_client, q="nasi lemek") == [api.restaurant.name]
        assert await search_names(restored_client, q="拉面") == ["兰州拉面"]
        assert await search_names(restored_client, lat=1.35, lng=103.94, radius=1) == ["兰州拉面"]
        restored_order = (
            await restored_client.get(f"/orders/{order['id']}", headers=headers)
        ).json()
        assert restored_order["timeline"] == order["timeline"]
        assert (await restored_client.get(photo_url, headers=headers)).content == photo.content
        await create_contribution(restored_client, headers)
