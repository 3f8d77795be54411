import './src/services/randomValues';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
