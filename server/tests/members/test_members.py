import asyncio

import pytest

from sheaf.members import guards


def list_periods(response):
    return [tuple(period.values()) for period in response.json()["roleHistory"]]


async def test_list_has_own_active_and_removed_members_in_name_order(
    factory, congregation, secretary, secretary_client
):
    await factory.create_member(congregation, display_name="Zoe", active=False)
    await factory.create_member(congregation, display_name="Émile")
    await factory.create_member(await factory.create_congregation(), display_name="Stranger")

    response = await secretary_client.get("/admin/members")

    names = [member["displayName"] for member in response.json()]
    assert names == ["Émile", secretary.display_name, "Zoe"]


async def test_member_without_an_address_reports_on_paper(secretary_client, mailer):
    response = await secretary_client.post("/admin/members", json={"displayName": "Agnes Holt"})

    assert response.json()["accessStatus"] == "paper"
    assert mailer.messages == []


async def test_first_report_month_defaults_to_the_month_due_next(secretary_client):
    response = await secretary_client.post("/admin/members", json={"displayName": "Agnes Holt"})

    assert response.json()["firstReportMonth"] == "2026-03"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"role": "publisher"}, ("publisher", None)),
        ({"role": "assistant"}, ("assistant", 30)),
        ({"role": "regular"}, ("regular", 50)),
        ({"role": "regular", "monthlyGoalHours": None}, ("regular", None)),
        ({"role": "publisher", "reportingRole": "regular"}, ("publisher", None)),
        ({"role": "secretary"}, ("publisher", None)),
        ({"role": "secretary", "reportingRole": "regular"}, ("regular", 50)),
    ],
)
async def test_role_sets_the_reporting_role_and_default_goal(secretary_client, fields, expected):
    response = await secretary_client.post("/admin/members", json={"displayName": "A"} | fields)

    assert (response.json()["reportingRole"], response.json()["monthlyGoalHours"]) == expected


async def test_member_limit_is_enforced(secretary_client, member, monkeypatch):
    monkeypatch.setattr(guards, "MAX_MEMBERS", 2)

    response = await secretary_client.post("/admin/members", json={"displayName": "Agnes Holt"})

    assert (response.status_code, response.json()["code"]) == (409, "member_limit_exceeded")


async def test_role_change_applies_from_the_current_month(secretary_client, member):
    response = await secretary_client.patch(f"/admin/members/{member.id}", json={"role": "regular"})

    assert list_periods(response) == [("2025-01", "publisher", None), ("2026-04", "regular", 50)]


async def test_rename_keeps_a_change_planned_for_a_later_month(secretary_client, member):
    url = f"/admin/members/{member.id}"
    await secretary_client.patch(url, json={"monthlyGoalHours": 10, "fromMonth": "2026-09"})

    response = await secretary_client.patch(url, json={"displayName": "Ruth"})

    assert list_periods(response) == [("2025-01", "publisher", None), ("2026-09", "publisher", 10)]


@pytest.mark.parametrize(("body", "expected"), [({}, "Group 1"), ({"groupName": None}, None)])
async def test_only_null_clears_the_group(factory, congregation, secretary_client, body, expected):
    member = await factory.create_member(congregation, group_name="Group 1")

    response = await secretary_client.patch(f"/admin/members/{member.id}", json=body)

    assert response.json()["groupName"] == expected


async def test_promotion_holds_from_the_next_request(secretary_client, member, member_client):
    before = await member_client.get("/admin/members")
    await secretary_client.patch(f"/admin/members/{member.id}", json={"role": "secretary"})
    after = await member_client.get("/admin/members")

    assert (before.status_code, after.status_code) == (403, 200)


async def test_removal_holds_from_the_next_request(secretary_client, member, member_client):
    await secretary_client.delete(f"/admin/members/{member.id}")

    assert (await member_client.get("/sync/pull?since=0")).json()["code"] == "not_a_member"


async def test_restored_member_has_their_session_and_records(
    factory, secretary_client, member, member_client
):
    await factory.create_log_entry(member)
    await secretary_client.delete(f"/admin/members/{member.id}")

    await secretary_client.patch(f"/admin/members/{member.id}", json={"active": True})

    assert len((await member_client.get("/sync/pull?since=0")).json()["logEntries"]) == 1


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("DELETE", "/admin/members/{id}", None),
        ("PATCH", "/admin/members/{id}", {"role": "publisher"}),
        ("PATCH", "/admin/members/{id}", {"active": False}),
        ("POST", "/deletion-requests", None),
    ],
)
async def test_last_secretary_who_has_signed_in_stays(
    factory, congregation, secretary, secretary_client, method, path, body
):
    await factory.create_member(congregation, "secretary", first_signed_in_at=None)

    response = await secretary_client.request(method, path.format(id=secretary.id), json=body)

    assert (response.status_code, response.json()["code"]) == (409, "last_secretary")


async def test_two_secretaries_cannot_step_down_at_once(
    factory, congregation, create_client, member
):
    secretaries = [await factory.create_member(congregation, "secretary") for _ in range(2)]
    requests = [
        (await create_client(secretary)).patch(
            f"/admin/members/{secretary.id}", json={"role": "publisher"}
        )
        for secretary in secretaries
    ]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("PATCH", ""), ("DELETE", ""), ("POST", "/invitation"), ("POST", "/deletion-request")],
)
async def test_another_congregations_member_is_not_found(factory, secretary_client, method, suffix):
    other_congregation_member = await factory.create_member(await factory.create_congregation())

    response = await secretary_client.request(
        method, f"/admin/members/{other_congregation_member.id}{suffix}", json={}
    )

    assert response.status_code == 404


async def test_members_pull_changed_congregation_settings(secretary_client, member_client):
    settings = {"name": "Lakeside", "deadlineDay": 6, "timezone": "Europe/London"}

    await secretary_client.patch("/admin/congregation", json=settings)

    congregation = (await member_client.get("/sync/pull?since=0")).json()["congregation"]
    assert congregation.items() >= settings.items()


@pytest.mark.parametrize("body", [{"deadlineDay": 29}, {"timezone": "Mars/Base"}, {"name": " "}])
async def test_invalid_congregation_setting_is_refused(secretary_client, body):
    assert (await secretary_client.patch("/admin/congregation", json=body)).status_code == 422
