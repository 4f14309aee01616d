import codecs
import csv
import io

import pytest

from sheaf.csv_export import write_csv


def read_cells(content, delimiter=","):
    rows = csv.reader(io.StringIO(content.decode("utf-8-sig"), newline=""), delimiter=delimiter)
    return [cell for row in rows for cell in row]


def test_file_is_utf8_with_a_byte_order_mark():
    assert write_csv([["José", 3, None]], ",") == codecs.BOM_UTF8 + "José,3,\r\n".encode()


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", " =1+1"])
def test_text_that_starts_like_a_formula_is_escaped(text):
    assert read_cells(write_csv([[text]], ",")) == [f"'{text}"]


@pytest.mark.parametrize("spreadsheet_delimiter", [",", ";", "\t"])
def test_no_formula_appears_under_another_delimiter(spreadsheet_delimiter):
    content = write_csv([["Anna", "a;=1+1\t=2+2,=3+3\n=4+4"]], ",")

    cells = read_cells(content, spreadsheet_delimiter)

    assert [cell for cell in cells if cell.startswith("=")] == []


@pytest.mark.parametrize("text", ['Said "hello", twice', "Line 1\nLine 2", "🙂 שלום", "Anne-Marie"])
def test_other_text_is_unchanged(text):
    assert read_cells(write_csv([[text]], ",")) == [text]
