package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/api"
	"fablelamp/server/test/testserver"
)

const parentEmail = "dana@fablelamp.test"

func verifyCode(server *testserver.Server, code string) testserver.Response {
	return server.NewClient().Send("POST", "/auth/verify", object{"email": parentEmail, "code": code, "role": "parent"})
}

func TestSignInIsRefusedWithoutSMTPAndWorksAfterward(t *testing.T) {
	runOutages(t, func(t *testing.T, startOutage func(*faultProxy)) {
		fixture := startFixture(t, "SMTP_URL", testserver.Options{IsWorkerStopped: true})
		client, body := fixture.faulty.NewClient(), object{"email": parentEmail}

		startOutage(fixture.proxy)
		client.Send("POST", "/auth/email", body).RequireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
		fixture.proxy.restoreTraffic()

		waitForSuccess(t, client, "POST", "/auth/email", body)
		received, ok := fixture.healthy.Mailbox.FindEmail(parentEmail)
		require.True(t, ok)
		verifyCode(fixture.faulty, received.Code).RequireStatus(http.StatusOK)
	})
}

func TestDeliveredCodeStaysValidWhenTheNextEmailFails(t *testing.T) {
	runOutages(t, func(t *testing.T, startOutage func(*faultProxy)) {
		fixture := startFixture(t, "SMTP_URL", testserver.Options{IsWorkerStopped: true})
		delivered := fixture.healthy.RequestSignInEmail(parentEmail)

		startOutage(fixture.proxy)
		fixture.faulty.NewClient().Send("POST", "/auth/email", object{"email": parentEmail}).RequireStatus(http.StatusServiceUnavailable)

		verifyCode(fixture.faulty, delivered.Code).RequireStatus(http.StatusOK)
	})
}
