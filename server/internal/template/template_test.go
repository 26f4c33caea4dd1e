package template_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/design"
	"corbel/server/internal/template"
	"corbel/server/internal/template/builtin"
	"corbel/server/internal/testserver"
)

func buildTextBlocks(text string) []design.Block {
	return []design.Block{{ID: "text", Type: design.TypeText, Text: text}}
}

func createTemplate(client *testserver.Client, input api.TemplateInput) api.Template {
	return testserver.Decode[api.Template](client.Put("/templates/"+uuid.NewString(), input))
}

func listTypes(client *testserver.Client) []api.TemplateTypeDescription {
	return testserver.Decode[api.TemplateTypeList](client.Get("/template-types")).Items
}

func TestEveryBuiltInTemplateCanBeSavedUnchanged(t *testing.T) {
	client := testserver.Start(t).SignIn()
	descriptions := listTypes(client)
	require.Len(t, descriptions, 21)

	for _, expected := range descriptions {
		created := createTemplate(client, api.TemplateInput{
			DocType: expected.DocType, Header: expected.Header, Blocks: expected.Blocks, Footer: expected.Footer,
		})

		actual := testserver.Decode[api.Template](client.Get("/templates/" + created.ID.String()))
		assert.Equal(t, expected.Blocks, actual.Blocks)
	}
}

func TestFieldCatalogHasLabelsAndSampleValues(t *testing.T) {
	client := testserver.Start(t).SignIn()

	expected := api.TemplateField{Path: "grossTotal", Label: "Gross total", Group: "Amounts", Kind: "money", SampleValue: "€4,233.60"}
	assert.Contains(t, listTypes(client)[0].Fields, expected)
}

func TestAbsentSectionIsBuiltInAndEmptySectionStaysEmpty(t *testing.T) {
	client := testserver.Start(t).SignIn()
	path := "/templates/" + uuid.NewString()

	client.Put(path, testserver.Object{"version": 0, "docType": "offer", "footer": []any{}}).RequireStatus(200)

	stored := testserver.Decode[api.Template](client.Get(path))
	assert.Equal(t, builtin.Build("offer", "en-GB").Header, stored.Header)
	assert.Empty(t, stored.Footer)
}

func TestSecondDefaultTurnsFirstIntoVariant(t *testing.T) {
	client := testserver.Start(t).SignIn()
	first := createTemplate(client, api.TemplateInput{DocType: "offer"})

	createTemplate(client, api.TemplateInput{DocType: "offer"})

	assert.True(t, testserver.Decode[api.Template](client.Get("/templates/"+first.ID.String())).IsVariant)
}

func TestListFiltersByType(t *testing.T) {
	client := testserver.Start(t).SignIn()
	createTemplate(client, api.TemplateInput{DocType: "offer"})
	expected := createTemplate(client, api.TemplateInput{DocType: "journal"})

	page := testserver.Decode[api.TemplatePage](client.Get("/templates?docType=journal"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, expected.ID, page.Items[0].ID)
}

func TestPutRejectsImageOutsideMedia(t *testing.T) {
	client := testserver.Start(t).SignIn()
	blocks := []design.Block{{Type: design.TypeImage, ImageURL: "https://images.example/logo.png"}}

	response := client.Put("/templates/"+uuid.NewString(), api.TemplateInput{DocType: "offer", Blocks: blocks})

	response.RequireFieldError("blocks.0.imageUrl")
}

func TestPutRejectsNestingBeyondLimit(t *testing.T) {
	client := testserver.Start(t).SignIn()
	blocks := buildTextBlocks("Deep")
	for range design.MaxDepth {
		blocks = []design.Block{{Type: design.TypeBox, Blocks: blocks}}
	}

	response := client.Put("/templates/"+uuid.NewString(), api.TemplateInput{DocType: "offer", Blocks: blocks})

	assert.Contains(t, response.RequireFieldError("blocks"), "12 levels")
}

func TestResolvePrefersVariantThenDefaultThenBuiltIn(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	variant := createTemplate(client, api.TemplateInput{DocType: "reminder", IsVariant: true, Blocks: buildTextBlocks("Variant")})
	standard := createTemplate(client, api.TemplateInput{DocType: "reminder", Blocks: buildTextBlocks("Default")})
	foreign := createTemplate(server.SignIn(), api.TemplateInput{DocType: "offer", Blocks: buildTextBlocks("Foreign")})
	builtInOffer := builtin.Build("offer", "de-DE").Blocks

	for name, testCase := range map[string]struct {
		docType    string
		templateID *uuid.UUID
		expected   []design.Block
	}{
		"named variant":              {"reminder", &variant.ID, variant.Blocks},
		"no ID":                      {"reminder", nil, standard.Blocks},
		"deleted variant":            {"reminder", new(uuid.New()), standard.Blocks},
		"variant of another type":    {"offer", &variant.ID, builtInOffer},
		"another company's template": {"offer", &foreign.ID, builtInOffer},
	} {
		t.Run(name, func(t *testing.T) {
			selector := template.Selector{DocType: testCase.docType, Locale: "de-DE", TemplateID: testCase.templateID}

			actual, err := template.Resolve(server.DB, client.CompanyID, selector)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual.Blocks)
		})
	}
}
