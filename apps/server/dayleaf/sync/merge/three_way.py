from collections.abc import Callable
from dataclasses import dataclass
from operator import attrgetter
from typing import Generic, TypeVar

Version = TypeVar("Version")
Value = TypeVar("Value")


@dataclass(frozen=True)
class ThreeWayMerge(Generic[Version]):
    """The three versions of a row or of a part of one.

    A `before` of None is an empty row: both other versions have changed every field.
    """

    before: Version | None
    after: Version
    stored: Version
    is_after_later: bool

    def is_changed(self, version: Version, get_field: Callable[[Version], object]) -> bool:
        return self.before is None or get_field(version) != get_field(self.before)

    def has_conflict(self, get_field: Callable[[Version], object]) -> bool:
        return (
            self.is_changed(self.after, get_field)
            and self.is_changed(self.stored, get_field)
            and get_field(self.after) != get_field(self.stored)
        )

    def select_winner(self, get_field: Callable[[Version], object]) -> Version:
        if self.has_conflict(get_field):
            return self.after if self.is_after_later else self.stored
        return self.after if self.is_changed(self.after, get_field) else self.stored

    def merge_field(self, get_field: Callable[[Version], Value]) -> Value:
        return get_field(self.select_winner(get_field))

    def merge_attributes(self, *names: str) -> dict[str, object]:
        """Merge the attributes in `names` as one field: all come from the same version."""
        winner = self.select_winner(attrgetter(*names))
        return {name: getattr(winner, name) for name in names}

    def list_losing_values(self, get_field: Callable[[Version], Value]) -> list[Value]:
        if not self.has_conflict(get_field):
            return []
        return [get_field(self.stored if self.is_after_later else self.after)]

    def narrow_to(self, get_part: Callable[[Version], Value]) -> "ThreeWayMerge[Value]":
        before = None if self.before is None else get_part(self.before)
        return ThreeWayMerge(
            before, get_part(self.after), get_part(self.stored), self.is_after_later
        )
