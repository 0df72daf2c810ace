import type {ReactElement} from 'react';
import {IncomingLinkDialog} from '../components/gates/IncomingLinkDialog';
import {useNotificationNavigation} from './useNotificationNavigation';

/** Handles what opens the app from outside: notification presses and links. */
export function ExternalEventListeners(): ReactElement {
  useNotificationNavigation();
  return <IncomingLinkDialog />;
}
