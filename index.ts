import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createPhoneServices } from './phone';
import { withKeyEvents } from './phone/keyboard';
import { VideoPlayer } from './phone/VideoPlayer';

registerRootComponent(withKeyEvents(createApp({ device: createPhoneServices(), VideoPlayer })));
