"""Turns snapshot indices into the API's titles."""

from collections.abc import Iterable

from nightreel.catalogue.schemas import Title
from nightreel.catalogue.source import CatalogueSource
from nightreel.recommendations.snapshot import CatalogueSnapshot


def load_titles(
    catalogue: CatalogueSource,
    snapshot: CatalogueSnapshot,
    title_indices: Iterable[int],
    region: str,
) -> dict[int, Title]:
    """Return titles by index, in order, with one catalogue call.

    A title that an import has removed since the snapshot was built is left out.
    """
    titles = catalogue.get_titles([snapshot.ids[index] for index in title_indices], region)
    return {snapshot.index_by_id[title.id]: title for title in titles}
