"""Prints users' reports of days and comments, one JSON object per line, oldest first."""

import argparse
import asyncio
from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dayleaf.circle.reports.service import list_reports
from dayleaf.config import DatabaseSettings
from dayleaf.database import create_database_engine
from dayleaf.timestamps import get_current_time


async def print_reports(database_url: str, *, max_age: timedelta) -> None:
    engine = create_database_engine(database_url)
    async with AsyncSession(engine) as session:
        for report in await list_reports(session, since=get_current_time() - max_age):
            print(report.model_dump_json())
    await engine.dispose()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dayleaf.circle.reports", description=__doc__)
    parser.add_argument("--days", type=int, default=30, help="maximum age (default: %(default)s)")
    max_age = timedelta(days=parser.parse_args().days)
    asyncio.run(print_reports(DatabaseSettings().database_url, max_age=max_age))


if __name__ == "__main__":
    main()
