package apitest

import (
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hallway/backend/api"
	"hallway/backend/internal/database"
)

// User is a signed-in client.
type User struct {
	*Client
	ID    uuid.UUID
	Email string
	Token string
}

// SignIn opens a session for <name>@example.com and sets the display name to name.
func (s *Server) SignIn(name string) *User {
	s.t.Helper()
	email := strings.ToLower(name) + "@example.com"
	client := s.NewClient()
	client.Post("/auth/email/start", Object{"email": email}).RequireSuccess()
	session := Decode[api.Session](client.Post("/auth/email/verify", Object{"email": email, "code": s.GetMailedCode(email)}))
	user := s.NewUser(session)
	if session.User.DisplayName == "" {
		user.Patch("/me", Object{"displayName": name}).RequireSuccess()
	}
	user.Email = email
	return user
}

// NewUser returns a client for a session.
func (s *Server) NewUser(session api.Session) *User {
	client := s.NewClient().WithHeader("Authorization", "Bearer "+session.Token)
	return &User{Client: client, ID: session.User.ID, Token: session.Token}
}

// GetMailedCode returns the code in the latest mail to an address.
func (s *Server) GetMailedCode(email string) string {
	s.t.Helper()
	mails := s.Mailbox.ListMails(email)
	require.NotEmpty(s.t, mails, "no mail to %s", email)
	return strings.Fields(mails[0].Subject)[0]
}

// GrantAccess gives users a Housemate entitlement until 2100, for tests that outlast the trial.
func (s *Server) GrantAccess(users ...*User) {
	s.t.Helper()
	for _, user := range users {
		require.NoError(s.t, s.App.DB.Create(&database.Entitlement{
			Source:     "appStore",
			ExternalID: uuid.NewString(),
			UserID:     user.ID,
			Kind:       database.KindHousemate,
			ExpiresAt:  s.Clock.Now().AddDate(2100-s.Clock.Now().Year(), 0, 0),
			VerifiedAt: s.Clock.Now(),
		}).Error)
	}
}

// GetIDs returns the ids of users.
func GetIDs(users ...*User) []uuid.UUID {
	userIDs := make([]uuid.UUID, len(users))
	for index, user := range users {
		userIDs[index] = user.ID
	}
	return userIDs
}
