package faults_test

import (
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// proxy forwards TCP connections. During an outage it drops the open ones and every new one.
type proxy struct {
	address *net.TCPAddr

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func startProxy(t *testing.T, targetAddress string) *proxy {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })
	started := &proxy{address: listener.Addr().(*net.TCPAddr)}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go started.forwardConnection(client, targetAddress)
		}
	}()
	return started
}

func (p *proxy) startOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
}

func (p *proxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

func (p *proxy) admitConnection(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return !p.isDown
}

// forwardConnection ignores errors: the peers see each one as a closed connection.
func (p *proxy) forwardConnection(client net.Conn, targetAddress string) {
	defer func() { _ = client.Close() }()
	if !p.admitConnection(client) {
		return
	}
	target, err := new(net.Dialer).Dial("tcp", targetAddress)
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(target, client)
		_ = target.Close()
	}()
	_, _ = io.Copy(client, target)
}
