package domain

import (
	"crypto/rand"
	"strings"
	"unicode"
)

// inviteCodeLength is the number of characters in an invite code.
const inviteCodeLength = 6

// inviteCodeAlphabet omits 0, O, 1 and I. Its length divides 256, so a random byte modulo the
// length is unbiased.
const inviteCodeAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"

// GenerateInviteCode returns a cryptographically random invite code.
func GenerateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	_, _ = rand.Read(code) // Read never returns an error.
	for index, randomByte := range code {
		code[index] = inviteCodeAlphabet[int(randomByte)%len(inviteCodeAlphabet)]
	}
	return string(code)
}

// NormalizeCode returns a typed or pasted invite or verification code in upper case, without
// spaces, dashes and invisible formatting characters.
func NormalizeCode(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
}

// IsInviteCode reports whether a normalized code has the length and the alphabet of an invite code.
func IsInviteCode(code string) bool {
	return len(code) == inviteCodeLength && strings.Trim(code, inviteCodeAlphabet) == ""
}
