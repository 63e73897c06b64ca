from datetime import datetime


def submit_receipt(rider, store, receipt):
    return rider.request("POST", "/purchases", {"store": store, "receipt": receipt})


def get_entitlement(rider):
    user = rider.get_me()
    premium_until = user["premiumUntil"] and datetime.fromisoformat(user["premiumUntil"])
    return user["subscriptionStatus"], premium_until


def get_account_id(rider):
    return rider.get_me()["purchaseAccountId"]
