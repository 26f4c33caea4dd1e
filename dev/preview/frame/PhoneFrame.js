import { useSwitch } from './useSwitch.js';

export const PhoneFrame = ({ children }) => {
  const isOffline = useSwitch('offline');
  const signalIcons = isOffline
    ? ['airplanemode_active']
    : ['signal_cellular_alt', 'wifi'];

  return (
    <div className="phone">
      {children}
      <div className="status-bar" aria-hidden>
        <span className="clock">9:41</span>
        {[...signalIcons, 'battery_full'].map(icon => (
          <span key={icon} className="icon">
            {icon}
          </span>
        ))}
      </div>
      <div className="home-indicator" />
    </div>
  );
};
