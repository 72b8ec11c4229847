import type { Context } from '@porchlight/server/context';
import { townAddresses } from '../town';

export async function seedMap(_context: Context, _districtId: string, _mapFile?: string) {
  return townAddresses();
}
