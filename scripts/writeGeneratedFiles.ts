import { writeFileSync } from 'node:fs';
import { generateApiFiles, generateMigrationBundle } from './generatedFiles';

async function main(target: string | undefined) {
  const files = target === 'api' ? await generateApiFiles() : generateMigrationBundle();
  for (const [path, content] of Object.entries(files)) {
    writeFileSync(path, content);
    console.log(`Wrote ${path}`);
  }
}

void main(process.argv[2]);
