import pytest

from forkflip_server.importer.errors import DatasetError
from forkflip_server.importer.records import Source, SourceRecord
from tests.importer.support import read_file, write_csv


@pytest.fixture
def read_text(tmp_path):
    def write_and_read(text, encoding="utf-8"):
        path = tmp_path / "venues.csv"
        path.write_bytes(text.encode(encoding))
        return read_file(path)

    return write_and_read


def test_every_column_is_read(read_text):
    records = read_text(
        "name,lat,lon,cuisine,address,rating,review_count,phone,website,opening_hours,notes\n"
        'Baan,51.5,-0.12,thai,"4 Mill St, Soho",4.4,212,020 7946 0001,baan.example,24/7,ignored\n'
    )

    assert records == [
        SourceRecord(
            source=Source.CSV,
            label="row 2",
            name="Baan",
            lat=51.5,
            lon=-0.12,
            cuisines=["thai"],
            street="4 Mill St, Soho",
            rating=4.4,
            review_count=212,
            phone="020 7946 0001",
            website="baan.example",
            opening_hours="24/7",
        )
    ]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("name;lat;lon;rating\r\nCafé;51,5;-0,12;4,4\r\n", id="semicolons and decimal commas"),
        pytest.param('name,lat,lon,rating\nCafé,"51,5","-0,12","4,4"', id="quoted decimal commas"),
        pytest.param("name\tlat\tlon\trating\nCafé\t51.5\t-0.12\t4.4\n", id="tabs"),
        pytest.param("\ufeffname,lat,lon,rating\nCafé,51.5,-0.12,4.4\n", id="byte-order mark"),
        pytest.param("RATING, Longitude, Latitude, Name\n4.4, -0.12, 51.5, Café\n", id="other headings"),
        pytest.param("name,lat,lon,rating\n\n,,,\nCafé,51.5,-0.12,4.4\n,,,\n", id="empty rows"),
        pytest.param("Venues, May;;;\n;;;\nname;lat;lon;rating\nCafé;51,5;-0,12;4,4\n", id="title"),
        pytest.param(",name,lat,lon,rating,\n1,Café,51.5,-0.12,4.4,\n", id="unnamed columns"),
        pytest.param("name,lat,lon,rating\nCafé,51.5,-0.12,4.4,\n", id="trailing delimiter"),
        pytest.param("name,lat,lon,rating,phone\nCafé,51.5,-0.12,4.4\n", id="omitted last cell"),
        pytest.param("name,lat,lon,rating\nCafé,5.15E+01,\N{MINUS SIGN}0.12,4.40\n", id="number formats"),
    ],
)
def test_spreadsheet_variant_reads_like_the_clean_file(read_text, text):
    [record] = read_text(text)

    assert (record.name, record.lat, record.lon, record.rating) == ("Café", 51.5, -0.12, 4.4)


@pytest.mark.parametrize("cell", ["1250", "1,250", "1.250", "1\N{NO-BREAK SPACE}250", "1250.0", "1,250.00"])
def test_review_count_may_group_thousands(tmp_path, cell):
    [record] = read_file(write_csv(tmp_path / "venues.csv", {"review_count": cell}))

    assert record.review_count == 1250


@pytest.mark.parametrize("cell", ["", "-", "N/A", "NaN"])
def test_missing_rating_is_null(tmp_path, cell):
    [record] = read_file(write_csv(tmp_path / "venues.csv", {"rating": cell}))

    assert record.rating is None


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (",51.5,-0.12,", "row 4: name is empty"),
        ("Baan,51.5,,", "row 4: lon is empty"),
        ("Baan,north,-0.12,", "row 4: lat is 'north'; expected a decimal number"),
        ("Baan,51.5,-0.12,2.5", "row 4: review_count is '2.5'; expected a whole number from 0 to 999,999,999"),
        ("Baan,51,5,0,,", "row 4: it has 6 values for 4 columns; quote a value that contains ','"),
        ("Baan,51,5,-0,12,3", "row 4: it has 6 values for 4 columns; quote a value that contains ','"),
    ],
)
def test_bad_row_is_reported_by_spreadsheet_row_number_and_cause(read_text, row, expected_message):
    [result] = read_text(f"Title\nname,lat,lon,review_count\n\n{row}\n")

    assert result.message == expected_message


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("name,lat\nBaan,51.5\n", "missing: lon"),
        ("\ufeff", "missing: name, lat, lon"),
        ("name,lat,lon,Latitude\nBaan,51.5,-0.12,48.8\n", "row 1 has more than one column for lat"),
        ('name,lat,lon\nBaan,51.5,-0.12\n"Siam, So', "row 3 has an unbalanced quote"),
        ("name,lat,lon,rating\nBaan,51.5,-0.12,4.4\nSiam,51.5,-0.1", "truncated: row 3 ends after 3 of 4 values"),
    ],
)
def test_unreadable_file_is_refused_with_the_cause(read_text, text, expected_cause):
    with pytest.raises(DatasetError, match=expected_cause):
        read_text(text)


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_refused_with_the_remedy(read_text, encoding):
    with pytest.raises(DatasetError, match='save it as "CSV UTF-8"'):
        read_text("name,lat,lon\nCafé,51.5,-0.12\n", encoding)
