package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hallway/backend/internal/domain"
)

type rotationVectors struct {
	FirstAvailable []struct {
		Name     string
		Rotation []userLabel
		Date     domain.Date
		Absences []struct {
			UserID         userLabel
			StartOn, EndOn domain.Date
		}
		StartIndex, ExpectedIndex int
	}
	RemoveMember []struct {
		Name                         string
		Rotation, ExpectedRotation   []userLabel
		RemovedUserID                userLabel
		RotationIndex, ExpectedIndex int
	}
}

func TestFindAvailableIndexMatchesVectors(t *testing.T) {
	for _, vector := range loadVectors[rotationVectors](t, "rotation.json").FirstAvailable {
		t.Run(vector.Name, func(t *testing.T) {
			var absences []domain.Absence
			for _, absence := range vector.Absences {
				absences = append(absences, domain.Absence{UserID: absence.UserID.toID(), StartDate: absence.StartOn, EndDate: absence.EndOn})
			}

			index := domain.FindAvailableIndex(toUserIDs(vector.Rotation), vector.StartIndex, vector.Date, absences)

			assert.Equal(t, vector.ExpectedIndex, index)
		})
	}
}

func TestRemoveFromRotationMatchesVectors(t *testing.T) {
	for _, vector := range loadVectors[rotationVectors](t, "rotation.json").RemoveMember {
		t.Run(vector.Name, func(t *testing.T) {
			rotation, index := domain.RemoveFromRotation(toUserIDs(vector.Rotation), vector.RotationIndex, vector.RemovedUserID.toID())

			assert.Equal(t, toUserIDs(vector.ExpectedRotation), rotation)
			assert.Equal(t, vector.ExpectedIndex, index)
		})
	}
}

func TestRemovingAnotherMemberKeepsAssignee(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rotation := createUserIDs(rapid.IntRange(2, 12).Draw(t, "memberCount"))
		assigneeIndex := rapid.IntRange(0, len(rotation)-1).Draw(t, "assigneeIndex")
		removedIndex := (assigneeIndex + rapid.IntRange(1, len(rotation)-1).Draw(t, "offset")) % len(rotation)

		remaining, index := domain.RemoveFromRotation(rotation, assigneeIndex, rotation[removedIndex])

		require.Less(t, index, len(remaining))
		assert.Equal(t, rotation[assigneeIndex], remaining[index])
	})
}
