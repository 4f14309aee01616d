import re


def find_token(text):
    """Return the sign-in code that stands on a line of its own in a mail's text."""
    return re.search(r"^[A-Z2-7]{4}(-[A-Z2-7]{4}){3}$", text, re.MULTILINE)[0]


async def verify_mailed_link(client, message):
    return await client.post("/auth/verify", json={"token": find_token(message.text)})
