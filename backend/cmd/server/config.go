package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"reflect"
	"regexp"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"

	"hallway/backend/internal/mailer"
	"hallway/backend/internal/ratelimit"
)

const (
	minSecretLength = 32
	// minSecretCharacterCount refuses a secret that is long only through repetition.
	minSecretCharacterCount = 10
	maxPort                 = 65535
)

// config holds the environment variables, which .env.example describes.
type config struct {
	DatabaseURL    string     `env:"DATABASE_URL,notEmpty"`
	PoolSize       int        `env:"DATABASE_POOL_SIZE" envDefault:"10"`
	Host           string     `env:"LISTEN_HOST"`
	Port           int        `env:"PORT" envDefault:"8080"`
	MetricsAddress string     `env:"METRICS_ADDRESS"`
	PublicURL      string     `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	SessionSecret  string     `env:"SESSION_SECRET,notEmpty"`
	PhotoDirectory string     `env:"PHOTO_DIRECTORY,notEmpty"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SocketsPerUser int        `env:"SOCKETS_PER_USER" envDefault:"20"`
	ratelimit.Limits

	SMTPHost     string          `env:"SMTP_HOST,notEmpty"`
	SMTPPort     int             `env:"SMTP_PORT" envDefault:"587"`
	SMTPSecurity mailer.Security `env:"SMTP_SECURITY" envDefault:"starttls"`
	SMTPUsername string          `env:"SMTP_USERNAME"`
	SMTPPassword string          `env:"SMTP_PASSWORD"`
	MailFrom     string          `env:"MAIL_FROM,notEmpty"`

	BundleID            string   `env:"APP_BUNDLE_ID" envDefault:"app.hallway"`
	AppleTeamID         string   `env:"APPLE_TEAM_ID"`
	AndroidFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	AppStoreListingURL  string   `env:"APP_STORE_LISTING_URL"`
	PlayListingURL      string   `env:"PLAY_LISTING_URL"`

	AppleSignInKeyFile string `env:"APPLE_SIGN_IN_KEY_FILE"`
	AppleSignInKeyID   string `env:"APPLE_SIGN_IN_KEY_ID"`
	AppleSignInURL     string `env:"APPLE_SIGN_IN_URL" envDefault:"https://appleid.apple.com"`
	APNsKeyFile        string `env:"APNS_KEY_FILE"`
	APNsKeyID          string `env:"APNS_KEY_ID"`
	APNsURL            string `env:"APNS_URL" envDefault:"https://api.push.apple.com"`
	FCMKeyFile         string `env:"FCM_KEY_FILE"`
	FCMURL             string `env:"FCM_URL" envDefault:"https://fcm.googleapis.com"`
	AppStoreRootFile   string `env:"APP_STORE_ROOT_FILE"`
	PlayKeyFile        string `env:"PLAY_KEY_FILE"`
	PlayURL            string `env:"PLAY_URL" envDefault:"https://androidpublisher.googleapis.com"`
	UniversitiesFile   string `env:"UNIVERSITIES_FILE"`
}

// loadConfig reads and validates the settings. Its errors name each faulty variable and quote no secret.
func loadConfig(environment map[string]string) (config, error) {
	settings, err := env.ParseAsWithOptions[config](env.Options{Environment: environment})
	if malformed, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[config]().FieldByName(malformed.Name)
		return config{}, fmt.Errorf("%s is malformed: %w", field.Tag.Get("env"), malformed.Err)
	}
	if err != nil {
		return config{}, err
	}
	settings.TrustedProxies = trimEntries(settings.TrustedProxies)
	settings.AndroidFingerprints = trimEntries(settings.AndroidFingerprints)
	return settings, errors.Join(
		settings.checkNumbers(),
		settings.checkSessionSecret(),
		settings.normalizeURLs(),
		settings.checkLists(),
		settings.checkGroups())
}

func trimEntries(entries []string) []string {
	return strings.Fields(strings.Join(entries, " "))
}

func (c *config) checkNumbers() error {
	var failures []error
	if c.PoolSize < 2 {
		failures = append(failures, fmt.Errorf("DATABASE_POOL_SIZE is %d; it must be at least 2", c.PoolSize))
	}
	if c.SocketsPerUser < 1 {
		failures = append(failures, fmt.Errorf("SOCKETS_PER_USER is %d; it must be at least 1", c.SocketsPerUser))
	}
	if c.Port < 0 || c.Port > maxPort {
		failures = append(failures, fmt.Errorf("PORT is %d; it must be from 0 to %d", c.Port, maxPort))
	}
	for field, limit := range reflect.ValueOf(c.Limits).Fields() {
		if limit.Int() < 1 {
			failures = append(failures, fmt.Errorf("%s is %d; it must be at least 1", field.Tag.Get("env"), limit.Int()))
		}
	}
	return errors.Join(failures...)
}

