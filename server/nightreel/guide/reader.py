"""Reads the guide's note files."""

from pathlib import Path

from nightreel.guide.schemas import GuideNote

NOTES_DIRECTORY = Path(__file__).with_name("notes")


def list_note_files(directory: Path = NOTES_DIRECTORY) -> list[Path]:
    return sorted(directory.glob("*.jsonl"))


def read_notes(directory: Path = NOTES_DIRECTORY) -> list[GuideNote]:
    return [
        GuideNote.model_validate_json(line)
        for path in list_note_files(directory)
        for line in path.read_bytes().splitlines()
    ]
