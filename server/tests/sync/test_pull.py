import gzip
import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from dev.factories import build_deletion, build_upsert
from tests.helpers import pull, push

SIBLING_ID = "77777777-7777-4777-8777-777777777777"


def build_trials(count):
    return [build_upsert("trial") for _ in range(count)]


def summarize_page(page):
    return len(page["changes"]), page["cursor"], page["hasMore"], page["remainingCount"]


def test_pull_returns_only_changes_after_the_cursor(client, child):
    cursor = pull(client)["cursor"]
    trial = build_upsert("trial")
    push(client, trial)

    assert pull(client, cursor)["changes"] == [trial]


def test_long_history_arrives_in_pages_without_gaps(client, child):
    trials = build_trials(2000)
    card = build_upsert("card")
    push(client, *trials)
    push(client, card)

    first_page = pull(client)
    last_page = pull(client, first_page["cursor"])

    assert summarize_page(first_page) == (2000, 2000, True, 2)
    assert summarize_page(last_page) == (2, 2002, False, 0)
    assert first_page["changes"] + last_page["changes"] == [child, *trials[:-1], card, trials[-1]]


def test_page_holds_at_most_200_sessions(client, child):
    push(client, *(build_upsert("session", str(uuid4())) for _ in range(201)))

    assert summarize_page(pull(client, since=1)) == (200, 201, True, 1)


def test_erased_history_costs_no_empty_pages(client, child):
    push(client, *build_trials(2000))
    push(client, build_deletion(child), build_upsert("child", SIBLING_ID))

    assert summarize_page(pull(client)) == (2, 2003, False, 0)


def test_cursor_beyond_the_revision_returns_an_empty_page(client, child):
    assert summarize_page(pull(client, since=500)) == (0, 1, False, 0)


def test_page_is_compressed(client, child):
    push(client, *build_trials(10))

    response = client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data)) == pull(client)


def test_rotating_the_epoch_changes_it_in_both_routes(app, client):
    previous_epoch = pull(client)["epoch"]

    app.test_cli_runner().invoke(args=["rotate-epoch"])

    push_epoch = client.post("/sync", json={"changes": []}).json["epoch"]
    assert pull(client)["epoch"] == push_epoch != previous_epoch


def test_polling_reader_misses_no_row_of_eight_concurrent_writers(app, client, child):
    def write_batches():
        writer = app.test_client()
        writer.environ_base = client.environ_base
        batches = [[*build_trials(3), build_upsert("abcEvent")] for _ in range(15)]
        return [result["id"] for batch in batches for result in push(writer, *batch)]

    pulled_ids = []
    cursor = pull(client)["cursor"]
    with ThreadPoolExecutor(8) as pool:
        writers = [pool.submit(write_batches) for _ in range(8)]
        is_final_pull = False
        while not is_final_pull:
            is_final_pull = all(writer.done() for writer in writers)
            page = pull(client, cursor)
            pulled_ids += [change["id"] for change in page["changes"]]
            cursor = page["cursor"]

    assert len(pulled_ids) == 480
    assert set(pulled_ids) == {record_id for writer in writers for record_id in writer.result()}
