/** A seeded generator (Park-Miller), so that every sample phone has the same content. */
export class Random {
  private static readonly MODULUS = 2_147_483_647;
  private state: number;

  constructor(seed: number) {
    // The multiplier spreads consecutive seeds over the whole range.
    this.state = ((seed + 1) * 2_654_435_761) % Random.MODULUS;
  }

  /** Returns a number from `minimum` up to, but excluding, `maximum`. */
  getNumber(minimum: number, maximum: number): number {
    this.state = (this.state * 48_271) % Random.MODULUS;
    return minimum + (this.state / Random.MODULUS) * (maximum - minimum);
  }

  getInteger(minimum: number, maximum: number): number {
    return Math.floor(this.getNumber(minimum, maximum));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length)];
  }

  getBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => this.getInteger(0, 256));
  }
}
