package domain

import (
	"fmt"
	"net/mail"
	"strings"
)

// maxEmailBytes is the longest address that SMTP can deliver to (RFC 5321).
const maxEmailBytes = 254

// NormalizeEmail returns input trimmed and in lower case, or CodeInvalidEmail for field unless it is a
// bare address whose domain has at least two labels.
func NormalizeEmail(field, input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	if len(email) > maxEmailBytes {
		return "", newEmailError(field, fmt.Sprintf("at most %d bytes long", maxEmailBytes))
	}
	parsed, err := mail.ParseAddress(email)
	emailDomain := GetEmailDomain(email)
	if err != nil || parsed.Address != email || !strings.Contains(emailDomain, ".") || strings.HasPrefix(emailDomain, "[") {
		return "", newEmailError(field, "an email address such as name@example.com")
	}
	return email, nil
}

// GetEmailDomain returns the part of email after the last @.
func GetEmailDomain(email string) string {
	return email[strings.LastIndex(email, "@")+1:]
}

func newEmailError(field, requirement string) error {
	return &Error{Code: CodeInvalidEmail, Field: field, Message: field + " must be " + requirement}
}
