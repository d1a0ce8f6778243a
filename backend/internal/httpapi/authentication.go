package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"hallway/backend/internal/account"
	"hallway/backend/internal/database"
	"hallway/backend/internal/ratelimit"
)

const sessionKey = "session"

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
		c.Next()
		if c.Writer.Status() == http.StatusUnauthorized {
			limiter.RefundRequest(session.UserID)
		}
	}
}
