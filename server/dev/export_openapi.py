"""Writes openapi.json, with the socket's frames and events added to its schemas."""

import json
import secrets
from pathlib import Path
from typing import Any

from pydantic import SecretStr, TypeAdapter
from pydantic.json_schema import JsonSchemaMode

from samjho.core.settings import Settings
from samjho.main import create_app
from samjho.schemas.events import ServerEvent
from samjho.schemas.frames import AuthFrame, ClientFrame

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def export_openapi() -> None:
    settings = Settings(token_secret=SecretStr(secrets.token_hex()), smtp_host="unused")
    document = create_app(settings).openapi()
    document["components"]["schemas"] = (
        build_schemas("ServerEvent", TypeAdapter(ServerEvent), "serialization")
        | build_schemas("ClientFrame", TypeAdapter(AuthFrame | ClientFrame), "validation")
        | document["components"]["schemas"]
    )
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")


def build_schemas(name: str, adapter: TypeAdapter[Any], mode: JsonSchemaMode) -> dict[str, Any]:
    schema = adapter.json_schema(ref_template="#/components/schemas/{model}", mode=mode)
    return {**schema.pop("$defs"), name: schema}


if __name__ == "__main__":
    export_openapi()
