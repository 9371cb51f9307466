from dataclasses import replace

import pytest
from pydantic import SecretStr

from kaadi.runtime import EXTENSION_NAME


@pytest.fixture
def use_hmac_key(app, runtime, monkeypatch):
    """A function that replaces the HMAC key of the test's own app."""

    def replace_key(hmac_key):
        settings = runtime.settings.model_copy(update={"hmac_key": SecretStr(hmac_key)})
        monkeypatch.setitem(app.extensions, EXTENSION_NAME, replace(runtime, settings=settings))

    return replace_key
