"""Converts an upload to a photo, and reads stored photos."""

import subprocess
import sys
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Lock
from uuid import UUID

from PIL import Image
from sqlalchemy import Connection, select
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from kaadi.db.models.support import SupportMessage, SupportPhoto
from kaadi.errors import ApiError, ErrorCode
from kaadi.support import photo_encoder
from kaadi.support.photo_encoder import ACCEPTED_FORMATS, ExitCode

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_FILE_STEM_LENGTH = 60
ENCODER_TIMEOUT_SECONDS = 30
PHOTO_CONTENT_TYPE = "image/jpeg"

# One encoder process per worker bounds the memory that concurrent uploads use.
_encoder_lock = Lock()


@dataclass(frozen=True)
class Photo:
    file_name: str
    width: int
    height: int
    content: bytes = field(repr=False)


def convert_upload(upload: FileStorage) -> Photo:
    """Return `upload` as an upright, downscaled JPEG without metadata."""
    with TemporaryDirectory() as directory:
        source_path, output_path = Path(directory, "source"), Path(directory, "output.jpg")
        upload.save(source_path)
        if source_path.stat().st_size > MAX_PHOTO_BYTES:
            raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, "photo must be at most 10 MB")
        _run_encoder(source_path, output_path)
        with Image.open(output_path) as image:
            width, height = image.size
        return Photo(_build_file_name(upload), width, height, output_path.read_bytes())


def read_photo(connection: Connection, user_id: UUID, message_id: UUID) -> Photo:
    row = connection.execute(
        select(SupportPhoto)
        .join(SupportMessage)
        .where(SupportMessage.id == message_id, SupportMessage.user_id == user_id)
    ).first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No photo exists for message {message_id}")
    return Photo(row.file_name, row.width, row.height, row.content)


def _run_encoder(source_path: Path, output_path: Path) -> None:
    """Decode in a child process: 50 megapixels take 200 MB and about a second of CPU time."""
    command = [sys.executable, "-P", photo_encoder.__file__, str(source_path), str(output_path)]
    with _encoder_lock:
        process = subprocess.run(command, timeout=ENCODER_TIMEOUT_SECONDS, check=False)
    if process.returncode == ExitCode.TOO_MANY_PIXELS:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, "photo must have at most 50 megapixels")
    if process.returncode == ExitCode.INVALID_IMAGE:
        formats = ", ".join(ACCEPTED_FORMATS)
        raise ApiError(ErrorCode.IMAGE_INVALID, f"photo must be an undamaged image: {formats}")
    process.check_returncode()


def _build_file_name(upload: FileStorage) -> str:
    stem = secure_filename(Path(upload.filename or "").stem)[:MAX_FILE_STEM_LENGTH]
    return f"{stem or 'photo'}.jpg"
