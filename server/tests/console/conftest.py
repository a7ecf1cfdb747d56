import pytest


@pytest.fixture
async def report(live_call, first):
    """`first` reports `second` during their call."""
    await first.post_control("/reports", reason="harassment", note="Insulted my accent")
