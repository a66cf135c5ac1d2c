from fastapi import APIRouter

router = APIRouter(prefix="/winds", tags=["winds"])
