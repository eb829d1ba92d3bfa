"""A conversation's state, with the cards that its viewer can see."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median_high, median_low

from nightreel.assistant.dialogue.criteria import CriteriaBuilder
from nightreel.assistant.dialogue.references import ReferenceResolver
from nightreel.assistant.state import MAX_REMEMBERED_TITLE_COUNT, ConversationState, Criterion
from nightreel.assistant.subjects import Subject, SubjectFinder
from nightreel.assistant.understanding.eras import YearReference
from nightreel.assistant.understanding.reading import Span


def append_ids(title_ids: list[str], subjects: Sequence[Subject]) -> list[str]:
    keys = [subject.key for subject in subjects]
    return list(dict.fromkeys(title_ids + keys))[-MAX_REMEMBERED_TITLE_COUNT:]


@dataclass
class Conversation:
    finder: SubjectFinder
    state: ConversationState
    cards: Sequence[Subject] = ()
    """The latest suggestions that the viewer saw."""

    @property
    def resolver(self) -> ReferenceResolver:
        focus = self.finder.find_by_keys(self.state.focus_keys)
        return ReferenceResolver(self.finder, self.cards, focus)

    def record_cards(self, title_ids: list[str]) -> None:
        """Take note of the cards of one of the assistant's messages."""
        subjects = self.finder.find_by_keys(title_ids)
        if len(subjects) > 1 or (subjects and not self.state.focus_keys):
            self.cards = subjects
        if self.state.scene_description is None:
            self.state.shown_title_ids = append_ids(self.state.shown_title_ids, subjects)

    def resume_with_cards(self, title_ids_by_message: list[list[str]]) -> None:
        """The state already accounts for every message but the last reply's cards."""
        *earlier, latest = title_ids_by_message[:-1] or [[]]
        lists = [title_ids for title_ids in earlier if len(title_ids) > 1]
        self.cards = self.finder.find_by_keys(lists[-1] if lists else [])
        self.record_cards(latest)

    def build_criteria(
        self, spans: Sequence[Span], seeds: Sequence[Subject] = ()
    ) -> list[Criterion]:
        viewer, titles = self.finder.viewer, [card.title for card in self.cards if card.title]
        films = [title for title in titles if title.kind != "series"]
        runtimes = [title.runtime_min for title in films or titles if title.runtime_min]
        advisories = [item.note.advisories for item in seeds or self.cards if item.note.advisories]
        year = median_low([title.year for title in titles]) if titles else None
        current_year, limits = viewer.context.date.year, self.state.select_criteria("runtime")
        latest_year = int(viewer.titles.years.max(initial=0)) or current_year
        return CriteriaBuilder(
            find_person=self.finder.find_person,
            years=YearReference(current_year, min(latest_year, current_year), year),
            typical_minutes=median_high(runtimes) if runtimes else None,
            maximum_minutes=limits[0].maximum if limits else None,
            advisories=advisories,
        ).build_criteria(list(spans))
