"""Rules for the English errors of Korean speakers."""

from malmun.ai.rules.english.checker import CHECKED_ERROR_CLASSES, find_errors

__all__ = ["CHECKED_ERROR_CLASSES", "find_errors"]
