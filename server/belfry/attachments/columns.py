from belfry.attachments.models import Attachment
from belfry.attachments.schemas import PostAttachment
from belfry.core.columns import select_json_rows
from belfry.posts.models import Post

# For queries that select from posts: each post's attachments, in upload order.
POST_ATTACHMENTS_COLUMN = select_json_rows(
    Attachment, PostAttachment, Attachment.post_id == Post.id, order_by=Attachment.created_at
).label("attachments")
