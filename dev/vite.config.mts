import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** The libraries ship their browser code as `.web` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
/** The bottom sheet ships JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated finds what a worklet depends on from this transform, in a browser too. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.(tsx?|js)$/, code: /worklet|react-native-reanimated/ },
    async handler(code, filename) {
      if (/node_modules/.test(filename) && !/react-native-(reanimated|gesture-handler)/.test(filename))
        return null;
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  const address = {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 5173),
    strictPort: !!process.env.PORT,
  };
  return {
    root: here('.'),
    cacheDir: here('../.cache/vite'),
    define,
    plugins: [worklets, react()],
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define }, moduleTypes, plugins: [worklets] },
    },
    build: {
      outDir: here('../.cache/web'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 3000,
      rolldownOptions: { moduleTypes },
    },
    server: address,
    preview: address,
  };
});
