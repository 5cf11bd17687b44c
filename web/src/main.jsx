import '@fontsource/nunito/400.css';
import '@fontsource/nunito/700.css';
import '@fontsource/poppins/500.css';
import '@fontsource/poppins/600.css';
import '@mantine/core/styles.layer.css';
import './theme/global.css';
import {createStore} from '@portico/client/store';
import {StrictMode} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from './App.jsx';
import {services} from './services/index.js';

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <App store={createStore(services)} services={services} />
  </StrictMode>,
);
