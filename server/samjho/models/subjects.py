from enum import StrEnum

from sqlalchemy import true
from sqlalchemy.orm import Mapped, mapped_column

from samjho.models.base import Record


class Board(StrEnum):
    CBSE = "CBSE"
    ICSE = "ICSE"
    STATE_BOARD = "State Board"
    IB = "IB"


class Subject(Record):
    """Boards are columns, not a link table, so that the admin adds a subject with one INSERT."""

    __tablename__ = "subjects"

    name: Mapped[str] = mapped_column(unique=True)
    in_cbse: Mapped[bool] = mapped_column(server_default=true())
    in_icse: Mapped[bool] = mapped_column(server_default=true())
    in_state_board: Mapped[bool] = mapped_column(server_default=true())
    in_ib: Mapped[bool] = mapped_column(server_default=true())

    @property
    def boards(self) -> list[Board]:
        is_taught_by_board = {
            Board.CBSE: self.in_cbse,
            Board.ICSE: self.in_icse,
            Board.STATE_BOARD: self.in_state_board,
            Board.IB: self.in_ib,
        }
        return [board for board, is_taught in is_taught_by_board.items() if is_taught]
