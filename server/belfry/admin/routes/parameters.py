from typing import Annotated

from fastapi import Query

MAX_PAGE_NUMBER = 100_000

PageNumber = Annotated[int, Query(alias="page", ge=1, le=MAX_PAGE_NUMBER)]
