"""A stand-in for the App Store: a generated certificate chain and mocked API responses."""

import base64
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

BUNDLE_ID = "mx.example.transit"
APP_ID = 1234
ORIGINAL_TRANSACTION_ID = "2000001"
OCSP_URL = "http://ocsp.invalid/"
API_URLS = {
    "Production": "https://api.storekit.apple.com",
    "Sandbox": "https://api.storekit-sandbox.apple.com",
}
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"


def to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


def export_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


def issue_certificate(name, key, issuer_name, issuer_key, marker_oid=None):
    is_authority = marker_oid != LEAF_OID
    ocsp = x509.AccessDescription(x509.OID_OCSP, x509.UniformResourceIdentifier(OCSP_URL))
    key_usage = x509.KeyUsage(True, False, False, False, False, is_authority, False, False, False)
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2099, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(is_authority, None), True)
        .add_extension(key_usage, True)
        .add_extension(x509.AuthorityInformationAccess([ocsp]), False)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), False
        )
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER)


class CertificateChain:
    def __init__(self):
        root_key, intermediate_key, self.leaf_key = (
            ec.generate_private_key(ec.SECP256R1()) for _ in range(3)
        )
        self.root = issue_certificate("Root", root_key, "Root", root_key)
        self._certificates = [
            issue_certificate("Leaf", self.leaf_key, "Intermediate", intermediate_key, LEAF_OID),
            issue_certificate("Intermediate", intermediate_key, "Root", root_key, INTERMEDIATE_OID),
            self.root,
        ]

    def sign_payload(self, payload):
        x5c = [base64.b64encode(certificate).decode() for certificate in self._certificates]
        return jwt.encode(
            payload, jwt.Key.load(self.leaf_key, "ES256"), "ES256", headers={"x5c": x5c}
        )


class MockAppStore:
    def __init__(self, http_mock, now):
        self.chain = CertificateChain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.expires_at = now + timedelta(days=30)
        self._http_mock = http_mock
        self._signed_date = to_milliseconds(now)

    def create_receipt(self, **overrides):
        transaction = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "bundleId": BUNDLE_ID,
            "productId": "premium_monthly",
            "environment": "Production",
            "expiresDate": to_milliseconds(self.expires_at),
            "signedDate": self._signed_date,
        }
        return self.chain.sign_payload(transaction | overrides)

    def set_status(self, status=1, *, environment="Production", renewal=None, **transaction):
        """Set what the API answers about the subscription."""
        renewal_info = {"environment": environment, "autoRenewStatus": 1} | (renewal or {})
        item = {
            "originalTransactionId": ORIGINAL_TRANSACTION_ID,
            "status": status,
            "signedTransactionInfo": self.create_receipt(environment=environment, **transaction),
            "signedRenewalInfo": self.chain.sign_payload(renewal_info),
        }
        self.set_response(environment, json={"data": [{"lastTransactions": [item]}]})

    def set_response(self, environment="Production", **response):
        url = f"{API_URLS[environment]}/inApps/v1/subscriptions/{ORIGINAL_TRANSACTION_ID}"
        self._http_mock.upsert("GET", url, **response)

    def create_notification(self, notification_type="DID_RENEW", **data):
        payload = {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "signedDate": self._signed_date,
            "data": {
                "bundleId": BUNDLE_ID,
                "appAppleId": APP_ID,
                "environment": "Production",
                "signedTransactionInfo": self.create_receipt(),
            }
            | data,
        }
        return {"signedPayload": self.chain.sign_payload(payload)}
