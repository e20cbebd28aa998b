import numpy as np


def hum(hertz=(200, 200), seconds=0.4, rate=24_000, peak=0.3, silence=0.5):
    """A vowel-like tone that glides through the given pitches, between silences."""
    place = np.linspace(0, 1, round(seconds * rate))
    turns = np.cumsum(np.interp(place, np.linspace(0, 1, len(hertz)), hertz)) / rate
    wave = sum(np.sin(2 * np.pi * k * turns) / k for k in range(1, 8))
    wave *= np.interp(place, [0, 0.05, 0.85, 1], [0, 1, 1, 0])
    return np.pad(peak * wave / np.abs(wave).max(), round(silence * rate)).astype("f4")
