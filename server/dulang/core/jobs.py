from datetime import timedelta

from dulang.core.outbox import send_queued_emails
from dulang.core.rate_limits import purge_expired_counters
from dulang.core.scheduler import Job

JOBS = [
    Job(send_queued_emails, timedelta(seconds=3)),
    Job(purge_expired_counters, timedelta(hours=1)),
]
