import './global.css';
import { registerRootComponent } from 'expo';
import { createApp } from './src';

registerRootComponent(createApp({ serverUrl: process.env.EXPO_PUBLIC_API_URL }));
