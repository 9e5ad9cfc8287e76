from uuid import UUID


def build_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def build_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def build_box_room(box_id: UUID, user_id: UUID) -> str:
    """One room per member: a removed member's socket can stay in it, as nothing is sent there."""
    return f"box:{box_id}:{user_id}"
