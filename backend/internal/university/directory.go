// Package university decides whether an email domain belongs to a university.
package university

import (
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

//go:embed domains.txt
var builtInDomains string

// Directory is a set of university domains and academic suffixes.
type Directory struct {
	domains map[string]bool
}

// NewDirectory returns the built-in list plus additionalDomains.
func NewDirectory(additionalDomains []string) *Directory {
	domains := make(map[string]bool)
	for line := range strings.Lines(builtInDomains) {
		content, _, _ := strings.Cut(line, "#")
		for name := range strings.FieldsSeq(content) {
			domains[name] = true
		}
	}
	for _, name := range additionalDomains {
		domains[name] = true
	}
	return &Directory{domains: domains}
}

// ContainsDomain reports whether the lower-case emailDomain, or a dot-separated parent of it, is
// listed. A domain with the label "alumni" or "alum" never is.
func (d *Directory) ContainsDomain(emailDomain string) bool {
	labels := strings.Split(emailDomain, ".")
	if slices.Contains(labels, "alumni") || slices.Contains(labels, "alum") {
		return false
	}
	for index := range labels {
		if d.domains[strings.Join(labels[index:], ".")] {
			return true
		}
	}
	return false
}

// ReadDomains returns the domains in a JSON array of {"name", "domains"} objects, which is the
// format of Hipo's university-domains-list.
func ReadDomains(reader io.Reader) ([]string, error) {
	content, err := io.ReadAll(transform.NewReader(reader, unicode.BOMOverride(transform.Nop)))
	if err != nil {
		return nil, fmt.Errorf("read university list: %w", err)
	}
	var universities []struct {
		Name    string   `json:"name"`
		Domains []string `json:"domains"`
	}
	if err := json.Unmarshal(content, &universities); err != nil {
		return nil, fmt.Errorf(`the university list must be a JSON array of {"name", "domains"} objects: %w`, err)
	}
	if len(universities) == 0 {
		return nil, errors.New("the university list is empty")
	}

	var domains []string
	for index, university := range universities {
		if len(university.Domains) == 0 {
			return nil, fmt.Errorf(`university %d (%q) has no "domains"`, index+1, university.Name)
		}
		for _, entry := range university.Domains {
			name := strings.ToLower(strings.TrimSpace(entry))
			// A single label such as "com" would admit every address under it.
			labels := strings.Split(name, ".")
			if len(labels) < 2 || slices.Contains(labels, "") || strings.ContainsAny(name, "@/:*, ") {
				return nil, fmt.Errorf("university %d (%q) has the domain %q, expected a name such as ethz.ch", index+1, university.Name, entry)
			}
			domains = append(domains, name)
		}
	}
	return domains, nil
}
