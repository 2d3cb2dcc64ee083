import { registerRootComponent } from 'expo';

import { App } from './App';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { createPlatformSignIn } from './src/adapters/platformSignIn';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const adapters = { ...createDeviceAdapters(apiUrl), platformSignIn: createPlatformSignIn() };

registerRootComponent(() => <App adapters={adapters} />);
