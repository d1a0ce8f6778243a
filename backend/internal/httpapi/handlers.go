package httpapi

import (
	"gorm.io/gorm"

	"hallway/backend/api"
	"hallway/backend/internal/account"
	"hallway/backend/internal/announcement"
	"hallway/backend/internal/billing"
	"hallway/backend/internal/calendar"
	"hallway/backend/internal/calendarfeed"
	"hallway/backend/internal/changefeed"
	"hallway/backend/internal/chore"
	"hallway/backend/internal/database"
	"hallway/backend/internal/expense"
	"hallway/backend/internal/home"
	"hallway/backend/internal/invite"
	"hallway/backend/internal/lifecycle"
	"hallway/backend/internal/media"
	"hallway/backend/internal/realtime"
	"hallway/backend/internal/shopping"
	"hallway/backend/internal/spreadsheet"
	"hallway/backend/internal/student"
)

// Handlers implements api.StrictServerInterface, with one file for each resource. The OpenAPI file
// documents each method. A handler's response is ignored when its error is not nil.
type Handlers struct {
	DB             *gorm.DB
	Feed           *changefeed.Feed
	Hub            *realtime.Hub
	Accounts       *account.Service
	AccountDeleter *lifecycle.AccountDeleter
	Billing        *billing.Service
	Students       *student.Service
	InviteLinks    *invite.Links
	Announcements  *announcement.Service
	Homes          *home.Service
	Lifecycle      *lifecycle.Service
	Chores         *chore.Service
	Expenses       *expense.Service
	Spreadsheets   *spreadsheet.Service
	Shopping       *shopping.Service
	Calendar       *calendar.Service
	CalendarFeeds  *calendarfeed.Service
	Media          *media.Service
}

var _ api.StrictServerInterface = (*Handlers)(nil)

// changesResponse is the shape of every generated response type that holds a change set.
type changesResponse interface {
	~struct{ api.ChangesJSONResponse }
}

// respondWithChanges converts the result of a write to the response type R of its operation.
func respondWithChanges[R changesResponse](changes *database.ChangeSet, err error) (R, error) {
	if err != nil {
		return R{}, err
	}
	return R{api.ChangesJSONResponse(*changes)}, nil
}
