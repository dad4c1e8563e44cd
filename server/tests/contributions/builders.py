import uuid

from tests.core.builders import build_photo
from tests.products.builders import BARCODE, build_product_edit


async def post_draft(client, headers, *, contribution_id, barcode=BARCODE):
    body = {"id": contribution_id, "barcode": barcode}
    return await client.post("/contributions", json=body, headers=headers)


async def create_draft(client, headers, *, barcode=BARCODE):
    contribution_id = str(uuid.uuid4())
    response = await post_draft(client, headers, contribution_id=contribution_id, barcode=barcode)
    assert response.status_code == 201
    return contribution_id


async def post_photos(client, headers, contribution_id, *, labels=("front",), contents=None):
    contents = contents or [build_photo() for _ in labels]
    return await client.post(
        f"/contributions/{contribution_id}/photos",
        files=[("photos", ("photo.jpg", content, "image/jpeg")) for content in contents],
        data={"labels": list(labels)},
        headers=headers,
    )


async def create_contribution(client, headers, *, barcode=BARCODE):
    contribution_id = await create_draft(client, headers, barcode=barcode)
    assert (await post_photos(client, headers, contribution_id)).status_code == 200
    return contribution_id


async def list_contributions(client, headers):
    return (await client.get("/contributions", headers=headers)).json()["items"]


async def post_claim(client, headers, contribution_id):
    return await client.post(f"/staff/contributions/{contribution_id}/claim", headers=headers)


async def post_approval(client, headers, contribution_id, **product_overrides):
    body = {"product": build_product_edit(**product_overrides)}
    url = f"/staff/contributions/{contribution_id}/approve"
    return await client.post(url, json=body, headers=headers)


async def post_rejection(client, headers, contribution_id, *, note="The photos are blurred."):
    url = f"/staff/contributions/{contribution_id}/reject"
    return await client.post(url, json={"note": note}, headers=headers)
