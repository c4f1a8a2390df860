"""A report's numbers. They follow the same rules as the app's services/dailySummary.js."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any

Event = dict[str, Any]


@dataclass(frozen=True)
class TrialResults:
    """`scored_count` and the counts after it exclude correction trials."""

    label: str
    total_count: int
    scored_count: int
    correct_count: int
    independent_count: int

    @property
    def correct_percent(self) -> int | None:
        return _compute_percent(self.correct_count, self.scored_count)

    @property
    def independent_percent(self) -> int | None:
        return _compute_percent(self.independent_count, self.scored_count)


def count_trials(trials: list[Event], label: str = "") -> TrialResults:
    scored_trials = [trial for trial in trials if not trial["isCorrection"]]
    correct_trials = [trial for trial in scored_trials if trial["result"] == "correct"]
    independent_count = sum(trial["prompt"] == "independent" for trial in correct_trials)
    return TrialResults(
        label, len(trials), len(scored_trials), len(correct_trials), independent_count
    )


def summarize_skills(trials: list[Event]) -> list[tuple[TrialResults, list[TrialResults]]]:
    """Return each skill's results with those of its cards, in order of first trial."""
    return [
        (
            count_trials(skill_trials, skill_trials[0]["skillName"]),
            [
                count_trials(card_trials, card_trials[0]["cardLabel"])
                for card_trials in group_events(skill_trials, "cardId").values()
            ],
        )
        for skill_trials in group_events(trials, "skillId").values()
    ]


def group_events(events: list[Event], field_name: str) -> defaultdict[Any, list[Event]]:
    groups = defaultdict(list)
    for event in events:
        groups[event[field_name]].append(event)
    return groups


def _compute_percent(count: int, total: int) -> int | None:
    """Round halves up, as JavaScript does. Python's round() takes them to the even number."""
    return (200 * count + total) // (2 * total) if total else None
