import pytest

from belfry.churches.models import ChurchStatus
from belfry.search.service import MAX_CANDIDATES, MAX_RESULTS


def search_names(client, query):
    response = client.get("/churches", params={"q": query})
    assert response.status_code == 200
    return [church["name"] for church in response.json()["items"]]


@pytest.mark.parametrize(
    "query", ["St Mary's", "St Mary’s", "st marys", "Saint Mary", "St. Mary's"]
)
def test_spellings_of_a_saint_find_the_same_churches(client, factory, query):
    expected_names = {"St Mary's", "St. Mary’s", "Saint Mary the Virgin", "St Marys"}
    for name in [*expected_names, "St Mark's"]:
        factory.create_church(name=name)

    assert set(search_names(client, query)) == expected_names


@pytest.mark.parametrize(
    ("values", "query"),
    [
        ({"name": "San José"}, "san jose"),
        ({"name": "Grace Baptist"}, "grace baptsit"),
        ({"name": "Grace Baptist"}, "grac bap"),
        ({"name": "St Mary", "town": "Leeds"}, "leeds st mary"),
        ({"name": "St Mary", "town": "Leeds"}, "st mary leds"),
        ({"name": "St Mary"}, "sain"),
        ({"name": "사랑의교회"}, "사랑"),
        ({"name": "Bethel", "suburb": "Headingley"}, "headingley"),
        ({"name": "Bethel", "postcode": "LS1 4AB"}, "ls14ab"),
        ({"name": "Bethel", "postcode": "LS1 4AB"}, "LS1 4AB"),
        ({"name": "Bethel", "postcode": "LS14AB"}, "LS1 4AB"),
    ],
)
def test_query_finds_church(client, factory, values, query):
    factory.create_church(**values)
    factory.create_church(name="Zion Chapel", town="Hull")

    assert search_names(client, query) == [values["name"]]


@pytest.mark.parametrize("query", ["100%", "a'&|(:*", "z\x00z", "%%"])
def test_operators_are_treated_as_text(client, factory, query):
    factory.create_church(name="Bethel", town="Hull")

    assert search_names(client, query) == []


@pytest.mark.parametrize("query", ["Bethel", "LS1 4AB", "Bethle"])
def test_hidden_church_is_not_found(client, factory, query):
    factory.create_church(name="Bethel", postcode="LS1 4AB", status=ChurchStatus.HIDDEN)

    assert search_names(client, query) == []


def test_whole_word_match_precedes_many_prefix_matches(client, factory):
    for index in range(MAX_CANDIDATES + 1):
        factory.create_church(name=f"Bathurst Chapel {index}")
    factory.create_church(name="Holy Trinity", town="Bath")

    names = search_names(client, "bath")

    assert (names[0], len(names)) == ("Holy Trinity", MAX_RESULTS)


@pytest.mark.parametrize(("length", "status_code"), [(1, 422), (2, 200), (100, 200), (101, 422)])
def test_query_length_is_limited(client, length, status_code):
    assert client.get("/churches", params={"q": "a" * length}).status_code == status_code
