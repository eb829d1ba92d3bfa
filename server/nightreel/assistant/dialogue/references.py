"""Resolves the titles that a message names or points at."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from nightreel.assistant.subjects import Subject, SubjectFinder
from nightreel.assistant.understanding.reading import Span
from nightreel.catalogue.names import split_words

POSITION_BY_WORD = {
    "first": 0, "1st": 0, "1": 0, "top": 0, "former": 0, "second": 1, "2nd": 1, "2": 1, "two": 1,
    "middle": 1, "third": 2, "3rd": 2, "3": 2, "three": 2, "last": -1, "bottom": -1, "latter": -1,
}  # fmt: skip
PLURAL_WORDS = frozenset({"these", "those", "them", "both", "all", "they", "either"})


@dataclass
class Mentions:
    subjects: list[Subject] = field(default_factory=list)
    unknown_names: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class ReferenceResolver:
    finder: SubjectFinder
    cards: Sequence[Subject]
    """The latest suggestions that the viewer saw, in order."""
    focus: Sequence[Subject]

    def resolve_reference(self, text: str) -> list[Subject]:
        """Resolve "the second one", "those" or "it"."""
        words = split_words(text)
        options = self.focus if len(self.focus) > 1 else self.cards or self.focus
        if not PLURAL_WORDS.isdisjoint(words):
            return list(options)
        positions = [POSITION_BY_WORD[word] for word in words if word in POSITION_BY_WORD]
        if not positions:
            return list((self.focus or self.cards)[:1])
        return list(options[positions[0] :][:1])

    def resolve_name(self, text: str) -> list[Subject]:
        """A title on show wins over its namesakes."""
        visible = {subject.index for subject in (*self.cards, *self.focus)}
        return list(filter(None, [self.finder.find_by_name(text, visible)]))

    def resolve_spans(self, spans: Sequence[Span]) -> Mentions:
        mentions = Mentions()
        for span in spans:
            is_reference = span.label == "ref"
            resolve = self.resolve_reference if is_reference else self.resolve_name
            subjects = resolve(span.text)
            indices = {subject.index for subject in mentions.subjects}
            mentions.subjects += [subject for subject in subjects if subject.index not in indices]
            if not subjects and not is_reference:
                mentions.unknown_names.append(span.text)
        # The tagger may have split a name.
        found = " ".join(subject.name.lower() for subject in mentions.subjects)
        unknown_names = [name for name in mentions.unknown_names if name.lower() not in found]
        return Mentions(mentions.subjects, unknown_names)
