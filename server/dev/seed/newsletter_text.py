"""The seed newsletter's articles, page by page. A tab separates the columns of a table row."""

TITLE = "Parish News"
SUBTITLE = "Services, notices and dates for the week ahead"
FOOTER = "Church office: 01632 960142  ·  office@example.org"

FIRST_PAGE = {
    "Forty-two boxes of kindness": [
        "Thank you to everyone who added a tin, a packet or a jar to last month’s collection. "
        "Together we filled 42 boxes, our best total yet, and they were all delivered by Tuesday "
        "lunchtime. The food bank is now short of tinned fruit, rice and long-life milk; the "
        "basket is in the porch.",
    ],
    "This Sunday": [
        "8:00 am\tHoly Communion",
        "10:30 am\tMorning Worship, with children’s groups",
        "12:15 pm\tCommunity lunch in the hall",
    ],
}

LATER_PAGES = [
    {
        "A letter from the minister": [
            "Dear friends,",
            "When the boiler gave up in the coldest week of the year, I expected empty pews. "
            "Instead you came in hats and scarves, with flasks and spare blankets for whoever "
            "happened to be sitting beside you. I have seldom known the church feel warmer.",
            "The new boiler is in, and the blankets have gone home. I hope that we keep the habit "
            "of looking along the row to see who might need one. If you know someone who has "
            "not been able to get out lately, please tell the office, and one of us will call.",
            "With every blessing, Ruth",
        ],
        "Readings": [
            "Old Testament\tIsaiah 58, verses 6 to 11",
            "Psalm\tPsalm 112",
            "Epistle\tHebrews 13, verses 1 to 8",
            "Gospel\tMatthew 5, verses 13 to 20",
        ],
        "In our prayers": [
            "Please pray for all who are unwell at home or in hospital, for those who care for "
            "them, and for the staff and children of our primary school. This week we remember "
            "the people of Orchard Lane, Mill Row and Station Road.",
        ],
    },
    {
        "The week ahead": [
            "Monday\tToddler group, 9:30 am in the hall",
            "Tuesday\tCoffee and conversation, 10:30 am",
            "Wednesday\tEvening Prayer, 7:00 pm",
            "Thursday\tChoir rehearsal, 7:30 pm in the side chapel",
            "Friday\tYouth bowling night, 6:30 pm from the car park",
        ],
        "Next Sunday’s rota": [
            "Welcome\tMargaret and David",
            "Readers\tSamuel and Joan",
            "Flowers\tPatricia",
            "Tea and coffee\tThe youth group",
        ],
        "Notices": [
            "The hall is free for hire on Saturday afternoons. Ask at the office for the charges.",
            "A pair of reading glasses and a green umbrella are waiting for their owners.",
            "Please send items for next week’s newsletter by noon on Wednesday. Large-print "
            "copies are at the back of church.",
        ],
    },
]
