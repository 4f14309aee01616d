"""Requests that the tests of this directory share. The default month is open for reports."""


async def get_overview(client, month="2026-03", **parameters):
    response = await client.get("/admin/reports", params={"month": month} | parameters)
    return response.raise_for_status().json()


async def get_publisher_studies(client, *months):
    overviews = [await get_overview(client, month) for month in months]
    return [overview["totals"]["publisher"]["studies"] for overview in overviews]


async def close_month(client, month="2026-03", **fields):
    return await client.put(f"/admin/closed-months/{month}", json=fields)


async def reopen_month(client, month="2026-03"):
    return await client.delete(f"/admin/closed-months/{month}")


async def enter_report(client, member, month="2026-03", **fields):
    body = {
        "participated": True,
        "hours": 0,
        "returnVisits": 0,
        "studies": 1,
        "reportingRole": "publisher",
        "handedInOn": "2026-04-05",
    }
    return await client.put(f"/admin/members/{member.id}/reports/{month}", json=body | fields)


async def send_own_report(client, status, updated_at):
    body = {"month": "2026-03", "participated": True, "hours": 0, "returnVisits": 0, "studies": 1}
    response = await client.post(
        "/reports", json=body | {"status": status, "updatedAt": updated_at}
    )
    response.raise_for_status()


async def pull_changes(client, since=0):
    return (await client.get("/sync/pull", params={"since": since})).json()
