"""The digest route."""

from collections.abc import Mapping, Sequence

from flask import Blueprint
from sqlalchemy import select

from nightreel.api.operations import api_operation
from nightreel.catalogue.models import TitleRow
from nightreel.catalogue.schemas import Title
from nightreel.database import db
from nightreel.digest.anniversaries import find_anniversaries
from nightreel.digest.picks import choose_picks
from nightreel.digest.schemas import Digest, DigestList, DigestRequest, DigestSection
from nightreel.digest.sections import SectionDraft
from nightreel.digest.stories import choose_stories
from nightreel.recommendations.suggestions import convert_candidates
from nightreel.recommendations.titles import load_titles
from nightreel.recommendations.viewer import Viewer
from nightreel.services import get_services

blueprint = Blueprint("digest", __name__)


def _read_trivia(title_ids: Sequence[str]) -> dict[str, str]:
    rows = db.session.execute(
        select(TitleRow.id, TitleRow.trivia).where(TitleRow.id.in_(title_ids))
    )
    return {title_id: trivia for title_id, trivia in rows if trivia}


def _convert_section(
    draft: SectionDraft | None, title_by_index: Mapping[int, Title]
) -> DigestSection | None:
    if draft is None or draft.title_index not in title_by_index:
        return None
    title = title_by_index[draft.title_index]
    return DigestSection(title=title, label=draft.label, headline=draft.headline, text=draft.text)


@blueprint.post("/digests")
@api_operation(DigestList)
def get_digests(body: DigestRequest) -> DigestList:
    """Get a pick, an anniversary and a story for each date, in date order.

    Picks and stories repeat only once the used ids and the earlier dates have exhausted the rest.
    """
    dates = sorted(set(body.dates))
    if not dates:
        return DigestList(items=[])
    services = get_services()
    viewer = Viewer(services.snapshots.get_snapshot(), body)
    picks_by_date = choose_picks(viewer, dates, body.used_pick_title_ids)
    pick_indices = [[pick.title_index for pick in picks[:1]] for picks in picks_by_date]
    anniversaries = find_anniversaries(viewer, dates)
    stories = choose_stories(viewer, dates, pick_indices, body.used_story_title_ids, _read_trivia)

    title_indices = [pick.title_index for picks in picks_by_date for pick in picks]
    title_indices += [section.title_index for section in anniversaries + stories if section]
    titles = load_titles(services.catalogue, viewer.snapshot, title_indices, body.context.region)
    return DigestList(
        items=[
            Digest(
                date=day,
                picks=convert_candidates(picks, titles),
                anniversary=_convert_section(anniversary, titles),
                story=_convert_section(story, titles),
            )
            for day, picks, anniversary, story in zip(
                dates, picks_by_date, anniversaries, stories, strict=True
            )
        ]
    )
