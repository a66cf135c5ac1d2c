from typing import Annotated

from fastapi import APIRouter, Depends, Request
from pydantic import Field

from driftline.auth.dependencies import CurrentUser
from driftline.dependencies import TransactionDependency
from driftline.errors import InvalidInputError
from driftline.schema import Schema
from driftline.subscriptions import service
from driftline.subscriptions.verifier import ReceiptVerifier, VerifiedReceipt
from driftline.users.schemas import Account
from driftline.users.service import describe_account

router = APIRouter(prefix="/subscriptions", tags=["subscriptions"])


class ReceiptSubmission(Schema):
    receipt: str = Field(min_length=1, max_length=100_000)


def verify_receipt(request: Request, body: ReceiptSubmission) -> VerifiedReceipt:
    verifier: ReceiptVerifier = request.app.state.receipt_verifier
    receipt = verifier.verify_receipt(body.receipt)
    if receipt is None:
        raise InvalidInputError("invalid_receipt", "The store did not confirm this purchase.")
    return receipt


@router.post("/receipts")
def submit_receipt(
    # Declared first, so that the store is asked before the write lock is taken.
    receipt: Annotated[VerifiedReceipt, Depends(verify_receipt)],
    transaction: TransactionDependency,
    user: CurrentUser,
) -> Account:
    service.apply_receipt(transaction, user, receipt)
    return describe_account(user, transaction.now)
