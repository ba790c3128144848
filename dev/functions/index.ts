import { createFunctions } from '../../functions/src/core/createFunctions';
import { FEATURES } from '../../functions/src/features';
import { createDevServices } from './devServices';

export = createFunctions(FEATURES, createDevServices);
