from uuid import uuid4

import pytest

from dev.factories import build_report_event, build_upsert
from tests.helpers import push
from tests.reports.helpers import post_report

MARKUP = '<a href="https://example.com">{{ 7 * 7 }}</a>'


@pytest.fixture
def send_events(client, child, mailbox, run_worker):
    def receive_message(*events):
        assert post_report(client, events=events).status_code == 200
        run_worker()
        return mailbox.messages[0]

    return receive_message


def read_section(message, heading):
    return message.text.split(f"{heading}\n")[1].split("\n\n")[0].splitlines()


def test_subject_names_the_child_and_the_date(send_events):
    assert send_events().subject == "Zoë\u2019s daily report for Monday, March 10, 2025"


def test_events_are_listed_in_order_of_time(send_events):
    message = send_events(
        build_report_event("statusChange", at="2025-03-10T14:05:00Z", setBy="manual"),
        build_report_event("abcEvent", at="2025-03-10T14:03:00Z", durationSec=90),
        build_report_event("reinforcementEvent", at="2025-03-10T14:02:00Z"),
        build_report_event("trial", at="2025-03-10T14:01:00Z", prompt="verbal", isCorrection=True),
        build_report_event(
            "session",
            at="2025-03-10T14:00:00Z",
            endedAt="2025-03-10T14:05:00Z",
            instructorName="Sam",
        ),
    )

    assert read_section(message, "EVERY EVENT") == [
        "9:00:00 AM  Teaching session (Until 9:05:00 AM · With Sam)",
        "9:01:00 AM  Cow · Correct (Farm animals · Verbal prompt · Correction)",
        "9:02:00 AM  Bubbles (Reinforcer)",
        "9:03:00 AM  Left the table · 1 min 30 sec · Mild (Before: Demand placed)",
        "9:05:00 AM  Cow is now acquired (Farm animals · Previously in training · Set by hand)",
    ]


def test_totals_count_corrections_without_scoring_them(send_events):
    message = send_events(
        build_report_event("trial"),
        build_report_event("trial", prompt="model"),
        build_report_event("trial", result="no_response"),
        build_report_event("trial", isCorrection=True),
        build_report_event("reinforcementEvent"),
    )

    assert read_section(message, "TOTALS") == [
        "4 trials in 1 session",
        "2 of 3 correct (67%), 1 independent (33%)",
        "1 reinforcer",
        "0 behavior events",
    ]


def test_half_percent_rounds_up_as_in_the_app(send_events):
    errors = [build_report_event("trial", result="incorrect")] * 7

    assert "1 of 8 correct (13%)" in send_events(build_report_event("trial"), *errors).text


def test_cards_with_the_same_label_have_their_own_results(send_events):
    message = send_events(
        build_report_event("trial"),
        build_report_event("trial", cardId=str(uuid4()), result="incorrect"),
    )

    assert read_section(message, "RESULTS BY SKILL")[:3] == [
        "Farm animals: 1 of 2 correct (50%), 1 independent (50%)",
        "  Cow: 1 of 1 correct (100%), 1 independent (100%)",
        "  Cow: 0 of 1 correct (0%), 0 independent (0%)",
    ]


def test_notes_keep_their_lines_and_scripts(send_events):
    message = send_events(build_report_event("session", notes="Très calme\nよくできた 🐄"))

    assert read_section(message, "NOTES")[1:] == ["  Très calme", "  よくできた 🐄"]
    assert "Très calme<br>よくできた 🐄" in message.html


@pytest.mark.parametrize(
    ("at", "utc_offset_min", "expected_time"),
    [
        ("2025-03-09T10:30:00Z", 840, "12:30:00 AM"),
        ("2025-03-10T09:30:00Z", 840, "11:30:00 PM"),
        ("2025-03-10T11:30:00Z", -660, "12:30:00 AM"),
        ("2025-03-11T10:30:00Z", -660, "11:30:00 PM"),
        ("2025-03-10T00:30:00Z", 1440, "12:30:00 AM"),
    ],
)
def test_times_are_the_recorded_local_times(send_events, at, utc_offset_min, expected_time):
    event = build_report_event("reinforcementEvent", at=at, utcOffsetMin=utc_offset_min)

    assert read_section(send_events(event), "EVERY EVENT") == [
        f"{expected_time}  Bubbles (Reinforcer)"
    ]


def test_day_with_a_clock_change_shows_offsets(send_events):
    message = send_events(
        build_report_event("reinforcementEvent", at="2025-11-02T05:45:00Z", utcOffsetMin=-240),
        build_report_event("reinforcementEvent", at="2025-11-02T06:15:00Z", utcOffsetMin=-300),
    )

    assert read_section(message, "EVERY EVENT") == [
        "1:45:00 AM UTC-04:00  Bubbles (Reinforcer)",
        "1:15:00 AM UTC-05:00  Bubbles (Reinforcer)",
    ]


def test_markup_stays_text(client, send_events):
    push(client, build_upsert("child", firstName="<a>Zoë"))

    message = send_events(
        build_report_event("session", instructorName=MARKUP, notes=MARKUP),
        build_report_event("trial", cardLabel=MARKUP, skillName=MARKUP),
        build_report_event("reinforcementEvent", reinforcer=MARKUP),
        build_report_event("abcEvent", antecedent=MARKUP, behavior=MARKUP, consequence=MARKUP),
    )

    assert "<a" not in message.html
    assert "&lt;a href=&#34;https://example.com&#34;&gt;{{ 7 * 7 }}&lt;/a&gt;" in message.html
    assert MARKUP in message.text


def test_line_break_in_a_name_stays_inside_the_subject(client, send_events):
    push(client, build_upsert("child", firstName="Al\r\nBcc: x@example.com"))

    assert send_events().subject.startswith("Al Bcc: x@example.com\u2019s daily report")


@pytest.mark.parametrize(
    ("from_status", "to_status", "expected_mark", "expected_title"),
    [
        ("not_started", "in_training", "↑", "Cow is now in training"),
        ("acquired", "mastered", "★", "Cow is now mastered"),
        ("mastered", "acquired", "↓", "Cow moved back to acquired"),
    ],
)
def test_status_change_shows_its_direction(
    send_events, from_status, to_status, expected_mark, expected_title
):
    message = send_events(
        build_report_event("statusChange", fromStatus=from_status, toStatus=to_status)
    )

    assert f"<b>{expected_mark}</b></td><td>{expected_title}<br>" in message.html
    assert expected_title in read_section(message, "STATUS CHANGES")[0]
