import pytest

from dev.clock import AdjustableClock
from malmun.integrations.file_store import DiskFileStore
from tests.ai.http_stand_in import run_http_stand_in
from tests.ai.speech.signals import create_speech, encode_audio
from tests.faults.production_server import run_production_server
from tests.support.learner import ANSWER_TEXT


@pytest.fixture
def clock():
    """Starts at the system's time, which the production process uses."""
    return AdjustableClock()


@pytest.fixture
def audio_directory(tmp_path):
    return tmp_path / "audio"


@pytest.fixture
def file_store(audio_directory):
    return DiskFileStore(audio_directory)


@pytest.fixture(scope="session")
def recording():
    return encode_audio(create_speech(1))


@pytest.fixture
async def speech_server():
    async with run_http_stand_in() as stand_in:
        stand_in.body = {"segments": [{"text": ANSWER_TEXT, "start": 0, "end": 1}]}
        yield stand_in


@pytest.fixture
async def server(settings, speech_server, audio_directory, tmp_path):
    """A production process beside `app`, with the same database, files and secret."""
    variables = {
        "DATABASE_URL": settings.database_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "SPEECH_SERVER_URL": speech_server.url,
        "FILE_STORE_DIRECTORY": str(audio_directory),
        "PASSWORD_HASH_ROUNDS": str(settings.password_hash_rounds),
    }
    async with run_production_server(tmp_path, variables) as server:
        yield server
