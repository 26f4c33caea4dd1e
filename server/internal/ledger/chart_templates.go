package ledger

// chartScope names the chart templates that create an account.
type chartScope int

const (
	// scopeRequired accounts exist in every company, because postings need them.
	scopeRequired chartScope = iota
	// scopeStandard accounts are part of every chart template.
	scopeStandard
	// scopeGerman accounts are part of SKR03 and SKR04.
	scopeGerman
)

// chartAccount describes one account in all chart templates. Its general number is stored as the
// template key of the account, so it must never change.
type chartAccount struct {
	generalNumber, skr03Number, skr04Number string
	scope                                   chartScope
	accountType                             AccountType
	role                                    Role
	vatRate                                 string
	englishName, germanName                 string
}

var chartAccounts = []chartAccount{
	{"1000", "1000", "1600", scopeRequired, TypeAsset, RoleCash, "", "Cash", "Kasse"},
	{"1010", "1200", "1800", scopeRequired, TypeAsset, RoleBank, "", "Bank", "Bank"},
	{"1100", "1400", "1200", scopeRequired, TypeAsset, RoleReceivables, "", "Receivables", "Forderungen aus Lieferungen und Leistungen"},
	{"1300", "1570", "1400", scopeRequired, TypeTax, RoleInputVat, "", "Input VAT", "Abziehbare Vorsteuer"},
	{"1310", "1576", "1406", scopeGerman, TypeTax, RoleInputVat, "19", "Input VAT 19%", "Abziehbare Vorsteuer 19 %"},
	{"1320", "1571", "1401", scopeGerman, TypeTax, RoleInputVat, "7", "Input VAT 7%", "Abziehbare Vorsteuer 7 %"},
	{"1330", "1577", "1407", scopeRequired, TypeTax, RoleReverseChargeInputVat, "", "Input VAT, reverse charge", "Abziehbare Vorsteuer nach § 13b UStG"},
	{"1500", "0320", "0520", scopeStandard, TypeAsset, "", "", "Vehicles owned", "Pkw"},
	{"1510", "0490", "0690", scopeStandard, TypeAsset, "", "", "Machines and equipment", "Sonstige Betriebs- und Geschäftsausstattung"},

	{"2000", "1600", "3300", scopeRequired, TypeLiability, RolePayables, "", "Payables", "Verbindlichkeiten aus Lieferungen und Leistungen"},
	{"2100", "1718", "3272", scopeStandard, TypeLiability, "", "", "Advance payments received", "Erhaltene Anzahlungen 19 % USt"},
	{"2200", "1770", "3800", scopeRequired, TypeTax, RoleOutputVat, "", "Output VAT", "Umsatzsteuer"},
	{"2210", "1776", "3806", scopeGerman, TypeTax, RoleOutputVat, "19", "Output VAT 19%", "Umsatzsteuer 19 %"},
	{"2220", "1771", "3801", scopeGerman, TypeTax, RoleOutputVat, "7", "Output VAT 7%", "Umsatzsteuer 7 %"},
	{"2230", "1787", "3837", scopeRequired, TypeTax, RoleReverseChargeOutputVat, "", "Output VAT, reverse charge", "Umsatzsteuer nach § 13b UStG"},
	{"2290", "1780", "3820", scopeStandard, TypeTax, "", "", "VAT paid to the tax office", "Umsatzsteuer-Vorauszahlungen"},
	{"2500", "0630", "3150", scopeStandard, TypeLiability, "", "", "Bank loans", "Verbindlichkeiten gegenüber Kreditinstituten"},

	{"3000", "0880", "2010", scopeStandard, TypeEquity, "", "", "Owner's capital", "Variables Kapital"},
	{"3100", "1800", "2100", scopeStandard, TypeEquity, "", "", "Owner's drawings", "Privatentnahmen"},
	{"3200", "1890", "2180", scopeStandard, TypeEquity, "", "", "Owner's contributions", "Privateinlagen"},
	{"3900", "9000", "9000", scopeRequired, TypeEquity, RoleOpeningBalance, "", "Opening balances", "Saldenvorträge"},

	{"4000", "8200", "4200", scopeRequired, TypeRevenue, RoleRevenue, "", "Sales", "Erlöse"},
	{"4010", "8400", "4400", scopeGerman, TypeRevenue, RoleRevenue, "19", "Sales 19%", "Erlöse 19 % USt"},
	{"4020", "8300", "4300", scopeGerman, TypeRevenue, RoleRevenue, "7", "Sales 7%", "Erlöse 7 % USt"},
	{"4030", "8290", "4290", scopeGerman, TypeRevenue, RoleRevenue, "0", "Sales 0%", "Erlöse 0 % USt"},
	{"4100", "8337", "4337", scopeRequired, TypeRevenue, RoleReverseChargeRevenue, "", "Sales, reverse charge", "Erlöse aus Leistungen nach § 13b UStG"},
	{"4110", "8192", "4184", scopeRequired, TypeRevenue, RoleExemptRevenue, "", "Sales without VAT", "Steuerfreie Erlöse Kleinunternehmer § 19 UStG"},
	{"4500", "8730", "4730", scopeRequired, TypeRevenue, RoleCashDiscount, "", "Cash discounts granted", "Gewährte Skonti"},
	{"4510", "8736", "4736", scopeGerman, TypeRevenue, RoleCashDiscount, "19", "Cash discounts granted 19%", "Gewährte Skonti 19 % USt"},
	{"4520", "8731", "4731", scopeGerman, TypeRevenue, RoleCashDiscount, "7", "Cash discounts granted 7%", "Gewährte Skonti 7 % USt"},
	{"4530", "8741", "4741", scopeRequired, TypeRevenue, RoleReverseChargeCashDiscount, "", "Cash discounts granted, reverse charge", "Gewährte Skonti nach § 13b UStG"},
	{"4800", "2700", "4830", scopeRequired, TypeRevenue, RoleFeeIncome, "", "Reminder fees and other income", "Sonstige Erträge"},
	{"4900", "2650", "7100", scopeStandard, TypeRevenue, "", "", "Interest income", "Zinserträge"},

	{"5000", "3000", "5100", scopeStandard, TypeExpense, "", "", "Materials", "Roh-, Hilfs- und Betriebsstoffe"},
	{"5010", "3400", "5400", scopeGerman, TypeExpense, "", "", "Goods 19%", "Wareneingang 19 % Vorsteuer"},
	{"5100", "3100", "5900", scopeStandard, TypeExpense, "", "", "Subcontractors", "Fremdleistungen"},
	{"5110", "3120", "5920", scopeGerman, TypeExpense, "", "", "Subcontractors, reverse charge", "Bauleistungen nach § 13b UStG"},
	{"6000", "4110", "6010", scopeStandard, TypeExpense, "", "", "Wages", "Löhne"},
	{"6100", "4210", "6310", scopeStandard, TypeExpense, "", "", "Rent", "Miete"},
	{"6200", "4360", "6400", scopeStandard, TypeExpense, "", "", "Insurance", "Versicherungen"},
	{"6300", "4530", "6530", scopeStandard, TypeExpense, "", "", "Vehicles", "Laufende Fahrzeug-Betriebskosten"},
	{"6400", "4985", "6845", scopeStandard, TypeExpense, "", "", "Tools and small equipment", "Werkzeuge und Kleingeräte"},
	{"6500", "4600", "6600", scopeStandard, TypeExpense, "", "", "Advertising", "Werbekosten"},
	{"6600", "4920", "6805", scopeStandard, TypeExpense, "", "", "Phone", "Telefon"},
	{"6610", "4930", "6815", scopeStandard, TypeExpense, "", "", "Office supplies", "Bürobedarf"},
	{"6700", "4950", "6825", scopeStandard, TypeExpense, "", "", "Legal and accounting fees", "Rechts- und Beratungskosten"},
	{"6710", "4970", "6855", scopeStandard, TypeExpense, "", "", "Bank charges", "Nebenkosten des Geldverkehrs"},
	{"6750", "4830", "6220", scopeStandard, TypeExpense, "", "", "Depreciation", "Abschreibungen auf Sachanlagen"},
	{"6800", "2400", "6930", scopeRequired, TypeExpense, RoleBadDebt, "", "Bad debts", "Forderungsverluste"},
	{"6810", "2406", "6936", scopeGerman, TypeExpense, RoleBadDebt, "19", "Bad debts 19%", "Forderungsverluste 19 % USt"},
	{"6820", "2401", "6931", scopeGerman, TypeExpense, RoleBadDebt, "7", "Bad debts 7%", "Forderungsverluste 7 % USt"},
	{"6900", "4900", "6300", scopeRequired, TypeExpense, RoleExpense, "", "Other expenses", "Sonstige betriebliche Aufwendungen"},
}
