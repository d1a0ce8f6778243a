package domain

import (
	"errors"
	"fmt"
	"time"
)

// ErrorCode is the machine-readable cause of a refusal. The OpenAPI file describes each value.
type ErrorCode string

// The error codes of the API.
const (
	CodeUnauthenticated      ErrorCode = "unauthenticated"
	CodeReadOnly             ErrorCode = "read_only"
	CodeForbidden            ErrorCode = "forbidden"
	CodeNotMember            ErrorCode = "not_member"
	CodeNotFound             ErrorCode = "not_found"
	CodeInviteCodeNotFound   ErrorCode = "invite_code_not_found"
	CodeConflict             ErrorCode = "conflict"
	CodeBalanceNotZero       ErrorCode = "balance_not_zero"
	CodeLastAdmin            ErrorCode = "last_admin"
	CodeCurrencyLocked       ErrorCode = "currency_locked"
	CodeNotLatestCompletion  ErrorCode = "not_latest_completion"
	CodeEmailInUse           ErrorCode = "email_in_use"
	CodePurchaseInUse        ErrorCode = "purchase_in_use"
	CodeAlreadyCovered       ErrorCode = "already_covered"
	CodeNoEntitlement        ErrorCode = "no_entitlement"
	CodeTooLarge             ErrorCode = "too_large"
	CodeInvalidInput         ErrorCode = "invalid_input"
	CodeInvalidEmail         ErrorCode = "invalid_email"
	CodeInvalidCode          ErrorCode = "invalid_code"
	CodeInvalidIdentityToken ErrorCode = "invalid_identity_token"
	CodeInvalidPurchase      ErrorCode = "invalid_purchase"
	CodeInvalidPhoto         ErrorCode = "invalid_photo"
	CodePhotoNotFound        ErrorCode = "photo_not_found"
	CodePhotoRequired        ErrorCode = "photo_required"
	CodeUniversityNotListed  ErrorCode = "university_not_listed"
	CodeHomeFull             ErrorCode = "home_full"
	CodeTooManyHomes         ErrorCode = "too_many_homes"
	CodeTooManyCopies        ErrorCode = "too_many_copies"
	CodeImportInvalidFile    ErrorCode = "import_invalid_file"
	CodeImportInvalidRow     ErrorCode = "import_invalid_row"
	CodeImportAmbiguousDate  ErrorCode = "import_ambiguous_date"
	CodeImportTotalMismatch  ErrorCode = "import_total_mismatch"
	CodeRateLimited          ErrorCode = "rate_limited"
	CodeInternal             ErrorCode = "internal"
	CodeUnavailable          ErrorCode = "unavailable"
)

// Error is a refusal that is safe to send to the caller.
type Error struct {
	Code    ErrorCode         `json:"code"`
	Message string            `json:"message"`
	Field   string            `json:"field,omitempty"`
	Params  map[string]string `json:"params,omitempty"`
	// RetryAfter is set for CodeRateLimited.
	RetryAfter time.Duration `json:"-"`
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// NewError returns a refusal with a formatted message.
func NewError(code ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewFieldError returns a CodeInvalidInput refusal that names the field.
func NewFieldError(field, format string, args ...any) *Error {
	return &Error{Code: CodeInvalidInput, Message: fmt.Sprintf(format, args...), Field: field}
}

// WrapUnavailable returns a CodeUnavailable refusal with message. The log gets cause; the caller does not.
func WrapUnavailable(message string, cause error) error {
	return fmt.Errorf("%w: %w", &Error{Code: CodeUnavailable, Message: message}, cause)
}

// HasCode reports whether err is, or wraps, a refusal with the code.
func HasCode(err error, code ErrorCode) bool {
	refusal, ok := errors.AsType[*Error](err)
	return ok && refusal.Code == code
}
