"""Stores photos in the media directory, in step with the database transaction."""

import asyncio
import contextlib
import logging
import os
import uuid
from enum import StrEnum
from pathlib import Path

import aiofiles
import aiofiles.os
from fastapi.responses import FileResponse
from sqlalchemy.ext.asyncio import AsyncSession

from dulang.core.database import call_after_commit, call_after_rollback
from dulang.core.errors import NotFoundError, ServiceUnavailableError

logger = logging.getLogger(__name__)


class Visibility(StrEnum):
    """A public photo is served to anyone. A private one needs a route that checks its owner."""

    PUBLIC = "public"
    PRIVATE = "private"


def get_public_photo_url(photo_id: uuid.UUID | None) -> str | None:
    """Return the URL of a public photo, relative to the API's base URL."""
    return f"/photos/{photo_id}" if photo_id else None


class MediaStorage:
    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory

    def get_path(self, photo_id: uuid.UUID, visibility: Visibility) -> Path:
        return self._media_directory / visibility / f"{photo_id}.jpg"

    async def save_photo(
        self, session: AsyncSession, content: bytes, visibility: Visibility
    ) -> uuid.UUID:
        """Write `content` now, and remove the file if `session` rolls back."""
        photo_id = uuid.uuid4()
        path = self.get_path(photo_id, visibility)
        call_after_rollback(session, lambda: _remove_file(path))
        try:
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            async with aiofiles.open(path, "wb") as file:
                await file.write(content)
                # The file must be durable before the row that names it is.
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
        except OSError as error:
            logger.error("cannot write to MEDIA_DIRECTORY: %s", error)
            raise ServiceUnavailableError(
                code="media_unavailable",
                message="We can't store photos right now. Please try again later.",
                detail=f"cannot write to MEDIA_DIRECTORY: {error.strerror}",
            ) from error
        return photo_id

    def delete_photo(
        self, session: AsyncSession, photo_id: uuid.UUID, visibility: Visibility
    ) -> None:
        """Remove the file once `session` commits."""
        call_after_commit(session, lambda: _remove_file(self.get_path(photo_id, visibility)))

    async def build_response(self, photo_id: uuid.UUID, visibility: Visibility) -> FileResponse:
        path = self.get_path(photo_id, visibility)
        if not await aiofiles.os.path.isfile(path):
            raise NotFoundError(
                code="photo_not_found",
                message="This photo is no longer available.",
                detail=f"no {visibility} photo with id={photo_id}",
            )
        is_public = visibility is Visibility.PUBLIC
        cache_control = "public, max-age=31536000, immutable" if is_public else "private, no-store"
        return FileResponse(path, media_type="image/jpeg", headers={"Cache-Control": cache_control})


def _remove_file(path: Path) -> None:
    try:
        with contextlib.suppress(FileNotFoundError, NotADirectoryError):
            path.unlink()
    except OSError as error:
        # The transaction has ended, so raising would report a committed change as failed.
        logger.error("cannot remove a file from MEDIA_DIRECTORY: %s", error)
