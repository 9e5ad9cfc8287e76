"""Development entry point: prepares the database and serves the API with fake providers."""

import argparse
import signal
import sys
from contextlib import nullcontext
from pathlib import Path
from tempfile import TemporaryDirectory

import asyncpg
import uvicorn
from sqlalchemy import make_url

from dev.app import DEV_MEDIA_DIRECTORY, create_dev_app
from dev.database import drop_database, get_database_url, prepare_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="default: reachable from a phone")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--empty-database",
        metavar="SUFFIX",
        default="",
        help="recreate and use the database named as in DATABASE_URL plus SUFFIX",
    )
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    database_url = get_database_url(arguments.empty_database)
    try:
        if arguments.empty_database:
            drop_database(database_url)
        prepare_database(database_url)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL={make_url(database_url)}: {error}")
    # uvicorn re-raises SIGTERM after shutdown; the default handler would skip directory cleanup.
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: sys.exit())
    with (
        TemporaryDirectory(prefix="dayleaf-media-")
        if arguments.empty_database
        else nullcontext(str(DEV_MEDIA_DIRECTORY))
    ) as media_directory:
        app = create_dev_app(database_url, Path(media_directory))
        uvicorn.run(app, host=arguments.host, port=arguments.port, access_log=False)


if __name__ == "__main__":
    main()
