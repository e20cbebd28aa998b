"""Where the pitch of a recorded word falls, with no knowledge of how it was made."""

import numpy as np
import parselmouth
from numpy.typing import NDArray
from scipy.ndimage import median_filter

from . import audio
from .speech import Phrase

_FALL = 4.5
"""Semitones. A flat word drifts down by less."""


def track(wave: audio.Wave) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """The times and semitones of the voiced frames, without octave slips."""
    sound = parselmouth.Sound(wave.astype(float), audio.RATE)
    rough = sound.to_pitch(0.005, 60, 500).selected_array["frequency"]
    if not rough.any():
        return np.empty(0), np.empty(0)
    usual = np.median(rough[rough > 0])
    pitch = sound.to_pitch(0.005, max(usual / 1.9, 55), usual * 1.7)
    hertz = pitch.selected_array["frequency"]
    return pitch.xs()[hertz > 0], median_filter(12 * np.log2(hertz[hertz > 0]), 13)


def fall(wave: audio.Wave, morae: int) -> float | None:
    """How many morae into the word the pitch is half-way down; None if it stays up."""
    times, tones = track(wave)
    if not len(tones):
        return None
    peak, last = int(tones.argmax()), float(np.median(tones[-8:]))
    if tones[peak] - last < _FALL:
        return None
    middle = (tones[peak] + last) / 2
    below = peak + int(np.argmax(tones[peak:] < middle))
    # Between two frames, since the pitch may fall while a consonant is voiceless.
    half_way = (times[below - 1] + times[below]) / 2
    start, end = np.array(audio.extent(wave)) / audio.RATE
    return float((half_way - start) / (end - start) * morae)


def has_accent(wave: audio.Wave, word: Phrase) -> bool:
    """The fall is within the mora after the accent, give or take half a mora.

    A word that is flat, or accented on its last mora, must not fall.
    """
    place = fall(wave, len(word.morae))
    if not 0 < word.accent < len(word.morae):
        return place is None
    return place is not None and -0.5 <= place - word.accent <= 1.5
