// Package mailer sends email over SMTP.
package mailer

import (
	"context"
	"crypto/tls"
	"fmt"
	"net"
	"net/mail"
	"net/smtp"
	"net/url"
	"time"

	"github.com/jordan-wright/email"

	"fablelamp/server/internal/config"
)

var defaultPorts = map[string]string{"smtp": "25", "smtp+starttls": "587", "smtps": "465"}

// Message is an email to one recipient.
type Message struct {
	To, Subject, Text, HTML string
}

// Mailer sends through one server. The URL scheme selects the transport, and TLS never falls back to plaintext.
type Mailer struct {
	serverURL *url.URL
	from      *mail.Address
	timeout   time.Duration
}

// New returns a Mailer.
func New(settings config.Mail) (*Mailer, error) {
	serverURL, err := url.Parse(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	from, err := mail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	return &Mailer{serverURL: serverURL, from: from, timeout: settings.SendTimeout}, nil
}

// SendMessage returns after the server has accepted message, or fails within the configured timeout.
func (mailer *Mailer) SendMessage(ctx context.Context, message Message) error {
	recipient, err := mail.ParseAddress(message.To)
	if err != nil {
		return fmt.Errorf("parse recipient: %w", err)
	}
	composed := email.NewEmail()
	composed.From, composed.To, composed.Subject = mailer.from.String(), []string{recipient.String()}, message.Subject
	composed.Text, composed.HTML = []byte(message.Text), []byte(message.HTML)
	content, err := composed.Bytes()
	if err != nil {
		return fmt.Errorf("compose message: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, mailer.timeout)
	defer cancel()
	connection, err := mailer.dialServer(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// net/smtp takes no context, so closing the connection is what interrupts it.
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	client, err := mailer.startSession(connection)
	if err != nil {
		return fmt.Errorf("start SMTP session: %w", err)
	}
	if err := transferMessage(client, mailer.from.Address, recipient.Address, content); err != nil {
		return fmt.Errorf("transfer message: %w", err)
	}
	// The server has accepted the message, so a failed QUIT changes nothing.
	_ = client.Quit()
	return nil
}

func (mailer *Mailer) dialServer(ctx context.Context) (net.Conn, error) {
	port := mailer.serverURL.Port()
	if port == "" {
		port = defaultPorts[mailer.serverURL.Scheme]
	}
	address := net.JoinHostPort(mailer.serverURL.Hostname(), port)
	if mailer.serverURL.Scheme == "smtps" {
		return new(tls.Dialer).DialContext(ctx, "tcp", address)
	}
	return new(net.Dialer).DialContext(ctx, "tcp", address)
}

func (mailer *Mailer) startSession(connection net.Conn) (*smtp.Client, error) {
	host := mailer.serverURL.Hostname()
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return nil, err
	}
	if mailer.serverURL.Scheme == "smtp+starttls" {
		if err := client.StartTLS(&tls.Config{ServerName: host}); err != nil {
			return nil, err
		}
	}
	if user := mailer.serverURL.User; user != nil {
		password, _ := user.Password()
		if err := client.Auth(smtp.PlainAuth("", user.Username(), password, host)); err != nil {
			return nil, err
		}
	}
	return client, nil
}

func transferMessage(client *smtp.Client, from, to string, content []byte) error {
	if err := client.Mail(from); err != nil {
		return err
	}
	if err := client.Rcpt(to); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	return writer.Close()
}
