"""Translates search text into tantivy queries.

A title's score is the score of its best matching clause times the logarithm of its popularity.
"""

import re
from collections.abc import Callable, Iterator, Sequence
from functools import partial

from tantivy import Occur, Query, Searcher

from nightreel.catalogue.names import ARTICLES, convert_numerals, split_words, strip_article
from nightreel.index.search_schema import SCHEMA, build_term_query

IMDB_ID_PATTERN = re.compile(r"\btt[0-9]{7,}\b")
MAX_WORD_COUNT = 20
MAX_SHORT_TEXT_LENGTH = 2
MIN_LENGTH_FOR_ONE_TYPO = 4
MIN_LENGTH_FOR_TWO_TYPOS = 8

WHOLE_NAME_SCORE = 2.0
WHOLE_KEY_SCORE = 1.2
NAME_PREFIX_SCORE = 1.0
KEY_PREFIX_SCORE = 0.5
PERSON_SCORE = 0.5
ALTERNATIVE_PREFIX_SCORE = 0.3
ALL_WORDS_SCORE = 0.4
MISSPELT_NAME_SCORE = 0.35
MISSPELT_PART_SCORE = 0.15

Words = list[str]


def match_all(queries: list[Query]) -> Query:
    if len(queries) == 1:
        return queries[0]
    return Query.boolean_query([(Occur.Must, query) for query in queries])


def match_best(scored_queries: Sequence[tuple[float, Query]]) -> Query:
    return Query.disjunction_max_query(
        [Query.const_score_query(query, score) for score, query in scored_queries]
    )


def get_typo_limit(text: str) -> int:
    if text.isdigit() or len(text) < MIN_LENGTH_FOR_ONE_TYPO:
        return 0
    return 1 if len(text) < MIN_LENGTH_FOR_TWO_TYPOS else 2


def is_short(words: Sequence[str]) -> bool:
    """Whether the words are the start of a large share of all names."""
    return sum(len(word) for word in words if word not in ARTICLES) <= MAX_SHORT_TEXT_LENGTH


def list_exact_clauses(words: Sequence[str], trailing_space: str) -> list[tuple[float, Query]]:
    name, key = " ".join(words), "".join(words)
    scope = [build_term_query("is_well_known", True)] if is_short(words) else []
    complete_words = [build_term_query("words", word) for word in words[:-1]]
    return [
        (WHOLE_NAME_SCORE, build_term_query("names", name)),
        (WHOLE_KEY_SCORE, build_term_query("keys", key)),
        (
            NAME_PREFIX_SCORE,
            match_all([build_term_query("name_prefixes", name + trailing_space), *scope]),
        ),
        (KEY_PREFIX_SCORE, match_all([build_term_query("key_prefixes", key), *scope])),
        (
            ALL_WORDS_SCORE,
            match_all([*complete_words, build_term_query("word_prefixes", words[-1]), *scope]),
        ),
        (
            ALTERNATIVE_PREFIX_SCORE,
            match_all([build_term_query("alternative_key_prefixes", key), *scope]),
        ),
        (PERSON_SCORE, build_term_query("people", key)),
    ]


def build_close_query(searcher: Searcher, trailing_space: str, words: Words) -> Query:
    """Match the words as typed and, unless some name starts with them, with one typo."""
    spellings = {tuple(words), tuple(convert_numerals(words))}
    clauses = [
        clause for spelling in spellings for clause in list_exact_clauses(spelling, trailing_space)
    ]
    key = "".join(words)
    if get_typo_limit(key) and not searcher.doc_freq("key_prefixes", key):
        clauses += [
            (MISSPELT_NAME_SCORE, Query.fuzzy_term_query(SCHEMA, "keys", key, 1)),
            (MISSPELT_PART_SCORE, Query.fuzzy_term_query(SCHEMA, "keys", key, 1, prefix=True)),
        ]
    return match_best(clauses)


def match_misspelt_word(word: str) -> Query:
    if typo_limit := get_typo_limit(word):
        return Query.fuzzy_term_query(SCHEMA, "words", word, typo_limit, prefix=True)
    return build_term_query("word_prefixes", word)


def build_loose_query(words: Words) -> Query:
    """Match a whole name with two typos, or words in any order with typos in each."""
    key = "".join(words)
    return match_best(
        [
            (MISSPELT_NAME_SCORE, Query.fuzzy_term_query(SCHEMA, "keys", key, get_typo_limit(key))),
            (MISSPELT_PART_SCORE, match_all(list(map(match_misspelt_word, strip_article(words))))),
        ]
    )


def build_leading_name_query(words: Words) -> Query:
    """Match a whole name followed by other words, as in "matrix movie"."""
    keys = ["".join(words[:word_count]) for word_count in range(1, len(words))]
    return match_best(
        [(len(key), build_term_query("keys", key)) for key in keys if not is_short([key])]
    )


def ends_with_year(words: Words) -> bool:
    """Accept the start of a year too, so that results stay while "dune 1984" is being typed."""
    last_word = words[-1]
    is_year = last_word.isdigit() and len(last_word) <= 4 and last_word.startswith(("19", "20"))
    return is_year and len(words) > 1


def build_query_with_year(build_query: Callable[[Words], Query], words: Words) -> Query:
    """Read a final year both as part of the name ("blade runner 2049") and as the title's year."""
    if not ends_with_year(words):
        return build_query(words)
    in_year = Query.const_score_query(build_term_query("year_prefixes", words[-1]), 0)
    return Query.disjunction_max_query(
        [build_query(words), match_all([build_query(words[:-1]), in_year])]
    )


def build_search_queries(searcher: Searcher, text: str) -> Iterator[Query]:
    """Yield ever more tolerant queries. The first one that has a match answers the search."""
    if imdb_id := IMDB_ID_PATTERN.search(text.lower()):
        yield build_term_query("imdb_id", imdb_id[0])
        return
    words = split_words(text)[:MAX_WORD_COUNT]
    if not words:
        return
    # A final space completes the word: "polly " ranks "Polly Pocket" above "Pollyanna".
    build_query = partial(build_close_query, searcher, " " if text[-1].isspace() else "")
    yield build_query_with_year(build_query, words)
    if ends_with_year(words):
        yield build_query(words[:-1])
    yield build_query_with_year(build_loose_query, words)
    yield build_leading_name_query(words)
