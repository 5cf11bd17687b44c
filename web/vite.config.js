import path from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {createIconSpritePlugin} from './plugins/createIconSpritePlugin.js';

const resolvePath = relativePath => path.join(import.meta.dirname, relativePath);

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    react(),
    createIconSpritePlugin([resolvePath('src'), resolvePath('../packages/client/src')]),
  ],
  resolve: {
    // moment's jsnext:main is a second copy that its locale files do not register with.
    mainFields: ['browser', 'module', 'main'],
    dedupe: ['react', 'react-dom'],
  },
  build: {
    // The content security policy allows no data: URL for fonts.
    assetsInlineLimit: 0,
    // A browser test limits the gzipped size before sign-in.
    chunkSizeWarningLimit: 750,
    rolldownOptions: {
      output: {
        codeSplitting: {
          // Without these, sign-in takes some 30 small files, which compress badly.
          groups: [
            {name: 'app', tags: ['$initial'], priority: 1},
            {name: 'signInPage', test: /SignInPage\.jsx$/},
          ],
        },
      },
    },
  },
});
