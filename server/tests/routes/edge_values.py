"""Values that parsers, PostgreSQL and date arithmetic are known to refuse."""

import json
from base64 import urlsafe_b64encode
from uuid import uuid4

EXTREME_TIMES = ("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59")
CURSORS = tuple(
    urlsafe_b64encode(json.dumps(key).encode()).decode()
    for key in (*([time, str(uuid4())] for time in EXTREME_TIMES), [2**63], ["\0"])
)
COMMON_VALUES = (None, "", "a\0b", "\ud800", "x" * 3000, -1, 2**31, 10**30, float("nan"), [{}])
TEXTS = ("\u200b", "👩‍👩‍👧 İß", "%_\\'\"{0}")
TIME_ZONES = ("Mars/Olympus", "Asia", "../UTC", "Pacific/Kiritimati")


def list_edge_values(name, schema):
    schema_text = json.dumps(schema)
    if name == "audio":
        return (b"", b"\0", "not a file")
    if name == "cursor":
        return COMMON_VALUES + CURSORS
    if name == "timeZone":
        return COMMON_VALUES + TIME_ZONES
    if "date-time" in schema_text:
        return (*COMMON_VALUES, *EXTREME_TIMES, "2027-03-10T12:00:00")
    return COMMON_VALUES + TEXTS if "maxLength" in schema_text else COMMON_VALUES
