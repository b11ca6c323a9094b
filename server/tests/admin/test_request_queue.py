import pytest
from sqlalchemy import event, select

from belfry.admin.queues import PAGE_SIZE
from belfry.church_requests.models import ChurchRequestStatus
from belfry.churches.models import Church, ChurchStatus
from belfry.staff.models import StaffMembership, StaffRole
from tests.admin.browser import CHURCH_VALUES, create_church_request, get_text


def test_queue_shows_similar_churches_of_the_same_town(operator, factory):
    create_church_request(factory, church_name="Saint Mary’s Church", town="Leeds")
    factory.create_church(name="St Mary, Millbrook", town="Leeds", status=ChurchStatus.HIDDEN)
    factory.create_church(name="St Mary the Virgin", town="Ludlow")
    factory.create_church(name="St John’s Church", town="Leeds")

    text = operator.read_page("/admin/requests")

    assert "St Mary, Millbrook" in text
    assert "St Mary the Virgin" not in text
    assert "St John’s" not in text


def test_request_without_a_searchable_word_matches_no_church(operator, factory):
    create_church_request(factory, church_name="?!", town="%")
    factory.create_church()

    text = operator.read_page("/admin/requests")

    assert "?!" in text
    assert "St Anne’s" not in text


def test_requester_text_is_escaped(operator, factory, client):
    request = create_church_request(factory, church_name='"><script>', message="<script>")

    assert "<script>" not in client.get("/admin/requests").text
    assert "<script>" not in client.get(f"/admin/requests/{request.id}").text


def test_queue_is_paged_oldest_first(operator, factory):
    for index in range(PAGE_SIZE + 1):
        create_church_request(factory, church_name=f"Chapel #{index}.")

    assert f"Chapel #{PAGE_SIZE}." not in operator.read_page("/admin/requests")
    assert f"Chapel #{PAGE_SIZE}." in operator.read_page("/admin/requests", page=2)


def test_queue_statement_count_is_constant(operator, factory, services):
    statements = []
    engine = services.database.write_engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *_: statements.append(None))

    def count_statements(added_request_count):
        for _ in range(added_request_count):
            create_church_request(factory)
        statements.clear()
        operator.read_page("/admin/requests")
        return len(statements)

    assert count_statements(1) == count_statements(5)


def test_add_lists_the_church_and_emails_the_requester(operator, factory, client, list_emails):
    request = create_church_request(factory)

    operator.submit_form(f"/admin/requests/{request.id}/add", **CHURCH_VALUES)

    [found] = client.get("/churches", params={"q": "bethel"}).json()["items"]
    church = client.get(f"/churches/{found['id']}").json()
    assert (church["timeZone"], church["hasStaff"]) == ("Europe/London", False)
    [email] = list_emails()
    assert (email.recipient, email.subject) == (request.email, "Bethel Chapel is now on Belfry")
    assert "Bethel Chapel" in operator.read_page("/admin/requests", status="added")


def test_add_can_invite_the_requester_as_owner(operator, factory, session, list_emails):
    request = create_church_request(factory)

    operator.submit_form(
        f"/admin/requests/{request.id}/add", **CHURCH_VALUES, invites_requester="true"
    )

    assert session.scalars(select(StaffMembership.role)).all() == [StaffRole.OWNER]
    assert [email.recipient for email in list_emails()] == [request.email]


def test_second_add_creates_no_second_church(operator, factory, session):
    path = f"/admin/requests/{create_church_request(factory).id}/add"
    operator.submit_form(path, **CHURCH_VALUES)

    response = operator.submit_form(path, **CHURCH_VALUES)

    assert response.status_code == 409
    assert len(session.scalars(select(Church)).all()) == 1


def test_invalid_add_keeps_the_typed_values(operator, factory, list_emails):
    path = f"/admin/requests/{create_church_request(factory).id}/add"

    response = operator.submit_form(path, **CHURCH_VALUES | {"country": "US", "suburb": "Gadlys"})

    assert response.status_code == 422
    assert 'value="Gadlys"' in response.text
    assert "Choose a time zone" in get_text(response)
    assert list_emails() == []


def test_requester_becomes_owner_of_a_listed_church(operator, factory, client, list_emails):
    church = factory.create_church()
    request = create_church_request(factory, church_id=church.id)

    operator.submit_form(f"/admin/requests/{request.id}/approve/{church.id}")

    assert client.get(f"/churches/{church.id}").json()["hasStaff"] is True
    assert [email.recipient for email in list_emails()] == [request.email]
    assert "Nothing is waiting" in operator.read_page("/admin/requests")


def test_reject_emails_the_reason(operator, factory, list_emails):
    request = create_church_request(factory)

    operator.submit_form(f"/admin/requests/{request.id}/reject", reason="It has closed.")

    [email] = list_emails()
    assert email.recipient == request.email
    assert "It has closed." in email.text
    assert "It has closed." in operator.read_page("/admin/requests", status="rejected")


@pytest.mark.parametrize("reason", [" ", "a\x00b", "a" * 2001], ids=["blank", "nul", "long"])
def test_reject_needs_a_valid_reason(operator, factory, session, reason):
    request = create_church_request(factory)

    response = operator.submit_form(f"/admin/requests/{request.id}/reject", reason=reason)

    session.refresh(request)
    assert (response.status_code, request.status) == (422, ChurchRequestStatus.NEW)
