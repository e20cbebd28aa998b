"""Brings assets/voice in line with the script."""

from . import takes, workers
from .script import Line
from .store import Store


def render(lines: list[Line], store: Store) -> None:
    stale = [line for line in lines if not store.has(line)]
    store.refuse_two_voices(lines, {line.id: _speaker(line) for line in stale})
    for orphan in store.remove_all_but({line.id for line in lines}):
        print(f"Removed {orphan}")
    store.save()
    if stale:
        takes.prepare()
    for line, clip in zip(
        stale, workers.each(takes.best, stale, "Rendered"), strict=True
    ):
        store.put(line, clip, _speaker(line), synthetic=True)
        store.save()
    print(f"Rendered {len(stale)} of {len(lines)} clips.")


def _speaker(line: Line) -> str:
    return f"Kokoro {takes.SPEAKERS[line.role].voice}"
