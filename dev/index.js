import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createDevAdapters } from './createDevAdapters';

const adapters = createDevAdapters();

registerRootComponent(() => <App adapters={adapters} />);
