import './app/configure-zod';
import '@fontsource/b612/400.css';
import '@fontsource/b612/700.css';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './ui/global.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app/app';
import { createBrowserClient } from './shell/browser-client';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

const client = createBrowserClient();
void client.start();

createRoot(container).render(
  <StrictMode>
    <App client={client} />
  </StrictMode>,
);
