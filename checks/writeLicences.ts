import { writeFileSync } from 'node:fs';

import { gatherLicences, LICENCES_FILE } from './licences';

writeFileSync(LICENCES_FILE, JSON.stringify(gatherLicences(), null, 2));
