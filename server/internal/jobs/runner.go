// Package jobs runs deferred and periodic tasks on asynq. Tasks run at least once, and Redis holds
// only references to them: whatever must not be lost is a PostgreSQL row.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
)

const (
	workerCount = 8
	// pollInterval bounds the delay of a sign-in code.
	pollInterval    = 50 * time.Millisecond
	maxRetryCount   = 3
	taskTimeout     = 5 * time.Minute
	enqueueTimeout  = 2 * time.Second
	shutdownTimeout = 10 * time.Second
)

type periodicTask struct {
	taskType string
	interval time.Duration
	run      func(ctx context.Context) error
}

// Runner enqueues and executes tasks. Register every task before calling Run.
type Runner struct {
	queueName     string
	client        *asynq.Client
	server        *asynq.Server
	mux           *asynq.ServeMux
	periodicTasks []periodicTask
}

// NewRunner returns a runner that shares its tasks with all instances using redisURL and queueName.
func NewRunner(redisURL, queueName string) (*Runner, error) {
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which can contain the password.
		return nil, errors.New("REDIS_URL is malformed, expected redis://host:port/database")
	}
	client := asynq.NewClient(redisOptions)
	if err := client.Ping(); err != nil {
		return nil, errors.Join(fmt.Errorf("cannot reach Redis (%w): start it, or set REDIS_URL", err), client.Close())
	}
	server := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{queueName: 1},
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		ShutdownTimeout:          shutdownTimeout,
		LogLevel:                 asynq.ErrorLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			slog.ErrorContext(ctx, "task failed", "task_type", task.Type(), "error", err)
		}),
	})
	return &Runner{queueName: queueName, client: client, server: server, mux: asynq.NewServeMux()}, nil
}

// RegisterTask sets the function that executes tasks of taskType. A returned error causes a retry.
func (r *Runner) RegisterTask(taskType string, run func(ctx context.Context, payload []byte) error) {
	r.mux.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error { return run(ctx, task.Payload()) })
}

// RegisterPeriodicTask makes one of the instances call run once per interval.
func (r *Runner) RegisterPeriodicTask(taskType string, interval time.Duration, run func(ctx context.Context) error) {
	r.periodicTasks = append(r.periodicTasks, periodicTask{taskType: taskType, interval: interval, run: run})
	r.RegisterTask(taskType, func(ctx context.Context, _ []byte) error { return run(ctx) })
}

// EnqueueTask schedules a task to run after delay, even when ctx is already cancelled.
func (r *Runner) EnqueueTask(ctx context.Context, taskType string, payload []byte, delay time.Duration) error {
	return r.enqueue(context.WithoutCancel(ctx), asynq.NewTask(taskType, payload, asynq.ProcessIn(delay)))
}

// RunPeriodicTasks executes every periodic task once, in the calling goroutine.
func (r *Runner) RunPeriodicTasks(ctx context.Context) error {
	var failures []error
	for _, task := range r.periodicTasks {
		if err := task.run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("run task %s: %w", task.taskType, err))
		}
	}
	return errors.Join(failures...)
}

// Run executes tasks until ctx is cancelled, and then waits for the active ones.
func (r *Runner) Run(ctx context.Context) error {
	if err := r.server.Start(r.mux); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	var schedulers sync.WaitGroup
	for _, task := range r.periodicTasks {
		schedulers.Go(func() { r.scheduleTask(ctx, task) })
	}
	<-ctx.Done()
	schedulers.Wait()
	r.server.Shutdown()
	return nil
}

// Close closes the connection that enqueues tasks.
func (r *Runner) Close() error { return r.client.Close() }

// scheduleTask enqueues task on every tick. All instances derive the same task ID from the time
// bucket, so only the first one succeeds.
func (r *Runner) scheduleTask(ctx context.Context, task periodicTask) {
	ticker := time.NewTicker(task.interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case tick := <-ticker.C:
			taskID := fmt.Sprintf("%s:%d", task.taskType, tick.Truncate(task.interval).Unix())
			err := r.enqueue(ctx, asynq.NewTask(task.taskType, nil, asynq.TaskID(taskID), asynq.Retention(task.interval)))
			if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
				slog.ErrorContext(ctx, "periodic task not enqueued", "task_type", task.taskType, "error", err)
			}
		}
	}
}

func (r *Runner) enqueue(ctx context.Context, task *asynq.Task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := r.client.EnqueueContext(ctx, task, asynq.Queue(r.queueName), asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	return err
}
