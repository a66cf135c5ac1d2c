"""The interface through which store receipts are checked."""

from dataclasses import dataclass
from typing import Protocol

from driftline.errors import ConflictError


@dataclass(frozen=True)
class VerifiedReceipt:
    purchase_id: str
    """The same for every renewal of one subscription."""
    premium_until: int


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return the purchase that `receipt` proves, or None when it is not genuine."""


class NoStoreReceiptVerifier:
    """The verifier of a server that is connected to no app store."""

    def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        raise ConflictError("store_not_connected", "This server can't check store purchases.")
