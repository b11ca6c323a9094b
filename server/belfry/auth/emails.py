from datetime import timedelta

from belfry.adapters.email import Email
from belfry.auth.models import MagicLinkPurpose

PURPOSE_PHRASES = {
    MagicLinkPurpose.SIGN_IN: "Sign in to",
    MagicLinkPurpose.RESET_PASSWORD: "Choose a new password for",
}


def build_magic_link_email(
    recipient: str,
    purpose: MagicLinkPurpose,
    *,
    app_name: str,
    page_url: str,
    code: str,
    lifetime: timedelta,
) -> Email:
    subject = f"{PURPOSE_PHRASES[purpose]} {app_name}"
    text = (
        "Hello,\n\n"
        f"{subject} by opening this link on your phone:\n\n"
        f"{page_url}\n\n"
        "Reading this on a computer? Type this code into the app instead:\n\n"
        f"{code}\n\n"
        f"You can use the link or the code once, within {lifetime // timedelta(minutes=1)} "
        "minutes. Don't share them with anyone.\n\n"
        "If you didn't ask for this email, you can ignore it.\n"
    )
    return Email(recipient, subject, text)


def build_password_changed_email(recipient: str) -> Email:
    text = (
        "Hello,\n\n"
        "Your staff account has a new password, and any other phones have been signed out.\n\n"
        'If this wasn\'t you, open Staff sign-in in the app and tap "Forgot your password?".\n'
    )
    return Email(recipient, "Your staff account has a new password", text)
