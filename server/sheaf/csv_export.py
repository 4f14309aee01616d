"""CSV files that open correctly in a spreadsheet."""

import csv
import io
import re
from collections.abc import Iterable, Sequence

CsvCell = str | int | None

# A spreadsheet splits on its locale's separator whichever one the file uses, so a formula
# can also start after a separator or a line break inside the text.
FORMULA_START = re.compile(r"""(^|[,;\t\r\n])(?=[ "]*[=+\-@])""")


def escape_formulas(text: str) -> str:
    return FORMULA_START.sub(r"\1'", text)


def write_csv(rows: Iterable[Sequence[CsvCell]], delimiter: str) -> bytes:
    """Return `rows` as UTF-8 with a byte order mark, without which Excel misreads accents."""
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(
        [escape_formulas(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return output.getvalue().encode("utf-8-sig")
