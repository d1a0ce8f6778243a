// Package redact removes private values from errors before they reach the log.
package redact

import (
	"errors"
	"fmt"
	"net/url"
	"strings"
)

// RemoveURL drops the URL from an error of http.Client, for a request whose path holds a token.
func RemoveURL(err error) error {
	if requestError, ok := errors.AsType[*url.Error](err); ok {
		return fmt.Errorf("%s: %w", requestError.Op, requestError.Err)
	}
	return err
}

// RemoveText returns an error with the message of err, less every occurrence of text. It wraps nothing.
func RemoveText(err error, text string) error {
	return errors.New(strings.ReplaceAll(err.Error(), text, "[redacted]"))
}
