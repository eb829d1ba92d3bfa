"""Builders of feed lines and request bodies. Keyword arguments are the JSON field names."""

import datetime
import json

TODAY = datetime.date(2026, 3, 20)


def format_day(day_offset=0):
    return (TODAY + datetime.timedelta(days=day_offset)).isoformat()


def build_offer(platform_id="netflix", **fields):
    return {"platformId": platform_id, "region": "US", **fields}


def build_title(title_id, **fields):
    return {
        "id": title_id,
        "kind": "movie",
        "name": title_id.replace("-", " ").title(),
        "year": 2000,
        "availability": [build_offer()],
        **fields,
    }


def build_advisories(**fields):
    levels = dict.fromkeys(("violence", "gore", "scares", "sex", "language"), 0)
    return {**levels, "minAge": 12, "notices": [], **fields}


def build_note(title_id, descriptors=(), similar=(), **fields):
    """Return the guide note of `build_title(title_id)`. `similar` holds title ids.

    Both lists are padded to the schema's length with values that no other note has.
    """
    title = build_title(title_id)
    padding = [f"{title_id} {number}" for number in range(18)]
    similar_names = [build_title(other_id)["name"] for other_id in similar]
    return {
        "name": title["name"],
        "year": title["year"],
        "kind": title["kind"],
        "descriptors": [*descriptors, *padding][:18],
        "spoilerDescriptors": [],
        "similar": [{"name": name, "year": 2000} for name in [*similar_names, *padding][:8]],
        "pitch": f"The pitch of {title['name']}.",
        "moods": ["tense"],
        "advisories": build_advisories(),
        **fields,
    }


def encode_feed(*titles):
    return "".join(f"{json.dumps(title, ensure_ascii=False)}\n" for title in titles).encode()


def build_context(**fields):
    return {
        "likedTitleIds": [],
        "watchedTitleIds": [],
        "platformIds": ["netflix"],
        "region": "US",
        "bundleRoute": False,
        "date": format_day(),
        "weekday": "friday",
        "season": "spring",
        **fields,
    }
