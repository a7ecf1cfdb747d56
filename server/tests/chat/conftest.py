import pytest

from tests.support.chat import start_chat


@pytest.fixture
async def chat(learner, open_socket):
    """A chat on `ask-1`, whose objectives are "ticket" and "how much", with a socket attached."""
    return await start_chat(learner, await open_socket(learner))
