"""The emails that tell a requester the operator's decision."""

from belfry.adapters.email import Email
from belfry.church_requests.models import ChurchRequest
from belfry.churches.models import Church
from belfry.custom_apps.models import CustomAppRequest


def build_email(recipient: str, subject: str, *paragraphs: str) -> Email:
    return Email(recipient, subject, "\n\n".join(["Hello,", *paragraphs, "The Belfry team"]))


def build_church_added_email(request: ChurchRequest, church: Church) -> Email:
    return build_email(
        request.email,
        f"{church.name} is now on Belfry",
        f"Thank you for asking us to add {church.name}, {church.town}. It is now listed.",
        "Open Belfry, search for its name and tap Follow. Its news and events will appear there "
        "once its staff begin to post.",
    )


def build_church_rejected_email(request: ChurchRequest) -> Email:
    return build_email(
        request.email,
        f"Your request about {request.church_name}",
        f"Thank you for writing to us about {request.church_name}, {request.town}. "
        "We are sorry that we can’t do what you asked, for this reason:",
        str(request.rejection_reason),
        "If anything changes, you are welcome to ask again in the app.",
    )


def build_custom_app_approved_email(request: CustomAppRequest) -> Email:
    return build_email(
        request.email,
        f"We will make your app, {request.app_name}",
        f"Good news: we have approved your request for an app called {request.app_name}.",
        "We will write again about its icon and its listing in the app stores. Your news, events "
        "and lists stay as they are, and will appear in both apps.",
    )


def build_custom_app_rejected_email(request: CustomAppRequest) -> Email:
    return build_email(
        request.email,
        f"Your request for an app called {request.app_name}",
        "Thank you for asking for an app of your own. We are sorry that we can’t make it at the "
        "moment, for this reason:",
        str(request.rejection_reason),
        "You are welcome to ask again from the staff dashboard.",
    )
