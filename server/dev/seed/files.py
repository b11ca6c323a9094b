from io import BytesIO
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.storage import FileStorage
from belfry.attachments.files import build_attachment, save_files
from belfry.attachments.inspection import inspect_file
from belfry.posts.models import Post
from dev.seed.content import NEWSLETTER_TITLE, PHOTO_POST_TITLE
from dev.seed.newsletter import build_newsletter
from dev.seed.picture import draw_picture


async def seed_attachments(
    session: AsyncSession, storage: FileStorage, posts_by_title: dict[str, Post]
) -> None:
    for title, file_name, content in [
        (NEWSLETTER_TITLE, "Parish News.pdf", build_newsletter()),
        (PHOTO_POST_TITLE, "Food bank collection.jpg", draw_picture()),
    ]:
        file = await inspect_file(BytesIO(content))
        attachment = build_attachment(uuid4(), posts_by_title[title].id, file_name, file)
        await save_files(storage, attachment, file)
        session.add(attachment)
