import secrets

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from sheaf.domain.enums import Language
from sheaf.templating import render_template

# The page is for browsers, so it is no part of the app's API.
router = APIRouter(include_in_schema=False)


@router.get("/link")
async def get_link_page(language: Language = Language.EN) -> HTMLResponse:
    """Serve the page that passes a mailed token to the app. The server never sees the token."""
    nonce = secrets.token_urlsafe()
    policy = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "base-uri 'none'; frame-ancestors 'none'"
    )
    return HTMLResponse(
        render_template("link_page.html", language, nonce=nonce),
        headers={"Content-Security-Policy": policy},
    )
