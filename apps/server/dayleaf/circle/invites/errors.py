from http import HTTPStatus

from dayleaf.errors import DomainError


class InviteNotFoundError(DomainError):
    status_code = HTTPStatus.NOT_FOUND
    code = "invite_not_found"


class InviteExpiredError(DomainError):
    status_code = HTTPStatus.GONE
    code = "invite_expired"


class InviteUsedError(DomainError):
    status_code = HTTPStatus.GONE
    code = "invite_used"


class OwnInviteError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "own_invite"


class AlreadyFriendsError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "already_friends"


class InviterBlockedError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "inviter_blocked"


class CircleFullError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "circle_full"


class InviterCircleFullError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "inviter_circle_full"


class TooManyInvitesError(DomainError):
    status_code = HTTPStatus.CONFLICT
    code = "too_many_invites"
