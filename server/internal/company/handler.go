package company

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/httpapi"
)

// Handler serves /company.
type Handler struct {
	service *Service
}

// NewHandler returns the handler of service and adds companies to the change feed.
func NewHandler(service *Service) *Handler {
	service.RegisterFeed(func(company *Company) any { return encodeCompany(company) })
	return &Handler{service: service}
}

// GetCompany implements GET /company.
func (h *Handler) GetCompany(ctx context.Context, _ api.GetCompanyRequestObject) (api.GetCompanyResponseObject, error) {
	companyID := httpapi.GetCompanyID(ctx)
	company, err := h.service.Get(ctx, companyID, companyID)
	if err != nil {
		return nil, err
	}
	return api.GetCompany200JSONResponse(encodeCompany(company)), nil
}

// PutCompany implements PUT /company.
func (h *Handler) PutCompany(ctx context.Context, request api.PutCompanyRequestObject) (api.PutCompanyResponseObject, error) {
	companyID := httpapi.GetCompanyID(ctx)
	company, err := h.service.Put(ctx, companyID, decodeCompany(companyID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutCompany200JSONResponse(encodeCompany(company)), nil
}

// decodeCompany applies input to the default company, so an omitted setting takes its default.
func decodeCompany(id uuid.UUID, input *api.CompanyInput) *Company {
	company := buildDefaultCompany(id, input.Email)
	company.Version = input.Version
	company.Name = input.Name
	company.Tagline = input.Tagline
	company.OwnerName = input.OwnerName
	company.TaxID = input.TaxID
	company.Phone = input.Phone
	company.Website = input.Website
	company.Address = Address(input.Address)
	company.BankName = input.BankName
	company.IBAN = input.Iban
	company.BIC = input.Bic
	company.BankAccountNumber = input.BankAccountNumber
	company.BankCode = input.BankCode
	company.LogoURL = input.LogoURL
	company.LockDate = input.LockDate
	company.DatevAdviserNumber = input.DatevAdviserNumber
	company.DatevClientNumber = input.DatevClientNumber
	company.IgnoredOpeningArea = input.IgnoredOpeningArea
	company.Currency = cmp.Or(input.Currency, company.Currency)
	company.Locale = cmp.Or(input.Locale, company.Locale)
	company.TimeZone = cmp.Or(input.TimeZone, company.TimeZone)
	company.TaxTreatment = cmp.Or(string(input.TaxTreatment), company.TaxTreatment)
	company.OfferValidityDays = cmp.Or(input.OfferValidityDays, company.OfferValidityDays)
	company.ChartTemplate = cmp.Or(string(input.ChartTemplate), company.ChartTemplate)
	if input.PaymentTermDays != nil {
		company.PaymentTermDays = *input.PaymentTermDays
	}
	if input.DefaultVat != nil {
		company.DefaultVAT = input.DefaultVat
	}
	if input.Units != nil {
		company.Units = input.Units
	}
	if input.DunningLevels != nil {
		company.DunningLevels = httpapi.ConvertSlice(input.DunningLevels, func(level api.DunningLevel) DunningLevel {
			return DunningLevel(level)
		})
	}
	return company
}

func encodeCompany(company *Company) api.Company {
	return api.Company{
		ID:                 company.ID,
		Version:            company.Version,
		CreatedAt:          company.CreatedAt,
		UpdatedAt:          company.UpdatedAt,
		Name:               company.Name,
		Tagline:            company.Tagline,
		OwnerName:          company.OwnerName,
		TaxID:              company.TaxID,
		Email:              company.Email,
		Phone:              company.Phone,
		Website:            company.Website,
		Address:            api.Address(company.Address),
		BankName:           company.BankName,
		Iban:               company.IBAN,
		Bic:                company.BIC,
		BankAccountNumber:  company.BankAccountNumber,
		BankCode:           company.BankCode,
		Currency:           company.Currency,
		Locale:             company.Locale,
		TimeZone:           company.TimeZone,
		DefaultVat:         company.DefaultVAT,
		TaxTreatment:       api.TaxTreatment(company.TaxTreatment),
		PaymentTermDays:    company.PaymentTermDays,
		OfferValidityDays:  company.OfferValidityDays,
		LogoURL:            company.LogoURL,
		Units:              company.Units,
		ChartTemplate:      api.ChartTemplate(company.ChartTemplate),
		LockDate:           company.LockDate,
		IgnoredOpeningArea: company.IgnoredOpeningArea,
		DatevAdviserNumber: company.DatevAdviserNumber,
		DatevClientNumber:  company.DatevClientNumber,
		HasPostings:        company.HasPostings,
		IsSetupComplete:    company.IsSetupComplete,
		DunningLevels: httpapi.ConvertSlice(company.DunningLevels, func(level DunningLevel) api.DunningLevel {
			return api.DunningLevel(level)
		}),
	}
}
