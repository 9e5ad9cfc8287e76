from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.accounts.dependencies import AuthenticatedProfile
from dayleaf.billing import service
from dayleaf.billing.errors import StoreNotConfiguredError
from dayleaf.billing.schemas import AppleNotificationRequest, ReceiptRequest, SubscriptionResponse
from dayleaf.billing.subscriptions import find_current_subscription
from dayleaf.billing.verifier import Store
from dayleaf.database import DatabaseSession
from dayleaf.dependencies import AppServices
from dayleaf.request_limits.dependencies import create_user_rate_limit

RECEIPT_RATE_LIMIT = create_user_rate_limit("receipt", lambda settings: settings.receipt_rate_limit)

router = APIRouter(prefix="/billing", tags=["billing"])


async def build_subscription_response(session: AsyncSession, user_id: UUID) -> SubscriptionResponse:
    subscription = await find_current_subscription(session, user_id=user_id)
    return SubscriptionResponse(subscription=subscription)


@router.post("/receipts", dependencies=[RECEIPT_RATE_LIMIT])
async def submit_receipt(
    body: ReceiptRequest,
    session: DatabaseSession,
    profile: AuthenticatedProfile,
    services: AppServices,
) -> SubscriptionResponse:
    verifiers = services.receipt_verifiers
    verified = await verifiers.require_verifier(body.store).verify_receipt(body.receipt)
    await service.apply_subscription(
        session, verifiers=verifiers, verified=verified, submitter_id=profile.id
    )
    return await build_subscription_response(session, profile.id)


@router.get("/subscription")
async def get_subscription(
    session: DatabaseSession, profile: AuthenticatedProfile, services: AppServices
) -> SubscriptionResponse:
    await service.reverify_due_subscriptions(
        session, verifiers=services.receipt_verifiers, user_id=profile.id
    )
    return await build_subscription_response(session, profile.id)


@router.post("/apple/notifications/{environment}")
async def receive_apple_notification(
    environment: Literal["production", "sandbox"],
    body: AppleNotificationRequest,
    session: DatabaseSession,
    services: AppServices,
) -> None:
    """Receives App Store Server Notifications V2, which Apple's signature authenticates."""
    verifiers = services.receipt_verifiers
    if verifiers.apple is None:
        raise StoreNotConfiguredError(store=Store.APPLE)
    verified = await verifiers.apple.verify_notification(
        body.signed_payload, is_sandbox=environment == "sandbox"
    )
    if verified:
        await service.apply_subscription(session, verifiers=verifiers, verified=verified)
