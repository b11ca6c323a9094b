"""The routers and jobs of every feature."""

from belfry.admin.jobs import JOBS as ADMIN_JOBS
from belfry.admin.router import router as admin_router
from belfry.attachments.jobs import JOBS as ATTACHMENTS_JOBS
from belfry.attachments.router import router as attachments_router
from belfry.auth.jobs import JOBS as AUTH_JOBS
from belfry.auth.router import router as auth_router
from belfry.church_requests.router import router as church_requests_router
from belfry.churches.router import router as churches_router
from belfry.custom_apps.router import router as custom_apps_router
from belfry.dashboard.router import router as dashboard_router
from belfry.devices.jobs import JOBS as DEVICES_JOBS
from belfry.devices.router import router as devices_router
from belfry.events.jobs import JOBS as EVENTS_JOBS
from belfry.events.router import router as events_router
from belfry.feed.router import router as feed_router
from belfry.file_deletions.jobs import JOBS as FILE_DELETIONS_JOBS
from belfry.join_codes.router import router as join_codes_router
from belfry.links.router import router as links_router
from belfry.lists.router import router as lists_router
from belfry.live.router import router as live_router
from belfry.logos.router import router as logos_router
from belfry.mail.jobs import JOBS as MAIL_JOBS
from belfry.posts.jobs import JOBS as POSTS_JOBS
from belfry.posts.router import router as posts_router
from belfry.profile.router import router as profile_router
from belfry.push.jobs import JOBS as PUSH_JOBS
from belfry.push.router import router as push_router
from belfry.search.router import router as search_router
from belfry.staff.router import router as staff_router
from belfry.subscriptions.router import router as subscriptions_router
from belfry.sync.router import router as sync_router
from belfry.web.health import router as health_router

# Routes are matched in order, so the most frequent calls come first.
ROUTERS = [
    health_router,
    sync_router,
    search_router,
    churches_router,
    feed_router,
    push_router,
    live_router,
    devices_router,
    subscriptions_router,
    join_codes_router,
    church_requests_router,
    attachments_router,
    logos_router,
    events_router,
    auth_router,
    staff_router,
    dashboard_router,
    posts_router,
    lists_router,
    links_router,
    profile_router,
    custom_apps_router,
    admin_router,
]

JOBS = [
    *ADMIN_JOBS,
    *ATTACHMENTS_JOBS,
    *AUTH_JOBS,
    *DEVICES_JOBS,
    *EVENTS_JOBS,
    *FILE_DELETIONS_JOBS,
    *MAIL_JOBS,
    *POSTS_JOBS,
    *PUSH_JOBS,
]
