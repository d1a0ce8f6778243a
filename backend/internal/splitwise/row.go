package splitwise

import (
	"slices"
	"strings"
)

// Contribution is what one member paid in a row, and for whom. Indexes are member columns.
type Contribution struct {
	PayerIndex int
	// Shares holds the share of each member; the payer's own may be zero.
	Shares []int64
}

// IsPayment reports whether the row settles a debt instead of recording a cost.
func (r Row) IsPayment() bool {
	labels := []string{"payment", "pago", "zahlung", "paiement", "pagamento", "betaling", "betalning", "płatność"}
	return slices.Contains(labels, strings.ToLower(r.Category))
}

// GetExpenseCategory maps the row's localized category to one of Hallway's.
func (r Row) GetExpenseCategory() string {
	switch strings.ToLower(r.Category) {
	case "rent", "mortgage", "miete", "alquiler", "loyer":
		return "rent"
	case "groceries", "lebensmittel", "comestibles", "courses":
		return "groceries"
	case "electricity", "heat/gas", "water", "trash", "tv/phone/internet", "utilities - other",
		"strom", "wasser", "electricidad", "agua", "électricité", "eau":
		return "utilities"
	default:
		return "other"
	}
}

// ListContributions splits the row into one contribution for each member with a positive net, so
// that every net is kept. The file does not say how the part of the cost that the payers bore
// themselves divides between them, so it is divided equally; that moves no balance.
func (r Row) ListContributions() []Contribution {
	var payerIndexes []int
	payersShareMinor := r.CostMinor
	debts := make([]int64, len(r.Nets))
	for index, net := range r.Nets {
		if net > 0 {
			payerIndexes = append(payerIndexes, index)
			payersShareMinor -= net
		} else {
			debts[index] = -net
		}
	}
	payersShareMinor = max(payersShareMinor, 0)

	contributions := make([]Contribution, len(payerIndexes))
	for contributionIndex, payerIndex := range payerIndexes {
		shares := make([]int64, len(r.Nets))
		shares[payerIndex] = payersShareMinor / int64(len(payerIndexes)-contributionIndex)
		payersShareMinor -= shares[payerIndex]
		creditMinor := r.Nets[payerIndex]
		for index := range debts {
			offsetMinor := min(creditMinor, debts[index])
			shares[index] += offsetMinor
			debts[index] -= offsetMinor
			creditMinor -= offsetMinor
		}
		contributions[contributionIndex] = Contribution{PayerIndex: payerIndex, Shares: shares}
	}
	return contributions
}
