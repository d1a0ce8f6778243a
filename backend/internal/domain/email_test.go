package domain_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/domain"
)

func TestNormalizeEmailTrimsAndLowersCase(t *testing.T) {
	email, err := domain.NormalizeEmail("email", " Ana.O'Neil+flat@Example.com\u00a0\n")

	require.NoError(t, err)
	assert.Equal(t, "ana.o'neil+flat@example.com", email)
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{
		"", "ana", "ana@", "ana@example", "ana@example.com.", "ana@[127.0.0.1]", "an a@example.com", "ana\x00@example.com",
		"Ana <ana@example.com>", "ana@example.com, ben@example.com", "ana@example.com\r\nBcc: ben@example.com",
	} {
		_, err := domain.NormalizeEmail("email", input)

		assert.ErrorContains(t, err, "must be an email address", "input %q", input)
	}
}

func TestNormalizeEmailRefusesOverlongAddress(t *testing.T) {
	_, err := domain.NormalizeEmail("email", strings.Repeat("a", 250)+"@example.com")

	assert.ErrorContains(t, err, "254")
}
