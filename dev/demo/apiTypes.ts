import type { components } from '../../src/networking/generated/api';

export type Schemas = components['schemas'];
