"""Joins the guide's notes to the titles of any feed."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from nightreel.catalogue.names import build_name_key
from nightreel.guide.schemas import GuideNote
from nightreel.index.records import TitleRecord


@dataclass(frozen=True)
class JoinedRecords:
    titles: list[TitleRecord]
    unjoined: list[TitleRecord]
    """One record, with an empty `id`, per note whose title is in no feed."""

    @property
    def subjects(self) -> list[TitleRecord]:
        return self.titles + self.unjoined


def apply_note(record: TitleRecord, note: GuideNote) -> TitleRecord:
    """The feed's own fields take precedence."""
    names = dict.fromkeys([*record.alternative_names, note.name, *note.alternative_names])
    return replace(
        record,
        note=note,
        moods=record.moods or note.moods,
        language=record.language or note.language,
        review=record.review or (note.review.model_dump() if note.review else None),
        trivia=record.trivia or note.trivia,
        alternative_names=[name for name in names if name != record.name],
    )


def match_notes(records: Sequence[TitleRecord], notes: Sequence[GuideNote]) -> dict[int, int]:
    """Return the note index of each title index that has one. A note joins at most one title."""
    name_keys = [build_name_key(record.name) for record in records]
    index_by_imdb_id = {note.imdb_id: index for index, note in enumerate(notes) if note.imdb_id}
    matches = {}
    for title_index, record in enumerate(records):
        if record.imdb_id in index_by_imdb_id:
            note = notes[index_by_imdb_id[record.imdb_id]]
            note_keys = map(build_name_key, (note.name, *note.alternative_names))
            # An id alone is not enough, since feeds hold wrong ones.
            if note.year == record.year or name_keys[title_index] in note_keys:
                matches[title_index] = index_by_imdb_id.pop(record.imdb_id)

    matched_indices = set(matches.values())
    index_by_identity: dict[tuple[str, int, str], int] = {
        (build_name_key(note.name), note.year, note.kind): index
        for index, note in enumerate(notes)
        if index not in matched_indices
    }
    for title_index, record in enumerate(records):
        identity = (name_keys[title_index], record.year, record.kind)
        if title_index not in matches and identity in index_by_identity:
            matches[title_index] = index_by_identity.pop(identity)
    return matches


def join_notes(records: Sequence[TitleRecord], notes: Sequence[GuideNote]) -> JoinedRecords:
    matches = match_notes(records, notes)
    matched_indices = set(matches.values())
    return JoinedRecords(
        titles=[
            apply_note(record, notes[matches[index]]) if index in matches else record
            for index, record in enumerate(records)
        ],
        unjoined=[
            apply_note(TitleRecord("", note.kind, note.name, note.year, imdb_id=note.imdb_id), note)
            for index, note in enumerate(notes)
            if index not in matched_indices
        ],
    )
