"""The rows that a request reads do not grow with the history, whatever the table statistics."""

from uuid import uuid4

import pytest
from sqlalchemy import text

from cardlark.database import db
from cardlark.sync.lookup import read_stored_changes
from cardlark.sync.pull import PAGE_SIZE, read_page_bounds
from dev.factories import build_upsert
from tests.helpers import push

TRIAL_COUNT = 3 * PAGE_SIZE


def push_trials(client, count):
    push(client, *(build_upsert("trial") for _ in range(count)))


def execute_sql(app, statement):
    with app.app_context():
        db.session.execute(text(statement))
        db.session.commit()


def count_trial_reads(app, call):
    """Return the number of table rows and index entries of `trial` that `call` scans."""
    query = text(
        "SELECT sum(pg_stat_get_xact_tuples_returned(oid)) FROM pg_class"
        " WHERE relname IN ('trial', 'pk_trial', 'ix_trial_account_id_revision')"
    )
    with app.app_context():
        initial_count = db.session.scalar(query)
        call()
        return db.session.scalar(query) - initial_count


@pytest.fixture(autouse=True, params=["missing", "stale", "current"])
def history(request, app, client, other_client, child):
    execute_sql(app, "TRUNCATE trial")
    push(other_client, child)
    push_trials(other_client, 100)
    if request.param == "stale":
        execute_sql(app, "ANALYZE trial")
    for _ in range(TRIAL_COUNT // PAGE_SIZE):
        push_trials(client, PAGE_SIZE)
    if request.param == "current":
        execute_sql(app, "ANALYZE trial")


def test_lookup_reads_about_one_row_per_key(app, client):
    keys = {("trial", str(uuid4())) for _ in range(1000)}

    read_count = count_trial_reads(app, lambda: read_stored_changes(client.account_id, keys))

    assert 0 < read_count < 2 * len(keys)


def test_page_bounds_read_about_one_page(app, client):
    read_count = count_trial_reads(app, lambda: read_page_bounds(client.account_id, 0, TRIAL_COUNT))

    assert 0 < read_count < 2 * PAGE_SIZE
