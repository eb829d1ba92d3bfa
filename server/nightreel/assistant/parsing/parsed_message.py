"""What one message says, before the conversation gives it a meaning."""

from dataclasses import dataclass

from nightreel.assistant.request import Criterion, Group, TitleMention


@dataclass(frozen=True)
class ParsedMessage:
    text: str
    cues: frozenset[str] = frozenset()
    criteria: tuple[Criterion, ...] = ()
    mentions: tuple[TitleMention, ...] = ()
    card_positions: tuple[int, ...] = ()
    """The earlier cards that it refers to. The last card is -1."""
    comparatives: tuple[str, ...] = ()
    lifted_groups: tuple[str, ...] = ()
    fact_topics: tuple[str, ...] = ()
    chat_topic: str = ""
    unknown_title: str = ""
    unknown_person: str = ""
    unknown_quality: str = ""
    story_word_count: int = 0
    """The words that could describe a story: all but filler, names, numbers, genres and moods."""
    unparsed_words: tuple[str, ...] = ()
    """The content words that are part of no criterion and no cue."""

    def has_cue(self, *names: str) -> bool:
        return not self.cues.isdisjoint(names)

    @property
    def fact_topic(self) -> str:
        return next(iter(self.fact_topics), "")

    @property
    def groups(self) -> set[Group]:
        """The groups of the criteria that are not negated."""
        return {criterion.group for criterion in self.criteria if not criterion.is_negated}

    @property
    def names_title(self) -> bool:
        return bool(self.mentions or self.unknown_title or self.card_positions)

    @property
    def asks_question(self) -> bool:
        """It asks for a fact or an opinion, provided that it has a subject."""
        return bool(self.fact_topic) or self.has_cue("opinion", "yes_no_question")

    @property
    def makes_request(self) -> bool:
        return self.has_cue("recommend", "request", "desire")
