package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hallway/backend/internal/domain"
)

func TestGeneratedInviteCodesOmitAmbiguousCharacters(t *testing.T) {
	for range 500 {
		assert.Regexp(t, `^[A-HJ-NP-Z2-9]{6}$`, domain.GenerateInviteCode())
	}
}

func TestNormalizeCodeIgnoresCaseAndSeparators(t *testing.T) {
	for input, expected := range map[string]string{
		"k7m 4qx":            "K7M4QX",
		" K7M-4QX\n":         "K7M4QX",
		"123 456":            "123456",
		"\u200e123\u00a0456": "123456",
	} {
		assert.Equal(t, expected, domain.NormalizeCode(input))
	}
}

func TestIsInviteCodeChecksLengthAndAlphabet(t *testing.T) {
	for code, expected := range map[string]bool{"K7M4QX": true, "K7M4Q": false, "K7O4QX": false, "K7<>QX": false} {
		assert.Equal(t, expected, domain.IsInviteCode(code), "code %q", code)
	}
}
