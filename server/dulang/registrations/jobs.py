from dulang.core.scheduler import Job

JOBS: list[Job] = []
