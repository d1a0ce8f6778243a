package main

import (
	"bytes"
	"context"
	"crypto/x509"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/mail"
	"os"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"

	"hallway/backend/internal/announcement"
	"hallway/backend/internal/app"
	"hallway/backend/internal/appleid"
	"hallway/backend/internal/appstore"
	"hallway/backend/internal/filestore"
	"hallway/backend/internal/invite"
	"hallway/backend/internal/mailer"
	"hallway/backend/internal/playstore"
	"hallway/backend/internal/push"
	"hallway/backend/internal/serviceaccount"
	"hallway/backend/internal/university"
)

// buildOptions returns the options of the app with the real adapters. ctx bounds their background work.
func buildOptions(ctx context.Context, settings config, logger *slog.Logger) (app.Options, error) {
	options := app.Options{
		PoolSize:       settings.PoolSize,
		SessionSecret:  []byte(settings.SessionSecret),
		PublicURL:      settings.PublicURL,
		TrustedProxies: settings.TrustedProxies,
		Limits:         settings.Limits,
		SocketsPerUser: settings.SocketsPerUser,
		InviteLinks: invite.Settings{
			BundleID:            settings.BundleID,
			AppleTeamID:         settings.AppleTeamID,
			AppStoreURL:         settings.AppStoreListingURL,
			PlayStoreURL:        settings.PlayListingURL,
			AndroidFingerprints: settings.AndroidFingerprints,
		},
		Logger:      logger,
		Clock:       time.Now,
		PushSenders: map[string]announcement.PushSender{},
	}
	var err error
	if options.Database, err = parseDatabaseURL(settings.DatabaseURL); err != nil {
		return options, err
	}
	if options.Files, err = filestore.New(settings.PhotoDirectory); err != nil {
		return options, fmt.Errorf("PHOTO_DIRECTORY: %w", err)
	}
	if options.Mailer, err = buildMailer(settings); err != nil {
		return options, err
	}
	err = addOptionalAdapters(ctx, settings, &options)
	return options, err
}

func parseDatabaseURL(databaseURL string) (*pgx.ConnConfig, error) {
	parsed, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The error of pgx can quote the password.
		return nil, errors.New("DATABASE_URL is malformed; expected postgres://user:password@host:5432/database")
	}
	return parsed, nil
}

func buildMailer(settings config) (*mailer.SMTP, error) {
	from, err := mail.ParseAddress(settings.MailFrom)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM is %q; expected an address such as Hallway <hello@example.com>", settings.MailFrom)
	}
	smtp, err := mailer.NewSMTP(mailer.Config{
		Host: settings.SMTPHost, Port: settings.SMTPPort, Security: settings.SMTPSecurity,
		Username: settings.SMTPUsername, Password: settings.SMTPPassword, From: *from,
	})
	if err != nil {
		return nil, fmt.Errorf("SMTP_PORT or SMTP_SECURITY: %w", err)
	}
	return smtp, nil
}

// addOptionalAdapters adds each adapter whose file is set, and logs each one that is off.
func addOptionalAdapters(ctx context.Context, settings config, options *app.Options) error {
	var failures []error
	for _, adapter := range []struct {
		feature, variable, path string
		add                     func(content []byte, settings config, options *app.Options) error
	}{
		{"push to iOS", "APNS_KEY_FILE", settings.APNsKeyFile, addAPNs},
		{"push to Android", "FCM_KEY_FILE", settings.FCMKeyFile, addFCM},
		{"App Store billing", "APP_STORE_ROOT_FILE", settings.AppStoreRootFile, addAppStore},
		{"Google Play billing", "PLAY_KEY_FILE", settings.PlayKeyFile, addPlayStore},
		{"the full university list", "UNIVERSITIES_FILE", settings.UniversitiesFile, addUniversities},
		{"Sign in with Apple", "APPLE_SIGN_IN_KEY_FILE", settings.AppleSignInKeyFile, func(content []byte, settings config, options *app.Options) error {
			return addAppleSignIn(ctx, content, settings, options)
		}},
	} {
		if adapter.path == "" {
			options.Logger.Warn(adapter.feature+" is off", "unsetVariable", adapter.variable)
			continue
		}
		content, err := os.ReadFile(adapter.path)
		if err == nil {
			err = adapter.add(content, settings, options)
		}
		if err != nil {
			failures = append(failures, fmt.Errorf("%s: %w", adapter.variable, err))
		}
	}
	return errors.Join(failures...)
}

func addAPNs(content []byte, settings config, options *app.Options) error {
	key, err := jwt.ParseECPrivateKeyFromPEM(content)
	if err != nil {
		return err
	}
	options.PushSenders["ios"] = push.NewAPNs(push.APNsConfig{
		BaseURL: settings.APNsURL, BundleID: settings.BundleID, TeamID: settings.AppleTeamID, KeyID: settings.APNsKeyID,
		PrivateKey: key, HTTPClient: &http.Client{}, Now: options.Clock,
	})
	return nil
}

func addFCM(content []byte, settings config, options *app.Options) error {
	key, err := serviceaccount.ParseKey(content)
	if err != nil {
		return err
	}
	options.PushSenders["android"] = push.NewFCM(settings.FCMURL, key)
	return nil
}

func addAppStore(content []byte, settings config, options *app.Options) error {
	root, err := x509.ParseCertificate(content)
	if err != nil {
		return fmt.Errorf("expected the DER file AppleRootCA-G3.cer: %w", err)
	}
	options.AppStore = appstore.NewVerifier(settings.BundleID, root)
	return nil
}

func addPlayStore(content []byte, settings config, options *app.Options) error {
	key, err := serviceaccount.ParseKey(content)
	if err != nil {
		return err
	}
	options.PlayStore = playstore.NewClient(playstore.Config{BaseURL: settings.PlayURL, PackageName: settings.BundleID, Key: key, Now: options.Clock})
	return nil
}

func addUniversities(content []byte, _ config, options *app.Options) (err error) {
	options.UniversityDomains, err = university.ReadDomains(bytes.NewReader(content))
	return err
}

func addAppleSignIn(ctx context.Context, content []byte, settings config, options *app.Options) error {
	key, err := jwt.ParseECPrivateKeyFromPEM(content)
	if err != nil {
		return err
	}
	options.Apple, err = appleid.NewClient(ctx, appleid.Config{
		BaseURL: settings.AppleSignInURL, BundleID: settings.BundleID, TeamID: settings.AppleTeamID, KeyID: settings.AppleSignInKeyID,
		PrivateKey: key, Now: options.Clock,
	})
	return err
}
