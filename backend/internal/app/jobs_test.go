package app_test

import (
	"context"
	"testing"
	"time"

	"github.com/robfig/cron/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
)

const startTimeout = 15 * time.Second

func TestEveryJobHasAValidSchedule(t *testing.T) {
	t.Parallel()
	for _, job := range apitest.NewServer(t).App.Jobs {
		_, err := cron.ParseStandard(job.Schedule)
		assert.NoError(t, err, job.Name)
	}
}

func TestSlowJobDoesNotDelayTheOthersAtStartUp(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewStoppedApp()
	started := make(chan struct{})
	application.Jobs = []app.Job{
		{Name: "slow", Schedule: "@every 1h", Run: func(ctx context.Context) error { <-ctx.Done(); return nil }},
		{Name: "fast", Schedule: "@every 2h", Run: func(context.Context) error { close(started); return nil }},
	}
	application.ScheduleJobs()

	application.Start()

	select {
	case <-started:
	case <-time.After(startTimeout):
		require.Fail(t, "the fast job did not start")
	}
}
