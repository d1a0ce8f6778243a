package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/database"
	"hallway/backend/internal/ratelimit"
	"hallway/backend/internal/realtime"
)

const (
	sessionKey        = "session"
	idempotencyHeader = "Idempotency-Key"
)

// authenticate requires a session on every route that the OpenAPI file does not declare public.
func (index operationIndex) authenticate(findSession realtime.Authenticator, limiter *ratelimit.RequestLimiter) gin.HandlerFunc {
	return func(c *gin.Context) {
		if index.findOperation(c).isPublic {
			return
		}
		ctx := c.Request.Context()
		session, err := findSession(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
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

func getClientIP(ctx context.Context) string {
	return getGinContext(ctx).ClientIP()
}

// getActor returns the caller as a writer to homeID, with the request's idempotency key.
func getActor(ctx context.Context, homeID uuid.UUID) changefeed.Actor {
	actor := changefeed.Actor{UserID: getUserID(ctx), HomeID: homeID}
	if key := getGinContext(ctx).GetHeader(idempotencyHeader); key != "" {
		actor.IdempotencyKey = &key
	}
	return actor
}
