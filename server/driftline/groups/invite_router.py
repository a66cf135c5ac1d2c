"""Endpoints that are addressed by an invite code."""

from http import HTTPStatus

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader

from driftline.auth.dependencies import CurrentUser
from driftline.dependencies import (
    SettingsDependency,
    TransactionDependency,
    limit_client_requests,
)
from driftline.errors import NotFoundError
from driftline.groups import members, queries
from driftline.groups.invite_codes import get_group_by_code
from driftline.groups.schemas import GroupPreview, GroupView
from driftline.rate_limits import INVITE_LOOKUPS_PER_CLIENT

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}

templates = Jinja2Templates(
    env=Environment(loader=PackageLoader("driftline.groups"), autoescape=True)
)

lookup_limit = limit_client_requests(INVITE_LOOKUPS_PER_CLIENT)
public_router = APIRouter(tags=["groups"], dependencies=[lookup_limit])
router = APIRouter(tags=["groups"], dependencies=[lookup_limit])


@public_router.get("/invites/{code}")
def preview_invite(transaction: TransactionDependency, code: str) -> GroupPreview:
    return queries.preview_group(get_group_by_code(transaction, code), transaction.now)


@router.post("/invites/{code}/join")
def join_group(
    transaction: TransactionDependency, settings: SettingsDependency, user: CurrentUser, code: str
) -> GroupView:
    """Request membership. A user who was invited by email becomes a member at once."""
    group = get_group_by_code(transaction, code)
    members.join_group(transaction, user, group)
    return queries.get_group(transaction, settings, user, group.id)


@public_router.get("/join/{code}", response_class=HTMLResponse)
def show_invite_page(
    request: Request, transaction: TransactionDependency, code: str
) -> HTMLResponse:
    """The page that an invite link opens in a browser."""
    try:
        group = get_group_by_code(transaction, code)
    except NotFoundError as error:
        context = {"message": error.message}
        return templates.TemplateResponse(
            request, "invite.html.jinja", context, HTTPStatus.NOT_FOUND, PAGE_HEADERS
        )
    preview = queries.preview_group(group, transaction.now)
    return templates.TemplateResponse(
        request,
        "invite.html.jinja",
        {"group": preview, "code": group.invite_code},
        headers=PAGE_HEADERS,
    )
