import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkflip_server.category_key import normalize_category_key


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("  Middle  Eastern ", "middle_eastern"),
        ("Tex-Mex", "tex_mex"),
        ("Fish & Chips", "fish_and_chips"),
        ("Crêpe", "crepe"),
        ("Po' boy", "po_boy"),
        ("Грузинская", "грузинская"),
        ("ぎょうざ", "ぎょうざ"),
        ("한식", "한식"),
        ("हिन्दी खाना", "हिन्दी_खाना"),
        ("🍕❤️", ""),
    ],
)
def test_key_has_one_spelling(text, expected_key):
    assert normalize_category_key(text) == expected_key


@given(st.text())
def test_normalizing_a_key_again_changes_nothing(text):
    key = normalize_category_key(text)

    assert normalize_category_key(key) == key
