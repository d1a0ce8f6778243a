package main

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/app"
	"hallway/backend/internal/serviceaccount/serviceaccounttest"
)

func buildTestOptions(t *testing.T, overrides map[string]string) (options app.Options, log string, err error) {
	t.Helper()
	settings, err := loadConfig(newEnvironment(t, overrides))
	require.NoError(t, err)
	var output strings.Builder
	options, err = buildOptions(t.Context(), settings, slog.New(slog.NewTextHandler(&output, nil)))
	return options, output.String(), err
}

func writeTemporaryFile(t *testing.T, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// newOptionalSettings configures every optional service with generated keys and a loopback host that answers 404.
func newOptionalSettings(t *testing.T) map[string]string {
	t.Helper()
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(privateKey)
	require.NoError(t, err)
	root, err := x509.CreateCertificate(rand.Reader, &x509.Certificate{}, &x509.Certificate{}, &privateKey.PublicKey, privateKey)
	require.NoError(t, err)
	serviceAccount, err := json.Marshal(serviceaccounttest.NewKey(t))
	require.NoError(t, err)
	host := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(host.Close)

	appleKeyFile := writeTemporaryFile(t, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey}))
	return map[string]string{
		"APPLE_TEAM_ID": "TEAM", "APP_STORE_ROOT_FILE": writeTemporaryFile(t, root),
		"APPLE_SIGN_IN_KEY_FILE": appleKeyFile, "APPLE_SIGN_IN_KEY_ID": "KEY", "APPLE_SIGN_IN_URL": host.URL,
		"APNS_KEY_FILE": appleKeyFile, "APNS_KEY_ID": "KEY", "APNS_URL": host.URL,
		"FCM_KEY_FILE": writeTemporaryFile(t, serviceAccount), "FCM_URL": host.URL,
		"PLAY_KEY_FILE": writeTemporaryFile(t, serviceAccount), "PLAY_URL": host.URL,
		"UNIVERSITIES_FILE": writeTemporaryFile(t, []byte(`[{"name": "Example", "domains": ["example.org"]}]`)),
	}
}

func listFileVariables() []string {
	return []string{"APNS_KEY_FILE", "FCM_KEY_FILE", "APP_STORE_ROOT_FILE", "PLAY_KEY_FILE", "APPLE_SIGN_IN_KEY_FILE", "UNIVERSITIES_FILE"}
}

func TestEachUnconfiguredServiceIsLoggedOnce(t *testing.T) {
	_, log, err := buildTestOptions(t, nil)

	require.NoError(t, err)
	for _, name := range listFileVariables() {
		assert.Equal(t, 1, strings.Count(log, name), name)
	}
}

func TestConfiguredServicesStartWhileTheirHostsFail(t *testing.T) {
	options, _, err := buildTestOptions(t, newOptionalSettings(t))

	require.NoError(t, err)
	assert.Len(t, options.PushSenders, 2)
	assert.NotNil(t, options.Apple)
	assert.NotNil(t, options.AppStore)
	assert.NotNil(t, options.PlayStore)
	assert.Equal(t, []string{"example.org"}, options.UniversityDomains)
}

func TestUnusableFileNamesItsVariable(t *testing.T) {
	settings := newOptionalSettings(t)

	for _, path := range []string{writeTemporaryFile(t, []byte("not a key")), filepath.Join(t.TempDir(), "missing")} {
		for _, name := range listFileVariables() {
			settings[name] = path
		}

		_, _, err := buildTestOptions(t, settings)

		for _, name := range listFileVariables() {
			assert.ErrorContains(t, err, name)
		}
	}
}

func TestUnusableRequiredSettingNamesItsVariable(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL": "postgres://127.0.0.1:port", "PHOTO_DIRECTORY": writeTemporaryFile(t, nil),
		"MAIL_FROM": "Hallway", "SMTP_SECURITY": "ssl", "SMTP_PORT": "70000",
	} {
		_, _, err := buildTestOptions(t, map[string]string{name: value})

		assert.ErrorContains(t, err, name)
	}
}
