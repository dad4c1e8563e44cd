from fastapi import APIRouter

public_router = APIRouter(tags=["events"])
