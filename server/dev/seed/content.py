"""Invented churches, lists, links and posts."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from belfry.churches.fields import ChurchFields

# Also the churchId of brands/example.
SHOWCASE_CHURCH_ID = UUID("6f1d3c52-8a47-4b0e-9c35-2d7e5a91b4c8")
SHOWCASE_FIELDS = ChurchFields(
    name="Grace Community Church",
    town="Harrogate",
    country="GB",
    time_zone="Europe/London",
    suburb="Bilton",
    postcode="HG1 4AB",
    address="12 Orchard Lane",
    phone="01632 960142",
    email="office@example.org",
    website="https://example.org",
    service_times="Sunday 8:00 am, Holy Communion\n"
    "Sunday 10:30 am, Morning Worship with children’s groups\n"
    "Wednesday 7:00 pm, Evening Prayer",
    latitude=54.0081,
    longitude=-1.5347,
)

OTHER_CHURCHES = [
    ChurchFields(
        name=name, town=town, country=country, time_zone=zone, postcode=postcode, address=address
    )
    for name, address, town, postcode, country, zone in [
        ("St Mary’s, Millbrook", "Church Walk", "Leeds", "LS1 4AB", "GB", "Europe/London"),
        ("St Mary the Virgin", "2 Abbey Close", "Ludlow", "SY8 1ZZ", "GB", "Europe/London"),
        ("St Aidan’s by the Sea", "Harbour Road", "Whitby", "YO21 9ZZ", "GB", "Europe/London"),
        ("Riverside Methodist Church", "40 Ferry Street", "York", "YO1 9ZZ", "GB", "Europe/London"),
        ("Holy Trinity, Larkfield", "The Green", "Bath", "BA1 9ZZ", "GB", "Europe/London"),
        ("St Brigid’s Parish", "Quay Road", "Galway", "H91 ZZ99", "IE", "Europe/Dublin"),
        ("Iglesia San José", "810 Alder Avenue", "Fresno", "93701", "US", "America/Los_Angeles"),
        ("Cedar Hill Baptist Church", "77 Cedar Hill", "Peoria", "61602", "US", "America/Chicago"),
        ("Good Shepherd Lutheran", "5 Lake Drive", "Duluth", "55802", "US", "America/Chicago"),
        ("Wattle Grove Uniting", "9 Wattle Parade", "Orange", "2800", "AU", "Australia/Sydney"),
        ("St Luke’s on the Hill", "31 Kowhai Street", "Nelson", "7010", "NZ", "Pacific/Auckland"),
    ]
]

JOIN_CODE = "CANDLE27"
PRIVATE_LIST_NAME = "Church council"
LIST_DESCRIPTIONS = {
    "General": "Notices and the weekly newsletter",
    "Youth": "Clubs, trips and news for ages 11 to 18",
    "Choir": "Rehearsals and music lists",
    PRIVATE_LIST_NAME: "Agendas and minutes for council members",
}

LINKS = {
    "Watch Sunday’s service": "https://example.org/live",
    "Give online": "https://giving.example.org",
    "Book the church hall": "https://example.org/hall",
    "Daily readings": "https://readings.example.org",
}


@dataclass(frozen=True)
class SeedPost:
    list_name: str
    age: timedelta
    title: str
    body: str
    pinned: bool = False


NEWSLETTER_TITLE = "This week’s newsletter"
PHOTO_POST_TITLE = "Thank you for the food bank collection"

WELCOME_POST = SeedPost(
    "General",
    timedelta(days=9),
    "Welcome to our church app",
    "You will find our notices, the weekly newsletter and the calendar here.\n\n"
    "Everyone is welcome on **Sunday morning**. Stay for tea and coffee afterwards.",
)

SHOWCASE_POSTS = [
    SeedPost(
        "General",
        timedelta(days=2),
        "Community lunch after Sunday’s service",
        "Join us in the hall at **12:15** for soup, bread and pudding. There is no charge and no "
        "need to book.\n\nIf you can help, we still need:\n\n- two people to serve\n"
        "- one driver for a lift from Bilton\n- anyone who enjoys washing up\n\n"
        "> Do not forget to show hospitality to strangers.\n\n"
        "Tell the office about any allergies, or see https://example.org/lunch.",
        pinned=True,
    ),
    SeedPost(
        "General",
        timedelta(hours=2),
        NEWSLETTER_TITLE,
        "Readings, the rota and all of this week’s notices are in the newsletter. "
        "Large-print copies are at the back of church.",
    ),
    SeedPost(
        "Youth",
        timedelta(hours=7),
        "Bowling night: forms due on Friday",
        "We leave from the car park at 6:30 pm and are back by 9. Please bring a signed consent "
        "form and £5.\n\nFriends are very welcome.",
    ),
    SeedPost(
        "General",
        timedelta(days=1, hours=3),
        PHOTO_POST_TITLE,
        "Together we filled **42 boxes** for local families. The food bank is now short of "
        "tinned fruit, rice and long-life milk; the basket is in the porch.",
    ),
    SeedPost(
        "Choir",
        timedelta(days=3),
        "Rehearsal moves to the side chapel",
        "The organ is being tuned on Thursday, so we will meet in the side chapel at the usual "
        "time.\nPlease bring the green folder.",
    ),
    SeedPost(
        PRIVATE_LIST_NAME,
        timedelta(days=4),
        "Agenda for the next council meeting",
        "1. Minutes of the last meeting\n2. Quotes for the roof\n3. Hall hire charges",
    ),
    SeedPost(
        "General",
        timedelta(days=6),
        "The heating is working again",
        "Thank you for your patience, and for the blankets. The new boiler was fitted on Tuesday.",
    ),
    WELCOME_POST,
]
