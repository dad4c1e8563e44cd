from PIL import Image, ImageDraw, ImageFilter, ImageFont

from dulang.hints.schemas import LabelledPhoto

BISCUIT_LABEL = """Butter biscuits
Ingredients: wheat flour, sugar, palm oil,
whey powder, emulsifier (E476), salt.
Store in a cool, dry place."""
RICE_LABEL = "Ingredients: brown rice, sunflower oil,\nsesame seeds, sea salt."


def build_label_image(text, *, color="black", background="white", blur_radius=0):
    image = Image.new("RGB", (1000, 400), background)
    font = ImageFont.load_default(40)
    ImageDraw.Draw(image).multiline_text((50, 50), text, fill=color, font=font, spacing=20)
    return image.filter(ImageFilter.GaussianBlur(blur_radius))


def save_photo(directory, image, *, label="ingredients"):
    path = directory / f"{len(list(directory.glob('*.jpg')))}.jpg"
    image.save(path)
    return LabelledPhoto(path, label)
