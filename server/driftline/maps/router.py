from fastapi import APIRouter

router = APIRouter(prefix="/maps", tags=["maps"])
