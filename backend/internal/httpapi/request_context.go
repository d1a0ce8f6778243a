package httpapi

import (
	"context"
	"net/netip"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
)

const (
	idempotencyHeader = "Idempotency-Key"
	ipv6NetworkBits   = 64
)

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
	actor := changefeed.Actor{UserID: session.UserID, HomeID: homeID, SessionID: session.ID}
	if key := getGinContext(ctx).GetHeader(idempotencyHeader); key != "" {
		actor.IdempotencyKey = &key
	}
	return actor
}
