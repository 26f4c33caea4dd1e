package testserver

import (
	"cmp"
	"net"
	"net/textproto"
	"strings"
)

const (
	replyReady     = 220
	replyClosing   = 221
	replyOK        = 250
	replyStartData = 354
)

func (i *Inbox) acceptConnections(listener net.Listener) {
	for {
		conn, err := listener.Accept()
		if err != nil {
			return
		}
		go func() {
			// A broken connection is the sender's failure to report.
			_ = i.serveSMTP(textproto.NewConn(conn))
			_ = conn.Close()
		}()
	}
}

func (i *Inbox) serveSMTP(conn *textproto.Conn) error {
	var recipients []string
	for replyCode := replyReady; ; {
		if err := conn.PrintfLine("%d inbox", replyCode); err != nil || replyCode == replyClosing {
			return err
		}
		line, err := conn.ReadLine()
		if err != nil {
			return err
		}
		replyCode = replyOK
		switch command, argument, _ := strings.Cut(line, ":"); command {
		case "MAIL FROM":
			recipients = nil
		case "RCPT TO":
			recipient := strings.Trim(argument, "<>")
			if replyCode = i.getReplyCode(recipient); replyCode == replyOK {
				recipients = append(recipients, recipient)
			}
		case "DATA":
			if err := i.receiveData(conn, recipients); err != nil {
				return err
			}
		case "QUIT":
			replyCode = replyClosing
		}
	}
}

func (i *Inbox) getReplyCode(recipient string) int {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return cmp.Or(i.replyCodeByRecipient[recipient], replyOK)
}

func (i *Inbox) receiveData(conn *textproto.Conn, recipients []string) error {
	if err := conn.PrintfLine("%d inbox", replyStartData); err != nil {
		return err
	}
	content, err := conn.ReadDotBytes()
	if err != nil {
		return err
	}
	i.mutex.Lock()
	defer i.mutex.Unlock()
	for _, recipient := range recipients {
		i.unreadByRecipient[recipient] = append(i.unreadByRecipient[recipient], content)
	}
	return nil
}
