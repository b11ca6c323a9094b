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
    for day, deleted_at in [("2027-02-01", None), ("2027-02-01", get_now()), ("2026-12-25", None)]:
        local_start = datetime.fromisoformat(day)
        factory.save(
            Event(
                church_id=church.id,
                list_ids=[church_lists[0].id],
                title="Evensong",
                local_start=local_start,
                local_end=local_start,
                last_date=local_start.date(),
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
        "upcomingEventCount": 1,
    }
