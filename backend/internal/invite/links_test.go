package invite_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/invite"
)

func newPublishedClient(t *testing.T) *apitest.Client {
	t.Helper()
	return apitest.NewServer(t, func(options *app.Options) {
		options.InviteLinks = invite.Settings{
			BundleID: "com.example.hallway", AppleTeamID: "TEAM", AndroidFingerprints: []string{"AB:CD"},
			AppStoreURL: "https://example.com/ios", PlayStoreURL: "https://example.com/android",
		}
	}).NewClient()
}

func getBody(client *apitest.Client, path string) string {
	return string(client.Get(path).RequireSuccess().Body)
}

func TestPageOpensAppWithNormalizedCode(t *testing.T) {
	t.Parallel()

	assert.Contains(t, getBody(newPublishedClient(t), "/join/k7m%204qx"), `href="hallway://join/K7M4QX"`)
}

func TestPageLinksToConfiguredStores(t *testing.T) {
	t.Parallel()

	page := getBody(newPublishedClient(t), "/join/K7M4QX")

	assert.Contains(t, page, `href="https://example.com/ios"`)
	assert.Contains(t, page, `href="https://example.com/android"`)
}

func TestPageIsTheSameForKnownAndUnknownCodes(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	knownPage := getBody(h.NewClient(), "/join/"+h.Home.InviteCode)

	assert.Equal(t, getBody(h.NewClient(), "/join/K7M4QX"), strings.ReplaceAll(knownPage, h.Home.InviteCode, "K7M4QX"))
}

func TestPageDoesNotEchoMalformedCode(t *testing.T) {
	t.Parallel()

	page := getBody(newPublishedClient(t), "/join/%3Cmarquee%3E")

	assert.Contains(t, page, "This invite link is incomplete")
	assert.NotContains(t, strings.ToLower(page), "marquee")
}

func TestAppleAssociationCoversInviteLinks(t *testing.T) {
	t.Parallel()

	assert.JSONEq(t, `{"applinks": {"details": [{"appIDs": ["TEAM.com.example.hallway"], "components": [{"/": "/join/*"}]}]}}`,
		getBody(newPublishedClient(t), "/.well-known/apple-app-site-association"))
}

func TestAndroidAssociationNamesPackageAndCertificate(t *testing.T) {
	t.Parallel()

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "com.example.hallway", "sha256_cert_fingerprints": ["AB:CD"]}
	}]`, getBody(newPublishedClient(t), "/.well-known/assetlinks.json"))
}

func TestAssociationsAreEmptyWithoutSettings(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	assert.JSONEq(t, `{"applinks": {"details": []}}`, getBody(client, "/.well-known/apple-app-site-association"))
	assert.JSONEq(t, `[]`, getBody(client, "/.well-known/assetlinks.json"))
}
