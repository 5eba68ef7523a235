"""The format of a form template. `src/lib/forms/template.ts` is the app's view of the same JSON."""

from functools import cached_property
from typing import Literal, Self

from pydantic import BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

MAX_ANSWER_LENGTH = 4000

FieldType = Literal["text", "number", "select", "multiselect", "datetime", "position", "boolean"]
FieldBehavior = Literal[
    "addressLookup",
    "assignmentComplete",
    "duration",
    "furtherWork",
    "nextReportNumber",
    "nextVictimNumber",
    "nextWorksiteId",
    "triageCategory",
]


class TemplateModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", frozen=True)


class LocalizedText(TemplateModel):
    en: str = Field(min_length=1)
    es: str = Field(min_length=1)
    fr: str = Field(min_length=1)


class FieldOption(TemplateModel):
    value: str
    label: LocalizedText


class VisibilityCondition(TemplateModel):
    """One comparison against an earlier field of the same form, or of the same row."""

    field: str
    equals: bool | str | None = None
    greater_than: float | None = None
    includes: str | None = None

    @model_validator(mode="after")
    def check_single_operator(self) -> Self:
        operands = (self.equals, self.greater_than, self.includes)
        if sum(operand is not None for operand in operands) != 1:
            raise ValueError("visibleWhen needs exactly one of equals, greaterThan and includes")
        return self


class TemplateField(TemplateModel):
    key: str = Field(pattern=r"^[a-z][A-Za-z0-9]*$")
    type: FieldType
    label: LocalizedText
    paper_form_code: str | None = None
    required: bool = False
    help_text: LocalizedText | None = None
    required_hint: LocalizedText | None = None
    options: tuple[FieldOption, ...] = ()
    default_value: str | None = None
    defaults_to_now: bool = False
    min: float | None = None
    max: float | None = None
    is_integer: bool = False
    unit: str | None = None
    max_length: int = Field(default=MAX_ANSWER_LENGTH, gt=0, le=MAX_ANSWER_LENGTH)
    is_multiline: bool = False
    visible_when: VisibilityCondition | None = None
    after_field: str | None = None
    sensitive: bool = False
    behavior: FieldBehavior | None = None

    @cached_property
    def option_values(self) -> frozenset[str]:
        return frozenset(option.value for option in self.options)

    @model_validator(mode="after")
    def check_options(self) -> Self:
        if bool(self.options) != (self.type in ("select", "multiselect")):
            raise ValueError(f"{self.key}: select and multiselect, and no other type, have options")
        if len(self.option_values) != len(self.options):
            raise ValueError(f"{self.key}: option values are not unique")
        if self.default_value is not None and self.default_value not in self.option_values:
            raise ValueError(f"{self.key}: defaultValue {self.default_value} is not an option")
        return self


class SectionRepeat(TemplateModel):
    max_row_count: int = Field(gt=0)
    row_label: LocalizedText
    behavior: Literal["rowFromTriage"] | None = None


class TemplateSection(TemplateModel):
    """With `repeat`, the answers are a list of row objects under the section's key."""

    key: str = Field(pattern=r"^[a-z][A-Za-z0-9]*$")
    title: LocalizedText
    repeat: SectionRepeat | None = None
    fields: tuple[TemplateField, ...] = Field(min_length=1)


class FormTemplate(TemplateModel):
    id: str
    version: int = Field(ge=1)
    name: LocalizedText
    description: LocalizedText
    sections: tuple[TemplateSection, ...] = Field(min_length=1)

    @cached_property
    def top_level_fields(self) -> tuple[TemplateField, ...]:
        return tuple(
            field for section in self.sections if not section.repeat for field in section.fields
        )

    @cached_property
    def repeating_sections(self) -> tuple[TemplateSection, ...]:
        return tuple(section for section in self.sections if section.repeat)

    @model_validator(mode="after")
    def check_keys(self) -> Self:
        _check_field_references(self.top_level_fields)
        top_level_keys = {field.key for field in self.top_level_fields}
        for section in self.repeating_sections:
            if section.key in top_level_keys:
                raise ValueError(f"repeating section {section.key} has the key of a field")
            _check_field_references(section.fields)
        return self


def _check_field_references(fields: tuple[TemplateField, ...]) -> None:
    """Requires references to point backwards, so that one pass resolves them without cycles."""
    earlier_keys: set[str] = set()
    for field in fields:
        if field.key in earlier_keys:
            raise ValueError(f"field key {field.key} is not unique")
        for reference in (field.after_field, field.visible_when and field.visible_when.field):
            if reference and reference not in earlier_keys:
                raise ValueError(f"{field.key} refers to {reference}, which does not precede it")
        earlier_keys.add(field.key)
