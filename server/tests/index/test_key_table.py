from nightreel.index.key_table import build_key_table

TABLE = build_key_table([("heat", 7), ("alien", 1), ("heat", 2), ("heat", 7)])


def test_keeps_a_keys_distinct_values_in_order():
    assert TABLE.get_values("heat") == [7, 2]


def test_contains_only_its_keys():
    assert ["alien" in TABLE, "aliens" in TABLE] == [True, False]


def test_an_empty_table_has_no_values():
    assert build_key_table([]).get_values("heat") == []
