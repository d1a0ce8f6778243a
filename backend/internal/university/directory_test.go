package university_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/university"
)

func TestBuiltInListContainsUniversityDomains(t *testing.T) {
	directory := university.NewDirectory(nil)

	for _, name := range []string{"mit.edu", "ox.ac.uk", "ethz.ch", "student.ethz.ch", "mail.utoronto.ca", "alumnos.upm.es"} {
		assert.True(t, directory.ContainsDomain(name), name)
	}
}

func TestBuiltInListMatchesWholeLabelsAtTheEnd(t *testing.T) {
	directory := university.NewDirectory(nil)

	for _, name := range []string{"mit.edu.example.com", "notethz.ch", "mac.uk", "example.com", ""} {
		assert.False(t, directory.ContainsDomain(name), name)
	}
}

func TestDirectoryExcludesAlumniDomains(t *testing.T) {
	directory := university.NewDirectory([]string{"alumni.example.org"})

	for _, name := range []string{"alumni.stanford.edu", "alum.mit.edu", "alumni.example.org"} {
		assert.False(t, directory.ContainsDomain(name), name)
	}
}

func TestDirectoryContainsAdditionalDomains(t *testing.T) {
	assert.True(t, university.NewDirectory([]string{"example.org"}).ContainsDomain("mail.example.org"))
}

func TestReadDomainsNormalizesEntries(t *testing.T) {
	domains, err := university.ReadDomains(strings.NewReader("\ufeff" + `[{"name": "A", "domains": [" Example.ORG ", "example.net"], "country": "X"}]`))

	require.NoError(t, err)
	assert.Equal(t, []string{"example.org", "example.net"}, domains)
}

func TestReadDomainsNamesCauseOfInvalidFile(t *testing.T) {
	for content, expectedCause := range map[string]string{
		`{"domains": ["example.org"]}`: "must be a JSON array",
		`[]`:                           "is empty",
		`[{"name": "A", "domain": "example.org"}]`:             `university 1 ("A") has no "domains"`,
		`[{"name": "A", "domains": ["com"]}]`:                  `has the domain "com"`,
		`[{"name": "A", "domains": ["https://example.org/"]}]`: `has the domain "https://example.org/"`,
	} {
		_, err := university.ReadDomains(strings.NewReader(content))

		assert.ErrorContains(t, err, expectedCause)
	}
}
