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
