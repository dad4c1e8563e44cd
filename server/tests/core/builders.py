import io

from PIL import Image


def build_photo(*, size=(64, 48), color="teal", image_format="JPEG", **save_options):
    output = io.BytesIO()
    Image.new("RGB", size, color).save(output, image_format, **save_options)
    return output.getvalue()


def list_media_files(media_directory):
    return list(media_directory.rglob("*.jpg"))
