import { useState } from 'react';
import { findSignInLink } from '../../api/signIn.js';
import { inbox } from '../endpoints.js';
import { setSwitch } from '../switches.js';
import { useSwitch } from './useSwitch.js';

const SwitchRow = ({ name, label }) => (
  <label>
    {label}
    <input
      type="checkbox"
      role="switch"
      checked={useSwitch(name)}
      onChange={event => setSwitch(name, event.target.checked)}
    />
  </label>
);

export const ControlPanel = ({ onLaunch, onOpenLink }) => {
  const [linkError, setLinkError] = useState('');

  const openLatestLink = async () => {
    const link = (await inbox.listMails()).map(findSignInLink).find(Boolean);
    setLinkError(link ? '' : 'No sign-in mail yet. Ask for a code in the app.');
    if (link) {
      onOpenLink(link);
    }
  };

  return (
    <aside className="panel">
      <h1>Corbel preview</h1>

      <section>
        <button className="primary" onClick={() => onLaunch('demo')}>
          Open demo company
        </button>
        <button onClick={() => onLaunch('reset')}>Start as a new user</button>
        <p>Both clear this phone first. The server keeps its data.</p>
      </section>

      <section>
        <h2>Mail</h2>
        <a href={import.meta.env.INBOX_URL} target="_blank" rel="noreferrer">
          Open inbox
        </a>
        <button onClick={openLatestLink}>Follow latest sign-in link</button>
        {linkError && <p role="alert">{linkError}</p>}
      </section>

      <section>
        <h2>Phone</h2>
        <SwitchRow name="offline" label="Offline" />
        <SwitchRow name="cameraDenied" label="Deny camera" />
        <SwitchRow name="photosDenied" label="Deny photos" />
        <SwitchRow name="locationDenied" label="Deny location" />
      </section>
    </aside>
  );
};
