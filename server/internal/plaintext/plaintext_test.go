package plaintext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/internal/plaintext"
)

func TestJoinNonEmptyOmitsEmptyParts(t *testing.T) {
	assert.Equal(t, "Leeds, GB", plaintext.JoinNonEmpty(", ", "", "Leeds", "", "GB"))
}

func TestTruncateCountsCharactersInsteadOfBytes(t *testing.T) {
	assert.Equal(t, "Grö", plaintext.Truncate("Größe", 3))
}
