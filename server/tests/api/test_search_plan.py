import asyncio
import re

from sqlalchemy import text

from forkflip_server.search.pool import ReadPool
from forkflip_server.search.statement import build_search_statement, create_search_parameters
from tests.support import insert_venues


async def explain_search(database_url):
    pool = ReadPool(database_url)
    statement = pool.compile_statement(build_search_statement())
    statement.string = f"EXPLAIN (FORMAT YAML) {statement.string}"
    [plan] = await pool.fetch_row(statement, create_search_parameters("thai", 51.5, -0.1, 3))
    await pool.close()
    return plan


def test_plan_made_for_small_tables_uses_the_indexes(engine, database_url):
    insert_venues(engine, [{}])
    with engine.begin() as connection:
        connection.execute(text("ANALYZE"))

    plan = asyncio.run(explain_search(database_url))

    assert set(re.findall(r'Index Name: "(venue\w+)"', plan)) == {
        "venue_category_pkey",
        "venue_pkey",
        "venue_position_index",
    }
