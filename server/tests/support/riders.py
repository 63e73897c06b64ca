"""API clients for tests. Positions are (east, north) in metres; see `catalogue_factory`."""

from uuid import uuid4

from tests.catalogue_factory import to_lat_lon

PASSWORD = "correct horse"
ROUTE_ID = "straight"


def to_position(point):
    lat, lon = to_lat_lon(*point)
    return {"lat": lat, "lon": lon}


def get_activity(client, route_id=ROUTE_ID):
    return client.get("/reports", params={"routeId": route_id}).raise_for_status().json()


def get_vehicles(client, route_id=ROUTE_ID):
    return get_activity(client, route_id)["vehicles"]


def get_error(response):
    return response.status_code, response.json().get("code")


class Rider:
    """A newly registered user, who sends a bearer token with each request."""

    def __init__(self, client, display_name="Ana Garza"):
        self.client = client
        self.email = f"{uuid4().hex}@example.com"
        account = {"email": self.email, "password": PASSWORD, "displayName": display_name}
        session = client.post("/auth/register", json=account).raise_for_status().json()
        self.id = session["user"]["id"]
        self.token = session["token"]
        self.headers = {"Authorization": f"Bearer {self.token}"}
        self.trip_id = None

    def request(self, method, path, body=None, **options):
        return self.client.request(method, path, json=body, headers=self.headers, **options)

    def get_me(self):
        return self.request("GET", "/me").raise_for_status().json()

    def send_report(self, point=(1000, 0), **fields):
        defaults = {"id": str(uuid4()), "routeId": ROUTE_ID, "directionId": 0, "type": "boarded"}
        return self.request("POST", "/reports", {**defaults, **to_position(point), **fields})

    def start_trip(self, point=(0, 0), **fields):
        body = {"routeId": ROUTE_ID, "directionId": 0, **to_position(point), **fields}
        response = self.request("POST", "/trips", body)
        self.trip_id = response.json().get("id", self.trip_id)
        return response

    def send_position(self, point, **fields):
        body = {"ageSeconds": 0, **to_position(point), **fields}
        return self.request("POST", f"/trips/{self.trip_id}/positions", body)

    def stop_trip(self, body=None):
        return self.request("POST", f"/trips/{self.trip_id}/stop", body)

    def get_trip(self):
        return self.request("GET", f"/trips/{self.trip_id}").raise_for_status().json()
