"""Flask configuration that is the same in every environment. Entry points add the rest."""

from datetime import timedelta

API_TITLE = "Cardlark API"
API_VERSION = "1"
OPENAPI_VERSION = "3.1.0"

MAX_CONTENT_LENGTH = 64 * 1024  # Routes with larger bodies set request.max_content_length.
TRUSTED_PROXY_COUNT = 0

SQLALCHEMY_ENGINE_OPTIONS = {
    "hide_parameters": True,
    "pool_recycle": 300,  # Before a firewall drops the idle connection.
    "pool_size": 15,
    "max_overflow": 0,  # An overflow connection is opened and closed at each burst of requests.
    "pool_timeout": 15,
    # No prepared statements: a plan cached while a table was small would keep scanning all of it.
    "connect_args": {"connect_timeout": 5, "prepare_threshold": None},
}

JWT_ACCESS_TOKEN_EXPIRES = timedelta(days=90)
JWT_COOKIE_CSRF_PROTECT = False  # Tokens travel only in a header, so they need no csrf claim.
JWT_ENCODE_NBF = False

MAIL_DEBUG = False  # smtplib's debug output includes message bodies, and so sign-in codes.
MAIL_SUPPRESS_SEND = False
MAIL_TIMEOUT_SEC = 10

REPORT_RETRY_DELAYS = [timedelta(seconds=15), timedelta(minutes=1), timedelta(minutes=5)]
# Renewed for each recipient, so it must outlast one SMTP exchange in which every step is slow.
REPORT_LEASE_DURATION = timedelta(minutes=3)

MEDIA_FETCH_TIMEOUT_SEC = 15  # For all redirects and the body. Below the app's 30 s timeout.
MEDIA_ALLOWED_LOOPBACK_HOST = None  # One "host:port" that /media/from-url may reach on loopback.

COMPRESS_ALGORITHM = ["gzip"]
COMPRESS_MIMETYPES = ["application/json"]
COMPRESS_LEVEL = 3  # Level 4 takes nearly twice the CPU time for a tenth fewer bytes.
COMPRESS_MIN_SIZE = 1000  # A smaller response fits in one packet.

SOCKETIO_ASYNC_MODE = "threading"  # Entry points that run under gunicorn set "gevent".
SOCKETIO_CLIENT_MANAGER = None

RATELIMIT_STORAGE_URI = "memory://"
RATELIMIT_IN_MEMORY_FALLBACK_ENABLED = True
CODE_RATE_LIMIT_PER_EMAIL = "10 per hour"
CODE_RATE_LIMIT_PER_ADDRESS = "60 per hour"
VERIFY_RATE_LIMIT_PER_ADDRESS = "200 per hour"
UPLOAD_RATE_LIMIT_PER_ACCOUNT = "1000 per hour;3000 per day"
URL_FETCH_RATE_LIMIT_PER_ACCOUNT = "200 per hour"
REPORT_RATE_LIMIT_PER_ACCOUNT = "100 per hour"
