import type {AxiosAdapter} from 'axios';
import type {Unsubscribe} from './device';

export interface HttpTransport {
  /** The API's address, with no trailing slash. */
  baseUrl: string;
  adapter: AxiosAdapter;
}

export interface NetworkMonitor {
  /** A hint that a retry is worthwhile. Only a response proves connectivity. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface BackgroundFetch {
  /** Runs `task` about every 15 minutes while the app is in the background. */
  startSchedule(task: () => Promise<void>): Promise<void>;
  stopSchedule(): Promise<void>;
}
