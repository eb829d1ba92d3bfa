"""Decides which source records describe one title, and which public id that title has.

The groups depend only on the current records, so a corrected feed undoes a wrong link. Only the
ids depend on earlier imports.
"""

import hashlib
from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Mapping
from functools import partial
from typing import NamedTuple

from nightreel.catalogue.models import OPERATOR_SOURCE_ID

# Leaves room for a suffix within the 120 characters of a `TitleId`.
MAX_ID_PREFIX_LENGTH = 100
ID_SUFFIX_LENGTH = 8


class Identity(NamedTuple):
    name_key: str
    year: int
    kind: str
    imdb_id: str | None

    def has_other_imdb_id(self, other: "Identity") -> bool:
        return bool(self.imdb_id and other.imdb_id and self.imdb_id != other.imdb_id)

    def has_same_imdb_id(self, other: "Identity") -> bool:
        return self.imdb_id is not None and self.imdb_id == other.imdb_id


class RecordKey(NamedTuple):
    source_id: str
    record_id: str


class Record(NamedTuple):
    key: RecordKey
    identity: Identity
    title_id: str | None


Group = list[Record]
"""The records of one title, in order of precedence."""


def get_precedence(key: RecordKey) -> tuple[bool, RecordKey]:
    return key.source_id != OPERATOR_SOURCE_ID, key


def can_join(group: Group, record: Record) -> bool:
    """A source's two ids are two titles, unless a provider lists one title again, as by region."""
    return all(
        member.identity[:3] == record.identity[:3]
        and not member.identity.has_other_imdb_id(record.identity)
        for member in group
        if member.key.source_id == record.key.source_id
    )


def group_records(records: Iterable[Record]) -> list[Group]:
    groups: list[Group] = []
    groups_by_link: dict[tuple[object, ...], Group] = {}
    groups_by_listing: dict[tuple[str, Identity], Group] = {}
    for record in sorted(records, key=lambda record: get_precedence(record.key)):
        name_key, year, kind, imdb_id = record.identity
        # An IMDb id alone is not enough, since feeds hold wrong ones.
        links: list[tuple[object, ...]] = [(imdb_id, name_key), (imdb_id, year)] if imdb_id else []
        links.append((name_key, year, kind))
        group: Group = []
        if record.key.source_id != OPERATOR_SOURCE_ID:
            candidates = (groups_by_link[link] for link in links if link in groups_by_link)
            joinable_groups = (item for item in candidates if can_join(item, record))
            # A provider may list one title thousands of times, as by episode.
            listing = (record.key.source_id, record.identity)
            group = groups_by_listing.get(listing) or next(joinable_groups, group)
            groups_by_listing[listing] = group
        if not group:
            groups.append(group)
        group.append(record)
        for link in links:
            groups_by_link.setdefault(link, group)
    return groups


def is_correction(previous: Identity, current: Identity) -> bool:
    """False where a source has reused a record's id for another title."""
    return (
        previous.name_key == current.name_key
        or previous.has_same_imdb_id(current)
        or (previous.year == current.year and not previous.has_other_imdb_id(current))
    )


def list_previous_ids(
    previous_records: Mapping[RecordKey, Record],
    is_same_title: Callable[[Identity, Identity], bool],
    group: Group,
) -> Iterator[str]:
    for record in group:
        previous = previous_records.get(record.key)
        if previous and previous.title_id and is_same_title(previous.identity, record.identity):
            yield previous.title_id


def list_namesake_ids(
    titles_by_name_key: Mapping[str, list[tuple[str, Identity]]], group: Group
) -> Iterator[str]:
    """Yield the stored titles that the group describes, such as one that returns to a feed."""
    for _, identity, _ in group:
        namesakes = titles_by_name_key.get(identity.name_key, [])
        yield from (title_id for title_id, other in namesakes if identity.has_same_imdb_id(other))
        yield from (title_id for title_id, other in namesakes if identity[:3] == other[:3])


def generate_new_ids(stored_ids: Mapping[str, object], group: Group) -> Iterator[str]:
    """Yield the first record's own id, and then that id with different suffixes."""
    source_id, record_id = group[0].key
    title_id = record_id
    while True:
        if title_id not in stored_ids:
            yield title_id
        suffix = hashlib.sha256(f"{source_id} {title_id}".encode()).hexdigest()[:ID_SUFFIX_LENGTH]
        title_id = f"{record_id[:MAX_ID_PREFIX_LENGTH]}-{suffix}"


def assign_title_ids(
    groups: list[Group],
    previous_records: Mapping[RecordKey, Record],
    read_stored_titles: Callable[[], Mapping[str, Identity]],
) -> dict[str, Group]:
    """When a group splits, its id stays with the records whose identity did not change."""
    groups_by_id: dict[str, Group] = {}

    def assign_ids(pending: list[Group], list_ids: Callable[[Group], Iterator[str]]) -> list[Group]:
        """Give each group its first free id, and return the groups that have none."""
        unassigned = []
        for group in pending:
            for title_id in list_ids(group):
                if groups_by_id.setdefault(title_id, group) is group:
                    break
            else:
                unassigned.append(group)
        return unassigned

    for is_same_title in (Identity.__eq__, is_correction):
        groups = assign_ids(groups, partial(list_previous_ids, previous_records, is_same_title))
    if groups:
        stored_titles = read_stored_titles()
        titles_by_name_key = defaultdict(list)
        for title_id, identity in stored_titles.items():
            titles_by_name_key[identity.name_key].append((title_id, identity))
        groups = assign_ids(groups, partial(list_namesake_ids, titles_by_name_key))
        assign_ids(groups, partial(generate_new_ids, stored_titles))
    return groups_by_id