func (c *config) checkSessionSecret() error {
	characters := slices.Sorted(slices.Values([]rune(c.SessionSecret)))
	if len(characters) < minSecretLength || len(slices.Compact(characters)) < minSecretCharacterCount {
		return fmt.Errorf("SESSION_SECRET is weak: it needs %d or more random characters, such as the output of `openssl rand -base64 32`", minSecretLength)
	}
	return nil
}

// normalizeURLs removes trailing slashes, and requires HTTPS for every host but a loopback address.
func (c *config) normalizeURLs() error {
	var failures []error
	for name, value := range map[string]*string{
		"PUBLIC_URL": &c.PublicURL, "APP_STORE_LISTING_URL": &c.AppStoreListingURL, "PLAY_LISTING_URL": &c.PlayListingURL,
		"APPLE_SIGN_IN_URL": &c.AppleSignInURL, "APNS_URL": &c.APNsURL, "FCM_URL": &c.FCMURL, "PLAY_URL": &c.PlayURL,
	} {
		if *value != "" && !isSecureURL(*value) {
			failures = append(failures, fmt.Errorf("%s is %q; it must be an https:// URL", name, *value))
		}
		*value = strings.TrimRight(*value, "/")
	}
	return errors.Join(failures...)
}

func isSecureURL(value string) bool {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" {
		return false
	}
	address, _ := netip.ParseAddr(parsed.Hostname())
	return parsed.Scheme == "https" || (parsed.Scheme == "http" && (address.IsLoopback() || parsed.Hostname() == "localhost"))
}

func (c *config) checkLists() error {
	var failures []error
	for _, proxy := range c.TrustedProxies {
		_, addressErr := netip.ParseAddr(proxy)
		prefix, prefixErr := netip.ParsePrefix(proxy)
		// A range of every address would let any client choose the IP address that rate limits count.
		if addressErr != nil && (prefixErr != nil || prefix.Bits() == 0) {
			failures = append(failures, fmt.Errorf("TRUSTED_PROXIES has %q; expected the IP address or CIDR range of a proxy", proxy))
		}
	}
	fingerprintPattern := regexp.MustCompile(`^([0-9A-F]{2}:){31}[0-9A-F]{2}$`)
	for _, fingerprint := range c.AndroidFingerprints {
		if !fingerprintPattern.MatchString(fingerprint) {
			failures = append(failures, fmt.Errorf("ANDROID_CERT_FINGERPRINTS has %q; expected 32 upper-case hex pairs joined by colons", fingerprint))
		}
	}
	return errors.Join(failures...)
}

// checkGroups refuses a service that is only partly configured, which would otherwise be silently off.
func (c *config) checkGroups() error {
	return errors.Join(
		requireWith("SMTP_USERNAME", c.SMTPUsername, "SMTP_PASSWORD", c.SMTPPassword),
		requireWith("SMTP_PASSWORD", c.SMTPPassword, "SMTP_USERNAME", c.SMTPUsername),
		requireWith("APPLE_SIGN_IN_KEY_FILE", c.AppleSignInKeyFile, "APPLE_SIGN_IN_KEY_ID", c.AppleSignInKeyID),
		requireWith("APPLE_SIGN_IN_KEY_ID", c.AppleSignInKeyID, "APPLE_SIGN_IN_KEY_FILE", c.AppleSignInKeyFile),
		requireWith("APNS_KEY_FILE", c.APNsKeyFile, "APNS_KEY_ID", c.APNsKeyID),
		requireWith("APNS_KEY_ID", c.APNsKeyID, "APNS_KEY_FILE", c.APNsKeyFile),
		requireWith("APPLE_TEAM_ID", c.AppleTeamID, "APPLE_SIGN_IN_KEY_FILE", c.AppleSignInKeyFile),
		requireWith("APPLE_TEAM_ID", c.AppleTeamID, "APNS_KEY_FILE", c.APNsKeyFile))
}

func requireWith(name, value, otherName, otherValue string) error {
	if value == "" && otherValue != "" {
		return fmt.Errorf("%s is required when %s is set", name, otherName)
	}
	return nil
}
