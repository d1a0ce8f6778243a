package demo

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"hallway/backend/api"
	"hallway/backend/internal/changefeed"
)

// member is a housemate's index in join order.
type member int

const (
	maya member = iota
	jonas
	priya
	theo
	memberCount
)

const (
	clientIP         = "127.0.0.1"
	wholeHomeReceipt = `{"productId":"hallway.wholehome.annual","transactionId":"demo"}`
)

// createHome signs everyone in, lets them join Maya's home, and has Priya cover it.
func (s *script) createHome(ctx context.Context) (err error) {
	for index, name := range [memberCount]string{"Maya", "Jonas", "Priya", "Theo"} {
		if s.userIDs[index], err = s.signIn(ctx, name); err != nil {
			return err
		}
	}
	home, err := s.services.Homes.Create(ctx, s.userIDs[maya], api.HomeInput{ID: s.homeID, Name: "Flat 2", Currency: "EUR", TimeZone: timeZone})
	if err != nil {
		return err
	}
	for _, userID := range s.userIDs[jonas:] {
		if _, err := s.services.Homes.Join(ctx, userID, home.InviteCode, clientIP); err != nil {
			return err
		}
	}
	return s.services.Billing.RecordPurchase(ctx, s.userIDs[priya], api.PurchaseInput{Store: "appStore", Receipt: wholeHomeReceipt, HomeID: &s.homeID})
}

func (s *script) signIn(ctx context.Context, name string) (uuid.UUID, error) {
	accounts, email := s.services.Accounts, strings.ToLower(name)+"@example.com"
	if err := accounts.StartEmailSignIn(ctx, api.EmailInput{Email: email}, clientIP); err != nil {
		return uuid.Nil, err
	}
	code, _, _ := strings.Cut(s.standIns.Mailbox.ListMails(email)[0].Subject, " ")
	session, err := accounts.VerifyEmailSignIn(ctx, api.EmailCodeInput{Email: email, Code: code})
	if err != nil {
		return uuid.Nil, err
	}
	_, err = accounts.UpdateProfile(ctx, session.User.ID, api.ProfilePatch{DisplayName: &name})
	return session.User.ID, err
}

func (s *script) getActor(author member) changefeed.Actor {
	return changefeed.Actor{UserID: s.userIDs[author], HomeID: s.homeID}
}

func (s *script) getUserIDs(members []member) []uuid.UUID {
	userIDs := make([]uuid.UUID, len(members))
	for index, member := range members {
		userIDs[index] = s.userIDs[member]
	}
	return userIDs
}
