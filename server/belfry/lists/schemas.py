from belfry.churches.schemas import ReaderList


class StaffList(ReaderList):
    join_code: str | None
    subscriber_count: int
