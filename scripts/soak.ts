import { parseArgs } from 'node:util';
import { FAULTS } from '../dev/soak/invariants';
import { soak } from '../dev/soak/run';

async function main(): Promise<number> {
  const { values } = parseArgs({
    options: { runs: { type: 'string', default: '1000' }, seed: { type: 'string', default: '1' } },
  });
  const [runs, seed] = [Number(values.runs), Number(values.seed)];
  if (!Number.isInteger(runs) || runs < 1 || !Number.isInteger(seed)) {
    console.error('Usage: npm run soak -- [--runs N] [--seed S], with whole numbers.');
    return 2;
  }

  const { faults, work, failedSeeds } = await soak(runs, seed);
  console.log(
    `${runs} runs from seed ${seed}: ${work.edits} saved edits, ${work.deletes} deletes, ${work.copies} conflict copies`,
  );
  if (failedSeeds.length > 0) {
    console.log(`${failedSeeds.length} failed. Repeat the first with --runs 1 --seed ${failedSeeds[0]}`);
  }
  console.log(FAULTS.map(name => `${name} ${faults[name]}`).join(', '));
  return failedSeeds.length > 0 ? 1 : 0;
}

void main().then(code => (process.exitCode = code));
