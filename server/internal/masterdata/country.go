package masterdata

import (
	"strings"
	"sync"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"corbel/server/internal/plaintext"
)

// getCountryByWord maps ISO codes and English and German names to ISO 3166-1 alpha-2 codes.
var getCountryByWord = sync.OnceValue(func() map[string]string {
	countryByWord := indexWords(map[string]string{
		"GB": "uk greatbritain grossbritannien england scotland wales northernireland",
		"US": "unitedstatesofamerica vereinigtestaatenvonamerika",
		"DE": "d brd bundesrepublikdeutschland",
		"AT": "a oesterreich",
		"NL": "holland thenetherlands nederland",
		"CZ": "czechrepublic",
	})
	for first := 'A'; first <= 'Z'; first++ {
		for second := 'A'; second <= 'Z'; second++ {
			code := string([]rune{first, second})
			region, err := language.ParseRegion(code)
			if err != nil || !region.IsCountry() || region.Canonicalize() != region || countryByWord[strings.ToLower(code)] != "" {
				continue
			}
			for _, name := range plaintext.RemoveEmpty(code, region.ISO3(), display.English.Regions().Name(region), display.German.Regions().Name(region)) {
				countryByWord[normalizeWord(name)] = code
			}
		}
	}
	return countryByWord
})
