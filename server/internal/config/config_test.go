package config_test

import (
	"maps"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/config"
)

func buildVariables(overrides map[string]string) map[string]string {
	variables := map[string]string{
		"PUBLIC_URL": "https://api.fablelamp.test", "AUTH_SECRET": "0123456789abcdef0123456789abcdef",
		"DATABASE_URL": "postgres://database/fablelamp", "REDIS_URL": "redis://redis",
		"S3_ENDPOINT": "https://files.fablelamp.test", "S3_BUCKET": "fablelamp", "S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "key",
		"SMTP_URL": "smtps://mail.fablelamp.test", "MAIL_FROM": "hello@fablelamp.test",
	}
	maps.Copy(variables, overrides)
	return variables
}

func TestLoadAppliesDefaults(t *testing.T) {
	settings, err := config.Load(buildVariables(nil))

	require.NoError(t, err)
	assert.Equal(t, 8080, settings.Port)
	assert.Equal(t, 120*time.Second, settings.StoryTimeout)
}

func TestLoadNamesEachMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range buildVariables(nil) {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	for _, testCase := range []struct{ name, value, expectedName string }{
		{"AUTH_SECRET", "0123456789abcdef", "AUTH_SECRET"},
		{"AUTH_SECRET", strings.Repeat("changeme", 8), "AUTH_SECRET"},
		{"SMTP_URL", "mail.fablelamp.test", "SMTP_URL"},
		{"MAIL_FROM", "Fablelamp", "MAIL_FROM"},
		{"PORT", "http", "PORT"},
		{"LIMIT_EXEMPT_NETWORKS", "school", "LIMIT_EXEMPT_NETWORKS"},
		{"STORY_TIMEOUT", "3m", "STORY_TIMEOUT"},
		{"S3_TIMEOUT", "0s", "S3_TIMEOUT"},
		{"SMTP_TIMEOUT", "10", "SMTP_TIMEOUT"},
		{"LIMIT_STORIES_PER_DAY", "0", "LIMIT_STORIES_PER_DAY"},
		{"LLM_BASE_URL", "http://llm/v1", "LLM_MODEL"},
		{"BILLING_CHECKOUT_URL", "https://checkout.fablelamp.test", "BILLING_CALLBACK_SECRET"},
	} {
		_, err := config.Load(buildVariables(map[string]string{testCase.name: testCase.value}))

		assert.ErrorContains(t, err, testCase.expectedName)
	}
}

func TestLoadErrorOmitsPasswordOfInvalidURL(t *testing.T) {
	_, err := config.Load(buildVariables(map[string]string{"SMTP_URL": "ftp://mailer:swordfish@mail"}))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "swordfish")
}
