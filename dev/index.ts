import { registerRootComponent } from 'expo';

import { createBrowserServices } from './browser';
import { MemoryCrashReporter } from './memory/memoryCrashReporter';
import { addSampleBooks } from './samples/addSampleBooks';
import { createApp } from '../App';
import { VideoPlayer } from '../phone/VideoPlayer';
import { createAppServices } from '../src/services/appServices';

const query = new URLSearchParams(window.location.search);
const services = createAppServices({
  ...createBrowserServices({ useSyntheticMicrophone: query.has('synthetic-mic') }),
  crashReporter: new MemoryCrashReporter(),
});

registerRootComponent(createApp({ ...services, VideoPlayer }));
if (query.has('samples')) void addSampleBooks(services);
