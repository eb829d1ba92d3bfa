import '@expo/metro-runtime';

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { defineBackgroundTask } from '../src/store/session/backgroundTask';
import { createDevControls } from './devControls';
import { createPreviewServices } from './preview/createPreviewServices';
import { DesktopPreview } from './preview/DesktopPreview';
import { loadFonts } from './preview/loadFonts';
import { NotificationBanners } from './preview/NotificationBanners';
import { SimulatedPhone } from './preview/SimulatedPhone';
import { simulateFontScale } from './preview/simulateFontScale';
import { readServerUrl } from './readServerUrl';

const MIN_DESKTOP_WIDTH = 760;

async function preparePhonePreview(): Promise<ReactElement> {
  const controls = createDevControls(
    window.nightreelTestSettings?.serverUrl ?? readServerUrl(),
    createPreviewServices,
  );
  const fontScale = window.nightreelTestSettings?.fontScale ?? 1;
  if (fontScale !== 1) {
    simulateFontScale(fontScale);
  }
  defineBackgroundTask(controls.sessionManager);
  window.nightreelDev = controls;
  await window.nightreelBeforeRender?.();
  return (
    <SimulatedPhone>
      <App sessionManager={controls.sessionManager} />
      <NotificationBanners notifier={controls.services.notifier} />
    </SimulatedPhone>
  );
}

/** A wide window shows this same page in a phone-sized frame, beside the dev panel. */
async function renderPreview(): Promise<void> {
  const [preview] = await Promise.all([
    window.innerWidth < MIN_DESKTOP_WIDTH ? (
      preparePhonePreview()
    ) : (
      <DesktopPreview />
    ),
    loadFonts(),
  ]);
  createRoot(document.getElementById('root')!).render(preview);
}

void renderPreview();
