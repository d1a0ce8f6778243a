package devserver

import (
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"hallway/backend/dev/history"
	"hallway/backend/internal/app"
)

func addDevRoutes(server *app.App, standIns *StandIns) {
	routes := server.Router.Group("/dev")

	routes.GET("/mail", func(c *gin.Context) {
		c.JSON(http.StatusOK, standIns.Mailbox.ListMails(strings.ToLower(strings.TrimSpace(c.Query("to")))))
	})

	routes.GET("/pushes", func(c *gin.Context) {
		c.JSON(http.StatusOK, standIns.Pushes.ListNotifications())
	})

	routes.PUT("/clock", func(c *gin.Context) {
		var body struct {
			Now time.Time `json:"now" binding:"required"`
		}
		if err := c.ShouldBindJSON(&body); err != nil {
			c.String(http.StatusUnprocessableEntity, "now must be an RFC 3339 instant: %v", err)
			return
		}
		standIns.Clock.Set(body.Now)
		c.Status(http.StatusNoContent)
	})

	routes.POST("/jobs/run", func(c *gin.Context) {
		respondWithResult(c, server.RunJobs(c.Request.Context()))
	})

	routes.POST("/history", func(c *gin.Context) {
		var body struct {
			HomeID uuid.UUID `json:"homeId" binding:"required"`
			Scale  int       `json:"scale" binding:"min=1,max=10"`
		}
		if err := c.ShouldBindJSON(&body); err != nil {
			c.String(http.StatusUnprocessableEntity, "homeId must be a UUID and scale from 1 to 10: %v", err)
			return
		}
		respondWithResult(c, history.Seed(c.Request.Context(), server.Services.Feed, body.HomeID, body.Scale))
	})
}

func respondWithResult(c *gin.Context, err error) {
	if err != nil {
		c.String(http.StatusInternalServerError, "%v", err)
		return
	}
	c.Status(http.StatusNoContent)
}
