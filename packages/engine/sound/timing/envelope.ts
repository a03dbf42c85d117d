import { NoteOnsets } from "./note-onsets";
import type { SlidingBuffer } from "./sliding-buffer";

const BLOCK = 128;
/** Twenty seconds: more than any frame spans at the highest speed and lowest pitch. */
const RING_MASK = 8191;
/** An attack must stand out from this many blocks before it: more than the beat between two low notes. */
const BEFORE_BLOCKS = 20;
/** Of attacks this near each other, only the strongest counts. */
const APART_BLOCKS = 16;
const ATTACK_RISE = 5;
/** About -70 dB. */
const QUIET_ENERGY = BLOCK * 1e-7;
/** How far either side of a range the samples must be known. */
export const ENVELOPE_REACH = (APART_BLOCKS + BEFORE_BLOCKS + 4) * BLOCK;

/** The rise and fall of the sound in a buffer: where its attacks are, and how steady it is. */
export class Envelope {
  private readonly energy = new Float32Array(RING_MASK + 1);
  /** Of the slope, which favours treble and so finds a hi-hat over a bass note. */
  private readonly slopeEnergy = new Float32Array(RING_MASK + 1);
  /** By how much a block's slope energy rose, where it is an attack; otherwise 0. */
  private readonly attack = new Float32Array(RING_MASK + 1);
  private readonly notes: NoteOnsets;
  private nextBlock: number;

  constructor(
    private readonly buffer: SlidingBuffer,
    joins: readonly number[],
  ) {
    this.notes = new NoteOnsets(buffer, joins);
    this.nextBlock = buffer.start / BLOCK;
  }

  /** Takes in whatever the buffer has gained. */
  catchUp(): void {
    this.notes.catchUp();
    const { samples, start, end } = this.buffer;
    const [left, right] = samples;
    for (; (this.nextBlock + 1) * BLOCK <= end; this.nextBlock++) {
      const first = this.nextBlock * BLOCK - start;
      let energy = 0;
      let slopeEnergy = 0;
      for (let i = Math.max(1, first); i < first + BLOCK; i++) {
        energy += left[i] * left[i] + right[i] * right[i];
        slopeEnergy += (left[i] - left[i - 1]) ** 2 + (right[i] - right[i - 1]) ** 2;
      }
      const slot = this.nextBlock & RING_MASK;
      this.energy[slot] = energy;
      this.slopeEnergy[slot] = slopeEnergy;
      const rises =
        energy > ATTACK_RISE * this.highestBefore(this.energy, this.nextBlock) ||
        slopeEnergy > ATTACK_RISE * this.highestBefore(this.slopeEnergy, this.nextBlock);
      this.attack[slot] = rises && energy > QUIET_ENERGY ? slopeEnergy : 0;
    }
  }

  /** Compares the loudest moment's energy with the quietest's. A longer moment evens out slower beats. */
  isSteady(fromSample: number, toSample: number, momentSamples: number, maxSwing: number): boolean {
    const momentBlocks = momentSamples / BLOCK;
    let lowest = Infinity;
    let highest = 0;
    for (let block = Math.floor(fromSample / BLOCK); (block + momentBlocks - 1) * BLOCK < toSample; block++) {
      let sum = QUIET_ENERGY / 100;
      for (let i = 0; i < momentBlocks; i++) sum += this.energy[(block + i) & RING_MASK];
      lowest = Math.min(lowest, sum);
      highest = Math.max(highest, sum);
      if (highest > maxSwing * lowest) return false;
    }
    return true;
  }

  /** The first sample of each attack, and of each note that starts without one. */
  attacksBetween(fromSample: number, toSample: number): number[] {
    const attacks: number[] = [];
    for (let block = Math.floor(fromSample / BLOCK); (block - 2) * BLOCK < toSample; block++) {
      const strength = this.attack[block & RING_MASK];
      let isStrongest = strength > 0;
      for (let away = 1; isStrongest && away <= APART_BLOCKS; away++) {
        isStrongest =
          strength > this.attack[(block - away) & RING_MASK] &&
          strength >= this.attack[(block + away) & RING_MASK];
      }
      if (isStrongest) attacks.push(this.startOfAttack(block));
    }
    const notes = this.notes.found.filter((sample) => sample >= fromSample && sample < toSample);
    return attacks.concat(notes.filter((sample) => !this.risesNear(Math.floor(sample / BLOCK))));
  }

  private risesNear(block: number): boolean {
    for (let away = -APART_BLOCKS; away <= APART_BLOCKS; away++)
      if (this.attack[(block + away) & RING_MASK] > 0) return true;
    return false;
  }

  /** The block just before is left out, since an attack may straddle two. */
  private highestBefore(ring: Float32Array, block: number): number {
    let highest = 0;
    for (let back = 2; back < 2 + BEFORE_BLOCKS; back++)
      highest = Math.max(highest, ring[(block - back) & RING_MASK]);
    return highest;
  }

  private startOfAttack(block: number): number {
    const { samples, start } = this.buffer;
    const [left, right] = samples;
    const slopeAt = (i: number): number => (left[i] - left[i - 1]) ** 2 + (right[i] - right[i - 1]) ** 2;
    const end = (block + 1) * BLOCK - start;
    let steepest = 0;
    for (let i = end - 2 * BLOCK; i < end; i++) steepest = Math.max(steepest, slopeAt(i));
    let first = end - 2 * BLOCK;
    while (slopeAt(first) < steepest / 4) first++;
    return first + start;
  }
}
