import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type Bundle, findBundleViolations } from './bundleRules';
import { SAMPLE_STORE_VARIABLES } from './sampleStoreVariables';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
/** Metro caches inlined environment values, so the check does not share its cache with a build. */
const CACHE_DIRECTORY = path.join(tmpdir(), 'daymark-bundle-check');
const PLATFORMS = ['ios', 'android'] as const;
const FONT_EXTENSION = /^(ttf|otf|ttc|woff2?)$/;

/** The Hermes compiler has no binary for Arm Linux. */
const isBytecode = !(process.platform === 'linux' && process.arch.startsWith('arm'));

interface PlatformMetadata {
  bundle: string;
  /** The last segment of each `path` is the asset's hash. */
  assets: { path: string; ext: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], PlatformMetadata>;
}

type AssetMap = Record<string, { name: string; fileHashes: string[] }>;

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

const getOutputPath = (fileName: string) => path.join(OUTPUT_DIRECTORY, fileName);
const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

function readJson<T>(fileName: string): T {
  return JSON.parse(readFileSync(getOutputPath(fileName), 'utf8'));
}

function exportBundles(): void {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps', '--dump-assetmap'],
    ...(isBytecode ? [] : ['--no-bytecode']),
  ];
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: REPOSITORY_ROOT,
    env: {
      ...process.env,
      // With every setting present, no code of a store build is eliminated as unreachable.
      ...SAMPLE_STORE_VARIABLES,
      TMPDIR: CACHE_DIRECTORY,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'inherit',
  });
}

function readBundle({ bundle, assets }: PlatformMetadata): Bundle {
  const { sources, sourcesContent } = readJson<SourceMap>(`${bundle}.map`);
  const namedAssets = Object.values(readJson<AssetMap>('assetmap.json'));
  return {
    content: readFileSync(getOutputPath(bundle)),
    isBytecode,
    modules: sources.map((source, index) => ({
      path: source.replace(/^\//, ''),
      source: sourcesContent[index] ?? '',
    })),
    fontNames: assets
      .filter(({ ext }) => FONT_EXTENSION.test(ext))
      .map((asset) => path.basename(asset.path))
      .map((hash) => namedAssets.find(({ fileHashes }) => fileHashes.includes(hash))?.name ?? hash),
  };
}

function checkPlatform(platform: string, metadata: PlatformMetadata): void {
  const bundle = readBundle(metadata);
  const assetByteCount = [...new Set(metadata.assets.map((asset) => asset.path))]
    .map((assetPath) => statSync(getOutputPath(assetPath)).size)
    .reduce((total, size) => total + size, 0);
  console.log(
    `${platform}: ${formatMegabytes(bundle.content.length)} of ` +
      `${isBytecode ? 'Hermes bytecode' : 'JavaScript (size limit not checked)'}, ` +
      `${bundle.modules.length} modules, ${formatMegabytes(assetByteCount)} of assets\n` +
      `  fonts: ${bundle.fontNames.join(', ')}`,
  );
  for (const violation of findBundleViolations(bundle)) {
    console.error(`  FAIL ${violation}`);
    process.exitCode = 1;
  }
}

exportBundles();
const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) checkPlatform(platform, fileMetadata[platform]);
