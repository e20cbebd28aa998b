import numpy as np
import pytest
from tones import hum

from voice import audio, measures, pitch
from voice.measures import Sample
from voice.speech import parse


def sample(name, wave, speech="あ"):
    return Sample(name, speech, speech, audio.master(wave, 0.05))


@pytest.mark.parametrize(("peak", "silence"), [(0.02, 2), (0.9, 0.1), (0.3, 0)])
def test_mastering_evens_out_loudness_and_lead_in(peak, silence):
    clip = audio.master(hum(peak=peak, silence=silence), 0.05)
    wave = audio.decode(clip)
    start, end = np.array(audio.extent(wave)) / audio.RATE
    assert len(clip) % audio.FRAME_BYTES == 0
    assert set(clip[:: audio.FRAME_BYTES]) == {0xFF}
    assert start == pytest.approx(0.125, abs=0.01)
    assert end - start == pytest.approx(0.4, abs=0.02)
    assert audio.loudness(wave) == pytest.approx(audio.LOUDNESS, abs=0.7)


def test_a_spike_neither_clips_nor_leaves_the_take_quiet():
    take = hum(peak=0.1)
    take[16_000:16_004] = 0.9
    wave = sample("spiky", take).wave
    assert np.abs(wave).max() < 1
    assert audio.loudness(wave) == pytest.approx(audio.LOUDNESS, abs=0.7)


def test_room_noise_and_a_distant_click_are_trimmed():
    take = hum(silence=1)
    take += np.random.default_rng(0).normal(0, 0.002, len(take)).astype("f4")
    take[2000:2040] += 0.015
    assert sample("noisy", take).seconds == pytest.approx(0.4, abs=0.04)


def test_a_join_drops_only_silence():
    first, second = ("a-on", audio.master(hum(), 0)), ("b", audio.master(hum(), 0.05))
    assert len(audio.join([first, second])) == len(first[1] + second[1]) - 576
    assert audio.join([second, first]) == second[1] + first[1]
    assert not measures.pauses([[first, second]]).misses
    assert measures.pauses([[second, first]]).misses


@pytest.mark.parametrize(
    ("hertz", "speech"),
    [
        ((260, 260, 170, 160, 160), "な'まなまな"),
        ((220, 260, 260, 260, 160), "なまなま'な"),
        ((220, 260, 255, 250, 245), "なまなまな"),
    ],
)
def test_the_accent_measure_accepts_only_the_accent_spoken(hertz, speech):
    wave = hum(hertz, seconds=0.75)
    accents = ["な'まなまな", "なまなま'な", "なまなまな"]
    assert [each for each in accents if pitch.has_accent(wave, parse(each)[0])] == [
        speech
    ]


def test_a_long_vowel_that_is_not_longer_is_a_miss():
    short = sample("short", hum(seconds=0.3), "びる")
    right = sample("right", hum(seconds=0.45), "びーる")
    wrong = sample("wrong", hum(seconds=0.3), "びーる")
    assert measures.contrasts([short, right, wrong]).misses == ["wrong and short"]


def test_a_cut_off_ending_and_a_stray_sound_are_named():
    cut = sample("cut", np.pad(hum(silence=0)[:5000], 5000))
    stray = sample("stray", np.concatenate([hum(), hum(seconds=0.05, peak=0.1)]))
    misses = measures.cleanness([sample("clean", hum()), cut, stray]).misses
    assert misses == ["cut cut off", "stray stray sound"]
