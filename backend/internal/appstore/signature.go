package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"hallway/backend/internal/domain"
)

const (
	// chainLength counts the leaf, the intermediate and the root.
	chainLength = 3
	// Apple's root certifies keys for many purposes. These extensions mark the App Store's.
	receiptSignerOID    = "1.2.840.113635.100.6.11.1"
	wwdrIntermediateOID = "1.2.840.113635.100.6.2.1"
)

// signedClaims is embedded in every payload that the App Store signs.
type signedClaims struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (c signedClaims) getSignedAt() time.Time {
	return time.UnixMilli(c.SignedDate).UTC()
}

type signedPayload interface {
	jwt.Claims
	getSignedAt() time.Time
}

// decodeSigned verifies the JWS signedData and decodes it into payload.
func (v *Verifier) decodeSigned(signedData string, payload signedPayload) error {
	getKey := func(token *jwt.Token) (any, error) {
		certificates, err := parseCertificates(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		return certificates[0].PublicKey, v.verifyChain(certificates[0], certificates[1], payload.getSignedAt())
	}
	if _, err := jwt.ParseWithClaims(signedData, payload, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()})); err != nil {
		return domain.NewError(domain.CodeInvalidPurchase, "the App Store signature is invalid: %v", err)
	}
	return nil
}

func parseCertificates(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	certificates := make([]*x509.Certificate, chainLength)
	for index, entry := range entries {
		text, _ := entry.(string)
		content, err := base64.StdEncoding.DecodeString(text)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if certificates[index], err = x509.ParseCertificate(content); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return certificates, nil
}

// verifyChain trusts only the configured root, never the one in the header. It checks validity at
// signedAt, since a restored transaction can outlive its signing certificate.
func (v *Verifier) verifyChain(leaf, intermediate *x509.Certificate, signedAt time.Time) error {
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots: v.roots, Intermediates: intermediates, CurrentTime: signedAt, KeyUsages: []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return err
	}
	if len(chains[0]) != chainLength {
		return errors.New("the leaf certificate is not issued by the intermediate")
	}
	if err := requireExtension(leaf, receiptSignerOID); err != nil {
		return err
	}
	return requireExtension(intermediate, wwdrIntermediateOID)
}

func requireExtension(certificate *x509.Certificate, oid string) error {
	if !slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.String() == oid }) {
		return fmt.Errorf("certificate %q lacks the extension %s", certificate.Subject.CommonName, oid)
	}
	return nil
}
