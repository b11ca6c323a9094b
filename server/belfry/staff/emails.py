from urllib.parse import urlencode

from belfry.adapters.email import Email
from belfry.churches.models import Church
from belfry.core.settings import Settings
from belfry.staff.models import StaffRole

SIGN_IN_PAGE_PATH = "/sign-in"

ROLE_DESCRIPTIONS = {
    StaffRole.EDITOR: "an editor. You can publish its news, alerts and events from your phone",
    StaffRole.OWNER: (
        "an owner. You can publish its news, alerts and events from your phone, "
        "and invite other editors"
    ),
}


def build_sign_in_page_url(settings: Settings, query: dict[str, str]) -> str:
    return f"{settings.public_url}{SIGN_IN_PAGE_PATH}?{urlencode(query)}"


def get_app_name(church: Church | None) -> str:
    """Return the name of the custom-named app of `church`, or else the directory app's name."""
    return church.name if church and church.link_scheme else "Belfry"


def build_invitation_email(
    settings: Settings, church: Church, recipient: str, role: StaffRole
) -> Email:
    page_url = build_sign_in_page_url(settings, {"churchId": str(church.id)})
    text = (
        "Hello,\n\n"
        f"{church.name}, {church.town}, has added you as {ROLE_DESCRIPTIONS[role]}.\n\n"
        "To get started:\n\n"
        f"1. Install the {get_app_name(church)} app on your phone.\n"
        "2. Open this link on the phone, or find Staff sign-in in the app's Settings:\n"
        f"   {page_url}\n"
        f'3. Enter {recipient} and tap "Email me a link".\n\n'
        "You don't need a password. If you weren't expecting this, you can ignore it.\n"
    )
    return Email(recipient, f"You can now publish for {church.name}", text)
