"""A folder of clips, and the manifest that says what each one holds."""

import hashlib
import json
from dataclasses import asdict, dataclass
from pathlib import Path

from .paths import CLIPS, MANIFEST
from .script import Line


class Refusal(Exception):
    """Nothing was changed; the message says why, and what to do."""


@dataclass(frozen=True)
class Entry:
    id: str
    speech: str
    role: str
    pace: str
    speaker: str
    synthetic: bool
    digest: str
    """The start of the clip's SHA-256."""


def _entry(line: Line, clip: bytes, speaker: str, synthetic: bool) -> Entry:
    digest = hashlib.sha256(clip).hexdigest()[:12]
    return Entry(line.id, line.speech, line.role, line.pace, speaker, synthetic, digest)


class Store:
    def __init__(self, folder: Path) -> None:
        self._folder = folder
        # The app's manifest is kept apart, so that it does not ship.
        is_apps = folder.resolve() == CLIPS
        self._manifest = MANIFEST if is_apps else folder / MANIFEST.name
        saved = self._manifest.read_bytes() if self._manifest.exists() else b""
        entries = [Entry(**json.loads(row)) for row in saved.splitlines()]
        self.entries = {entry.id: entry for entry in entries}

    def read(self, name: str) -> bytes:
        return self._path(name).read_bytes()

    def has(self, line: Line) -> bool:
        """Whether the line's clip is there, and says what the line now says."""
        entry = self.entries.get(line.id)
        if not entry or not self._path(line.id).exists():
            return False
        return entry == _entry(line, self.read(line.id), entry.speaker, entry.synthetic)

    def refuse_two_voices(
        self, lines: list[Line], new_speakers: dict[str, str]
    ) -> None:
        """Checks the kana, words and numbers as they would be with these new clips."""
        speakers = {
            name: entry.speaker for name, entry in self.entries.items()
        } | new_speakers
        voiced: dict[str, list[str]] = {}
        for line in lines:
            if line.in_one_voice and line.id in speakers:
                voiced.setdefault(speakers[line.id], []).append(line.id)
        if len(voiced) > 1:
            shares = [
                f"{speaker} ({len(names)}): {' '.join(names)}"
                for speaker, names in voiced.items()
            ]
            reason = (
                "Kana, words, numbers, times and dates would be in two voices, as "
                "listed above. Import takes of one speaker for all of them."
            )
            raise Refusal("\n\n".join([*shares, reason]))

    def put(self, line: Line, clip: bytes, speaker: str, synthetic: bool) -> None:
        self._folder.mkdir(parents=True, exist_ok=True)
        self._path(line.id).write_bytes(clip)
        self.entries[line.id] = _entry(line, clip, speaker, synthetic)

    def remove_all_but(self, names: set[str]) -> list[str]:
        found = {*self.entries, *(path.stem for path in self._folder.glob("*.mp3"))}
        orphans = sorted(found - names)
        for name in orphans:
            self._path(name).unlink(missing_ok=True)
            self.entries.pop(name, None)
        return orphans

    def save(self) -> None:
        rows = [
            json.dumps(asdict(entry), ensure_ascii=False) + "\n"
            for _, entry in sorted(self.entries.items())
        ]
        draft = self._manifest.with_suffix(".draft")
        draft.write_text("".join(rows), encoding="utf-8")
        draft.replace(self._manifest)

    def _path(self, name: str) -> Path:
        return self._folder / f"{name}.mp3"
