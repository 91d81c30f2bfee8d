import { buildCompanion } from './build-companion';
import { buildWeb } from './build-web';

await buildCompanion();
await buildWeb();
