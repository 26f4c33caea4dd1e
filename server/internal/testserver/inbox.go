package testserver

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 5 * time.Millisecond
)

// Inbox is an SMTP server that keeps what it receives.
type Inbox struct {
	tb      testing.TB
	address string

	mutex                sync.Mutex
	unreadByRecipient    map[string][][]byte
	replyCodeByRecipient map[string]int
}

func startInbox(tb testing.TB) *Inbox {
	tb.Helper()
	listener := listenOnLoopback(tb)
	tb.Cleanup(func() { assert.NoError(tb, listener.Close()) })
	inbox := &Inbox{
		tb:                   tb,
		address:              listener.Addr().String(),
		unreadByRecipient:    map[string][][]byte{},
		replyCodeByRecipient: map[string]int{},
	}
	go inbox.acceptConnections(listener)
	return inbox
}

// WaitUntil polls condition until it holds, and fails the test after a timeout.
func WaitUntil(tb testing.TB, description string, condition func() bool) {
	tb.Helper()
	require.Eventually(tb, condition, waitTimeout, pollInterval, "timeout waiting until %s", description)
}

// RejectRecipient answers mail to address with an SMTP reply code: 4xx is temporary, 5xx permanent.
func (i *Inbox) RejectRecipient(address string, replyCode int) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.replyCodeByRecipient[address] = replyCode
}

// AcceptRecipient reverts RejectRecipient.
func (i *Inbox) AcceptRecipient(address string) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	delete(i.replyCodeByRecipient, address)
}

// CountUnread returns the number of messages to address that WaitForMail has not returned.
func (i *Inbox) CountUnread(address string) int {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return len(i.unreadByRecipient[address])
}

// WaitForMail returns the oldest unread message to address.
func (i *Inbox) WaitForMail(address string) Mail {
	i.tb.Helper()
	WaitUntil(i.tb, address+" receives a mail", func() bool { return i.CountUnread(address) > 0 })
	i.mutex.Lock()
	defer i.mutex.Unlock()
	unread := i.unreadByRecipient[address]
	i.unreadByRecipient[address] = unread[1:]
	return parseMail(i.tb, unread[0])
}
