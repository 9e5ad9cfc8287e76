"""The free and Pro limits that the server enforces. The app enforces the others."""

from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class PlanLimits:
    max_box_count: int
    max_photo_edge_pixels: int | None
    """None stores photos at full resolution."""


FREE_LIMITS = PlanLimits(max_box_count=1, max_photo_edge_pixels=2048)
PRO_LIMITS = PlanLimits(max_box_count=5, max_photo_edge_pixels=None)


def get_plan_limits(*, is_pro: bool) -> PlanLimits:
    return PRO_LIMITS if is_pro else FREE_LIMITS
