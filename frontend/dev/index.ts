import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { DevApp } from './dev-app';

void preventAutoHideAsync();
registerRootComponent(DevApp);
