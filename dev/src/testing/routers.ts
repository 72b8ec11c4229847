import { execFileSync } from 'node:child_process';

/** The ids of the processes that run `program` on a district's map. */
export function routerPids(districtId: string, program = 'router.'): number[] {
  return execFileSync('ps', ['-A', '-ww', '-o', 'pid=,args='], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => line.includes(program) && line.includes(districtId))
    .map((line) => parseInt(line));
}
