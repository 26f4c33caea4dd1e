package realtime

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"corbel/server/internal/apperror"
)

const (
	closeUnauthenticated = 4401
	maxMessageBytes      = 4096
	tokenTimeout         = 10 * time.Second
	writeTimeout         = 10 * time.Second
	pingInterval         = 25 * time.Second
	pongTimeout          = 60 * time.Second
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   512,
	WriteBufferSize:  512,
	// The token is sent in a message and never in a cookie, so another origin gains no access.
	CheckOrigin: func(*http.Request) bool { return true },
}

type tokenMessage struct {
	Token string `json:"token"`
}

type revisionMessage struct {
	Revision int64 `json:"revision"`
}

// ServeHTTP implements GET /sync/socket. The client sends a tokenMessage, and then receives a
// revisionMessage at once and after each commit.
func (h *Hub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	conn, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has sent the error response.
	}
	closeCode := websocket.CloseGoingAway
	if err := h.serveSocket(request.Context(), conn); apperror.HasCode(err, apperror.CodeUnauthenticated) {
		closeCode = closeUnauthenticated
	}
	// Both calls fail when the client has already disconnected.
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
	_ = conn.Close()
}

func (h *Hub) serveSocket(ctx context.Context, conn *websocket.Conn) error {
	conn.SetReadLimit(maxMessageBytes)
	if err := conn.SetReadDeadline(time.Now().Add(tokenTimeout)); err != nil {
		return err
	}
	var credentials tokenMessage
	if err := conn.ReadJSON(&credentials); err != nil {
		return err
	}
	identity, err := h.authenticate(ctx, credentials.Token)
	if err != nil {
		return err
	}
	subscription := h.addSubscriber(identity)
	defer h.removeSubscriber(subscription)
	// The first revision is read after subscribing, so that no commit or revocation falls in between.
	sendSignal(subscription.refreshSignal)

	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	go func() { cancel(readUntilClosed(conn)) }()
	return h.sendRevisions(ctx, conn, subscription, credentials.Token)
}

func (h *Hub) sendRevisions(ctx context.Context, conn *websocket.Conn, subscription *subscriber, token string) (err error) {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	var revision, sentRevision int64
	for err == nil {
		select {
		case <-ctx.Done():
			return context.Cause(ctx)
		case <-h.stopped:
			return nil
		case <-pingTicker.C:
			err = conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-subscription.revisionSignal:
			revision = subscription.latestRevision.Load()
		case <-subscription.refreshSignal:
			revision, err = h.readRevision(ctx, token)
		}
		if err == nil && revision > sentRevision {
			sentRevision, err = revision, writeRevision(conn, revision)
		}
	}
	return err
}

func (h *Hub) readRevision(ctx context.Context, token string) (int64, error) {
	identity, err := h.authenticate(ctx, token)
	if err != nil {
		return 0, err
	}
	return h.feed.GetRevision(ctx, identity.CompanyID)
}

func writeRevision(conn *websocket.Conn, revision int64) error {
	if err := conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return conn.WriteJSON(revisionMessage{Revision: revision})
}

// readUntilClosed processes control frames and discards messages, until the client closes or stops answering pings.
func readUntilClosed(conn *websocket.Conn) error {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = conn.NextReader()
	}
	return err
}
