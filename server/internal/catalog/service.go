package catalog

import (
	"fmt"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/contact"
	"corbel/server/internal/database"
	"corbel/server/internal/ledger"
)

// Service stores products and price lists.
type Service struct {
	*collection.Collection[*Product]
	PriceLists *collection.Collection[*PriceList]
	contacts   *contact.Service
	accounts   *ledger.Accounts
}

// NewService returns the catalog service.
func NewService(feed *changefeed.Feed, contacts *contact.Service, accounts *ledger.Accounts) *Service {
	service := &Service{contacts: contacts, accounts: accounts}
	service.Collection = collection.New(feed, collection.Options[*Product]{
		EntityType:      "product",
		Label:           "product",
		IsSoftDeleted:   true,
		BuildSortKey:    func(product *Product) string { return product.Name },
		ListSearchTerms: (*Product).listSearchTerms,
		EstimateSize:    func(product *Product) int { return len(product.SearchText) + len(product.Description) },
		BeforePut:       service.prepareProduct,
		AfterPut:        service.propagatePriceChange,
		BeforeDelete:    service.checkDeletable,
		BeforeRestore:   service.prepareRestore,
	})
	service.PriceLists = service.buildPriceLists(feed)
	accounts.AddUsageCheck(service.isRevenueAccountUsed)
	return service
}

// FindRevenueAccountIDs maps each of productIDs that has its own revenue account to that account.
// It includes deleted products, since documents keep their lines.
func (s *Service) FindRevenueAccountIDs(tx *changefeed.Tx, productIDs []uuid.UUID) (map[uuid.UUID]uuid.UUID, error) {
	accountIDs := map[uuid.UUID]uuid.UUID{}
	if len(productIDs) == 0 {
		return accountIDs, nil
	}
	var products []*Product
	err := tx.DB.Select("id", "revenue_account_id").
		Where("company_id = ? AND id = ANY(?) AND revenue_account_id IS NOT NULL", tx.CompanyID, database.UUIDArray(productIDs)).
		Find(&products).Error
	if err != nil {
		return nil, fmt.Errorf("load revenue accounts of %d products: %w", len(productIDs), err)
	}
	for _, product := range products {
		accountIDs[product.ID] = *product.RevenueAccountID
	}
	return accountIDs, nil
}

func (s *Service) prepareProduct(tx *changefeed.Tx, product, stored *Product) error {
	product.Normalize()
	if err := product.Validate(); err != nil {
		return err
	}
	if stored != nil {
		product.ArchivedAt = stored.ArchivedAt
		if product.Number == "" {
			product.setNumber(stored.Number)
		}
	}
	// References come first: restoring a deleted component can take a number.
	if err := s.checkReferences(tx, product); err != nil {
		return err
	}
	if err := s.priceBundle(tx, product); err != nil {
		return err
	}
	if product.Number == "" {
		return assignNumber(tx, product)
	}
	return s.checkNumberAvailable(tx, product)
}

// prepareRestore renumbers a deleted product whose number was taken in the meantime.
func (s *Service) prepareRestore(tx *changefeed.Tx, product *Product) error {
	if err := s.checkReferences(tx, product); err != nil {
		return err
	}
	if err := s.priceBundle(tx, product); err != nil {
		return err
	}
	isTaken, err := s.isNumberTaken(tx, product)
	if err != nil || !isTaken {
		return err
	}
	return assignNumber(tx, product)
}

func (s *Service) checkReferences(tx *changefeed.Tx, product *Product) error {
	if product.SupplierID != nil {
		if err := s.contacts.CheckReferences(tx, "supplierId", *product.SupplierID); err != nil {
			return err
		}
	}
	if product.RevenueAccountID != nil {
		query := s.accounts.Select(tx).Where("id = ? AND type = ?", *product.RevenueAccountID, ledger.TypeRevenue)
		isFound, err := database.HasRows(query)
		if err != nil {
			return fmt.Errorf("check revenue account %s: %w", *product.RevenueAccountID, err)
		}
		if !isFound {
			return apperror.NewInvalidField("revenueAccountId", "Choose one of your revenue accounts.")
		}
	}
	if err := checkAcyclic(tx, product); err != nil {
		return err
	}
	return s.RequireReferences(tx, "bundleItems", product.listComponentIDs()...)
}

func (s *Service) isRevenueAccountUsed(tx *changefeed.Tx, accountID uuid.UUID) (bool, error) {
	return database.HasRows(s.Select(tx).Where("revenue_account_id = ?", accountID))
}
