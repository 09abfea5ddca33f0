"""Importing this package registers every table on `Base.metadata`."""

from samjho.models import (
    auth,
    chat,
    doubts,
    homework,
    media,
    notifications,
    reports,
    solutions,
    subjects,
    users,
)

__all__ = [
    "auth",
    "chat",
    "doubts",
    "homework",
    "media",
    "notifications",
    "reports",
    "solutions",
    "subjects",
    "users",
]
