import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import App from './src/App.js';
import { createServices } from './src/services/createServices.js';
import { registerBackgroundTasks } from './src/store/openStore.js';

const services = createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerBackgroundTasks(services);

registerRootComponent(() => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
));
