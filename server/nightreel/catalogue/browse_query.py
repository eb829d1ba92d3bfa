"""Translates browse filters into a tantivy query."""

import datetime

from tantivy import FieldType, Occur, Query

from nightreel.catalogue.index_schema import (
    SCHEMA,
    build_term_query,
    encode_offer_date,
    format_term,
)
from nightreel.catalogue.platforms import (
    BUNDLED_OFFER_TYPE,
    BUNDLES_BY_REGION,
    INCLUDED_OFFER_TYPES,
)
from nightreel.catalogue.schemas import BrowseQuery, OfferQuery

FACET_NAMES = ("kind", "genre", "decade", "language", "runtime_band")
ONE_DAY = datetime.timedelta(days=1)


def list_offer_terms(query: OfferQuery) -> set[str]:
    offers = {
        (platform_id, offer_type)
        for platform_id in query.platform_ids
        for offer_type in INCLUDED_OFFER_TYPES
    }
    if query.bundle_route and (bundle := BUNDLES_BY_REGION.get(query.region)):
        offers |= {(platform_id, BUNDLED_OFFER_TYPE) for platform_id in bundle.platform_ids}
    return {format_term(query.region, *offer) for offer in offers}


def match_dates(field_name: str, term: str, first: datetime.date, last: datetime.date) -> Query:
    bounds = encode_offer_date(term, first), encode_offer_date(term, last)
    return Query.range_query(
        SCHEMA, field_name, FieldType.Unsigned, *bounds, use_inverted_index=True
    )


def match_current_offer(term: str, date: datetime.date) -> Query:
    return Query.boolean_query(
        [
            (Occur.Must, build_term_query("offers", term)),
            (Occur.MustNot, match_dates("starts", term, date + ONE_DAY, datetime.date.max)),
            (Occur.MustNot, match_dates("ends", term, datetime.date.min, date - ONE_DAY)),
        ]
    )


def build_browse_query(query: BrowseQuery) -> Query:
    filters = [
        build_term_query("facets", format_term(name, value))
        for name in FACET_NAMES
        if (value := getattr(query, name)) is not None
    ]
    if query.has_platform_filter:
        offers = [match_current_offer(term, query.date) for term in list_offer_terms(query)]
        filters.append(Query.boolean_query([(Occur.Should, offer) for offer in offers]))
    if not filters:
        return Query.all_query()
    return Query.boolean_query([(Occur.Must, condition) for condition in filters])
