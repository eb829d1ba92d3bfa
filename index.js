import { registerRootComponent } from 'expo';

import { ReleaseApp } from './App';

registerRootComponent(ReleaseApp);
