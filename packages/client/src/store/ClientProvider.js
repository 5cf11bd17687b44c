import {createElement} from 'react';
import {Provider} from 'react-redux';
import {ServicesContext} from '../services/index.js';
import {BackgroundTasks} from './BackgroundTasks.js';

export function ClientProvider({store, services, children}) {
  return createElement(
    ServicesContext.Provider,
    {value: services},
    createElement(Provider, {store}, createElement(BackgroundTasks), children),
  );
}
