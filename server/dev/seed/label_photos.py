"""Draws label photos for the seeded contributions."""

import io
import textwrap

from PIL import Image, ImageDraw, ImageFilter, ImageFont

PHOTO_SIZE = (1200, 1200)
TABLE_COLOR = "#d9cdb8"
INK_COLOR = "#1c1b1a"
LABEL_COLOR = "#fffdf7"


def draw_front_photo(*, name: str, brand: str, pack_color: str) -> bytes:
    image, draw = _draw_pack(pack_color)
    draw.text((600, 380), brand, INK_COLOR, ImageFont.load_default(64), anchor="mm")
    title = textwrap.fill(name, width=12)
    draw.text((600, 620), title, INK_COLOR, ImageFont.load_default(110), "mm", align="center")
    draw.text((600, 850), "Net weight 120 g", INK_COLOR, ImageFont.load_default(40), anchor="mm")
    return _encode_photo(image)


def draw_ingredients_photo(*, ingredient_text: str, pack_color: str, is_blurred: bool) -> bytes:
    image, draw = _draw_pack(pack_color)
    text = textwrap.fill(f"INGREDIENTS: {ingredient_text}.", width=34)
    draw.text((600, 600), text, INK_COLOR, ImageFont.load_default(48), anchor="mm", spacing=24)
    return _encode_photo(image.filter(ImageFilter.GaussianBlur(10)) if is_blurred else image)


def _draw_pack(pack_color: str) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    image = Image.new("RGB", PHOTO_SIZE, TABLE_COLOR)
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((70, 50, 1130, 1150), radius=60, fill=pack_color)
    draw.rounded_rectangle((130, 260, 1070, 940), radius=40, fill=LABEL_COLOR)
    return image, draw


def _encode_photo(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()
