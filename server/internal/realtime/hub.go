// Package realtime announces each company's new revisions to its devices over WebSocket.
package realtime

import (
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/httpapi"
)

// Hub holds the sockets of this instance.
type Hub struct {
	feed         *changefeed.Feed
	authenticate httpapi.Authenticator
	databaseURL  string
	stopped      chan struct{}

	mutex                sync.Mutex
	subscribersByCompany map[uuid.UUID]map[*subscriber]struct{}
}

// subscriber is the mailbox of one socket. Its signals coalesce, so a slow socket never blocks the hub.
type subscriber struct {
	identity       httpapi.Identity
	latestRevision atomic.Int64
	// revisionSignal asks the socket to send latestRevision.
	revisionSignal chan struct{}
	// refreshSignal asks the socket to read its session and revision from the database again.
	refreshSignal chan struct{}
}

// NewHub returns a hub that receives notifications on its own connection to databaseURL.
func NewHub(feed *changefeed.Feed, authenticate httpapi.Authenticator, databaseURL string) *Hub {
	return &Hub{
		feed:                 feed,
		authenticate:         authenticate,
		databaseURL:          databaseURL,
		stopped:              make(chan struct{}),
		subscribersByCompany: map[uuid.UUID]map[*subscriber]struct{}{},
	}
}

func (h *Hub) addSubscriber(identity httpapi.Identity) *subscriber {
	added := &subscriber{identity: identity, revisionSignal: make(chan struct{}, 1), refreshSignal: make(chan struct{}, 1)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribersByCompany[identity.CompanyID] == nil {
		h.subscribersByCompany[identity.CompanyID] = map[*subscriber]struct{}{}
	}
	h.subscribersByCompany[identity.CompanyID][added] = struct{}{}
	return added
}

func (h *Hub) removeSubscriber(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	companyID := removed.identity.CompanyID
	delete(h.subscribersByCompany[companyID], removed)
	if len(h.subscribersByCompany[companyID]) == 0 {
		delete(h.subscribersByCompany, companyID)
	}
}

func (h *Hub) publishRevision(notification changefeed.Notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for recipient := range h.subscribersByCompany[notification.CompanyID] {
		recipient.latestRevision.Store(notification.Revision)
		sendSignal(recipient.revisionSignal)
	}
}

func (h *Hub) refreshSubscribers(matches func(identity httpapi.Identity) bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribersByCompany {
		for recipient := range subscribers {
			if matches(recipient.identity) {
				sendSignal(recipient.refreshSignal)
			}
		}
	}
}

func sendSignal(signal chan<- struct{}) {
	select {
	case signal <- struct{}{}:
	default:
	}
}
