"""The guide's format: one `GuideNote` per line. An absent field is unknown."""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field, StringConstraints

from nightreel.api.schemas import ApiModel, LanguageCode

Mood = Literal[
    "bittersweet", "cosy", "dark", "epic", "feel-good", "funny", "gentle", "mind-bending",
    "moving", "quirky", "romantic", "scary", "slow-burn", "stylish", "tense",
    "thought-provoking", "thrilling", "uplifting", "violent",
]  # fmt: skip
ContentNotice = Literal[
    "addiction", "bereavement", "bullying", "domestic abuse", "eating disorder",
    "harm to a child", "harm to an animal", "homophobia", "pregnancy loss", "racism", "self-harm",
    "serious illness", "sexual violence", "suicide", "torture",
]  # fmt: skip
Verdict = Literal["must-see", "worth-it", "mixed", "skip"]

ContentLevel = Annotated[int, Field(ge=0, le=3, description="None, mild, moderate or strong.")]
Descriptor = Annotated[str, StringConstraints(pattern=r"^[^A-Z,]+$", max_length=60)]
Sentence = Annotated[str, StringConstraints(min_length=1, max_length=400)]


class GuideModel(ApiModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Advisories(GuideModel):
    violence: ContentLevel
    gore: ContentLevel
    scares: ContentLevel
    sex: ContentLevel
    language: ContentLevel
    min_age: int = Field(ge=0, le=18)
    notices: list[ContentNotice] = Field(description="They cover the whole plot, so may spoil it.")


class GuideReview(GuideModel):
    verdict: Verdict
    summary: Sentence
    strengths: list[Sentence] = Field(min_length=1)
    reservations: list[Sentence] = Field(min_length=1)
    audience: Sentence


class SimilarTitle(GuideModel):
    name: str
    year: int


class GuideNote(GuideModel):
    imdb_id: Annotated[str, StringConstraints(pattern=r"^tt[0-9]+$")] | None = None
    name: str
    year: int
    kind: Literal["movie", "series", "documentary", "comedy", "theatre", "concert"]
    descriptors: list[Descriptor] = Field(min_length=18, max_length=24)
    """Most defining first."""
    spoiler_descriptors: list[Descriptor]
    """For matching only: no response holds them."""
    similar: list[SimilarTitle] = Field(min_length=8, max_length=8)
    """Closest first."""
    pitch: Annotated[Sentence, StringConstraints(max_length=110)]
    moods: list[Mood] = Field(min_length=1)
    language: LanguageCode | None = None
    advisories: Advisories
    review: GuideReview | None = None
    scenes: list[Sentence] = Field(default_factory=list, max_length=10)
    """For matching only: no response holds them."""
    alternative_names: list[str] = Field(default_factory=list)
    franchise: str | None = None
    studio: str | None = None
    awards: list[str] = Field(default_factory=list)
    trivia: Sentence | None = None
