from fastapi import APIRouter

from driftline.auth.dependencies import CurrentUser
from driftline.dependencies import TransactionDependency
from driftline.users import deletion, service
from driftline.users.schemas import Account, AccountUpdate

router = APIRouter(prefix="/users/me", tags=["users"])


@router.get("")
def get_account(transaction: TransactionDependency, user: CurrentUser) -> Account:
    return service.describe_account(user, transaction.now)


@router.patch("", status_code=204)
def update_account(user: CurrentUser, body: AccountUpdate) -> None:
    service.update_account(user, body)


@router.delete("", status_code=204)
def delete_account(transaction: TransactionDependency, user: CurrentUser) -> None:
    deletion.delete_account(transaction, user)
