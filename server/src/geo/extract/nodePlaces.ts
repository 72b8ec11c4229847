export type Position = [lng: number, lat: number];

const UNITS_PER_DEGREE = 1e7;

/** Where each node lies, in 16 bytes a node. A Map would take five times that. */
export class NodePlaces {
  private ids = new Float64Array(1 << 16);
  private units = new Int32Array(2 << 16);
  private count = 0;
  /** Extracts list nodes in the order of their ids, which is how they are found again. */
  isSorted = true;

  add(id: number, [lng, lat]: Position): void {
    const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
    if (!isOnEarth) throw new Error(`Node ${id} has no valid position.`);
    if (this.count === this.ids.length) this.grow();
    if (id < (this.ids[this.count - 1] ?? id)) this.isSorted = false;
    this.ids[this.count] = id;
    this.units[2 * this.count] = Math.round(lng * UNITS_PER_DEGREE);
    this.units[2 * this.count + 1] = Math.round(lat * UNITS_PER_DEGREE);
    this.count++;
  }

  /** Nodes that the extract's edge cut off are left out. */
  positionsOf(ids: number[]): Position[] {
    const degrees = (index: number) => (this.units[index] ?? 0) / UNITS_PER_DEGREE;
    return ids
      .map((id) => this.indexOf(id))
      .filter((index) => index >= 0)
      .map((index) => [degrees(2 * index), degrees(2 * index + 1)]);
  }

  private indexOf(id: number): number {
    let [low, high] = [0, this.count - 1];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.ids[middle] ?? id) < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[low] === id ? low : -1;
  }

  private grow(): void {
    const { ids, units } = this;
    this.ids = new Float64Array(ids.length * 2);
    this.units = new Int32Array(units.length * 2);
    this.ids.set(ids);
    this.units.set(units);
  }
}
