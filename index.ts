import { registerRootComponent } from 'expo';
import { App } from './App';
import { unlockSoundOnFirstTap } from './src/device/sound/gestureUnlock';

unlockSoundOnFirstTap();
registerRootComponent(App);
