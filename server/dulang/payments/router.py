from fastapi import APIRouter

public_router = APIRouter(tags=["payments"])
signed_in_router = APIRouter(tags=["payments"])
