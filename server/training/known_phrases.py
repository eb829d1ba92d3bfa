"""Collects the names and descriptors that the network sees as a class."""

from collections import Counter

from nightreel.assistant.terms import build_phrase_key
from nightreel.assistant.understanding.features import KnownPhrases
from nightreel.catalogue.names import split_words
from nightreel.guide.schemas import GuideNote
from training.corpus import TRAINING_DIRECTORY

MIN_FAMOUS_LINK_COUNT = 8
MIN_DESCRIPTOR_COUNT = 2
MIN_COMMON_DESCRIPTOR_COUNT = 20


def read_people() -> list[str]:
    names = (TRAINING_DIRECTORY / "people.txt").read_text("utf-8").splitlines()
    return names + [name.rpartition(" ")[2] for name in names]


def collect_phrases(notes: list[GuideNote]) -> KnownPhrases:
    names = [name for note in notes for name in (note.name, note.franchise) if name]
    names += [title.name for note in notes for title in note.similar]
    title_counts = Counter(" ".join(split_words(name)) for name in names)
    for name, count in list(title_counts.items()):
        title_counts.setdefault(name.removeprefix("the "), min(count, MIN_FAMOUS_LINK_COUNT - 1))
    descriptor_counts = Counter(
        build_phrase_key(descriptor)
        for note in notes
        for descriptor in note.descriptors + note.spoiler_descriptors
    )
    return KnownPhrases(
        class_by_name={" ".join(split_words(name)): "person" for name in read_people()}
        | {
            name: "famous" if count >= MIN_FAMOUS_LINK_COUNT else "known"
            for name, count in sorted(title_counts.items())
        },
        class_by_descriptor={
            key: "common" if count >= MIN_COMMON_DESCRIPTOR_COUNT else "rare"
            for key, count in sorted(descriptor_counts.items())
            if count >= MIN_DESCRIPTOR_COUNT
        },
    )
