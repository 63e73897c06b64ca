import pytest

from ahi_viene.catalogue.importer.stop_names import parse_heading, remove_heading

NORTH, SOUTH, EAST, WEST = (1, 0), (-1, 0), (0, 1), (0, -1)


@pytest.mark.parametrize(
    ("name", "expected_name", "expected_heading"),
    [
        ("Av. Colón OTE - PTE · Juárez", "Av. Colón · Juárez", WEST),
        ("Av. Colón PTE-OTE / Juárez", "Av. Colón / Juárez", EAST),
        ("Juárez SUR -NTE", "Juárez", NORTH),
        ("Juárez (Norte - Sur)", "Juárez", SOUTH),
        ("Av. MaderoPTE - OTE · Zaragoza", "Av. Madero · Zaragoza", EAST),
        ("Anillo Sur NTE - SUR · Zaragoza", "Anillo Sur · Zaragoza", SOUTH),
        ("Av. Colón OTE-OTE · Juárez", "Av. Colón · Juárez", None),
    ],
)
def test_heading_is_parsed_and_removed(name, expected_name, expected_heading):
    assert (remove_heading(name), parse_heading(name)) == (expected_name, expected_heading)


@pytest.mark.parametrize(
    "name", ["Anillo Sur - Zaragoza", "Quinta Pte", "Coyote - Pte. Viejo", "Calle Sur - Norte 12"]
)
def test_compass_word_in_a_street_name_is_kept(name):
    assert (remove_heading(name), parse_heading(name)) == (name, None)
