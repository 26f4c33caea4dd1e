package changefeed

import (
	"context"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

// maxWriteConnectionCount allows one transaction that holds the company's lock, and one that is next.
const maxWriteConnectionCount = 2

// writeLimiter makes a company's other writes wait without a connection.
type writeLimiter struct {
	mutex  sync.Mutex
	queues map[uuid.UUID]*writeQueue
}

type writeQueue struct {
	slots      *semaphore.Weighted
	writeCount int
}

func (l *writeLimiter) runWrite(ctx context.Context, companyID uuid.UUID, write func() error) error {
	queue := l.retainQueue(companyID)
	defer l.releaseQueue(companyID)
	if err := queue.slots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer queue.slots.Release(1)
	return write()
}

func (l *writeLimiter) retainQueue(companyID uuid.UUID) *writeQueue {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.queues[companyID] == nil {
		l.queues[companyID] = &writeQueue{slots: semaphore.NewWeighted(maxWriteConnectionCount)}
	}
	l.queues[companyID].writeCount++
	return l.queues[companyID]
}

func (l *writeLimiter) releaseQueue(companyID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.queues[companyID].writeCount--; l.queues[companyID].writeCount == 0 {
		delete(l.queues, companyID)
	}
}
