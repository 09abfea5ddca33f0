from samjho.api import account, auth, doubts, health, media, notifications, subjects

ROUTERS = [
    health.router,
    auth.router,
    account.router,
    subjects.router,
    media.router,
    doubts.router,
    notifications.router,
]
