import resource
from contextlib import contextmanager


@contextmanager
def limit_file_size(byte_count):
    """The kernel refuses this process's writes past `byte_count` of a file, as on a full disk."""
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (byte_count, limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)
