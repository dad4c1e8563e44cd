import zipfile
from datetime import date

import openpyxl
import pytest
from hypothesis import given
from hypothesis import strategies as st

from dulang.tabular.formulas import escape_formulas, unescape_formulas
from dulang.tabular.reader import MAX_ROW_COUNT, TableColumns, open_table
from dulang.tabular.report import ImportReport
from dulang.tabular.sheets import MAX_FILE_BYTES, TableError
from dulang.tabular.writer import CSV_ENCODING, CsvWriter

COLUMNS = TableColumns(required=["name"], optional=["local_name", "note"])


@pytest.fixture
def report():
    return ImportReport()


@pytest.fixture
def read_rows(report):
    def read_rows(path):
        with open_table(path, COLUMNS, report) as table:
            return list(table.rows)

    return read_rows


@pytest.fixture
def read_csv(tmp_path, read_rows):
    def read_csv(text, encoding="utf-8"):
        path = tmp_path / "table.csv"
        path.write_bytes(text.encode(encoding))
        return read_rows(path)

    return read_csv


def save_workbook(directory, *sheets):
    workbook = openpyxl.Workbook()
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    workbook.save(directory / "table.xlsx")
    return directory / "table.xlsx"


@pytest.mark.parametrize(
    "text",
    [
        'name,local_name\n"Phở, Huế",拉面\n',
        '\ufeff Name ,LOCAL NAME\r\n"Phở, Huế", 拉面 \r\n',
        '"name";"localName"\nPhở, Huế;拉面',
        "name\tlocal-name\rPhở, Huế\t拉面\r",
        'Our list, 2027\n\nname,local_name,note\n,,\n"Phở, Huế",拉面,N/A\n\n',
        'name,local_name\n"Phở, Huế",拉面\nname,local_name\n',
    ],
)
def test_csv_spellings_give_the_same_cells(read_csv, text):
    assert [row.cells for row in read_csv(text)] == [{"name": "Phở, Huế", "local_name": "拉面"}]


def test_line_numbers_count_titles_blank_lines_and_quoted_line_breaks(read_csv):
    rows = read_csv('Title\nname,note\nA,"one\ntwo"\n\nB,\n')
    assert [row.line_number for row in rows] == [3, 6]


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        ("", "empty"),
        ("note\nA\n", "lacks the required columns name"),
        ("name,Name\nA,B\n", "repeats name"),
        ('name,note\nA,"open\nB,\n', "line 2 is not valid CSV"),
    ],
)
def test_unusable_csv_error_names_the_cause(read_csv, text, expected_error):
    with pytest.raises(TableError, match=expected_error):
        read_csv(text)


def test_csv_in_another_encoding_is_refused(read_csv):
    with pytest.raises(TableError, match="line 2 is not UTF-8"):
        read_csv("name\nCafé\n", encoding="cp1252")


@pytest.mark.parametrize("line", ["A,one,two", "A,#REF!", "A,\0"])
def test_malformed_row_is_rejected_alone(read_csv, report, line):
    rows = read_csv(f"name,note\n{line}\nB,\n")
    assert [row.cells["name"] for row in rows] == ["B"]
    assert [(issue.kind, issue.line_number) for issue in report.issues] == [("rejected", 2)]


def test_unknown_column_gets_a_warning(read_csv, report):
    read_csv("name,Rating\nA,5\n")
    assert list(report.format_issues()) == [
        "warning: line 1, column 'Rating': unknown column is ignored"
    ]


def test_too_many_rows_are_refused_before_any_is_read(tmp_path, report):
    path = tmp_path / "table.csv"
    path.write_text("name\n" + "A\n" * (MAX_ROW_COUNT + 1))
    with pytest.raises(TableError, match="row count exceeds"), open_table(path, COLUMNS, report):
        pass


def test_oversized_file_is_refused(tmp_path, read_rows):
    with (tmp_path / "table.csv").open("wb") as file:
        file.truncate(MAX_FILE_BYTES + 1)
    with pytest.raises(TableError, match="file size exceeds"):
        read_rows(tmp_path / "table.csv")


def test_workbook_values_become_text(tmp_path, read_rows):
    rows = [["Title"], ["Name", "Local name", "Note"], [8880000000001, 1.25, date(2027, 1, 2)]]
    [row] = read_rows(save_workbook(tmp_path, rows))
    assert row.line_number == 3
    assert row.cells == {"name": "8880000000001", "local_name": "1.25", "note": "2027-01-02"}


def test_workbook_with_two_tables_is_refused(tmp_path, read_rows):
    rows = [["name", "note"], ["A", "B"]]
    with pytest.raises(TableError, match="several worksheets"):
        read_rows(save_workbook(tmp_path, rows, rows))


def test_decompression_bomb_is_refused(tmp_path, read_rows):
    with zipfile.ZipFile(tmp_path / "table.xlsx", "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * 5_000_000)
    with pytest.raises(TableError, match="uncompressed size"):
        read_rows(tmp_path / "table.xlsx")


def test_corrupt_workbook_is_refused(tmp_path, read_rows):
    (tmp_path / "table.xlsx").write_text("name\nA\n")
    with pytest.raises(TableError, match="not a readable"):
        read_rows(tmp_path / "table.xlsx")


@pytest.mark.parametrize("text", ["=1+1", "+65 1", "-x", "@A1", "'=1", "a;=1", "a\n=1"])
def test_written_formula_is_escaped_and_reads_back_unchanged(tmp_path, read_rows, text):
    path = tmp_path / "table.csv"
    with path.open("w", encoding=CSV_ENCODING, newline="") as output:
        CsvWriter(output, ["name", "note"]).write_rows([[text, -6.2]])

    assert path.read_text().count("'") == text.count("'") + 1
    assert read_rows(path)[0].cells == {"name": text, "note": "-6.2"}


@given(st.text(alphabet="'\"=+-@; \t\na"))
def test_formula_escape_is_reversible(text):
    assert unescape_formulas(escape_formulas(text)) == text
