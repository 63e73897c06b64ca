"""The fields of Google Play's and Pub/Sub's JSON that the server reads."""

from pydantic import (
    AliasChoices,
    AliasPath,
    AwareDatetime,
    Base64Bytes,
    BaseModel,
    ConfigDict,
    Field,
)
from pydantic.alias_generators import to_camel


class GoogleSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class LineItem(GoogleSchema):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(GoogleSchema):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    # A resubscription made in the Play Store names its account only in outOfAppPurchaseContext.
    account_id: str | None = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId"),
            AliasPath(
                "outOfAppPurchaseContext",
                "expiredExternalAccountIdentifiers",
                "obfuscatedExternalAccountId",
            ),
        ),
    )
    expired_token: str | None = Field(
        default=None, validation_alias=AliasPath("outOfAppPurchaseContext", "expiredPurchaseToken")
    )


class DeveloperNotification(GoogleSchema):
    package_name: str
    purchase_token: str | None = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("subscriptionNotification", "purchaseToken"),
            AliasPath("voidedPurchaseNotification", "purchaseToken"),
        ),
    )


class PubSubMessage(GoogleSchema):
    message_id: str
    data: Base64Bytes


class PubSubEnvelope(GoogleSchema):
    message: PubSubMessage
