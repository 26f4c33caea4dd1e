import { createRoot } from 'react-dom/client';
import { PreviewPage } from './frame/PreviewPage.js';
import { launchApp } from './launchApp.js';

const DESKTOP_QUERY = '(min-width: 800px) and (min-height: 520px)';

const rootElement = document.getElementById('root');

// PreviewPage loads this page again in a phone-sized iframe, which launches the app.
if (window.matchMedia(DESKTOP_QUERY).matches) {
  createRoot(rootElement).render(
    <PreviewPage initialQuery={location.search} />,
  );
} else {
  launchApp(rootElement, new URLSearchParams(location.search));
}

// The parameters apply to one launch, not to a reload.
history.replaceState(null, '', location.pathname);
