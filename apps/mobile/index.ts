import { registerRootComponent } from 'expo';
import { createApp } from './src/app';
import { deviceDeps } from './src/platform/device-deps';

registerRootComponent(createApp(deviceDeps));
