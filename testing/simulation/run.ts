import { parseArgs } from 'node:util';

import { z } from 'zod';

import { ApiServer, RESTART_PORTS } from '../apiServer';
import { TestDevice } from '../TestDevice';
import { Simulation } from './Simulation';

const optionsSchema = z.object({
  seed: z.string().default('1'),
  operations: z.coerce.number().int().min(1).max(100_000).default(10_000),
});

async function runSimulation(): Promise<void> {
  const { values } = parseArgs({
    options: { seed: { type: 'string' }, operations: { type: 'string' } },
  });
  const { seed, operations } = optionsSchema.parse(values);
  const server = await ApiServer.create(RESTART_PORTS.longSimulation);
  try {
    const simulation = new Simulation(server, seed);
    const violations = await simulation.runOperations(operations);
    console.table(simulation.faultCounts);
    console.log(violations.join('\n') || `Seed ${seed}: no violation in ${operations} operations.`);
    process.exitCode = violations.length > 0 ? 1 : 0;
  } finally {
    await TestDevice.closeAll();
    await server.close();
  }
}

void runSimulation();
