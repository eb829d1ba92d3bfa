import pytest


@pytest.fixture
def get_json(client):
    def get_json(path, **parameters):
        response = client.get(f"/api/v1{path}", query_string={"region": "US", **parameters})
        assert response.status_code == 200, response.text
        return response.json

    return get_json


@pytest.fixture
def list_ids(get_json):
    def list_ids(path, **parameters):
        return [title["id"] for title in get_json(path, **parameters)["items"]]

    return list_ids


@pytest.fixture
def list_offers(get_json):
    def list_offers(title_id, field="platformId"):
        return [offer[field] for offer in get_json(f"/titles/{title_id}")["availability"]]

    return list_offers
