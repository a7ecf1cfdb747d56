import socket

import pytest
from sqlalchemy import text

from malmun.main import create_production_app

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///malmun",
    "SESSION_SECRET": "0123456789abcdef" * 4,
    "OPERATOR_NAME": "Magpie & Co",
    "SUPPORT_EMAIL": "help@example.com",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "malmun@example.com",
    "SPEECH_SERVER_URL": "http://speech.test",
    "TURN_URL": "turn:turn.test:3478",
    "TURN_SECRET": "fedcba9876543210" * 4,
}


@pytest.fixture
def start_server(monkeypatch):
    """Returns the message with which the production entry exits."""

    def start_with_variables(**variables):
        for name, value in (VALID_ENVIRONMENT | variables).items():
            monkeypatch.setenv(name, value)
        with pytest.raises(SystemExit) as exit_info:
            create_production_app()
        return exit_info.value.code

    return start_with_variables


@pytest.mark.parametrize("name", VALID_ENVIRONMENT)
def test_a_missing_setting_is_named(start_server, name):
    assert f"{name}: Field required" in start_server(**{name: ""})


@pytest.mark.parametrize("secret", ["tiny", "a" * 64, "change-me-to-something-long-and-random-0"])
def test_a_weak_secret_is_named_and_not_printed(start_server, secret):
    message = start_server(SESSION_SECRET=secret)

    assert "SESSION_SECRET" in message
    assert secret not in message


@pytest.mark.parametrize(
    "url", ["sqlite:///malmun.db", "localhost", "postgresql+psycopg:///malmun"]
)
def test_the_database_must_be_postgresql(start_server, url):
    assert "DATABASE_URL" in start_server(DATABASE_URL=url)


def test_an_unreachable_database_is_one_line_without_the_password(start_server):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        address = f"127.0.0.1:{bound_socket.getsockname()[1]}/malmun"

        message = start_server(DATABASE_URL=f"postgresql://app:hunter2@{address}")

    assert address in message
    assert "Start PostgreSQL" in message
    assert "hunter2" not in message
    assert "\n" not in message


def test_a_database_without_the_migrations_gives_the_command(
    start_server, database_url, connection
):
    connection.execute(text("DROP TABLE alembic_version"))

    assert "alembic upgrade head" in start_server(DATABASE_URL=database_url)
