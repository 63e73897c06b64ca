import datetime

import pytest

from ahi_viene.catalogue.importer.errors import CatalogueImportError
from tests.catalogue.sources import Feed


def make_feed():
    return Feed().add_route("r", "AB", "BA")


def test_source_is_published(import_feed):
    config = '[source]\nname = "Muestra"\ndate = 2026-10-27\nis_sample = true'

    source = import_feed(make_feed(), config).content.network.source

    assert dict(source) == {
        "name": "Muestra",
        "date": datetime.date(2026, 10, 27),
        "is_sample": True,
    }


def test_source_name_defaults_to_the_agency(import_feed):
    assert import_feed(make_feed()).content.network.source.name == "Instituto"


def test_agency_override_sets_the_mode(import_feed):
    result = import_feed(make_feed(), '[agencies.ima]\nmode = "transmetro"')

    assert result.routes["r"].mode == "transmetro"


def test_route_override_takes_precedence_over_its_agency(import_feed):
    config = '[agencies.ima]\nmode = "transmetro"\n[routes.r]\nmode = "metro"'

    assert import_feed(make_feed(), config).routes["r"].mode == "metro"


def test_route_override_sets_the_headsigns(import_feed):
    route = import_feed(make_feed(), '[routes.r]\nheadsigns = ["Tec", "Centro"]').routes["r"]

    assert [direction.headsign for direction in route.directions] == ["Tec", "Centro"]


def test_override_that_matches_no_route_is_reported(import_feed):
    result = import_feed(make_feed(), '[routes.typo]\nmode = "metro"')

    assert "catalogue.toml: routes.typo matches no route" in result.summary.notes


def test_byte_order_mark_is_accepted(import_feed):
    result = import_feed(make_feed(), '\ufeff[source]\r\nname = "Muestra"\r\n')

    assert result.content.network.source.name == "Muestra"


def test_explicit_config_replaces_the_one_in_the_directory(import_feed, tmp_path):
    config_path = tmp_path / "other.toml"
    config_path.write_text('[source]\nname = "Other"')

    result = import_feed(make_feed(), '[source]\nname = "Own"', config_path=config_path)

    assert result.content.network.source.name == "Other"


@pytest.mark.parametrize(
    ("config", "expected_message"),
    [
        ("[source]\nname = Muestra", r"catalogue\.toml: .*line 2"),
        ('[fares.bus]\namount = "17"', r"fares\.bus\.amount = '17': Extra inputs"),
        ('[fares.bus]\namount_mxn = "17.005"', r"fares\.bus\.amount_mxn = '17\.005': .*2 decimal"),
        ('[fares.bus]\namount_mxn = "-1"', r"fares\.bus\.amount_mxn = '-1'"),
        ('[fares.bus]\npayment_methods = ["cheque"]', r"payment_methods\.0 = 'cheque': .*'cash'"),
        ('[agencies.ima]\nfare_id = "buss"', r"agencies\.ima\.fare_id: fare 'buss' is not defined"),
        ('[fares.a]\ntransfer_free_from = ["b"]', r"transfer_free_from: fare 'b' is not defined"),
    ],
)
def test_invalid_config_names_the_key_and_the_cause(import_feed, config, expected_message):
    with pytest.raises(CatalogueImportError, match=expected_message):
        import_feed(make_feed(), config)
