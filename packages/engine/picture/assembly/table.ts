import { dither, plus, rounded, storeInterleaved, times, toBytes, totals } from "./lanes";

// As in colour-table.ts: a node every 4 levels of luma and every 8 of chroma.
const LUMA_NODES = 65;
const CHROMA_NODES = 33;
/** For each cell of chroma, a column along luma that holds its four corners at each node, in 64ths of a level. */
const COLUMN_BYTES = LUMA_NODES * 8;
const CHANNEL_BYTES = 32 * 32 * COLUMN_BYTES;
/** The weights of those corners, in 256ths, by the low bits of Cr, Cb and luma. */
const WEIGHTS = memory.data(8 * 8 * 4 * 16, 16);

for (let slot = 0; slot < 8 * 8 * 4 * 8; slot++) {
  const luma = (slot >> 3) & 3;
  const cb = (slot >> 5) & 7;
  const cr = slot >> 8;
  store<i16>(
    WEIGHTS + (slot << 1),
    (slot & 1 ? cb : 8 - cb) * (slot & 2 ? cr : 8 - cr) * (slot & 4 ? luma : 4 - luma),
  );
}

export function tableBytes(): i32 {
  return 3 * CHANNEL_BYTES;
}

export function packTable(table: usize, nodes: usize): void {
  const cbStep = LUMA_NODES * 12;
  const crStep = CHROMA_NODES * cbStep;
  for (let channel = 0; channel < 3; channel++) {
    for (let cell = 0; cell < 32 * 32; cell++) {
      let node = nodes + (cell >> 5) * crStep + (cell & 31) * cbStep + (channel << 2);
      for (let luma = 0; luma < LUMA_NODES; luma++, node += 12, table += 8) {
        const corners = f32x4(
          load<f32>(node),
          load<f32>(node + cbStep),
          load<f32>(node + crStep),
          load<f32>(node + crStep + cbStep),
        );
        const fine = i32x4.trunc_sat_f32x4_s(f32x4.nearest(f32x4.mul(corners, f32x4.splat(64))));
        v128.store64_lane(table, i16x8.narrow_i32x4_s(fine, fine), 0);
      }
    }
  }
}

/** Sums have this many bits below a level. */
const FINE_BITS = 14;
/** Blocks whose addresses are worked out, four at a time, before any is looked up. */
const RUN_BLOCKS = 64;
/** For each four blocks: four corners and their mean, each with four addresses of nodes and four of weights. */
const GROUP_BYTES = 5 * 32;
const ADDRESSES = memory.data((RUN_BLOCKS / 4) * GROUP_BYTES, 16);

function storeAddresses(slot: usize, columns: v128, weights: v128, lumas: v128): void {
  const fraction = v128.and(lumas, i32x4.splat(3));
  v128.store(slot, i32x4.add(columns, i32x4.shl(i32x4.sub(lumas, fraction), 1)));
  v128.store(slot, i32x4.add(weights, i32x4.shl(fraction, 4)), 16);
}

function loadIntegers(address: usize): v128 {
  return i32x4.extend_low_i16x8_u(v128.load8x8_u(address));
}

function planLookUps(upper: usize, lower: usize, cb: usize, cr: usize, table: usize, count: i32): void {
  const seven = i32x4.splat(7);
  const lowWord = i32x4.splat(0xffff);
  for (let x = 0, slot = ADDRESSES; x < count; x += 4, slot += GROUP_BYTES) {
    const blue = loadIntegers(cb + x);
    const red = loadIntegers(cr + x);
    const cells = i32x4.add(i32x4.shl(v128.andnot(red, seven), 2), i32x4.shr_u(blue, 3));
    const columns = i32x4.add(i32x4.dot_i16x8_s(cells, i32x4.splat(COLUMN_BYTES)), i32x4.splat(table));
    const fractions = i32x4.add(i32x4.shl(v128.and(red, seven), 9), i32x4.shl(v128.and(blue, seven), 6));
    const weights = i32x4.add(fractions, i32x4.splat(WEIGHTS));
    const top = v128.load8x8_u(upper + (x << 1));
    const bottom = v128.load8x8_u(lower + (x << 1));
    const sums = i32x4.dot_i16x8_s(i16x8.add(top, bottom), i16x8.splat(1));
    storeAddresses(slot, columns, weights, v128.and(top, lowWord));
    storeAddresses(slot + 32, columns, weights, i32x4.shr_u(top, 16));
    storeAddresses(slot + 64, columns, weights, v128.and(bottom, lowWord));
    storeAddresses(slot + 96, columns, weights, i32x4.shr_u(bottom, 16));
    storeAddresses(slot + 128, columns, weights, i32x4.shr_u(i32x4.add(sums, i32x4.splat(2)), 2));
  }
}

/** One load fetches all eight corners round a colour. */
function lookUp(slot: usize, channel: usize): v128 {
  return i32x4.dot_i16x8_s(v128.load(load<u32>(slot) + channel), v128.load(load<u32>(slot, 16)));
}

function lookUpFour(slot: usize, channel: usize, rounding: v128): v128 {
  const sums = totals(
    lookUp(slot, channel),
    lookUp(slot + 4, channel),
    lookUp(slot + 8, channel),
    lookUp(slot + 12, channel),
  );
  return i32x4.shr_s(i32x4.add(sums, rounding), FINE_BITS);
}

function roundingOf(row: i32): v128 {
  return rounded(times(plus(dither(row), 0.5), f32(1 << FINE_BITS)));
}

function gradeLuma(luma: usize, slot: usize, rounding: v128): void {
  const evens = lookUpFour(slot, 0, i32x4.shuffle(rounding, rounding, 0, 2, 0, 2));
  const odds = lookUpFour(slot + 32, 0, i32x4.shuffle(rounding, rounding, 1, 3, 1, 3));
  storeInterleaved(luma, evens, odds);
}

/** Two rows of luma and their row of chroma through the table, trilinearly. Chroma goes by its block's mean luma. */
export function gradeRows(
  upper: usize,
  lower: usize,
  cb: usize,
  cr: usize,
  table: usize,
  row: i32,
  count: i32,
): void {
  const upperRounding = roundingOf(2 * row);
  const lowerRounding = roundingOf(2 * row + 1);
  const chromaRounding = roundingOf(row);
  for (let start = 0; start < count; start += RUN_BLOCKS) {
    const end = min(count, start + RUN_BLOCKS);
    planLookUps(upper + (start << 1), lower + (start << 1), cb + start, cr + start, table, end - start);
    for (let x = start, slot = ADDRESSES; x < end; x += 4, slot += GROUP_BYTES) {
      const blues = lookUpFour(slot + 128, CHANNEL_BYTES, chromaRounding);
      const chromas = toBytes(blues, lookUpFour(slot + 128, 2 * CHANNEL_BYTES, chromaRounding));
      v128.store32_lane(cb + x, chromas, 0);
      v128.store32_lane(cr + x, chromas, 1);
      gradeLuma(upper + (x << 1), slot, upperRounding);
      gradeLuma(lower + (x << 1), slot + 64, lowerRounding);
    }
  }
}
