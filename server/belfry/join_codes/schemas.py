from pydantic import Field

from belfry.core.schemas import RequestModel


class JoinInput(RequestModel):
    code: str = Field(min_length=1, max_length=100)
