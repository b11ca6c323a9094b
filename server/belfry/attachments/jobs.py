from belfry.context import Job

JOBS: list[Job] = []
