package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"

	"github.com/robfig/cron/v3"
)

// Job is periodic work. Every replica runs it, so it must be idempotent and catch up on missed runs.
type Job struct {
	Name string
	// Schedule is in the syntax of robfig/cron.
	Schedule string
	Run      func(context.Context) error
}

// RunJobs runs every job once.
func (a *App) RunJobs(ctx context.Context) error {
	var failures []error
	for _, job := range a.Jobs {
		if err := job.Run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("job %q: %w", job.Name, err))
		}
	}
	return errors.Join(failures...)
}

// ScheduleJobs makes Start run every job once and then on its schedule.
func (a *App) ScheduleJobs() {
	a.workers = append(a.workers, a.runScheduler)
}

func (a *App) runScheduler(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(a.logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range a.Jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				a.logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			a.logger.Error("schedule a job", "job", job.Name, "schedule", job.Schedule, "error", err)
		}
	}
	scheduler.Start()
	var startUpRuns sync.WaitGroup
	for _, entry := range scheduler.Entries() {
		startUpRuns.Go(entry.WrappedJob.Run)
	}
	<-ctx.Done()
	<-scheduler.Stop().Done()
	startUpRuns.Wait()
}
