import pytest

from kaadi.transactions import search_query


@pytest.fixture(params=["b-tree", "trigrams"])
def search_index(request, monkeypatch):
    """Run a search test on recent rows, and again as if thousands of newer rows followed them."""
    if request.param == "trigrams":
        monkeypatch.setattr(search_query, "RECENT_ROW_COUNT", 0)
