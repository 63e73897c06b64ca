"""The two web pages that the app stores require."""

from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from ahi_viene import rules
from ahi_viene.context import Context
from ahi_viene.settings import Settings

Language = Literal["es", "en"]

router = APIRouter(tags=["pages"], default_response_class=HTMLResponse)
templates = Environment(
    loader=PackageLoader("ahi_viene.pages"), autoescape=True, undefined=StrictUndefined
)


@router.get("/privacy")
def get_privacy_page(context: Context, lang: Language = "es") -> HTMLResponse:
    return render_page("privacy", lang, context.settings)


@router.get("/account-deletion")
def get_deletion_page(context: Context, lang: Language = "es") -> HTMLResponse:
    return render_page("deletion", lang, context.settings)


def render_page(name: str, language: Language, settings: Settings) -> HTMLResponse:
    html = templates.get_template(f"{name}.{language}.html").render(
        language=language,
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
        deletion_days=rules.DELETION_DAYS,
    )
    policy = "default-src 'none'; style-src 'unsafe-inline'"
    return HTMLResponse(html, headers={"Content-Security-Policy": policy})
