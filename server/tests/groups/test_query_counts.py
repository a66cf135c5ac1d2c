import pytest
from sqlalchemy import event


def count_statements(server, user, path):
    statements = []

    def record_statement(*call):
        statements.append(call)

    event.listen(server.state.database.engine, "before_cursor_execute", record_statement)
    user.get_json(path)
    event.remove(server.state.database.engine, "before_cursor_execute", record_statement)
    return len(statements)


def add_rows_to_every_list(server, pilot, group_id, name):
    member = pilot.add_member(group_id, server.sign_in(name, premium=True))
    member.upload_flight()
    member.share_flight(group_id)
    member.add_member(member.create_group(), pilot)


@pytest.mark.parametrize(
    "path_template",
    [
        "/groups",
        "/groups/{}/members",
        "/groups/{}/flights",
        "/groups/{}/tracks",
        "/groups/{}/pilots",
        "/chase/candidates",
    ],
)
def test_statement_count_does_not_grow_with_list(server, pilot, group_id, path_template):
    path = path_template.format(group_id)
    add_rows_to_every_list(server, pilot, group_id, "first")
    initial_count = count_statements(server, pilot, path)

    add_rows_to_every_list(server, pilot, group_id, "second")
    add_rows_to_every_list(server, pilot, group_id, "third")

    assert count_statements(server, pilot, path) == initial_count
