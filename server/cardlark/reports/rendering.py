from dataclasses import dataclass
from datetime import date
from operator import itemgetter

from flask import render_template

from cardlark.reports.summary import Event, count_trials, group_events, summarize_skills
from cardlark.reports.wording import describe_event, format_count


@dataclass(frozen=True)
class ReportEmail:
    subject: str
    text: str
    html: str


def render_report(child_name: str, report_date: date, events: list[Event]) -> ReportEmail:
    ordered_events = sorted(events, key=itemgetter("at"))
    events_by_entity = group_events(ordered_events, "entity")
    trials = events_by_entity["trial"]
    lines = [describe_event(event) for event in ordered_events]
    title = f"{child_name}\N{RIGHT SINGLE QUOTATION MARK}s daily report"
    long_date = f"{report_date:%A, %B} {report_date.day}, {report_date.year}"
    context = {
        "title": title,
        "child_name": child_name,
        "long_date": long_date,
        "totals": count_trials(trials),
        "session_count": len(group_events(trials, "sessionId")),
        "reinforcer_count": len(events_by_entity["reinforcementEvent"]),
        "behavior_count": len(events_by_entity["abcEvent"]),
        "skills": summarize_skills(trials),
        "status_lines": [line for line in lines if line.style == "statusChange"],
        "note_lines": [line for line in lines if line.notes],
        "lines": lines,
        # After a clock change or a flight, times alone would look out of order.
        "shows_utc_offsets": len({line.utc_offset for line in lines}) > 1,
        "format_count": format_count,
    }
    return ReportEmail(
        subject=f"{title} for {long_date}",
        text=render_template("reports/daily.txt", **context),
        html=render_template("reports/daily.html", **context),
    )
