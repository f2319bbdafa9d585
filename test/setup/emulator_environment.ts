import {EMULATOR_ENVIRONMENT} from '@dev/addresses';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
