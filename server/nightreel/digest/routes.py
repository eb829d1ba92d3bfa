"""The digest route."""

from flask import Blueprint

from nightreel.api.operations import api_operation
from nightreel.digest.anniversaries import find_anniversaries
from nightreel.digest.picks import choose_picks
from nightreel.digest.schemas import Digest, DigestList, DigestRequest, DigestSection
from nightreel.digest.sections import SectionDraft
from nightreel.digest.stories import choose_stories
from nightreel.recommendations.viewer import Viewer
from nightreel.services import get_index

blueprint = Blueprint("digest", __name__)


def _convert_section(viewer: Viewer, draft: SectionDraft | None) -> DigestSection | None:
    if draft is None:
        return None
    title = viewer.get_title(draft.title_index)
    return DigestSection(
        title=title,
        label=draft.label,
        headline=draft.headline,
        text=draft.text,
        liked_title_id=title.id if draft.cites_like else None,
    )


@blueprint.post("/digests")
@api_operation(DigestList)
def get_digests(body: DigestRequest) -> DigestList:
    """Get a pick, an anniversary and a story for each date, in date order.

    Picks and stories repeat only once the used ids and the earlier dates have exhausted the rest.
    """
    dates = sorted(set(body.dates))
    if not dates:
        return DigestList(items=[])
    viewer = Viewer(get_index(), body)
    picks_by_date = choose_picks(viewer, dates, body.used_pick_title_ids)
    pick_indices = [
        viewer.titles.find_indices(pick.title.id for pick in picks[:1]) for picks in picks_by_date
    ]
    anniversaries = find_anniversaries(viewer, dates)
    stories = choose_stories(viewer, dates, pick_indices, body.used_story_title_ids)
    return DigestList(
        items=[
            Digest(
                date=day,
                picks=picks,
                anniversary=_convert_section(viewer, anniversary),
                story=_convert_section(viewer, story),
            )
            for day, picks, anniversary, story in zip(
                dates, picks_by_date, anniversaries, stories, strict=True
            )
        ]
    )
