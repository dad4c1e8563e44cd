"""The payment provider and the mail server, which run in the test process."""

import asyncio
import contextlib
import email
import socket
from collections import Counter
from http import HTTPStatus

import uvicorn
from fastapi import FastAPI, Response
from pydantic import BaseModel

from tests.faults.processes import HOST


class RefundRequest(BaseModel):
    intent_id: str
    amount_cents: int


class ProviderLedger:
    """The provider's own record. It refunds whatever is asked, once per idempotency key."""

    def __init__(self):
        self.received_cents = {}
        self.refunds = {}
        self.failed_call_count = 0
        # "refuse" fails a refund, and "lose_response" makes it but reports a failure.
        self.failure_mode = None

    def record_payment(self, intent):
        self.received_cents[intent["id"]] = intent["amountCents"]

    def get_refunded_cents(self):
        """Return the total refunded, by intent id."""
        refunded_cents = Counter()
        for refund in self.refunds.values():
            refunded_cents[refund.intent_id] += refund.amount_cents
        return dict(refunded_cents)

    async def create_refund(self, refund_id: str, refund: RefundRequest):
        if self.failure_mode != "refuse":
            self.refunds.setdefault(refund_id, refund)
        if self.failure_mode:
            self.failed_call_count += 1
            return Response(status_code=HTTPStatus.SERVICE_UNAVAILABLE)
        return Response()

    @contextlib.asynccontextmanager
    async def serve(self, port):
        app = FastAPI()
        app.put("/refunds/{refund_id}")(self.create_refund)
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, lifespan="off"))
        with socket.create_server((HOST, port)) as listener:
            task = asyncio.create_task(server.serve([listener]))
            try:
                yield
            finally:
                server.should_exit = True
                await task


class SmtpServer:
    def __init__(self, port):
        self.messages = []
        self._port = port
        self._server = None

    async def start(self):
        self._server = await asyncio.start_server(self._handle_connection, HOST, self._port)

    def stop(self):
        self._server.close()

    def list_subjects(self, recipient):
        return [message["Subject"] for message in self.messages if message["To"] == recipient]

    async def _handle_connection(self, reader, writer):
        # A killed API process disconnects in the middle of a message.
        with contextlib.closing(writer), contextlib.suppress(OSError, asyncio.IncompleteReadError):
            writer.write(b"220 Ready\r\n")
            while (command := (await reader.readuntil()).strip().upper()) != b"QUIT":
                if command == b"DATA":
                    writer.write(b"354 Continue\r\n")
                    content = await reader.readuntil(b"\r\n.\r\n")
                    self.messages.append(email.message_from_bytes(content))
                writer.write(b"250 OK\r\n")
            writer.write(b"221 Bye\r\n")
