import type { DevControls } from '../devControls';
import type { PreviewServices } from './createPreviewServices';

export type PreviewControls = DevControls<PreviewServices>;

export interface TestSettings {
  /** Replaces EXPO_PUBLIC_SERVER_URL, because the test server is on a free port. */
  serverUrl: string | undefined;
  /** Keeps one test's files in the fake cloud apart from those of other tests. */
  cloudIdPrefix: string;
  /** The system text size: 2 is 200%. */
  fontScale?: number;
}

declare global {
  interface Window {
    /** Set by the preview, in the window that runs the app. */
    nightreelDev: PreviewControls;
    /** Set by the end-to-end tests. */
    nightreelTestSettings?: TestSettings;
    /** Set by the end-to-end tests. The first render waits for it. */
    nightreelBeforeRender?: () => Promise<void>;
  }
}
