package billing_test

import (
	"maps"
	"testing"
)

func TestRefundNotificationEndsAccess(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	period := h.getPeriodClaims()
	recordTransaction(h.Ben, h.signTransaction(period)).RequireSuccess()
	h.AdvanceTime(day)

	h.notifyRefund(period)

	requireReadOnly(h.Ben, h.Home)
}

func TestTransactionSignedBeforeRefundDoesNotRestoreAccess(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	period, transaction := h.getPeriodClaims(), h.signTransaction(nil)
	recordTransaction(h.Ben, transaction).RequireSuccess()
	h.AdvanceTime(day)
	h.notifyRefund(period)

	recordTransaction(h.Ben, transaction).RequireSuccess()

	requireReadOnly(h.Ben, h.Home)
}

func TestRefundOfEarlierPeriodKeepsCurrentAccess(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	firstPeriod := h.getPeriodClaims()
	h.AdvanceTime(30 * day)
	recordTransaction(h.Ben, h.signTransaction(nil)).RequireSuccess()
	h.AdvanceTime(day)

	h.notifyRefund(firstPeriod)

	addItem(h.Ben, h.Home).RequireSuccess()
}

func TestRefundedTransactionGrantsNothingToANewAccount(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	period, transaction := h.getPeriodClaims(), h.signTransaction(nil)
	recordTransaction(h.Ben, transaction).RequireSuccess()
	h.AdvanceTime(day)
	h.notifyRefund(period)
	h.Ben.Delete("/me").RequireSuccess()

	recordTransaction(h.Cleo, transaction).RequireSuccess()

	requireReadOnly(h.Cleo, h.Home)
}

func TestTransactionFirstReportedAfterItsRefundGrantsNothing(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	period, transaction := h.getPeriodClaims(), h.signTransaction(nil)
	h.AdvanceTime(day)
	h.notifyRefund(period)

	recordTransaction(h.Ben, transaction).RequireSuccess()

	requireReadOnly(h.Ben, h.Home)
}

func TestReversedRefundRestoresAccess(t *testing.T) {
	t.Parallel()
	h := newAppStoreHousehold(t)
	period := h.getPeriodClaims()
	recordTransaction(h.Ben, h.signTransaction(period)).RequireSuccess()
	h.AdvanceTime(day)
	h.notifyRefund(maps.Clone(period))
	h.AdvanceTime(day)

	h.notifyTransaction("REFUND_REVERSED", period)

	addItem(h.Ben, h.Home).RequireSuccess()
}
