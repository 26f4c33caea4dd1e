package catalog

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
)

// priceListItemBytes is the approximate JSON size of one entry or contact ID.
const priceListItemBytes = 72

// PriceList holds the sales prices agreed with some contacts.
type PriceList struct {
	collection.Base
	Name       string           `gorm:"not null"`
	ContactIDs []uuid.UUID      `gorm:"column:contact_ids;type:jsonb;serializer:json"`
	Entries    []PriceListEntry `gorm:"type:jsonb;serializer:json"`
}

// PriceListEntry is the net price of one sell unit of a product.
type PriceListEntry struct {
	Price     decimal.Decimal `json:"price"`
	ProductID uuid.UUID       `json:"productId"`
}

func (l *PriceList) listProductIDs() []uuid.UUID {
	ids := make([]uuid.UUID, len(l.Entries))
	for index, entry := range l.Entries {
		ids[index] = entry.ProductID
	}
	return ids
}

func (l *PriceList) validate() error {
	if l.Name == "" {
		return apperror.NewInvalidField("name", "Enter a name.")
	}
	isListed := make(map[uuid.UUID]bool, len(l.Entries))
	for index, entry := range l.Entries {
		if isListed[entry.ProductID] {
			return apperror.NewInvalidField(fmt.Sprintf("entries.%d.productId", index), "This item already has a price in the list.")
		}
		isListed[entry.ProductID] = true
	}
	return nil
}

func (s *Service) buildPriceLists(feed *changefeed.Feed) *collection.Collection[*PriceList] {
	return collection.New(feed, collection.Options[*PriceList]{
		EntityType:      "priceList",
		Label:           "price list",
		BuildSortKey:    func(list *PriceList) string { return list.Name },
		ListSearchTerms: func(list *PriceList) []string { return []string{list.Name} },
		EstimateSize:    func(list *PriceList) int { return priceListItemBytes * (len(list.Entries) + len(list.ContactIDs)) },
		BeforePut:       s.preparePriceList,
	})
}

func (s *Service) preparePriceList(tx *changefeed.Tx, list, _ *PriceList) error {
	list.Name = strings.TrimSpace(list.Name)
	if err := list.validate(); err != nil {
		return err
	}
	if err := s.contacts.CheckReferences(tx, "contactIds", list.ContactIDs...); err != nil {
		return err
	}
	return s.CheckReferences(tx, "entries", list.listProductIDs()...)
}
