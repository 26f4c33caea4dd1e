package document

import (
	"context"
	"runtime"
	"slices"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"corbel/server/internal/changefeed"
	"corbel/server/internal/template"
)

const maxPrerenderingCount = 16

type prerendering struct {
	companyID, documentID uuid.UUID
	waitForPDF            func() ([]byte, error)
}

// prerenderer renders a PDF while its document is being finalized, because sending or sharing it
// usually follows. It stores no file, so a result that is evicted or on another instance is
// rendered again.
type prerenderer struct {
	renderer *template.Renderer
	slots    *semaphore.Weighted

	mutex sync.Mutex
	// prerenderings holds the latest results that no request has taken, oldest first.
	prerenderings []prerendering
}

func newPrerenderer(renderer *template.Renderer) *prerenderer {
	return &prerenderer{renderer: renderer, slots: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0) / 2))}
}

// startRendering does nothing if all slots are busy. The result is kept only if tx commits.
func (p *prerenderer) startRendering(tx *changefeed.Tx, snapshot *Snapshot) {
	if !p.slots.TryAcquire(1) {
		return
	}
	renderOnce := sync.OnceValues(func() ([]byte, error) {
		return p.renderer.RenderDocumentPDF(context.Background(), snapshot.CompanyID, snapshot.Template, &snapshot.Data)
	})
	go func() {
		defer p.slots.Release(1)
		// OnceValues repeats an error or a panic to the request that takes the result.
		defer func() { _ = recover() }()
		_, _ = renderOnce()
	}()
	tx.AfterCommit(func() {
		p.addPrerendering(prerendering{companyID: snapshot.CompanyID, documentID: snapshot.DocumentID, waitForPDF: renderOnce})
	})
}

// renderPDF returns the result of startRendering if there is one, and otherwise renders snapshot.
func (p *prerenderer) renderPDF(ctx context.Context, snapshot *Snapshot) ([]byte, error) {
	if started, isFound := p.takePrerendering(snapshot); isFound {
		return started.waitForPDF()
	}
	return p.renderer.RenderDocumentPDF(ctx, snapshot.CompanyID, snapshot.Template, &snapshot.Data)
}

func (p *prerenderer) addPrerendering(started prerendering) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.prerenderings) == maxPrerenderingCount {
		p.prerenderings = slices.Delete(p.prerenderings, 0, 1)
	}
	p.prerenderings = append(p.prerenderings, started)
}

func (p *prerenderer) takePrerendering(snapshot *Snapshot) (prerendering, bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for index, started := range p.prerenderings {
		if started.companyID == snapshot.CompanyID && started.documentID == snapshot.DocumentID {
			p.prerenderings = slices.Delete(p.prerenderings, index, index+1)
			return started, true
		}
	}
	return prerendering{}, false
}
