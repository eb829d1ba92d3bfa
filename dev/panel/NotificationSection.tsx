import type { ReactElement } from 'react';

import { DAY_MS } from '../../src/constants/time';
import { consoleLogger } from '../../src/services/logger/consoleLogger';
import { formatCount } from '../../src/utils/text';
import { FAKE_PERMISSIONS, FAKE_PROMPT_ANSWERS } from '../fakes/fakeNotifier';
import type { PreviewControls } from '../preview/previewWindow';
import { PanelButton } from './PanelButton';
import { PanelChoice } from './PanelChoice';
import { PanelSection } from './PanelSection';
import { usePolledValue } from './usePolledValue';

export function NotificationSection({
  controls,
}: {
  controls: PreviewControls;
}): ReactElement {
  const { backgroundRefresh, clock, notifier, resumeApp } = controls.services;
  const { getState, setState } = notifier.state;
  const pendingCount = usePolledValue(() => getState().pending.length);
  const time = usePolledValue(() =>
    clock
      .getNow()
      .toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short' }),
  );

  function setClock(timestamp: number): void {
    clock.setNow(new Date(timestamp));
    resumeApp();
  }

  return (
    <PanelSection
      title="Notifications"
      description={`The app’s clock reads ${time}, with ${formatCount(pendingCount, 'notification')} pending. A reload resets the clock.`}
    >
      <PanelChoice
        label="Permission"
        options={FAKE_PERMISSIONS}
        getValue={() => getState().permission}
        onSelect={permission => {
          setState({ permission });
          resumeApp();
        }}
      />
      <PanelChoice
        label="Answer to the system prompt"
        options={FAKE_PROMPT_ANSWERS}
        getValue={() => getState().promptAnswer}
        onSelect={promptAnswer => setState({ promptAnswer })}
      />
      <PanelChoice
        label="Exact alarms (Android)"
        options={['allowed', 'blocked']}
        getValue={() => (getState().canScheduleExactly ? 'allowed' : 'blocked')}
        onSelect={option => {
          setState({ canScheduleExactly: option === 'allowed' });
          resumeApp();
        }}
      />
      {pendingCount > 0 && (
        <PanelButton
          label="Skip to the next digest"
          onPress={() =>
            setClock(
              Math.min(...getState().pending.map(item => item.timestamp)),
            )
          }
        />
      )}
      <PanelButton
        label="Skip one day"
        onPress={() => setClock(clock.getNow().getTime() + DAY_MS)}
      />
      <PanelButton
        label="Run background refresh"
        onPress={() =>
          backgroundRefresh
            .runTask()
            .catch(error => consoleLogger.logError('runTask', error))
        }
      />
    </PanelSection>
  );
}
