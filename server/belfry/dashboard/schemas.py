from belfry.core.schemas import ApiModel


class Dashboard(ApiModel):
    follower_count: int
    published_post_count: int
    scheduled_post_count: int
    draft_post_count: int
    upcoming_event_count: int
