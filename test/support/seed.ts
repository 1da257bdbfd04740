import * as fc from 'fast-check';

// One seed keeps CI repeatable; set SEED to explore others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027) });
