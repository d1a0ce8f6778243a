package main

import (
	"maps"
	"os"
	"regexp"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newEnvironment returns the required settings, with overrides applied.
func newEnvironment(t *testing.T, overrides map[string]string) map[string]string {
	t.Helper()
	environment := map[string]string{
		"DATABASE_URL":    "postgres://127.0.0.1/hallway",
		"PUBLIC_URL":      "https://hallway.test",
		"SESSION_SECRET":  "0123456789abcdefghijklmnopqrstuv",
		"PHOTO_DIRECTORY": t.TempDir(),
		"SMTP_HOST":       "127.0.0.1",
		"MAIL_FROM":       "Hallway <hello@example.com>",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestEmptyEnvironmentNamesEveryRequiredVariable(t *testing.T) {
	_, err := loadConfig(map[string]string{})

	for name := range newEnvironment(t, nil) {
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidValueNamesItsVariable(t *testing.T) {
	for _, setting := range []struct{ name, value string }{
		{"SESSION_SECRET", "0123456789abcdefghijklmnopqrstu"},
		{"SESSION_SECRET", "changemechangemechangemechangeme"},
		{"PUBLIC_URL", "http://hallway.test"},
		{"PUBLIC_URL", "hallway.test"},
		{"PORT", "http"},
		{"PORT", "70000"},
		{"DATABASE_POOL_SIZE", "0"},
		{"LOG_LEVEL", "verbose"},
		{"MAILS_PER_IP_PER_HOUR", "0"},
		{"MAILS_PER_IP_PER_HOUR", "many"},
		{"TRUSTED_PROXIES", "0.0.0.0/0"},
		{"TRUSTED_PROXIES", "proxy.test"},
		{"ANDROID_CERT_FINGERPRINTS", "AB:CD"},
	} {
		_, err := loadConfig(newEnvironment(t, map[string]string{setting.name: setting.value}))

		assert.ErrorContains(t, err, setting.name, "value %q", setting.value)
	}
}

func TestPartlyConfiguredServiceNamesMissingVariable(t *testing.T) {
	for expectedName, overrides := range map[string]map[string]string{
		"SMTP_PASSWORD":        {"SMTP_USERNAME": "hallway"},
		"APNS_KEY_FILE":        {"APNS_KEY_ID": "KEY"},
		"APPLE_SIGN_IN_KEY_ID": {"APPLE_SIGN_IN_KEY_FILE": "key.p8", "APPLE_TEAM_ID": "TEAM"},
		"APPLE_TEAM_ID":        {"APNS_KEY_FILE": "key.p8", "APNS_KEY_ID": "KEY"},
	} {
		_, err := loadConfig(newEnvironment(t, overrides))

		assert.ErrorContains(t, err, expectedName+" is required")
	}
}

func TestValuesAreAcceptedAsTyped(t *testing.T) {
	settings, err := loadConfig(newEnvironment(t, map[string]string{
		"PUBLIC_URL": "https://hallway.test/", "TRUSTED_PROXIES": "127.0.0.1, 192.0.2.0/24,", "PORT": "",
	}))

	require.NoError(t, err)
	assert.Equal(t, "https://hallway.test", settings.PublicURL)
	assert.Equal(t, []string{"127.0.0.1", "192.0.2.0/24"}, settings.TrustedProxies)
	assert.Equal(t, 8080, settings.Port)
}

func TestExampleFileListsEveryVariableWithItsDefault(t *testing.T) {
	example, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)
	fields, err := env.GetFieldParams(&config{})
	require.NoError(t, err)

	for _, field := range fields {
		assert.Regexp(t, "(?m)^(# )?"+field.Key+"="+regexp.QuoteMeta(field.DefaultValue)+"$", string(example))
	}
}

func TestDeploymentManualListsEveryVariable(t *testing.T) {
	manual, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)
	fields, err := env.GetFieldParams(&config{})
	require.NoError(t, err)

	for _, field := range fields {
		assert.Contains(t, string(manual), "`"+field.Key+"`")
	}
}
