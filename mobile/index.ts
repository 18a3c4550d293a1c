import { registerRootComponent } from 'expo';
import './src/theme/global.css';
import { App } from './src/App';

registerRootComponent(App);
