import pytest

PATHS = ["/privacy", "/account-deletion"]


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize(("query", "expected"), [("", "30 días"), ("?lang=en", "30 days")])
def test_page_states_the_deletion_period_in_its_language(client, path, query, expected):
    response = client.get(path + query)

    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
    assert expected in response.text


@pytest.mark.parametrize("path", PATHS)
def test_page_names_the_operator_as_text(client, settings, path):
    settings.operator_name = "Garza & <Hijos>"
    settings.operator_email = "privacy@example.com"

    html = client.get(path).text

    assert "Garza &amp; &lt;Hijos&gt;" in html
    assert 'href="mailto:privacy@example.com"' in html


@pytest.mark.parametrize("path", PATHS)
def test_page_has_no_contact_link_without_an_address(client, path):
    assert "mailto:" not in client.get(path).text
