package sample

import "corbel/server/internal/printable"

func (b reportBuilder) buildMeasurementSheet() printable.Report {
	return printable.Report{Subtitle: b.getSiteName(), EndDate: documentDate, Tables: []printable.Table{{
		Columns: []printable.Column{
			b.newFlexibleColumn("Measurement", "Bezeichnung"), b.newFlexibleColumn("Calculation", "Ansatz"), b.newNumericColumn("Result", "Ergebnis"),
		},
		Rows: []printable.Row{
			newGroupRow(b.newText("Living room", "Wohnzimmer")),
			newRow(b.newText("North wall", "Nordwand"), printable.Text("5 m × 3 m"), newQuantity(15, "m²")),
			newRow(b.newText("Less window", "Abzug Fenster"), printable.Text("2 m × 1 m"), newQuantity(-2, "m²")),
			newRow(b.newText("Ceiling", "Decke"), printable.Text("5 m × 4 m"), newQuantity(20, "m²")),
			newTotalRow(b.newText("Total", "Summe"), printable.Value{}, newQuantity(33, "m²")),
		},
	}}}
}

func (b reportBuilder) buildBillOfQuantities() printable.Report {
	var empty printable.Value
	return printable.Report{Subtitle: b.getSiteName(), EndDate: documentDate, Tables: []printable.Table{{
		Columns: []printable.Column{
			b.newColumn("No.", "Pos."), b.newFlexibleColumn("Description", "Bezeichnung"), b.newNumericColumn("Quantity", "Menge"),
			b.newNumericColumn("Unit price", "Einzelpreis"), b.newNumericColumn("Net", "Netto"),
		},
		Rows: []printable.Row{
			newGroupRow(printable.Text("1"), b.newText("Painting", "Malerarbeiten"), empty, empty, newMoney(2880)),
			newRow(printable.Text("1.1"), b.newText("Walls", "Wände"), newQuantity(120, "m²"), newMoney(15), newMoney(1800)),
			newRow(printable.Text("1.2"), b.newText("Ceilings", "Decken"), newQuantity(60, "m²"), newMoney(18), newMoney(1080)),
			newTotalRow(empty, b.newText("Total", "Summe"), empty, empty, newMoney(2880)),
		},
	}}}
}

func (b reportBuilder) buildBillOfMaterials() printable.Report {
	return printable.Report{Subtitle: b.getSiteName(), EndDate: documentDate, Tables: []printable.Table{{
		Columns: []printable.Column{
			b.newColumn("Item no.", "Art.-Nr."), b.newFlexibleColumn("Material", "Material"),
			b.newNumericColumn("Needed", "Bedarf"), b.newNumericColumn("To order", "Bestellmenge"),
		},
		Rows: []printable.Row{
			newRow(printable.Text("M-101"), b.newText("Wall paint", "Wandfarbe"), newQuantity(54, "l"), newQuantity(6, b.translate("tubs", "Eimer"))),
			newRow(printable.Text("M-204"), b.newText("Masking tape", "Abdeckband"), newQuantity(60, "m"), newQuantity(2, b.translate("rolls", "Rollen"))),
		},
	}}}
}

func (b reportBuilder) buildProjectAccounting() printable.Report {
	figures := []printable.Figure{
		b.newFigure("quoted", "Quoted", "Angeboten", newMoney(3528)),
		b.newFigure("invoiced", "Invoiced", "Berechnet", newMoney(3528)),
		b.newFigure("paid", "Paid", "Bezahlt", newMoney(1200)),
		b.newFigure("cost", "Cost", "Kosten", newMoney(2310)),
		b.newFigure("margin", "Margin", "Deckungsbeitrag", newMoney(1218)),
	}
	chart := printable.Chart{Series: []printable.Series{{}}}
	for _, figure := range figures {
		chart.Labels = append(chart.Labels, figure.Label)
		chart.Series[0].Values = append(chart.Series[0].Values, figure.Value.Number)
	}
	return printable.Report{
		Subtitle: b.getSiteName(), EndDate: documentDate, Chart: chart,
		KeyFigures: append(figures, b.newFigure("hours", "Hours", "Stunden", newQuantity(42, "h"))),
		Tables: []printable.Table{{
			Columns: []printable.Column{b.newFlexibleColumn("Cost", "Kosten"), b.newNumericColumn("Amount", "Betrag")},
			Rows: []printable.Row{
				newRow(b.newText("Labor", "Lohn"), newMoney(1470)),
				newRow(b.newText("Material", "Material"), newMoney(590)),
				newRow(b.newText("Supplier bills", "Eingangsrechnungen"), newMoney(250)),
				newTotalRow(b.newText("Total", "Summe"), newMoney(2310)),
			},
		}},
	}
}
