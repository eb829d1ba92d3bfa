"""Parses one message, without regard to the rest of the conversation."""

import re
from dataclasses import dataclass, replace

from nightreel.assistant.catalogue_index import get_name_index, get_text_index
from nightreel.assistant.parsing.cues import (
    CHAT_CUES,
    COMPARATIVE_CUES,
    FACT_CUES,
    LIFTED_GROUP_CUES,
    MESSAGE_CUES,
    compile_cue,
    list_cues,
)
from nightreel.assistant.parsing.durations import consume_durations
from nightreel.assistant.parsing.eras import consume_eras
from nightreel.assistant.parsing.negation import apply_connectives
from nightreel.assistant.parsing.people import consume_people, consume_unknown_person
from nightreel.assistant.parsing.ratings import consume_ratings
from nightreel.assistant.parsing.titles import consume_titles
from nightreel.assistant.parsing.topics import build_free_topic, consume_phrases
from nightreel.assistant.parsing.utterance import Span, Utterance
from nightreel.assistant.parsing.vocabulary import (
    WORD_LISTS,
    find_correction,
    find_phrases,
    get_criterion,
    list_content_positions,
)
from nightreel.assistant.request import Criterion, TitleMention
from nightreel.assistant.terms import extract_terms
from nightreel.recommendations.snapshot import CatalogueSnapshot

# With this many content words a message retells a story, whatever else it contains.
MIN_STORY_WORD_COUNT = 14
MIN_NARRATIVE_WORD_COUNT = 5
MAX_BARE_TOPIC_WORD_COUNT = 3
# Names are looked for in this many tokens, which bounds the cost of a very long request.
MAX_REQUEST_TOKEN_COUNT = 120

POSITION_BY_ORDINAL: dict[str, int] = WORD_LISTS["ordinals"]
REFERENCE_PATTERN = compile_cue(
    rf"(?:the |that |your )?(?P<ordinal>{'|'.join(POSITION_BY_ORDINAL)}) (?:one|pick|option|suggestion|guess|card|choice)",
    rf"the (?P<bare_ordinal>{'|'.join(POSITION_BY_ORDINAL)})(?: film| movie| show)?(?=$| , | (?:any|worth|good|about|but|or|is|like|sounds|looks)\b)",
    r"(?:number|option) (?P<number>[1-3])",
    r"(?:the )?(?P<digit>[1-3]) (?:st|nd|rd)(?: one)?",
)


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
    fact_topic: str = ""
    chat_topic: str = ""
    unknown_title: str = ""
    unknown_person: str = ""
    unparsed_word_count: int = 0
    is_description: bool = False

    def has_cue(self, *names: str) -> bool:
        return not self.cues.isdisjoint(names)


def _count_story_words(utterance: Utterance) -> int:
    phrases = [
        match
        for match in find_phrases(utterance)
        if not match.criterion or match.criterion.group != "topic"
    ]
    return len(list_content_positions(utterance, phrases))


def _is_long_description(utterance: Utterance, story_word_count: int) -> bool:
    if story_word_count < MIN_STORY_WORD_COUNT:
        return False
    return bool(MESSAGE_CUES["memory"].search(utterance.text)) or not MESSAGE_CUES[
        "recommend"
    ].search(utterance.text)


def _is_short_description(message: ParsedMessage, story_word_count: int) -> bool:
    is_about_title = bool(message.mentions or message.unknown_title or message.card_positions)
    asks_about_title = is_about_title and (
        message.fact_topic or message.has_cue("opinion", "similar", "liking", "compare")
    )
    if asks_about_title and not message.has_cue("narrative"):
        return False
    if message.has_cue("memory"):
        return story_word_count > 0 or bool(message.mentions)
    has_occasion = any(criterion.group == "occasion" for criterion in message.criteria)
    if is_about_title or message.has_cue("recommend", "request"):
        return False
    if message.has_cue("narrative"):
        return story_word_count > 1
    is_question = message.has_cue("question") and not message.has_cue("media")
    is_small_talk = (
        is_question
        or bool(message.chat_topic)
        or (has_occasion and message.has_cue("first_person"))
    )
    return (
        story_word_count >= MIN_NARRATIVE_WORD_COUNT - message.has_cue("story") * 2
        and not is_small_talk
    )


def _consume_card_positions(utterance: Utterance) -> tuple[int, ...]:
    positions = []
    for match, span in utterance.find_matches(REFERENCE_PATTERN):
        ordinal = match["ordinal"] or match["bare_ordinal"]
        positions.append(
            POSITION_BY_ORDINAL[ordinal] if ordinal else int(match["number"] or match["digit"]) - 1
        )
        utterance.consume(span, "REF")
    return tuple(positions)


def _consume_cues(utterance: Utterance, cues: dict[str, re.Pattern[str]]) -> tuple[str, ...]:
    return tuple(name for name, pattern in cues.items() if utterance.consume_matches(pattern))


