import pytest
from sqlalchemy import select

from belfry.churches.models import ChurchStatus
from belfry.staff.models import StaffMembership, StaffRole, StaffUser
from tests.admin.browser import CHURCH_VALUES, get_text


def build_church_url(church, path=""):
    return f"/admin/churches/{church.id}{path}"


def get_roles_by_email(session):
    rows = session.execute(select(StaffUser.email, StaffMembership.role).join(StaffMembership))
    return {row.email: row.role for row in rows}


@pytest.mark.parametrize("query", ["saint annes ripon", "st an", "{church_id}"])
def test_search_finds_a_hidden_church(operator, factory, query):
    church = factory.create_church(status=ChurchStatus.HIDDEN)

    text = operator.read_page("/admin/churches", q=query.format(church_id=church.id))

    assert "St Anne’s Ripon, United Kingdom Hidden" in text


@pytest.mark.parametrize("query", ["100%", "a'&|(:*", "\x00", "x" * 5000], ids=range(4))
def test_search_treats_any_query_as_text(operator, query):
    assert "No church matches" in operator.read_page("/admin/churches", q=query)


def test_page_without_a_query_lists_churches_that_have_staff(operator, factory):
    factory.create_staff_user(factory.create_church(name="Staffed Chapel"))
    factory.create_church(name="Imported Chapel")

    text = operator.read_page("/admin/churches")

    assert "Staffed Chapel" in text
    assert "Imported Chapel" not in text


def test_created_church_has_a_general_list(operator, client):
    response = operator.submit_form("/admin/churches/new", **CHURCH_VALUES)

    church = client.get(response.url.path.removeprefix("/admin")).json()
    assert [church_list["name"] for church_list in church["lists"]] == ["General"]


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"name": ""}, "Fill this in."),
        ({"name": "a" * 121}, "Use 120 characters or fewer."),
        ({"website": "javascript:alert(1)"}, "Enter a web address"),
        ({"email": "office"}, "Enter an email address"),
        ({"latitude": "54"}, "Fill in both latitude and longitude"),
        ({"latitude": "91", "longitude": "0"}, "Enter a number up to 90."),
    ],
)
def test_invalid_field_gets_its_message(operator, values, expected_message):
    response = operator.submit_form("/admin/churches/new", **CHURCH_VALUES | values)

    assert response.status_code == 422
    assert expected_message in get_text(response)


def test_editor_shows_a_zero_coordinate(operator, factory, client):
    church = factory.create_church(latitude=51.5, longitude=0)

    assert 'value="0.0"' in client.get(build_church_url(church, "/edit")).text


def test_renamed_church_is_found_by_its_new_name(operator, factory, client):
    church = factory.create_church()

    operator.submit_form(build_church_url(church, "/edit"), **CHURCH_VALUES)

    [found] = client.get("/churches", params={"q": "bethel"}).json()["items"]
    assert found["id"] == str(church.id)


@pytest.mark.parametrize(
    ("initial_status", "action", "expected_status_code"),
    [(ChurchStatus.ACTIVE, "/hide", 410), (ChurchStatus.HIDDEN, "/restore", 200)],
)
def test_hide_and_restore_reach_readers(
    operator, factory, client, session, initial_status, action, expected_status_code
):
    church = factory.create_church(status=initial_status)

    operator.submit_form(build_church_url(church, action))

    session.refresh(church)
    assert church.revision == 1
    assert client.get(f"/churches/{church.id}").status_code == expected_status_code


def test_invited_owner_is_emailed_and_listed(operator, factory, list_emails):
    path = build_church_url(factory.create_church(), "/owners")

    response = operator.submit_form(path, owner_email="Vicar@Example.org")

    assert "vicar@example.org owner" in get_text(response)
    assert [email.recipient for email in list_emails()] == ["vicar@example.org"]


@pytest.mark.parametrize("new_email", ["new@example.org", "old@example.org"])
def test_replacing_the_owner_leaves_one_owner(operator, factory, session, new_email):
    church = factory.create_church()
    owner = factory.create_staff_user(church, StaffRole.OWNER, email="old@example.org")

    operator.submit_form(
        build_church_url(church, "/owners"), owner_email=new_email, replaced_owner_id=str(owner.id)
    )

    assert get_roles_by_email(session) == {new_email: StaffRole.OWNER}


def test_failed_replacement_invites_nobody(operator, factory, session, list_emails):
    church = factory.create_church()

    response = operator.submit_form(
        build_church_url(church, "/owners"),
        owner_email="new@example.org",
        replaced_owner_id=str(church.id),
    )

    assert response.status_code == 404
    assert (get_roles_by_email(session), list_emails()) == ({}, [])


def test_operator_can_remove_the_last_owner(operator, factory, session):
    church = factory.create_church()
    owner = factory.create_staff_user(church, StaffRole.OWNER)

    operator.submit_form(build_church_url(church, f"/staff/{owner.id}/remove"))

    assert get_roles_by_email(session) == {}


@pytest.mark.parametrize(
    ("link_scheme", "expected_scheme"),
    [
        ("stannes", "stannes"),
        ("", None),
        ("javascript", "previous"),
        ("https://example.org/?", "previous"),
        ("taken", "previous"),
    ],
)
def test_link_scheme_must_be_safe_and_unused(
    operator, factory, session, link_scheme, expected_scheme
):
    factory.create_church(link_scheme="taken")
    church = factory.create_church(link_scheme="previous")

    operator.submit_form(build_church_url(church, "/link-scheme"), link_scheme=link_scheme)

    session.refresh(church)
    assert church.link_scheme == expected_scheme
