package mailer_test

import (
	"context"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/standin"
	"fablelamp/server/internal/config"
	"fablelamp/server/internal/mailer"
)

func sendMessage(ctx context.Context, t *testing.T, serverURL string) error {
	t.Helper()
	sender, err := mailer.New(config.Mail{URL: serverURL, From: "hello@fablelamp.test", SendTimeout: time.Minute})
	require.NoError(t, err)
	return sender.SendMessage(ctx, mailer.Message{To: "dana@fablelamp.test", Subject: "Code", Text: "123456"})
}

func TestTLSSchemesNeverFallBackToPlaintext(t *testing.T) {
	mailbox, err := standin.StartMailbox(func(string, standin.SignInEmail) {})
	require.NoError(t, err)
	defer mailbox.Close()

	for _, scheme := range []string{"smtps", "smtp+starttls"} {
		assert.Error(t, sendMessage(t.Context(), t, strings.Replace(mailbox.URL, "smtp", scheme, 1)), scheme)
	}

	_, wasDelivered := mailbox.FindEmail("dana@fablelamp.test")
	assert.False(t, wasDelivered)
}

func TestSendEndsWithItsContextWhenServerNeverAnswers(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	assert.Error(t, sendMessage(ctx, t, "smtp://"+listener.Addr().String()))
}
