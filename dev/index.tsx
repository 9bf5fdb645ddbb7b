import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { createFakeSpeech } from '../test/support/fakeSpeech';
import { browserExporter } from './browserExporter';

const services: Services = {
  storage: AsyncStorage,
  speech: createFakeSpeech(),
  exporter: browserExporter,
  openSystemSettings: async () => console.info('A phone would open its settings here.'),
};

registerRootComponent(() => <App services={services} />);
