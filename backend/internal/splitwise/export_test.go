package splitwise_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
	"pgregory.net/rapid"

	"hallway/backend/internal/domain"
	"hallway/backend/internal/splitwise"
)

const (
	header    = "Date,Description,Category,Cost,Currency,Ana,Zoë\n"
	cleanFile = header +
		"2027-01-02,Rent,Rent,1250.00,EUR,625.00,-625.00\n" +
		"2027-01-13,\"Tea, milk\",Groceries,4.50,EUR,-2.25,2.25\n"
)

func parseFile(t *testing.T, content string) *splitwise.Export {
	t.Helper()
	export, err := splitwise.Parse([]byte(content), "EUR", splitwise.UnknownOrder)
	require.NoError(t, err)
	return export
}

func removeLineNumbers(export *splitwise.Export) *splitwise.Export {
	for index := range export.Rows {
		export.Rows[index].Line = 0
	}
	return export
}

func requireRefusal(t *testing.T, content string, code domain.ErrorCode) domain.Error {
	t.Helper()
	_, err := splitwise.Parse([]byte(content), "EUR", splitwise.UnknownOrder)
	var refusal *domain.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, code, refusal.Code)
	return *refusal
}

func TestParseReadsRowsByColumnIndex(t *testing.T) {
	export := parseFile(t, cleanFile)

	assert.Equal(t, []string{"Ana", "Zoë"}, export.MemberNames)
	assert.Equal(t, []splitwise.Row{
		{Line: 2, Date: "2027-01-02", Description: "Rent", Category: "Rent", CostMinor: 125000, Nets: []int64{62500, -62500}},
		{Line: 3, Date: "2027-01-13", Description: "Tea, milk", Category: "Groceries", CostMinor: 450, Nets: []int64{-225, 225}},
	}, export.Rows)
}

func TestResavedFileGivesTheSameRows(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)
	require.NoError(t, err)
	replaceAll := func(pairs ...string) string { return strings.NewReplacer(pairs...).Replace(cleanFile) }

	for name, content := range map[string]string{
		"byte order mark":     "\uFEFF" + cleanFile,
		"UTF-16":              utf16File,
		"CRLF":                replaceAll("\n", "\r\n"),
		"CR":                  replaceAll("\n", "\r"),
		"mixed decimal marks": replaceAll("4.50", `"4,50"`),
		"note and blank rows": "Note: does not include group expenses\n,,,,,,\n" + replaceAll("\n", "\n,,,,,,\n"),
		"tabs":                replaceAll("Tea, milk", "Tea, milk", ",", "\t"),
		"semicolons":          replaceAll("Tea, milk", "Tea, milk", "1250.00", "1.250,00", ",", ";", ".", ","),
		"number formats":      replaceAll("1250.00", `"€1,250.00"`, "-625.00", "(625)", "4.50", "4.5"),
		"day first":           replaceAll("2027-01-02", "02.01.27", "2027-01-13", "13.01.27"),
		"month first":         replaceAll("2027-01-02", "1/2/2027", "2027-01-13", "1/13/2027"),
		"month names":         replaceAll("2027-01-02", "2-Jan-27", "2027-01-13", `"January 13, 2027"`),
		"times of day":        replaceAll("2027-01-02", "2027-01-02 00:00:00"),
		"serial dates":        replaceAll("2027-01-02", "46389"),
	} {
		t.Run(name, func(t *testing.T) {
			export := parseFile(t, content)

			assert.Equal(t, removeLineNumbers(parseFile(t, cleanFile)), removeLineNumbers(export))
		})
	}
}

func TestAmbiguousDateNamesItsLineAndValue(t *testing.T) {
	refusal := requireRefusal(t, header+"01/02/2027,Tea,General,2,EUR,1,-1\n", domain.CodeImportAmbiguousDate)

	assert.Equal(t, map[string]string{"line": "2", "value": "01/02/2027"}, refusal.Params)
}

func TestDateOrderResolvesAnAmbiguousDate(t *testing.T) {
	export, err := splitwise.Parse([]byte(header+"01/02/2027,Tea,General,2,EUR,1,-1\n"), "EUR", splitwise.MonthFirst)

	require.NoError(t, err)
	assert.Equal(t, domain.Date("2027-01-02"), export.Rows[0].Date)
}

func TestUnreadableAmountIsRefused(t *testing.T) {
	for _, cost := range []string{"1.250", "twelve", "1.2.3", "2.0051", "99999999999999"} {
		refusal := requireRefusal(t, header+"2027-01-02,Tea,General,"+cost+",EUR,1,-1\n", domain.CodeImportInvalidRow)

		assert.Equal(t, cost, refusal.Params["value"])
	}
}

func TestTotalRowIsAChecksum(t *testing.T) {
	refusal := requireRefusal(t, cleanFile+"2027-01-14,Total balance, , ,EUR,600.00,-600.00\n", domain.CodeImportTotalMismatch)

	assert.Equal(t, "4", refusal.Params["line"])
}

func TestMatchingTotalRowIsNotImported(t *testing.T) {
	export := parseFile(t, cleanFile+"2027-01-14,Total balance, , ,EUR,622.75,-622.75\n")

	assert.Equal(t, parseFile(t, cleanFile), export)
}

func TestEverySkippedRowIsReported(t *testing.T) {
	export := parseFile(t, header+
		"2027-01-02,Own lunch,General,9,EUR,0,0\n"+
		"2027-01-02,Taxi,General,20,USD,10,-10\n"+
		"2027-01-02,Free,General,0,EUR,1,-1\n"+
		"2027-01-02,Typo,General,4,EUR,2,-3\n")

	assert.Empty(t, export.Rows)
	assert.Equal(t, []splitwise.SkippedRow{
		{Line: 2, Description: "Own lunch", Currency: "EUR", Reason: splitwise.NoBalanceChange},
		{Line: 3, Description: "Taxi", Currency: "USD", Reason: splitwise.OtherCurrency},
		{Line: 4, Description: "Free", Currency: "EUR", Reason: splitwise.ZeroCost},
		{Line: 5, Description: "Typo", Currency: "EUR", Reason: splitwise.Unbalanced},
	}, export.SkippedRows)
}

func TestOtherFilesAreRefused(t *testing.T) {
	for _, content := range []string{"", "name,age\nAna,30\n", "PK\x03\x04\x00\x00", strings.Replace(cleanFile, "ë", "\xeb", 1), strings.TrimPrefix(cleanFile, header)} {
		requireRefusal(t, content, domain.CodeImportInvalidFile)
	}
}

func TestSinglePayerBearsTheCostMinusTheirNet(t *testing.T) {
	row := splitwise.Row{CostMinor: 10000, Nets: []int64{-3333, 6667, -3334}}

	assert.Equal(t, []splitwise.Contribution{{PayerIndex: 1, Shares: []int64{3333, 3333, 3334}}}, row.ListContributions())
}

func TestContributionsKeepEveryNet(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		nets := rapid.SliceOfN(rapid.Int64Range(-100_000, 100_000), 1, 8).Draw(t, "nets")
		var netSum int64
		for _, net := range nets {
			netSum += net
		}
		row := splitwise.Row{CostMinor: rapid.Int64Range(1, 1_000_000).Draw(t, "cost"), Nets: append(nets, -netSum)}

		actualNets := make([]int64, len(row.Nets))
		for _, contribution := range row.ListContributions() {
			for index, share := range contribution.Shares {
				actualNets[contribution.PayerIndex] += share
				actualNets[index] -= share
			}
		}

		assert.Equal(t, row.Nets, actualNets)
	})
}
