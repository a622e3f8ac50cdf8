/** Reads Protocol Buffers varints of up to 31 bits. The pbf package needs TextDecoder, which the engine may lack. */
export class VarintReader {
  constructor(
    private readonly bytes: Uint8Array,
    public offset: number,
  ) {}

  readUnsigned(): number {
    let value = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = this.bytes[this.offset++];
      value |= (byte & 0x7f) << shift;
      if ((byte & 0x80) === 0) return value;
    }
  }

  /** Reverses ZigZag encoding. */
  readSigned(): number {
    const value = this.readUnsigned();
    return (value >>> 1) ^ -(value & 1);
  }
}
