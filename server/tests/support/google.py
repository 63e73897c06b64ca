"""A stand-in for Google's identity service: generated keys, published on loopback."""

import json
import threading
import time
from http.server import BaseHTTPRequestHandler, HTTPServer

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

CLIENT_ID = "app.apps.googleusercontent.com"
KEY_ID = "key-1"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
UNPUBLISHED_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def create_id_token(*, key=SIGNING_KEY, key_id=KEY_ID, algorithm="RS256", **overrides):
    """Sign valid claims. An override of None removes its claim."""
    now = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": "1001",
        "email": "regina@example.com",
        "email_verified": True,
        "given_name": "Regina",
        "iat": now,
        "exp": now + 3600,
    } | overrides
    present_claims = {name: value for name, value in claims.items() if value is not None}
    signing_key = key and jwt.Key.load(key, algorithm)
    return jwt.encode(present_claims, signing_key, algorithm, headers={"kid": key_id})


class KeyServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), KeyRequestHandler)
        public_key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        self.url = f"http://127.0.0.1:{self.server_port}/certs"
        self.status = 200
        self.body = json.dumps({"keys": [public_key | {"kid": KEY_ID, "use": "sig"}]})
        self.request_count = 0
        threading.Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def close(self):
        self.shutdown()
        self.server_close()


class KeyRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.body.encode())
