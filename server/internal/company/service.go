// Package company stores each workspace's own data and settings.
package company

import (
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
)

// SaveHook runs in the transaction that saves a company; an error rolls it back. The previous
// company is nil at the first sign-in.
type SaveHook func(tx *changefeed.Tx, saved, previous *Company) error

// Service reads and writes companies.
type Service struct {
	*collection.Collection[*Company]
	saveHooks []SaveHook
}

// NewService returns the service.
func NewService(feed *changefeed.Feed) *Service {
	service := &Service{}
	service.Collection = collection.New(feed, collection.Options[*Company]{
		EntityType: "company",
		Label:      "company",
		BeforePut:  prepareCompany,
		AfterPut:   service.runSaveHooks,
	})
	return service
}

// OnSave adds a hook with which another feature seeds its records or rejects a change. Call it
// before the server accepts requests.
func (s *Service) OnSave(hook SaveHook) { s.saveHooks = append(s.saveHooks, hook) }

// CreateDefault creates the transaction's company with default settings.
func (s *Service) CreateDefault(tx *changefeed.Tx, email string) error {
	company := buildDefaultCompany(tx.CompanyID, email)
	if err := s.Insert(tx, company); err != nil {
		return err
	}
	return s.runSaveHooks(tx, company, nil)
}

func (s *Service) runSaveHooks(tx *changefeed.Tx, saved, previous *Company) error {
	for _, hook := range s.saveHooks {
		if err := hook(tx, saved, previous); err != nil {
			return err
		}
	}
	return nil
}
