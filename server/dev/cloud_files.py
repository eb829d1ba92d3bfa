"""Local files that stand in for a viewer's cloud behind the app's fake SyncStore."""

import hashlib
from pathlib import Path
from tempfile import NamedTemporaryFile

from flask import Blueprint, Response, abort, jsonify, request
from werkzeug.utils import secure_filename

MAX_FILE_BYTES = 32 * 1024 * 1024


def create_cloud_files_blueprint(root_directory: Path) -> Blueprint:
    """Serve one subdirectory of `root_directory` for each `cloudId` query value."""
    blueprint = Blueprint("cloud_files", __name__, url_prefix="/dev/cloud-files")

    def get_cloud_directory() -> Path:
        digest = hashlib.sha256(request.args["cloudId"].encode()).hexdigest()
        directory = root_directory / digest[:16]
        directory.mkdir(parents=True, exist_ok=True)
        return directory

    def get_file_path(name: str) -> Path:
        if secure_filename(name) != name:
            abort(400, f"name {name!r} is not a plain file name")
        return get_cloud_directory() / name

    @blueprint.get("/")
    def list_files() -> Response:
        paths = sorted(get_cloud_directory().iterdir())
        return jsonify([{"name": path.name, "revision": None} for path in paths])

    @blueprint.get("/<name>")
    def read_file(name: str) -> Response:
        try:
            return jsonify(get_file_path(name).read_text(encoding="utf-8"))
        except FileNotFoundError:
            return jsonify(None)

    @blueprint.put("/<name>")
    def write_file(name: str) -> Response:
        path = get_file_path(name)
        request.max_content_length = MAX_FILE_BYTES
        content = request.get_data()
        with NamedTemporaryFile(dir=root_directory, delete=False) as upload:
            upload.write(content)
        Path(upload.name).replace(path)
        return Response(status=204)

    @blueprint.delete("/<name>")
    def delete_file(name: str) -> Response:
        get_file_path(name).unlink(missing_ok=True)
        return Response(status=204)

    return blueprint
