import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import { App } from './src/App';
import { deviceExporter } from './src/services/deviceExporter';
import { deviceSpeech } from './src/services/deviceSpeech';
import type { Services } from './src/services/services';

const services: Services = {
  storage: AsyncStorage,
  speech: deviceSpeech,
  exporter: deviceExporter,
  openSystemSettings: () => Linking.openSettings(),
};

registerRootComponent(() => <App services={services} />);
