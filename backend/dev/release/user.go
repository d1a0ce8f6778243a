package release

import (
	"context"
	"mime"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"hallway/backend/api"
)

// User is a signed-in client.
type User struct {
	Client
	ID    uuid.UUID
	Email string
	// SignInCode is the code that opened the session.
	SignInCode string
}

// SignIn opens a session for <name>@example.com with a mailed code, and sets the display name to name.
// Each call counts against MAILS_PER_IP_PER_HOUR.
func (s *Server) SignIn(ctx context.Context, name string) (*User, error) {
	client, email := NewClient(s.URL), strings.ToLower(name)+"@example.com"
	if err := client.SendJSON(ctx, http.MethodPost, "/auth/email/start", Object{"email": email}, nil); err != nil {
		return nil, err
	}
	code, err := s.deployment.getMailedCode(email)
	if err != nil {
		return nil, err
	}
	var session api.Session
	if err := client.SendJSON(ctx, http.MethodPost, "/auth/email/verify", Object{"email": email, "code": code}, &session); err != nil {
		return nil, err
	}
	client.Token = session.Token
	if err := client.SendJSON(ctx, http.MethodPatch, "/me", Object{"displayName": name}, nil); err != nil {
		return nil, err
	}
	return &User{Client: client, ID: session.User.ID, Email: email, SignInCode: code}, nil
}

// getMailedCode returns the first word of the latest subject sent to email.
func (d *Deployment) getMailedCode(email string) (string, error) {
	message, err := d.smtp.GetLatestMessage(email)
	if err != nil {
		return "", err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	code, _, _ := strings.Cut(subject, " ")
	return code, err
}
