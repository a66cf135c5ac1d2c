"""Runs a tile job on several processes."""

import multiprocessing
import signal
from collections import deque
from collections.abc import Callable, Iterable, Iterator
from concurrent.futures import BrokenExecutor, Future, ProcessPoolExecutor
from typing import Any, TypeVar

from tqdm import tqdm

Task = TypeVar("Task")
Result = TypeVar("Result")

PENDING_TASKS_PER_WORKER = 8

worker_job: Callable[[Any], Any]


def initialize_worker(job: Callable[[Any], Any]) -> None:
    global worker_job
    worker_job = job
    # Ctrl-C reaches every process. Only the parent acts on it.
    signal.signal(signal.SIGINT, signal.SIG_IGN)


def run_worker_task(task: object) -> Any:
    return worker_job(task)


def run_tasks(
    job: Callable[[Task], Result], tasks: Iterable[Task], task_count: int, worker_count: int
) -> Iterator[Result]:
    """Yield `job(task)` in order, with a progress bar. Memory does not grow with `task_count`."""
    if worker_count == 1:
        results: Iterator[Result] = map(job, tasks)
    else:
        results = map_in_processes(job, tasks, min(worker_count, task_count))
    yield from tqdm(results, "Drawing", task_count, unit="tile")


def map_in_processes(
    job: Callable[[Task], Result], tasks: Iterable[Task], worker_count: int
) -> Iterator[Result]:
    # "spawn" is the one start method that every platform has and that is safe with threads.
    context = multiprocessing.get_context("spawn")
    executor = ProcessPoolExecutor(worker_count, context, initialize_worker, (job,))
    pending: deque[Future[Result]] = deque()
    try:
        for task in tasks:
            pending.append(executor.submit(run_worker_task, task))
            if len(pending) >= worker_count * PENDING_TASKS_PER_WORKER:
                yield pending.popleft().result()
        while pending:
            yield pending.popleft().result()
    except BrokenExecutor as error:
        raise ChildProcessError(
            "A worker process was killed, usually for lack of memory. "
            "Use fewer --workers or a smaller extract."
        ) from error
    finally:
        executor.shutdown(cancel_futures=True)
