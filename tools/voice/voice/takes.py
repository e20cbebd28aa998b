"""The synthetic speakers, and the choice between takes of a line."""

from . import audio, kokoro, pitch, whisper
from .script import Line
from .speech import morae, parse
from .synth import Speaker, Take, speak

SPEAKERS = {
    "main": Speaker("jf_alpha", floor=180, span=10.5),
    "second": Speaker("jm_kumo", floor=86, span=10),
}
PICKER = "base"
"""The Whisper that picks takes. The audit reports with another."""

_BEATS = {"careful": 0.15, "easy": 0.14, "natural": 0.12}
_WORD_TAKES = [
    Take(),
    Take(ending="ʔ", hold=4, stretch=1.05),
    Take(hold=2, stretch=1.1, seed=1),
    Take(ending="ʔ", hold=1, seed=2),
]
_MORA_TAKES = [
    Take(ending="ʔ", hold=4, stretch=1.3),
    Take(ending="ʔ", hold=1, stretch=1.25),
    Take(hold=2, stretch=1.15),
    Take(ending="ʔ", hold=3, stretch=1.15, seed=1),
]
_CLEAR_LEAD = 1.0
"""How far a word must beat its rivals, in log probability, to need no retake."""


def prepare() -> None:
    kokoro.prepare([speaker.voice for speaker in SPEAKERS.values()])
    whisper.prepare(PICKER)


def candidates(line: Line) -> list[Take]:
    return _MORA_TAKES if len(morae(line.speech)) == 1 else _WORD_TAKES


def record(line: Line, take: Take) -> bytes:
    wave = speak(
        line.speech, SPEAKERS[line.role], _BEATS[line.pace], take, line.goes_on
    )
    return audio.master(wave, line.tail)


def best(line: Line) -> bytes:
    """A sentence's first take, a word's first clear one, or a kana's clearest."""
    if not line.in_one_voice:
        return record(line, Take())
    word, *more = parse(line.speech)
    judged = []
    for take in candidates(line):
        clip = record(line, take)
        accented = bool(more) or pitch.has_accent(audio.decode(clip), word)
        own, rival, _ = whisper.listener(PICKER).contest(clip, line.speech)
        lead = own - rival
        if accented and lead > _CLEAR_LEAD and len(morae(line.speech)) > 1:
            return clip
        judged.append((accented, min(lead, 3) + own / 2, clip))
    return max(judged)[-1]
