import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createApp } from './src/app/createApp';
import { createProductionServices } from './src/app/createProductionServices';

// Created outside the provider, which a headless start never calls.
const { App } = createApp(createProductionServices());

AppRegistry.registerComponent(name, () => App);
