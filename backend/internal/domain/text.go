package domain

// TruncateText returns text with at most maxLength code points, ending in an ellipsis if it was cut.
func TruncateText(text string, maxLength int) string {
	codePoints := []rune(text)
	if len(codePoints) <= maxLength {
		return text
	}
	return string(codePoints[:maxLength-1]) + "…"
}
