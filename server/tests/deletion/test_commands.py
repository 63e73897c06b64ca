import json

from typer.testing import CliRunner

from ahi_viene.cli import app
from tests.support.riders import PASSWORD, get_error


def run_command(*arguments):
    return CliRunner().invoke(app, arguments)


def test_list_shows_only_disabled_accounts_with_their_removal_date(rider, other_rider):
    rider.request("POST", "/me/deletion")

    _header, *lines = run_command("list-deletions").stdout.splitlines()

    assert lines == [f"2027-01-11 14:00  2027-02-09 14:00  password  {rider.id}  {rider.email}"]


def test_empty_list_says_so(database):
    assert run_command("list-deletions").stderr == "No deletion is pending.\n"


def test_delete_account_ignores_the_case_of_the_address(rider, client):
    assert run_command("delete-account", f" {rider.email.upper()} ").exit_code == 0

    response = client.post("/auth/login", json={"email": rider.email, "password": PASSWORD})
    assert get_error(response) == (403, "account_disabled")


def test_delete_account_covers_both_sign_in_methods(rider, client):
    nonce = client.post("/auth/nonce").json()["nonce"]
    identity = {"subject": "1", "verified_email": rider.email, "given_name": "Ana", "nonce": nonce}
    client.post("/auth/google", json={"idToken": json.dumps(identity)}).raise_for_status()

    run_command("delete-account", rider.email)

    assert run_command("list-deletions").stdout.count(rider.email) == 2


def test_repeated_request_does_not_postpone_the_removal(rider):
    rider.request("POST", "/me/deletion")

    assert "2027-02-09 14:00" in run_command("delete-account", rider.email).stdout


def test_delete_account_fails_for_an_unknown_address(database):
    result = run_command("delete-account", "nobody@example.com")

    assert result.exit_code == 1
    assert "no account has the address 'nobody@example.com'" in result.stderr
