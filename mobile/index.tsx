import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { registerBackgroundTask } from '@/adapters/backgroundTask';
import { createNativeAdapters } from '@/adapters/nativeAdapters';
import { AppRoot } from '@/AppRoot';
import { parseApiUrl } from '@/config/apiUrl';
import { runBackgroundSync } from '@/config/backgroundSync';
import { createAppRuntime } from '@/config/runtime';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ });
const runtime = createAppRuntime(createNativeAdapters(apiUrl), apiUrl);

// The root layout hides it once the stored session is loaded.
void SplashScreen.preventAutoHideAsync();
registerBackgroundTask(() => runBackgroundSync(runtime));
registerRootComponent(() => <AppRoot runtime={runtime} />);
