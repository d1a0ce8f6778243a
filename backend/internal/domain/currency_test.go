package domain_test

import (
	"testing"

	"github.com/bojanz/currency"
	"github.com/stretchr/testify/assert"

	"hallway/backend/internal/domain"
)

func TestCurrencyExponentsMatchVectors(t *testing.T) {
	exponents := map[string]int{}
	for _, code := range currency.GetCurrencyCodes() {
		if exponent, isSupported := domain.GetCurrencyExponent(code); isSupported {
			exponents[code] = exponent
		}
	}

	assert.Equal(t, loadVectors[map[string]int](t, "currency-exponents.json"), exponents)
}

func TestValidateCurrencyRefusesUnsupportedCodes(t *testing.T) {
	for _, code := range []string{"", "eur", "EURO", "ZZZ", "CLF"} {
		assert.ErrorContains(t, domain.ValidateCurrency("currency", code), "ISO 4217", "code %q", code)
	}
}
