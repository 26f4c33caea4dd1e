package jobs_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/jobs"
	"corbel/server/internal/testserver"
)

// startPeriodicCounter runs a runner whose periodic task increments the returned counter.
func startPeriodicCounter(t *testing.T, redis *miniredis.Miniredis) *atomic.Int64 {
	t.Helper()
	runner, err := jobs.NewRunner("redis://"+redis.Addr(), "test")
	require.NoError(t, err)
	var runCount atomic.Int64
	runner.RegisterPeriodicTask("count", time.Second, func(context.Context) error {
		runCount.Add(1)
		return nil
	})
	runResult := make(chan error, 1)
	go func() { runResult <- runner.Run(t.Context()) }()
	t.Cleanup(func() {
		assert.NoError(t, <-runResult)
		assert.NoError(t, runner.Close())
	})
	return &runCount
}

func TestPeriodicTaskContinuesAfterRedisLosesItsData(t *testing.T) {
	redis := miniredis.RunT(t)
	runCount := startPeriodicCounter(t, redis)
	testserver.WaitUntil(t, "the task has run", func() bool { return runCount.Load() > 0 })

	redis.FlushAll()

	countAtFlush := runCount.Load()
	testserver.WaitUntil(t, "the task has run again", func() bool { return runCount.Load() > countAtFlush })
}

func TestMalformedRedisURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := jobs.NewRunner("redis://:password@localhost:port", "test")

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "password")
}
