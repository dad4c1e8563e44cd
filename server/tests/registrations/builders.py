from tests.core.builders import build_photo
from tests.payments.builders import add_idempotency_key


def build_registration_body(offering, **overrides):
    return {
        "offeringId": str(offering.id),
        "shares": 2,
        "onBehalfOf": ["Yusuf bin Hakim"],
        "intentionNote": "For our son",
        "consentBandung": True,
    } | overrides


async def post_registration(client, headers, offering, **overrides):
    body = build_registration_body(offering, **overrides)
    return await client.post("/registrations", json=body, headers=add_idempotency_key(headers))


async def upload_proof(client, headers, registration_id, photo_count=1):
    files = [("photos", ("proof.jpg", build_photo()))] * photo_count
    url = f"/staff/registrations/{registration_id}/proof"
    return await client.post(url, files=files, headers=headers)
