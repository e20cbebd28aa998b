"""The measures of the audit that ask a recogniser. Each returns a fault or ""."""

import re
import unicodedata

import pyopenjtalk
from rapidfuzz.distance import Levenshtein

from . import whisper
from .measures import Sample
from .rivals import rivals
from .speech import morae, sounds

REPORTER = "small"


def _pronounced(text: str) -> str:
    plain = re.sub(r"(?<=\d)[, ]+(?=\d{3})", "", unicodedata.normalize("NFKC", text))
    return sounds(pyopenjtalk.g2p(plain, kana=True)) if plain.strip() else ""


def neighbours(speech: str, among: set[str]) -> list[str]:
    """The three other words of a set that differ from this one in the fewest kana."""
    own = sounds(speech)
    others = sorted(among - {own})
    return sorted(others, key=lambda other: Levenshtein.distance(own, other))[:3]


def _transcribe(sample: Sample) -> tuple[str, int]:
    """The transcript, and by how many morae it sounds unlike the sample's text."""
    text = whisper.listener(REPORTER).transcribe(sample.clip, in_kana=False)
    right = [_pronounced(sample.written), sounds(sample.speech)]
    heard = morae(_pronounced(text))
    return text, min(Levenshtein.distance(heard, morae(each)) for each in right if each)


def misheard(sample: Sample) -> str:
    """Neither the ordinary transcript nor the one held to kana sounds like it."""
    text, errors = _transcribe(sample)
    kana = whisper.listener(REPORTER).transcribe(sample.clip, in_kana=True)
    if not errors or sounds(kana.split("。")[0]) == sounds(sample.speech):
        return ""
    return f"{sample.name} as {text[:20]}"


def _mistaken(sample: Sample, others: list[str]) -> str:
    listener = whisper.listener(REPORTER)
    winner = max(
        [*others, sample.speech], key=lambda text: listener.fit(sample.clip, text)
    )
    return "" if winner == sample.speech else f"{sample.name} as {winner}"


def word_faults(job: tuple[Sample, list[str]]) -> tuple[str, str, str]:
    """Misheard; beaten by a text one sound away; beaten by a neighbour."""
    sample, neighbours = job
    return (
        misheard(sample),
        _mistaken(sample, rivals(sample.speech)),
        _mistaken(sample, neighbours),
    )


def value_faults(job: tuple[Sample, list[str]]) -> tuple[str, str]:
    """Whether a number, time or date is misheard, and whether a rival beats it."""
    sample, others = job
    text, errors = _transcribe(sample)
    winner = max(
        [*others, sample.written],
        key=lambda each: whisper.listener(REPORTER).score(
            sample.clip, each.replace(",", ""), in_kana=False
        ),
    )
    return (
        f"{sample.written} as {text[:20]}" if errors else "",
        "" if winner == sample.written else f"{sample.written} as {winner}",
    )


def sentence_errors(sample: Sample) -> tuple[str, int]:
    """The fault, and the number of wrong morae."""
    text, errors = _transcribe(sample)
    return f"{sample.name} ({sample.written}) as {text[:60]}" if errors else "", errors
