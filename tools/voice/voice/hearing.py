"""The measures of the audit that ask a recogniser. Each returns a fault or ""."""

import re
import unicodedata

import pyopenjtalk
from rapidfuzz.distance import Levenshtein

from . import whisper
from .measures import Sample
from .speech import morae, sounds

REPORTER = "small"


def _pronounced(text: str) -> str:
    plain = re.sub(r"(?<=\d)[, ]+(?=\d{3})", "", unicodedata.normalize("NFKC", text))
    return sounds(pyopenjtalk.g2p(plain, kana=True)) if plain.strip() else ""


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


def mistaken(sample: Sample) -> str:
    own, rival, text = whisper.listener(REPORTER).contest(sample.clip, sample.speech)
    return "" if own > rival else f"{sample.name} as {text}"


def word_faults(sample: Sample) -> tuple[str, str]:
    return misheard(sample), mistaken(sample)


def value_faults(job: tuple[Sample, list[str]]) -> tuple[str, str]:
    """Whether a number, time or date is misheard, and whether a rival beats it."""
    sample, rivals = job
    text, errors = _transcribe(sample)
    winner = max(
        [*rivals, sample.written],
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
