"""Translates search text into tantivy queries.

A title's score is the score of its best matching clause times the logarithm of its vote count.
"""

from collections.abc import Callable, Iterator, Sequence

from tantivy import Occur, Query

from nightreel.catalogue.index_schema import MAX_PREFIX_LENGTH, SCHEMA, build_term_query
from nightreel.catalogue.names import ARTICLES, convert_numerals, split_words, strip_article

MAX_WORD_COUNT = 20
MAX_SHORT_TEXT_LENGTH = 2

WHOLE_NAME_SCORE = 2.0
MAIN_NAME_SCORE = 1.5
NAME_PREFIX_SCORE = 1.0
ALL_WORDS_SCORE = 0.8
PERSON_SCORE = 0.8

MIN_LENGTH_FOR_ONE_TYPO = 4
MIN_LENGTH_FOR_TWO_TYPOS = 8

Words = list[str]
QueryBuilder = Callable[[Words], Query]


def match_all(queries: list[Query]) -> Query:
    return Query.boolean_query([(Occur.Must, query) for query in queries])


def match_best(queries: list[Query]) -> Query:
    return queries[0] if len(queries) == 1 else Query.disjunction_max_query(queries)


def match_prefix(field_name: str, prefix: str) -> Query:
    return build_term_query(field_name, prefix[:MAX_PREFIX_LENGTH])


def match_typos(field_name: str, text: str, distance: int, *, is_prefix: bool) -> Query:
    return Query.fuzzy_term_query(SCHEMA, field_name, text, distance, prefix=is_prefix)


def assign_score(query: Query, score: float) -> Query:
    return Query.const_score_query(query, score)


def is_short(words: Sequence[str]) -> bool:
    """Whether the words are the start of a large share of all names."""
    return sum(len(word) for word in words if word not in ARTICLES) <= MAX_SHORT_TEXT_LENGTH


def match_spelling(words: Sequence[str]) -> Query:
    key = "".join(words)
    scope = [build_term_query("is_well_known", True)] if is_short(words) else []
    name_prefix = match_all([match_prefix("key_prefixes", key), *scope])
    all_words = match_all([*(match_prefix("word_prefixes", word) for word in words), *scope])
    return match_best(
        [
            assign_score(build_term_query("keys", key), WHOLE_NAME_SCORE),
            assign_score(build_term_query("main_keys", key), MAIN_NAME_SCORE),
            assign_score(name_prefix, NAME_PREFIX_SCORE),
            assign_score(all_words, ALL_WORDS_SCORE),
            assign_score(build_term_query("people", key), PERSON_SCORE),
        ]
    )


def build_exact_query(words: Words) -> Query:
    """Match a whole name, the start of a name, word prefixes in any order, or a person."""
    spellings = {tuple(words), tuple(convert_numerals(words))}
    return match_best([match_spelling(spelling) for spelling in spellings])


def build_one_typo_query(words: Words) -> Query:
    """Match a whole name, or the start of one, with one typo."""
    key = "".join(words)
    if len(key) < MIN_LENGTH_FOR_ONE_TYPO:
        return Query.empty_query()
    return match_best(
        [
            assign_score(match_typos("keys", key, 1, is_prefix=False), WHOLE_NAME_SCORE),
            assign_score(match_typos("keys", key, 1, is_prefix=True), NAME_PREFIX_SCORE),
        ]
    )


def build_loose_query(words: Words) -> Query:
    """Match a whole name with two typos, or words in any order with a typo in each."""
    word_queries = [
        match_prefix("word_prefixes", word)
        if len(word) < MIN_LENGTH_FOR_ONE_TYPO
        else match_typos("words", word, 1, is_prefix=True)
        for word in strip_article(words)
    ]
    clauses = [assign_score(match_all(word_queries), ALL_WORDS_SCORE)]
    if len(key := "".join(words)) >= MIN_LENGTH_FOR_TWO_TYPOS:
        clauses.append(assign_score(match_typos("keys", key, 2, is_prefix=False), WHOLE_NAME_SCORE))
    return match_best(clauses)


def ends_with_year(words: Words) -> bool:
    """Accept the start of a year too, so that results stay while "dune 1984" is being typed."""
    last_word = words[-1]
    is_year = last_word.isdigit() and len(last_word) <= 4 and last_word.startswith(("19", "20"))
    return is_year and len(words) > 1


def build_query_with_year(build_query: QueryBuilder, words: Words) -> Query:
    """Read a final year both as part of the name ("blade runner 2049") and as the title's year."""
    if not ends_with_year(words):
        return build_query(words)
    in_year = assign_score(match_prefix("year_prefixes", words[-1]), 0)
    return match_best([build_query(words), match_all([build_query(words[:-1]), in_year])])


def build_search_queries(text: str) -> Iterator[Query]:
    """Yield ever more tolerant queries. The first one that has a match answers the search."""
    words = split_words(text)[:MAX_WORD_COUNT]
    if not words:
        return
    yield build_query_with_year(build_exact_query, words)
    if ends_with_year(words):
        yield build_exact_query(words[:-1])
    yield build_query_with_year(build_one_typo_query, words)
    yield build_query_with_year(build_loose_query, words)
