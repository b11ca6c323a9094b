from sqlalchemy import select

from belfry.posts.models import Post
from belfry.staff.models import StaffMembership, StaffRole, StaffUser


def test_display_name_can_be_changed(client, factory):
    headers = factory.create_editor_headers(factory.create_church())

    client.put("/staff/account", json={"displayName": " Mary Jones "}, headers=headers)

    assert client.get("/staff/account", headers=headers).json()["displayName"] == "Mary Jones"


def test_deletion_removes_user_and_sessions_but_keeps_posts(client, session, factory):
    church = factory.create_church()
    editor = factory.create_staff_user(church)
    headers = factory.create_session_headers(editor)
    factory.create_post(factory.create_list(church), author_id=editor.id)

    response = client.delete("/staff/account", headers=headers)

    assert response.status_code == 204
    assert client.get("/staff/account", headers=headers).status_code == 401
    assert session.scalars(select(StaffUser.id)).all() == []
    assert session.scalars(select(Post.author_id)).all() == [None]


def test_last_owner_cannot_delete_account_and_keeps_every_church(client, factory):
    owner = factory.create_staff_user(factory.create_church(), StaffRole.OWNER)
    other_church = factory.create_church()
    factory.save(
        StaffMembership(staff_user_id=owner.id, church_id=other_church.id, role=StaffRole.EDITOR)
    )
    headers = factory.create_session_headers(owner)

    response = client.delete("/staff/account", headers=headers)

    assert (response.status_code, response.json()["code"]) == (409, "last_owner")
    assert len(client.get("/staff/account", headers=headers).json()["churches"]) == 2


def test_one_of_two_owners_can_delete_account(client, factory):
    church = factory.create_church()
    factory.create_staff_user(church, StaffRole.OWNER)

    response = client.delete("/staff/account", headers=factory.create_owner_headers(church))

    assert response.status_code == 204
