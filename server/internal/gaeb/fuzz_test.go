package gaeb

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"corbel/server/internal/apperror"
	"corbel/server/internal/company"
	"corbel/server/internal/document"
	"corbel/server/internal/xmltree"
)

// FuzzParseTender checks that a file is either rejected with a message for the user, or yields an
// offer whose bid is well-formed and matches every item.
func FuzzParseTender(f *testing.F) {
	sample, err := os.ReadFile("../../../testdata/tender.x83")
	require.NoError(f, err)
	f.Add(sample)
	f.Add([]byte(`<GAEB><Award><DP>83</DP><BoQ><BoQInfo><BoQBkdn><Length>1</Length></BoQBkdn></BoQInfo>` +
		`<BoQBody><Item RNoPart="1"><Qty>.5</Qty></Item></BoQBody></BoQ></Award></GAEB>`))
	bidder := &company.Company{Name: "Northfield Painting", Locale: "en-GB", Currency: "EUR"}

	f.Fuzz(func(t *testing.T, content []byte) {
		parsed, err := parseTender(content, bidder)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		bid, err := writeBid(&parsed.tender, &document.Document{Positions: parsed.positions}, bidder)
		require.NoError(t, err)
		_, err = xmltree.Parse(bid.Content)
		require.NoError(t, err)
		for _, notice := range bid.Notices {
			require.NotContains(t, []string{noticeAdded.Title, noticeRemoved.Title}, notice.Title)
		}
	})
}
