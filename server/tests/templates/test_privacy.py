from sectormark.templates.privacy import redact_form_values


def test_keeps_ordinary_answers() -> None:
    values = {"worksiteId": "B-1", "missingCount": 0, "position": {"lat": 1, "lon": 2}}

    assert redact_form_values(values) == values


def test_removes_victim_identity_and_the_recipient() -> None:
    values = {
        "condition": "live",
        "victimName": "Ayşe Demir",
        "victimNationality": "Turkish",
        "victimGender": "Female",
        "victimAge": "34",
        "recipientContact": "Dr Kaya, 555 0100",
    }

    assert redact_form_values(values) == {"condition": "live"}


def test_removes_a_key_that_no_template_knows() -> None:
    assert redact_form_values({"sector": "B", "nextOfKin": "Mehmet"}) == {"sector": "B"}


def test_removes_an_unknown_key_inside_a_row() -> None:
    values = {"worksites": [{"worksiteId": "B-1", "ownerName": "Mehmet"}]}

    assert redact_form_values(values) == {"worksites": [{"worksiteId": "B-1"}]}


def test_removes_rows_of_the_wrong_shape() -> None:
    assert redact_form_values({"worksites": {"victimName": "Ayşe Demir"}}) == {}


def test_does_not_modify_its_argument() -> None:
    values = {"victimName": "Ayşe Demir"}

    redact_form_values(values)

    assert values == {"victimName": "Ayşe Demir"}
