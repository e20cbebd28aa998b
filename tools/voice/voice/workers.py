import os
import sys
from collections.abc import Callable, Iterator, Sequence
from multiprocessing import get_context
from typing import TypeVar

T = TypeVar("T")
R = TypeVar("R")


def each(work: Callable[[T], R], jobs: Sequence[T], label: str) -> Iterator[R]:
    """Results in order, from VOICE_JOBS processes (3) of one thread each."""
    if not jobs:
        return
    with get_context("spawn").Pool(int(os.environ.get("VOICE_JOBS", "3"))) as pool:
        for done, result in enumerate(pool.imap(work, jobs), 1):
            if done % 50 == 0:
                print(f"{label}: {done} of {len(jobs)}", file=sys.stderr)
            yield result
