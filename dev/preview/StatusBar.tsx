import {useStore} from 'zustand';
import {Icon} from '../../src/components/ui/Icon';
import {simulator} from './simulator';

interface StatusBarProps {
  /** Given when there is no room for the panel beside the phone. */
  panel?: {isOpen: boolean; setOpen(isOpen: boolean): void};
}

export function StatusBar({panel}: StatusBarProps) {
  const isOffline = useStore(simulator, state => state.airplaneMode);
  const hasNews = useStore(simulator, state => state.shownNotifications.length > 0);
  return (
    <header className="status-bar">
      {panel && (
        <button aria-expanded={panel.isOpen} onClick={() => panel.setOpen(!panel.isOpen)}>
          {panel.isOpen ? 'Return to the app' : 'Mailbox and tools'}
        </button>
      )}
      {hasNews && <Icon name="bell-badge" size={16} />}
      <Icon name={isOffline ? 'airplane' : 'wifi'} size={16} />
      <Icon name="battery" size={16} />
    </header>
  );
}
