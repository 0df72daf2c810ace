export const CONFIG_PATH = '/preview-config.json';

/** What the preview server tells the phone page. */
export interface PreviewConfig {
  /** Null when the API is not running. */
  apiUrl: string | null;
  fontFamilies: string[];
}
