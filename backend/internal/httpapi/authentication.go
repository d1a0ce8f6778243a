package httpapi

import (
	"context"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"hallway/backend/internal/account"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/ratelimit"
)

const (
	sessionKey        = "session"
	idempotencyHeader = "Idempotency-Key"
	ipv6NetworkBits   = 64
)

// authenticate requires a session on every route that the OpenAPI file does not declare public.
func (index operationIndex) authenticate(accounts *account.Service, limiter *ratelimit.RequestLimiter) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := index.findOperation(c)
		if route.isPublic {
			return
		}
		ctx, token := c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		var session *database.Session
		var err error
		if route.returnsChanges {
			// The change feed checks the session in the query that checks the membership.
			session, err = accounts.ParseToken(token)
		} else {
			session, err = accounts.Authenticate(ctx, token)
		}
		if err == nil {
			err = limiter.CountRequest(ctx, session.UserID)
		}
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Set(sessionKey, session)
	}
}

func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}

func getSession(ctx context.Context) *database.Session {
	return getGinContext(ctx).MustGet(sessionKey).(*database.Session)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).UserID
}

// getClientIP returns the subject of per-IP limits. For IPv6 that is the network, since one
// subscriber may use every address in it.
func getClientIP(ctx context.Context) string {
	text := getGinContext(ctx).ClientIP()
	address, err := netip.ParseAddr(text)
	if err != nil || address.Unmap().Is4() {
		return text
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}

// getActor returns the caller as an actor in homeID, with the request's idempotency key.
func getActor(ctx context.Context, homeID uuid.UUID) changefeed.Actor {
	session := getSession(ctx)
	actor := changefeed.Actor{UserID: session.UserID, HomeID: homeID, SessionID: &session.ID}
	if key := getGinContext(ctx).GetHeader(idempotencyHeader); key != "" {
		actor.IdempotencyKey = &key
	}
	return actor
}
