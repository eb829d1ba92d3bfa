"""Parses one message, without regard to the rest of the conversation."""

import re
from collections.abc import Sequence
from dataclasses import replace

from nightreel.assistant.parsing.cues import (
    CHAT_CUES,
    COMPARATIVE_CUES,
    FACT_CUES,
    LIFTED_GROUP_CUES,
    MESSAGE_CUES,
    compile_cue,
    list_cues,
)
from nightreel.assistant.parsing.descriptions import count_story_words, is_long_description
from nightreel.assistant.parsing.durations import consume_durations
from nightreel.assistant.parsing.eras import consume_eras
from nightreel.assistant.parsing.negation import apply_connectives
from nightreel.assistant.parsing.parsed_message import ParsedMessage
from nightreel.assistant.parsing.people import consume_people, consume_unknown_person
from nightreel.assistant.parsing.ratings import consume_ratings
from nightreel.assistant.parsing.references import consume_card_positions
from nightreel.assistant.parsing.titles import consume_titles
from nightreel.assistant.parsing.topics import (
    build_free_topic,
    consume_negated_words,
    consume_phrases,
)
from nightreel.assistant.parsing.utterance import Span, Utterance
from nightreel.assistant.parsing.vocabulary import (
    find_correction,
    find_phrases,
    get_criterion,
    list_content_positions,
)
from nightreel.assistant.request import Criterion
from nightreel.assistant.terms import extract_terms
from nightreel.index.catalogue_index import CatalogueIndex

MAX_BARE_TOPIC_WORD_COUNT = 3
# These bound the cost of a very long message. A description is still searched in full.
MAX_PARSED_LENGTH = 1500
MAX_REQUEST_TOKEN_COUNT = 120
# "Show" as a verb names no kind, and "sounds fun" is a reaction rather than a request.
IGNORED_PATTERN = compile_cue(
    "<start>show", r"(?:sounds?|seems?) (?!too|like)(?:a bit |really |so )?\w+"
)


def _consume_cues(utterance: Utterance, cues: dict[str, re.Pattern[str]]) -> tuple[str, ...]:
    return tuple(name for name, pattern in cues.items() if utterance.consume_matches(pattern))


def _correct_spelling(utterance: Utterance, snapshot: CatalogueIndex) -> None:
    """Correct words that occur in no title's text, such as "comdey"."""
    known_terms = snapshot.assistant.texts.column_by_term
    for position in list_content_positions(utterance, find_phrases(utterance)):
        word = utterance.get_word(position)
        is_known = all(term in known_terms for term in extract_terms(word))
        if not is_known and (correction := find_correction(word)):
            utterance.replace_word(position, correction)


def _drop_implied_criteria(criteria: list[Criterion]) -> tuple[Criterion, ...]:
    """Drop repeats, and vague criteria beside exact ones, such as "kids" beside an age."""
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
    if sum(item.group == "runtime" for item in positives) > 1:
        implied.append(get_criterion("short"))
    # "A horror for someone who dislikes horror" still asks for one.
    implied += [replace(item, is_negated=True) for item in positives]
    return tuple(item for item in unique if item not in implied)


def _list_unparsed_words(utterance: Utterance) -> tuple[str, ...]:
    cue_positions = {
        position
        for pattern in (*MESSAGE_CUES.values(), *CHAT_CUES.values(), *FACT_CUES.values())
        for _, span in utterance.find_matches(pattern)
        for position in span.positions
    }
    positions = list_content_positions(utterance, [])
    return tuple(utterance.get_word(item) for item in positions if item not in cue_positions)


def _read_bare_topic(message: ParsedMessage, snapshot: CatalogueIndex) -> ParsedMessage:
    """Take "volcanoes" or "anything on volcanoes?" as a subject when the message has no other."""
    is_plain = not (message.cues or message.chat_topic or message.fact_topic)
    has_subject = message.criteria or message.names_title or message.comparatives
    is_short = 0 < len(message.unparsed_words) <= MAX_BARE_TOPIC_WORD_COUNT
    if has_subject or not is_short or not (message.makes_request or is_plain):
        return message
    topic = build_free_topic(message.unparsed_words)
    if not snapshot.assistant.texts.build_subject_mask(topic.any_of[0].words).any():
        return message
    return replace(message, criteria=(topic,), unparsed_words=())


def _parse_long_description(text: str, utterance: Utterance, current_year: int) -> ParsedMessage:
    """Read only the eras, genres and kinds that a long description hints at."""
    cues = frozenset({"memory", *list_cues(MESSAGE_CUES, utterance.text)})
    criteria = (match.criterion for match in find_phrases(utterance) if match.criterion)
    hints = [criterion for criterion in criteria if criterion.group in ("genre", "kind")]
    hints += [criterion for _, criterion in consume_eras(utterance, current_year, current_year)]
    return ParsedMessage(text, cues, tuple(hints), story_word_count=len(utterance.tokens))


def parse_message(
    text: str, snapshot: CatalogueIndex, current_year: int, shown_indices: Sequence[int] = ()
) -> ParsedMessage:
    """Each step consumes its words. Names go first, so that "War Horse" asks for no genre."""
    utterance = Utterance(text[:MAX_PARSED_LENGTH])
    if is_long_description(utterance):
        return _parse_long_description(text, utterance, current_year)
    if (token_count := len(utterance.tokens)) > MAX_REQUEST_TOKEN_COUNT:
        ending = Span(token_count - MAX_REQUEST_TOKEN_COUNT, token_count)
        utterance = Utterance(utterance.get_source(ending))

    card_positions = consume_card_positions(utterance)
    lifted_groups = _consume_cues(utterance, LIFTED_GROUP_CUES)
    titles = consume_titles(utterance, snapshot, shown_indices)
    matches = titles.franchises + consume_people(utterance, snapshot)
    _correct_spelling(utterance, snapshot)
    unknown_person = consume_unknown_person(utterance, snapshot)
    cue_text = utterance.text
    matches += consume_durations(utterance)
    matches += consume_ratings(utterance)
    matches += consume_eras(utterance, current_year, int(snapshot.titles.years.max(initial=0)))
    comparatives = _consume_cues(utterance, COMPARATIVE_CUES)
    story_word_count = count_story_words(utterance)
    utterance.consume_matches(IGNORED_PATTERN)
    matches += consume_phrases(utterance)
    negated_topics, unknown_quality = consume_negated_words(utterance, snapshot.assistant.texts)

    message = ParsedMessage(
        text=text,
        cues=frozenset(list_cues(MESSAGE_CUES, cue_text)),
        criteria=_drop_implied_criteria(apply_connectives(utterance, matches + negated_topics)),
        mentions=tuple(titles.mentions),
        card_positions=card_positions,
        comparatives=comparatives,
        lifted_groups=lifted_groups,
        fact_topics=tuple(list_cues(FACT_CUES, cue_text)),
        chat_topic=next(iter(list_cues(CHAT_CUES, cue_text)), ""),
        unknown_title=titles.unknown_name,
        unknown_person=unknown_person,
        unknown_quality=unknown_quality,
        story_word_count=story_word_count,
        unparsed_words=_list_unparsed_words(utterance),
    )
    return _read_bare_topic(message, snapshot)
