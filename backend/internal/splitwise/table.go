package splitwise

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"hallway/backend/internal/domain"
)

// The labels are localized, so columns are read by index.
const (
	dateColumn = iota
	descriptionColumn
	categoryColumn
	costColumn
	currencyColumn
	firstMemberColumn
)

// MaxRowCount bounds the memory of an import, which the file size does not: a row can be two bytes long.
const MaxRowCount = 100_000

const (
	minMemberCount = 2
	maxMemberCount = 100
	// maxPreambleRecords bounds the search for the header.
	maxPreambleRecords = 30
)

// record is one line of the file, with trimmed cells and none that is empty at its end.
type record struct {
	line  int
	cells []string
}

func (r record) getCell(column int) string {
	if column < len(r.cells) {
		return r.cells[column]
	}
	return ""
}

// readTable returns the header and the non-blank records below it.
func readTable(content []byte) (header record, records []record, err error) {
	content, _, err = transform.Bytes(textunicode.BOMOverride(transform.Nop), content)
	if err != nil || !utf8.Valid(content) || bytes.ContainsRune(content, 0) {
		return record{}, nil, domain.NewError(domain.CodeImportInvalidFile, "file is not UTF-8 text; save it as CSV UTF-8")
	}

	// Excel for Mac ends lines with a lone CR, which encoding/csv takes for text.
	content = []byte(strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(content)))

	// A spreadsheet saves with the delimiter of its locale. The right one finds the header first.
	var reader *csv.Reader
	for _, delimiter := range ",;\t" {
		candidate := newReader(content, delimiter)
		if found, ok := findHeader(candidate); ok && (reader == nil || found.line < header.line) {
			reader, header = candidate, found
		}
	}
	if reader == nil {
		return record{}, nil, domain.NewError(domain.CodeImportInvalidFile,
			"file has no header with date, description, category, cost, currency and %d to %d members", minMemberCount, maxMemberCount)
	}

	for {
		next, err := readRecord(reader)
		if errors.Is(err, io.EOF) {
			return header, records, nil
		}
		if err != nil {
			return record{}, nil, domain.NewError(domain.CodeImportInvalidFile, "file is not valid CSV: %v", err)
		}
		if len(next.cells) > 0 && !slices.Equal(next.cells, header.cells) {
			records = append(records, next)
		}
		if len(records) > MaxRowCount {
			return record{}, nil, domain.NewError(domain.CodeTooLarge, "file exceeds the limit of %d rows", MaxRowCount)
		}
	}
}

func newReader(content []byte, delimiter rune) *csv.Reader {
	reader := csv.NewReader(bytes.NewReader(content))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.LazyQuotes = true
	reader.TrimLeadingSpace = !unicode.IsSpace(delimiter)
	return reader
}

// findHeader skips notes and blank lines. A header has a label in every column, and no number
// where a row has its cost.
func findHeader(reader *csv.Reader) (record, bool) {
	for range maxPreambleRecords {
		candidate, err := readRecord(reader)
		if err != nil {
			break
		}
		if memberCount := len(candidate.cells) - firstMemberColumn; memberCount >= minMemberCount {
			isHeader := !slices.Contains(candidate.cells, "") && !strings.ContainsFunc(candidate.cells[costColumn], unicode.IsDigit)
			if isHeader {
				return candidate, memberCount <= maxMemberCount
			}
		}
	}
	return record{}, false
}

func readRecord(reader *csv.Reader) (record, error) {
	cells, err := reader.Read()
	if err != nil {
		return record{}, err
	}
	line, _ := reader.FieldPos(0)
	for index, cell := range cells {
		cells[index] = norm.NFC.String(strings.Join(strings.Fields(cell), " "))
	}
	for len(cells) > 0 && cells[len(cells)-1] == "" {
		cells = cells[:len(cells)-1]
	}
	return record{line: line, cells: cells}, nil
}
