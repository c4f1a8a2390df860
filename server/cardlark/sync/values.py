"""Field types shared by payloads. Validated values keep their canonical JSON form."""

from datetime import date, datetime
from typing import Annotated, Any, Literal

from pydantic import AfterValidator, ConfigDict, Field, with_config
from typing_extensions import TypedDict

from cardlark.formats import format_timestamp, normalize_email

# Wide enough for a device with a wrong clock, and far from the limits of datetime and PostgreSQL.
MIN_YEAR = 1900
MAX_YEAR = 2999
MAX_SAFE_INTEGER = 2**53 - 1
CANONICAL_TIMESTAMP_LENGTH = len("2027-01-10T09:30:00.000Z")

UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
DATE_PATTERN = "[0-9]{4}-[0-9]{2}-[0-9]{2}"
TIME_PATTERN = r"[0-9]{2}:[0-9]{2}:[0-9]{2}(\.[0-9]{1,9})?(Z|[+-][0-9]{2}:[0-9]{2})"


def limit_text(min_length: int, max_length: int) -> Any:
    """Bound a string's length in characters, and exclude NUL, which PostgreSQL cannot store."""
    return Field(min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$")


def _require_format(json_schema_format: str, pattern: str) -> Any:
    return Field(pattern=f"^{pattern}$", json_schema_extra={"format": json_schema_format})


def _check_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"the year must be between {MIN_YEAR} and {MAX_YEAR}")


def _normalize_timestamp(value: str) -> str:
    parsed = datetime.fromisoformat(value)
    _check_year(parsed)
    is_canonical = len(value) == CANONICAL_TIMESTAMP_LENGTH and value.endswith("Z")
    return value if is_canonical else format_timestamp(parsed)


def _validate_date(value: str) -> str:
    _check_year(date.fromisoformat(value))
    return value


Id = Annotated[str, _require_format("uuid", UUID_PATTERN)]
Date = Annotated[str, _require_format("date", DATE_PATTERN), AfterValidator(_validate_date)]
Timestamp = Annotated[
    str,
    _require_format("date-time", f"{DATE_PATTERN}T{TIME_PATTERN}"),
    AfterValidator(_normalize_timestamp),
]
Email = Annotated[
    str, Field(json_schema_extra={"format": "email"}), AfterValidator(normalize_email)
]
Color = Annotated[str, Field(pattern="^#[0-9A-Fa-f]{6}$")]
ImageKey = Annotated[str, Field(max_length=120, pattern=rf"^({UUID_PATTERN}|library:[^\x00]+)$")]
GraphRange = Annotated[str, Field(pattern=f"^(7d|30d|90d|{DATE_PATTERN}/{DATE_PATTERN})$")]
SortOrder = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
Count = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
UtcOffset = Annotated[int, Field(ge=-24 * 60, le=24 * 60)]
ChoiceCount = Annotated[int, Field(ge=2, le=4)]
ChoiceIndex = Annotated[int, Field(ge=0, le=3)]
PixelCount = Annotated[int, Field(ge=1, le=100_000)]
SkillName = Annotated[str, limit_text(1, 80)]
InstructorName = Annotated[str, limit_text(0, 80)]
SessionNotes = Annotated[str, limit_text(0, 4000)]
QuickFillText = Annotated[str, limit_text(1, 200)]
OptionalQuickFillText = Annotated[str, limit_text(0, 200)]
DurationSec = Annotated[int, Field(ge=0, le=86_400)]
Intensity = Annotated[int, Field(ge=1, le=3)]
CriterionPercent = Annotated[int, Field(ge=50, le=100)]
CriterionSessionCount = Annotated[int, Field(ge=1, le=10)]

AnnotationType = Literal["phase", "event"]
CardOrder = Literal["random", "sequential"]
CardStatus = Literal["not_started", "in_training", "acquired", "mastered"]
ChartType = Literal["line", "bar"]
GraphMetric = Literal[
    "percent_correct",
    "percent_independent",
    "trial_count",
    "behavior_frequency",
    "cumulative_mastered",
    "prompt_levels",
]
GraphTargetType = Literal["skill", "card", "behavior"]
ImageSource = Literal["camera", "photos", "web"]
Presentation = Literal["picture", "choice", "match", "instruction"]
PromptLevel = Literal[
    "independent", "gestural", "verbal", "model", "partial_physical", "full_physical"
]
QuickFillList = Literal["antecedent", "behavior", "consequence", "reinforcer"]
ReportStatus = Literal["pending", "sent", "failed"]
SessionType = Literal["teaching", "baseline", "maintenance"]
StatusSetBy = Literal["auto", "manual"]
TrialResult = Literal["correct", "incorrect", "no_response"]


@with_config(ConfigDict(strict=True, extra="forbid"))
class StrictObject(TypedDict):
    """An object without type coercion. An unknown field is refused, never silently dropped."""


class Criteria(StrictObject):
    acquiredPct: CriterionPercent
    acquiredSessions: CriterionSessionCount
    masteredPct: CriterionPercent
    masteredSessions: CriterionSessionCount
    minTrialsPerSession: Annotated[int, Field(ge=1, le=20)]
    requireIndependent: bool
    requireDifferentDays: bool


class ContinuousSchedule(StrictObject):
    type: Literal["CRF"]
    value: Annotated[int, Field(ge=1, le=1)]


class RatioSchedule(StrictObject):
    type: Literal["FR", "VR"]
    value: Annotated[int, Field(ge=1, le=20)]


class IntervalSchedule(StrictObject):
    type: Literal["FI", "VI"]
    value: Annotated[int, Field(ge=10, le=600)]


Schedule = Annotated[
    ContinuousSchedule | RatioSchedule | IntervalSchedule, Field(discriminator="type")
]


class PauseInterval(StrictObject):
    startedAt: Timestamp
    endedAt: Timestamp | None
