package catalog

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
)

// checkAcyclic searches the components of bundle, deleted ones included, level by level.
func checkAcyclic(tx *changefeed.Tx, bundle *Product) error {
	isVisited := map[uuid.UUID]bool{}
	for componentIDs := bundle.listComponentIDs(); len(componentIDs) > 0; {
		if slices.Contains(componentIDs, bundle.ID) {
			return apperror.NewInvalidField("bundleItems", "A bundle can't contain itself, not even through another bundle.")
		}
		var nestedBundles []*Product
		err := tx.DB.Select("bundle_items").
			Where("company_id = ? AND kind = ? AND id IN ?", tx.CompanyID, KindBundle, componentIDs).
			Find(&nestedBundles).Error
		if err != nil {
			return fmt.Errorf("load components of bundle %s: %w", bundle.ID, err)
		}
		componentIDs = nil
		for _, nestedBundle := range nestedBundles {
			for _, id := range nestedBundle.listComponentIDs() {
				if !isVisited[id] {
					isVisited[id] = true
					componentIDs = append(componentIDs, id)
				}
			}
		}
	}
	return nil
}

func (s *Service) selectParentBundles(tx *changefeed.Tx, componentID uuid.UUID) *gorm.DB {
	// The literal kind lets a prepared statement use the partial index products_bundle_items.
	return s.Select(tx).Where("kind = 'bundle' AND bundle_items @> ?", fmt.Sprintf(`[{"productId":%q}]`, componentID))
}

// findEnclosingBundles returns the bundles that contain productID, directly or through other bundles.
func (s *Service) findEnclosingBundles(tx *changefeed.Tx, productID uuid.UUID) ([]*Product, error) {
	var bundles []*Product
	isVisited := map[uuid.UUID]bool{}
	for queue := []uuid.UUID{productID}; len(queue) > 0; queue = queue[1:] {
		var parents []*Product
		if err := s.selectParentBundles(tx, queue[0]).Find(&parents).Error; err != nil {
			return nil, fmt.Errorf("load bundles with product %s: %w", queue[0], err)
		}
		for _, parent := range parents {
			if !isVisited[parent.ID] {
				isVisited[parent.ID] = true
				bundles, queue = append(bundles, parent), append(queue, parent.ID)
			}
		}
	}
	return bundles, nil
}

func (s *Service) checkDeletable(tx *changefeed.Tx, product *Product) error {
	var bundleNames []string
	err := s.selectParentBundles(tx, product.ID).Limit(1).Pluck("name", &bundleNames).Error
	if err != nil {
		return fmt.Errorf("find bundles with product %s: %w", product.ID, err)
	}
	if len(bundleNames) > 0 {
		detail := fmt.Sprintf("This item is part of the bundle “%s”. Remove it there first, or archive it.", bundleNames[0])
		return apperror.NewConflict(apperror.CodeRecordInUse, detail)
	}
	return nil
}
