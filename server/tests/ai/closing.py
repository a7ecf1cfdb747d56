from contextlib import asynccontextmanager


@asynccontextmanager
async def close_on_exit(resource):
    try:
        yield resource
    finally:
        await resource.close()
