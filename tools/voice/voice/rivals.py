"""What a kana or a word is most easily taken for."""

from itertools import chain, zip_longest

from .speech import morae, sounds

# Kana at the same place in two rows differ by one easily missed feature.
_NEAR_ROWS = """
    かきくけこ/がぎぐげご さしすせそ/ざじずぜぞ たちてと/だじでど
    ばびぶべぼ/ぱぴぷぺぽ しす/ちつ つ/ず らりるれろ/だじずでど
    はひふへほ/あいうえお ひ/し なにぬねの/まみむめも らりるれろ/なにぬねの
    やゆよわ/あうおあ かきくけこ/たちつてと まみむめも/ばびぶべぼ
    ぱぴぷぺぽ/たちつてと がぎぐげご/だじずでど わ/ば はひふへほ/ぱぴぷぺぽ
    さすせそ/はふへほ んんん/うむぬ あいう/おえお えゆ/ねよ やよわ/らろら
    ざぜぞ/だでど さすせそ/たつてと びじ/ぎび るれ/ぶべ めも/ぜぞ
    ぜぞ/べぼ やゆ/わる り/び
"""
_PAIRS = [
    pair for rows in _NEAR_ROWS.split() for pair in zip(*rows.split("/"), strict=True)
]
_FULL_SIZE = str.maketrans("ゃゅょぁぃぅぇぉ", "やゆよあいうえお")


def _near(mora: str) -> list[str]:
    kana, glide = mora[0], mora[1:]
    near = [b if a == kana else a for a, b in _PAIRS if kana in (a, b)]
    if not glide:
        return near
    swapped = [each + glide for each in near if each != "い" and glide in "ゃゅょ"]
    return [mora.translate(_FULL_SIZE), *swapped, glide.translate(_FULL_SIZE), kana]


def rivals(kana: str) -> list[str]:
    """Three texts that are one sound away, whether or not they are words.

    A lost ー, っ or ん comes first; then each mora's nearest neighbours in turn.
    """
    parts = morae(sounds(kana))
    swaps = [
        [
            "".join([*parts[:place], other, *parts[place + 1 :]])
            for other in ([""] if place and mora in "ーっん" else _near(mora))
        ]
        for place, mora in enumerate(parts)
    ]
    swaps.sort(key=lambda texts: len(texts) != 1)
    ordered = (sounds(text) for text in chain(*zip_longest(*swaps)) if text)
    return [text for text in dict.fromkeys(ordered) if text != sounds(kana)][:3]
