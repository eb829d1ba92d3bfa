import datetime
import json
import uuid

from nightreel.api.responses import encode_json
from nightreel.api.schemas import ApiModel


class Example(ApiModel):
    created_at: datetime.datetime
    import_id: uuid.UUID
    names: frozenset[str]
    score: float


def test_encodes_a_model_as_pydantic_does():
    example = Example(
        created_at=datetime.datetime(2026, 3, 20, 15, 20, tzinfo=datetime.UTC),
        import_id=uuid.uuid4(),
        names=frozenset(["Amélie"]),
        score=0.5,
    )

    assert json.loads(encode_json(example)) == json.loads(example.model_dump_json())
