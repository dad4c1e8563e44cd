from fastapi import APIRouter

public_router = APIRouter(tags=["orders"])
signed_in_router = APIRouter(tags=["orders"])
