// Package testcases reads the cases in testdata/ that both the app and the server must pass.
package testcases

import (
	"encoding/json"
	"io/fs"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

// directory is relative to a package in server/internal, which is a test's working directory.
const directory = "../../../testdata"

// Read decodes the JSON array in fileName, and fails the test if it is empty.
func Read[Case any](tb testing.TB, fileName string) []Case {
	tb.Helper()
	content, err := fs.ReadFile(os.DirFS(directory), fileName)
	require.NoError(tb, err)
	var cases []Case
	require.NoError(tb, json.Unmarshal(content, &cases))
	require.NotEmpty(tb, cases)
	return cases
}
