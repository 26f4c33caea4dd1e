package pdf

import (
	"bytes"
	"context"
	_ "embed" // Enables go:embed.
	"fmt"
	"time"

	"github.com/pdfcpu/pdfcpu/pkg/api"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/types"
)

// invoiceFileName is prescribed by ZUGFeRD, and repeated in zugferd.xmp.
const invoiceFileName = types.StringLiteral("factur-x.xml")

var (
	//go:embed zugferd.xmp
	zugferdMetadata []byte
	//go:embed icc/sRGB.icc
	colorProfile []byte
)

// EmbedInvoice converts content, a result of Write, to a ZUGFeRD file: a PDF/A-3b with invoiceXML
// attached. It compresses nothing, which would take longer than the conversion itself.
func EmbedInvoice(ctx context.Context, content, invoiceXML []byte, issuedAt time.Time) ([]byte, error) {
	configuration := model.NewStatelessConfiguration()
	configuration.WriteObjectStream, configuration.WriteXRefStream = false, false
	file, err := api.ReadContext(ctx, bytes.NewReader(content), configuration)
	if err != nil {
		return nil, fmt.Errorf("parse PDF: %w", err)
	}
	catalog, err := file.Catalog()
	if err != nil {
		return nil, fmt.Errorf("read PDF catalog: %w", err)
	}
	if err := declareConformance(file, catalog); err != nil {
		return nil, fmt.Errorf("add PDF/A metadata: %w", err)
	}
	if err := attachInvoice(file, catalog, invoiceXML, issuedAt); err != nil {
		return nil, fmt.Errorf("attach invoice XML: %w", err)
	}
	var output bytes.Buffer
	output.Grow(len(content) + len(invoiceXML) + len(zugferdMetadata) + len(colorProfile))
	if err := api.WriteContext(ctx, file, &output); err != nil {
		return nil, fmt.Errorf("serialize PDF/A: %w", err)
	}
	return output.Bytes(), nil
}

func declareConformance(file *model.Context, catalog types.Dict) error {
	metadata, err := addStream(file, types.Dict{"Type": types.Name("Metadata"), "Subtype": types.Name("XML")}, zugferdMetadata)
	if err != nil {
		return err
	}
	const rgbComponentCount = 3
	profile, err := addStream(file, types.Dict{"N": types.Integer(rgbComponentCount)}, colorProfile)
	if err != nil {
		return err
	}
	catalog["Metadata"] = *metadata
	catalog["OutputIntents"] = types.Array{types.Dict{
		"Type":                      types.Name("OutputIntent"),
		"S":                         types.Name("GTS_PDFA1"),
		"OutputConditionIdentifier": types.StringLiteral("sRGB"),
		"DestOutputProfile":         *profile,
	}}
	return nil
}

func attachInvoice(file *model.Context, catalog types.Dict, invoiceXML []byte, issuedAt time.Time) error {
	stream, err := addStream(file, types.Dict{
		"Type":    types.Name("EmbeddedFile"),
		"Subtype": types.Name("text/xml"),
		"Params":  types.Dict{"Size": types.Integer(len(invoiceXML)), "ModDate": types.StringLiteral(types.DateString(issuedAt))},
	}, invoiceXML)
	if err != nil {
		return err
	}
	specification, err := file.IndRefForNewObject(types.Dict{
		"Type":           types.Name("Filespec"),
		"F":              invoiceFileName,
		"UF":             invoiceFileName,
		"AFRelationship": types.Name("Alternative"),
		"EF":             types.Dict{"F": *stream, "UF": *stream},
	})
	if err != nil {
		return err
	}
	catalog["AF"] = types.Array{*specification}
	catalog["Names"] = types.Dict{"EmbeddedFiles": types.Dict{"Names": types.Array{invoiceFileName, *specification}}}
	return nil
}

func addStream(file *model.Context, dictionary types.Dict, content []byte) (*types.IndirectRef, error) {
	stream := types.StreamDict{Dict: dictionary, Content: content}
	if err := stream.Encode(); err != nil {
		return nil, err
	}
	return file.IndRefForNewObject(stream)
}
