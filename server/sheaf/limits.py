"""Limits on the size of a request body."""

# JSON is parsed before authentication, and can then take 25 times its size in memory.
DEFAULT_MAX_BODY_BYTES = 64 * 1024
# For a push and for a member file.
MAX_BATCH_BODY_BYTES = 2 * 1024 * 1024
MAX_PHOTO_BODY_BYTES = 10 * 1024 * 1024
