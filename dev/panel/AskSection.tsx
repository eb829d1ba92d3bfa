import type { ReactElement } from 'react';

import { WEATHER_KEY } from '../../src/api/weather';
import type { DevControls } from '../devControls';
import { FAKE_ASSISTANT_MODES } from '../fakes/fakeAssistantService';
import { FAKE_WEATHER_MODES } from '../fakes/fakeWeatherSource';
import type { ServiceMode } from '../serviceSwitch';
import { PanelChoice } from './PanelChoice';
import { PanelSection } from './PanelSection';

interface ModeControl<Mode> {
  getMode(): Mode;
  setMode(mode: Mode): void;
}

interface SourceChoiceProps<FakeMode extends string> {
  label: string;
  fakeModes: readonly FakeMode[];
  serviceSwitch: ModeControl<ServiceMode> & { fake: ModeControl<FakeMode> };
  onChange?: () => void;
}

/** Chooses between the server and each mode of its fake. */
function SourceChoice<FakeMode extends string>({
  label,
  fakeModes,
  serviceSwitch,
  onChange,
}: SourceChoiceProps<FakeMode>): ReactElement {
  const { fake } = serviceSwitch;
  return (
    <PanelChoice<FakeMode | 'server'>
      label={label}
      options={['server', ...fakeModes]}
      getValue={() =>
        serviceSwitch.getMode() === 'server' ? 'server' : fake.getMode()
      }
      onSelect={option => {
        serviceSwitch.setMode(option === 'server' ? 'server' : 'fake');
        if (option !== 'server') {
          fake.setMode(option);
        }
        onChange?.();
      }}
    />
  );
}

export function AskSection({
  controls,
}: {
  controls: DevControls;
}): ReactElement {
  async function reloadWeather(): Promise<void> {
    const { queryClient } = await controls.loadSession();
    await queryClient.resetQueries({ queryKey: WEATHER_KEY });
  }

  return (
    <PanelSection title="Ask" description="Weather needs a city in Settings.">
      <SourceChoice
        label="Replies"
        fakeModes={FAKE_ASSISTANT_MODES}
        serviceSwitch={controls.switches.assistant}
      />
      <SourceChoice
        label="Weather"
        fakeModes={FAKE_WEATHER_MODES}
        serviceSwitch={controls.switches.weather}
        onChange={reloadWeather}
      />
    </PanelSection>
  );
}
