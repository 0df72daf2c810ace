import type {ReactElement} from 'react';
import {useObservable} from '../../../../src/hooks/useObservable';
import type {PreviewNotifications} from '../services/createPreviewNotifications';
import type {SettingsStore} from '../settingsStore';

interface NotificationBannersProps {
  notifications: PreviewNotifications;
  settings: SettingsStore;
}

export function NotificationBanners({
  notifications,
  settings,
}: NotificationBannersProps): ReactElement | null {
  const displayed = useObservable(notifications.displayed);
  const {permissions} = useObservable(settings);
  if (permissions.notifications !== 'granted') {
    return null;
  }

  // As on a phone, a repeated id replaces the earlier notification.
  const latestById = new Map(
    displayed.map(notification => [notification.id, notification]),
  );
  return (
    <div className="system-banners">
      {[...latestById.values()].map(({id, title, body}) => (
        <div key={id} className="system-surface system-banner">
          <button
            data-testid="notification"
            onClick={() => notifications.pressNotification(id)}>
            <strong>{title}</strong>
            {body}
          </button>
          <button
            aria-label="Dismiss notification"
            onClick={() => notifications.dismissNotification(id)}>
            ×
          </button>
        </div>
      ))}
    </div>
  );
}
