from io import BytesIO

from PIL import Image

COLORS = {
    "red": (255, 0, 0),
    "green": (0, 128, 0),
    "blue": (0, 0, 255),
    "gray": (128, 128, 128),
    "white": (255, 255, 255),
    "black": (0, 0, 0),
}
COLOR_TOLERANCE = 12


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


RED_JPEG = encode_image(Image.new("RGB", (60, 40), "red"))


def upload_image(client, content=RED_JPEG):
    return client.post("/media", data={"file": (BytesIO(content), "image.jpg")})


def download_image(client, stored_response):
    assert stored_response.status_code == 200, stored_response.json
    return Image.open(BytesIO(client.get(f"/media/{stored_response.json['storageKey']}").data))


def get_color_name(image, position):
    """Return the name of the pixel's color within JPEG's error, or else its RGB values."""
    pixel = image.getpixel(position)
    for name, color in COLORS.items():
        if all(abs(a - b) <= COLOR_TOLERANCE for a, b in zip(pixel, color, strict=True)):
            return name
    return pixel


def list_stored_keys(app):
    return {path.stem for path in app.config["MEDIA_DIRECTORY"].rglob("*.jpg")}
