from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from forkflip_server.api.openapi import render_openapi_document
from tests.support import insert_dataset, insert_venues, start_serve_process

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def server(engine, database_url, tmp_path):
    insert_venues(engine, [{"lat": 0, "lon": 0, "category_keys": ["0"]}])
    insert_dataset(engine, "survey", [{"text": "Own survey", "url": None}])
    with start_serve_process(database_url, tmp_path / "output.log") as server:
        yield server


def test_committed_document_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document(), "Run forkflip-server export-openapi"


@schema.parametrize()
@settings(max_examples=200, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(server, case):
    case.call_and_validate(base_url=server.url, checks=CHECKS)
