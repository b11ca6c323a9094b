from fastapi import APIRouter

router = APIRouter(tags=["church_requests"])
