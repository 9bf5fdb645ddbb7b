import { writeFileSync } from 'node:fs';
import { shippedLicences } from './licences';

writeFileSync('src/content/licences.json', `${JSON.stringify(shippedLicences(), null, 1)}\n`);
