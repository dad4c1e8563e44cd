"""Every background job. A job that creates work for another comes before it."""

from dulang.accounts import jobs as accounts
from dulang.contributions import jobs as contributions
from dulang.core import jobs as core
from dulang.orders import jobs as orders
from dulang.payments import jobs as payments

JOBS = [
    *orders.JOBS,
    *payments.JOBS,
    *contributions.JOBS,
    *accounts.JOBS,
    *core.JOBS,
]
