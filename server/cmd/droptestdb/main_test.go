package main

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDropTestDatabaseRejectsNameWithoutTestPrefix(t *testing.T) {
	err := dropTestDatabase(t.Context(), "postgres://localhost/corbel_nonexistent")

	require.ErrorContains(t, err, `name does not start with "corbel_e2e_"`)
}
