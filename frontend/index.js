import { registerRootComponent } from 'expo';
import App from './App';
import { deviceServices } from './services/deviceServices';

const services = { ...deviceServices, http: { baseURL: process.env.EXPO_PUBLIC_API_URL } };

registerRootComponent(() => <App services={services} />);
