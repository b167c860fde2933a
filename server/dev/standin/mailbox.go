// Package standin runs in-process servers that speak the protocols of SMTP and S3, on loopback.
package standin

import (
	"errors"
	"fmt"
	"io"
	"net"
	"regexp"
	"sync"

	"github.com/emersion/go-smtp"
	"github.com/jordan-wright/email"
)

var (
	codePattern = regexp.MustCompile(`\b\d{6}\b`)
	linkPattern = regexp.MustCompile(`https?://\S+`)
)

// SignInEmail is a received sign-in email.
type SignInEmail struct {
	Code string `json:"code"`
	Link string `json:"link"`
	HTML string `json:"-"`
}

// Mailbox is an SMTP server that keeps the latest email of each address.
type Mailbox struct {
	// URL is the value for SMTP_URL.
	URL       string
	server    *smtp.Server
	onReceive func(address string, received SignInEmail)
	mutex     sync.Mutex
	emails    map[string]SignInEmail
}

// StartMailbox starts a Mailbox that calls onReceive for each email.
func StartMailbox(onReceive func(address string, received SignInEmail)) (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("start SMTP stand-in: %w", err)
	}
	mailbox := &Mailbox{URL: "smtp://" + listener.Addr().String(), onReceive: onReceive, emails: map[string]SignInEmail{}}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &mailboxSession{mailbox: mailbox}, nil
	}))
	mailbox.server.EnableSMTPUTF8 = true
	go func() { _ = mailbox.server.Serve(listener) }()
	return mailbox, nil
}

// FindEmail returns the latest email to address.
func (mailbox *Mailbox) FindEmail(address string) (SignInEmail, bool) {
	mailbox.mutex.Lock()
	defer mailbox.mutex.Unlock()
	received, ok := mailbox.emails[address]
	return received, ok
}

// Close stops the server.
func (mailbox *Mailbox) Close() { _ = mailbox.server.Close() }

type mailboxSession struct {
	mailbox   *Mailbox
	recipient string
}

func (*mailboxSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*mailboxSession) Reset()                               {}
func (*mailboxSession) Logout() error                        { return nil }

func (session *mailboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	session.recipient = recipient
	return nil
}

func (session *mailboxSession) Data(content io.Reader) error {
	message, err := email.NewEmailFromReader(content)
	if err != nil {
		return err
	}
	received := SignInEmail{Code: string(codePattern.Find(message.Text)), Link: string(linkPattern.Find(message.Text)), HTML: string(message.HTML)}
	if received.Code == "" {
		return errors.New("message has no sign-in code")
	}
	session.mailbox.mutex.Lock()
	session.mailbox.emails[session.recipient] = received
	session.mailbox.mutex.Unlock()
	session.mailbox.onReceive(session.recipient, received)
	return nil
}
