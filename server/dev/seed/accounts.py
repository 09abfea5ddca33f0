from samjho.models.subjects import Board
from samjho.schemas.users import ExpertProfileRequest, ProfileRequest, StudentProfileRequest

AARAV = "aarav@example.com"
DIYA = "diya@example.com"
PRIYA = "priya@example.com"
MEERA = "meera@example.com"
ROHAN = "rohan@example.com"
KABIR = "kabir@example.com"

APPROVED_EXPERTS = [MEERA, ROHAN]


def _build_student(name: str, board: Board, class_level: int) -> ProfileRequest:
    return StudentProfileRequest(
        role="student", display_name=name, board=board, class_level=class_level
    )


def _build_expert(name: str, subjects: list[str]) -> ProfileRequest:
    boards = [Board.CBSE, Board.ICSE, Board.STATE_BOARD]
    return ExpertProfileRequest(
        role="expert", display_name=name, subjects=subjects, boards_served=boards
    )


PROFILES_BY_EMAIL = {
    AARAV: _build_student("Aarav", Board.CBSE, 11),
    DIYA: _build_student("Diya", Board.ICSE, 10),
    PRIYA: _build_student("प्रिया", Board.STATE_BOARD, 10),
    MEERA: _build_expert("Meera Iyer", ["physics", "maths"]),
    ROHAN: _build_expert("Rohan Das", ["maths", "chemistry"]),
    KABIR: _build_expert("Kabir Shah", ["biology", "science"]),
}
