"""What the meaning model learns from: the corpus's requests, the paraphrases and the guide."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from functools import cache
from random import Random

from nightreel.assistant.name_index import NamedSubject, build_name_index
from nightreel.assistant.understanding.reading import NON_WISH_LABELS
from nightreel.guide.schemas import GuideNote
from training.corpus import SPAN_PATTERN, TRAINING_DIRECTORY, Example, split_items

MIN_DESCRIPTOR_COUNT = 3
# How often a wish is left untagged, as the reader sometimes leaves it.
MISSED_WISH_SHARE = 0.2
DEFINING_DESCRIPTOR_COUNT = 6
DESCRIPTOR_COUNT_WEIGHTS = (3, 4, 2, 1)
ANSWER_DESCRIPTOR_WEIGHT = 0.3


@dataclass(frozen=True)
class Sample:
    wishes: list[str] = field(default_factory=list)
    context: str = ""
    seeds: list[int] = field(default_factory=list)
    titles: list[int] = field(default_factory=list)
    """The expected answers. Titles and seeds are indices of notes."""
    descriptors: dict[str, float] = field(default_factory=dict)
    is_request: bool = False


def read_paraphrases() -> list[tuple[str, str]]:
    lines = (TRAINING_DIRECTORY / "paraphrases.txt").read_text("utf-8").splitlines()
    rows = (line.partition(": ") for line in lines)
    return [(phrase, descriptor) for descriptor, _, rest in rows for phrase in split_items(rest)]


class SampleBuilder:
    def __init__(self, notes: list[GuideNote], requests: list[Example]) -> None:
        self.notes = notes
        self._requests = requests
        self._paraphrases = read_paraphrases()
        self._generator = Random(0)
        self._notes_by_descriptor = defaultdict(list)
        for index, note in enumerate(notes):
            for descriptor in (*note.descriptors, *note.spoiler_descriptors):
                self._notes_by_descriptor[descriptor].append(index)
        counts = Counter(descriptor for note in notes for descriptor in note.descriptors)
        self.descriptors = sorted(name for name in counts if counts[name] >= MIN_DESCRIPTOR_COUNT)
        link_counts = Counter((title.name, title.year) for note in notes for title in note.similar)
        subjects = [
            NamedSubject(index, note.name, note.year, note.alternative_names, note.franchise, True)
            for index, note in enumerate(notes)
        ]
        subjects.sort(key=lambda subject: -link_counts[subject.name, subject.year])
        self._find_subjects = cache(build_name_index(subjects).find_subjects)

    def find_notes(self, names: Iterable[str]) -> list[int]:
        return [index for name in names for index in self._find_subjects(name)[:1]]

    def convert_request(self, example: Example, missed_share: float = 0) -> Sample:
        spans = SPAN_PATTERN.findall(example.markup)
        titles = self.find_notes(example.answers)
        descriptors: dict[str, float] = defaultdict(float)
        for rank, name in enumerate(example.descriptors):
            descriptors[name] += 1 / (rank + 2)
        answer_descriptors = [name for index in titles for name in self.notes[index].descriptors]
        for name in answer_descriptors:
            descriptors[name] += ANSWER_DESCRIPTOR_WEIGHT / len(answer_descriptors)
        return Sample(
            wishes=[
                text
                for text, label in spans
                if label in ("want", "genre") and self._generator.random() >= missed_share
            ],
            context=SPAN_PATTERN.sub(
                lambda match: "" if match[2] in NON_WISH_LABELS else match[1], example.markup
            ),
            seeds=self.find_notes([text for text, label in spans if label in ("title", "seen")]),
            titles=titles,
            descriptors=descriptors,
            is_request=True,
        )

    def _convert_phrase(self, phrase: str, descriptor: str) -> Sample:
        titles = self._notes_by_descriptor[descriptor]
        titles = self._generator.sample(titles, min(len(titles), 8))
        context = self._generator.choice([phrase, ""])
        return Sample([phrase], context, titles=titles, descriptors={descriptor: 1})

    def _convert_note(self, index: int, note: GuideNote) -> Iterator[Sample]:
        generator = self._generator
        (count,) = generator.choices(range(1, 5), DESCRIPTOR_COUNT_WEIGHTS)
        chosen = generator.sample([*note.descriptors, *note.spoiler_descriptors], count)
        yield Sample(chosen, titles=[index], descriptors=dict.fromkeys(chosen, 1))
        defining = dict.fromkeys(note.descriptors[:DEFINING_DESCRIPTOR_COUNT], 1.0)
        texts = [note.pitch, *([note.review.audience or ""] if note.review else [])]
        text = generator.choice(texts)
        yield Sample([text], text, titles=[index], descriptors=defining)
        if note.scenes:
            scene = generator.choice(note.scenes)
            yield Sample([scene], scene, titles=[index])
        similar = self.find_notes([f"{title.name} {title.year}" for title in note.similar])
        yield Sample(seeds=[index], titles=similar, descriptors=defining)

    def draw_samples(self) -> list[Sample]:
        """Return one epoch's samples, shuffled."""
        phrases = self._paraphrases + [(name, name) for name in self.descriptors]
        samples = [self.convert_request(item, MISSED_WISH_SHARE) for item in self._requests]
        samples += [self._convert_phrase(*pair) for pair in phrases]
        for index, note in enumerate(self.notes):
            samples += self._convert_note(index, note)
        self._generator.shuffle(samples)
        return samples
