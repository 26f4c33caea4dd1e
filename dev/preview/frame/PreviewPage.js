import { useRef } from 'react';
import { ControlPanel } from './ControlPanel.js';
import { PhoneFrame } from './PhoneFrame.js';
import './frame.css';

const buildAppUrl = query => `/?framed&${new URLSearchParams(query)}`;

// The iframe gives the app a window of phone size, which its modals and Dimensions depend on.
export const PreviewPage = ({ initialQuery }) => {
  const iframeRef = useRef(null);
  const getAppWindow = () => iframeRef.current.contentWindow;

  return (
    <main className="preview-page">
      <PhoneFrame>
        <iframe ref={iframeRef} title="App" src={buildAppUrl(initialQuery)} />
      </PhoneFrame>
      <ControlPanel
        onLaunch={query => getAppWindow().location.replace(buildAppUrl(query))}
        onOpenLink={url => getAppWindow().preview.openLink(url)}
      />
    </main>
  );
};
