// Package appstoretest signs App Store payloads with a generated certificate chain.
package appstoretest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/appstore"
)

const bundleID = "com.example.hallway"

// ChainOptions introduces defects into a chain. The zero value gives a valid one.
type ChainOptions struct {
	OmitLeafOID         bool
	OmitIntermediateOID bool
}

type keyPair struct {
	certificate *x509.Certificate
	privateKey  *ecdsa.PrivateKey
}

// Signer signs like the App Store, under its own root. Its certificates are valid from 2020 to 2040.
type Signer struct {
	root, intermediate, leaf keyPair
}

// NewSigner generates a chain of three certificates.
func NewSigner(t *testing.T, options ChainOptions) *Signer {
	t.Helper()
	intermediateTemplate, leafTemplate := newTemplate("intermediate", true), newTemplate("leaf", false)
	if !options.OmitIntermediateOID {
		intermediateTemplate.ExtraExtensions = []pkix.Extension{{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}, Value: asn1.NullBytes}}
	}
	if !options.OmitLeafOID {
		leafTemplate.ExtraExtensions = []pkix.Extension{{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}, Value: asn1.NullBytes}}
	}
	root := issueCertificate(t, newTemplate("root", true), nil)
	intermediate := issueCertificate(t, intermediateTemplate, &root)
	return &Signer{root: root, intermediate: intermediate, leaf: issueCertificate(t, leafTemplate, &intermediate)}
}

// NewVerifier returns the real verifier, trusting the root of this signer.
func (s *Signer) NewVerifier() *appstore.Verifier {
	return appstore.NewVerifier(bundleID, s.root.certificate)
}

// SignTransaction returns a 30-day subscription bought and signed at now, with overrides applied.
func (s *Signer) SignTransaction(t *testing.T, now time.Time, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"bundleId": bundleID, "environment": "Production", "originalTransactionId": "1000", "productId": "hallway.housemate.monthly",
		"purchaseDate": now.UnixMilli(), "expiresDate": now.AddDate(0, 0, 30).UnixMilli(), "signedDate": now.UnixMilli(),
	}
	maps.Copy(claims, overrides)
	return s.SignClaims(t, claims)
}

// SignNotification returns a server notification that carries data.
func (s *Signer) SignNotification(t *testing.T, now time.Time, notificationType string, data map[string]string) string {
	t.Helper()
	return s.SignClaims(t, jwt.MapClaims{"notificationType": notificationType, "version": "2.0", "signedDate": now.UnixMilli(), "data": data})
}

// SignClaims returns claims as a JWS with the chain in its header.
func (s *Signer) SignClaims(t *testing.T, claims jwt.MapClaims) string {
	t.Helper()
	var chain []string
	for _, pair := range []keyPair{s.leaf, s.intermediate, s.root} {
		chain = append(chain, base64.StdEncoding.EncodeToString(pair.certificate.Raw))
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = chain
	signedData, err := token.SignedString(s.leaf.privateKey)
	require.NoError(t, err)
	return signedData
}

func newTemplate(commonName string, isCA bool) *x509.Certificate {
	return &x509.Certificate{
		Subject:               pkix.Name{CommonName: commonName},
		NotBefore:             time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC),
		NotAfter:              time.Date(2040, time.January, 1, 0, 0, 0, 0, time.UTC),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
	}
}

// issueCertificate self-signs template if issuer is nil.
func issueCertificate(t *testing.T, template *x509.Certificate, issuer *keyPair) keyPair {
	t.Helper()
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	if issuer == nil {
		issuer = &keyPair{certificate: template, privateKey: privateKey}
	}
	content, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, &privateKey.PublicKey, issuer.privateKey)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(content)
	require.NoError(t, err)
	return keyPair{certificate: certificate, privateKey: privateKey}
}
