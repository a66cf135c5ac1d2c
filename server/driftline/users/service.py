from sqlmodel import select

from driftline.subscriptions.entitlement import has_premium
from driftline.transaction import Transaction
from driftline.users.models import User
from driftline.users.schemas import Account, AccountUpdate
from driftline.users.search import fold_text


def get_or_create_user(transaction: Transaction, email: str) -> User:
    user = transaction.session.exec(select(User).where(User.email == email)).first()
    if user is None:
        user = User(email=email)
        transaction.session.add(user)
        transaction.session.flush()
    return user


def describe_account(user: User, now: int) -> Account:
    return Account.model_validate(user.model_dump() | {"premium": has_premium(user, now)})


def update_account(user: User, update: AccountUpdate) -> None:
    user.sqlmodel_update(update.model_dump(by_alias=False, exclude_none=True))
    user.folded_name = fold_text(user.display_name)
