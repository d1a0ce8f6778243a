package main

import (
	"fmt"
	"log"
	"os"
	"path"
	"regexp"
	"strings"
)

// checkLog searches the output of all replicas for every private value that the run gave them.
func (s *system) checkLog() error {
	content, err := os.ReadFile(s.deployment.LogPath)
	if err != nil {
		return err
	}
	values := []string{privateText, s.postgres.password, s.deployment.Settings["SESSION_SECRET"]}
	for _, household := range s.listHouseholds() {
		feedToken := path.Base(path.Dir(household.feedPath))
		values = append(values, household.home.InviteCode, feedToken)
		for _, member := range household.members {
			values = append(values, member.Token, member.SignInCode)
		}
	}
	if err := findPrivateValue(string(content), values); err != nil {
		return fmt.Errorf("%s: %w", s.deployment.LogPath, err)
	}
	log.Printf("%d log lines hold no token, code, address or household text", strings.Count(string(content), "\n"))
	return nil
}

// findPrivateValue returns an error that names the first line that holds one of values.
func findPrivateValue(content string, values []string) error {
	// The digits of these fields can equal a sign-in code by chance.
	content = regexp.MustCompile(`"(time|duration)":[^,}]*`).ReplaceAllString(content, "")
	for index, line := range strings.Split(content, "\n") {
		for _, value := range values {
			if strings.Contains(line, value) {
				return fmt.Errorf("line %d holds the private value %q", index+1, value)
			}
		}
	}
	return nil
}
