import pytest

from dev.server_process import start_server


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_statuses"),
    [("127.0.0.1", [204, 204, 204]), ("", [204, 429, 429])],
)
def test_only_a_trusted_proxy_names_the_client(database_url, trusted_proxies, expected_statuses):
    # The check that the server is ready uses one of the two requests.
    settings = {"TRUSTED_PROXIES": trusted_proxies, "REQUESTS_PER_MINUTE_PER_ADDRESS": "2"}

    with start_server(settings) as server, server.create_client() as client:
        responses = [
            client.get("/health", headers={"X-Forwarded-For": f"203.0.113.{host}"})
            for host in (1, 2, 3)
        ]

    assert [response.status_code for response in responses] == expected_statuses
