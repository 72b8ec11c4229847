import '../app/global.css';
import { createApp } from '@porchlight/app';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { feedNotifier } from './src/feedNotifier';

const serverUrl =
  Platform.OS === 'web' ? process.env.EXPO_PUBLIC_WEB_API_URL : process.env.EXPO_PUBLIC_API_URL;

registerRootComponent(createApp({ serverUrl, notifierFor: feedNotifier }));
