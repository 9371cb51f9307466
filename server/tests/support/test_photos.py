from io import BytesIO

import pytest
from PIL import ExifTags, Image, TiffImagePlugin, TiffTags

from dev.factories import create_customer
from tests.helpers.requests import generate_reference
from tests.helpers.support import encode_image, list_support_messages, post_support_photo

TEN_MEGABYTES = 10 * 1024 * 1024
ORIENTATION_90_CLOCKWISE = 6
HEIC_HEADER = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic"


def get_photo(client, user, message):
    return client.get(f"/support/messages/{message['id']}/photo", headers=user.headers)


def upload_and_download_image(client, content):
    customer = create_customer()
    message = post_support_photo(client, customer, content).json
    return Image.open(BytesIO(get_photo(client, customer, message).data))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [
        ("JPEG", "RGB"),
        ("JPEG", "CMYK"),
        ("JPEG", "L"),
        ("PNG", "RGBA"),
        ("PNG", "P"),
        ("WEBP", "RGB"),
        ("GIF", "P"),
    ],
)
def test_image_is_served_as_jpeg_with_its_color(client, image_format, mode):
    source = Image.new("RGB", (80, 60), (102, 102, 102)).convert(mode)

    image = upload_and_download_image(client, encode_image(source, image_format))

    assert image.format == "JPEG"
    assert image.getpixel((40, 30)) == pytest.approx((102, 102, 102), abs=2)


def test_sixteen_bit_grayscale_keeps_its_brightness(client):
    content = encode_image(Image.new("I;16", (80, 60), 32_768), "PNG")

    assert upload_and_download_image(client, content).getpixel((40, 30)) == (128, 128, 128)


def test_transparent_pixels_become_white(client):
    content = encode_image(Image.new("RGBA", (80, 60), (0, 0, 0, 0)), "PNG")

    assert upload_and_download_image(client, content).getpixel((40, 30)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("image_format", "save_options"),
    [
        ("JPEG", {}),
        ("JPEG", {"progressive": True}),
        ("MPO", {"save_all": True, "append_images": [Image.new("L", (80, 60))]}),
        ("PNG", {}),
        ("WEBP", {"lossless": True}),
    ],
    ids=["jpeg", "progressive_jpeg", "jpeg_with_gain_map", "png", "webp"],
)
def test_rotated_photo_is_stored_upright(client, image_format, save_options):
    source = Image.new("RGB", (2000, 1500), "white")
    source.paste("black", (0, 0, 1000, 1500))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ORIENTATION_90_CLOCKWISE
    content = encode_image(source, image_format, exif=exif, **save_options)

    image = upload_and_download_image(client, content)

    assert image.size == (1200, 1600)
    assert image.getpixel((1100, 100)) == (0, 0, 0)
    assert image.getpixel((100, 1500)) == (255, 255, 255)


def test_rotated_photo_with_a_mistyped_exif_tag_is_stored_upright(client):
    tags = TiffImagePlugin.ImageFileDirectory_v2()
    tags[ExifTags.Base.Orientation] = ORIENTATION_90_CLOCKWISE
    tags.tagtype[ExifTags.Base.XResolution] = TiffTags.ASCII
    tags[ExifTags.Base.XResolution] = "72"
    exif = BytesIO()
    tags.save(exif)

    image = upload_and_download_image(client, encode_image(exif=b"Exif\0\0" + exif.getvalue()))

    assert image.size == (60, 80)


@pytest.mark.parametrize(
    ("size", "expected_size"), [((1080, 9000), (480, 4000)), ((100, 100_000), (4, 4096))]
)
def test_tall_image_is_limited_by_area_and_side_length(client, size, expected_size):
    content = encode_image(Image.new("L", size), "PNG")

    assert upload_and_download_image(client, content).size == expected_size


def test_metadata_is_removed(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ORIENTATION_90_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (6.0, 27.0, 0.0)}
    content = encode_image(exif=exif, comment="private", xmp=b"private", icc_profile=b"private")

    image = upload_and_download_image(client, content)

    assert [marker for marker, _ in image.applist] == ["APP0"]


def test_fifty_megapixel_photo_is_downscaled(client):
    content = encode_image(Image.new("L", (8192, 6144)))

    response = post_support_photo(client, create_customer(), content)

    assert response.json["photo"] == {"width": 1600, "height": 1200}


@pytest.mark.parametrize("size", [(8193, 6144), (15_000, 15_000)])
def test_image_above_fifty_megapixels_is_refused(client, size):
    content = encode_image(Image.new("1", size), "PNG")

    assert post_support_photo(client, create_customer(), content).json["code"] == "IMAGE_TOO_LARGE"


@pytest.mark.parametrize(
    ("byte_count", "expected_status"),
    [(TEN_MEGABYTES, 200), (TEN_MEGABYTES + 1, 413), (2 * TEN_MEGABYTES, 413)],
)
def test_file_size_limit_is_ten_megabytes(client, byte_count, expected_status):
    content = encode_image().ljust(byte_count, b"\0")

    assert post_support_photo(client, create_customer(), content).status_code == expected_status


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image()[:-40], encode_image(image_format="TIFF"), HEIC_HEADER],
    ids=["empty", "svg", "truncated", "tiff", "heic"],
)
def test_unreadable_file_is_refused_and_stores_no_message(client, content):
    customer = create_customer()

    response = post_support_photo(client, customer, content)

    assert response.json["code"] == "IMAGE_INVALID"
    assert list_support_messages(client, customer) == []


def test_photo_is_not_served_to_another_user(client):
    message = post_support_photo(client, create_customer(), encode_image()).json

    assert get_photo(client, create_customer(), message).status_code == 404


def test_reference_with_another_photo_is_a_conflict(client):
    customer = create_customer()
    reference = generate_reference()
    post_support_photo(client, customer, encode_image(), reference=reference)

    other_content = encode_image(image_format="PNG")
    response = post_support_photo(client, customer, other_content, reference=reference)

    assert response.json["code"] == "REFERENCE_CONFLICT"


def test_sixth_photo_in_a_minute_is_rate_limited(client):
    customer = create_customer()

    responses = [post_support_photo(client, customer, encode_image()) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]


def test_replay_succeeds_after_the_rate_limit_is_reached(client):
    customer = create_customer()
    responses = [post_support_photo(client, customer, encode_image()) for _ in range(5)]
    reference = responses[0].json["reference"]

    replay = post_support_photo(client, customer, encode_image(), reference=reference)

    assert replay.json == responses[0].json
