import { readdirSync, readFileSync } from 'node:fs';

export const PLATFORMS = ['ios', 'android'] as const;

/** Every file inside a bundle that `npm run build:phones` made, by its path from the project's root. */
export function bundledFiles(platform: (typeof PLATFORMS)[number]): string[] {
  const folder = `dist/native/_expo/static/js/${platform}`;
  const [map] = readdirSync(folder).filter((file) => file.endsWith('.hbc.map'));
  return JSON.parse(readFileSync(`${folder}/${map}`, 'utf8')).sources;
}
