"""Imports every module that defines a table, so that `metadata` is complete."""

from importlib import import_module

from malmun.core.models import Base

MODEL_MODULES = (
    "malmun.accounts.models",
    "malmun.billing.models",
    "malmun.chat.models",
    "malmun.core.rate_limits",
    "malmun.curriculum.models",
    "malmun.dictionary.models",
    "malmun.files.models",
    "malmun.missions.models",
    "malmun.moderation.models",
    "malmun.notifications.models",
    "malmun.placement.models",
    "malmun.practice.models",
    "malmun.progress.models",
    "malmun.realtime.models",
    "malmun.review.models",
)

for module_name in MODEL_MODULES:
    import_module(module_name)

metadata = Base.metadata
