package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"corbel/server/internal/auth"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/httpapi"
)

const reconnectDelay = 500 * time.Millisecond

// Run forwards PostgreSQL notifications to the sockets, and reconnects when its connection breaks.
// When ctx is cancelled, it closes the sockets and returns.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	for {
		err := h.receiveNotifications(ctx)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			slog.WarnContext(ctx, "reconnecting notification listener", "error", err)
		}
	}
}

func (h *Hub) receiveNotifications(ctx context.Context) error {
	conn, err := pgx.Connect(ctx, h.databaseURL)
	if err != nil {
		return err
	}
	defer func() { _ = conn.Close(ctx) }()
	if _, err := conn.Exec(ctx, "LISTEN "+changefeed.NotificationChannel+"; LISTEN "+auth.RevocationChannel); err != nil {
		return err
	}
	// Notifications sent while no connection was listening are lost.
	h.refreshSubscribers(func(httpapi.Identity) bool { return true })
	for {
		notification, err := conn.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		if err := h.dispatchNotification(notification); err != nil {
			return err
		}
	}
}

func (h *Hub) dispatchNotification(notification *pgconn.Notification) error {
	if notification.Channel == auth.RevocationChannel {
		h.refreshSubscribers(func(identity httpapi.Identity) bool { return identity.SessionID.String() == notification.Payload })
		return nil
	}
	var commit changefeed.Notification
	if err := json.Unmarshal([]byte(notification.Payload), &commit); err != nil {
		return fmt.Errorf("decode notification %q: %w", notification.Payload, err)
	}
	h.publishRevision(commit)
	return nil
}
