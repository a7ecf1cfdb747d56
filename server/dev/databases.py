"""Creates and drops the databases of development and tests."""

from sqlalchemy import Connection, make_url, text

from malmun.core.database import open_connection


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def open_maintenance_connection(database_url: str) -> Connection:
    connection = open_connection(replace_database_name(database_url, "postgres"))
    return connection.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_absent(database_url: str, template_name: str = "template0") -> None:
    """template0 allows UTF8 on a server whose default encoding is another."""
    name = get_database_name(database_url)
    with open_maintenance_connection(database_url) as connection:
        if connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :n"), {"n": name}):
            return
        quote = connection.dialect.identifier_preparer.quote
        connection.execute(
            text(f"CREATE DATABASE {quote(name)} TEMPLATE {quote(template_name)} ENCODING 'UTF8'")
        )


def drop_database(database_url: str) -> None:
    with open_maintenance_connection(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
