package domain

import (
	"slices"

	"github.com/bojanz/currency"
)

// GetCurrencyExponent returns the number of decimals that ISO 4217 defines for code. The result
// is false if a home cannot use code.
func GetCurrencyExponent(code string) (int, bool) {
	// ISO 4217 also lists these accounting units, in which nobody pays.
	fundCodes := []string{"BOV", "CHE", "CHW", "CLF", "COU", "MXV", "USN", "UYI", "UYW", "XAD"}
	exponent, isKnown := currency.GetDigits(code)
	if !isKnown || slices.Contains(fundCodes, code) {
		return 0, false
	}
	return int(exponent), true
}

// ValidateCurrency returns an error for field unless a home can use the currency code.
func ValidateCurrency(field, code string) error {
	if _, isSupported := GetCurrencyExponent(code); !isSupported {
		return NewFieldError(field, "%s must be an upper-case ISO 4217 currency code, got %.16q", field, code)
	}
	return nil
}
