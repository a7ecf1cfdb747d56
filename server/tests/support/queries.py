from sqlalchemy import event

MAX_QUERIES_PER_READ = 6


def record_statements(app):
    """Returns a list that receives each SQL statement that `app` runs from now on."""
    statements = []

    @event.listens_for(app.state.engine.sync_engine, "before_cursor_execute", named=True)
    def append_statement(statement, **_):
        statements.append(statement)

    return statements
