import { registerRootComponent } from 'expo';
import { createNativeAdapters } from '@/adapters/nativeAdapters';
import { AppRoot } from '@/AppRoot';
import { parseApiUrl } from '@/config/apiUrl';
import { createAppRuntime } from '@/config/runtime';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ });
const runtime = createAppRuntime(createNativeAdapters(apiUrl), apiUrl);

registerRootComponent(() => <AppRoot runtime={runtime} />);
