package main

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"image"
	"image/png"
	"log"
	"mime/multipart"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"

	"hallway/backend/api"
	"hallway/backend/dev/release"
)

// manualPath holds the backup and restore scripts. Running them from there keeps the manual correct.
const manualPath = "../docs/deployment.md"

// runRestoreScenario takes a backup, writes more, and restores into a new database and photo directory.
func (s *system) runRestoreScenario(ctx context.Context) error {
	photoPath, err := s.idleHousehold.uploadPhoto(ctx, s.replicas[0])
	if err != nil {
		return err
	}
	expectedPhoto, err := s.idleHousehold.getClient(s.replicas[1]).SendBytes(ctx, http.MethodGet, photoPath, "", nil)
	if err != nil {
		return err
	}
	if err := s.runDocumentedScript(ctx, "Backup"); err != nil {
		return err
	}
	copiesAtBackup := map[*household]*homeCopy{}
	for _, household := range s.listHouseholds() {
		if copiesAtBackup[household], err = household.loadCopy(ctx, s.replicas[0]); err != nil {
			return err
		}
		if err := household.addItem(ctx, s.replicas[0]); err != nil {
			return err
		}
	}

	if err := s.restoreBackup(ctx); err != nil {
		return err
	}

	for household, expected := range copiesAtBackup {
		if err := s.checkRestoredHome(ctx, household, expected); err != nil {
			return fmt.Errorf("home %s: %w", household.home.ID, err)
		}
	}
	photo, err := s.idleHousehold.getClient(s.replicas[0]).SendBytes(ctx, http.MethodGet, photoPath, "", nil)
	if err != nil {
		return err
	}
	if !bytes.Equal(photo, expectedPhoto) {
		return fmt.Errorf("%s differs from the photo before the backup", photoPath)
	}
	log.Printf("restored %d homes and a photo with the scripts in %s; every epoch is new", len(copiesAtBackup), manualPath)
	return s.stopReplicas()
}

func (s *system) restoreBackup(ctx context.Context) error {
	if err := s.stopReplicas(); err != nil {
		return err
	}
	settings := s.deployment.Settings
	createdb := exec.CommandContext(ctx, filepath.Join(s.postgres.binaryDirectory, "createdb"), "--maintenance-db="+settings["DATABASE_URL"], "restored")
	if err := runCommand(createdb); err != nil {
		return err
	}
	settings["DATABASE_URL"] = s.postgres.getURL("restored")
	settings["PHOTO_DIRECTORY"] = filepath.Join(s.directory, "restored-photos")
	if err := s.runDocumentedScript(ctx, "Restore"); err != nil {
		return err
	}
	return s.startReplicas(ctx)
}

// checkRestoredHome uses a session from before the backup, and ends with a write.
func (s *system) checkRestoredHome(ctx context.Context, household *household, expected *homeCopy) error {
	restored, err := household.loadCopy(ctx, s.replicas[0])
	if err != nil {
		return err
	}
	if restored.epoch == expected.epoch {
		return fmt.Errorf("the epoch is still %s", restored.epoch)
	}
	if err := restored.checkEqual(expected); err != nil {
		return err
	}
	return household.addItem(ctx, s.replicas[1])
}

// runDocumentedScript runs the first sh block below a second-level heading of the manual.
func (s *system) runDocumentedScript(ctx context.Context, heading string) error {
	manual, err := os.ReadFile(manualPath)
	if err != nil {
		return err
	}
	_, section, _ := strings.Cut(string(manual), "\n## "+heading+"\n")
	_, block, _ := strings.Cut(section, "```sh\n")
	script, _, isFound := strings.Cut(block, "```")
	if !isFound {
		return fmt.Errorf("%s has no sh block below the heading %q", manualPath, heading)
	}
	command := exec.CommandContext(ctx, "sh", "-euc", script)
	command.Dir = s.directory
	searchPath := strings.Join([]string{s.directory, s.postgres.binaryDirectory, os.Getenv("PATH")}, string(os.PathListSeparator))
	command.Env = append(s.deployment.GetEnvironment(), "PATH="+searchPath)
	return runCommand(command)
}

// uploadPhoto stores a photo in the home and returns its route.
func (h *household) uploadPhoto(ctx context.Context, server *release.Server) (string, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := form.WriteField("homeId", h.home.ID.String()); err != nil {
		return "", err
	}
	file, err := form.CreateFormFile("file", privateText+".png")
	if err != nil {
		return "", err
	}
	if err := errors.Join(png.Encode(file, image.NewGray(image.Rect(0, 0, 64, 48))), form.Close()); err != nil {
		return "", err
	}
	response, err := h.getClient(server).SendBytes(ctx, http.MethodPost, "/media", form.FormDataContentType(), body.Bytes())
	if err != nil {
		return "", err
	}
	var photo api.Photo
	if err := json.Unmarshal(response, &photo); err != nil {
		return "", err
	}
	return "/media/" + photo.Ref.String(), nil
}
