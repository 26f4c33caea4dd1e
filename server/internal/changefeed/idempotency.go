package changefeed

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/httpapi"
)

// keyRetention covers a device that loses a response and then stays offline for months.
const keyRetention = 180 * 24 * time.Hour

// Write is Transact for the one mutation that a request asks for. It records the request's
// Idempotency-Key in the same transaction, and skips write when that key is already recorded.
func (f *Feed) Write(ctx context.Context, companyID uuid.UUID, write func(tx *Tx) error) error {
	_, err := WriteWithResult(ctx, f, companyID, func(tx *Tx) (struct{}, error) {
		return struct{}{}, write(tx)
	})
	return err
}

// WriteWithResult is Write for a mutation with a small result, such as an import report. The result
// is stored with the key as JSON, and a replay returns it.
func WriteWithResult[T any](ctx context.Context, feed *Feed, companyID uuid.UUID, write func(tx *Tx) (T, error)) (T, error) {
	var result T
	request := httpapi.GetIdempotentRequest(ctx)
	err := feed.Transact(ctx, companyID, func(tx *Tx) (err error) {
		if request == nil {
			result, err = write(tx)
		} else {
			result, err = writeOnce(tx, request, write)
		}
		return err
	})
	return result, err
}

func writeOnce[T any](tx *Tx, request *httpapi.IdempotentRequest, write func(tx *Tx) (T, error)) (result T, err error) {
	if request.IsCommitted {
		return result, fmt.Errorf("%s calls Write twice: use Transact for side effects", request.Route)
	}
	tx.AfterCommit(func() { request.IsCommitted = true })

	var recorded IdempotencyKey
	lookup := tx.DB.Find(&recorded, "company_id = ? AND key = ?", tx.CompanyID, request.Key)
	if lookup.Error != nil {
		return result, lookup.Error
	}
	if lookup.RowsAffected > 0 {
		if recorded.Route != request.Route {
			return result, apperror.NewInvalid("idempotency_key_reused", "This Idempotency-Key was used for another request.")
		}
		err = json.Unmarshal(recorded.Result, &result)
		return result, err
	}

	if result, err = write(tx); err != nil {
		return result, err
	}
	key := IdempotencyKey{CompanyID: tx.CompanyID, Key: request.Key, Route: request.Route, CreatedAt: tx.Now}
	if key.Result, err = json.Marshal(result); err != nil {
		return result, err
	}
	return result, tx.DB.Create(&key).Error
}

// DeleteExpiredKeys deletes the idempotency keys that are older than keyRetention.
func (f *Feed) DeleteExpiredKeys(ctx context.Context) error {
	return f.DB(ctx).Delete(&IdempotencyKey{}, "created_at < ?", f.Now().Add(-keyRetention)).Error
}
