import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/AppRoot';
import { createAppRuntime } from '@/config/runtime';
import { createBrowserAdapters } from './standIns/browserAdapters';

// The end-to-end tests set `apiUrl`, because their server listens on a free port.
const apiUrl = localStorage.getItem('apiUrl') ?? 'http://localhost:3000';
const runtime = createAppRuntime(createBrowserAdapters(), apiUrl);

registerRootComponent(() => <AppRoot runtime={runtime} />);
