"""The one thread of a process that analyses text.

The Korean analyser keeps about 5 MB of buffers for every thread that has called it, and more
threads would only compete for the GIL.
"""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="analysis")


async def run_analysis(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    """`asyncio.to_thread` for a `function` that analyses text. Calls run in turn."""
    return await asyncio.get_running_loop().run_in_executor(EXECUTOR, function, *arguments)
