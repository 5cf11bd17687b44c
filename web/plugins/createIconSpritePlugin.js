import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import iconPaths from '@mdi/js/commonjs/mdi.js';

const MODULE_ID = 'virtual:icon-sprite';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;
const DEVELOPMENT_URL = '/icons.svg';
const SOURCE_FILE_PATTERN = /(?<!\.test)\.jsx?$/;
const KEBAB_CASE_LITERAL_PATTERN = /(?<=['"])[a-z][a-z0-9]*(?:-[a-z0-9]+)*(?=['"])/g;

function getIconPath(name) {
  return iconPaths[`mdi-${name}`.replace(/-(.)/g, (_match, letter) => letter.toUpperCase())];
}

function findIconNames(sourceDirectory) {
  return readdirSync(sourceDirectory, {recursive: true})
    .filter(fileName => SOURCE_FILE_PATTERN.test(fileName))
    .map(fileName => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .flatMap(source => source.match(KEBAB_CASE_LITERAL_PATTERN) ?? [])
    .filter(getIconPath);
}

function createSprite(sourceDirectories) {
  const names = [...new Set(sourceDirectories.flatMap(findIconNames))].sort();
  const paths = names.map(name => `<path id="${name}" d="${getIconPath(name)}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg"><defs>${paths.join('')}</defs></svg>`;
}

/**
 * Shared hooks name Material Design icons as the phone does ('check-circle'). This plugin builds
 * an SVG sprite of only the names that occur as string literals in `sourceDirectories`, out of
 * some 7,400, and exports its `spriteUrl` from 'virtual:icon-sprite'.
 */
export function createIconSpritePlugin(sourceDirectories) {
  return {
    name: 'icon-sprite',
    resolveId: id => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    load(id) {
      if (id !== RESOLVED_MODULE_ID) return null;
      if (this.environment.mode === 'dev') return `export const spriteUrl = '${DEVELOPMENT_URL}';`;
      const source = createSprite(sourceDirectories);
      const hash = createHash('sha256').update(source).digest('hex').slice(0, 8);
      const fileName = `assets/icons-${hash}.svg`;
      this.emitFile({type: 'asset', fileName, source});
      return `export const spriteUrl = '/${fileName}';`;
    },
    configureServer(server) {
      server.middlewares.use(DEVELOPMENT_URL, (_request, response) => {
        response.setHeader('Content-Type', 'image/svg+xml');
        response.end(createSprite(sourceDirectories));
      });
    },
  };
}
