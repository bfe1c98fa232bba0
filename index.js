import { registerRootComponent } from 'expo';
import { App } from './App';
// Defines the task that a silent push runs, even when no screen is started.
import './src/services/push';

registerRootComponent(App);
