"""Validates uploaded photos and encodes them again, upright and without metadata."""

import asyncio
import io
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from fastapi import UploadFile
from PIL import Image, ImageOps

from dulang.core.errors import InvalidInputError, PayloadTooLargeError

MAX_PHOTO_BYTES = 1_500_000
MAX_PHOTO_EDGE = 1600
# A 12-megapixel camera photo, decoded at half its width and height.
MAX_DECODED_PIXEL_COUNT = 3_100_000
JPEG_QUALITY = 85

# Decoding holds several copies of a photo, so the thread count bounds the process's memory.
decoding_executor = ThreadPoolExecutor(max_workers=1)


async def read_uploaded_photo(upload: UploadFile) -> bytes:
    """Return `upload` as a JPEG whose long edge is at most MAX_PHOTO_EDGE pixels."""
    if (upload.size or 0) > MAX_PHOTO_BYTES:
        raise _build_too_large_error(f"photo size={upload.size} exceeds {MAX_PHOTO_BYTES} bytes")
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(decoding_executor, _encode_photo, upload.file)


def _encode_photo(file: BinaryIO) -> bytes:
    try:
        with Image.open(file, formats=["JPEG", "PNG"]) as image:
            # Opening reads only the header, so these checks precede the allocation. Only a
            # baseline JPEG can be decoded at half size without holding all of its pixels.
            if _is_too_large(image) and not image.info.get("progressive"):
                image.draft(None, (max(image.width // 2, 1), max(image.height // 2, 1)))
            if _is_too_large(image):
                raise Image.DecompressionBombError
            image.thumbnail((MAX_PHOTO_EDGE, MAX_PHOTO_EDGE))
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise _build_too_large_error(
            f"decoded photo exceeds {MAX_DECODED_PIXEL_COUNT} pixels"
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            code="invalid_photo",
            message="We couldn't open that photo. Take it again or choose another.",
            detail=f"photo is not a complete JPEG or PNG file: {type(error).__name__}",
        ) from error

    # Pillow would otherwise copy the JPEG comment and XMP data.
    upright_image.info.clear()
    output = io.BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _is_too_large(image: Image.Image) -> bool:
    return image.width * image.height > MAX_DECODED_PIXEL_COUNT


def _build_too_large_error(detail: str) -> PayloadTooLargeError:
    return PayloadTooLargeError(
        code="photo_too_large", message="That photo is too large. Choose another.", detail=detail
    )
