const MAX_BYTECODE_BYTES = 6_500_000;

/** The fonts that app/config/fonts.ts loads, by file name. */
const EXPECTED_FONT_NAMES = [
  'Figtree_400Regular',
  'Figtree_600SemiBold',
  'PlusJakartaSans_700Bold',
  'MaterialCommunityIcons',
];

const FORBIDDEN_PATTERNS = {
  'test login': /@daymark\.test/,
  'emulator project': /demo-daymark/,
  // Matches a URL, and a host that is followed by its port as an argument or a property.
  'emulator address': /(127\.0\.0\.1|localhost)\W+(port\W+)?(9099|8080)/,
};

export interface Bundle {
  content: Buffer;
  isBytecode: boolean;
  /** From the source map. Each `path` is relative to the repository root. */
  modules: { path: string; source: string }[];
  fontNames: string[];
}

function findForbiddenText(location: string, text: string): string[] {
  return Object.entries(FORBIDDEN_PATTERNS).flatMap(([description, pattern]) => {
    const match = pattern.exec(text);
    return match ? [`${description} in ${location}: ${match[0]}`] : [];
  });
}

/** Returns one message for each release rule that the bundle violates. */
export function findBundleViolations({
  content,
  isBytecode,
  modules,
  fontNames,
}: Bundle): string[] {
  // Bytecode stores a host apart from its numeric port, so the sources are searched as well.
  const violations = findForbiddenText('the bundle', content.toString('latin1'));
  for (const { path, source } of modules) {
    if (path.startsWith('dev/')) violations.push(`module from dev/: ${path}`);
    // The doc comments of the Firebase SDK mention emulator addresses.
    if (!path.includes('node_modules/')) violations.push(...findForbiddenText(path, source));
  }
  // If the path format changed, the dev/ rule would otherwise pass without matching anything.
  if (!modules.some(({ path }) => path === 'ProductionApp.tsx')) {
    violations.push('module missing from the source map: ProductionApp.tsx');
  }
  if (isBytecode && content.length > MAX_BYTECODE_BYTES) {
    violations.push(
      `bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${content.length}`,
    );
  }
  for (const name of new Set([...fontNames, ...EXPECTED_FONT_NAMES])) {
    if (!EXPECTED_FONT_NAMES.includes(name)) violations.push(`unexpected font: ${name}`);
    if (!fontNames.includes(name)) violations.push(`missing font: ${name}`);
  }
  return violations;
}