def _correct_spelling(utterance: Utterance, snapshot: CatalogueSnapshot) -> None:
    """Correct words that occur in no title's text, such as "comdey"."""
    known_terms = get_text_index(snapshot).column_by_term
    for position in list_content_positions(utterance, find_phrases(utterance)):
        word = utterance.get_word(position)
        if not all(term in known_terms for term in extract_terms(word)) and (
            correction := find_correction(word)
        ):
            utterance.replace_word(position, correction)


def _drop_implied_criteria(criteria: list[Criterion]) -> list[Criterion]:
    """Drop repeats, "film" beside a more exact kind, and "kids" beside an exact age."""
    film, series, children = map(get_criterion, ("film", "series", "kid"))
    unique = [item for index, item in enumerate(criteria) if item not in criteria[:index]]
    positives = [item for item in unique if not item.is_negated]
    kinds = [item for item in positives if item.group == "kind"]
    implied = []
    if not any(item.is_alternative for item in kinds):
        implied += sorted(kinds, key=lambda item: item in (film, series))[1:]
    if get_criterion("documentary") in positives or get_criterion("true crime") in positives:
        implied.append(film)
    if any(item.group == "audience" and item != children for item in positives):
        implied.append(children)
    return [item for item in unique if item not in implied]


def _parse_description(text: str, utterance: Utterance, current_year: int) -> ParsedMessage:
    """Read only the eras, genres and kinds that a long description hints at."""
    cues = frozenset(list_cues(MESSAGE_CUES, utterance.text))
    hints = [
        match.criterion
        for match in find_phrases(utterance)
        if match.criterion and match.criterion.group in ("genre", "kind")
    ]
    hints += [criterion for _, criterion in consume_eras(utterance, current_year, current_year)]
    return ParsedMessage(
        text, cues, tuple(hints), unparsed_word_count=MIN_STORY_WORD_COUNT, is_description=True
    )


def parse_message(text: str, snapshot: CatalogueSnapshot, current_year: int) -> ParsedMessage:
    utterance = Utterance(text)
    story_word_count = _count_story_words(utterance)
    if _is_long_description(utterance, story_word_count):
        return _parse_description(text, utterance, current_year)
    if len(utterance.tokens) > MAX_REQUEST_TOKEN_COUNT:
        utterance = Utterance(utterance.get_source(Span(0, MAX_REQUEST_TOKEN_COUNT)))

    card_positions = _consume_card_positions(utterance)
    lifted_groups = _consume_cues(utterance, LIFTED_GROUP_CUES)
    titles = consume_titles(utterance, snapshot)
    matches = consume_people(utterance, get_name_index(snapshot))
    unknown_person = consume_unknown_person(utterance)
    _correct_spelling(utterance, snapshot)
    cues = frozenset(list_cues(MESSAGE_CUES, utterance.text))
    fact_topics = list_cues(FACT_CUES, utterance.text)
    chat_topics = list_cues(CHAT_CUES, utterance.text)
    matches += consume_durations(utterance)
    matches += consume_ratings(utterance)
    matches += consume_eras(utterance, current_year, int(snapshot.years.max(initial=0)))
    comparatives = _consume_cues(utterance, COMPARATIVE_CUES)
    matches += consume_phrases(utterance)
    criteria = _drop_implied_criteria(apply_connectives(utterance, matches))

    message = ParsedMessage(
        text=text,
        cues=cues,
        criteria=tuple(criteria),
        mentions=tuple(titles.mentions),
        card_positions=card_positions,
        comparatives=comparatives,
        lifted_groups=lifted_groups,
        fact_topic=next(iter(fact_topics), ""),
        chat_topic=next(iter(chat_topics), ""),
        unknown_title=titles.unknown_name,
        unknown_person=unknown_person,
    )
    unparsed_words = _list_unparsed_words(utterance)
    message = replace(
        message,
        unparsed_word_count=len(unparsed_words),
        is_description=_is_short_description(message, story_word_count),
    )
    return _read_bare_topic(message, unparsed_words, snapshot)


def _list_unparsed_words(utterance: Utterance) -> list[str]:
    """Return the content words that are part of no criterion and no cue."""
    cue_positions = {
        position
        for pattern in (*MESSAGE_CUES.values(), *CHAT_CUES.values(), *FACT_CUES.values())
        for _, span in utterance.find_matches(pattern)
        for position in span.positions
    }
    return [
        utterance.get_word(position)
        for position in list_content_positions(utterance, [])
        if position not in cue_positions
    ]


def _read_bare_topic(
    message: ParsedMessage, words: list[str], snapshot: CatalogueSnapshot
) -> ParsedMessage:
    """Take "volcanoes" or "anything on volcanoes?" as a subject when the message has no other."""
    is_request = message.has_cue("request", "recommend")
    is_plain = not (message.cues or message.chat_topic or message.fact_topic)
    is_empty = not (
        message.criteria
        or message.mentions
        or message.unknown_title
        or message.unknown_person
        or message.comparatives
    )
    if not (is_empty and (is_request or is_plain) and 0 < len(words) <= MAX_BARE_TOPIC_WORD_COUNT):
        return message
    topic = build_free_topic(words)
    if not get_text_index(snapshot).build_subject_mask(topic.any_of[0].words).any():
        return message
    return replace(message, criteria=(topic,), unparsed_word_count=0)
