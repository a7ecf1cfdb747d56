from pathlib import Path


class InvalidExportError(Exception):
    def __init__(self, path: Path, reason: str) -> None:
        super().__init__(
            f"{path} is not a krdict XML export: {reason}. "
            "Pass the unzipped, unedited .xml files. Nothing was imported."
        )
