from datetime import timedelta

from sqlalchemy import create_engine, select, update
from sqlalchemy.orm import Session

from dev.seed.accounts import APPROVED_EXPERTS, PROFILES_BY_EMAIL
from dev.seed.doubts import seed_current_doubts
from dev.seed.history import seed_history
from dev.seed.homework import seed_homework
from dev.seed.seeder import Seeder
from samjho.core.settings import Settings
from samjho.models.users import ExpertStatus, User
from samjho.services.moderation.account_status import apply_status_changes
from samjho.services.users import save_profile


def seed_demo_data(settings: Settings) -> None:
    """Fill the database, unless it already has a user."""
    engine = create_engine(settings.database_url)
    with Session(engine) as session, session.begin():
        if not session.scalar(select(User.id)):
            seeder = Seeder(session, settings)
            _seed_accounts(seeder)
            seed_history(seeder)
            seed_current_doubts(seeder)
            seed_homework(seeder)
    engine.dispose()


def _seed_accounts(seeder: Seeder) -> None:
    seeder.rewind_clock(timedelta(weeks=9))
    for email, profile in PROFILES_BY_EMAIL.items():
        save_profile(seeder.session, seeder.get_user_id(email), profile)
    experts = update(User).where(User.email.in_(APPROVED_EXPERTS))
    seeder.session.execute(experts.values(expert_status=ExpertStatus.APPROVED))
    apply_status_changes(seeder.session, seeder.now)
