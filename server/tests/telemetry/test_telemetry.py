import pytest

from tests.support.user import get_error


def post_report(server, name="plan_simulated", **extra_fields):
    counters = [{"kind": "usage", "name": name, "count": 2}]
    body = {"platform": "ios", "appVersion": "1.0.0", "counters": counters, **extra_fields}
    return server.client.post("/telemetry", json=body)


def test_reports_are_stored_only_as_daily_totals(server):
    post_report(server)
    post_report(server)

    assert server.execute_sql("SELECT * FROM telemetry_count") == [
        (1_790_985_600_000, "ios", "1.0.0", "usage", "plan_simulated", 4)
    ]


@pytest.mark.parametrize(
    "fields", [{"userId": "a"}, {"name": "at_35.19652"}, {"name": "anna@example.com"}]
)
def test_report_with_identifier_or_position_is_refused(server, fields):
    assert get_error(post_report(server, **fields)) == (422, "invalid_request")


def test_job_deletes_totals_after_ninety_days(server):
    post_report(server)
    server.clock.advance(days=90)

    server.run_jobs()

    assert server.count_rows("telemetry_count") == 0
