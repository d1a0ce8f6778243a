// Package invite serves what an invite link needs outside the app: a landing page, and the files
// that associate the link's host with the app. It has no access to homes, so it cannot reveal one.
package invite

import (
	"bytes"
	_ "embed"
	"fmt"
	"html/template"

	"hallway/backend/internal/domain"
)

//go:embed page.html
var pageTemplate string

// Settings identify the published apps. What an empty field would describe is left out.
type Settings struct {
	BundleID     string
	AppleTeamID  string
	AppStoreURL  string
	PlayStoreURL string
	// AndroidFingerprints are the SHA-256 fingerprints of the app's signing certificates.
	AndroidFingerprints []string
}

// Links renders the landing page and the association files.
type Links struct {
	settings Settings
	page     *template.Template
}

// NewLinks returns the links of the apps that settings describe.
func NewLinks(settings Settings) *Links {
	return &Links{settings: settings, page: template.Must(template.New("page").Parse(pageTemplate))}
}

// RenderPage returns the landing page for typedCode. A malformed code is not echoed.
func (l *Links) RenderPage(typedCode string) (*bytes.Buffer, error) {
	data := struct {
		Settings
		Code string
	}{Settings: l.settings}
	if code := domain.NormalizeCode(typedCode); domain.IsInviteCode(code) {
		data.Code = code
	}
	var page bytes.Buffer
	if err := l.page.Execute(&page, data); err != nil {
		return nil, fmt.Errorf("render the invite page: %w", err)
	}
	return &page, nil
}

// GetAppleAssociation returns the content of apple-app-site-association.
func (l *Links) GetAppleAssociation() map[string]any {
	details := []map[string]any{}
	if l.settings.AppleTeamID != "" {
		details = append(details, map[string]any{
			"appIDs":     []string{l.settings.AppleTeamID + "." + l.settings.BundleID},
			"components": []map[string]string{{"/": "/join/*"}},
		})
	}
	return map[string]any{"applinks": map[string]any{"details": details}}
}

// GetAndroidAssociation returns the content of assetlinks.json.
func (l *Links) GetAndroidAssociation() []map[string]any {
	if len(l.settings.AndroidFingerprints) == 0 {
		return []map[string]any{}
	}
	return []map[string]any{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             l.settings.BundleID,
			"sha256_cert_fingerprints": l.settings.AndroidFingerprints,
		},
	}}
}
