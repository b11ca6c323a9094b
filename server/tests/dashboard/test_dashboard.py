from datetime import datetime

from belfry.core.clock import get_now
from belfry.events.models import Event
from belfry.posts.models import PostStatus
from tests.factory import build_staff_url


def create_content(factory, church):
    church_lists = [factory.create_list(church), factory.create_list(church, name="Youth")]
    factory.create_subscriber(*church_lists)
    post_counts = {
        PostStatus.PUBLISHED: 4,
        PostStatus.SCHEDULED: 3,
        PostStatus.DRAFT: 2,
        PostStatus.WITHDRAWN: 1,
    }
    for status, post_count in post_counts.items():
        for _ in range(post_count):
            factory.create_post(church_lists[0], status=status)
    local_start = datetime.fromisoformat("2027-02-01T10:00")
    for deleted_at in (None, get_now()):
        factory.save(
            Event(
                church_id=church.id,
                list_ids=[church_lists[0].id],
                title="Evensong",
                local_start=local_start,
                local_end=local_start,
                deleted_at=deleted_at,
            )
        )


def test_dashboard_counts_only_its_own_church(client, clock, factory):
    church = factory.create_church()
    create_content(factory, church)
    create_content(factory, factory.create_church())

    response = client.get(
        build_staff_url(church, "/dashboard"), headers=factory.create_editor_headers(church)
    )

    assert response.json() == {
        "followerCount": 1,
        "publishedPostCount": 4,
        "scheduledPostCount": 3,
        "draftPostCount": 2,
        "eventCount": 1,
    }
