import { registerRootComponent } from 'expo';
import { App } from './App';
import { switchToWaitingRelease } from './src/device/offlineCopy';
import { unlockSoundOnFirstTap } from './src/device/sound/gestureUnlock';

void switchToWaitingRelease();
unlockSoundOnFirstTap();
registerRootComponent(App);
