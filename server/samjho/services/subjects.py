from sqlalchemy import func, select
from sqlalchemy.orm import Session

from samjho.models.subjects import Subject
from samjho.schemas.subjects import SubjectPage, SubjectResponse


def list_subjects(session: Session) -> SubjectPage:
    subjects = session.scalars(select(Subject).order_by(func.lower(Subject.name)))
    return SubjectPage(items=[SubjectResponse.model_validate(subject) for subject in subjects])
