import './src/services/randomValues';
import './src/services/crashReports';
import './src/services/zodSettings';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
