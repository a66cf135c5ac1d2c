from sqlmodel import func, select

from driftline.errors import ConflictError
from driftline.subscriptions.entitlement import has_premium
from driftline.subscriptions.models import Subscription
from driftline.subscriptions.verifier import VerifiedReceipt
from driftline.transaction import Transaction
from driftline.users.models import User


def apply_receipt(transaction: Transaction, user: User, receipt: VerifiedReceipt) -> None:
    subscription_id = f"store:{receipt.purchase_id}"
    existing = transaction.session.get(Subscription, subscription_id)
    if existing and existing.user_id != user.id:
        raise ConflictError(
            "receipt_in_use",
            "This purchase belongs to another Driftline account. Sign in with that one to use it.",
        )
    save_subscription(transaction, user, subscription_id, receipt.premium_until)


def grant_premium(transaction: Transaction, user: User, premium_until: int) -> None:
    """Replace the operator's grant. Store purchases are not affected."""
    save_subscription(transaction, user, f"grant:{user.id}", premium_until)


def save_subscription(
    transaction: Transaction, user: User, subscription_id: str, premium_until: int
) -> None:
    session = transaction.session
    session.merge(Subscription(id=subscription_id, user_id=user.id, premium_until=premium_until))
    user.premium_until = session.exec(
        select(func.max(Subscription.premium_until)).where(Subscription.user_id == user.id)
    ).one()
    user.premium = has_premium(user, transaction.now)
