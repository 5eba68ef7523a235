from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner, Result

from sectormark.cli import main
from sectormark.settings import Settings
from tests.support.api import (
    PASSWORD,
    Account,
    Member,
    create_unique_email,
    get_error,
    refresh_tokens,
    sign_in,
)
from tests.support.ports import find_free_port
from tests.support.postgres import create_empty_database
from tests.support.records import create_form, create_jpeg, create_photo_reference


def create_team(cli: CliRunner, email: str, *options: str, stdin: str | None = None) -> Result:
    arguments = ["create-team", "--name", "NZL01", "--admin-email", email, *options]
    return cli.invoke(main, arguments, input=stdin)


def read_password(result: Result) -> str:
    return result.stdout.split("Password: ")[1].splitlines()[0]


def test_prints_the_team_code_last(cli: CliRunner, account: Account) -> None:
    code = create_team(cli, create_unique_email()).stdout.splitlines()[-1]

    assert account.join_team(code).json()["team"]["name"] == "NZL01"


def test_makes_an_existing_account_the_admin(cli: CliRunner, account: Account) -> None:
    create_team(cli, account.email.upper())

    assert sign_in(account.client, account.email).json()["user"]["role"] == "teamAdmin"


def test_creates_the_admin_account_with_a_random_password(
    cli: CliRunner, client: TestClient
) -> None:
    email = create_unique_email()

    password = read_password(create_team(cli, email))

    assert sign_in(client, email, password).json()["user"]["role"] == "teamAdmin"


def test_takes_the_admin_password_from_standard_input(cli: CliRunner, client: TestClient) -> None:
    email = create_unique_email()

    create_team(cli, email, "--password-stdin", stdin=f"{PASSWORD}\n")

    assert sign_in(client, email).status_code == 200


def test_leaves_a_stranger_no_way_to_register_the_admin_email(
    cli: CliRunner, client: TestClient
) -> None:
    email = create_unique_email()
    create_team(cli, email)

    body = {"email": email, "password": PASSWORD, "displayName": "Stranger"}

    assert get_error(client.post("/api/v1/auth/sign-up", json=body)) == (409, "email_taken")


def test_names_an_invalid_option(cli: CliRunner) -> None:
    result = create_team(cli, "no at sign")

    assert (result.exit_code, "--admin-email" in result.stderr) == (1, True)


def test_resets_a_password_and_signs_the_account_out(cli: CliRunner, account: Account) -> None:
    result = cli.invoke(main, ["reset-password", "--email", account.email])

    assert sign_in(account.client, account.email, read_password(result)).status_code == 200
    assert refresh_tokens(account.client, account.refresh_token).status_code == 401


def test_changes_the_epoch_after_a_restore(cli: CliRunner, member: Member) -> None:
    epoch = member.get_json("/changes")["databaseEpoch"]

    cli.invoke(main, ["mark-restored"])

    assert member.get_json("/changes")["databaseEpoch"] != epoch


def test_marks_a_photo_pending_if_the_restore_lacks_its_file(
    cli: CliRunner,
    member: Member,
    settings: Settings,
    tmp_path: Path,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    photo = create_photo_reference()
    form = create_form(photos=[photo])
    member.store_records(form)
    with monkeypatch.context() as patch:
        patch.setattr(settings, "media_directory", tmp_path)
        member.upload_photo(photo["id"], create_jpeg()).raise_for_status()

    cli.invoke(main, ["mark-restored"])

    assert member.read_record(form)["photos"][0]["remotePath"] is None


def test_keeps_every_photo_if_a_restore_is_marked_with_a_wrong_media_directory(
    cli: CliRunner, member: Member, tmp_path: Path
) -> None:
    photo = create_photo_reference()
    form = create_form(photos=[photo])
    member.store_records(form)
    member.upload_photo(photo["id"], create_jpeg()).raise_for_status()

    result = cli.invoke(main, ["mark-restored"], env={"MEDIA_DIRECTORY": str(tmp_path / "absent")})

    assert "MEDIA_DIRECTORY" in result.stderr
    assert member.read_record(form)["photos"][0]["remotePath"] is not None


def test_migrates_a_current_database_without_error(cli: CliRunner) -> None:
    assert cli.invoke(main, ["migrate"]).exit_code == 0


def test_refuses_to_serve_a_database_that_is_not_migrated(cli: CliRunner) -> None:
    with create_empty_database() as database_url:
        result = cli.invoke(main, ["serve"], env={"DATABASE_URL": database_url})

    assert 'Run "sectormark migrate"' in result.stderr


@pytest.mark.parametrize(
    ("environment", "expected_message"),
    [
        ({"DATABASE_URL": None}, "DATABASE_URL Field required"),
        ({"DATABASE_URL": "sqlite:///x"}, "must start with postgresql://"),
        ({"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/x"}, "Cannot connect"),
        ({"SECRET_KEY": "short"}, "SECRET_KEY"),
        ({"SMTP_HOST": "127.0.0.1", "SMTP_FROM": None}, "SMTP_FROM is required"),
        ({"MAPBOX_TOKEN": "sk.secret"}, "must be a public token"),
    ],
)
def test_names_the_setting_that_is_wrong(
    cli: CliRunner, environment: dict[str, str | None], expected_message: str
) -> None:
    result = cli.invoke(main, ["migrate"], env=environment)

    assert (result.exit_code, expected_message in result.stderr) == (1, True)
