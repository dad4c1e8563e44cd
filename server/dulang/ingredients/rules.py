"""Loads and validates the rule files in `data/`. docs/ingredient-rules.md describes the format."""

import tomllib
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict

from dulang.ingredients.phrases import build_alternation, parse_phrases
from dulang.ingredients.schemas import FlagSeverity

DATA_DIRECTORY = Path(__file__).parent / "data"

Phrases = Annotated[tuple[str, ...], BeforeValidator(parse_phrases)]
SourceName = Literal["plant", "fish", "microbial", "synthetic", "halal", "imitation"]
QualifierName = Literal["flavour", "vinegar", "alcohol_free", "carrier", "other_meat"]


class RuleModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Translations(RuleModel):
    en: Phrases = ()
    ms: Phrases = ()
    id: Phrases = ()
    ja: Phrases = ()
    ko: Phrases = ()
    zh: Phrases = ()
    vi: Phrases = ()
    other: Phrases = ()

    def list_phrases(self) -> list[str]:
        return [phrase for field in Translations.model_fields for phrase in getattr(self, field)]

    def build_pattern(self) -> str:
        return build_alternation(self.list_phrases())


class Substance(Translations):
    title: str
    severity: FlagSeverity
    note: str
    numbers: Phrases = ()
    cleared_by: tuple[SourceName, ...] = ()
    doubtful_with: tuple[QualifierName, ...] = ()
    cleared_when: Literal["specified", "itemized"] | None = None


class Qualifier(RuleModel):
    title: str
    note: str
    before: Phrases = ()
    after: Phrases = ()
    parent: Phrases = ()


class ContextRules(RuleModel):
    negation_before: Translations
    negation_prefixes: Translations
    negation_after: Translations
    negation_after_exceptions: Translations
    conjunctions: Translations
    alternatives: Translations
    precaution_before: Translations
    precaution_after: Translations
    statement_openers: Translations
    allergen_statements: Translations
    explanations: Translations
    plant_origin_statements: Translations
    source_connectors: Translations
    additive_classes: Translations
    sources: dict[SourceName, Translations]
    qualifiers: dict[QualifierName, Qualifier]


class Vocabulary(RuleModel):
    neutral: Phrases
    words: Translations


class _SubstanceFile(RuleModel):
    substance: list[Substance]


class _AdditiveNumberFile(RuleModel):
    numbers: Phrases


ModelT = TypeVar("ModelT", bound=RuleModel)


def _load_file(path: Path, model: type[ModelT]) -> ModelT:
    return model.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))


SUBSTANCES = [
    substance
    for path in sorted((DATA_DIRECTORY / "substances").glob("*.toml"))
    for substance in _load_file(path, _SubstanceFile).substance
]
CONTEXT_RULES = _load_file(DATA_DIRECTORY / "context.toml", ContextRules)
EXCEPTIONS = _load_file(DATA_DIRECTORY / "exceptions.toml", Translations)
VOCABULARY = _load_file(DATA_DIRECTORY / "vocabulary.toml", Vocabulary)
UNFLAGGED_NUMBERS = _load_file(
    DATA_DIRECTORY / "unflagged-numbers.toml", _AdditiveNumberFile
).numbers
