import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createPhoneServices } from './phone';
import { withKeyEvents } from './phone/keyboard';
import { VideoPlayer } from './phone/VideoPlayer';
import { createAppServices } from './src/services/appServices';

registerRootComponent(
  withKeyEvents(createApp({ ...createAppServices(createPhoneServices()), VideoPlayer })),
);
