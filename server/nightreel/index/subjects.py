"""What the guide says about each subject.

A subject is a title, under its title index, or a note whose title is in no feed, after those.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from nightreel.api.schemas import ApiModel
from nightreel.catalogue.feed_schemas import Review
from nightreel.guide.schemas import Advisories
from nightreel.index.arrays import FloatArray, IntArray
from nightreel.index.columns import BytesColumn, LabelColumn, build_bytes_column, build_label_column
from nightreel.index.descriptors import capitalize_descriptor, compute_descriptor_weights
from nightreel.index.records import TitleRecord

FAVOURABLE_VERDICTS = ("must-see", "worth-it")
GUIDE_ONLY_FIELDS = {"pitch", "descriptors", "advisories", "franchise", "studio", "awards"}


class PublicNote(ApiModel):
    """The fields that a response may hold. `scenes` and `spoilerDescriptors` are not stored."""

    pitch: str | None = None
    descriptors: tuple[str, ...] = ()
    advisories: Advisories | None = None
    franchise: str | None = None
    studio: str | None = None
    awards: tuple[str, ...] = ()
    review: Review | None = None
    trivia: str | None = None


@dataclass(frozen=True, eq=False, repr=False)
class SubjectTable:
    names: list[str]
    years: IntArray
    kinds: LabelColumn
    descriptors: LabelColumn
    descriptor_weights: FloatArray
    """One per element of `descriptors.codes`."""
    display_forms: dict[str, str]
    notes: BytesColumn
    endorsements: BytesColumn
    """The summary of a favourable review, or else empty."""

    def get_note(self, subject_index: int) -> PublicNote:
        """Every field is empty for a title of which neither the guide nor the feed says more."""
        return PublicNote.model_validate_json(self.notes.get_value(subject_index))

    def format_descriptor(self, descriptor: str) -> str:
        return self.display_forms.get(descriptor, descriptor)

    def list_shared_descriptors(self, subject_index: int, other_index: int) -> list[str]:
        """Return the spoiler-free descriptors of both subjects, by decreasing weight."""
        weights, other_weights = self._get_weights(subject_index), self._get_weights(other_index)
        products = [(weights[c] * other_weights[c], c) for c in weights.keys() & other_weights]
        return [self.descriptors.labels[c] for weight, c in sorted(products)[::-1] if weight]

    def _get_weights(self, subject_index: int) -> dict[int, float]:
        span = slice(*self.descriptors.offsets[subject_index : subject_index + 2].tolist())
        codes, weights = self.descriptors.codes[span], self.descriptor_weights[span]
        return dict(zip(codes.tolist(), weights.tolist(), strict=True))


def serialize_note(record: TitleRecord) -> bytes:
    fields = record.note.model_dump(include=GUIDE_ONLY_FIELDS) if record.note else {}
    note = PublicNote.model_validate(fields | {"review": record.review, "trivia": record.trivia})
    return note.model_dump_json(exclude_defaults=True).encode()


def find_endorsement(record: TitleRecord) -> str:
    review = record.review
    return (
        (review.get("summary") or "") if review and review["verdict"] in FAVOURABLE_VERDICTS else ""
    )


def build_subject_table(records: Sequence[TitleRecord]) -> SubjectTable:
    descriptors = build_label_column(record.descriptors for record in records)
    forms = ((label, capitalize_descriptor(label)) for label in descriptors.labels)
    return SubjectTable(
        names=[record.name for record in records],
        years=np.array([record.year for record in records], dtype=np.int32),
        kinds=build_label_column([record.kind] for record in records),
        descriptors=descriptors,
        descriptor_weights=compute_descriptor_weights(descriptors),
        display_forms={label: form for label, form in forms if form != label},
        endorsements=build_bytes_column([find_endorsement(item).encode() for item in records]),
        notes=build_bytes_column(list(map(serialize_note, records))),
    )
