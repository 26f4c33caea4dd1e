package catalog

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
)

const unitPriceDecimals = 4

// priceLimit is the first value that the contract's Decimal cannot represent.
var priceLimit = decimal.New(1, 12)

// RepriceBundles updates every bundle whose components changed price. Code that writes prices
// without Put must call it afterwards.
func (s *Service) RepriceBundles(tx *changefeed.Tx) error {
	var bundles []*Product
	if err := s.Select(tx).Where("kind = ?", KindBundle).Find(&bundles).Error; err != nil {
		return fmt.Errorf("load bundles: %w", err)
	}
	return s.updateBundlePrices(tx, bundles)
}

func (s *Service) updateBundlePrices(tx *changefeed.Tx, bundles []*Product) error {
	productByID, err := s.loadComponents(tx, bundles...)
	if err != nil {
		return err
	}
	for _, bundle := range sortComponentsFirst(bundles, productByID) {
		stored := *bundle
		if err := bundle.sumComponents(productByID); err != nil {
			return err
		}
		if bundle.hasSamePrices(&stored) {
			continue
		}
		if err := s.UpdateKeepingVersion(tx, bundle, "sell_price", "buy_price"); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) priceBundle(tx *changefeed.Tx, bundle *Product) error {
	productByID, err := s.loadComponents(tx, bundle)
	if err != nil {
		return err
	}
	return bundle.sumComponents(productByID)
}

func (s *Service) propagatePriceChange(tx *changefeed.Tx, product, stored *Product) error {
	if stored == nil || product.hasSamePrices(stored) {
		return nil
	}
	bundles, err := s.findEnclosingBundles(tx, product.ID)
	if err != nil {
		return err
	}
	return s.updateBundlePrices(tx, bundles)
}

// loadComponents returns bundles themselves and the prices of their direct components.
func (s *Service) loadComponents(tx *changefeed.Tx, bundles ...*Product) (map[uuid.UUID]*Product, error) {
	productByID := map[uuid.UUID]*Product{}
	var componentIDs database.UUIDArray
	for _, bundle := range bundles {
		productByID[bundle.ID] = bundle
		componentIDs = append(componentIDs, bundle.listComponentIDs()...)
	}
	if len(componentIDs) == 0 {
		return productByID, nil
	}
	var components []*Product
	err := s.Select(tx).Select("id", "sell_price", "buy_price", "unit_factor").Where("id = ANY(?)", componentIDs).Find(&components).Error
	if err != nil {
		return nil, fmt.Errorf("load prices of %d components: %w", len(componentIDs), err)
	}
	for _, component := range components {
		if productByID[component.ID] == nil {
			productByID[component.ID] = component
		}
	}
	return productByID, nil
}

// sortComponentsFirst returns the bundles that have components, each after the bundles that it contains.
func sortComponentsFirst(bundles []*Product, productByID map[uuid.UUID]*Product) []*Product {
	var sorted []*Product
	isVisited := map[uuid.UUID]bool{}
	var visitProduct func(product *Product)
	visitProduct = func(product *Product) {
		if isVisited[product.ID] || len(product.BundleItems) == 0 {
			return
		}
		isVisited[product.ID] = true
		for _, item := range product.BundleItems {
			visitProduct(productByID[item.ProductID])
		}
		sorted = append(sorted, product)
	}
	for _, bundle := range bundles {
		visitProduct(bundle)
	}
	return sorted
}

// sumComponents sets the prices of a bundle. A product without components keeps its own.
func (p *Product) sumComponents(productByID map[uuid.UUID]*Product) error {
	if len(p.BundleItems) == 0 {
		return nil
	}
	var price, cost decimal.Decimal
	for _, item := range p.BundleItems {
		component := productByID[item.ProductID]
		price = price.Add(component.SellPrice.Mul(item.QtyPerUnit))
		cost = cost.Add(component.calculateUnitCost().Mul(item.QtyPerUnit))
	}
	p.SellPrice, p.BuyPrice = price.Round(unitPriceDecimals), cost.Round(unitPriceDecimals)
	p.BuyUnit, p.UnitFactor = p.SellUnit, decimal.NewFromInt(1)
	if decimal.Max(p.SellPrice.Abs(), p.BuyPrice.Abs()).GreaterThanOrEqual(priceLimit) {
		return apperror.NewInvalidField("sellPrice", fmt.Sprintf("The price of the bundle “%s” would have more than 12 digits.", p.Name))
	}
	return nil
}

func (p *Product) calculateUnitCost() decimal.Decimal {
	return p.BuyPrice.DivRound(p.UnitFactor, unitPriceDecimals)
}

func (p *Product) hasSamePrices(other *Product) bool {
	return p.SellPrice.Equal(other.SellPrice) && p.calculateUnitCost().Equal(other.calculateUnitCost())
}
