"""Starts, stops and observes uvicorn processes on loopback."""

import asyncio
import os
import signal
import socket
import sys
from pathlib import Path

from httpx2 import AsyncClient, TransportError

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[2]
WAIT_TIMEOUT_SECONDS = 90


async def wait_until(check_condition, *, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    async with asyncio.timeout(timeout_seconds):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(0.1)


class ApiProcess:
    def __init__(self, *, entry, port, environment, log_path):
        self.url = f"http://{HOST}:{port}"
        self.client = AsyncClient(base_url=self.url, timeout=60, trust_env=False)
        self.log_path = log_path
        self._command = [sys.executable, "-m", "uvicorn", entry, f"--host={HOST}", f"--port={port}"]
        self._port = port
        self._environment = os.environ | environment
        self._process = None

    async def start(self):
        # This raises if the port is in use, so that no request goes to another program.
        socket.create_server((HOST, self._port)).close()
        with self.log_path.open("ab") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *self._command,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
            )
        await wait_until(self.is_healthy)

    async def stop(self, signal_number=signal.SIGTERM):
        if self._process and self._process.returncode is None:
            self._process.send_signal(signal_number)
            await self._process.wait()

    async def is_healthy(self):
        assert self._process.returncode is None, self.log_path.read_text()
        try:
            return (await self.client.get("/health")).is_success
        except TransportError:
            return False

    async def close(self):
        await self.client.aclose()
        await self.stop(signal.SIGKILL)
