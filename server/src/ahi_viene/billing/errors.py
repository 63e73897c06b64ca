from ahi_viene.errors import ApiError


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(422, "invalid_receipt", message)


class PurchasePendingError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(409, "purchase_pending", message)


class StoreUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "store_unavailable", message)


class InvalidNotificationError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(401, "invalid_notification", message)
