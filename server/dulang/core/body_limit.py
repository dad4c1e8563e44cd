"""Limits the size of request bodies.

Starlette's own middleware answers in plain text, which is not the API's error format.
"""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 100_000
# Five photos of the maximum size, and the multipart framing.
MAX_MULTIPART_BODY_BYTES = 8_000_000


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(received_bytes, int(headers.get("content-length", 0))) > max_bytes:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"request body exceeds {max_bytes} bytes"
                )
            return message

        await self.app(scope, receive_within_limit, send)
