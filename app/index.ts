import './global.css';
import { registerRootComponent } from 'expo';
import { createApp } from './src';
import { watchForReleases } from './src/platform/releases';

registerRootComponent(createApp({ serverUrl: process.env.EXPO_PUBLIC_API_URL, watchForReleases }));
