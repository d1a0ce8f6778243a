package devserver

import (
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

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
		if err := server.RunJobs(c.Request.Context()); err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.Status(http.StatusNoContent)
	})
}
