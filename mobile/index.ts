import { registerRootComponent } from 'expo';
import './src/theme/global.css';
import { App } from './src/app';

registerRootComponent(App);
