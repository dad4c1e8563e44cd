from fastapi import APIRouter

signed_in_router = APIRouter(tags=["contributions"])
