from samjho.api import (
    account,
    analytics,
    auth,
    chats,
    doubt_actions,
    doubts,
    health,
    homework,
    media,
    moderation,
    notifications,
    subjects,
)
from samjho.api.socket import endpoint

ROUTERS = [
    health.router,
    auth.router,
    account.router,
    subjects.router,
    media.router,
    doubts.router,
    doubt_actions.router,
    chats.router,
    endpoint.router,
    homework.router,
    analytics.router,
    notifications.router,
    moderation.router,
]
