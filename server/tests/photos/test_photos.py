from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.payloads import (
    LATER,
    build_contact,
    build_image,
    pull_records,
    push_records,
    upload_photo,
)

PHOTO_ID = str(uuid4())
PHOTO_PATH = f"/photos/{PHOTO_ID}"
MEGABYTE = 1024 * 1024


@pytest.fixture(autouse=True)
async def contact(member_client):
    contact = build_contact(photoId=PHOTO_ID)
    await push_records(member_client, contacts=[contact])
    return contact


async def store_image(client, content):
    """Upload `content`, and return the image that the server then serves."""
    (await upload_photo(client, PHOTO_ID, content)).raise_for_status()
    return Image.open(BytesIO((await client.get(PHOTO_PATH)).content))


async def test_photo_is_resized_to_1280_pixels(member_client):
    assert (await store_image(member_client, build_image((2560, 1920)))).size == (1280, 960)


@pytest.mark.parametrize("mode", ["RGBA", "P", "1", "I;16"])
async def test_png_is_converted_to_jpeg(member_client, mode):
    image = await store_image(member_client, build_image((6000, 10), "PNG", mode))

    assert image.format == "JPEG"


async def test_orientation_is_applied(member_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert (await store_image(member_client, build_image((40, 30), exif=exif))).size == (30, 40)


async def test_metadata_is_removed(member_client):
    exif = Image.Exif()
    exif[ExifTags.Base.ImageDescription] = "Hill Road"
    await store_image(member_client, build_image(exif=exif, comment="Hill Road", xmp=b"Hill Road"))

    assert b"Hill Road" not in (await member_client.get(PHOTO_PATH)).content


async def test_repeated_upload_keeps_the_first_photo(member_client):
    await store_image(member_client, build_image((40, 30)))

    assert (await store_image(member_client, build_image((8, 8)))).size == (40, 30)


async def test_conversion_holds_no_database_connection(member_client, context, monkeypatch):
    connection_counts = []

    def record_connection_count(file):
        connection_counts.append(context.engine.pool.checkedout())
        return file.read()

    monkeypatch.setattr("sheaf.photos.service.reencode_image", record_connection_count)

    await upload_photo(member_client, PHOTO_ID, build_image())

    assert connection_counts == [0]


async def test_photo_that_no_contact_references_is_refused(member_client):
    response = await upload_photo(member_client, str(uuid4()), build_image())

    assert (response.status_code, response.json()["code"]) == (404, "contact_not_found")


@pytest.mark.parametrize(
    "build_content",
    [
        pytest.param(lambda: b"", id="empty"),
        pytest.param(lambda: b"<svg/>", id="not an image"),
        pytest.param(lambda: build_image((400, 300))[:-900], id="truncated"),
        pytest.param(lambda: build_image(image_format="GIF"), id="other format"),
        pytest.param(lambda: build_image((8000, 5001), "PNG", "1"), id="over 40 megapixels"),
        pytest.param(lambda: build_image((14000, 14000), "PNG", "1"), id="decompression bomb"),
    ],
)
async def test_invalid_image_is_refused(member_client, build_content):
    response = await upload_photo(member_client, PHOTO_ID, build_content())

    assert (response.status_code, response.json()["code"]) == (422, "invalid_photo")


@pytest.mark.parametrize(("megabyte_count", "expected_status"), [(9, 204), (10, 413)])
async def test_upload_limit_is_10_megabytes(member_client, megabyte_count, expected_status):
    content = build_image() + bytes(megabyte_count * MEGABYTE)

    assert (await upload_photo(member_client, PHOTO_ID, content)).status_code == expected_status


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [({"deleted": True}, 404), ({"photoId": None}, 404), ({"label": "Renamed"}, 200)],
)
async def test_photo_exists_while_its_contact_references_it(
    member_client, contact, fields, expected_status
):
    await store_image(member_client, build_image())

    await push_records(member_client, contacts=[contact | fields | {"updatedAt": LATER}])

    assert (await member_client.get(PHOTO_PATH)).status_code == expected_status


async def test_pull_lists_a_photo_that_is_not_uploaded(member_client):
    assert (await pull_records(member_client))["missingPhotoIds"] == [PHOTO_ID]


async def test_pull_omits_an_uploaded_photo(member_client):
    await upload_photo(member_client, PHOTO_ID, build_image())

    assert (await pull_records(member_client))["missingPhotoIds"] == []


async def test_idle_pull_lists_missing_photos_on_request(member_client):
    since = (await pull_records(member_client))["nextSince"]

    response = await member_client.get("/sync/pull", params={"since": since, "checkPhotos": True})

    assert response.json()["missingPhotoIds"] == [PHOTO_ID]


async def test_pull_omits_the_missing_photos_of_other_members(secretary_client):
    response = await secretary_client.get("/sync/pull", params={"checkPhotos": True})

    assert response.json()["missingPhotoIds"] == []
