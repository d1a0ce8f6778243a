package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// getStatus returns 422 for every code that refuses the content of a request.
func getStatus(code domain.ErrorCode) int {
	switch code {
	case domain.CodeUnauthenticated:
		return http.StatusUnauthorized
	case domain.CodeReadOnly, domain.CodeForbidden, domain.CodeNotMember:
		return http.StatusForbidden
	case domain.CodeNotFound, domain.CodeInviteCodeNotFound:
		return http.StatusNotFound
	case domain.CodeConflict, domain.CodeBalanceNotZero, domain.CodeLastAdmin, domain.CodeCurrencyLocked,
		domain.CodeNotLatestCompletion, domain.CodeEmailInUse, domain.CodePurchaseInUse,
		domain.CodeAlreadyCovered, domain.CodeNoEntitlement:
		return http.StatusConflict
	case domain.CodeTooLarge:
		return http.StatusRequestEntityTooLarge
	case domain.CodeRateLimited:
		return http.StatusTooManyRequests
	case domain.CodeInternal:
		return http.StatusInternalServerError
	case domain.CodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusUnprocessableEntity
	}
}

// toRefusal returns what the caller may be told about err.
func toRefusal(err error) *domain.Error {
	if refusal, ok := errors.AsType[*domain.Error](err); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return domain.NewError(domain.CodeTooLarge, "the request body exceeds the limit of %d bytes", tooLarge.Limit)
	}
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return domain.NewError(domain.CodeUnavailable, "the database did not answer")
	}
	return domain.NewError(domain.CodeInternal, "an unexpected error occurred")
}

func abortWithError(c *gin.Context, err error) {
	refusal := toRefusal(err)
	status := getStatus(refusal.Code)
	if status >= http.StatusInternalServerError {
		// observeRequests logs it.
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}
	if refusal.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	c.AbortWithStatusJSON(status, refusal)
}

// abortWithInvalidInput answers a request that could not be decoded.
func abortWithInvalidInput(c *gin.Context, err error) {
	abortWithError(c, toInputError(err))
}

func toInputError(err error) error {
	// A truncated body fails with the same error as a lost database connection.
	if toRefusal(err).Code == domain.CodeInternal || database.IsUnavailable(err) {
		return domain.NewError(domain.CodeInvalidInput, "the request cannot be decoded: %v", err)
	}
	return err
}

// recoverPanics replaces Gin's own recovery log, which prints the request's headers.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}
